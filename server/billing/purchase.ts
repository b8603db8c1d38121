import type { PlanStatus } from '@pestwatch/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { lockAsOwner } from '../business/lock';
import { transact } from '../db/transaction';
import type { Member } from '../http/access';
import { Refusal } from '../http/refusal';
import { countPublishedThisMonth } from '../jobs/allowance';
import type { Services } from '../services';
import { countActiveInspectors } from '../team/seats';
import { planInForce } from '../business/plan';

const PURCHASE_DAYS = 30;

export async function readPlanStatus(
  { db, clock, settings }: Services,
  { businessId: id, timeZone }: Member,
): Promise<PlanStatus> {
  const now = clock();
  const [business, publishedThisMonth, activeInspectors] = await Promise.all([
    db
      .selectFrom('businesses')
      .select(['plan', 'planExpiresAt'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow(),
    countPublishedThisMonth(db, { id, timeZone }, now),
    countActiveInspectors(db, id),
  ]);
  return {
    plan: planInForce(business, now),
    planExpiresAt: business.planExpiresAt,
    purchasable: settings.billing === 'local',
    publishedThisMonth,
    activeInspectors,
  };
}

/** Pro runs from now, so a repeated call adds nothing. Pro that the operator gave keeps having no end. */
export async function purchasePro(
  { db, clock, settings }: Services,
  owner: Member,
): Promise<void> {
  if (settings.billing === 'off') throw new Refusal('billing_off');
  const now = clock();
  const planExpiresAt = new Date(
    now.getTime() + PURCHASE_DAYS * millisecondsInDay,
  ).toISOString();
  await transact(db, async tx => {
    const business = await lockAsOwner(tx, owner, now);
    if (business.plan === 'pro' && business.planExpiresAt === null) return;
    await tx
      .updateTable('businesses')
      .set({ plan: 'pro', planExpiresAt })
      .where('id', '=', business.id)
      .execute();
  });
}
