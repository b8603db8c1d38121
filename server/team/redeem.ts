import type { Membership } from '@pestwatch/contract';
import { limitGuesses } from '../users/throttle';
import { requireUser } from '../users/users';
import { lockBusiness } from '../business/lock';
import type { Db, Tx } from '../db/database';
import type { InviteTable } from '../db/schema/accounts';
import { transact } from '../db/transaction';
import { Refusal, refusalOf } from '../http/refusal';
import type { Services } from '../services';
import { hasExpired } from './invites';
import { activeMembership, join } from './memberships';
import { requireSeat } from './seats';

interface TypedCode {
  email: string;
  code: string;
  ip: string;
  /** Where a refusal is shown. */
  field: string;
}

type Claim = TypedCode & { businessId: string };

const inviteFor = (
  db: Db,
  { email, code }: TypedCode,
): Promise<InviteTable | undefined> =>
  db
    .selectFrom('invites')
    .selectAll()
    .where(eb => eb.and({ email, code }))
    .executeTakeFirst();

/** Anyone but the invited email gets one and the same refusal, and is throttled. */
export async function findInvite(
  services: Services,
  typed: TypedCode,
): Promise<Claim> {
  const attempt = {
    action: 'inviteCode',
    ip: typed.ip,
    subject: typed.email,
  } as const;
  const invite = await limitGuesses(services, attempt, () =>
    inviteFor(services.db, typed),
  );
  if (!invite) throw refusalOf(typed.field, 'invite_invalid');
  return { ...typed, businessId: invite.businessId };
}

export async function acceptInvite(
  tx: Tx,
  claim: Claim,
  userId: string,
  now: Date,
): Promise<Membership> {
  const business = await lockBusiness(tx, claim.businessId, now);
  // Read again under the lock: it may since have been used, replaced or revoked.
  const invite = await inviteFor(tx, claim);
  if (!invite) throw refusalOf(claim.field, 'invite_invalid');
  if (invite.usedBy) throw refusalOf(claim.field, 'invite_used');
  if (hasExpired(invite, now)) throw refusalOf(claim.field, 'invite_expired');
  if (await activeMembership(tx, userId)) throw new Refusal('already_a_member');
  await requireSeat(tx, business, 'invited');

  const membership = await join(
    tx,
    { businessId: business.id, userId, role: 'inspector' },
    now,
  );
  await tx
    .updateTable('invites')
    .set({ usedBy: userId })
    .where('id', '=', invite.id)
    .execute();
  return membership;
}

export async function redeemInvite(
  services: Services,
  userId: string,
  code: string,
  ip: string,
): Promise<Membership> {
  const { email } = await requireUser(services.db, userId);
  const claim = await findInvite(services, { email, code, ip, field: 'code' });
  return transact(services.db, tx =>
    acceptInvite(tx, claim, userId, services.clock()),
  );
}
