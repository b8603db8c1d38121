import { removeAttachmentsOf } from './removeAttachments';
import type { Tx } from '../db/database';
import type { Services } from '../services';

/** Only the published jobs stay, without their files. Nobody is left to read the business's own map or stats. */
export async function removeClosedBusinessJobs(
  tx: Tx,
  services: Services,
  businessId: string,
): Promise<void> {
  await removeAttachmentsOf(tx, services, 'businessId', businessId);
  await tx
    .deleteFrom('jobs')
    .where('businessId', '=', businessId)
    .where('status', '!=', 'published')
    .execute();
  await tx
    .deleteFrom('jobTallies')
    .where('businessId', '=', businessId)
    .execute();
  await tx.deleteFrom('areaCounts').where('scope', '=', businessId).execute();
}
