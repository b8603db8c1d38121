import { planInForce } from './plan';
import type { Tx } from '../db/database';
import type { BusinessTable } from '../db/schema/accounts';
import type { Member } from '../http/access';
import { Refusal } from '../http/refusal';

/** Locks the business's row, and returns it with the plan in force. Take it before any other lock. */
export async function lockBusiness(
  tx: Tx,
  businessId: string,
  now: Date,
): Promise<BusinessTable> {
  const business = await tx
    .selectFrom('businesses')
    .selectAll()
    .where('id', '=', businessId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!business) throw new Refusal('not_found');
  return { ...business, plan: planInForce(business, now) };
}

/** Also checks that no parallel request has transferred or closed the business since the owner was let in. */
export async function lockAsOwner(
  tx: Tx,
  owner: Member,
  now: Date,
): Promise<BusinessTable> {
  const business = await lockBusiness(tx, owner.businessId, now);
  const stillOwner = await tx
    .selectFrom('memberships')
    .select('id')
    .where(eb =>
      eb.and({
        businessId: business.id,
        userId: owner.userId,
        role: 'owner',
        status: 'active',
      }),
    )
    .executeTakeFirst();
  if (!stillOwner) throw new Refusal('owner_only');
  return business;
}
