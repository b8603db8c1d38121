import { applyJobInput, canEditJob, EMPTY_JOB } from '@pestwatch/contract';
import type { JobInput } from '@pestwatch/contract';
import type { Tx } from '../db/database';
import type { JobRow } from '../db/schema/jobs';
import type { Member } from '../http/access';
import { Refusal } from '../http/refusal';
import { changeJob } from './changeJob';
import { insertJob } from './insertJob';
import { requireComplete } from './jobChecks';
import { draftBy } from './jobColumns';

/** Only a version from before the last restore can belong to a job that was lost. */
async function predatesRestore(
  tx: Tx,
  { baseVersion }: JobInput,
): Promise<boolean> {
  const { firstVersion } = await tx
    .selectFrom('restoreState')
    .select('firstVersion')
    .executeTakeFirstOrThrow();
  return !!baseVersion && baseVersion < firstVersion;
}

/** Null for someone who joined after the backup: their job shows as a former member's. */
async function knownMemberId(
  tx: Tx,
  businessId: string,
  userId: string | null,
): Promise<string | null> {
  const membership = await tx
    .selectFrom('memberships')
    .select('userId')
    .where('businessId', '=', businessId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return membership?.userId ?? null;
}

/**
 * An edit of a job that the server lacks creates it, since after a restore the phone may hold the only copy.
 * It keeps its inspector, and is filed privately if it was archived. Gives nothing if another save created it first.
 */
export async function recreateJob(
  tx: Tx,
  member: Member,
  id: string,
  input: JobInput,
  now: Date,
): Promise<JobRow | undefined> {
  const fields = applyJobInput(EMPTY_JOB, input);
  const draft = draftBy(member, id, fields, now);
  const before = (await predatesRestore(tx, input)) && input.lastKnown;
  const { inspectorId, status } = before || draft;
  if (!canEditJob(member, { inspectorId })) throw new Refusal('not_your_job');
  const archived = status === 'archived';
  requireComplete(fields, archived ? 'private' : 'draft', member, now);

  const job = await insertJob(tx, member, {
    ...draft,
    inspectorId: await knownMemberId(tx, member.businessId, inspectorId),
  });
  return job && archived ? changeJob(tx, job, { status }, now) : job;
}
