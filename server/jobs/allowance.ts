import { tz } from '@date-fns/tz';
import { dayIn, ERRORS, FREE_PLAN } from '@pestwatch/contract';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { Db, Tx } from '../db/database';
import type { AllowanceUseTable, BusinessTable } from '../db/schema/accounts';
import type { Member } from '../http/access';
import { Refusal } from '../http/refusal';

type Zoned = Pick<BusinessTable, 'id' | 'timeZone'>;

const monthOf = ({ timeZone }: Zoned, now: Date): string =>
  dayIn(timeZone, now).slice(0, 7);

/** By the time of publishing, whatever the job's date, and whatever became of the job since. */
async function countOwnJobs(
  db: Db,
  business: Zoned,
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

/** What the owner's earlier businesses published this month. */
const earlierUse = (
  db: Db,
  business: Zoned,
  now: Date,
): Promise<Omit<AllowanceUseTable, 'userId'>[]> =>
  db
    .selectFrom('memberships')
    .innerJoin('allowanceUse', 'allowanceUse.userId', 'memberships.userId')
    .select(['month', 'allowanceUse.businessId', 'published'])
    .where('memberships.businessId', '=', business.id)
    .where(eb =>
      eb.and({
        role: 'owner',
        status: 'active',
        month: monthOf(business, now),
      }),
    )
    .where('allowanceUse.businessId', '!=', business.id)
    .execute();

/** Includes the owner's earlier businesses, so that opening another gives no new allowance. */
export async function countPublishedThisMonth(
  db: Db,
  business: Zoned,
  now: Date,
): Promise<number> {
  const earlier = await earlierUse(db, business, now);
  return earlier.reduce(
    (sum, use) => sum + use.published,
    await countOwnJobs(db, business, now),
  );
}

/** Charges this month's use to these people. Call it before the business changes hands or loses its jobs. */
export async function carryAllowanceUse(
  tx: Tx,
  business: Zoned,
  userIds: string[],
  now: Date,
): Promise<void> {
  const own = {
    month: monthOf(business, now),
    businessId: business.id,
    published: await countOwnJobs(tx, business, now),
  };
  const rows = [own, ...(await earlierUse(tx, business, now))]
    .filter(use => use.published > 0)
    .flatMap(use => userIds.map(userId => ({ ...use, userId })));
  if (rows.length === 0) return;
  await tx
    .insertInto('allowanceUse')
    .values(rows)
    .onConflict(conflict =>
      conflict
        .columns(['userId', 'month', 'businessId'])
        .doUpdateSet(eb => ({ published: eb.ref('excluded.published') }))
        .whereRef('excluded.published', '>', 'allowanceUse.published'),
    )
    .execute();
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
