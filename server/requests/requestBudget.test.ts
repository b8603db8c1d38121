import { LIMITS } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { movesHeardBy, requestScene } from './testing/requestScene';

test('a second pending request for one property and company leads to the first, also when they race', async () => {
  const { server, owner, rival, resident, input, send, move } =
    await requestScene();
  const twin = (await server.twin()).as(resident);

  const replies = await Promise.all([
    send(),
    twin.post<{ id: string }>('/requests', input),
    send(),
  ]);

  const [first, ...others] = replies.sort((a, b) => a.status - b.status);
  const refusal = {
    requestId: first!.body.id,
    error: { code: 'request_pending' },
  };
  expect(others.map(reply => reply.body)).toMatchObject([refusal, refusal]);
  expect(await movesHeardBy(owner)).toEqual(['pending']);
  expect((await send({ businessId: rival.businessId })).status).toBe(200);
  await move(owner, first!.body.id, 'accepted');
  expect((await send()).status).toBe(200);
});

test('an account’s open requests are limited, across companies and processes, until one ends', async () => {
  const { server, owner, rival, resident, input, send, move } =
    await requestScene();
  let id = '';
  for (let open = 1; open < LIMITS.openRequestsPerUser; open++) {
    ({ id } = (await send()).body);
    await move(owner, id, 'accepted');
  }
  const twin = (await server.twin()).as(resident);
  const sendBoth = () =>
    Promise.all([
      send(),
      twin.post('/requests', { ...input, businessId: rival.businessId }),
    ]);
  const codes = async () =>
    (await sendBoth()).map(reply => reply.error?.code ?? 'sent').sort();

  expect(await codes()).toEqual(['sent', 'too_many_open_requests']);
  await move(owner, id, 'completed');
  expect(await codes()).toEqual(['request_pending', 'sent']);
});

test('sending and cancelling over and over stops for the day, and the answer says until when', async () => {
  const { server, resident, send, move } = await requestScene();
  for (let sent = 0; sent < LIMITS.requestsPerDay; sent++)
    await move(resident, (await send()).body.id, 'cancelled');
  server.advance({ hours: 21 });

  const refused = await send();

  expect([refused.status, refused.headers['retry-after']]).toEqual([
    429,
    '10800',
  ]);
  expect(refused.error?.message).toContain('Try again in 3 hours');
  server.advance({ hours: 3 });
  expect((await send()).status).toBe(200);
});
