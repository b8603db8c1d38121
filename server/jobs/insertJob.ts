import { JOB_FIELD_NAMES } from '@pestwatch/contract';
import { sql, type Insertable } from 'kysely';
import { FIRST_VERSION } from '../db/afterRestore';
import { compileOnce } from '../db/compileOnce';
import type { Db } from '../db/database';
import type { JobRow, JobTable } from '../db/schema/jobs';
import type { Member } from '../http/access';
import { toColumns } from './jobColumns';

/** The rest are null in a new row. */
const COLUMNS = [
  'id',
  'businessId',
  'inspectorId',
  ...JOB_FIELD_NAMES,
  'suburb',
  'status',
  'attachmentCount',
  'createdAt',
  'updatedAt',
  'listDate',
  'searchWords',
] as const;

// Selecting from the membership locks it, so a deactivation or a closing comes wholly before or after the insert.
const insert = compileOnce(
  (db, row: Insertable<JobTable> & { userId: string }) =>
    db
      .insertInto('jobs')
      .columns([...COLUMNS, 'version'])
      .expression(
        db
          .selectFrom('memberships')
          .select(COLUMNS.map(column => sql.val(row[column]).as(column)))
          .select(FIRST_VERSION.as('version'))
          .where('userId', '=', row.userId)
          .where('businessId', '=', row.businessId)
          .where('status', '=', 'active')
          .forShare(),
      )
      .onConflict(conflict => conflict.column('id').doNothing())
      .returning('version'),
);

/** Gives the job as stored, or nothing if its id is taken or the member is no longer active. */
export async function insertJob(
  db: Db,
  { userId }: Member,
  job: JobRow,
): Promise<JobRow | undefined> {
  const [inserted] = await insert(db, { ...toColumns(job), userId });
  return inserted && { ...job, version: inserted.version };
}
