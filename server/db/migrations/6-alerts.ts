import { sql } from 'kysely';
import type { Kysely } from 'kysely';
import type { ColumnTypes } from '../columns';

export async function up(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  await db.schema
    .createTable('alerts')
    .addColumn('id', types.key, column => column.primaryKey())
    .addColumn('userId', types.key, column =>
      column.notNull().references('users.id').onDelete('cascade'),
    )
    .addColumn('kind', types.key, column => column.notNull())
    .addColumn('read', types.boolean, column =>
      column.notNull().defaultTo(false),
    )
    .addColumn('createdAt', types.instant, column => column.notNull())
    // No foreign key: the alert outlives its job, and then reads as withdrawn.
    .addColumn('jobId', types.key)
    .addColumn('propertyId', types.key, column =>
      column.references('properties.id').onDelete('cascade'),
    )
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
    .columns(['propertyId', 'jobId'])
    .where('propertyId', 'is not', null)
    .execute();
  await db.schema
    .createIndex('alertsByRequest')
    .on('alerts')
    .column('requestId')
    .where(sql.ref('requestId'), 'is not', null)
    .execute();
}
