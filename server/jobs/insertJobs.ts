import { JOB_FIELD_NAMES } from '@pestwatch/contract';
import type { Insertable } from 'kysely';
import { compileForSets } from '../db/compileOnce';
import type { Db } from '../db/database';
import type { JobRow, JobTable } from '../db/schema/jobs';
import { toColumns } from './jobColumns';

/** The rest are null in a new row. */
const COLUMNS = [
  'id',
  'businessId',
  'inspectorId',
  ...JOB_FIELD_NAMES,
  'suburb',
  'status',
  'version',
  'attachmentCount',
  'createdAt',
  'updatedAt',
  'listDate',
  'searchWords',
] as const;

const insert = compileForSets((db, rows: Insertable<JobTable>[]) =>
  db
    .insertInto('jobs')
    .values(
      rows.map(row =>
        Object.fromEntries(COLUMNS.map(column => [column, row[column]])),
      ) as typeof rows,
    )
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id'),
);

/** Inserts new drafts in one statement, and tells of each whether it went in. It does not when its id is taken. */
export async function insertJobs(db: Db, jobs: JobRow[]): Promise<boolean[]> {
  const rows = await insert(db, jobs.map(toColumns));
  const inserted = new Set(rows.map(row => row.id));
  // Of two rows with one id, the first went in.
  return jobs.map(job => inserted.delete(job.id));
}
