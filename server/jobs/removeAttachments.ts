import type { Tx } from '../db/database';
import { discardFiles } from '../files/discardFiles';
import type { Services } from '../services';

/** Removes every file of one job, or of all the jobs of one business. */
export async function removeAttachmentsOf(
  tx: Tx,
  services: Services,
  column: 'id' | 'businessId',
  value: string,
): Promise<void> {
  await tx
    .updateTable('jobs')
    .set({ attachmentCount: 0 })
    .where(column, '=', value)
    .where('attachmentCount', '>', 0)
    .execute();
  const removed = await tx
    .deleteFrom('attachments')
    .where(
      'jobId',
      'in',
      tx.selectFrom('jobs').select('id').where(column, '=', value),
    )
    .returning('fileKey')
    .execute();
  await discardFiles(
    tx,
    services,
    removed.flatMap(row => row.fileKey ?? []),
  );
}
