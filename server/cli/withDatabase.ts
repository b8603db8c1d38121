import pg from 'pg';
import {
  databaseFile,
  preparePrivateFolder,
  requireDatabaseIn,
} from '../dataDir';
import { openDatabase } from '../db/database';
import type { Database } from '../db/database';
import { DatabaseUnavailable, codeOf } from '../db/faults';
import { migrate } from '../db/migrate';
import { OperatorError } from '../operatorError';
import { readSettings } from '../settings';
import type { Settings } from '../settings';

function explain(error: unknown, { databaseUrl, dataDir }: Settings): unknown {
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
    await migrate(database).catch((error: unknown) => {
      throw explain(error, settings);
    });
    return await work({ ...database, settings });
  } finally {
    await database.db.destroy();
  }
}
