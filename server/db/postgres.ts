import { PostgresDialect } from 'kysely';
import type { PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { DatabaseUnavailable } from './faults';

const POOL_SIZE = 10;
export const CONNECT_TIMEOUT_MS = 5000;
export const KEEP_ALIVE_MS = 30_000;

// A prepared statement lives as long as its connection, so their number and size are bounded.
const NAMED_STATEMENTS = 500;
const NAMED_PARAMETERS = 128;

// Counts, sums and averages would otherwise arrive as strings.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const statementNames = new Map<string, string>();

function statementName(text: string, values: unknown[]): string | undefined {
  if (values.length === 0 || values.length > NAMED_PARAMETERS) return undefined;
  if (!statementNames.has(text) && statementNames.size < NAMED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

function withPreparedStatements(client: pg.PoolClient): PostgresPoolClient {
  let broken: DatabaseUnavailable | undefined;
  // An error that PostgreSQL did not send means that the connection broke.
  const rethrow = (error: unknown): never => {
    if (error instanceof pg.DatabaseError) throw error;
    throw (broken = new DatabaseUnavailable(error));
  };
  // After a time-out, a rollback or the next query would queue behind the query that hangs.
  const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
    broken
      ? Promise.reject(broken)
      : client
          .query({ name: statementName(text, values), text, values })
          .catch(rethrow);
  return {
    query: query as unknown as PostgresPoolClient['query'],
    release: (discard?: boolean) => client.release(broken ?? discard),
  };
}

export function postgresDialect(
  connectionString: string,
  queryTimeoutMs?: number,
): PostgresDialect {
  const pool = new pg.Pool({
    connectionString,
    types,
    max: POOL_SIZE,
    idleTimeoutMillis: 5 * 60_000,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    application_name: 'pestwatch',
    // Compiling a plan to machine code takes longer than any of our queries.
    options: '-c jit=off',
  });
  // The pool replaces a broken connection, and its query fails. With no listener, the event would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));

  return new PostgresDialect({
    pool: {
      connect: () =>
        pool.connect().then(withPreparedStatements, (error: unknown) => {
          throw new DatabaseUnavailable(error);
        }),
      end: () => pool.end(),
    },
  });
}
