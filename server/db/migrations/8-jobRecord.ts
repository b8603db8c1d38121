import type { Kysely } from 'kysely';
import type { ColumnTypes } from '../columns';

export async function up(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  const jobs = db.schema.alterTable('jobs');
  const columns = [
    ['client', types.text, ''],
    ['nothingFound', types.boolean, false],
    ['alsoFound', types.json, '[]'],
    ['otherSpecies', types.text, ''],
    ['treatmentRecord', types.json, '{}'],
  ] as const;
  for (const [name, type, empty] of columns)
    await jobs
      .addColumn(name, type, column => column.notNull().defaultTo(empty))
      .execute();
  await jobs.addColumn('followUpOf', types.key).execute();
}
