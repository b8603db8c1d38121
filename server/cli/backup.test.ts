import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Business, Me, SignedIn } from '@pestwatch/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { databaseFile } from '../dataDir';
import { freshEnv, run, serve } from '../testing/command';
import { BUSINESS, PASSWORD } from '../testing/people';
import { geotaggedPhoto } from '../testing/pictures';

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
