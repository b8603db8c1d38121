import { sql } from 'kysely';
import type { Kysely } from 'kysely';
import { OperatorError } from '../operatorError';
import { columnTypes } from './columns';
import type { Database, Engine, Tx } from './database';
import * as accounts from './migrations/1-accounts';
import * as jobs from './migrations/2-jobs';
import * as news from './migrations/3-news';
import * as properties from './migrations/4-properties';
import * as requests from './migrations/5-requests';
import * as alerts from './migrations/6-alerts';
import * as addresses from './migrations/7-addresses';
import * as jobRecord from './migrations/8-jobRecord';
import * as jobLookup from './migrations/9-jobLookup';
import * as accountEmail from './migrations/10-accountEmail';
import * as alertMail from './migrations/11-alertMail';
import * as regions from './migrations/12-regions';
import * as requestMoves from './migrations/13-requestMoves';
import * as restoreState from './migrations/14-restoreState';
import { transact } from './transaction';

/** In order. A migration's number is its place here, so only ever add at the end. */
const MIGRATIONS = [
  accounts,
  jobs,
  news,
  properties,
  requests,
  alerts,
  addresses,
  jobRecord,
  jobLookup,
  accountEmail,
  alertMail,
  regions,
  requestMoves,
  restoreState,
];

const MIGRATION_LOCK = 0x50657374;

/**
 * Brings the schema up to date in one transaction, so a kill leaves no half, and processes that start together take turns.
 * Kysely's own migrator gives neither on SQLite.
 */
export function migrate({ db, engine }: Database): Promise<void> {
  return transact(db, tx => applyMigrations(tx, engine));
}

/** `upTo` stops at an earlier release's schema, so that its rows can be loaded. */
export async function applyMigrations(
  tx: Tx,
  engine: Engine,
  upTo = MIGRATIONS.length,
): Promise<void> {
  if (engine === 'postgres')
    await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(tx);
  await sql`create table if not exists migrations (number integer primary key)`.execute(
    tx,
  );
  const { rows } = await sql<{
    applied: number;
  }>`select count(*) as applied from migrations`.execute(tx);
  const applied = rows[0]?.applied ?? 0;
  if (Math.max(applied, upTo) > MIGRATIONS.length) {
    throw new OperatorError(
      'The database is from a newer release of PestWatch. Upgrade PestWatch, or restore an older backup.',
    );
  }
  for (const [index, migration] of MIGRATIONS.slice(0, upTo).entries()) {
    if (index < applied) continue;
    await migration.up(tx as unknown as Kysely<unknown>, columnTypes(engine));
    await sql`insert into migrations values (${index + 1})`.execute(tx);
  }
}
