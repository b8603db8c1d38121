import { randomUUID } from 'node:crypto';
import type { Business, BusinessInput } from '@pestwatch/contract';
import { transact } from '../db/transaction';
import type { Member } from '../http/access';
import type { Services } from '../services';
import { join } from '../team/memberships';
import { lockAsOwner } from './lock';
import { toBusiness } from './view';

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

export function editBusiness(
  { db, clock }: Services,
  owner: Member,
  change: Partial<BusinessInput>,
): Promise<Business> {
  const now = clock();
  return transact(db, async tx => {
    const stored = await lockAsOwner(tx, owner, now);
    if (Object.keys(change).length > 0) {
      await tx
        .updateTable('businesses')
        .set(change)
        .where('id', '=', stored.id)
        .execute();
    }
    return toBusiness({ ...stored, ...change }, now);
  });
}
