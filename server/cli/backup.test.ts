import { randomUUID } from 'node:crypto';
import { readFile, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Business, Me, SignedIn } from '@pestwatch/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { databaseFile } from '../dataDir';
import { writeDurably } from '../files/disk';
import { listNewFile } from '../files/looseFiles';
import { accepted, saveDraft } from '../jobs/testing/sampleJobs';
import { freshEnv, run, serve } from '../testing/command';
import { BUSINESS, PASSWORD } from '../testing/people';
import { geotaggedPhoto } from '../testing/pictures';
import { RELEASED, releasedServer } from '../testing/releasedServer';
import { testServer } from '../testing/testServer';

const embedded = async () => ({
  ...(await freshEnv()),
  DATABASE_URL: undefined,
});
const emptyFolder = async () => (await freshEnv()).DATA_DIR;
const refused = (words: string) => ({
  status: 1,
  err: expect.stringContaining(words),
});

test('a backup taken while files are being replaced restores with the file that its database names', async () => {
  const env = await embedded();
  const server = await serve(env);
  const { token } = await server.call<SignedIn>('POST', '/auth/sign-up', '', {
    name: 'Olive',
    email: 'olive@example.com',
    password: PASSWORD,
    role: 'owner',
  });
  await server.call('POST', '/business', token, BUSINESS);
  const logo = new FormData();
  logo.append('file', new Blob([await geotaggedPhoto()]));
  const replaceLogo = () =>
    server.call<Business>('PUT', '/business/logo', token, logo);
  await replaceLogo();

  const folder = join(await emptyFolder(), 'monday');
  let done = false;
  const backedUp = run(env, ['backup', folder]).finally(() => (done = true));
  while (!done) expect(await replaceLogo()).toHaveProperty('logoUrl');
  expect(await backedUp).toMatchObject({ status: 0, err: '' });

  const elsewhere = await embedded();
  expect(await run(elsewhere, ['restore', folder])).toMatchObject({
    status: 0,
    err: '',
  });
  const restored = await serve(elsewhere);
  const again = await restored.call<SignedIn>('POST', '/auth/sign-in', '', {
    email: 'olive@example.com',
    password: PASSWORD,
  });
  const { business } = await restored.call<Me>('GET', '/me', again.token);
  const served = await restored.send(
    'GET',
    business?.logoUrl ?? '',
    again.token,
  );
  expect(await sharp(await served.arrayBuffer()).metadata()).toMatchObject({
    width: 20,
  });
});

test('neither command writes over what is there', async () => {
  const env = await embedded();
  await (await serve(env)).stop();
  const folder = await emptyFolder();
  expect(
    await run(env, ['backup', join(env.DATA_DIR, 'files', 'copy')]),
  ).toMatchObject(refused('outside DATA_DIR'));
  await run(env, ['backup', folder]);
  expect(await run(env, ['backup', folder])).toMatchObject(
    refused('is not empty'),
  );
  expect(await run(env, ['restore', folder])).toMatchObject(
    refused('empty DATA_DIR'),
  );
});

test('with nothing sound to copy, each command says so and leaves nothing behind', async () => {
  const env = await embedded();
  const folder = await emptyFolder();
  expect(await run(env, ['backup', folder])).toMatchObject(
    refused('no database'),
  );
  expect(await run(env, ['restore', folder])).toMatchObject(
    refused('does not hold a finished backup'),
  );
  await writeFile(databaseFile(folder), 'not a database '.repeat(100));
  expect(await run(env, ['restore', folder])).toMatchObject(refused('damaged'));
  expect(await readdir(env.DATA_DIR)).toEqual([]);
});

test('under DATABASE_URL a backup points to pg_dump', async () => {
  const env = { ...(await embedded()), DATABASE_URL: 'postgres:///pestwatch' };
  expect(await run(env, ['backup', await emptyFolder()])).toMatchObject(
    refused('pg_dump'),
  );
});

test('a backup holds nothing that was deleted, and still finds what was not', async () => {
  const { server, owner, resident } = await releasedServer({
    settings: { databaseUrl: undefined },
  });
  const env = { DATA_DIR: server.services.settings.dataDir };
  const { id } = await saveDraft(owner, {
    jobDate: null,
    address: '7 Xylophone Quay',
  });
  await saveDraft(owner, { jobDate: null, address: '9 Kept Street' });
  await accepted(owner.delete(`/jobs/${id}`));
  await accepted(resident.delete('/me', { password: PASSWORD }));
  await accepted(owner.upload('/business/logo', await geotaggedPhoto()));
  const unerased = randomUUID();
  await listNewFile(server.db, unerased, server.services.clock());
  await writeDurably(env.DATA_DIR, unerased, Buffer.from('7 Xylophone Quay'));

  const folder = await emptyFolder();
  await run(env, ['backup', folder]);
  const entries = await readdir(folder, {
    recursive: true,
    withFileTypes: true,
  });
  for (const file of entries.filter(entry => entry.isFile())) {
    const text = await readFile(join(file.parentPath, file.name), 'utf8');
    expect(
      /ylophone|Nguyễn|resident@example|Deleted Drive|Finn Former/.exec(
        text,
      )?.[0],
    ).toBeUndefined();
  }

  const restored = await testServer({ now: RELEASED.now, dataFrom: folder });
  expect((await restored.as(owner).get('/jobs?q=kept')).body).toMatchObject({
    items: [{ address: '9 Kept Street' }],
  });
});
