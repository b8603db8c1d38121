import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { compileOnce } from '../db/compileOnce';
import type { Db } from '../db/database';
import { selectInRanges } from '../map/ranges';
import type { PublicJobRow } from './publicJob';
import { haversineFrom } from './ring';
import type { Centre } from './ring';

export const NO_LIMIT = 2 ** 31 - 1;

/** A place in the order of a search: nearest cell first, then latest. */
export interface SearchKey {
  haversine: number;
  jobDate: string;
  id: string;
}

export interface Ring extends Centre, SearchKey {
  /** The ring runs from just after the search key out to this haversine. */
  outer: number;
  ranges: string;
  since: string;
  /** At most this many matches are looked at, and the first `limit` of them are given. */
  cap: number;
  limit: number;
}

export interface RingRow extends PublicJobRow, SearchKey {
  jobDate: string;
  /** How many matches were looked at. If that is the cap, nearer ones may have been missed. */
  seen: number;
}

type RingQuery = (db: Db, ring: Ring) => Promise<RingRow[]>;
type KeyColumn = 'cell' | 'eraCell';

/** SQLite prepares a statement again on every run if its limit is a bare parameter. */
const rowLimit = (rows: number): RawBuilder<number> =>
  sql`cast(${rows} as integer)`;

const ORDER = sql`haversine, "jobDate" desc, ring.id desc`;

function compileRingQuery(types: string[], column: KeyColumn): RingQuery {
  return compileOnce((db, ring: Ring) => {
    const candidates = selectInRanges(db, {
      ranges: ring.ranges,
      table: 'jobs',
      key: column,
      select: sql`jobs.id, jobs.type, species, severity, "jobDate", cell, suburb, "businessId", ${haversineFrom(ring)} as haversine`,
      where: sql`status = 'published' and "jobDate" >= ${ring.since}
        and jobs.type in (${sql.join(types.map(type => sql.lit(type)))})`,
    });
    // The inner LIMIT keeps the planner from flattening the subquery, which would compute the haversine at each use.
    const matches = sql`
      select * from (${candidates} limit ${sql.lit(NO_LIMIT)}) as ring
      where haversine <= ${ring.outer} and (haversine > ${ring.haversine}
        or (haversine = ${ring.haversine} and ("jobDate", id) < (${ring.jobDate}, ${ring.id})))
      limit ${rowLimit(ring.cap)}`;
    const query = sql<RingRow>`
      select ring.*, (select name from businesses where businesses.id = ring."businessId") as "companyName",
        (select "closedAt" from businesses where businesses.id = ring."businessId") as "companyClosedAt"
      from (select *, count(*) over () as seen from (${matches}) as ring order by ${ORDER} limit ${rowLimit(ring.limit)}) as ring
      order by ${ORDER}`;
    return { compile: () => query.compile(db) };
  });
}

const compiled = new Map<string, RingQuery>();

/** The types must be the catalogue's own. */
export function ringQueryFor(types: string[], column: KeyColumn): RingQuery {
  const shape = `${column} ${types.join()}`;
  const query = compiled.get(shape) ?? compileRingQuery(types, column);
  compiled.set(shape, query);
  return query;
}
