import { tz } from '@date-fns/tz';
import { ERRORS, FREE_PLAN } from '@pestwatch/contract';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { Db, Tx } from '../db/database';
import type { BusinessTable } from '../db/schema/accounts';
import type { Member } from '../http/access';
import { Refusal } from '../http/refusal';

/** By the time of publishing, whatever the job's date, and whatever became of the job since. */
export async function countPublishedThisMonth(
  db: Db,
  business: Pick<BusinessTable, 'id' | 'timeZone'>,
  now: Date,
): Promise<number> {
  const start = startOfMonth(now, { in: tz(business.timeZone) });
  const { count } = await db
    .selectFrom('jobs')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('businessId', '=', business.id)
    .where('publishedAt', '>=', new Date(start.getTime()).toISOString())
    .executeTakeFirstOrThrow();
  return count;
}

/** The business must be locked, or parallel publishes could all take the last place. */
export async function requireAllowance(
  tx: Tx,
  business: BusinessTable,
  member: Member,
  now: Date,
): Promise<void> {
  if (business.plan === 'pro') return;
  const published = await countPublishedThisMonth(tx, business, now);
  if (published < FREE_PLAN.publishedPerMonth) return;
  const remedy =
    member.role === 'owner'
      ? 'Upgrade to Pro to publish more.'
      : 'Ask the owner to upgrade to Pro.';
  throw new Refusal('plan_limit', {
    message: `${ERRORS.plan_limit[1]} ${remedy}`,
  });
}
