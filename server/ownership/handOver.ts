import { setRole } from '../users/users';
import { transact } from '../db/transaction';
import type { Member } from '../http/access';
import { Refusal } from '../http/refusal';
import { removeClosedBusinessJobs } from '../jobs/closeBusinessJobs';
import { cancelOpenRequests } from '../requests/cancelOpenRequests';
import type { Services } from '../services';
import { lockTeamMember } from '../team/members';
import { deactivate } from '../team/memberships';
import { lockAsOwner } from '../business/lock';

/** The two swap roles, so the number of seats in use stays as it is. */
export function transferBusiness(
  { db, clock }: Services,
  owner: Member,
  userId: string,
): Promise<void> {
  const now = clock();
  const { businessId } = owner;
  return transact(db, async tx => {
    await lockAsOwner(tx, owner, now);
    const heir = await lockTeamMember(tx, businessId, userId);
    if (heir?.role !== 'inspector' || heir.status !== 'active') {
      throw new Refusal('invalid', {
        fields: { userId: 'Choose an active inspector of this business.' },
      });
    }
    for (const [id, role] of [
      [userId, 'owner'],
      [owner.userId, 'inspector'],
    ] as const) {
      await tx
        .updateTable('memberships')
        .set({ role, updatedAt: now.toISOString() })
        .where(eb => eb.and({ businessId, userId: id }))
        .execute();
      await setRole(tx, [id], role);
    }
  });
}

/** The business itself stays, so that its published jobs keep their credit. */
export function closeBusiness(
  services: Services,
  owner: Member,
): Promise<void> {
  const now = services.clock();
  const { businessId } = owner;
  return transact(services.db, async tx => {
    const business = await lockAsOwner(tx, owner, now);
    await tx
      .updateTable('businesses')
      .set({ closedAt: now.toISOString() })
      .where('id', '=', businessId)
      .execute();
    await tx
      .deleteFrom('invites')
      .where('businessId', '=', businessId)
      .execute();
    await deactivate(tx, { businessId }, now);
    await cancelOpenRequests(tx, services, business);
    await removeClosedBusinessJobs(tx, services, businessId);
  });
}
