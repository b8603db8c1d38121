import {
  CATALOGUE,
  EMPTY_JOB,
  applyJobInput,
  dayIn,
  jobProblems,
  sameJobFields,
  requiredCompleteness,
} from '@pestwatch/contract';
import type { Job, JobInput } from '@pestwatch/contract';
import { batched } from '../db/batched';
import type { JobRow } from '../db/schema/jobs';
import { transact } from '../db/transaction';
import type { Member } from '../http/access';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { changeJob } from './changeJob';
import { insertJobs } from './insertJobs';
import { findJob, lockEditable } from './jobAccess';
import { requireComplete, staleVersion } from './jobChecks';
import { newDraft, suburbFor } from './jobColumns';
import { toJob, viewJob } from './jobView';

const NO_VERSION =
  'This job exists. To change it, send its version as baseVersion.';

type InsertDraft = (draft: JobRow) => Promise<boolean>;

/** One statement and no transaction. Gives nothing when the job exists already. */
async function createDraft(
  { db, clock }: Services,
  insertDraft: InsertDraft,
  member: Member,
  id: string,
  input: JobInput,
): Promise<Job | undefined> {
  const now = clock();
  const today = dayIn(member.timeZone, now);
  const fields = applyJobInput(EMPTY_JOB, input);
  const problems = jobProblems(fields, 'draft', CATALOGUE, today);
  if (Object.keys(problems).length > 0) {
    // Input that is invalid as a new job may be a valid edit of a stored one.
    if (await findJob(db, id)) return undefined;
    throw new Refusal('invalid', { fields: problems });
  }

  const { businessId, userId: inspectorId } = member;
  const suburb = suburbFor(fields);
  const createdAt = now.toISOString();
  const draft = newDraft(
    { id, businessId, inspectorId, suburb, createdAt, today },
    fields,
  );
  return (await insertDraft(draft))
    ? toJob(draft, businessId, member.name)
    : undefined;
}

function editJob(
  { db, clock }: Services,
  member: Member,
  id: string,
  input: JobInput,
): Promise<Job> {
  return transact(db, async tx => {
    const stored = await lockEditable(tx, member, id);
    const fields = applyJobInput(stored, input);
    if (sameJobFields(stored, fields)) return viewJob(tx, stored, member);
    if (input.baseVersion !== stored.version)
      throw await staleVersion(
        tx,
        stored,
        member,
        input.baseVersion ? undefined : NO_VERSION,
      );

    const now = clock();
    requireComplete(fields, requiredCompleteness(stored), member, now);
    const changes = { ...fields, suburb: suburbFor(fields) };
    return viewJob(
      tx,
      await changeJob(tx, stored, changes, now, member.userId),
      member,
    );
  });
}

/** An edit of a job that the server lacks, as after a restore from a backup, creates it: the phone may hold the only copy. */
export function jobSaver(
  services: Services,
): (member: Member, id: string, input: JobInput) => Promise<Job> {
  const insertDraft = batched((drafts: JobRow[]) =>
    insertJobs(services.db, drafts),
  );
  return async (member, id, input) =>
    (await createDraft(services, insertDraft, member, id, input)) ??
    editJob(services, member, id, input);
}
