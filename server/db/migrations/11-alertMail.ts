import type { Kysely } from 'kysely';
import type { ColumnTypes } from '../columns';

export async function up(
  db: Kysely<unknown>,
  types: ColumnTypes,
): Promise<void> {
  for (const [name, type] of [
    ['membership', types.json],
    ['memberId', types.key],
    ['moderation', types.json],
  ] as const) {
    await db.schema.alterTable('alerts').addColumn(name, type).execute();
  }
}
