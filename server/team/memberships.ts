import { randomUUID } from 'node:crypto';
import type { Membership } from '@pestwatch/contract';
import type { Db, Tx } from '../db/database';
import type { Member } from '../http/access';
import { Refusal } from '../http/refusal';
import { lockUser, setRole } from '../users/users';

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
    hasLeft: false,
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

/** Deactivates one member or, without `userId`, the whole business. They become residents. Returns their ids. */
export async function deactivate(
  tx: Tx,
  members: { businessId: string; userId?: string },
  now: Date,
  { hasLeft = false } = {},
): Promise<string[]> {
  const ended = await tx
    .updateTable('memberships')
    .set({ status: 'deactivated', hasLeft, updatedAt: now.toISOString() })
    .where(eb => eb.and({ ...members, status: 'active' }))
    .returning('userId')
    .execute();
  const userIds = ended.map(member => member.userId);
  if (userIds.length === 0) return [];
  await setRole(tx, userIds, 'resident');
  // An owner's alerts name the residents who wrote to the business.
  await tx
    .deleteFrom('alerts')
    .where('userId', 'in', userIds)
    .where(eb =>
      eb.exists(
        eb
          .selectFrom('inspectionRequests')
          .select('inspectionRequests.id')
          .whereRef('inspectionRequests.id', '=', 'alerts.requestId')
          .where('inspectionRequests.businessId', '=', members.businessId)
          .whereRef('residentId', '!=', 'alerts.userId'),
      ),
    )
    .execute();
  // An unused invite would let them back in.
  await tx
    .deleteFrom('invites')
    .where(eb => eb.and({ businessId: members.businessId, usedBy: null }))
    .where('email', 'in', eb =>
      eb
        .selectFrom('users')
        .select('users.email')
        .where('users.id', 'in', userIds),
    )
    .execute();
  return userIds;
}

/** Refuses a call from a screen that still shows a business which the caller has left. */
export function requireSameBusiness(
  member: Member,
  seenId = member.businessId,
): void {
  if (seenId !== member.businessId)
    throw new Refusal('not_a_member', {
      message: 'You are no longer a member of that business.',
    });
}
