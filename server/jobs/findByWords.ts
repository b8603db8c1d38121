import { setImmediate } from 'node:timers/promises';
import { holdsEvery } from '@pestwatch/contract';
import type { SearchTerm } from '@pestwatch/contract';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Db } from '../db/database';
import { onPostgres } from '../db/onPostgres';
import { LIST_ORDER, firstPassing, isFiltered, within } from './listRange';
import type { ListFilter, ListKey, ListRange } from './listRange';

// These bound the work of one statement, whatever is typed.
const JOBS_PER_SCAN = 600;
const MOST_INDEX_HITS = 3000;
const MOST_INDEX_TERMS = 4;
const MOST_INDEX_WORDS_PER_TERM = 3;

/** Words in fewer of the scanned jobs than this are found sooner through the index. */
const RARE = 0.018;

type Candidate = ListKey & { words: string };

/** The jobs that the engine's full-text index has for the terms, and on SQLite those that it lacks so far. The migration `9-jobLookup` defines it. */
function indexHits(
  db: Db,
  businessId: string,
  terms: SearchTerm[],
): RawBuilder<unknown> {
  const tag = businessId.slice(0, 8);
  // A word is only letters, digits and "@", so it cannot leave its quotes.
  const expression = (
    and: string,
    or: string,
    prefix: (word: string) => string,
  ): string => {
    const hasAll = (starts: string[]): string =>
      starts
        .toSorted((one, other) => other.length - one.length)
        .slice(0, MOST_INDEX_WORDS_PER_TERM)
        .map(start => prefix(tag + start))
        .join(and);
    return terms.map(ways => `(${ways.map(hasAll).join(or)})`).join(and);
  };
  if (!onPostgres(db)) {
    const match = expression(' AND ', ' OR ', word => `"${word}"*`);
    return sql`(
      select rowid as hit from "jobSearch"(${match})
      union all select rowid from jobs where rowid > (select "lastRow" from "jobSearchProgress")
    ) cross join jobs on jobs.rowid = hit`;
  }
  // "Materialized" hides the caller's limit, which would tempt PostgreSQL to read the whole table.
  return sql`(with hits as materialized (
      select id, "businessId", "listDate", "createdAt", "jobDate", status, type, "inspectorId", "searchWords" from jobs
      where array_to_tsvector(string_to_array(ltrim(replace("searchWords", ' ', ' ' || substr("businessId", 1, 8))), ' '))
        @@ cast(${expression(' & ', ' | ', word => `'${word}':*`)} as tsquery))
    select * from hits) as jobs`;
}

/** In list order, and with no words for a job outside the filter or the range. Null when there are too many to sort. */
async function lookUp(
  db: Db,
  { status, type, inspectorId }: ListFilter,
  range: ListRange,
  terms: SearchTerm[],
): Promise<Candidate[] | null> {
  const filters = Object.entries({ status, type, inspectorId })
    .filter(([, value]) => value)
    .map(([column, value]) => sql<SqlBool>`jobs.${sql.id(column)} = ${value}`);
  const listed = sql.join([within(range), ...filters], sql` and `);
  const { rows } = await sql<Candidate>`
    select * from (
      select jobs.id, jobs."listDate", jobs."createdAt", case when ${listed} then jobs."searchWords" else '' end as words
      from ${indexHits(db, range.businessId, terms)} limit ${sql.lit(MOST_INDEX_HITS + 1)}
    ) as jobs order by ${LIST_ORDER}`.execute(db);
  return rows.length > MOST_INDEX_HITS ? null : rows;
}

/** The index reads every entry of each word, so it is first asked for as few terms as should narrow the search enough. */
async function findInIndex(
  db: Db,
  filter: ListFilter,
  range: ListRange,
  terms: SearchTerm[],
  sample: Candidate[],
): Promise<Candidate[] | null> {
  const rarest = terms
    .map(term => ({
      term,
      share: holding(sample, [term]).length / sample.length,
    }))
    .sort((one, other) => one.share - other.share)
    .slice(0, MOST_INDEX_TERMS);
  const asked: SearchTerm[] = [];
  let expectedShare = 1;
  for (const { term, share } of rarest) {
    asked.push(term);
    expectedShare *= share;
    if (expectedShare >= RARE && asked.length < rarest.length) continue;
    const hits = await lookUp(db, filter, range, asked);
    if (hits) return hits;
  }
  return null;
}

const holding = (jobs: Candidate[], terms: SearchTerm[]): Candidate[] =>
  jobs.filter(({ words }) => holdsEvery(words, terms));

function scan(
  db: Db,
  filter: ListFilter,
  range: ListRange,
): Promise<Candidate[]> {
  return db
    .selectFrom('jobs')
    .select([
      'id',
      'listDate',
      'createdAt',
      sql<string>`"searchWords"`.as('words'),
    ])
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
  let indexTried = false;
  for (;;) {
    const scanned = await scan(db, filter, rest);
    const found = holding(scanned, terms);
    for (const { id } of found) ids.add(id);
    const last = scanned[JOBS_PER_SCAN - 1];
    if (!last || ids.size >= range.limit) break;
    rest = { ...rest, ...last };

    // SQLite answers without leaving the event loop, so other calls get their turn here.
    await setImmediate();
    if (indexTried || found.length >= RARE * JOBS_PER_SCAN) continue;
    indexTried = true;
    const hits = await findInIndex(db, filter, rest, terms, scanned);
    if (!hits) continue;
    for (const { id } of holding(hits, terms)) ids.add(id);
    break;
  }
  return [...ids].slice(0, range.limit);
}
