import { sql } from 'kysely';
import type { Kysely } from 'kysely';
import type { ColumnTypes } from '../columns';

export async function up(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  await db.schema
    .createTable('properties')
    .addColumn('id', types.key, column => column.primaryKey())
    .addColumn('userId', types.key, column =>
      column.notNull().references('users.id').onDelete('cascade'),
    )
    .addColumn('label', types.text, column => column.notNull())
    .addColumn('address', types.text, column => column.notNull())
    .addColumn('lat', types.double, column => column.notNull())
    .addColumn('lng', types.double, column => column.notNull())
    .addColumn('radiusKm', types.double, column => column.notNull())
    .addColumn('latBand', types.integer, column => column.notNull())
    .addColumn('types', types.key, column => column.notNull())
    .addColumn('alarmOn', types.boolean, column => column.notNull())
    .addColumn('createdAt', types.instant, column => column.notNull())
    .execute();
  await db.schema
    .createIndex('propertiesByUser')
    .on('properties')
    .column('userId')
    .execute();
  // The columns after the third let matching answer from the index alone.
  await db.schema
    .createIndex('alarmsByPlace')
    .on('properties')
    .columns(['radiusKm', 'latBand', 'lng', 'lat', 'types', 'userId', 'id'])
    .where(sql.ref('alarmOn'), '=', true)
    .execute();
}
