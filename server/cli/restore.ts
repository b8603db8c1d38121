import { existsSync } from 'node:fs';
import { chmod, copyFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import { databaseFile, filesFolder, prepareEmptyFolder } from '../dataDir';
import { afterRestore, backupTime } from '../db/afterRestore';
import { openDatabase } from '../db/database';
import type { Engine, Tx } from '../db/database';
import { applyMigrations } from '../db/migrate';
import { transact } from '../db/transaction';
import { OperatorError } from '../operatorError';
import { readSettings } from '../settings';
import type { Settings } from '../settings';
import { mirror, writeWhole } from './mirror';
import { restoreNotice } from './restoreNotice';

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

function restoreToSqlite(
  source: string,
  settings: Settings,
): Promise<string | null> {
  return writeWhole(databaseFile(settings.dataDir), async sqliteFile => {
    await copyFile(source, sqliteFile);
    // The backup may have been made read-only.
    await chmod(sqliteFile, 0o600);
    const { db, engine } = openDatabase(settings, { sqliteFile });
    return transact(db, tx => bringUpToDate(tx, engine)).finally(() =>
      db.destroy(),
    );
  });
}

export async function restore(typedFolder: string): Promise<void> {
  const settings = readSettings(process.env);
  const { dataDir } = settings;
  if (settings.databaseUrl)
    throw new OperatorError(
      `DATABASE_URL is set: use pg_restore for the database, and copy the folder ${filesFolder(dataDir)} yourself.`,
    );
  const folder = resolve(typedFolder);
  requireBackupIn(folder);
  await prepareEmptyFolder(dataDir, 'Restore only into an empty DATA_DIR.');

  const count = await mirror(
    filesFolder(folder),
    filesFolder(dataDir),
  ).update();
  const time = await restoreToSqlite(databaseFile(folder), settings);
  console.log(`Restored the database and ${count} files to ${dataDir}.`);
  console.log(restoreNotice(time));
}
