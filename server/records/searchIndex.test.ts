import { join } from 'node:path';
import { EMPTY_JOB } from '@pestwatch/contract';
import type { Job, Page, SignedIn } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { openDatabase } from '../db/database';
import type { Db } from '../db/database';
import { listJobs } from '../jobs/listJobs';
import { fillJobs } from '../jobs/testing/fillJobs';
import { freshEnv, run, serve } from '../testing/command';
import { BUSINESS, PASSWORD } from '../testing/people';
import { testServer } from '../testing/testServer';

/** Jobs of 2020 sit below the others, where only the index finds them. */
function addJobs(
  db: Db,
  businessId: string,
  count: number,
  client: string,
  year = 2020,
) {
  const seed = {
    businessId,
    inspectorId: null,
    fields: { ...EMPTY_JOB, client },
    status: 'draft' as const,
    createdAt: new Date(`${year}-01-01`),
  };
  return fillJobs(db, Array(count).fill(seed));
}
const removeJobs = (db: Db, client: string) =>
  db.deleteFrom('jobs').where('client', '=', client).execute();
const clients = ({ items }: Page<Job>) => items.map(job => job.client);

test('a job is found once, from its first save on, also in the place of deleted ones', async () => {
  const server = await testServer();
  const { db } = server;
  const owner = await server.owner();
  const found = async (q: string) =>
    clients((await owner.get<Page<Job>>(`/jobs?q=${q}`)).body);
  await addJobs(db, owner.businessId, 700, 'Filler', 2026);
  await addJobs(db, owner.businessId, 150, 'Gone');
  await removeJobs(db, 'Gone');

  await addJobs(db, owner.businessId, 1, 'Needle');
  expect(await found('needle')).toEqual(['Needle']);
  await addJobs(db, owner.businessId, 150, 'Filler', 2026);
  expect(await found('needle')).toEqual(['Needle']);
  expect(await found('gone')).toEqual([]);
});

test("a SQLite backup's search index still points at its jobs", async () => {
  const env = { ...(await freshEnv()), DATABASE_URL: undefined };
  const server = await serve(env);
  const { token } = await server.call<SignedIn>('POST', '/auth/sign-up', '', {
    name: 'Olive',
    email: 'olive@example.com',
    password: PASSWORD,
    role: 'owner',
  });
  const { id } = await server.call<{ id: string }>(
    'POST',
    '/business',
    token,
    BUSINESS,
  );
  await server.stop();
  const live = openDatabase({
    dataDir: env.DATA_DIR,
    databaseUrl: undefined,
  }).db;
  await addJobs(live, id, 50, 'Gone');
  await addJobs(live, id, 1, 'Needle');
  await addJobs(live, id, 700, 'Filler', 2026);
  await removeJobs(live, 'Gone');
  await live.destroy();

  const folder = join((await freshEnv()).DATA_DIR, 'backup');
  expect(await run(env, ['backup', folder])).toMatchObject({ status: 0 });
  const copy = openDatabase({ dataDir: folder, databaseUrl: undefined }).db;
  const page = await listJobs(copy, id, { q: 'needle', limit: 50 }).finally(
    () => copy.destroy(),
  );
  expect(clients(page)).toEqual(['Needle']);
});
