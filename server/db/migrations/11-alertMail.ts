import { sql } from 'kysely';
import type { Kysely } from 'kysely';
import type { ColumnTypes } from '../columns';

export async function up(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  for (const [name, type] of [
    ['membership', types.json],
    ['memberId', types.key],
    ['moderation', types.json],
    ['mailDueAt', types.instant],
  ] as const) {
    await db.schema.alterTable('alerts').addColumn(name, type).execute();
  }
  await addMailboxes(db, types);
  await addAlertedJobs(db, types);
}

async function addMailboxes(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  await db.schema
    .createIndex('alertsByMailDue')
    .on('alerts')
    .columns(['mailDueAt', 'userId'])
    .where('mailDueAt', 'is not', null)
    .execute();
  await db.schema
    .createTable('mailboxes')
    .addColumn('userId', types.key, column =>
      column.primaryKey().references('users.id').onDelete('cascade'),
    )
    .addColumn('unsubscribeToken', types.key, column =>
      column.notNull().unique(),
    )
    .addColumn('leasedUntil', types.instant)
    .addColumn('lastDigestAt', types.instant)
    .addColumn('deferrals', types.integer, column =>
      column.notNull().defaultTo(0),
    )
    .addColumn('refusedEmail', types.text)
    .execute();
}

/** Edits made before this migration are not known, so a job counts as alerted the way it stands. */
async function addAlertedJobs(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  await db.schema
    .createTable('alertedJobs')
    .addColumn('jobId', types.key, column =>
      column.primaryKey().references('jobs.id').onDelete('cascade'),
    )
    .addColumn('type', types.key)
    .addColumn('species', types.key)
    .addColumn('cell', types.bigint)
    .execute();
  await sql`insert into "alertedJobs"
    select id, type, species, cell from jobs where id in (select "jobId" from alerts)`.execute(
    db,
  );
}
