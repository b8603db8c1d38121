import { randomUUID } from 'node:crypto';
import type { Membership } from '@pestwatch/contract';
import { lockUser, setRole } from '../users/users';
import type { Db, Tx } from '../db/database';
import { Refusal } from '../http/refusal';

export const activeMembership = (
  db: Db,
  userId: string,
): Promise<Membership | undefined> =>
  db
    .selectFrom('memberships')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .executeTakeFirst();

/** Makes the person an active member, reviving their old membership if they had one. */
export async function join(
  tx: Tx,
  member: Pick<Membership, 'businessId' | 'userId' | 'role'>,
  now: Date,
): Promise<Membership> {
  await lockUser(tx, member.userId);
  if (await activeMembership(tx, member.userId))
    throw new Refusal('already_a_member');

  const state = {
    role: member.role,
    status: 'active',
    updatedAt: now.toISOString(),
  } as const;
  await setRole(tx, [member.userId], member.role);
  return tx
    .insertInto('memberships')
    .values({
      ...member,
      ...state,
      id: randomUUID(),
      createdAt: state.updatedAt,
    })
    .onConflict(conflict =>
      conflict.columns(['userId', 'businessId']).doUpdateSet(state),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Deactivates one member or, without `userId`, the whole business. They become residents. */
export async function deactivate(
  tx: Tx,
  members: { businessId: string; userId?: string },
  now: Date,
): Promise<void> {
  const ended = await tx
    .updateTable('memberships')
    .set({ status: 'deactivated', updatedAt: now.toISOString() })
    .where(eb => eb.and({ ...members, status: 'active' }))
    .returning('userId')
    .execute();
  const userIds = ended.map(member => member.userId);
  if (userIds.length === 0) return;
  await setRole(tx, userIds, 'resident');
  // An owner's alerts name the residents who wrote to the business.
  await tx
    .deleteFrom('alerts')
    .where('userId', 'in', userIds)
    .where('requestId', 'in', eb =>
      eb
        .selectFrom('inspectionRequests')
        .select('inspectionRequests.id')
        .where('businessId', '=', members.businessId)
        .whereRef('residentId', '!=', 'alerts.userId'),
    )
    .execute();
}
