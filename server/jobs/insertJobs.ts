import type { Insertable } from 'kysely';
import { compileOnce } from '../db/compileOnce';
import type { Db } from '../db/database';
import type { JobRow, JobTable } from '../db/schema/jobs';
import { toColumns } from './jobColumns';

/** The rest are null in a new row. */
const COLUMNS = [
  'id',
  'businessId',
  'inspectorId',
  'type',
  'species',
  'severity',
  'jobDate',
  'address',
  'suburb',
  'lat',
  'lng',
  'notes',
  'details',
  'status',
  'version',
  'attachmentCount',
  'createdAt',
  'updatedAt',
  'listDate',
] as const;

type Insert = (db: Db, values: unknown[]) => Promise<{ id: string }[]>;

function compileInsert(rowCount: number): Insert {
  return compileOnce((db, values: unknown[]) => {
    let next = 0;
    const row = (): object =>
      Object.fromEntries(COLUMNS.map(column => [column, values[next++]]));
    return db
      .insertInto('jobs')
      .values(Array.from({ length: rowCount }, row) as Insertable<JobTable>[])
      .onConflict(conflict => conflict.column('id').doNothing())
      .returning('id');
  });
}

const insertsByRowCount: Insert[] = [];

/** Inserts new drafts in one statement, and tells of each whether it went in. It does not when its id is taken. */
export async function insertJobs(db: Db, jobs: JobRow[]): Promise<boolean[]> {
  const insert = (insertsByRowCount[jobs.length] ??= compileInsert(
    jobs.length,
  ));
  const values: unknown[] = [];
  for (const row of jobs.map(toColumns))
    for (const column of COLUMNS) values.push(row[column]);
  const inserted = new Set((await insert(db, values)).map(row => row.id));
  // Of two rows with one id, the first went in.
  return jobs.map(job => inserted.delete(job.id));
}
