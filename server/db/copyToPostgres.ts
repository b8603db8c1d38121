import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Tx } from './database';
import { applyMigrations } from './migrate';

const ROWS_PER_INSERT = 2000;
/** Map tiles and articles make some rows large. */
const BYTES_PER_INSERT = 4 * 2 ** 20;

type CopyProgress = (copied: number, total: number) => void;

interface Column {
  name: string;
  type: string;
}

interface Table {
  name: string;
  columns: Column[];
}

/** The tables and columns that both databases have. The rest are one engine's own indexes. */
async function sharedTables(source: Sqlite.Database, tx: Tx): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select relname as name,
      json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod))) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relkind = 'r' and relnamespace = current_schema()::regnamespace and attgenerated = ''
    group by relname`.execute(tx);
  const namesIn = source
    .prepare('select name from pragma_table_info(?)')
    .pluck();
  return rows
    .map(({ name, columns }) => {
      const present = namesIn.all(name);
      return {
        name,
        columns: columns.filter(column => present.includes(column.name)),
      };
    })
    .filter(table => table.columns.length > 0);
}

/** With no foreign keys, tables load in any order. Each key and index is then built in one pass. */
async function withoutKeysAndIndexes(
  tx: Tx,
  load: () => Promise<void>,
): Promise<void> {
  const { rows } = await sql<{ drop: string; add: string }>`
    select 1 as step, format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace
    union all
    select 2, format('drop index %I', indexname), indexdef
    from pg_indexes where schemaname = current_schema() and indexdef not like 'CREATE UNIQUE%'
    order by step`.execute(tx);
  for (const { drop } of rows) await sql.raw(drop).execute(tx);
  await load();
  for (const { add } of rows.reverse()) await sql.raw(add).execute(tx);
}

const sizeOf = (cell: unknown): number =>
  typeof cell === 'string' || Buffer.isBuffer(cell) ? cell.length : 8;

function* readInParts(
  source: Sqlite.Database,
  { name, columns }: Table,
): Generator<unknown[][]> {
  const select = source.prepare<[], unknown[]>(
    `select ${columns.map(column => `"${column.name}"`).join()} from "${name}"`,
  );
  let part: unknown[][] = [];
  let bytes = 0;
  for (const row of select.raw().iterate()) {
    part.push(row);
    for (const cell of row) bytes += sizeOf(cell);
    if (part.length < ROWS_PER_INSERT && bytes < BYTES_PER_INSERT) continue;
    yield part;
    part = [];
    bytes = 0;
  }
  if (part.length > 0) yield part;
}

async function insertRows(
  tx: Tx,
  { name, columns }: Table,
  rows: unknown[][],
): Promise<void> {
  const arrays = columns.map(
    ({ type }, index) =>
      sql`${rows.map(row => row[index])}::${sql.raw(type)}[]`,
  );
  await sql`insert into ${sql.id(name)} (${sql.join(columns.map(column => sql.id(column.name)))})
    select * from unnest(${sql.join(arrays)})`.execute(tx);
}

/** Gives an empty PostgreSQL database the schema and the rows of a SQLite file, of this release or an earlier one. */
export async function copyToPostgres(
  sqliteFile: string,
  tx: Tx,
  onProgress?: CopyProgress,
): Promise<void> {
  const source = new Sqlite(sqliteFile, { readonly: true });
  const count = (table: string): number =>
    Number(source.prepare(`select count(*) from "${table}"`).pluck().get());
  try {
    await applyMigrations(tx, 'postgres', count('migrations'));
    const tables = await sharedTables(source, tx);
    const total = tables.reduce((sum, { name }) => sum + count(name), 0);
    let copied = 0;
    await withoutKeysAndIndexes(tx, async () => {
      // Migrations leave rows of their own.
      await sql`truncate ${sql.join(tables.map(({ name }) => sql.id(name)))}`.execute(
        tx,
      );
      for (const table of tables) {
        for (const rows of readInParts(source, table)) {
          await insertRows(tx, table, rows);
          copied += rows.length;
          onProgress?.(copied, total);
        }
      }
    });
  } finally {
    source.close();
  }
}
