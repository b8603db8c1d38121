import type { Kysely } from 'kysely';
import type { ColumnTypes } from '../columns';

const INDEXES = {
  requestsByResident: ['residentId', 'createdAt', 'id'],
  requestsByBusiness: ['businessId', 'createdAt', 'id'],
  requestsByStatus: ['businessId', 'status', 'createdAt', 'id'],
  requestsByProperty: ['propertyId'],
};

export async function up(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  await db.schema
    .createTable('inspectionRequests')
    .addColumn('id', types.key, column => column.notNull().primaryKey())
    .addColumn('residentId', types.key, column =>
      column.notNull().references('users.id').onDelete('cascade'),
    )
    .addColumn('businessId', types.key, column =>
      column.notNull().references('businesses.id'),
    )
    .addColumn('propertyId', types.key, column =>
      column.references('properties.id').onDelete('set null'),
    )
    .addColumn('property', types.json, column => column.notNull())
    .addColumn('message', types.text, column => column.notNull())
    .addColumn('preferredDates', types.json, column => column.notNull())
    .addColumn('contactConsent', types.boolean, column => column.notNull())
    .addColumn('status', types.key, column => column.notNull())
    .addColumn('scheduledAt', types.instant)
    .addColumn('createdAt', types.instant, column => column.notNull())
    .execute();
  for (const [name, columns] of Object.entries(INDEXES)) {
    await db.schema
      .createIndex(name)
      .on('inspectionRequests')
      .columns(columns)
      .execute();
  }
}
