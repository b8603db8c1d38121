import { setImmediate } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { databaseFile } from '../dataDir';
import { times } from '../testing/replies';
import { createScratch } from '../testing/scratch';
import { openDatabase } from './database';
import type { Db } from './database';
import { isDiskFull } from './faults';
import { transact } from './transaction';

const add = (db: Db, text: string) =>
  sql`insert into notes values (${text})`.execute(db);
const count = async (db: Db) =>
  (await sql`select * from notes`.execute(db)).rows.length;

/** A SQLite file, and a second connection that sees only what is committed, as another process would. */
async function notesFile() {
  const { dataDir, remove } = await createScratch();
  const { db } = openDatabase({ dataDir });
  await sql`create table notes (text)`.execute(db);
  const outsider = new Sqlite(databaseFile(dataDir));
  onTestFinished(async () => {
    outsider.close();
    await db.destroy();
    await remove();
  });
  return {
    db,
    outsider,
    committed: () => outsider.prepare('select text from notes').pluck().all(),
  };
}

test('writes that arrive together share a commit, and none is confirmed before it', async () => {
  const { db, committed } = await notesFile();
  const seenWhenConfirmed = times(10, async n => {
    await (n % 2
      ? add(db, 'alone')
      : transact(db, tx => add(tx, 'in a transaction')));
    return committed().length;
  });
  expect(await Promise.all(seenWhenConfirmed)).toEqual(times(10, () => 10));
});

test('a reader never sees a write that is then undone', async () => {
  const { db } = await notesFile();
  let read: Promise<number> | undefined;
  const undone = transact(db, async tx => {
    await add(tx, 'doomed');
    read = count(db);
    await setImmediate();
    throw new Error('Changed my mind');
  });
  await expect(undone).rejects.toThrow('Changed my mind');
  expect(await read).toBe(0);
});

test('when the disk fills, exactly the confirmed writes are kept, and writing resumes once there is room', async () => {
  const { db, committed } = await notesFile();
  await sql`pragma max_page_count = 10`.execute(db);
  const texts = ['first', 'x'.repeat(100_000), 'last'];
  const results = await Promise.allSettled(
    texts.map(text => transact(db, tx => add(tx, text))),
  );

  expect(results[1]).toMatchObject({ status: 'rejected' });
  for (const result of results)
    if (result.status === 'rejected')
      expect(isDiskFull(result.reason)).toBe(true);
  expect(committed()).toEqual(
    texts.filter((_, n) => results[n]?.status === 'fulfilled'),
  );

  await sql`pragma max_page_count = 1000`.execute(db);
  await add(db, 'y'.repeat(100_000));
  expect(committed()).toContain('y'.repeat(100_000));
});

test('while another process holds the write lock, reads go on and writes wait', async () => {
  const { db, outsider, committed } = await notesFile();
  outsider.exec("begin immediate; insert into notes values ('theirs')");
  const ours = add(db, 'ours');
  await setImmediate();
  await setImmediate();
  expect(await count(db)).toBe(0);
  outsider.exec('commit');
  await ours;
  expect(committed()).toEqual(['theirs', 'ours']);
});

test('a refusal never tells of a write whose commit then fails', async () => {
  const { db, committed } = await notesFile();
  const [, refused] = await Promise.allSettled([
    transact(db, tx => add(tx, 'first')),
    transact(db, async tx => {
      throw new Error(`There is already ${await count(tx)} note`);
    }),
    transact(db, async tx => {
      // Unlike most, this kind of statement takes the whole transaction with it.
      await sql`insert or rollback into notes (rowid) values (1)`.execute(tx);
    }),
  ]);

  expect(committed()).toEqual([]);
  expect(refused).toMatchObject({
    reason: { code: 'SQLITE_CONSTRAINT_ROWID' },
  });
});
