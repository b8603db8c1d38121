import { sql } from 'kysely';
import type { Kysely } from 'kysely';
import type { ColumnTypes } from '../columns';

async function createRestoreState(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  await db.schema
    .createTable('restoreState')
    .addColumn('firstVersion', types.bigint, column => column.notNull())
    .addColumn('backedUpAt', types.instant)
    .addColumn('writtenBy', types.text)
    .execute();
  await sql`insert into "restoreState" ("firstVersion") values (1)`.execute(db);
  if (types.engine === 'sqlite') return;

  await sql`alter table jobs alter column version type bigint`.execute(db);
  // A dump from before this table makes its tables in alphabetical order. Leaving `writtenBy` empty marks it as restored.
  await sql`update "restoreState" set "writtenBy" = pg_current_xact_id()::xid::text
    where 'migrations'::regclass::oid < 'alerts'::regclass::oid`.execute(db);
}

export async function up(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  await createRestoreState(db, types);
}
