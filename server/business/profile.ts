import type { Business, BusinessInput } from '@pestwatch/contract';
import { transact } from '../db/transaction';
import type { Member } from '../http/access';
import type { Services } from '../services';
import { lockAsOwner } from './lock';
import { toBusiness } from './view';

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
