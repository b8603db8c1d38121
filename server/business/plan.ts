import type { Plan } from '@pestwatch/contract';

/** Pro without an end date never lapses. */
export function planInForce(
  { plan, planExpiresAt }: { plan: Plan | null; planExpiresAt: string | null },
  now: Date,
): Plan {
  const lapsed =
    planExpiresAt !== null && Date.parse(planExpiresAt) <= now.getTime();
  return plan === 'pro' && !lapsed ? 'pro' : 'free';
}
