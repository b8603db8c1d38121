import { randomUUID } from 'node:crypto';
import { withDefaultSettings } from '@pestwatch/contract';
import type { User } from '@pestwatch/contract';
import type { Selectable } from 'kysely';
import { compileOnce } from '../db/compileOnce';
import type { Db, Tx } from '../db/database';
import type { UserTable } from '../db/schema/accounts';
import { Refusal, refusalOf } from '../http/refusal';

export type UserRow = Selectable<UserTable>;

export async function createUser(
  db: Db,
  details: Pick<UserRow, 'name' | 'email' | 'role' | 'passwordHash'> &
    Partial<Pick<UserRow, 'emailConfirmed' | 'mustConfirmEmail'>>,
  now: Date,
): Promise<UserRow> {
  const user = await db
    .insertInto('users')
    .values({
      ...details,
      id: randomUUID(),
      authId: randomUUID(),
      notificationSettings: '{}',
      createdAt: now.toISOString(),
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!user) throw refusalOf('email', 'email_taken');
  return user;
}

export const findUserByEmail = (
  db: Db,
  email: string,
): Promise<UserRow | undefined> =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();

export const requireUser = (db: Db, userId: string): Promise<UserRow> =>
  db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new Refusal('not_signed_in'));

/** Locks the user's row until the transaction ends. */
export async function lockUser(tx: Tx, userId: string): Promise<UserRow> {
  const user = await tx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) throw new Refusal('not_signed_in');
  return user;
}

/** `User.role` follows the membership, to choose the home screen. An editor stays one. */
export async function setRole(
  tx: Tx,
  userIds: string[],
  role: Exclude<User['role'], 'editor'>,
): Promise<void> {
  await tx
    .updateTable('users')
    .set({ role })
    .where('id', 'in', userIds)
    .where('role', '!=', 'editor')
    .execute();
}

const userWithDevices = compileOnce((db, args: { userId: string }) =>
  db
    .selectFrom('users')
    .leftJoin('sessions', join =>
      join
        .onRef('sessions.userId', '=', 'users.id')
        .on('sessions.pushToken', 'is not', null),
    )
    .selectAll('users')
    .select('sessions.pushToken')
    .where('users.id', '=', args.userId),
);

export async function readUser(db: Db, userId: string): Promise<User> {
  const rows = await userWithDevices(db, { userId });
  if (!rows[0]) throw new Refusal('not_signed_in');
  const { passwordHash, pushToken, mustConfirmEmail, ...user } = rows[0];
  return {
    ...user,
    notificationSettings: withDefaultSettings(user.notificationSettings),
    pushTokens: [...new Set(rows.flatMap(row => row.pushToken ?? []))],
  };
}
