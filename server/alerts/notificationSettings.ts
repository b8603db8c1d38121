import type { NotificationSettings } from '@pestwatch/contract';
import type { Tx } from '../db/database';
import { lockUser } from '../users/users';

/** Changes only the settings that are named, so another device's changes stay. */
export async function changeNotificationSettings(
  tx: Tx,
  userId: string,
  change: Partial<NotificationSettings>,
): Promise<void> {
  const { notificationSettings: stored } = await lockUser(tx, userId);
  await tx
    .updateTable('users')
    .set({ notificationSettings: JSON.stringify({ ...stored, ...change }) })
    .where('id', '=', userId)
    .execute();
}
