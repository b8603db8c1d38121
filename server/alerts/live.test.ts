import { once } from 'node:events';
import { LIVE_SESSION_ENDED } from '@pestwatch/contract';
import { sql } from 'kysely';
import { afterEach, expect, test, vi } from 'vitest';
import WebSocket from 'ws';
import { testServer } from '../testing/testServer';
import type { TestServer } from '../testing/testServer';
import {
  GREETING_TIMEOUT_MS,
  HEARTBEAT_MS,
  SOCKETS_PER_ACCOUNT,
} from './liveSockets';
import { addAlarm, alertsOf, publishJob } from './testing/fixtures';

afterEach(() => void vi.useRealTimers());

async function connect(url: string, options?: WebSocket.ClientOptions) {
  const socket = new WebSocket(`${url}/api/v1/alerts/live`, options);
  const messages: string[] = [];
  socket.on('message', message => messages.push(String(message)));
  const closed = new Promise<number>(resolve => socket.on('close', resolve));
  await once(socket, 'open');

  /** Resolves once everything that the server has sent so far is in. */
  async function settle() {
    socket.ping();
    await once(socket, 'pong');
  }
  return {
    socket,
    messages,
    closed,
    settle,
    next: () => once(socket, 'message'),
  };
}

async function listenAs(
  url: string,
  { token }: { token: string },
  options?: WebSocket.ClientOptions,
) {
  const live = await connect(url, options);
  live.socket.send(JSON.stringify({ token }));
  await live.next();
  return live;
}

/** Only PostgreSQL is shared by several processes. */
const otherProcess = async (server: TestServer) =>
  server.services.engine === 'postgres' ? server.twin() : server;

test('a socket is signalled on connecting and for its own alerts, and carries no data', async () => {
  const server = await testServer();
  const { owner, resident, rival } = await server.cast();
  await addAlarm(resident);
  const url = await server.listen();
  const [near, far] = [
    await listenAs(url, resident),
    await listenAs(url, rival),
  ];

  const fetched = near.next().then(() => alertsOf(resident));
  await publishJob(owner);
  expect(await fetched).toHaveLength(1);
  await far.settle();
  expect(near.messages).toEqual(['{"type":"alerts"}', '{"type":"alerts"}']);
  expect(far.messages).toHaveLength(1);
});

test('a user on another server is signalled for a job and for news, and closed on sign-out', async () => {
  const server = await testServer();
  const { owner, resident, editor } = await server.cast();
  await addAlarm(resident);
  const live = await listenAs(
    await (await otherProcess(server)).listen(),
    resident,
  );

  await Promise.all([live.next(), publishJob(owner)]);
  await Promise.all([
    live.next(),
    editor.post('/news', { title: 'A', summary: 'B', bodyMarkdown: 'C' }),
  ]);
  await resident.post('/auth/sign-out');
  expect(await live.closed).toBe(LIVE_SESSION_ENDED);
});

test('a server that was cut off from the others signals its sockets on its return', async () => {
  const server = await testServer();
  const { owner, resident } = await server.cast();
  await addAlarm(resident);
  const twin = await otherProcess(server);
  const live = await listenAs(await twin.listen(), resident);

  const caughtUp = live.next();
  if (server.services.engine === 'postgres') {
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`.execute(
      server.db,
    );
  } else {
    twin.services.signals.send('reconnected');
  }
  await caughtUp;
  await Promise.all([live.next(), publishJob(owner)]);
  expect(live.messages).toHaveLength(3);
});

test.each([
  ['an unknown token', '{"token":"unknown"}', LIVE_SESSION_ENDED],
  ['no token', '{"token":7}', 1008],
  ['something other than JSON', 'hello', 1008],
  ['a large frame', 'x'.repeat(5000), 1009],
])('a socket that sends %s is closed unsignalled', async (_, message, code) => {
  const live = await connect(await (await testServer()).listen());
  live.socket.send(message);
  expect(await live.closed).toBe(code);
  expect(live.messages).toEqual([]);
});

test('a socket that never signs in is dropped', async () => {
  const server = await testServer();
  const url = await server.listen();
  const resident = await server.resident();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const [silent, signedIn] = [
    await connect(url),
    await listenAs(url, resident),
  ];

  vi.advanceTimersByTime(GREETING_TIMEOUT_MS);
  await silent.closed;
  await signedIn.settle();
  expect(signedIn.socket.readyState).toBe(WebSocket.OPEN);
});

test('the heartbeat drops a dead socket, and closes one whose session has expired', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const server = await testServer();
  const url = await server.listen();
  const resident = await server.resident();
  const dead = await listenAs(url, resident, { autoPong: false });
  const alive = await listenAs(url, resident);
  const beat = async () => {
    vi.advanceTimersByTime(HEARTBEAT_MS);
    await once(alive.socket, 'ping');
    await alive.settle();
  };

  await beat();
  await beat();
  expect(await dead.closed).toBe(1006);

  server.advance({ days: 91 });
  vi.advanceTimersByTime(HEARTBEAT_MS);
  expect(await alive.closed).toBe(LIVE_SESSION_ENDED);
});

test('a phone that has stopped answering does not hold up shutdown', async () => {
  const server = await testServer();
  const live = await listenAs(await server.listen(), await server.resident());
  live.socket.pause();
  vi.useFakeTimers({ toFake: ['setTimeout'] });

  await server.app.close();
  live.socket.resume();
  expect(await live.closed).not.toBe(LIVE_SESSION_ENDED);
});

test('a request that is not a WebSocket is told so', async () => {
  const reply = await (await testServer()).stranger.get('/alerts/live');
  expect(reply.status).toBe(422);
  expect(reply.error?.message).toContain('WebSocket');
});

test("an account past its live connections is told when to try again, and takes nobody else's", async () => {
  const server = await testServer();
  const url = await server.listen();
  const [greedy, other] = [await server.resident(), await server.resident()];
  const held = await Promise.all(
    Array.from({ length: SOCKETS_PER_ACCOUNT }, () => listenAs(url, greedy)),
  );

  const { socket } = await connect(url);
  socket.send(JSON.stringify({ token: greedy.token }));
  const [code, reason] = await once(socket, 'close');
  expect([code, String(reason)]).toEqual([
    1013,
    expect.stringContaining('try again in a minute'),
  ]);
  expect((await listenAs(url, other)).messages).toHaveLength(1);

  held[0]!.socket.close();
  await held[0]!.closed;
  await held[1]!.settle();
  expect((await listenAs(url, greedy)).messages).toHaveLength(1);
});
