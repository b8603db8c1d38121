import type { Tx } from '../db/database';
import type { Services } from '../services';
import { activeMembership } from '../team/memberships';
import { endSessions } from '../users/sessions';

/** An account that must still confirm its address does not own it, and is deleted when another claims it. */
export async function releaseAddress(
  tx: Tx,
  services: Services,
  email: string,
): Promise<void> {
  const holder = await tx
    .selectFrom('users')
    .select('id')
    .where(eb => eb.and({ email, mustConfirmEmail: true }))
    .forUpdate()
    .executeTakeFirst();
  if (!holder) return;
  // The invite was meant for whoever reads that address's mail.
  if (await activeMembership(tx, holder.id))
    await tx
      .updateTable('invites')
      .set({ usedBy: null })
      .where('usedBy', '=', holder.id)
      .execute();
  await endSessions(tx, services, { userId: holder.id });
  await tx.deleteFrom('users').where('id', '=', holder.id).execute();
}
