import { execFileSync } from 'node:child_process';
import { cp, readdir } from 'node:fs/promises';
import type { Job, SignedIn } from '@pestwatch/contract';
import { expect, onTestFinished, test } from 'vitest';
import { databaseFile } from '../../server/dataDir';
import { copyToPostgres } from '../../server/db/copyToPostgres';
import { openDatabase } from '../../server/db/database';
import { transact } from '../../server/db/transaction';
import { freshEnv, run, serve } from '../../server/testing/command';
import type { Env } from '../../server/testing/command';
import { PASSWORD } from '../../server/testing/people';
import {
  RELEASED,
  RELEASED_ANSWERS,
  RELEASED_BACKUP,
  checksum,
} from '../../server/testing/releasedServer';

const { jobs, people } = RELEASED;
const onSqlite = async () => ({
  ...(await freshEnv()),
  DATABASE_URL: undefined,
});

const QUESTIONS = [
  ...RELEASED_ANSWERS,
  { who: 'owner', path: '/jobs?q=zebra' },
  { who: 'owner', path: `/jobs/${jobs.draft}/history` },
] as const;

async function signIn(
  server: Awaited<ReturnType<typeof serve>>,
  email: string,
) {
  return (
    await server.call<SignedIn>('POST', '/auth/sign-in', '', {
      email,
      password: PASSWORD,
    })
  ).token;
}

/** Every answer, less the versions, which each restore chooses anew. */
async function answersOf(env: Env) {
  const server = await serve(env);
  const tokens: Record<string, string> = {};
  const answers = [];
  for (const { who, path } of QUESTIONS) {
    tokens[who] ??= await signIn(server, people[who].email);
    const reply = await server.send('GET', path, tokens[who]);
    const body: unknown = reply.headers.get('content-type')?.includes('json')
      ? JSON.parse(await reply.text(), (key, value) =>
          key === 'version' ? undefined : value,
        )
      : checksum(Buffer.from(await reply.arrayBuffer()));
    answers.push({ who, path, status: reply.status, body });
  }
  return answers;
}

async function rowCounts({ DATA_DIR, DATABASE_URL }: Env, tables?: string[]) {
  const { db } = openDatabase({
    dataDir: DATA_DIR!,
    databaseUrl: DATABASE_URL,
  });
  onTestFinished(() => db.destroy());
  const counts: Record<string, number> = {};
  for (const name of tables ??
    (await db.introspection.getTables()).map(table => table.name))
    counts[name] = (
      await db
        .selectFrom(name as 'jobs')
        .selectAll()
        .execute()
    ).length;
  return counts;
}

test("a SQLite server's backup gives the same answers from PostgreSQL", async () => {
  const source = await onSqlite();
  await cp(RELEASED_BACKUP, source.DATA_DIR, { recursive: true });
  const server = await serve(source);
  const edit = { notes: 'Zebra {"quoted", \\ NULL} 🐜', baseVersion: 2 };
  const edited = await server.call<Job>(
    'PUT',
    `/jobs/${jobs.draft}`,
    await signIn(server, people.owner.email),
    edit,
  );
  expect(edited.notes).toBe(edit.notes);
  const backup = (await freshEnv()).DATA_DIR;
  await run(source, ['backup', backup]);

  const [sqlite, postgres] = [await onSqlite(), await freshEnv()];
  await run(sqlite, ['restore', backup]);
  expect(await run(postgres, ['restore', backup])).toMatchObject({
    status: 0,
    out: expect.stringMatching(
      /100% \| \d+ of \d+ rows.*into PostgreSQL, and 12 files.*sign in again/s,
    ),
  });

  const copied = await rowCounts(postgres);
  expect(await rowCounts(sqlite, Object.keys(copied))).toEqual(copied);
  const answers = await answersOf(postgres);
  expect(answers).toEqual(await answersOf(sqlite));
  expect(answers.at(-2)?.body).toMatchObject({
    items: [{ notes: edit.notes }],
  });
});

test('a restore into a database in use is refused, and changes nothing', async () => {
  const postgres = await freshEnv();
  expect((await run(postgres, ['restore', RELEASED_BACKUP])).status).toBe(0);
  const again = { ...postgres, DATA_DIR: (await freshEnv()).DATA_DIR };
  expect(await run(again, ['restore', RELEASED_BACKUP])).toMatchObject({
    status: 1,
    err: expect.stringContaining('is not empty'),
  });
  expect(await readdir(again.DATA_DIR)).toEqual([]);
});

test("a dump of the last release's database counts as restored, and its upgrade in place does not", async () => {
  const [upgraded, restored] = [await freshEnv(), await freshEnv()];
  const { db } = openDatabase({
    dataDir: '',
    databaseUrl: upgraded.DATABASE_URL,
  });
  await transact(db, tx =>
    copyToPostgres(databaseFile(RELEASED_BACKUP), tx),
  ).finally(() => db.destroy());
  const input = execFileSync('pg_dump', [upgraded.DATABASE_URL!]);
  execFileSync('psql', ['--single-transaction', restored.DATABASE_URL!], {
    input,
  });

  const told = async (env: Env) =>
    (await run(env, ['set-plan', people.owner.email, 'pro'])).err;
  expect(await told(upgraded)).toBe('');
  expect(await told(restored)).toContain('sign in again');
  expect(await told(restored)).toBe('');
});
