import type { Tx } from '../db/database';
import { afterCommit } from '../db/transaction';
import type { Services } from '../services';
import { KEYS_PER_STATEMENT, sweepInBackground } from './looseFiles';

/** Call it in the transaction that drops the files' records. They are erased once that commits. */
export async function discardFiles(
  tx: Tx,
  services: Services,
  keys: string[],
): Promise<void> {
  const listedAt = services.clock().toISOString();
  for (let start = 0; start < keys.length; start += KEYS_PER_STATEMENT) {
    const batch = keys.slice(start, start + KEYS_PER_STATEMENT);
    await tx
      .insertInto('looseFiles')
      .values(batch.map(key => ({ key, listedAt, doomed: true })))
      .onConflict(conflict => conflict.column('key').doNothing())
      .execute();
  }
  if (keys.length > 0) afterCommit(tx, () => sweepInBackground(services));
}
