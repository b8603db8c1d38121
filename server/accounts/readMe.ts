import type { Me } from '@pestwatch/contract';
import { sql } from 'kysely';
import { toBusiness } from '../business/view';
import { compileOnce } from '../db/compileOnce';
import type { Db } from '../db/database';
import { readUser } from '../users/users';

// 'active' sorts before 'deactivated'.
const currentMembership = compileOnce((db, args: { userId: string }) =>
  db
    .selectFrom('memberships')
    .innerJoin('businesses', 'businesses.id', 'memberships.businessId')
    .leftJoin('memberships as owner', join =>
      join
        .onRef('owner.businessId', '=', 'businesses.id')
        .on('owner.role', '=', sql.lit('owner'))
        .on('owner.status', '=', sql.lit('active')),
    )
    .selectAll('businesses')
    .select([
      'memberships.id as membershipId',
      'memberships.role',
      'memberships.status',
      'owner.userId as ownerId',
    ])
    .where('memberships.userId', '=', args.userId)
    .orderBy('memberships.status')
    .orderBy('memberships.updatedAt', 'desc')
    .limit(1),
);

export async function readMe(db: Db, userId: string, now: Date): Promise<Me> {
  const [user, [row]] = await Promise.all([
    readUser(db, userId),
    currentMembership(db, { userId }),
  ]);
  if (!row) return { user, business: null, membership: null, ownerId: null };
  const { membershipId, role, status, ownerId, ...business } = row;
  return {
    user,
    ownerId,
    business: status === 'active' ? toBusiness(business, now) : null,
    membership: {
      id: membershipId,
      businessId: business.id,
      userId,
      role,
      status,
    },
  };
}
