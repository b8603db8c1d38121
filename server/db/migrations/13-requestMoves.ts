import type { Kysely } from 'kysely';
import type { ColumnTypes } from '../columns';

export async function up(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  for (const table of ['inspectionRequests', 'articles']) {
    await db.schema
      .alterTable(table)
      .addColumn('version', types.bigint, column =>
        column.notNull().defaultTo(1),
      )
      .execute();
  }
  await db.schema
    .alterTable('inspectionRequests')
    .addColumn('note', types.text, column => column.notNull().defaultTo(''))
    .execute();
  await db.schema
    .alterTable('inspectionRequests')
    .addColumn('phone', types.text)
    .execute();

  await db.schema
    .createTable('removedArticles')
    .addColumn('id', types.key, column => column.notNull().primaryKey())
    .execute();
  await db.schema
    .alterTable('looseFiles')
    .addColumn('mime', types.text)
    .execute();
}
