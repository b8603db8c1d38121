import { LIMITS } from '@pestwatch/contract';
import type { ResetInput, ResetRequestReply } from '@pestwatch/contract';
import { addMinutes } from 'date-fns/addMinutes';
import type { Tx } from '../db/database';
import { transact } from '../db/transaction';
import { Refusal, refusalOf } from '../http/refusal';
import { resetMail } from '../mail/messages';
import type { Services } from '../services';
import { hashPassword } from '../users/passwords';
import { MAILED_CODE_CHARS, digest, randomCode } from '../users/secrets';
import { endSessions } from '../users/sessions';
import { forgetTries, limitGuesses, limitSuccesses } from '../users/throttle';
import { createUser, findUserByEmail, lockUser } from '../users/users';
import { releaseAddress } from './unconfirmed';

/** Earlier codes stay good, so that a stranger's request cannot spoil the one that is being typed. */
export async function requestReset(
  services: Services,
  email: string,
  ip: string,
): Promise<ResetRequestReply> {
  const { db, clock, mailer, log } = services;
  const report = (err: unknown): void =>
    log.warn({ err }, 'A password reset was not mailed');

  // Checked for every email, so that an outage gets the same answer whether or not the account exists.
  await limitSuccesses(
    services,
    { action: 'resetMail', ip, subject: email },
    () =>
      mailer.check(email).catch((error: unknown) => {
        report(error);
        throw new Refusal('mail_unavailable');
      }),
  );

  const user = await findUserByEmail(db, email);
  if (user) {
    const code = randomCode(MAILED_CODE_CHARS);
    const expiresAt = addMinutes(clock(), LIMITS.resetMinutes).toISOString();
    await db
      .insertInto('passwordResets')
      .values({ userId: user.id, codeHash: digest(code), expiresAt })
      .execute();
    const sent = mailer.send(resetMail(email, code)).catch(report);
    // Waiting for a mail server would show, by the delay, that the account exists.
    if (mailer.delivery === 'outbox') await sent;
  }
  return { delivery: mailer.delivery };
}

/** Also voids every mailed code, and ends every session but `except`. */
export async function replacePassword(
  tx: Tx,
  services: Services,
  {
    userId,
    passwordHash,
    except,
  }: { userId: string; passwordHash: string; except?: string },
): Promise<void> {
  await tx
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', userId)
    .execute();
  for (const codes of ['passwordResets', 'emailCodes'] as const)
    await tx.deleteFrom(codes).where('userId', '=', userId).execute();
  await endSessions(tx, services, { userId, except });
}

export async function confirmReset(
  services: Services,
  { email, code, password }: ResetInput,
  ip: string,
): Promise<void> {
  const findReset = (
    db: Services['db'],
  ): Promise<{ userId: string } | undefined> =>
    db
      .selectFrom('passwordResets')
      .innerJoin('users', 'users.id', 'passwordResets.userId')
      .select('userId')
      .where('email', '=', email)
      .where('codeHash', '=', digest(code))
      .where('expiresAt', '>', services.clock().toISOString())
      .executeTakeFirst();

  const reset = await limitGuesses(
    services,
    { action: 'resetCode', ip, subject: email },
    () => findReset(services.db),
  );
  if (!reset) throw refusalOf('code', 'reset_invalid');
  const passwordHash = await hashPassword(password);

  await transact(services.db, async tx => {
    const user = await lockUser(tx, reset.userId);
    if (!(await findReset(tx))) throw refusalOf('code', 'reset_invalid');
    if (user.mustConfirmEmail) {
      // A stranger may have made that account, so not even its name is kept.
      await releaseAddress(tx, services, email);
      const name = email.slice(
        0,
        Math.min(email.indexOf('@'), LIMITS.nameChars),
      );
      await createUser(
        tx,
        {
          name,
          email,
          role: 'resident',
          passwordHash,
          emailConfirmed: services.mailer.delivery === 'mail',
        },
        services.clock(),
      );
    } else {
      await replacePassword(tx, services, { userId: user.id, passwordHash });
    }
    await forgetTries(tx, { action: 'password', ip, subject: email });
  });
}
