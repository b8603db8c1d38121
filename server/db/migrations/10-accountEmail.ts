import type { ColumnDefinitionBuilder, Kysely } from 'kysely';
import type { ColumnTypes } from '../columns';

type Column = ColumnDefinitionBuilder;
const flag = (column: Column): Column => column.notNull().defaultTo(false);

export async function up(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  const users = db.schema.alterTable('users');
  const statements = [
    users.addColumn('licenceNo', types.text),
    users.addColumn('emailConfirmed', types.boolean, flag),
    db.schema
      .alterTable('memberships')
      .addColumn('hasLeft', types.boolean, flag),
  ];
  for (const statement of statements) await statement.execute();
}
