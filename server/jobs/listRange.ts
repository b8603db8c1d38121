import {
  CATALOGUE,
  JOB_STATUSES,
  freeText,
  plainDate,
  uuid,
} from '@pestwatch/contract';
import type { JobListQuery } from '@pestwatch/contract';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/database';
import { onPostgres } from '../db/onPostgres';
import { readCursor } from '../http/paging';

const cursorKey = z.tuple([plainDate, freeText(30), uuid]);

/** A job's position in the list. */
export interface ListKey {
  listDate: string;
  createdAt: string;
  id: string;
}

/** Up to `limit` jobs of a business: those after one position in its list, back to the day `from`. */
export interface ListRange extends ListKey {
  businessId: string;
  from: string;
  limit: number;
}

export type ListFilter = Pick<JobListQuery, 'status' | 'type' | 'inspectorId'>;

// These sort before and after every date, time and id.
const BEFORE_ALL = '0';
const AFTER_ALL = '~';

export const LIST_ORDER = sql`jobs."listDate" desc, jobs."createdAt" desc, jobs.id desc`;

export function rangeOf(businessId: string, query: JobListQuery): ListRange {
  const to = query.to ?? AFTER_ALL;
  const cursor = readCursor(query.cursor, cursorKey);
  const [listDate, createdAt, id] =
    cursor && cursor[0] <= to ? cursor : [to, AFTER_ALL, AFTER_ALL];
  // Any real day as the lower end leaves out the drafts that have no date.
  const from = query.from ?? (query.to ? '1970-01-01' : BEFORE_ALL);
  return { businessId, listDate, createdAt, id, from, limit: query.limit + 1 };
}

export function within(range: ListRange): RawBuilder<SqlBool> {
  const { businessId, listDate, createdAt, id, from } = range;
  return sql`jobs."businessId" = ${businessId}
    and (jobs."listDate", jobs."createdAt", jobs.id) < (${listDate}, ${createdAt}, ${id})
    and jobs."listDate" >= ${from} and coalesce(jobs."jobDate", ${sql.lit(BEFORE_ALL)}) >= ${from}`;
}

export const isFiltered = (filter: ListFilter): boolean =>
  Boolean(filter.status || filter.type || filter.inspectorId);

/**
 * Selects the range's first jobs that pass a filter. Each pair of status and type is one run of an index, already in
 * list order, so merging a page from each run costs the same however rare the filter's matches are.
 */
export function firstPassing(
  db: Db,
  { status: onlyStatus, type: onlyType, inspectorId }: ListFilter,
  range: ListRange,
): RawBuilder<SqlBool> {
  // SQLite keeps no statistics here, and would walk the whole list by date.
  const index = inspectorId ? 'jobsByInspector' : 'jobsByKind';
  const byIndex = onPostgres(db) ? sql`` : sql`indexed by ${sql.id(index)}`;
  const ofInspector = inspectorId
    ? sql`and jobs."inspectorId" = ${inspectorId}`
    : sql``;
  const types = onlyType ? [onlyType] : CATALOGUE.types.map(type => type.id);
  const runs = (onlyStatus ? [onlyStatus] : JOB_STATUSES).flatMap(status => {
    const ofTypes = types.map(type => sql`jobs.type = ${type}`);
    if (status === 'draft' && !onlyType) ofTypes.push(sql`jobs.type is null`);
    return ofTypes.map(
      ofType => sql`select * from (
        select id, "listDate", "createdAt" from jobs ${byIndex}
        where ${within(range)} and jobs.status = ${sql.lit(status)} and ${ofType} ${ofInspector}
        order by ${LIST_ORDER} limit ${range.limit}) as run`,
    );
  });
  return sql`jobs.id in (
    select id from (${sql.join(runs, sql` union all `)}) as jobs
    order by ${LIST_ORDER} limit ${range.limit})`;
}
