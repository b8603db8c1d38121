import type { ProfileChange, User } from '@pestwatch/contract';
import { changeNotificationSettings } from '../alerts/notificationSettings';
import type { Db } from '../db/database';
import { transact } from '../db/transaction';
import { Refusal } from '../http/refusal';
import { activeMembership } from '../team/memberships';
import { lockUser, readUser, setRole } from '../users/users';

export async function editProfile(
  db: Db,
  userId: string,
  { notificationSettings, ...change }: ProfileChange,
): Promise<User> {
  await transact(db, async tx => {
    if (notificationSettings)
      await changeNotificationSettings(tx, userId, notificationSettings);
    if (Object.keys(change).length > 0)
      await tx
        .updateTable('users')
        .set(change)
        .where('id', '=', userId)
        .execute();
  });
  return readUser(db, userId);
}

/** For someone who chose Business at sign-up, and has none. */
export const becomeResident = (db: Db, userId: string): Promise<User> =>
  transact(db, async tx => {
    await lockUser(tx, userId);
    if (await activeMembership(tx, userId))
      throw new Refusal('already_a_member');
    await setRole(tx, [userId], 'resident');
    return readUser(tx, userId);
  });
