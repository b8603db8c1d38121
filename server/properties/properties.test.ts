import { randomUUID } from 'node:crypto';
import type { Page, Property } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { HOME_ALARM, addAlarm } from '../alerts/testing/fixtures';
import { testServer } from '../testing/testServer';

test('a property is added, changed field by field and deleted', async () => {
  const resident = await (await testServer()).resident();
  const added = await addAlarm(resident, {
    label: '  Mum’s <flat> ',
    address: '1 Sample St',
    types: ['Termite', 'general', 'termite'],
  });
  expect(added).toEqual({
    ...HOME_ALARM,
    id: added.id,
    userId: resident.id,
    label: 'Mum’s <flat>',
    address: '1 Sample St',
    types: ['termite', 'general'],
  });

  const change = { alarmOn: false, lat: 0, radiusKm: 0.5 };
  const changed = await resident.patch(`/properties/${added.id}`, change);
  expect(changed.body).toEqual({ ...added, ...change });
  expect((await resident.get('/properties')).body).toEqual({
    items: [changed.body],
    nextCursor: null,
  });

  expect((await resident.delete(`/properties/${added.id}`)).status).toBe(204);
  expect((await resident.get('/properties')).body).toMatchObject({ items: [] });
});

test.each([
  ['label', ' '],
  ['lat', 91],
  ['lng', '153'],
  ['radiusKm', 3],
  ['types', []],
  ['types', ['termite', 'dragon']],
  ['alarmOn', 'yes'],
])('%s of %j is refused beside its field', async (field, value) => {
  const resident = await (await testServer()).resident();
  const { id } = await addAlarm(resident);
  for (const reply of [
    await resident.post('/properties', { ...HOME_ALARM, [field]: value }),
    await resident.patch(`/properties/${id}`, { [field]: value }),
  ]) {
    expect(reply.status).toBe(422);
    expect(Object.keys(reply.error?.fields ?? {})).toEqual([field]);
  }
});

test('of 30 parallel additions, exactly 20 succeed', async () => {
  const server = await testServer();
  const resident = await server.resident();
  const clients = [resident, (await server.twin()).as(resident)];
  const replies = await Promise.all(
    Array.from({ length: 30 }, (_, n) =>
      clients[n % 2]!.post('/properties', HOME_ALARM),
    ),
  );
  expect(replies.flatMap(reply => reply.error?.code ?? [])).toEqual(
    Array(10).fill('too_many_properties'),
  );
  const { body } = await resident.get<Page<Property>>('/properties');
  expect(body.items).toHaveLength(20);
});

test('a repeat with the same id makes no second property, even at the limit', async () => {
  const resident = await (await testServer()).resident();
  for (let n = 0; n < 19; n++) await addAlarm(resident);
  const id = randomUUID();
  const first = await addAlarm(resident, { id });
  expect(await addAlarm(resident, { id })).toEqual(first);
  const { body } = await resident.get<Page<Property>>('/properties');
  expect(body.items).toHaveLength(20);
});

test('nobody reads, changes or takes over another’s property', async () => {
  const server = await testServer();
  const [resident, other] = [await server.resident(), await server.resident()];
  const home = await addAlarm(resident);
  const path = `/properties/${home.id}`;

  expect((await other.patch(path, { label: 'Mine' })).status).toBe(404);
  expect((await other.delete(path)).status).toBe(404);
  expect(
    (await other.post('/properties', { ...home, label: 'Mine' })).status,
  ).toBe(404);
  expect((await other.get('/properties')).body).toMatchObject({ items: [] });
  expect((await resident.get('/properties')).body).toMatchObject({
    items: [home],
  });
});

test('properties come oldest first, a page at a time', async () => {
  const server = await testServer();
  const resident = await server.resident();
  for (const label of ['C', 'A', 'B']) {
    await addAlarm(resident, { label });
    server.advance({ minutes: 1 });
  }
  const first = await resident.get<Page<Property>>('/properties?limit=2');
  const second = await resident.get<Page<Property>>(
    `/properties?limit=2&cursor=${first.body.nextCursor}`,
  );
  expect(
    [...first.body.items, ...second.body.items].map(item => item.label),
  ).toEqual(['C', 'A', 'B']);
  expect(second.body.nextCursor).toBeNull();
});
