import type { ProfileChange, User } from '@pestwatch/contract';
import { changeNotificationSettings } from '../alerts/notificationSettings';
import type { Db } from '../db/database';
import { transact } from '../db/transaction';
import { Refusal } from '../http/refusal';
import { withdrawOpenRequests } from '../requests/cancelOpenRequests';
import type { Services } from '../services';
import { activeMembership } from '../team/memberships';
import { endSessions } from '../users/sessions';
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

/** Foreign keys do the rest: what was the person's own goes, and their jobs and articles stay without a name. */
export const deleteAccount = (
  services: Services,
  userId: string,
): Promise<void> =>
  transact(services.db, async tx => {
    await lockUser(tx, userId);
    if ((await activeMembership(tx, userId))?.role === 'owner')
      throw new Refusal('owner_must_hand_over');
    await endSessions(tx, services, { userId });
    await withdrawOpenRequests(tx, services, userId);
    await tx.deleteFrom('users').where('id', '=', userId).execute();
  });
