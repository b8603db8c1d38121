import type { AlertPage } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { addAlarm, alertsOf, publishJob, street } from './testing/fixtures';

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

test('people who ask at the same moment each get the answer that they get alone', async () => {
  const { server, inspector, colleague, resident, rival, editor } =
    await street();
  await addAlarm(resident, { label: 'Shed' });
  await addAlarm(rival, { label: 'Depot' });
  await publishJob(inspector);
  await rival.post('/alerts/read');
  server.advance({ hours: 1 });
  await publishJob(inspector);
  await editor.post('/news', {
    title: 'Swarm season',
    summary: 'Soon',
    bodyMarkdown: 'Text',
  });

  const { nextCursor } = (await resident.get<AlertPage>('/alerts?limit=2'))
    .body;
  const queries = [
    '',
    'limit=1',
    'unread=true',
    'unread=false',
    'since=2027-03-15T03:00:00Z',
    `cursor=${nextCursor}`,
  ];
  const asks = queries.flatMap(query =>
    [resident, rival, colleague, editor].map(
      person => async () =>
        (await person.get<AlertPage>(`/alerts?${query}`)).body,
    ),
  );
  const alone: AlertPage[] = [];
  for (const ask of asks) alone.push(await ask());

  expect(
    alone.slice(0, 4).map(page => [page.items.length, page.unreadCount]),
  ).toEqual([
    [5, 5],
    [3, 2],
    [1, 1],
    [0, 0],
  ]);
  expect(await Promise.all(asks.map(ask => ask()))).toEqual(alone);
});
