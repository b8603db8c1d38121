import { execFileSync } from 'node:child_process';
import { cp } from 'node:fs/promises';
import type { ErrorReply, Job, SignedIn } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { filesFolder } from '../dataDir';
import { freshEnv, run, serve } from '../testing/command';
import type { Env } from '../testing/command';
import { PASSWORD } from '../testing/people';
import {
  RELEASED,
  RELEASED_ANSWERS,
  RELEASED_BACKUP,
  checksum,
  releasedServer,
} from '../testing/releasedServer';

const DRAFT = `/jobs/${RELEASED.jobs.draft}`;
const { inspector } = RELEASED.people;

async function serveInspector(env: Env) {
  const server = await serve(env);
  const { token } = await server.call<SignedIn>('POST', '/auth/sign-in', '', {
    email: inspector.email,
    password: PASSWORD,
  });
  return {
    ...server,
    token,
    read: () => server.call<Job>('GET', DRAFT, token),
    save: (baseVersion: number, notes: string) =>
      server.call<Job & Partial<ErrorReply>>('PUT', DRAFT, token, {
        baseVersion,
        notes,
      }),
  };
}

/** Backs up as the manual says for the engine under test. Gives the function that restores into a new place. */
async function backUp(env: { DATA_DIR: string; DATABASE_URL?: string }) {
  if (!env.DATABASE_URL) {
    const folder = (await freshEnv()).DATA_DIR;
    await run(env, ['backup', folder]);
    return async () => {
      const target = await freshEnv();
      return { target, told: (await run(target, ['restore', folder])).out };
    };
  }
  const input = execFileSync('pg_dump', ['--format=custom', env.DATABASE_URL]);
  return async () => {
    const target = await freshEnv();
    execFileSync('pg_restore', ['--dbname', target.DATABASE_URL!], { input });
    await cp(filesFolder(env.DATA_DIR), filesFolder(target.DATA_DIR), {
      recursive: true,
    });
    const first = await serve(target);
    await first.stop();
    return { target, told: await first.errors };
  };
}

async function releasedData() {
  const { settings } = (await releasedServer()).server.services;
  return {
    DATA_DIR: settings.dataDir,
    DATABASE_URL: settings.databaseUrl,
    PORT: '0',
  };
}

test('after each restore of one backup, old versions get 409 and old sessions 401, and the operator is told', async () => {
  const env = await releasedData();
  const restoreAgain = await backUp(env);
  let server = await serveInspector(env);
  const used = [(await server.read()).version];

  for (const round of [1, 2]) {
    for (const notes of ['Lost.', 'Lost too.'])
      used.push(
        (await server.save((await server.read()).version, notes)).version,
      );
    const { token } = server;
    await server.stop();
    expect(await server.errors).toBe('');

    const { target, told } = await restoreAgain();
    expect(told).toMatch(/as it was at \d{4}-\d\d-\d\d \d\d:\d\d:\d\d UTC/);
    expect(told).toMatch(/deactivating.*deleting.*archiving/s);
    server = await serveInspector(target);
    for (const old of [token, inspector.token])
      expect((await server.send('GET', '/me', old)).status).toBe(401);

    const { version } = await server.save(
      (await server.read()).version,
      `Newer ${round}.`,
    );
    for (const old of used)
      expect((await server.save(old, 'Old.')).error?.code).toBe(
        'stale_version',
      );
    used.push(version);
  }
  expect(new Set(used).size).toBe(7);
});

test("the last release's backup restores with its files", async () => {
  const env = await freshEnv();
  expect(await run(env, ['restore', RELEASED_BACKUP])).toMatchObject({
    status: 0,
    out: expect.stringMatching(/12 files.*as it was at 2027-01-04 00:0/s),
  });
  const server = await serveInspector(env);
  const { attachments } = await server.read();
  expect(attachments).toHaveLength(2);
  for (const { url } of attachments) {
    const file = await server.send('GET', url, server.token);
    expect(checksum(Buffer.from(await file.arrayBuffer()))).toBe(
      RELEASED_ANSWERS.find(answer => answer.path === url)?.body,
    );
  }
});

test('a backup that is served where it lies counts as restored, once', async () => {
  const env = { ...(await freshEnv()), DATABASE_URL: undefined };
  await run(env, ['restore', RELEASED_BACKUP]);
  const { token } = await serveInspector(env);
  const copy = { ...env, DATA_DIR: (await freshEnv()).DATA_DIR };
  await run(env, ['backup', copy.DATA_DIR]);

  const first = await serveInspector(copy);
  expect((await first.send('GET', '/me', token)).status).toBe(401);
  await first.stop();
  expect(await first.errors).toContain('sign in again');
  expect(
    (await (await serve(copy)).send('GET', '/me', first.token)).status,
  ).toBe(200);
});
