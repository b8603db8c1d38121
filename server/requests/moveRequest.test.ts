import { requestStatus } from '@pestwatch/contract';
import type {
  AlertPage,
  InspectionRequest,
  RequestPage,
  RequestStatus,
} from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { movesHeardBy, requestScene, VISIT } from './testing/requestScene';

test('Check 8: accepting with a date notifies the resident', async () => {
  const { owner, resident, send, move } = await requestScene();
  const { id } = (await send()).body;

  const reply = await move(owner, id, 'accepted', '2027-03-21T09:00:00+10:00');

  expect(reply.body).toMatchObject({ status: 'accepted', scheduledAt: VISIT });
  expect((await resident.get<AlertPage>('/alerts')).body.items).toMatchObject([
    {
      kind: 'request',
      requestId: id,
      request: {
        status: 'accepted',
        side: 'resident',
        otherParty: 'Sunny Pest Control',
        scheduledAt: VISIT,
      },
    },
  ]);
});

test('only the listed moves change a request, and each alerts the other side once', async () => {
  const { owner, resident, sendAnother, move } = await requestScene();
  const moverOf = (to: RequestStatus) =>
    to === 'cancelled' ? resident : owner;
  const routes: Record<RequestStatus, RequestStatus[]> = {
    pending: [],
    accepted: ['accepted'],
    declined: ['declined'],
    completed: ['accepted', 'completed'],
    cancelled: ['cancelled'],
  };
  const alertCounts = async () => [
    (await movesHeardBy(owner)).length,
    (await movesHeardBy(resident)).length,
  ];

  const made: string[] = [];
  for (const from of requestStatus.options) {
    for (const to of requestStatus.options) {
      const { id } = (await sendAnother()).body;
      for (const step of routes[from]) await move(moverOf(step), id, step);
      const [byOwner = 0, byResident = 0] = await alertCounts();

      const reply = await move(moverOf(to), id, to);

      const stored = await owner.get<InspectionRequest>(`/requests/${id}`);
      const moved = stored.body.status !== from;
      const repeated = from === to && to !== 'pending';
      if (moved) made.push(`${from} to ${stored.body.status}`);
      expect(reply.status).toBe(moved || repeated ? 200 : 409);
      expect(await alertCounts()).toEqual([
        byOwner + Number(moved && to === 'cancelled'),
        byResident + Number(moved && to !== 'cancelled'),
      ]);
    }
  }
  expect(made).toEqual([
    'pending to accepted',
    'pending to declined',
    'pending to cancelled',
    'accepted to completed',
    'accepted to cancelled',
  ]);
});

test('the owner answers and the resident cancels a pending request, and nobody else does either', async () => {
  const { owner, inspector, resident, send, move } = await requestScene();
  const { body: sent } = await send();

  for (const [person, status] of [
    [resident, 'accepted'],
    [resident, 'declined'],
    [inspector, 'accepted'],
    [inspector, 'cancelled'],
    [owner, 'cancelled'],
  ] as const) {
    expect((await move(person, sent.id, status)).status).toBe(403);
  }
  expect((await owner.get(`/requests/${sent.id}`)).body).toEqual(sent);
});

test.each([
  [undefined, 'Choose the date'],
  ['2027-03-21', 'Give a date and time'],
  ['2027-03-15T11:59:00+10:00', 'has passed'],
  ['9999-12-31T23:00:00-10:00', 'too far ahead'],
])('accepting for %s is refused', async (scheduledAt, cause) => {
  const { owner, send } = await requestScene();
  const { id } = (await send()).body;

  const reply = await owner.patch(`/requests/${id}`, {
    status: 'accepted',
    scheduledAt,
  });

  expect(reply.status).toBe(422);
  expect(reply.error?.fields?.scheduledAt).toContain(cause);
});

test('a visit can be booked for the minute under way, whatever its offset', async () => {
  const { server, owner, send, move } = await requestScene();
  const { id } = (await send()).body;
  server.setTime('2027-03-15T02:00:40Z');

  const reply = await move(owner, id, 'accepted', '2027-03-14T19:00:00-07:00');

  expect(reply.body.scheduledAt).toBe('2027-03-15T02:00:00.000Z');
});

test('a late repeat of an acceptance succeeds, a new time can be set, and completing keeps the time', async () => {
  const { server, owner, send, move } = await requestScene();
  const { id } = (await send()).body;
  await move(owner, id, 'accepted');
  server.advance({ days: 10 });
  const later = '2027-04-01T00:00:00.000Z';

  expect((await move(owner, id, 'accepted')).status).toBe(200);
  expect((await move(owner, id, 'accepted', later)).status).toBe(200);
  const completed = await move(owner, id, 'completed', VISIT);
  expect(completed.body.scheduledAt).toBe(later);
});

test('when a decline and a cancellation race on two processes, one wins and one alert is made', async () => {
  const { server, owner, resident, send, move } = await requestScene();
  const twin = await server.twin();
  const rounds = 8;

  for (let round = 0; round < rounds; round++) {
    const { id } = (await send()).body;
    const replies = await Promise.all([
      move(owner, id, 'declined'),
      move(twin.as(resident), id, 'cancelled'),
    ]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
  }

  const heard = [
    ...(await movesHeardBy(owner)),
    ...(await movesHeardBy(resident)),
  ];
  expect(heard.filter(status => status !== 'pending')).toHaveLength(rounds);
});

test('after a transfer the new owner answers and is the one alerted', async () => {
  const { owner, inspector, resident, send, move } = await requestScene();
  const { id } = (await send()).body;
  await owner.post('/business/transfer', {
    userId: inspector.id,
    password: owner.password,
  });

  expect((await move(owner, id, 'accepted')).status).toBe(403);
  expect((await move(inspector, id, 'accepted')).status).toBe(200);
  await move(resident, id, 'cancelled');
  expect(await movesHeardBy(inspector)).toEqual(['cancelled']);
});

test('closing cancels the open requests, tells the resident and refuses new ones', async () => {
  const { server, owner, resident, send, move } = await requestScene();
  for (const status of ['accepted', 'declined'] as const) {
    await move(owner, (await send()).body.id, status);
    server.advance({ minutes: 1 });
  }
  await send();

  await owner.post('/business/close', { password: owner.password });

  const { body } = await resident.get<RequestPage>('/requests');
  expect(body.items.map(request => request.status)).toEqual([
    'cancelled',
    'declined',
    'cancelled',
  ]);
  expect(await movesHeardBy(resident)).toEqual([
    'accepted',
    'cancelled',
    'cancelled',
    'declined',
  ]);
  expect((await send()).error?.code).toBe('business_closed');
  expect((await owner.get<RequestPage>('/requests')).body.items).toEqual([]);
});

test('requests that race the closing are refused or cancelled, never left open', async () => {
  const { owner, resident, send } = await requestScene();
  let closed = false;
  const close = async () => {
    await owner.post('/business/close', { password: owner.password });
    closed = true;
  };
  const keepSending = async () => {
    while (!closed) expect([200, 409]).toContain((await send()).status);
  };

  await Promise.all([close(), keepSending(), keepSending()]);

  expect((await resident.get<RequestPage>('/requests')).body.openCount).toBe(0);
});
