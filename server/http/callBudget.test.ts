import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import type { ClientRequest } from 'node:http';
import { PassThrough } from 'node:stream';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { testServer } from '../testing/testServer';
import { CALL_BUDGET, limitCalls } from './callBudget';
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

test('calls that stall on a dead link give up their turns, and still finish if it comes back', async () => {
  const server = await limitedServer();
  const slow = await server.resident();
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

  expect((await slow.patch('/me', { name: 'Sam' })).status).toBe(200);

  const [reply] = await once(first.end('"name":"Ana"}'), 'response');
  expect(reply.statusCode).toBe(200);
});

test('two downloads that never end do not block a third', async () => {
  const app = Fastify({ forceCloseConnections: true });
  onTestFinished(() => app.close());
  limitCalls(app, () => new Date());
  app.get('/file', { config: { access: 'anyone' } }, (_request, reply) => {
    const file = new PassThrough();
    file.write('start');
    return reply.send(file);
  });
  const url = `${await app.listen({ host: '127.0.0.1', port: 0 })}/file`;
  for (let n = 0; n < 3; n++) expect((await fetch(url)).status).toBe(200);
});

test('a body of thousands of values is refused before they are checked', async () => {
  const owner = await (await testServer()).owner();
  const details = Object.fromEntries(
    Array.from({ length: 2000 }, (_, key) => [key, true]),
  );
  const reply = await owner.put(`/jobs/${randomUUID()}`, { details });
  expect(reply.error?.code).toBe('too_large');
});
