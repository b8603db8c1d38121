import { randomUUID } from 'node:crypto';
import type { Business, NewBusinessInput } from '@pestwatch/contract';
import { toBusiness } from '../business/view';
import { transact } from '../db/transaction';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { join } from '../team/memberships';

export function createBusiness(
  { db, clock }: Services,
  userId: string,
  { id = randomUUID(), ...input }: NewBusinessInput,
): Promise<Business> {
  const now = clock();
  return transact(db, async tx => {
    const row = await tx
      .insertInto('businesses')
      .values({
        ...input,
        id,
        plan: 'free',
        createdAt: now.toISOString(),
      })
      .onConflict(conflict => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(
        () =>
          new Refusal('wrong_state', {
            message: 'A business with this id exists.',
          }),
      );
    await join(tx, { businessId: row.id, userId, role: 'owner' }, now);
    return toBusiness(row, now);
  });
}
