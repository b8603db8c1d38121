import { LIMITS } from '@pestwatch/contract';
import type { ResetInput, ResetRequestReply } from '@pestwatch/contract';
import { addMinutes } from 'date-fns/addMinutes';
import type { Tx } from '../db/database';
import { transact } from '../db/transaction';
import { Refusal, refusalOf } from '../http/refusal';
import { resetMail } from '../mail/messages';
import type { Services } from '../services';
import { hashPassword } from '../users/passwords';
import { digest, randomCode } from '../users/secrets';
import { endSessions } from '../users/sessions';
import { forgetTries, limitGuesses, limitSuccesses } from '../users/throttle';
import { findUserByEmail, lockUser } from '../users/users';

const RESET_CODE_CHARS = 8;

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
    const code = randomCode(RESET_CODE_CHARS);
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

/** Also voids every reset code, and ends every session but `except`. */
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
  await tx.deleteFrom('passwordResets').where('userId', '=', userId).execute();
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
    await lockUser(tx, reset.userId);
    if (!(await findReset(tx))) throw refusalOf('code', 'reset_invalid');
    await replacePassword(tx, services, { userId: reset.userId, passwordHash });
    await forgetTries(tx, { action: 'password', ip, subject: email });
  });
}
