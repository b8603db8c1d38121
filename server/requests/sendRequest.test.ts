import { randomUUID } from 'node:crypto';
import { formatDay } from '@pestwatch/contract';
import type {
  AlertPage,
  InspectionRequest,
  Property,
  RequestPage,
} from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { HOME, movesHeardBy, requestScene } from './testing/requestScene';

test('a request reaches the business as pending, with the contact details and the place', async () => {
  const { owner, inspector, resident, send } = await requestScene();
  await resident.patch('/me', { phone: '0412 345 678' });

  const sent = await send({
    preferredDates: ['2027-03-22', '2027-03-20', '2027-03-22'],
    status: 'accepted',
  });

  expect(sent.body).toMatchObject({
    status: 'pending',
    scheduledAt: null,
    contactConsent: true,
    businessName: 'Sunny Pest Control',
    preferredDates: ['2027-03-20', '2027-03-22'],
    resident: {
      name: resident.name,
      email: resident.email,
      phone: '0412 345 678',
    },
    property: { address: HOME.address, suburb: 'Paddington', lat: HOME.lat },
  });
  expect((await owner.get('/requests')).body).toEqual({
    items: [sent.body],
    nextCursor: null,
    openCount: 1,
  });
  expect((await owner.get<AlertPage>('/alerts')).body.items).toMatchObject([
    {
      kind: 'request',
      requestId: sent.body.id,
      request: {
        status: 'pending',
        side: 'business',
        otherParty: resident.name,
      },
    },
  ]);
  expect(await movesHeardBy(inspector)).toEqual([]);
  expect(await movesHeardBy(resident)).toEqual([]);
});

test.each([false, undefined, 'true'])(
  'nothing is sent when consent is %s',
  async contactConsent => {
    const { owner, send } = await requestScene();
    const reply = await send({ contactConsent });
    expect(reply.status).toBe(422);
    expect(reply.error?.fields).toHaveProperty('contactConsent');
    expect((await owner.get<RequestPage>('/requests')).body.items).toEqual([]);
  },
);

test('only the resident and the active members of that one business see a request', async () => {
  const scene = await requestScene();
  const { body: sent } = await scene.send();
  const neighbour = await scene.server.resident('Ned Neighbour');

  for (const person of [scene.resident, scene.owner, scene.inspector])
    expect((await person.get(`/requests/${sent.id}`)).body).toEqual(sent);

  const { rival, deactivated, editor } = scene;
  for (const person of [rival, deactivated, editor, neighbour]) {
    expect((await person.get(`/requests/${sent.id}`)).status).toBe(404);
    expect((await scene.move(person, sent.id, 'declined')).status).toBe(404);
    expect((await person.get('/requests')).body).toMatchObject({
      items: [],
      openCount: 0,
    });
  }
  expect((await deactivated.get('/requests?side=business')).status).toBe(403);
});

test('a request needs a real business and the sender’s own property', async () => {
  const { server, send } = await requestScene();
  const neighbour = await server.resident();

  expect((await send({ businessId: randomUUID() })).status).toBe(404);
  const borrowed = await send({}, neighbour);
  expect(borrowed.status).toBe(404);
  expect(borrowed.error?.fields).toHaveProperty('propertyId');
});

test('the business keeps the place that was consented to when the property moves or goes', async () => {
  const { owner, resident, property, send } = await requestScene();
  const { body: sent } = await send();

  await resident.patch(`/properties/${property.id}`, {
    address: '1 New St',
    lat: -33.87,
    lng: 151.21,
  });
  expect((await owner.get(`/requests/${sent.id}`)).body).toEqual(sent);

  await resident.delete(`/properties/${property.id}`);
  expect((await owner.get(`/requests/${sent.id}`)).body).toEqual({
    ...sent,
    propertyId: null,
  });
});

test.each([
  ['Australia/Sydney', '2027-03-16', '2027-03-15'],
  ['America/Los_Angeles', '2027-03-15', '2027-03-14'],
  ['Pacific/Pago_Pago', '2027-03-15', '2027-03-14'],
])(
  'in %s, %s is today and %s has passed',
  async (timeZone, today, yesterday) => {
    const { server, send } = await requestScene();
    const { businessId } = await server.owner({ timeZone });
    server.setTime('2027-03-15T20:00:00Z');

    const late = await send({ businessId, preferredDates: [today, yesterday] });
    expect(late.status).toBe(422);
    expect(late.error?.fields?.preferredDates).toContain(
      `${formatDay(yesterday)} has passed where this company works. Choose ${formatDay(today)} or later.`,
    );
    const onTime = await send({ businessId, preferredDates: [today] });
    expect(onTime.status).toBe(200);
  },
);

test('a request sent many times with one id is made and announced once, even after its dates pass', async () => {
  const { server, owner, send } = await requestScene();
  const id = randomUUID();

  const replies = await Promise.all([1, 2, 3, 4].map(() => send({ id })));
  server.advance({ days: 10 });
  replies.push(await send({ id }));

  expect(replies.map(reply => reply.body.id)).toEqual(Array(5).fill(id));
  expect(await movesHeardBy(owner)).toEqual(['pending']);
});

test('a request sent again with changes takes them while it is pending, and says so once it is too late', async () => {
  const { owner, send, move } = await requestScene();
  const { id } = (await send()).body;
  const changes = {
    message: 'Dog in the yard.',
    preferredDates: ['2027-03-24'],
  };

  await send({ id, ...changes });
  expect((await owner.get(`/requests/${id}`)).body).toMatchObject(changes);
  expect(await movesHeardBy(owner)).toEqual(['pending']);

  await move(owner, id, 'accepted');
  expect((await send({ id, ...changes })).status).toBe(200);
  expect((await send({ id, message: 'Ring first.' })).error).toMatchObject({
    code: 'wrong_state',
    message: expect.stringContaining('without your latest changes'),
  });
  expect((await owner.get(`/requests/${id}`)).body).toMatchObject(changes);
});

test('reusing the id of someone else’s request reveals and changes nothing', async () => {
  const { server, owner, send } = await requestScene();
  const { body: sent } = await send();
  const neighbour = await server.resident();
  const { body: own } = await neighbour.post<Property>('/properties', HOME);

  const reply = await send({ id: sent.id, propertyId: own.id }, neighbour);

  expect(reply.status).toBe(422);
  expect((await owner.get(`/requests/${sent.id}`)).body).toEqual(sent);
});

test('the list pages newest first, filters by status, and counts what is open', async () => {
  const { server, owner, sendAnother, move } = await requestScene();
  const sent: InspectionRequest[] = [];
  for (const minutes of [1, 0, 0, 1, 1]) {
    server.advance({ minutes });
    sent.push((await sendAnother()).body);
  }
  await move(owner, sent[0]!.id, 'declined');
  await move(owner, sent[1]!.id, 'accepted');

  const listed: InspectionRequest[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const path: string = `/requests?limit=2&cursor=${cursor}`;
    const { body } = await owner.get<RequestPage>(path);
    listed.push(...body.items);
    cursor = body.nextCursor;
  }
  const idsOf = (list: InspectionRequest[]) => list.map(item => item.id).sort();
  expect(idsOf(listed)).toEqual(idsOf(sent));
  expect(listed.map(item => item.createdAt)).toEqual(
    sent.map(item => item.createdAt).reverse(),
  );
  expect((await owner.get('/requests?status=declined')).body).toMatchObject({
    items: [{ id: sent[0]!.id }],
    openCount: 4,
  });
});

test('an owner’s own requests are kept apart from those that their business received', async () => {
  const { owner, rival, send } = await requestScene();
  const { body: own } = await owner.post<Property>('/properties', HOME);
  const received = await send();
  const asked = await send(
    { businessId: rival.businessId, propertyId: own.id },
    owner,
  );
  const listed = async (query: string) =>
    (await owner.get<RequestPage>(`/requests${query}`)).body.items;

  expect(await listed('?side=business')).toEqual([received.body]);
  expect(await listed('?side=resident')).toEqual([asked.body]);
  expect(await listed('')).toHaveLength(2);
});
