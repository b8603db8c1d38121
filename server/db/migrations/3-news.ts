import type { Kysely } from 'kysely';
import type { ColumnTypes } from '../columns';

export async function up(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  await db.schema
    .createTable('articles')
    .addColumn('id', types.key, column => column.notNull().primaryKey())
    .addColumn('title', types.text, column => column.notNull())
    .addColumn('summary', types.text, column => column.notNull())
    .addColumn('bodyMarkdown', types.text, column => column.notNull())
    .addColumn('imageKey', types.key)
    .addColumn('imageMime', types.text)
    .addColumn('publishedAt', types.instant, column => column.notNull())
    .addColumn('authorId', types.key, column =>
      column.references('users.id').onDelete('set null'),
    )
    .execute();
  await db.schema
    .createIndex('articlesByTime')
    .on('articles')
    .columns(['publishedAt', 'id'])
    .execute();
  await db.schema
    .createIndex('articlesByAuthor')
    .on('articles')
    .column('authorId')
    .execute();
}
