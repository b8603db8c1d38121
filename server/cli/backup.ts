import { resolve, sep } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  databaseFile,
  filesFolder,
  prepareEmptyFolder,
  requireDatabaseIn,
} from '../dataDir';
import { OperatorError } from '../operatorError';
import { readSettings } from '../settings';
import { mirror, writeWhole } from './mirror';

/** A server that opens a marked database knows that it was restored. One that this release has not yet migrated has no place for the mark. */
function markAsBackup(copy: Sqlite.Database, time: Date): void {
  if (
    copy
      .prepare(`select 1 from sqlite_schema where name = 'restoreState'`)
      .get()
  )
    copy
      .prepare('update restoreState set backedUpAt = ?')
      .run(time.toISOString());
}

export async function backup(typedFolder: string): Promise<void> {
  const { databaseUrl, dataDir } = readSettings(process.env);
  if (databaseUrl) {
    throw new OperatorError(
      `DATABASE_URL is set: use pg_dump for the database, and copy the folder ${filesFolder(dataDir)} yourself.`,
    );
  }
  const folder = resolve(typedFolder);
  const source = databaseFile(dataDir);
  requireDatabaseIn(dataDir);
  if ((folder + sep).startsWith(dataDir + sep))
    throw new OperatorError('Choose a folder outside DATA_DIR.');
  await prepareEmptyFolder(folder, 'Give each backup a new folder.');

  // The first pass copies the bulk, and the second what came meanwhile.
  const files = mirror(filesFolder(dataDir), filesFolder(folder));
  await files.update();
  await files.update();

  // Writers wait only for the last pass. No file can be deleted during it, so all that the snapshot names are copied.
  const snapshot = new Sqlite(source);
  const gate = new Sqlite(source, { timeout: 60_000 });
  gate.exec('begin immediate');
  snapshot.exec('begin; select count(*) from sqlite_schema');
  const time = new Date();
  const count = await files.update().finally(() => gate.close());

  await writeWhole(databaseFile(folder), async path => {
    await snapshot.backup(path).finally(() => snapshot.close());
    const copy = new Sqlite(path);
    markAsBackup(copy, time);
    // Without a write-ahead log the copy is one file, and can be read from a read-only disk.
    copy.exec('pragma journal_mode = delete').close();
  });
  console.log(
    `Backed up the database and ${count} files from ${dataDir} to ${folder}.`,
  );
}
