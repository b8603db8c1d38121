import { EMPTY_JOB, type SeenJob } from '@pestwatch/contract';
import { removeAttachmentsOf } from './removeAttachments';
import { transact } from '../db/transaction';
import type { Member } from '../http/access';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { insertJob } from './insertJob';
import { editable, lockJob, lockMember } from './jobAccess';
import { requireAsSeen } from './jobChecks';
import { newDraft, toColumns } from './jobColumns';

/** Leaves an empty row behind, also for an id never seen: its first save may still be on the way. */
export function deleteDraft(
  services: Services,
  member: Member,
  id: string,
  seen: SeenJob,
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
    const current = await lockMember(tx, member);
    if (await insertJob(tx, member, tombstone)) return;
    const stored = await lockJob(tx, id);
    if (stored?.businessId === businessId && stored.status === 'deleted')
      return;
    const job = editable(stored, current);
    await requireAsSeen(tx, job, member, seen);
    if (job.status !== 'draft') {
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
