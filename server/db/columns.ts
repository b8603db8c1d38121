import { sql } from 'kysely';
import type { ColumnType, Expression, RawBuilder } from 'kysely';
import type { Engine } from './database';

/** A JSON column: written as `JSON.stringify(value)`, read back parsed. */
export type Json<Value> = ColumnType<Value, string, string>;

/** A new UUID, for rows that an `insert ... select` makes. */
export const randomId = sql<string>`cast(gen_random_uuid() as text)`;

/** PostgreSQL would read a bare parameter as text, or as the integer beside it. */
export const double = (value: unknown): RawBuilder<number> =>
  sql`cast(${value} as double precision)`;

type TypeName =
  | 'key'
  | 'text'
  | 'instant'
  | 'day'
  | 'boolean'
  | 'json'
  | 'double'
  | 'integer'
  | 'bigint';

/** Column types that store, sort and read back alike on both engines. */
export type ColumnTypes = Record<TypeName, Expression<unknown>> & {
  engine: Engine;
};

/** SQLite has neither type, so its driver converts the columns that were declared with these names. */
export const SQLITE_DECLARED = {
  boolean: 'boolean',
  json: 'json_text',
} as const;

export function columnTypes(engine: Engine): ColumnTypes {
  const postgres = engine === 'postgres';
  const byteOrdered = sql.raw(postgres ? 'text collate "C"' : 'text');
  return {
    engine,
    key: byteOrdered,
    text: sql`text`,
    instant: byteOrdered,
    day: byteOrdered,
    boolean: sql.raw(postgres ? 'boolean' : SQLITE_DECLARED.boolean),
    json: sql.raw(postgres ? 'json' : SQLITE_DECLARED.json),
    double: sql`double precision`,
    integer: sql`integer`,
    bigint: sql`bigint`,
  };
}
