import { Kysely } from 'kysely';
import type { Transaction } from 'kysely';
import { databaseFile } from '../dataDir';
import type { Settings } from '../settings';
import { postgresDialect } from './postgres';
import type { AccountTables } from './schema/accounts';
import type { AddressTables } from './schema/addresses';
import type { AlertTables } from './schema/alerts';
import type { HistoryTables } from './schema/history';
import type { JobTables } from './schema/jobs';
import type { NewsTables } from './schema/news';
import type { RequestTables } from './schema/requests';
import type { RestoreTables } from './schema/restores';
import { sqliteDialect } from './sqlite';

export interface Tables
  extends
    AccountTables,
    JobTables,
    HistoryTables,
    NewsTables,
    RequestTables,
    AlertTables,
    AddressTables,
    RestoreTables {}

export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;
export type Engine = 'sqlite' | 'postgres';

export interface Database {
  db: Db;
  engine: Engine;
}

interface DatabaseOptions {
  sqliteFile?: string;
  /** How long PostgreSQL may take to answer. By default there is no limit. */
  queryTimeoutMs?: number;
}

/** Opens PostgreSQL when the settings name one, and otherwise the SQLite file. */
export function openDatabase(
  settings: Pick<Settings, 'databaseUrl' | 'dataDir'>,
  {
    sqliteFile = databaseFile(settings.dataDir),
    queryTimeoutMs,
  }: DatabaseOptions = {},
): Database {
  const url = settings.databaseUrl;
  const dialect = url
    ? postgresDialect(url, queryTimeoutMs)
    : sqliteDialect(sqliteFile);
  return {
    db: new Kysely<Tables>({ dialect }),
    engine: url ? 'postgres' : 'sqlite',
  };
}
