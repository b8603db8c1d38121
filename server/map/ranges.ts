import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { onPostgres } from '../db/onPostgres';

/** First and last key, both included. */
export type KeyRange = readonly [first: number, last: number];

/** Any number of ranges as one parameter, so that a statement's text is fixed and is prepared once. They must not overlap. */
export function packRanges(ranges: KeyRange[]): string {
  return `{${ranges.map(([first, last]) => `"${first}":${last}`).join()}}`;
}

interface RangeScan {
  /** From `packRanges`. */
  ranges: string;
  table: 'jobs' | 'areaCounts';
  /** The last of the index's columns that `where` does not fix. */
  key: string;
  select: RawBuilder<unknown>;
  where: RawBuilder<unknown>;
}

/**
 * Enters an index once for each range. Left to choose, PostgreSQL often reads every row that `where` allows
 * and tests it against every range; a lateral subquery with an offset leaves it no choice. SQLite keeps a cross join's order.
 */
export function selectInRanges<Row>(
  db: Db,
  { ranges, table, key, select, where }: RangeScan,
): RawBuilder<Row> {
  const matches = sql`${sql.table(table)} where ${where} and ${sql.ref(key)}
    between cast(ranges.key as bigint) and cast(cast(ranges.value as text) as bigint)`;
  return onPostgres(db)
    ? sql`select hits.* from json_each(${ranges}) as ranges
        cross join lateral (select ${select} from ${matches} offset 0) as hits`
    : sql`select ${select} from json_each(${ranges}) as ranges cross join ${matches}`;
}
