import {
  CATALOGUE,
  EMPTY_JOB,
  applyJobInput,
  dayIn,
  jobProblems,
  requiredCompleteness,
  sameJobFields,
} from '@pestwatch/contract';
import type { Job, JobInput } from '@pestwatch/contract';
import type { Tx } from '../db/database';
import type { JobRow } from '../db/schema/jobs';
import { transact } from '../db/transaction';
import type { Member } from '../http/access';
import type { Services } from '../services';
import { changeJob } from './changeJob';
import { insertJob } from './insertJob';
import { editable, lockJob, lockMember, type LiveJob } from './jobAccess';
import { requireComplete, staleVersion } from './jobChecks';
import { draftBy, suburbFor } from './jobColumns';
import { toJob, viewJob } from './jobView';
import { recreateJob } from './recreateJob';

const NO_VERSION =
  'This job exists. To change it, send its version as baseVersion.';

/** The usual first save, in one statement. Gives nothing if the job is invalid or was not inserted. */
async function createDraft(
  { db, clock }: Services,
  member: Member,
  id: string,
  input: JobInput,
): Promise<Job | undefined> {
  const now = clock();
  const fields = applyJobInput(EMPTY_JOB, input);
  const today = dayIn(member.timeZone, now);
  if (Object.keys(jobProblems(fields, 'draft', CATALOGUE, today)).length > 0)
    return undefined;
  const draft = await insertJob(db, member, draftBy(member, id, fields, now));
  return draft && toJob(draft, member.businessId, member.name);
}

async function editJob(
  tx: Tx,
  member: Member,
  stored: LiveJob,
  input: JobInput,
  now: Date,
): Promise<JobRow> {
  const fields = applyJobInput(stored, input);
  if (sameJobFields(stored, fields)) return stored;
  if (input.baseVersion !== stored.version)
    throw await staleVersion(
      tx,
      stored,
      member,
      input.baseVersion ? undefined : NO_VERSION,
    );
  requireComplete(fields, requiredCompleteness(stored), member, now);
  const changes = { ...fields, suburb: suburbFor(fields) };
  return changeJob(tx, stored, changes, now, member.userId);
}

export async function saveJob(
  services: Services,
  caller: Member,
  id: string,
  input: JobInput,
): Promise<Job> {
  const created =
    !input.baseVersion && (await createDraft(services, caller, id, input));
  if (created) return created;

  return transact(services.db, async tx => {
    const now = services.clock();
    const member = await lockMember(tx, caller);
    const stored = await lockJob(tx, id);
    const recreated =
      !stored && (await recreateJob(tx, member, id, input, now));
    if (recreated) return viewJob(tx, recreated, member);
    const job = editable(stored ?? (await lockJob(tx, id)), member);
    return viewJob(tx, await editJob(tx, member, job, input, now), member);
  });
}
