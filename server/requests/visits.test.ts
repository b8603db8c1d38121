import type { AlertPage, InspectionRequest } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import type { Person } from '../testing/people';
import { HOME, requestScene, VISIT } from './testing/requestScene';

const LATER = '2027-03-22T04:30:00.000Z';

async function bookedVisit() {
  const scene = await requestScene();
  const { id } = (await scene.send()).body;
  await scene.move(scene.owner, id, 'accepted');
  scene.server.advance({ minutes: 1 });
  return { ...scene, id, path: `/requests/${id}` };
}

const alertsOf = async (person: Person, query = '') =>
  (await person.get<AlertPage>(`/alerts${query}`)).body.items.filter(
    alert => alert.kind === 'request',
  );

test('the owner changes a visit’s time with a note, and the resident is alerted once, by the business’s clock', async () => {
  const { owner, resident, path } = await bookedVisit();
  const change = {
    status: 'accepted',
    scheduledAt: LATER,
    note: 'Van is in the shop.',
  };

  for (let tries = 0; tries < 2; tries++)
    expect(
      (await owner.patch(path, { ...change, baseVersion: 2 })).status,
    ).toBe(200);

  const timeZone = 'Australia/Brisbane';
  expect((await resident.get(path)).body).toMatchObject({
    ...change,
    timeZone,
    version: 3,
  });
  expect(await alertsOf(resident)).toMatchObject([
    { read: false, request: { ...change, timeZone, rescheduled: true } },
    { read: true, request: { scheduledAt: VISIT, rescheduled: false } },
  ]);
});

test('the owner cancels a visit with a note, and an inspector cannot', async () => {
  const { owner, inspector, resident, path } = await bookedVisit();
  const change = { status: 'cancelled', note: 'We are flooded in.' };

  expect((await inspector.patch(path, change)).status).toBe(403);
  await owner.patch(path, change);

  expect(await alertsOf(resident, '?unread=true')).toMatchObject([
    { request: { ...change, side: 'resident' } },
  ]);
});

test('a note that nobody would get is refused, when the other side cancelled first', async () => {
  const { owner, resident, path } = await bookedVisit();
  await resident.patch(path, { status: 'cancelled' });

  const reply = await owner.patch(path, {
    status: 'cancelled',
    note: 'Sorry.',
  });

  expect(reply.error?.message).toBe('This request has already been cancelled.');
});

test('a move from a screen that shows an older request does nothing', async () => {
  const { owner, resident, send, move } = await requestScene();
  const { id, version } = (await send()).body;
  const path = `/requests/${id}`;
  const stale = { scheduledAt: LATER, baseVersion: version };

  await send({ id, preferredDates: ['2027-03-25'] });
  const replies = [
    await owner.patch(path, { ...stale, status: 'accepted' }),
    await owner.patch(path, { ...stale, status: 'declined' }),
  ];
  const { body: booked } = await move(owner, id, 'accepted');
  stale.baseVersion++;
  replies.push(
    await owner.patch(path, { ...stale, status: 'accepted' }),
    await resident.patch(path, { ...stale, status: 'cancelled' }),
  );

  expect(replies.map(reply => reply.error?.code)).toEqual(
    Array(4).fill('stale_version'),
  );
  expect((await owner.get<InspectionRequest>(path)).body).toEqual(booked);
});

test('a move marks the request’s earlier alerts read, and they say how it now stands', async () => {
  const { owner, resident, path } = await bookedVisit();
  expect(await alertsOf(owner, '?unread=true')).toEqual([]);

  await resident.patch(path, { status: 'cancelled' });

  expect(await alertsOf(resident)).toMatchObject([
    { read: true, request: { status: 'accepted', currentStatus: 'cancelled' } },
  ]);
});

test('deleting the resident’s account removes their requests, and tells the business that the open one is off, without their details', async () => {
  const { owner, resident, send, move } = await bookedVisit();
  await move(owner, (await send()).body.id, 'declined');

  await resident.delete('/me', { password: resident.password });

  expect((await owner.get('/requests')).body).toMatchObject({
    items: [],
    openCount: 0,
  });
  const alerts = await alertsOf(owner);
  expect(alerts).toMatchObject([
    {
      read: false,
      requestId: null,
      request: { status: 'cancelled', side: 'business', scheduledAt: VISIT },
    },
  ]);
  for (const detail of [resident.name, resident.id, HOME.address])
    expect(JSON.stringify(alerts)).not.toContain(detail);
});

test('a phone number given with a request reaches that company only', async () => {
  const { rival, resident, send } = await requestScene();

  const { body: sent } = await send({ phone: '0412 345 678' });
  const { body: other } = await send({ businessId: rival.businessId });

  expect([sent.resident.phone, other.resident.phone]).toEqual([
    '0412 345 678',
    null,
  ]);
  expect((await resident.get('/me')).body).toMatchObject({
    user: { phone: null },
  });
});

test('closing a business tells the resident which visit is off, in place of the alert that booked it', async () => {
  const { owner, resident, id } = await bookedVisit();

  await owner.post('/business/close', { password: owner.password });

  expect(await alertsOf(resident, '?unread=true')).toMatchObject([
    {
      requestId: id,
      request: {
        status: 'cancelled',
        side: 'resident',
        otherParty: 'Sunny Pest Control',
        scheduledAt: VISIT,
        timeZone: 'Australia/Brisbane',
      },
    },
  ]);
});
