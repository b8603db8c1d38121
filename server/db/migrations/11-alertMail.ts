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
  await addNewsAlerts(db, types);
  if (types.engine === 'postgres') await unlockTriggers(db);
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

async function addNewsAlerts(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  await db.schema
    .createTable('newsAlerts')
    .addColumn('id', types.key, column => column.primaryKey())
    .addColumn('articleId', types.key, column =>
      column.notNull().unique().references('articles.id').onDelete('cascade'),
    )
    .addColumn('authorId', types.key, column => column.notNull())
    .addColumn('createdAt', types.instant, column => column.notNull())
    .execute();
  await db.schema
    .createIndex('newsAlertsByTime')
    .on('newsAlerts')
    .columns(['createdAt', 'id', 'authorId'])
    .execute();
  await db.schema
    .createTable('newsReads')
    .addColumn('userId', types.key, column =>
      column.notNull().references('users.id').onDelete('cascade'),
    )
    // No foreign key: removing an article must not delete a row for each of its readers.
    .addColumn('alertId', types.key, column => column.notNull())
    .addPrimaryKeyConstraint('newsReadsKey', ['userId', 'alertId'])
    .execute();
}

/** One lock for all recipients let a single deletion hold up every publish. A publish now locks only the properties that it alerts. */
async function unlockTriggers(db: Kysely<unknown>): Promise<void> {
  for (const [table, condition] of [
    ['users', '"userId" = old.id'],
    ['properties', '"userId" = old."userId" and "propertyId" = old.id'],
  ]) {
    await sql
      .raw(
        `create or replace function delete_alerts_of_${table}() returns trigger language plpgsql as $$ begin
        delete from alerts where ${condition}; return null;
      end $$`,
      )
      .execute(db);
  }
}
