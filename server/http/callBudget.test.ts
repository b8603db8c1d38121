import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import type { ClientRequest } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { testServer } from '../testing/testServer';
import { CALL_BUDGET } from './callBudget';
import { API_PREFIX } from './routes';

const limitedServer = () => testServer({ settings: { rateLimits: true } });

test('past its budget an account is told when to try again, and nobody else is refused', async () => {
  const server = await limitedServer();
  const [greedy, other] = [await server.resident(), await server.resident()];
  const statusesOf = async (calls: number) => {
    const replies = await Promise.all(
      Array.from({ length: calls }, () => greedy.get('/properties')),
    );
    return replies.map(reply => reply.status);
  };
  expect(new Set(await statusesOf(CALL_BUDGET.burst))).toEqual(new Set([200]));

  expect(await greedy.get('/me')).toMatchObject({
    status: 429,
    headers: { 'retry-after': '1' },
    error: {
      message: 'This account has made too many calls. Try again in 1 second.',
    },
  });
  expect((await other.get('/me')).status).toBe(200);

  server.advance({ seconds: 1 });
  expect(await statusesOf(CALL_BUDGET.perSecond + 1)).toEqual([
    ...Array(CALL_BUDGET.perSecond).fill(200),
    429,
  ]);
});

test('two stalled calls hold up only that account on that route, until one hangs up', async () => {
  const server = await limitedServer();
  const [slow, other] = [await server.resident(), await server.resident()];
  const url = `${await server.listen()}${API_PREFIX}/me`;
  async function stall(): Promise<ClientRequest> {
    const call = request(url, {
      method: 'PATCH',
      headers: {
        authorization: `Bearer ${slow.token}`,
        'content-type': 'application/json',
      },
    });
    onTestFinished(() => void call.destroy());
    call.on('error', () => {}).write('{');
    await once(server.app.server, 'request');
    return call;
  }
  const first = await stall();
  await stall();
  (await stall()).destroy();

  let answered = false;
  const waiting = slow
    .patch('/me', { name: 'Sam' })
    .finally(() => (answered = true));
  expect((await other.patch('/me', { name: 'Ana' })).status).toBe(200);
  expect((await slow.get('/me')).status).toBe(200);
  expect(answered).toBe(false);

  first.destroy();
  expect((await waiting).status).toBe(200);
});

test('a body of thousands of values is refused before they are checked', async () => {
  const owner = await (await testServer()).owner();
  const details = Object.fromEntries(
    Array.from({ length: 2000 }, (_, key) => [key, true]),
  );
  const reply = await owner.put(`/jobs/${randomUUID()}`, { details });
  expect(reply.error?.code).toBe('too_large');
});
