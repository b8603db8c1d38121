import type {
  Membership,
  Page,
  PageQuery,
  TeamMember,
} from '@pestwatch/contract';
import { lockAsOwner } from '../business/lock';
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
): Promise<TeamMember | undefined> =>
  teamOf(tx, businessId)
    .where('userId', '=', userId)
    .forNoKeyUpdate('users')
    .executeTakeFirst();

export function setMemberStatus(
  { db, clock }: Services,
  owner: Member,
  userId: string,
  status: Membership['status'],
): Promise<TeamMember> {
  const now = clock();
  const { businessId } = owner;
  return transact(db, async tx => {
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
      await requireSeat(tx, business, 'owner');
      await join(tx, { businessId, userId, role: 'inspector' }, now);
    }
    // A code left over would let them back in after a later deactivation.
    await tx
      .deleteFrom('invites')
      .where(eb => eb.and({ businessId, email: member.email, usedBy: null }))
      .execute();
    return { ...member, status };
  });
}
