import type { ColumnDefinitionBuilder, Kysely } from 'kysely';
import type { ColumnTypes } from '../columns';

type Column = ColumnDefinitionBuilder;
const required = (column: Column): Column => column.notNull();
const ofUser = (column: Column): Column =>
  column.notNull().references('users.id').onDelete('cascade');
const flag = (column: Column): Column => column.notNull().defaultTo(false);

export async function up(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  const users = db.schema.alterTable('users');
  const statements = [
    users.addColumn('licenceNo', types.text),
    users.addColumn('emailConfirmed', types.boolean, flag),
    users.addColumn('mustConfirmEmail', types.boolean, flag),
    db.schema
      .createTable('emailCodes')
      .addColumn('userId', types.key, ofUser)
      .addColumn('codeHash', types.key, required)
      .addColumn('email', types.key, required)
      .addColumn('expiresAt', types.instant, required)
      .addPrimaryKeyConstraint('emailCodesKey', ['userId', 'codeHash']),

    db.schema
      .alterTable('memberships')
      .addColumn('hasLeft', types.boolean, flag),

    db.schema
      .createTable('allowanceUse')
      .addColumn('userId', types.key, ofUser)
      .addColumn('month', types.key, required)
      .addColumn('businessId', types.key, required)
      .addColumn('published', types.integer, required)
      .addPrimaryKeyConstraint('allowanceUseKey', [
        'userId',
        'month',
        'businessId',
      ]),
  ];
  for (const statement of statements) await statement.execute();
}
