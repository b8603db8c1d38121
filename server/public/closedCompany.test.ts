import type { AlertPage, Page, PublicJob } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { HOME, publishNew } from '../jobs/testing/sampleJobs';
import { testServer } from '../testing/testServer';

test('a report says whether its company has closed, in a search, alone and in an alert', async () => {
  const server = await testServer();
  const [owner, resident] = [await server.owner(), await server.resident()];
  await resident.post('/properties', {
    label: 'Home',
    ...HOME,
    radiusKm: 2,
    types: ['termite'],
    alarmOn: true,
  });
  const { id } = await publishNew(owner);
  const search = `/public/jobs?lat=${HOME.lat}&lng=${HOME.lng}`;
  const closedInEach = async () =>
    [
      (await resident.get<Page<PublicJob>>(search)).body.items[0],
      (await resident.get<PublicJob>(`/public/jobs/${id}`)).body,
      (await resident.get<AlertPage>('/alerts')).body.items[0]?.job,
    ].map(job => job?.company.closed);
  expect(await closedInEach()).toEqual([false, false, false]);

  await owner.post('/business/close', { password: owner.password });

  expect(await closedInEach()).toEqual([true, true, true]);
});
