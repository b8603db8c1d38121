import { LIMITS } from '@pestwatch/contract';
import type { EmailChangeInput, User } from '@pestwatch/contract';
import { addHours } from 'date-fns/addHours';
import type { Db, Tx } from '../db/database';
import { codeOf } from '../db/faults';
import { transact } from '../db/transaction';
import { Refusal, refusalOf } from '../http/refusal';
import { confirmationMail, emailChangedMail } from '../mail/messages';
import type { Services } from '../services';
import { confirmPassword } from '../users/checkPassword';
import { MAILED_CODE_CHARS, digest, randomCode } from '../users/secrets';
import { limitGuesses, limitSuccesses } from '../users/throttle';
import {
  findUserByEmail,
  lockUser,
  readUser,
  requireUser,
} from '../users/users';
import type { UserRow } from '../users/users';
import { releaseAddress } from './unconfirmed';

interface Call {
  caller: { userId: string };
  ip: string;
}

const liveCodes = (db: Db, userId: string, now: Date) =>
  db
    .selectFrom('emailCodes')
    .select('email')
    .where('userId', '=', userId)
    .where('expiresAt', '>', now.toISOString());

export async function codeSentTo(
  db: Db,
  userId: string,
  now: Date,
): Promise<string | null> {
  const code = await liveCodes(db, userId, now)
    .orderBy('expiresAt', 'desc')
    .executeTakeFirst();
  return code?.email ?? null;
}

/** Earlier codes for the same address stay good, since mail can arrive late. Those for another address end. */
async function sendCode(
  { db, clock, mailer, log }: Services,
  userId: string,
  email: string,
): Promise<void> {
  const code = randomCode(MAILED_CODE_CHARS);
  const codeHash = digest(code);
  const expiresAt = addHours(clock(), LIMITS.confirmationHours).toISOString();
  const codes = db.deleteFrom('emailCodes').where('userId', '=', userId);

  await transact(db, async tx => {
    await lockUser(tx, userId);
    await tx
      .insertInto('emailCodes')
      .values({ userId, codeHash, email, expiresAt })
      .execute();
  });
  try {
    await mailer.send(confirmationMail(email, code));
  } catch (err) {
    log.warn({ err }, 'A confirmation code was not mailed');
    await codes.where('codeHash', '=', codeHash).execute();
    throw (err as { command?: string }).command === 'RCPT TO'
      ? new Refusal('mail_unavailable', {
          message: `The mail server refused ${email}. Check the address, or try again later.`,
        })
      : new Refusal('mail_unavailable');
  }
  await codes.where('email', '!=', email).execute();
}

export const mailCode = (
  services: Services,
  { caller, ip }: Call,
  email: string,
): Promise<void> =>
  limitSuccesses(
    services,
    { action: 'codeRecipient', ip, subject: email },
    () => sendCode(services, caller.userId, email),
  );

const UNIQUE_VIOLATION = '23505';

const addressTaken = (): Refusal =>
  new Refusal('email_taken', {
    fields: { email: 'Another account has this email.' },
  });

async function requireFreeAddress(
  db: Db,
  userId: string,
  email: string,
): Promise<void> {
  const holder = await findUserByEmail(db, email);
  if (holder && holder.id !== userId && !holder.mustConfirmEmail)
    throw addressTaken();
}

/** Also voids every mailed code, so that the old address can no longer reset the password. */
async function setEmail(
  tx: Tx,
  services: Services,
  user: UserRow,
  change: Pick<UserRow, 'email' | 'emailConfirmed'>,
): Promise<void> {
  if (change.email !== user.email)
    await releaseAddress(tx, services, change.email);
  await requireFreeAddress(tx, user.id, change.email);
  await tx
    .updateTable('users')
    .set({ ...change, mustConfirmEmail: false })
    .where('id', '=', user.id)
    .execute()
    .catch((error: unknown) => {
      // On PostgreSQL, another account can take the address after the check above.
      throw codeOf(error) === UNIQUE_VIOLATION ? addressTaken() : error;
    });
  for (const codes of ['emailCodes', 'passwordResets'] as const)
    await tx.deleteFrom(codes).where('userId', '=', user.id).execute();
}

async function tellOldAddress(
  { mailer, log }: Services,
  before: UserRow,
  email: string,
): Promise<void> {
  // An address that was never confirmed at sign-up is probably a typo, and a stranger's.
  if (before.email === email || before.mustConfirmEmail) return;
  await mailer
    .send(emailChangedMail(before.email))
    .catch((err: unknown) =>
      log.warn({ err }, 'A change of email was not mailed to the old address'),
    );
}

async function changeWithoutCode(
  services: Services,
  userId: string,
  email: string,
): Promise<void> {
  const before = await transact(services.db, async tx => {
    const user = await lockUser(tx, userId);
    if (user.email !== email)
      await setEmail(tx, services, user, { email, emailConfirmed: false });
    return user;
  });
  await tellOldAddress(services, before, email);
}

/** Mails a code to the address. A server that sends no mail changes the address at once. */
export async function requestEmailChange(
  services: Services,
  call: Call,
  { email, password }: EmailChangeInput,
): Promise<void> {
  const { db, clock, mailer } = services;
  const {
    caller: { userId },
    ip,
  } = call;
  if (password !== undefined) {
    await confirmPassword(services, call, password);
  } else if (
    email !== (await requireUser(db, userId)).email &&
    email !== (await codeSentTo(db, userId, clock()))
  ) {
    throw new Refusal('invalid', {
      fields: { password: 'Enter your password.' },
    });
  }
  await requireFreeAddress(db, userId, email);
  await limitSuccesses(
    services,
    { action: 'emailChange', ip, subject: userId },
    () =>
      mailer.delivery === 'mail'
        ? mailCode(services, call, email)
        : changeWithoutCode(services, userId, email),
  );
}

export async function confirmEmail(
  services: Services,
  { caller: { userId }, ip }: Call,
  code: string,
): Promise<User> {
  const findCode = (db: Db): Promise<{ email: string } | undefined> =>
    liveCodes(db, userId, services.clock())
      .where('codeHash', '=', digest(code))
      .executeTakeFirst();

  const found = await limitGuesses(
    services,
    { action: 'emailCode', ip, subject: userId },
    () => findCode(services.db),
  );
  if (!found) throw refusalOf('code', 'confirmation_invalid');
  const before = await transact(services.db, async tx => {
    const user = await lockUser(tx, userId);
    if (!(await findCode(tx))) throw refusalOf('code', 'confirmation_invalid');
    await setEmail(tx, services, user, {
      email: found.email,
      emailConfirmed: true,
    });
    return user;
  });
  await tellOldAddress(services, before, found.email);
  return readUser(services.db, userId);
}
