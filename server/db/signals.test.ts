import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { times } from '../testing/replies';
import { testServer } from '../testing/testServer';
import type { Signals, Topic } from './signals';

const SOON = { timeout: 20_000 };

function record(signals: Signals, topic: Topic): string[][] {
  const heard: string[][] = [];
  signals.listen(topic, keys => heard.push(keys));
  return heard;
}

test('a signal reaches its own process once, until the listener leaves', async () => {
  const { signals } = (await testServer()).services;
  const heard: string[][] = [];
  const leave = signals.listen('usersAlerted', keys => heard.push(keys));
  signals.send('usersAlerted', ['a']);
  signals.send('sessionsEnded', ['b']);
  leave();
  signals.send('usersAlerted', ['c']);
  expect(heard).toEqual([['a']]);
});

// SQLite serves one process, so these exist only in the run on PostgreSQL.
if (process.env.TEST_DATABASE_URL) {
  test('a signal far over the size of a notification reaches another process whole', async () => {
    const server = await testServer();
    const here = record(server.services.signals, 'usersAlerted');
    const there = record(
      (await server.twin()).services.signals,
      'usersAlerted',
    );
    const ids = times(2501, () => randomUUID());
    server.services.signals.send('usersAlerted', ids);
    await expect.poll(() => there.flat(), SOON).toEqual(ids);
    expect(here).toEqual([ids]);
  });

  test('after its connections are cut, a process says that it reconnected and hears signals again', async () => {
    const server = await testServer();
    const twin = await server.twin();
    const reconnections = record(twin.services.signals, 'reconnected');
    const heard = record(twin.services.signals, 'everyoneAlerted');
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
              where datname = current_database() and pid <> pg_backend_pid()`.execute(
      server.db,
    );

    await expect.poll(() => reconnections, SOON).toHaveLength(1);
    server.services.signals.send('everyoneAlerted');
    await expect.poll(() => heard, SOON).toEqual([[]]);
    expect((await twin.stranger.get('/health')).status).toBe(200);
  });
}
