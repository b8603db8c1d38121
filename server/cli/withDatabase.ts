import pg from 'pg';
import {
  databaseFile,
  preparePrivateFolder,
  requireDatabaseIn,
} from '../dataDir';
import { afterRestore, backupTime, isRestoredCopy } from '../db/afterRestore';
import { openDatabase } from '../db/database';
import type { Database } from '../db/database';
import { DatabaseUnavailable, codeOf } from '../db/faults';
import { migrate } from '../db/migrate';
import { afterCommit, transact } from '../db/transaction';
import { OperatorError } from '../operatorError';
import { readSettings } from '../settings';
import type { Settings } from '../settings';
import { restoreNotice } from './restoreNotice';

export function explainFailure(
  error: unknown,
  { databaseUrl, dataDir }: Settings,
): unknown {
  if (!(error instanceof DatabaseUnavailable) && !codeOf(error)) return error;
  const { message } = error as Error;
  if (!databaseUrl)
    return new OperatorError(
      `Cannot use the database ${databaseFile(dataDir)}: ${message}.`,
    );
  const { host, port, database = '' } = new pg.Client(databaseUrl);
  const verb = error instanceof DatabaseUnavailable ? 'connect to' : 'use';
  return new OperatorError(
    `Cannot ${verb} PostgreSQL at ${host}:${port}/${database}: ${message}. Check DATABASE_URL.`,
  );
}

/** A database that was put back without `pestwatch restore`, as by pg_restore, gets the same care here. */
async function prepare(database: Database): Promise<void> {
  await migrate(database);
  await transact(database.db, async tx => {
    if (!(await isRestoredCopy(tx))) return;
    const time = await backupTime(tx);
    await afterRestore(tx);
    afterCommit(tx, () => console.error(restoreNotice(time)));
  });
}

/** Reads the settings, opens and migrates the database, and closes it when `work` is done. */
export async function withDatabase<Result>(
  work: (context: Database & { settings: Settings }) => Promise<Result>,
  { createByDefault = false } = {},
): Promise<Result> {
  const settings = readSettings(process.env);
  // With DATA_DIR forgotten, a command would succeed on a new database that no server uses.
  const chosen = settings.databaseUrl ?? process.env.DATA_DIR?.trim();
  if (!chosen && !createByDefault) requireDatabaseIn(settings.dataDir);
  await preparePrivateFolder(settings.dataDir);
  const database = openDatabase(settings);
  try {
    await prepare(database).catch((error: unknown) => {
      throw explainFailure(error, settings);
    });
    return await work({ ...database, settings });
  } finally {
    await database.db.destroy();
  }
}
