import { randomUUID } from 'node:crypto';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
} from 'kysely';
import type {
  DatabaseConnection,
  Driver,
  QueryCompiler,
  SelectModifierNode,
  SqliteDatabase,
  SqliteDialectConfig,
  SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { SQLITE_DECLARED } from './columns';

const BUSY_TIMEOUT_MS = 10_000;
const CACHED_STATEMENTS = 500;

type Row = Record<string, unknown>;

const bindable = (values: readonly unknown[]): unknown[] =>
  values.map(value => (typeof value === 'boolean' ? Number(value) : value));

/** Gives a statement PostgreSQL's manners: booleans go in, and booleans and parsed JSON come out. */
function portable(
  statement: Sqlite.Statement<unknown[], Row>,
): SqliteStatement {
  const columns = statement.reader ? statement.columns() : [];
  const declared = (type: string): string[] =>
    columns.filter(column => column.type === type).map(column => column.name);
  const booleans = declared(SQLITE_DECLARED.boolean);
  const documents = declared(SQLITE_DECLARED.json);

  function revive(row: Row): Row {
    for (const name of booleans)
      if (row[name] !== null) row[name] = row[name] === 1;
    for (const name of documents)
      if (row[name] !== null) row[name] = JSON.parse(row[name] as string);
    return row;
  }

  return {
    reader: statement.reader,
    run: values => statement.run(bindable(values)),
    all: values => statement.all(bindable(values)).map(revive),
    *iterate(values) {
      for (const row of statement.iterate(bindable(values))) yield revive(row);
    },
  };
}

function connect(file: string): SqliteDatabase {
  const sqlite = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.function('gen_random_uuid', () => randomUUID());

  const statements = new LRUCache<string, SqliteStatement>({
    max: CACHED_STATEMENTS,
    memoMethod: text => portable(sqlite.prepare<unknown[], Row>(text)),
  });
  return {
    prepare: text => statements.memo(text),
    close: () => void sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
}

/** Takes the write lock at once. A transaction that asked for it later could fail against another process. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
  ): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Leaves out `for update` and its kin, since a transaction here already holds the only write lock. */
class LocklessCompiler extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (!node.modifier?.startsWith('For')) super.visitSelectModifier(node);
  }
}

class PortableDialect extends SqliteDialect {
  constructor(private readonly config: SqliteDialectConfig) {
    super(config);
  }

  override createDriver(): Driver {
    return new ImmediateDriver(this.config);
  }

  override createQueryCompiler(): QueryCompiler {
    return new LocklessCompiler();
  }
}

export const sqliteDialect = (file: string): SqliteDialect =>
  new PortableDialect({ database: async () => connect(file) });
