import { randomUUID } from 'node:crypto';
import type { Job, Stats } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import {
  TERMITE_JOB,
  accepted,
  publishNew,
  saveDraft,
} from '../jobs/testing/sampleJobs';
import { testServer } from '../testing/testServer';
import type { Client } from '../testing/testServer';

const statsOf = (member: Client) => accepted(member.get<Stats>('/stats'));

test('a new business has twelve empty months and "new" growth', async () => {
  const stats = await statsOf(await (await testServer()).owner());
  expect(stats).toMatchObject({
    thisMonth: 0,
    growthPercent: null,
    averageSeverity: null,
    byType: [],
  });
  expect(stats.months).toHaveLength(12);
  expect(stats.months[0]).toEqual({ month: '2026-04', count: 0 });
});

test('Check 10: 3 jobs last month and 6 this month is growth of 100%, and then 0 is -100%', async () => {
  const server = await testServer();
  const { owner, inspector } = await server.cast();
  for (let n = 0; n < 9; n++)
    await publishNew(owner, { jobDate: n < 3 ? '2027-02-28' : '2027-03-01' });
  await saveDraft(owner);

  const stats = await statsOf(inspector);
  expect(stats).toMatchObject({
    lastMonth: 3,
    thisMonth: 6,
    growthPercent: 100,
  });
  expect(stats.months.slice(-2)).toEqual([
    { month: '2027-02', count: 3 },
    { month: '2027-03', count: 6 },
  ]);
  server.advance({ days: 20 });
  expect((await statsOf(owner)).growthPercent).toBe(-100);
});

test('F11: at 07:00 on 1 March in Sydney, 1 March saves and counts in March, and 2 March is refused', async () => {
  const server = await testServer({ now: '2027-02-28T20:00:00Z' });
  const owner = await server.owner({ timeZone: 'Australia/Sydney' });
  await publishNew(owner, { jobDate: '2027-03-01' });
  expect((await statsOf(owner)).months.at(-1)).toEqual({
    month: '2027-03',
    count: 1,
  });
  const tomorrow = await owner.put(`/jobs/${randomUUID()}`, {
    ...TERMITE_JOB,
    jobDate: '2027-03-02',
  });
  expect(tomorrow.error?.fields).toHaveProperty('jobDate');
});

test('every breakdown adds up to the chart, with rows for nothing found and for what was not recorded', async () => {
  const owner = await (await testServer()).owner();
  await publishNew(owner, { severity: 'low' });
  await publishNew(owner, { severity: 'medium' });
  const bare = await saveDraft(owner, {
    species: null,
    severity: null,
    lat: null,
    lng: null,
  });
  await owner.post(`/jobs/${bare.id}/archive`);
  const clean = await saveDraft(owner, {
    species: null,
    severity: null,
    nothingFound: true,
  });
  await owner.post(`/jobs/${clean.id}/archive`);
  expect(await statsOf(owner)).toMatchObject({
    thisMonth: 4,
    averageSeverity: 1.5,
    byType: [{ type: 'termite', count: 4 }],
    bySpecies: [
      { species: 'not-identified', count: 2 },
      { species: 'not-recorded', count: 1 },
      { species: 'nothing-found', count: 1 },
    ],
    topSuburbs: [{ count: 3 }, { suburb: 'Not recorded', count: 1 }],
  });
});

test('the suburbs after the top ten share one row', async () => {
  const owner = await (await testServer()).owner();
  for (let step = 0; step < 12; step++)
    await publishNew(owner, { lat: -27.5 - step / 2, lng: 150 });
  const { topSuburbs } = await statsOf(owner);
  expect(topSuburbs.slice(10)).toEqual([{ suburb: 'Other suburbs', count: 2 }]);
});

test('the jobs of deleted accounts stay, as those of one former member', async () => {
  const { owner, inspector, colleague } = await (await testServer()).cast();
  const { id, version } = await publishNew(inspector);
  await publishNew(colleague);
  for (const leaver of [inspector, colleague])
    await accepted(leaver.delete('/me', { password: leaver.password }));

  const edited = await owner.put<Job>(`/jobs/${id}`, {
    baseVersion: version,
    jobDate: '2027-01-05',
  });
  expect(edited.body).toMatchObject({ inspectorId: null, inspectorName: null });
  expect((await statsOf(owner)).byInspector).toEqual([
    { inspectorId: null, name: null, count: 2 },
  ]);
});
