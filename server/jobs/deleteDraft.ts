import { EMPTY_JOB } from '@pestwatch/contract';
import { removeAttachmentsOf } from './removeAttachments';
import { transact } from '../db/transaction';
import type { Member } from '../http/access';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { insertJobs } from './insertJobs';
import { editable, lockJob } from './jobAccess';
import { newDraft, toColumns } from './jobColumns';

/** Leaves an empty row behind, also for an id never seen: its first save may still be on the way. */
export function deleteDraft(
  services: Services,
  member: Member,
  id: string,
): Promise<void> {
  const { businessId } = member;
  const createdAt = services.clock().toISOString();
  const tombstone = {
    // With no day, it lies outside every range that the list reads.
    ...newDraft(
      { id, businessId, inspectorId: null, suburb: null, createdAt, today: '' },
      EMPTY_JOB,
    ),
    status: 'deleted' as const,
  };

  return transact(services.db, async tx => {
    const [neverSeen] = await insertJobs(tx, [tombstone]);
    if (neverSeen) return;
    const stored = await lockJob(tx, id);
    if (stored?.businessId === businessId && stored.status === 'deleted')
      return;
    if (editable(stored, member).status !== 'draft') {
      throw new Refusal('wrong_state', {
        message: 'Only a draft can be deleted.',
      });
    }
    await removeAttachmentsOf(tx, services, [id]);
    await tx.deleteFrom('jobHistory').where('jobId', '=', id).execute();
    await tx
      .updateTable('jobs')
      .set(toColumns(tombstone))
      .where('id', '=', id)
      .execute();
  });
}
