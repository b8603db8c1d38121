import {
  CATALOGUE,
  EMPTY_JOB,
  applyJobInput,
  dayIn,
  jobProblems,
  sameJobFields,
  standardOf,
} from '@pestwatch/contract';
import type { Job, JobInput } from '@pestwatch/contract';
import type { Insertable } from 'kysely';
import { compileOnce } from '../db/compileOnce';
import type { Db } from '../db/database';
import type { JobRow, JobTable } from '../db/schema/jobs';
import { transact } from '../db/transaction';
import type { Member } from '../http/access';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { changeJob } from './changeJob';
import { editable, findJob, lockJob } from './jobAccess';
import { requireStandard, staleVersion } from './jobChecks';
import { newDraft, suburbFor, toColumns } from './jobColumns';
import { VIEWED_COLUMNS, toJob, viewJob } from './jobView';

const INSERTED_COLUMNS = [...VIEWED_COLUMNS, 'businessId', 'listDate'] as const;

const insertUnlessTaken = compileOnce((db, row: Insertable<JobTable>) =>
  db
    .insertInto('jobs')
    .values(
      Object.fromEntries(
        INSERTED_COLUMNS.map(column => [column, row[column]]),
      ) as Insertable<JobTable>,
    )
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('version'),
);

/** Whether the row went in. It does not when its id is taken, by a job or by a deleted draft. */
export async function insertJob(db: Db, job: JobRow): Promise<boolean> {
  return (await insertUnlessTaken(db, toColumns(job))).length > 0;
}

/** One statement and no transaction. Gives nothing when the job exists already. */
async function createDraft(
  { db, clock }: Services,
  member: Member,
  id: string,
  input: JobInput,
): Promise<Job | undefined> {
  const now = clock();
  const today = dayIn(member.timeZone, now);
  const fields = applyJobInput(EMPTY_JOB, input);
  const problems = jobProblems(fields, 'draft', CATALOGUE, today);
  if (Object.keys(problems).length > 0) {
    // What cannot stand alone may still be a sound change to a stored job.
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
  return (await insertJob(db, draft))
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
    const stored = editable(await lockJob(tx, id), member);
    const fields = applyJobInput(stored, input);
    if (sameJobFields(stored, fields)) return viewJob(tx, stored, member);
    if (input.baseVersion !== stored.version)
      throw await staleVersion(tx, stored, member);

    const now = clock();
    requireStandard(fields, standardOf(stored), member, now);
    const changes = { ...fields, suburb: suburbFor(fields) };
    return viewJob(tx, await changeJob(tx, stored, changes, now), member);
  });
}

/** An edit of a job that the server lacks, as after a restore from a backup, creates it: the phone may hold the only copy. */
export async function saveJob(
  services: Services,
  member: Member,
  id: string,
  input: JobInput,
): Promise<Job> {
  return (
    (await createDraft(services, member, id, input)) ??
    editJob(services, member, id, input)
  );
}
