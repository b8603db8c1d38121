import { z } from 'zod';
import { plan } from './business';
import { timestamp } from './fields';

export const PRO_PRODUCT_ID = 'pro_monthly';

export const purchaseInput = z.object({
  productId: z.literal(
    PRO_PRODUCT_ID,
    `The only product is ${PRO_PRODUCT_ID}.`,
  ),
});

export const planStatus = z.object({
  plan,
  planExpiresAt: timestamp.nullable(),
  /** False when the server sells no upgrades. */
  purchasable: z.boolean(),
  publishedThisMonth: z.number(),
  activeInspectors: z.number(),
});
export type PlanStatus = z.infer<typeof planStatus>;
