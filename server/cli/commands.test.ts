import { once } from 'node:events';
import { chmod, readdir, stat, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { connect } from 'node:net';
import { join } from 'node:path';
import type { Me, SignedIn } from '@pestwatch/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { databaseFile } from '../dataDir';
import { openDatabase } from '../db/database';
import { freshEnv, run, serve } from '../testing/command';
import { mailServer } from '../testing/mail';
import { BUSINESS, PASSWORD } from '../testing/people';

const OLIVE = {
  name: 'Olive',
  email: 'olive@example.com',
  password: PASSWORD,
  role: 'owner',
};

const oneLine = (words: string) => ({
  status: 1,
  out: '',
  err: expect.stringMatching(new RegExp(`^.*${words}.*\n$`)),
});

test('two servers that start together on an empty database both serve', async () => {
  const env = await freshEnv();
  for (const server of await Promise.all([serve(env), serve(env)])) {
    expect(await server.call('GET', '/health')).toEqual({ status: 'ok' });
  }
});

test('the data folder and all that the server puts there are for its owner only', async () => {
  const env = await freshEnv();
  await chmod(env.DATA_DIR, 0o755);
  const server = await serve(env);
  await server.call('POST', '/auth/sign-up', '', OLIVE);
  await server.call('POST', '/auth/password-reset', '', OLIVE);
  for (const name of [
    '.',
    ...(await readdir(env.DATA_DIR, { recursive: true })),
  ]) {
    expect((await stat(join(env.DATA_DIR, name))).mode & 0o077, name).toBe(0);
  }
});

test('a taken port, a bad setting and a newer database each get one plain line', async () => {
  const env = await freshEnv();
  const { url } = await serve(env);
  expect(await run({ ...env, PORT: url.port }, ['serve'])).toEqual(
    oneLine(`Port ${url.port} is already in use`),
  );
  expect(await run({ ...env, BILLING: 'yes' }, ['serve'])).toEqual(
    oneLine('BILLING must be off or local'),
  );

  const { db } = openDatabase({
    dataDir: env.DATA_DIR,
    databaseUrl: env.DATABASE_URL,
  });
  await sql`insert into migrations values (999)`
    .execute(db)
    .finally(() => db.destroy());
  expect(await run(env, ['serve'])).toEqual(oneLine('newer release'));
});

test('an unreachable PostgreSQL and a damaged SQLite file each get one plain line, with no password', async () => {
  const { DATA_DIR } = await freshEnv();
  const unreachable = await run(
    { DATA_DIR, DATABASE_URL: `postgres://me:secret@/db?host=${DATA_DIR}` },
    ['serve'],
  );
  expect(unreachable).toEqual(oneLine('Cannot connect to PostgreSQL'));
  expect(unreachable.err).not.toContain('secret');

  await writeFile(databaseFile(DATA_DIR), 'not a database '.repeat(100));
  expect(await run({ DATA_DIR }, ['serve'])).toEqual(
    oneLine('Cannot use the database'),
  );
});

test('shutdown drops an unused connection, finishes a request in flight, then exits cleanly', async () => {
  const server = await serve(await freshEnv());
  const unused = connect(Number(server.url.port), server.url.hostname);
  await once(unused, 'connect');
  const inFlight = request(new URL('/api/v1/auth/sign-up', server.url), {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(inFlight, 'continue');

  const stopped = server.stop();
  await once(unused, 'close');
  await expect
    .poll(() => server.call('GET', '/health').catch(() => 'closed'), {
      timeout: 20_000,
    })
    .toBe('closed');
  const [reply] = await once(inFlight.end(JSON.stringify(OLIVE)), 'response');
  expect(reply.resume().statusCode).toBe(200);
  expect(await stopped).toBe(0);
});

test('create-editor makes an editor while the server runs, and says what is wrong otherwise', async () => {
  const env = await freshEnv();
  const server = await serve(env);
  const create = (email: string, password: string) =>
    run(env, ['create-editor', email], { input: `${password}\n` });
  expect(await create('ed', PASSWORD)).toEqual(oneLine('Email: '));
  expect(await create('ed@example.com', 'short')).toEqual(
    oneLine('Password: Use at least 8'),
  );
  expect(await create('Ed@Example.com', PASSWORD)).toMatchObject({
    status: 0,
    err: '',
  });
  expect(await create('ed@example.com', PASSWORD)).toEqual(
    oneLine('already has an account'),
  );

  const { user } = await server.call<SignedIn>('POST', '/auth/sign-in', '', {
    email: 'ed@example.com',
    password: PASSWORD,
  });
  expect(user.role).toBe('editor');
});

test('set-plan changes the plan while the server runs', async () => {
  const env = await freshEnv();
  const server = await serve(env);
  const { token } = await server.call<SignedIn>(
    'POST',
    '/auth/sign-up',
    '',
    OLIVE,
  );
  expect(await run(env, ['set-plan', OLIVE.email, 'pro'])).toEqual(
    oneLine('does not own a business'),
  );
  await server.call('POST', '/business', token, BUSINESS);

  expect(await run(env, ['set-plan', OLIVE.email, 'gold'])).toEqual(
    oneLine('Plan: Give pro or free'),
  );
  for (const plan of ['pro', 'free']) {
    await run(env, ['set-plan', OLIVE.email.toUpperCase(), plan.toUpperCase()]);
    expect((await server.call<Me>('GET', '/me', token)).business).toMatchObject(
      { plan, planExpiresAt: null },
    );
  }
});

test('with DATA_DIR forgotten, a command refuses and makes no stray database', async () => {
  const { DATA_DIR: cwd } = await freshEnv();
  for (const args of [
    ['create-editor', 'ed@example.com'],
    ['set-plan', OLIVE.email, 'pro'],
    ['backup', 'copy'],
  ]) {
    expect(await run({}, args, { input: PASSWORD, cwd })).toEqual(
      oneLine('There is no database in'),
    );
  }
  expect(await readdir(cwd)).toEqual([]);
});

test('a mail server that cannot be used is named at start, and the server still serves', async () => {
  const smtp = await mailServer();
  await smtp.stop();
  const server = await serve({ ...(await freshEnv()), SMTP_URL: smtp.url });
  expect(await server.call('GET', '/health')).toEqual({ status: 'ok' });
  await server.stop();
  expect(await server.errors).toContain(
    'Mail cannot be sent: connect ECONNREFUSED',
  );
});
