import { PostgresAdapter } from 'kysely';
import type { Db } from '../db/database';

/** For steering a query planner, which each engine has its own words for. */
export function onPostgres(db: Db): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}
