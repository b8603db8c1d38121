import { randomUUID } from 'node:crypto';
import type { Business, BusinessInput } from '@pestwatch/contract';
import { toBusiness } from '../business/view';
import { transact } from '../db/transaction';
import type { Services } from '../services';
import { join } from '../team/memberships';

export function createBusiness(
  { db, clock }: Services,
  userId: string,
  input: BusinessInput,
): Promise<Business> {
  const now = clock();
  return transact(db, async tx => {
    const row = await tx
      .insertInto('businesses')
      .values({
        ...input,
        id: randomUUID(),
        plan: 'free',
        createdAt: now.toISOString(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await join(tx, { businessId: row.id, userId, role: 'owner' }, now);
    return toBusiness(row, now);
  });
}
