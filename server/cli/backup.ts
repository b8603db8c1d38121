import { existsSync } from 'node:fs';
import { copyFile, rename } from 'node:fs/promises';
import { join, resolve, sep } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  databaseFile,
  isEmptyFolder,
  preparePrivateFolder,
  requireDatabaseIn,
} from '../dataDir';
import { OperatorError } from '../operatorError';
import { readSettings } from '../settings';
import { flush, mirror } from './mirror';

const filesIn = (folder: string): string => join(folder, 'files');

function embeddedDataDir(tool: string): string {
  const { databaseUrl, dataDir } = readSettings(process.env);
  if (databaseUrl) {
    throw new OperatorError(
      `DATABASE_URL is set: use ${tool} for the database, and copy the folder ${filesIn(dataDir)} yourself.`,
    );
  }
  return dataDir;
}

async function prepareEmptyFolder(
  folder: string,
  advice: string,
): Promise<void> {
  await preparePrivateFolder(folder);
  if (!(await isEmptyFolder(folder)))
    throw new OperatorError(`${folder} is not empty. ${advice}`);
}

/** The database gets its name last, so a copy that was cut short is never taken for a whole one. */
async function writeDatabase(
  folder: string,
  write: (path: string) => Promise<unknown>,
): Promise<void> {
  const partial = `${databaseFile(folder)}.partial`;
  await write(partial);
  await flush(partial);
  await rename(partial, databaseFile(folder));
  await flush(folder);
}

export async function backup(typedFolder: string): Promise<void> {
  const dataDir = embeddedDataDir('pg_dump');
  const folder = resolve(typedFolder);
  const source = databaseFile(dataDir);
  requireDatabaseIn(dataDir);
  if ((folder + sep).startsWith(dataDir + sep))
    throw new OperatorError('Choose a folder outside DATA_DIR.');
  await prepareEmptyFolder(folder, 'Give each backup a new folder.');

  // The first pass copies the bulk, and the second what came meanwhile.
  const files = mirror(filesIn(dataDir), filesIn(folder));
  await files.update();
  await files.update();

  // Writers wait only for the last pass. No file can be deleted during it, so all that the snapshot names are copied.
  const snapshot = new Sqlite(source);
  const gate = new Sqlite(source, { timeout: 60_000 });
  gate.exec('begin immediate');
  snapshot.exec('begin; select count(*) from sqlite_schema');
  const count = await files.update().finally(() => gate.close());

  await writeDatabase(folder, async path => {
    await snapshot.backup(path).finally(() => snapshot.close());
    // Without a write-ahead log the copy is one file, and can be read from a read-only disk.
    new Sqlite(path).exec('pragma journal_mode = delete').close();
  });
  console.log(
    `Backed up the database and ${count} files from ${dataDir} to ${folder}.`,
  );
}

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

export async function restore(typedFolder: string): Promise<void> {
  const dataDir = embeddedDataDir('pg_restore');
  const folder = resolve(typedFolder);
  const source = databaseFile(folder);
  if (!existsSync(source))
    throw new OperatorError(`${folder} does not hold a finished backup.`);
  if (existsSync(`${source}-wal`)) {
    throw new OperatorError(
      `${folder} is a data folder in use, not a backup. Make one with pestwatch backup.`,
    );
  }
  if (!isSound(source))
    throw new OperatorError(`The database in ${folder} is damaged.`);
  await prepareEmptyFolder(dataDir, 'Restore only into an empty DATA_DIR.');

  const count = await mirror(filesIn(folder), filesIn(dataDir)).update();
  await writeDatabase(dataDir, path => copyFile(source, path));
  console.log(`Restored the database and ${count} files to ${dataDir}.`);
}
