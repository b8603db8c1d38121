import { gridPoint } from '@pestwatch/contract';
import type { Article } from '@pestwatch/contract';
import { describe, expect, test } from 'vitest';
import {
  GENERAL,
  HOME,
  addAlarm,
  alertsOf,
  draftJob,
  kmNorth,
  publishJob,
  street,
} from './testing/fixtures';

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
          company: {
            id: inspector.businessId,
            name: 'Sunny Pest Control',
            closed: false,
          },
        },
        propertyId: home.id,
        propertyLabel: 'Home',
        distanceKm: 1,
        corrected: false,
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

  test('gives no distance once the property has been moved far away', async () => {
    const { inspector, resident, home } = await street();
    await resident.patch(`/properties/${home.id}`, { radiusKm: 10 });
    await publishJob(inspector, kmNorth(HOME, 9.99));
    expect(await alertsOf(resident)).toMatchObject([{ distanceKm: 10 }]);

    await resident.patch(`/properties/${home.id}`, kmNorth(HOME, 700));
    expect(await alertsOf(resident)).toMatchObject([
      { distanceKm: null, withdrawn: false },
    ]);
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

test('an alarm a vanishing distance from the equator does not stop a publish there', async () => {
  const { owner, resident } = await street();
  await addAlarm(resident, { lat: 1e-200, lng: 5e-324 });
  await publishJob(owner, { lat: 0, lng: 0 });
  expect(await alertsOf(resident)).toHaveLength(1);
});
