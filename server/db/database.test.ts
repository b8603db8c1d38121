import { sql } from 'kysely';
import type { Kysely } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { times } from '../testing/replies';
import { createScratch } from '../testing/scratch';
import { testServer } from '../testing/testServer';
import { columnTypes, randomId } from './columns';
import type { Json } from './columns';
import { compileOnce } from './compileOnce';
import { openDatabase } from './database';
import type { Db } from './database';
import { migrate } from './migrate';
import { afterCommit, transact } from './transaction';

const add = (db: Db, key: string) =>
  db.insertInto('throttles').values({ key, tries: 0, endsAt: '' }).execute();
const keys = async (db: Db) =>
  (await db.selectFrom('throttles').select('key').orderBy('key').execute()).map(
    row => row.key,
  );

async function emptyDatabase() {
  const scratch = await createScratch();
  const database = openDatabase(scratch);
  onTestFinished(async () => {
    await database.db.destroy();
    await scratch.remove();
  });
  return database;
}

test('every column type comes back as it went in, and sums as numbers', async () => {
  const { db, engine } = await emptyDatabase();
  const types = columnTypes(engine);
  await db.schema
    .createTable('samples')
    .addColumn('id', types.key)
    .addColumn('flag', types.boolean)
    .addColumn('data', types.json)
    .addColumn('lat', types.double)
    .addColumn('big', types.bigint)
    .execute();
  const samples = db as unknown as Kysely<{
    samples: {
      id: string;
      flag: boolean;
      data: Json<object>;
      lat: number;
      big: number;
    };
  }>;
  const row = {
    flag: false,
    data: { list: [1, true, 'é'] },
    lat: -27.470000000000002,
    big: 2 ** 50,
  };
  await samples
    .insertInto('samples')
    .values({ ...row, id: randomId, data: JSON.stringify(row.data) })
    .execute();

  expect(
    await samples
      .selectFrom('samples')
      .selectAll()
      .where('flag', '=', false)
      .execute(),
  ).toEqual([{ ...row, id: expect.stringMatching(/^[\da-f-]{36}$/) }]);
  expect(
    (
      await sql`select count(*) as count, sum(big) as total from samples`.execute(
        db,
      )
    ).rows,
  ).toEqual([{ count: 1, total: 2 ** 50 }]);
});

test('keys sort by their bytes', async () => {
  const { db } = await testServer();
  for (const key of ['b', 'a-z', 'B', 'ab']) await add(db, key);
  expect(await keys(db)).toEqual(['B', 'a-z', 'ab', 'b']);
});

test('of parallel transactions only the failed one is undone, and only the others run their hooks', async () => {
  const { db } = await testServer();
  const committed: string[] = [];
  const results = await Promise.allSettled(
    ['a', 'b', 'c'].map(key =>
      transact(db, async tx => {
        await add(tx, key);
        afterCommit(tx, () => committed.push(key));
        if (key === 'b') await add(tx, key);
      }),
    ),
  );
  expect(results.map(result => result.status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  expect(await keys(db)).toEqual(['a', 'c']);
  expect(committed.sort()).toEqual(['a', 'c']);
});

test('row locks make parallel changes take turns, even when taken in opposite orders', async () => {
  const { db } = await testServer();
  await Promise.all([add(db, 'a'), add(db, 'b')]);
  const bump = (order: string[]) =>
    transact(db, async tx => {
      for (const key of order) {
        const { tries } = await tx
          .selectFrom('throttles')
          .select('tries')
          .where('key', '=', key)
          .forUpdate()
          .executeTakeFirstOrThrow();
        await tx
          .updateTable('throttles')
          .set({ tries: tries + 1 })
          .where('key', '=', key)
          .execute();
      }
    });
  await Promise.all(times(8, () => bump(['a', 'b'])));
  await Promise.all([bump(['a', 'b']), bump(['b', 'a'])]);
  expect(await db.selectFrom('throttles').select('tries').execute()).toEqual([
    { tries: 10 },
    { tries: 10 },
  ]);
});

test('a query that is compiled once takes new arguments on each call, in and out of transactions', async () => {
  const { db } = await testServer();
  await Promise.all([add(db, 'a'), add(db, 'b')]);
  const build = vi.fn((on: Db, args: { key: string }) =>
    on.selectFrom('throttles').select('key').where('key', '=', args.key),
  );
  const find = compileOnce(build);
  expect(await find(db, { key: 'a' })).toEqual([{ key: 'a' }]);
  expect(await transact(db, tx => find(tx, { key: 'b' }))).toEqual([
    { key: 'b' },
  ]);
  expect(build).toHaveBeenCalledOnce();
});

test('migrations that start together run once, and a database from a newer release is refused', async () => {
  const database = await emptyDatabase();
  await Promise.all(times(3, () => migrate(database)));
  await sql`insert into migrations values (999)`.execute(database.db);
  await expect(migrate(database)).rejects.toThrow('newer release');
});
