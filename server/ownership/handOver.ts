import { createMembershipAlerts } from '../alerts/personalAlerts';
import { lockAsOwner } from '../business/lock';
import { transact } from '../db/transaction';
import type { Member } from '../http/access';
import { Refusal } from '../http/refusal';
import { carryAllowanceUse } from '../jobs/allowance';
import { removeClosedBusinessJobs } from '../jobs/closeBusinessJobs';
import { cancelOpenRequests } from '../requests/cancelOpenRequests';
import type { Services } from '../services';
import { lockTeamMember } from '../team/members';
import { deactivate } from '../team/memberships';
import { setRole } from '../users/users';

/** The two swap roles, so the number of seats in use stays as it is. */
export function transferBusiness(
  services: Services,
  owner: Member,
  userId: string,
): Promise<void> {
  const now = services.clock();
  const { businessId } = owner;
  return transact(services.db, async tx => {
    const business = await lockAsOwner(tx, owner, now);
    const businessName = business.name;
    const heir = await lockTeamMember(tx, businessId, userId);
    if (heir?.role !== 'inspector' || heir.status !== 'active') {
      throw new Refusal('invalid', {
        fields: { userId: 'Choose an active inspector of this business.' },
      });
    }
    if (heir.mustConfirmEmail) {
      throw new Refusal('invalid', {
        fields: {
          userId: `${heir.name} must first confirm their email address.`,
        },
      });
    }
    await carryAllowanceUse(tx, business, [owner.userId, userId], now);
    for (const [id, role, change] of [
      [userId, 'owner', 'madeOwner'],
      [owner.userId, 'inspector', 'noLongerOwner'],
    ] as const) {
      await tx
        .updateTable('memberships')
        .set({ role, updatedAt: now.toISOString() })
        .where(eb => eb.and({ businessId, userId: id }))
        .execute();
      await setRole(tx, [id], role);
      await createMembershipAlerts(tx, services, {
        userIds: [id],
        change,
        businessName,
      });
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
    await carryAllowanceUse(tx, business, [owner.userId], now);
    await tx
      .updateTable('businesses')
      .set({ closedAt: now.toISOString() })
      .where('id', '=', businessId)
      .execute();
    await tx
      .deleteFrom('invites')
      .where('businessId', '=', businessId)
      .execute();
    await createMembershipAlerts(tx, services, {
      userIds: await deactivate(tx, { businessId }, now),
      change: 'businessClosed',
      businessName: business.name,
    });
    await cancelOpenRequests(tx, services, business);
    await removeClosedBusinessJobs(tx, services, businessId);
  });
}
