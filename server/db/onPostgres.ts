import { PostgresAdapter } from 'kysely';
import type { Db } from './database';

/** For the few queries that are faster when put in an engine's own words. */
export function onPostgres(db: Db): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}
