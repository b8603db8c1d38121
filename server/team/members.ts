import type {
  Membership,
  Page,
  PageQuery,
  TeamMember,
} from '@pestwatch/contract';
import { createMembershipAlerts } from '../alerts/personalAlerts';
import { lockAsOwner, lockBusiness } from '../business/lock';
import type { Db, Tx } from '../db/database';
import { transact } from '../db/transaction';
import type { Member } from '../http/access';
import { creationKey, readCursor, toPage } from '../http/paging';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { activeMembership, deactivate, join } from './memberships';
import { requireSeat } from './seats';

const teamOf = (db: Db, businessId: string) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .selectAll('memberships')
    .select(['users.name', 'users.email'])
    .where('businessId', '=', businessId);

/** In the order that they joined. */
export async function listTeam(
  db: Db,
  { businessId }: Member,
  { limit, cursor }: PageQuery,
): Promise<Page<TeamMember>> {
  const after = readCursor(cursor, creationKey);
  let query = teamOf(db, businessId);
  if (after)
    query = query.where(eb =>
      eb(
        eb.refTuple('memberships.createdAt', 'memberships.id'),
        '>',
        eb.tuple(...after),
      ),
    );
  const rows = await query
    .orderBy('memberships.createdAt')
    .orderBy('memberships.id')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, row => [row.createdAt, row.id]);
}

/** Locks the account as well, so that it is not deleted half way. */
export const lockTeamMember = (
  tx: Tx,
  businessId: string,
  userId: string,
): Promise<(TeamMember & { mustConfirmEmail: boolean }) | undefined> =>
  teamOf(tx, businessId)
    .select('users.mustConfirmEmail')
    .where('userId', '=', userId)
    .forNoKeyUpdate('users')
    .executeTakeFirst();

export function setMemberStatus(
  services: Services,
  owner: Member,
  userId: string,
  status: Membership['status'],
): Promise<TeamMember> {
  const now = services.clock();
  const { businessId } = owner;
  return transact(services.db, async tx => {
    const business = await lockAsOwner(tx, owner, now);
    const member = await lockTeamMember(tx, businessId, userId);
    if (!member) throw new Refusal('not_found');
    if (member.status === status) return member;
    if (member.role === 'owner') {
      throw new Refusal('forbidden', {
        message:
          'The owner cannot be removed. Transfer the business or close it.',
      });
    }

    if (status === 'deactivated') {
      await deactivate(tx, { businessId, userId }, now);
    } else {
      if (await activeMembership(tx, userId)) {
        throw new Refusal('already_a_member', {
          message: 'This person now belongs to another business.',
        });
      }
      if (member.hasLeft) {
        throw new Refusal('wrong_state', {
          message: `${member.name} left the business. Send them a new invite.`,
        });
      }
      await requireSeat(tx, business, 'owner');
      await join(tx, { businessId, userId, role: 'inspector' }, now);
      await tx
        .deleteFrom('invites')
        .where(eb => eb.and({ businessId, email: member.email, usedBy: null }))
        .execute();
    }
    await createMembershipAlerts(tx, services, {
      userIds: [userId],
      change: status === 'active' ? 'reactivated' : 'deactivated',
      businessName: business.name,
    });
    return { ...member, status };
  });
}

export function leaveTeam(
  services: Services,
  { businessId, userId }: Member,
): Promise<void> {
  const now = services.clock();
  return transact(services.db, async tx => {
    const { name: businessName } = await lockBusiness(tx, businessId, now);
    // Read under the lock: the business may just have been handed to this person.
    const member = await lockTeamMember(tx, businessId, userId);
    if (member?.status !== 'active') throw new Refusal('not_a_member');
    if (member.role === 'owner') throw new Refusal('owner_must_hand_over');
    await deactivate(tx, { businessId, userId }, now, { hasLeft: true });
    const owner = await teamOf(tx, businessId)
      .where('memberships.role', '=', 'owner')
      .where('status', '=', 'active')
      .executeTakeFirstOrThrow();
    await createMembershipAlerts(tx, services, {
      userIds: [userId],
      change: 'left',
      businessName,
    });
    await createMembershipAlerts(tx, services, {
      userIds: [owner.userId],
      change: 'inspectorLeft',
      businessName,
      memberId: userId,
    });
  });
}
