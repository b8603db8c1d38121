import { PostgresAdapter } from 'kysely';
import type { Db } from './database';

/** For the few queries that each engine needs in its own SQL. */
export function onPostgres(db: Db): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}
