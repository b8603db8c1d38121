import { sql, type Kysely } from 'kysely';
import type { ColumnTypes } from '../columns';

export async function up(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  await db.schema
    .createTable('regions')
    .addColumn('id', types.integer, column => column.primaryKey())
    .addColumn('name', types.text, column => column.notNull())
    .addColumn('west', types.double, column => column.notNull())
    .addColumn('south', types.double, column => column.notNull())
    .addColumn('east', types.double, column => column.notNull())
    .addColumn('north', types.double, column => column.notNull())
    .addColumn('sourceVersion', types.key, column => column.notNull())
    .addColumn('bytes', types.bigint, column => column.notNull())
    .addColumn('addedAt', types.instant)
    .execute();

  await db.schema
    .createTable('regionTiles')
    .addColumn('regionId', types.integer, column =>
      column.notNull().references('regions.id'),
    )
    .addColumn('tileId', types.bigint, column => column.notNull())
    .addColumn(
      'gzipped',
      sql.raw(types.engine === 'postgres' ? 'bytea' : 'blob'),
      column => column.notNull(),
    )
    .addPrimaryKeyConstraint('regionTilesKey', ['regionId', 'tileId'])
    .execute();

  await db.schema
    .alterTable('streets')
    .addColumn('regionId', types.integer)
    .execute();
  await db.schema
    .alterTable('streets')
    .addColumn('isNearCity', types.boolean, column =>
      column.notNull().defaultTo(false),
    )
    .execute();
  await db.schema
    .createIndex('streetsByCity')
    .on('streets')
    .columns(['cityKey', 'stem'])
    .execute();
  await db.schema
    .createIndex('streetsByRegion')
    .on('streets')
    .columns(['regionId', 'lat', 'lng'])
    .execute();
}
