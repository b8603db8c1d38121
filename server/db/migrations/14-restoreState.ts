import { sql } from 'kysely';
import type { Kysely } from 'kysely';
import type { ColumnTypes } from '../columns';

export async function up(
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

  // After a restore, a version is a time in milliseconds.
  await sql`alter table jobs alter column version type bigint`.execute(db);
  // An empty `writtenBy` means restored. It stays empty for a dump of release 0.1.0, which is known by the order of its
  // tables: loading a dump creates them alphabetically, and the migrator creates `migrations` first.
  await sql`update "restoreState" set "writtenBy" = pg_current_xact_id()::xid::text
    where 'migrations'::regclass::oid < 'alerts'::regclass::oid`.execute(db);
}
