import { rm } from 'node:fs/promises';
import { resolve, sep } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  databaseFile,
  filesFolder,
  prepareEmptyFolder,
  requireDatabaseIn,
} from '../dataDir';
import { thumbnailName } from '../files/disk';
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

/** Files that no record points to: deleted and not yet erased, or not yet attached. */
function looseFileNames(snapshot: Sqlite.Database): Set<string> {
  const keys = snapshot
    .prepare<[], string>('select key from looseFiles')
    .pluck()
    .all();
  return new Set(keys.flatMap(key => [key, thumbnailName(key)]));
}

/** A deleted row stays in the file's free space, and its words in the search index, until each is written anew. */
function writeWithoutDeleted(copy: Sqlite.Database, path: string): void {
  const searchIndexes = copy
    .prepare<[], string>(
      `select name from sqlite_schema where sql like 'create virtual table % using fts5%'`,
    )
    .pluck()
    .all();
  for (const name of searchIndexes)
    copy.exec(`insert into "${name}" ("${name}") values ('optimize')`);
  copy.prepare('vacuum into ?').run(path);
}

async function writeBackup(
  snapshot: Sqlite.Database,
  path: string,
  time: Date,
): Promise<void> {
  // VACUUM cannot run in the snapshot's transaction, so it works on a copy.
  const draft = `${path}.draft`;
  try {
    await snapshot.backup(draft).finally(() => snapshot.close());
    const copy = new Sqlite(draft);
    // Without a write-ahead log the backup is one file, and can be read from a read-only disk.
    copy.pragma('journal_mode = delete');
    markAsBackup(copy, time);
    writeWithoutDeleted(copy, path);
    copy.close();
  } finally {
    await rm(draft, { force: true });
  }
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
  snapshot.exec('begin');
  const time = new Date();
  const loose = looseFileNames(snapshot);
  const count = await files
    .update({ leaveOut: name => loose.has(name) })
    .finally(() => gate.close());

  await writeWhole(databaseFile(folder), path =>
    writeBackup(snapshot, path, time),
  );
  console.log(
    `Backed up the database and ${count} files from ${dataDir} to ${folder}.`,
  );
}
