import type { Me } from '@pestwatch/contract';
import { sql } from 'kysely';
import { toBusiness } from '../business/view';
import { compileOnce } from '../db/compileOnce';
import type { Caller } from '../http/access';
import type { Services } from '../services';
import { readUser } from '../users/users';
import { codeSentTo } from './email';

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

export async function readMe(
  { db, clock, mailer }: Services,
  { userId, mustConfirmEmail }: Caller,
): Promise<Me> {
  const now = clock();
  const sendsMail = mailer.delivery === 'mail';
  const [user, [row], sentTo] = await Promise.all([
    readUser(db, userId),
    currentMembership(db, { userId }),
    sendsMail ? codeSentTo(db, userId, now) : null,
  ]);
  const offer = sendsMail && !user.emailConfirmed ? 'offered' : null;
  const account = {
    user,
    emailStep: mustConfirmEmail ? 'required' : offer,
    codeSentTo: sentTo,
  } as const;
  if (!row)
    return { ...account, business: null, membership: null, ownerId: null };
  const { membershipId, role, status, ownerId, ...business } = row;
  return {
    ...account,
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
