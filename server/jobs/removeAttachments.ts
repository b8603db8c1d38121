import type { Tx } from '../db/database';
import { discardFiles } from '../files/discardFiles';
import type { Services } from '../services';

/** Removes every file of these jobs. */
export async function removeAttachmentsOf(
  tx: Tx,
  services: Services,
  jobIds: string[],
): Promise<void> {
  await tx
    .updateTable('jobs')
    .set({ attachmentCount: 0 })
    .where('id', 'in', jobIds)
    .where('attachmentCount', '>', 0)
    .execute();
  const removed = await tx
    .deleteFrom('attachments')
    .where('jobId', 'in', jobIds)
    .returning('fileKey')
    .execute();
  await discardFiles(
    tx,
    services,
    removed.flatMap(row => row.fileKey ?? []),
  );
}
