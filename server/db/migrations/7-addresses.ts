import type { Kysely } from 'kysely';
import type { ColumnTypes } from '../columns';

export async function up(
  _db: Kysely<unknown>,
  _types: ColumnTypes,
): Promise<void> {}
