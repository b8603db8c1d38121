import { setTimeout as sleep } from 'node:timers/promises';
import { gridPoint } from '@pestwatch/contract';
import type {
  AlertPage,
  Article,
  InspectionRequest,
} from '@pestwatch/contract';
import { describe, expect, test } from 'vitest';
import { transact } from '../db/transaction';
import { testServer } from '../testing/testServer';
import { createInfestationAlerts } from './createAlerts';
import {
  GENERAL,
  HOME,
  addAlarm,
  alertsOf,
  draftJob,
  kmNorth,
  publishJob,
} from './testing/fixtures';

async function street() {
  const server = await testServer();
  const cast = await server.cast();
  return { server, ...cast, home: await addAlarm(cast.resident) };
}

describe('publishing a job', () => {
  test('Check 4: alerts a 2 km termite alarm 1.2 km away, with only what is public', async () => {
    const { inspector, resident, home } = await street();
    const job = await publishJob(inspector);
    const cell = gridPoint(kmNorth(HOME, 1.2));

    const alerts = await alertsOf(resident);
    expect(alerts).toEqual([
      {
        id: expect.any(String),
        userId: resident.id,
        kind: 'infestation',
        read: false,
        withdrawn: false,
        createdAt: '2027-03-15T02:00:00.000Z',
        jobId: job.id,
        job: {
          id: job.id,
          type: 'termite',
          species: job.species,
          severity: 'high',
          jobDate: job.jobDate,
          gridLat: cell.lat,
          gridLng: cell.lng,
          suburb: job.suburb,
          company: { id: inspector.businessId, name: 'Sunny Pest Control' },
        },
        propertyId: home.id,
        propertyLabel: 'Home',
        distanceKm: 1,
        requestId: null,
        request: null,
        articleId: null,
        articleTitle: null,
      },
    ]);
    expect((await resident.get(`/alerts/${alerts[0]!.id}`)).body).toEqual(
      alerts[0],
    );
  });

  test('Check 5: alerts nobody for another type, or from 3 km away', async () => {
    const { inspector, resident } = await street();
    await publishJob(inspector, GENERAL);
    await publishJob(inspector, kmNorth(HOME, 3));
    expect(await alertsOf(resident)).toEqual([]);
  });

  test('spares the owner and the job’s inspector, whoever publishes, but not a colleague', async () => {
    const { owner, inspector, colleague, rival } = await street();
    const people = [owner, inspector, colleague, rival];
    for (const person of people) await addAlarm(person);
    await owner.post(`/jobs/${(await draftJob(inspector)).id}/publish`);

    const lists = await Promise.all(people.map(person => alertsOf(person)));
    expect(lists.map(list => list.length)).toEqual([0, 0, 1, 1]);
  });

  test('F14: alerts each property once, through repeats and edits', async () => {
    const { inspector, resident, home } = await street();
    const shed = await addAlarm(resident, { label: 'Shed' });
    const { id } = await draftJob(inspector);
    await Promise.all(
      [1, 2, 3].map(() => inspector.post(`/jobs/${id}/publish`)),
    );
    await addAlarm(resident, { label: 'Added later' });
    const { body } = await inspector.get<{ version: number }>(`/jobs/${id}`);
    const edit = await inspector.put(`/jobs/${id}`, {
      ...HOME,
      baseVersion: body.version,
    });
    expect(edit.status).toBe(200);

    const alerts = await alertsOf(resident);
    expect(alerts.map(alert => alert.propertyId).sort()).toEqual(
      [home.id, shed.id].sort(),
    );
  });

  test('matches an alarm as it is now, and never an old job', async () => {
    const { inspector, resident, home } = await street();
    const far = kmNorth(HOME, 30);
    const change = (fields: object) =>
      resident.patch(`/properties/${home.id}`, fields);

    await publishJob(inspector, far);
    await change({ ...kmNorth(far, 4), alarmOn: false });
    await change({ radiusKm: 5 });
    await publishJob(inspector, far);
    await change({ alarmOn: true });
    expect(await alertsOf(resident)).toEqual([]);

    const job = await publishJob(inspector, far);
    expect(await alertsOf(resident)).toMatchObject([{ jobId: job.id }]);
  });

  test('gives two jobs at opposite corners of one cell the same distance', async () => {
    const { inspector, resident } = await street();
    await publishJob(inspector, { lat: -27.4524, lng: 153.0024 });
    await publishJob(inspector, { lat: -27.4476, lng: 152.9976 });
    expect((await alertsOf(resident)).map(alert => alert.distanceKm)).toEqual([
      1, 1,
    ]);
  });
});

test.each(['archived', 'hidden'])(
  'F15: the alert of a job since %s is withdrawn and tells nothing of it',
  async status => {
    const { inspector, editor, resident } = await street();
    const { id } = await publishJob(inspector);
    await (status === 'archived'
      ? inspector.post(`/jobs/${id}/archive`)
      : editor.post(`/moderation/jobs/${id}/hide`, { reason: 'Not real' }));

    expect(await alertsOf(resident)).toMatchObject([
      { withdrawn: true, job: null, distanceKm: null, propertyLabel: 'Home' },
    ]);
  },
);

test('alerts come newest first in pages, and filter by date and by unread', async () => {
  const { server, inspector, resident } = await street();
  await addAlarm(resident, { label: 'Shed' });
  for (let n = 0; n < 3; n++) {
    await publishJob(inspector);
    server.advance({ hours: 1 });
  }
  const all = await alertsOf(resident);
  expect(all.map(alert => alert.createdAt.slice(11, 13)).join()).toBe(
    '04,04,03,03,02,02',
  );

  const first = await resident.get<AlertPage>('/alerts?limit=3');
  const rest = await alertsOf(resident, `?cursor=${first.body.nextCursor}`);
  expect([...first.body.items, ...rest]).toEqual(all);
  expect(
    await alertsOf(resident, '?since=2027-03-15T13:00:00%2B10:00'),
  ).toEqual(all.slice(0, 4));

  await resident.post('/alerts/read', { ids: [all[0]!.id] });
  expect(await alertsOf(resident, '?unread=true')).toEqual(all.slice(1));
  expect(await alertsOf(resident, '?unread=false')).toEqual([
    { ...all[0], read: true },
  ]);
  expect(
    (await resident.get('/alerts?since=2030-01-01T00:00:00Z')).body,
  ).toEqual({ items: [], nextCursor: null, unreadCount: 5 });
});

test('people read and mark only their own alerts', async () => {
  const { inspector, resident, rival } = await street();
  await addAlarm(rival);
  await publishJob(inspector);
  const [alert] = await alertsOf(resident);

  expect((await rival.get(`/alerts/${alert!.id}`)).status).toBe(404);
  await rival.post('/alerts/read', { ids: [alert!.id] });
  await resident.post('/alerts/read', { ids: [] });
  expect((await rival.post('/alerts/read')).status).toBe(204);

  expect((await rival.get('/alerts')).body).toMatchObject({ unreadCount: 0 });
  expect((await resident.get('/alerts')).body).toMatchObject({
    unreadCount: 1,
  });
});

test('an article alerts every user but its author', async () => {
  const { editor, resident, owner, deactivated } = await street();
  const { body } = await editor.post<Article>('/news', {
    title: 'Swarm season',
    summary: 'Soon',
    bodyMarkdown: 'Text',
  });

  for (const reader of [resident, owner, deactivated]) {
    expect(await alertsOf(reader)).toMatchObject([
      {
        kind: 'news',
        articleId: body.id,
        articleTitle: 'Swarm season',
        withdrawn: false,
      },
    ]);
  }
  expect(await alertsOf(editor)).toEqual([]);
});

test('deleting an account removes its alerts, and those that name it to a business', async () => {
  const { server, owner, resident, home } = await street();
  await publishJob(owner);
  const { body } = await resident.post<InspectionRequest>('/requests', {
    businessId: owner.businessId,
    propertyId: home.id,
    preferredDates: ['2027-03-20'],
    contactConsent: true,
  });
  expect(await alertsOf(owner)).toMatchObject([
    {
      kind: 'request',
      requestId: body.id,
      request: {
        status: 'pending',
        side: 'business',
        otherParty: resident.name,
      },
    },
  ]);

  await resident.delete('/me', { password: resident.password });
  expect(await server.db.selectFrom('alerts').selectAll().execute()).toEqual(
    [],
  );
});

test.each(['properties', 'users'] as const)(
  'a deletion from %s during a publish takes its new alert too',
  async table => {
    const { server, inspector, resident, home } = await street();
    const job = await draftJob(inspector);

    let deletion: Promise<unknown> | undefined;
    await transact(server.db, async tx => {
      await createInfestationAlerts(tx, server.services, {
        ...job,
        ...HOME,
        type: 'termite',
      });
      deletion = server.db
        .deleteFrom(table)
        .where('id', 'in', [home.id, resident.id])
        .execute();
      // Time for the deletion to start waiting for this transaction.
      await sleep(200);
    });

    await deletion;
    expect(await server.db.selectFrom('alerts').selectAll().execute()).toEqual(
      [],
    );
  },
);

test.each(['properties', 'users'] as const)(
  'a publish survives a deletion from %s that commits during it',
  async table => {
    const { server, inspector, resident, rival, home } = await street();
    await addAlarm(rival);
    const { id } = await draftJob(inspector);

    const deletion = await server.db.startTransaction().execute();
    await deletion
      .deleteFrom(table)
      .where('id', 'in', [home.id, resident.id])
      .execute();
    const publishing = inspector.post(`/jobs/${id}/publish`);
    // Time for the publish to reach the row that the deletion holds.
    await sleep(200);
    await deletion.commit().execute();

    expect((await publishing).status).toBe(200);
    expect(
      await server.db.selectFrom('alerts').select('userId').execute(),
    ).toEqual([{ userId: rival.id }]);
  },
);

test('a former owner who is deactivated keeps no alert that names a resident', async () => {
  const { owner, inspector, resident, home } = await street();
  await resident.post('/requests', {
    businessId: owner.businessId,
    propertyId: home.id,
    preferredDates: ['2027-03-20'],
    contactConsent: true,
  });
  await owner.post('/business/transfer', { userId: inspector.id });
  expect(await alertsOf(owner)).toHaveLength(1);
  await inspector.patch(`/team/${owner.id}`, { status: 'deactivated' });
  expect(await alertsOf(owner)).toEqual([]);
});

test('an alarm a vanishing distance from the equator does not stop a publish there', async () => {
  const { owner, resident } = await street();
  await addAlarm(resident, { lat: 1e-200, lng: 5e-324 });
  await publishJob(owner, { lat: 0, lng: 0 });
  expect(await alertsOf(resident)).toHaveLength(1);
});
