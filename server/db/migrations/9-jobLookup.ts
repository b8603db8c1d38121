import { indexedWords } from '@pestwatch/contract';
import { sql } from 'kysely';
import type { Kysely } from 'kysely';
import type { ColumnTypes } from '../columns';
import type { JobRow } from '../schema/jobs';

const JOBS_PER_STATEMENT = 500;

async function addSearchWords(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  await db.schema
    .alterTable('jobs')
    .addColumn('searchWords', types.key, column =>
      column.notNull().defaultTo(''),
    )
    .execute();

  for (let after = ''; ;) {
    const { rows: jobs } = await sql<JobRow>`
      select * from jobs
      where id > ${after} and status != 'deleted'
        and "businessId" not in (select id from businesses where "closedAt" is not null)
      order by id limit ${sql.lit(JOBS_PER_STATEMENT)}`.execute(db);
    const last = jobs.at(-1);
    if (!last) return;
    const values = jobs.map(job => sql`(${job.id}, ${indexedWords(job)})`);
    await sql`
      with filled (id, words) as (values ${sql.join(values)})
      update jobs set "searchWords" = filled.words from filled where jobs.id = filled.id`.execute(
      db,
    );
    after = last.id;
  }
}

/** Each word is indexed behind the start of its business's id, so that a search never reads another business's entries. */
const taggedWords = (row: string): string =>
  `replace(${row}"searchWords", ' ', ' ' || substr(${row}"businessId", 1, 8))`;

// A search reads the list of recent, unsorted entries whole, so that list is kept short.
const POSTGRES_INDEX = [
  `create index "jobsByWord" on jobs
    using gin (array_to_tsvector(string_to_array(ltrim(${taggedWords('')}), ' ')))
    with (gin_pending_list_limit = 256)`,
];

const INDEXED_TO = `(select "lastRow" from "jobSearchProgress")`;
const ADD = `insert into "jobSearch" (rowid, words) values (new.rowid, ${taggedWords('new.')});`;
const REMOVE = `insert into "jobSearch" ("jobSearch", rowid, words) select 'delete', old.rowid, ${taggedWords('old.')} where old.rowid <= ${INDEXED_TO};`;

// SQLite gives the rowids of deleted last rows out again, and those new rows are not yet indexed.
const LOWER_TO_LAST_ROW = `update "jobSearchProgress" set "lastRow" = min("lastRow", coalesce((select max(rowid) from jobs), 0));`;
const INDEX_THE_REST = [
  `insert into "jobSearch" (rowid, words) select rowid, ${taggedWords('')} from jobs where rowid > ${INDEXED_TO}`,
  `update "jobSearchProgress" set "lastRow" = coalesce((select max(rowid) from jobs), 0)`,
];

// New jobs are indexed 100 at a time, because one at a time made saving a draft about 15% slower. A search reads the rest itself.
const SQLITE_INDEX = [
  `create virtual table "jobSearch" using fts5(words, content = '', detail = none, columnsize = 0, tokenize = "ascii tokenchars '@'")`,
  // Otherwise a deleted draft's words would stay in the index.
  `insert into "jobSearch" ("jobSearch", rank) values ('secure-delete', 1)`,
  `create table "jobSearchProgress" as select 0 as "lastRow"`,
  ...INDEX_THE_REST,
  `create trigger "jobSearchBatch" after insert on jobs
    when new.rowid >= ${INDEXED_TO} + 100 begin ${INDEX_THE_REST.join(';')}; end`,
  `create trigger "jobSearchDelete" after delete on jobs begin ${REMOVE} ${LOWER_TO_LAST_ROW} end`,
  `create trigger "jobSearchUpdate" after update of "searchWords" on jobs
    when old.rowid <= ${INDEXED_TO} and old."searchWords" != new."searchWords" begin ${REMOVE} ${ADD} end`,
];

/** `userId` has no foreign key, so that deleting an account rewrites no history. */
async function createHistory(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  await db.schema
    .createTable('jobHistory')
    .addColumn('jobId', types.key, column =>
      column.notNull().references('jobs.id').onDelete('cascade'),
    )
    .addColumn('number', types.integer, column => column.notNull())
    .addColumn('userId', types.key, column => column.notNull())
    .addColumn('changedAt', types.instant, column => column.notNull())
    .addColumn('changes', types.json, column => column.notNull())
    .addPrimaryKeyConstraint('jobHistoryKey', ['jobId', 'number'])
    .execute();
}

export async function up(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  await addSearchWords(db, types);
  const index = types.engine === 'sqlite' ? SQLITE_INDEX : POSTGRES_INDEX;
  for (const statement of index) await sql.raw(statement).execute(db);
  await createHistory(db, types);
  await db.schema
    .createTable('jobsToClear')
    .addColumn('businessId', types.key, column => column.primaryKey().notNull())
    .addColumn('listDate', types.day, column => column.notNull())
    .addColumn('createdAt', types.instant, column => column.notNull())
    .addColumn('id', types.key, column => column.notNull())
    .execute();
}
