import type Sqlite from 'better-sqlite3';
import type { QueryResult } from 'kysely';
import { SQLITE_DECLARED } from './columns';

export interface Statement {
  writes: boolean;
  run(values: readonly unknown[]): QueryResult<unknown>;
}

const bindable = (values: readonly unknown[]): unknown[] =>
  values.map(value => (typeof value === 'boolean' ? Number(value) : value));

const DECODERS: Record<string, (stored: unknown) => unknown> = {
  [SQLITE_DECLARED.boolean]: stored => stored === 1,
  [SQLITE_DECLARED.json]: stored => JSON.parse(stored as string),
};

/** Rows leave SQLite as arrays: the addon is much slower at making objects than JavaScript is. */
function rowMaker(
  columns: Sqlite.ColumnDefinition[],
): (cells: unknown[]) => object {
  const names = columns.map(column => column.name);
  const decoders = columns.map(column => DECODERS[column.type ?? '']);
  const blank: Record<string, unknown> = Object.fromEntries(
    names.map(name => [name, null]),
  );
  return cells => {
    const row = { ...blank };
    for (let index = 0; index < cells.length; index++) {
      const cell = cells[index];
      if (cell === null) continue;
      const decode = decoders[index];
      row[names[index] as string] = decode ? decode(cell) : cell;
    }
    return row;
  };
}

/** As on PostgreSQL, the statement takes booleans, and gives booleans and parsed JSON. */
export function prepare(sqlite: Sqlite.Database, text: string): Statement {
  const statement = sqlite.prepare<unknown[], unknown[]>(text);
  const writes = !statement.readonly;
  if (!statement.reader) {
    return {
      writes,
      run: values => ({
        rows: [],
        numAffectedRows: BigInt(statement.run(bindable(values)).changes),
      }),
    };
  }
  const toRow = rowMaker(statement.raw().columns());
  return {
    writes,
    run: values => ({ rows: statement.all(bindable(values)).map(toRow) }),
  };
}
