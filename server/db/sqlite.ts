import { randomUUID } from 'node:crypto';
import Sqlite from 'better-sqlite3';
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import type {
  CompiledQuery,
  DatabaseConnection,
  Dialect,
  Driver,
  LimitNode,
  QueryResult,
  SelectModifierNode,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { GroupCommit, LOCK_TIMEOUT_MS } from './groupCommit';
import { prepare } from './sqliteStatement';
import type { Statement } from './sqliteStatement';

const CACHED_STATEMENTS = 500;
const CHECKPOINT_PAGES = 8000;

interface Store {
  sqlite: Sqlite.Database;
  commits: GroupCommit;
  statements: LRUCache<string, Statement>;
}

function openStore(file: string): Store {
  const sqlite = new Sqlite(file, { timeout: LOCK_TIMEOUT_MS });
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // Fewer checkpoints copy a page that changes often fewer times, and sync the main file less.
  sqlite.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
  sqlite.function('gen_random_uuid', () => randomUUID());
  return {
    sqlite,
    commits: new GroupCommit(sqlite),
    statements: new LRUCache({
      max: CACHED_STATEMENTS,
      memoMethod: text => prepare(sqlite, text),
    }),
  };
}

/** What Kysely takes for a connection. All share SQLite's one, and each transaction is one writer in a group commit. */
class SharedConnection implements DatabaseConnection {
  private transaction:
    | {
        keep: () => void;
        undo: (cause: unknown) => void;
        committed: Promise<void>;
      }
    | undefined;
  private lastFault: unknown;

  constructor(private readonly store: Store) {}

  async executeQuery<Row>({
    sql,
    parameters,
  }: CompiledQuery): Promise<QueryResult<Row>> {
    const { sqlite, commits, statements } = this.store;
    const statement = statements.memo(sql);
    const run = (): QueryResult<Row> =>
      statement.run(parameters) as QueryResult<Row>;
    if (!this.transaction)
      return statement.writes ? commits.write(run) : commits.read(run);

    // Once SQLite has undone a transaction by itself, each further statement would commit on its own.
    if (!sqlite.inTransaction) throw this.lastFault;
    try {
      return run();
    } catch (error) {
      throw (this.lastFault = error);
    }
  }

  streamQuery(): never {
    throw new Error('Queries are paged, not streamed.');
  }

  begin(): Promise<void> {
    return new Promise((begun, failed) => {
      const committed: Promise<void> = this.store.commits.write(
        () =>
          new Promise<void>((keep, undo) => {
            this.transaction = { keep, undo, committed };
            begun();
          }),
      );
      committed.catch(failed);
    });
  }

  async commit(): Promise<void> {
    const { transaction } = this;
    this.transaction = undefined;
    transaction?.keep();
    await transaction?.committed;
  }

  async rollback(): Promise<void> {
    const { transaction, lastFault } = this;
    this.transaction = undefined;
    transaction?.undo(lastFault);
    await transaction?.committed.catch((error: unknown) => {
      // Any other error is the group's, which was not committed.
      if (error !== lastFault) throw error;
    });
  }
}

function createDriver(file: string): Driver {
  let store: Store;
  return {
    init: async () => void (store = openStore(file)),
    acquireConnection: async () => new SharedConnection(store),
    beginTransaction: connection => (connection as SharedConnection).begin(),
    commitTransaction: connection => (connection as SharedConnection).commit(),
    rollbackTransaction: connection =>
      (connection as SharedConnection).rollback(),
    releaseConnection: async () => {},
    destroy: () => store.commits.close(),
  };
}

class Compiler extends SqliteQueryCompiler {
  /** Leaves out row locks such as `for update`, since a transaction here already holds the only write lock. */
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (!node.modifier?.startsWith('For')) super.visitSelectModifier(node);
  }

  /** With a bare parameter as its limit, SQLite would plan a cached statement again on every run. */
  protected override visitLimit(node: LimitNode): void {
    this.append('limit cast(');
    this.visitNode(node.limit);
    this.append(' as integer)');
  }
}

export const sqliteDialect = (file: string): Dialect => ({
  createDriver: () => createDriver(file),
  createQueryCompiler: () => new Compiler(),
  createAdapter: () => new SqliteAdapter(),
  createIntrospector: db => new SqliteIntrospector(db),
});
