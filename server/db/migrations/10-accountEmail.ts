import type { Kysely } from 'kysely';
import type { ColumnTypes } from '../columns';

export async function up(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  const users = db.schema.alterTable('users');
  const statements = [
    users.addColumn('licenceNo', types.text),
    users.addColumn('emailConfirmed', types.boolean, column =>
      column.notNull().defaultTo(false),
    ),
  ];
  for (const statement of statements) await statement.execute();
}
