import type { PlanStatus } from '@pestwatch/contract';

/** What a store's billing has to offer. A refused or cancelled purchase rejects, and the plan stays as it was. */
export interface Billing {
  getPlan(): Promise<PlanStatus>;
  purchase(productId: string): Promise<PlanStatus>;
  restore(): Promise<PlanStatus>;
}
