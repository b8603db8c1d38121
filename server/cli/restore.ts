import { existsSync } from 'node:fs';
import { chmod, copyFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import { SingleBar } from 'cli-progress';
import { sql } from 'kysely';
import { databaseFile, filesFolder, prepareEmptyFolder } from '../dataDir';
import { afterRestore, backupTime } from '../db/afterRestore';
import { copyToPostgres } from '../db/copyToPostgres';
import { openDatabase } from '../db/database';
import type { Engine, Tx } from '../db/database';
import { applyMigrations } from '../db/migrate';
import { transact } from '../db/transaction';
import { OperatorError } from '../operatorError';
import { readSettings } from '../settings';
import type { Settings } from '../settings';
import { mirror, writeWhole } from './mirror';
import { restoreNotice } from './restoreNotice';
import { explainFailure } from './withDatabase';

function isSound(file: string): boolean {
  const database = new Sqlite(file, { readonly: true });
  try {
    database.exec('select 1 from migrations');
    return database.pragma('quick_check', { simple: true }) === 'ok';
  } catch {
    return false;
  } finally {
    database.close();
  }
}

function requireBackupIn(folder: string): void {
  const file = databaseFile(folder);
  if (!existsSync(file))
    throw new OperatorError(`${folder} does not hold a finished backup.`);
  if (existsSync(`${file}-wal`)) {
    throw new OperatorError(
      `${folder} is a data folder in use, not a backup. Make one with pestwatch backup.`,
    );
  }
  if (!isSound(file))
    throw new OperatorError(`The database in ${folder} is damaged.`);
}

/** Makes a loaded backup ready to serve, and gives the time that it is from. */
async function bringUpToDate(tx: Tx, engine: Engine): Promise<string | null> {
  await applyMigrations(tx, engine);
  const time = await backupTime(tx);
  await afterRestore(tx);
  return time;
}

async function withProgress<Result>(
  unit: string,
  work: (onProgress: (done: number, total: number) => void) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar({
    format: `[{bar}] {percentage}% | {value} of {total} ${unit}`,
    // Into a log, it writes a line now and then.
    noTTYOutput: true,
    notTTYSchedule: 5000,
    barsize: 30,
    stream: process.stdout,
  });
  return work((done, total) => {
    if (bar.isActive) bar.update(done);
    else bar.start(total, done);
  }).finally(() => bar.stop());
}

type Restore = (
  source: string,
  settings: Settings,
  copyFiles: () => Promise<void>,
) => Promise<string | null>;

const restoreToSqlite: Restore = (source, settings, copyFiles) =>
  writeWhole(databaseFile(settings.dataDir), async sqliteFile => {
    await copyFile(source, sqliteFile);
    // The backup may have been made read-only.
    await chmod(sqliteFile, 0o600);
    const { db, engine } = openDatabase(settings, { sqliteFile });
    const time = await transact(db, tx => bringUpToDate(tx, engine)).finally(
      () => db.destroy(),
    );
    await copyFiles();
    return time;
  });

/** One transaction, so that a failure leaves the database empty. */
const restoreToPostgres: Restore = async (source, settings, copyFiles) => {
  const { db, engine } = openDatabase(settings);
  try {
    return await transact(db, async tx => {
      const tables =
        await sql`select from pg_tables where schemaname = current_schema()`.execute(
          tx,
        );
      if (tables.rows.length > 0)
        throw new OperatorError(
          'The PostgreSQL database is not empty. Create a new one, and restore before you start a server on it.',
        );
      await withProgress('rows', onProgress =>
        copyToPostgres(source, tx, onProgress),
      );
      const time = await bringUpToDate(tx, engine);
      await sql`analyze`.execute(tx);
      await copyFiles();
      return time;
    });
  } catch (error) {
    throw explainFailure(error, settings);
  } finally {
    await db.destroy();
  }
};

export async function restore(typedFolder: string): Promise<void> {
  const settings = readSettings(process.env);
  const { dataDir, databaseUrl } = settings;
  const folder = resolve(typedFolder);
  requireBackupIn(folder);
  await prepareEmptyFolder(dataDir, 'Restore only into an empty DATA_DIR.');

  let count = 0;
  async function copyFiles(): Promise<void> {
    const files = mirror(filesFolder(folder), filesFolder(dataDir));
    count = await withProgress('files', onProgress =>
      files.update({ onProgress }),
    );
  }
  const load = databaseUrl ? restoreToPostgres : restoreToSqlite;
  const time = await load(databaseFile(folder), settings, copyFiles);
  console.log(
    `Restored the database ${databaseUrl ? 'into PostgreSQL, ' : ''}and ${count} files to ${dataDir}.`,
  );
  console.log(restoreNotice(time));
}
