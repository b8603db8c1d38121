import { setImmediate } from 'node:timers/promises';
import type { SearchTerm } from '@pestwatch/contract';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Db } from '../db/database';
import { onPostgres } from '../db/onPostgres';
import { LIST_ORDER, firstPassing, isFiltered, within } from './listRange';
import type { ListFilter, ListKey, ListRange } from './listRange';

// These bound the work of one statement, whatever is typed.
const JOBS_PER_SCAN = 1000;
const MOST_INDEX_HITS = 2500;
const MOST_INDEX_TERMS = 4;
const MOST_INDEX_WORDS_PER_TERM = 3;

type Candidate = ListKey & { wanted: SqlBool | null };

const allOf = (conditions: RawBuilder<unknown>[]): RawBuilder<SqlBool> =>
  sql`(${sql.join(conditions, sql` and `)})`;

/** The contract's `holdsEvery`, in SQL. A word has no character that is special to LIKE. */
function holding(terms: SearchTerm[]): RawBuilder<SqlBool> {
  const hasAll = (starts: string[]): RawBuilder<SqlBool> =>
    allOf(starts.map(start => sql`jobs."searchWords" like ${`% ${start}%`}`));
  return allOf(
    terms.map(ways => sql`(${sql.join(ways.map(hasAll), sql` or `)})`),
  );
}

const longest = <Item>(items: Item[], count: number): Item[] =>
  items
    .toSorted((one, other) => String(other).length - String(one).length)
    .slice(0, count);

/** The jobs that the engine's full-text index has for the longest words. The migration `9-jobLookup` defines it. */
function indexHits(
  db: Db,
  businessId: string,
  terms: SearchTerm[],
): RawBuilder<unknown> {
  const tag = businessId.slice(0, 8);
  const expression = (
    and: string,
    or: string,
    prefix: (word: string) => string,
  ): string => {
    const hasAll = (starts: string[]): string =>
      longest(starts, MOST_INDEX_WORDS_PER_TERM)
        .map(start => prefix(tag + start))
        .join(and);
    return longest(terms, MOST_INDEX_TERMS)
      .map(ways => `(${ways.map(hasAll).join(or)})`)
      .join(and);
  };
  return onPostgres(db)
    ? // Planned apart from the limit, which would tempt PostgreSQL to read the whole table.
      sql`(with hits as materialized (
          select id, "businessId", "listDate", "createdAt", "jobDate", status, type, "inspectorId", "searchWords" from jobs
          where array_to_tsvector(string_to_array(ltrim(replace("searchWords", ' ', ' ' || substr("businessId", 1, 8))), ' '))
            @@ cast(${expression(' & ', ' | ', word => `'${word}':*`)} as tsquery))
        select * from hits) as jobs`
    : sql`"jobSearch"(${expression(' AND ', ' OR ', word => `"${word}"*`)}) as hits
        cross join jobs on jobs.rowid = hits.rowid`;
}

/** In list order. Null when the words are too common for all their jobs to be sorted. */
async function findInIndex(
  db: Db,
  { status, type, inspectorId }: ListFilter,
  range: ListRange,
  terms: SearchTerm[],
): Promise<Candidate[] | null> {
  const filters = Object.entries({ status, type, inspectorId })
    .filter(([, value]) => value)
    .map(([column, value]) => sql`jobs.${sql.id(column)} = ${value}`);
  const wanted = allOf([within(range), ...filters, holding(terms)]);
  const { rows } = await sql<Candidate>`
    select * from (
      select jobs.id, jobs."listDate", jobs."createdAt", ${wanted} as wanted
      from ${indexHits(db, range.businessId, terms)} limit ${sql.lit(MOST_INDEX_HITS + 1)}
    ) as jobs order by ${LIST_ORDER}`.execute(db);
  return rows.length > MOST_INDEX_HITS ? null : rows;
}

function scan(
  db: Db,
  filter: ListFilter,
  range: ListRange,
  terms: SearchTerm[],
): Promise<Candidate[]> {
  return db
    .selectFrom('jobs')
    .select(['id', 'listDate', 'createdAt', holding(terms).as('wanted')])
    .where(isFiltered(filter) ? firstPassing(db, filter, range) : within(range))
    .orderBy(LIST_ORDER)
    .limit(range.limit)
    .execute();
}

/**
 * The ids of the range's first jobs that hold every term. Common words fill a page from the top of the list,
 * and rare ones are looked up in the index, which knows nothing of the list's order.
 */
export async function findByWords(
  db: Db,
  filter: ListFilter,
  range: ListRange,
  terms: SearchTerm[],
): Promise<string[]> {
  const ids = new Set<string>();
  let rest = { ...range, limit: JOBS_PER_SCAN };
  for (let scans = 1; ; scans++) {
    const scanned = await scan(db, filter, rest, terms);
    for (const { id, wanted } of scanned) if (wanted) ids.add(id);
    const last = scanned[JOBS_PER_SCAN - 1];
    if (!last || ids.size >= range.limit) break;
    rest = { ...rest, ...last };

    // SQLite answers without leaving the event loop, so other calls get their turn here.
    await setImmediate();
    const hits = scans === 1 && (await findInIndex(db, filter, rest, terms));
    if (!hits) continue;
    for (const { id, wanted } of hits) if (wanted) ids.add(id);
    break;
  }
  return [...ids].slice(0, range.limit);
}
