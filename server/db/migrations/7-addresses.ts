import { sql, type Kysely } from 'kysely';
import type { ColumnTypes } from '../columns';

export async function up(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  // Rows stored in key order keep a street's houses together, and need no second index.
  const inKeyOrder = sql.raw(types.engine === 'sqlite' ? 'without rowid' : '');

  await db.schema
    .createTable('streets')
    .addColumn('id', types.bigint, column => column.primaryKey())
    .addColumn('stem', types.key, column => column.notNull())
    .addColumn('name', types.text, column => column.notNull())
    .addColumn('city', types.text, column => column.notNull())
    .addColumn('cityKey', types.key, column => column.notNull())
    .addColumn('region', types.text, column => column.notNull())
    .addColumn('postcode', types.key, column => column.notNull())
    .addColumn('lat', types.double, column => column.notNull())
    .addColumn('lng', types.double, column => column.notNull())
    .modifyEnd(inKeyOrder)
    .execute();
  await db.schema
    .createIndex('streetsByStem')
    .on('streets')
    .columns(['stem', 'cityKey', 'postcode', 'lat', 'lng'])
    .execute();

  await db.schema
    .createTable('houses')
    .addColumn('streetId', types.bigint, column => column.notNull())
    .addColumn('number', types.key, column => column.notNull())
    .addColumn('firstNumber', types.integer, column => column.notNull())
    .addColumn('lastNumber', types.integer, column => column.notNull())
    .addColumn('lat', types.double, column => column.notNull())
    .addColumn('lng', types.double, column => column.notNull())
    .addPrimaryKeyConstraint('housesKey', ['streetId', 'number'])
    .modifyEnd(inKeyOrder)
    .execute();
}
