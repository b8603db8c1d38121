import { sql } from 'kysely';
import type { Kysely } from 'kysely';
import type { ColumnTypes } from '../columns';
import { RECIPIENTS_LOCK } from '../recipientsLock';

export async function up(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  await db.schema
    .createTable('alerts')
    .addColumn('id', types.key, column => column.primaryKey())
    .addColumn('userId', types.key, column => column.notNull())
    .addColumn('kind', types.key, column => column.notNull())
    .addColumn('read', types.boolean, column =>
      column.notNull().defaultTo(false),
    )
    .addColumn('createdAt', types.instant, column => column.notNull())
    // No foreign key: the alert outlives its job, and then reads as withdrawn.
    .addColumn('jobId', types.key)
    .addColumn('propertyId', types.key)
    .addColumn('requestId', types.key, column =>
      column.references('inspectionRequests.id').onDelete('cascade'),
    )
    .addColumn('request', types.json)
    .addColumn('articleId', types.key)
    .execute();
  await db.schema
    .createIndex('alertsByUser')
    .on('alerts')
    .columns(['userId', 'createdAt', 'id', 'read'])
    .execute();
  await db.schema
    .createIndex('alertsOncePerJob')
    .unique()
    .on('alerts')
    .columns(['jobId', 'propertyId'])
    .where('jobId', 'is not', null)
    .execute();
  await db.schema
    .createIndex('alertsByRequest')
    .on('alerts')
    .column('requestId')
    .where(sql.ref('requestId'), 'is not', null)
    .execute();

  await deleteAlertsWith(db, types, 'users', '"userId" = old.id');
  await deleteAlertsWith(
    db,
    types,
    'properties',
    '"userId" = old."userId" and "propertyId" = old.id',
  );
}

/**
 * Does the work of a cascading foreign key. A real one would look up and lock a user and a
 * property for each of a publish's thousands of alerts, which takes longer than writing them.
 */
async function deleteAlertsWith(
  db: Kysely<unknown>,
  { engine }: ColumnTypes,
  table: string,
  condition: string,
): Promise<void> {
  const name = `delete_alerts_of_${table}`;
  const trigger = `create trigger ${name} after delete on ${table} for each row`;
  const deletion = `delete from alerts where ${condition};`;
  const statements =
    engine === 'sqlite'
      ? [`${trigger} begin ${deletion} end`]
      : [
          `create function ${name}() returns trigger language plpgsql as $$ begin
            perform pg_advisory_xact_lock(${RECIPIENTS_LOCK}); ${deletion} return null;
          end $$`,
          `${trigger} execute function ${name}()`,
        ];
  for (const statement of statements) await sql.raw(statement).execute(db);
}
