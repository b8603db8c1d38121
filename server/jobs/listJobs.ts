import { isSamePlace, placeTerm, searchTerms } from '@pestwatch/contract';
import type { Job, JobListQuery, Page, SearchTerm } from '@pestwatch/contract';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import { compileWide } from '../db/compileWide';
import type { Db } from '../db/database';
import type { JobRow } from '../db/schema/jobs';
import { toPage } from '../http/paging';
import { attachmentsByJob } from './attachmentView';
import { findByWords } from './findByWords';
import { VIEWED_COLUMNS, toJob } from './jobView';
import {
  LIST_ORDER,
  firstPassing,
  isFiltered,
  rangeOf,
  within,
} from './listRange';
import type { ListFilter, ListRange } from './listRange';

/** A job's visits are taken from this many of the latest jobs at or beside its place. */
const MOST_NEAR_PLACE = 300;

const selectPage = (db: Db, where: RawBuilder<SqlBool>, limit: number) =>
  db
    .selectFrom('jobs')
    .leftJoin('users', 'users.id', 'jobs.inspectorId')
    .select(VIEWED_COLUMNS.map(column => `jobs.${column}` as const))
    .select(['jobs.listDate', 'users.name as inspectorName'])
    .where(where)
    .orderBy(LIST_ORDER)
    .limit(limit);

const selectUnfiltered = compileWide((db, range: ListRange) =>
  selectPage(db, within(range), range.limit),
);

async function readRows(
  db: Db,
  filter: ListFilter,
  range: ListRange,
  terms: SearchTerm[],
): ReturnType<typeof selectUnfiltered> {
  if (terms.length > 0) {
    const ids = await findByWords(db, filter, range, terms);
    if (ids.length === 0) return [];
    // A draft may have been deleted since it was found.
    const found = sql<SqlBool>`jobs.id in (${sql.join(ids)}) and jobs.status != 'deleted'`;
    return selectPage(db, found, range.limit).execute();
  }
  return isFiltered(filter)
    ? selectPage(db, firstPassing(db, filter, range), range.limit).execute()
    : selectUnfiltered(db, range);
}

export async function listJobs(
  db: Db,
  businessId: string,
  query: JobListQuery,
  terms: SearchTerm[] = query.q ? searchTerms(query.q) : [],
): Promise<Page<Job>> {
  const rows = await readRows(db, query, rangeOf(businessId, query), terms);
  const { items, nextCursor } = toPage(rows, query.limit, row => [
    row.listDate,
    row.createdAt,
    row.id,
  ]);
  const attachments = await attachmentsByJob(db, items);
  return {
    items: items.map(row =>
      toJob(row, businessId, row.inspectorName, attachments.get(row.id)),
    ),
    nextCursor,
  };
}

/** The business's other jobs at this job's place, in list order. */
export async function listVisits(db: Db, job: JobRow): Promise<Job[]> {
  const term = placeTerm(job);
  if (term.length === 0) return [];
  const query = { limit: MOST_NEAR_PLACE };
  const { items } = await listJobs(db, job.businessId, query, [term]);
  return items.filter(other => other.id !== job.id && isSamePlace(job, other));
}
