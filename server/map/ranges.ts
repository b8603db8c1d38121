import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';

/** First and last key, both included. */
export type KeyRange = readonly [first: number, last: number];

/** Any number of ranges as one parameter, so that a statement's text is fixed and is prepared once. They must not overlap. */
export function packRanges(ranges: KeyRange[]): string {
  return `{${ranges.map(([first, last]) => `"${first}":${last}`).join()}}`;
}

/** Cross join this ahead of a table, and test its indexed column with `inRange`: the index is then entered once a range. */
export function rangeTable(packed: string): RawBuilder<unknown> {
  return sql`json_each(${packed}) as ranges`;
}

export function inRange(column: string): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} between cast(ranges.key as bigint) and cast(cast(ranges.value as text) as bigint)`;
}
