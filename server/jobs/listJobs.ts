import {
  CATALOGUE,
  JOB_STATUSES,
  freeText,
  plainDate,
  uuid,
} from '@pestwatch/contract';
import type { Job, JobListQuery, Page } from '@pestwatch/contract';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import { z } from 'zod';
import { attachmentsByJob } from './attachmentView';
import { compileWide } from '../db/compileWide';
import type { Db } from '../db/database';
import { readCursor, toPage } from '../http/paging';
import { VIEWED_COLUMNS, toJob } from './jobView';
import { onPostgres } from '../db/onPostgres';

const cursorKey = z.tuple([plainDate, freeText(30), uuid]);

/** A stretch of the list: from just after one job's place in it, back to a day. */
interface Stretch {
  businessId: string;
  listDate: string;
  createdAt: string;
  id: string;
  from: string;
  limit: number;
}

// These sort before and after every date, time and id.
const BEFORE_ALL = '0';
const AFTER_ALL = '~';

const LIST_ORDER = sql`jobs."listDate" desc, jobs."createdAt" desc, jobs.id desc`;

function within(stretch: Stretch): RawBuilder<SqlBool> {
  const { businessId, listDate, createdAt, id, from } = stretch;
  return sql`jobs."businessId" = ${businessId}
    and (jobs."listDate", jobs."createdAt", jobs.id) < (${listDate}, ${createdAt}, ${id})
    and jobs."listDate" >= ${from} and coalesce(jobs."jobDate", ${sql.lit(BEFORE_ALL)}) >= ${from}`;
}

const selectPage = (db: Db, where: RawBuilder<SqlBool>, limit: number) =>
  db
    .selectFrom('jobs')
    .leftJoin('users', 'users.id', 'jobs.inspectorId')
    .select(VIEWED_COLUMNS.map(column => `jobs.${column}` as const))
    .select(['jobs.listDate', 'users.name as inspectorName'])
    .where(where)
    .orderBy(LIST_ORDER)
    .limit(limit);

const selectUnfiltered = compileWide((db, stretch: Stretch) =>
  selectPage(db, within(stretch), stretch.limit),
);

/**
 * Each pair of status and type is one run of an index, already in list order.
 * Merging a page from each run costs the same however rare the filter's matches are.
 */
function matching(
  db: Db,
  query: JobListQuery,
  stretch: Stretch,
): RawBuilder<SqlBool> {
  // SQLite keeps no statistics here, and would walk the whole list by date.
  const index = query.inspectorId ? 'jobsByInspector' : 'jobsByKind';
  const byIndex = onPostgres(db) ? sql`` : sql`indexed by ${sql.id(index)}`;
  const ofInspector = query.inspectorId
    ? sql`and jobs."inspectorId" = ${query.inspectorId}`
    : sql``;
  const runs = (query.status ? [query.status] : JOB_STATUSES).flatMap(
    status => {
      const types = query.type
        ? [query.type]
        : CATALOGUE.types.map(type => type.id);
      const ofTypes = types.map(type => sql`jobs.type = ${type}`);
      if (status === 'draft' && !query.type)
        ofTypes.push(sql`jobs.type is null`);
      return ofTypes.map(
        ofType => sql`select * from (
        select id, "listDate", "createdAt" from jobs ${byIndex}
        where ${within(stretch)} and jobs.status = ${sql.lit(status)} and ${ofType} ${ofInspector}
        order by ${LIST_ORDER} limit ${stretch.limit}) as run`,
      );
    },
  );
  return sql`jobs.id in (
    select id from (${sql.join(runs, sql` union all `)}) as jobs
    order by ${LIST_ORDER} limit ${stretch.limit})`;
}

function stretchOf(businessId: string, query: JobListQuery): Stretch {
  const to = query.to ?? AFTER_ALL;
  const cursor = readCursor(query.cursor, cursorKey);
  const [listDate, createdAt, id] =
    cursor && cursor[0] <= to ? cursor : [to, AFTER_ALL, AFTER_ALL];
  // Any real day as the lower end leaves out the drafts that have no date.
  const from = query.from ?? (query.to ? '1970-01-01' : BEFORE_ALL);
  return { businessId, listDate, createdAt, id, from, limit: query.limit + 1 };
}

export async function listJobs(
  db: Db,
  businessId: string,
  query: JobListQuery,
): Promise<Page<Job>> {
  const stretch = stretchOf(businessId, query);
  const rows = await (query.status || query.type || query.inspectorId
    ? selectPage(db, matching(db, query, stretch), stretch.limit).execute()
    : selectUnfiltered(db, stretch));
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
