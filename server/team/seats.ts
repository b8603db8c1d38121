import { FREE_PLAN } from '@pestwatch/contract';
import type { Db, Tx } from '../db/database';
import type { BusinessTable } from '../db/schema/accounts';
import { Refusal } from '../http/refusal';

const ADVICE = {
  owner: 'Upgrade to Pro, or deactivate one.',
  invited:
    'This business has no seat free, so ask its owner. Your code still works.',
};

export async function countActiveInspectors(
  db: Db,
  businessId: string,
): Promise<number> {
  const { count } = await db
    .selectFrom('memberships')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where(eb => eb.and({ businessId, role: 'inspector', status: 'active' }))
    .executeTakeFirstOrThrow();
  return count;
}

/** `business` must come from `lockBusiness`, or two requests could take the last seat. */
export async function requireSeat(
  tx: Tx,
  business: BusinessTable,
  reader: keyof typeof ADVICE,
): Promise<void> {
  if (business.plan === 'pro') return;
  if ((await countActiveInspectors(tx, business.id)) < FREE_PLAN.inspectors)
    return;
  throw new Refusal('plan_limit', {
    message: `The free plan has ${FREE_PLAN.inspectors} inspectors. ${ADVICE[reader]}`,
  });
}
