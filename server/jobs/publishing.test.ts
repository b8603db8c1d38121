import { randomUUID } from 'node:crypto';
import type {
  Job,
  JobConflictReply,
  Page,
  PublicJob,
} from '@pestwatch/contract';
import { expect, test, vi } from 'vitest';
import { testServer } from '../testing/testServer';
import type { Person } from '../testing/testServer';
import { plainImage } from '../files/testing/sampleFiles';
import { HOME, TERMITE_JOB, publishNew, saveDraft } from './testing/sampleJobs';

const ALARM = {
  label: 'Home',
  ...HOME,
  radiusKm: 2,
  types: ['termite'],
  alarmOn: true,
};

async function publishMany(
  member: Person,
  count: number,
  jobDate = '2027-02-01',
): Promise<Job[]> {
  const jobs: Job[] = [];
  while (jobs.length < count) jobs.push(await publishNew(member, { jobDate }));
  return jobs;
}

const alertsOf = async (person: Person) =>
  (await person.get<Page<unknown>>('/alerts')).body.items;

test('publishing sets the grid cell, and an edit moves it without new alerts', async () => {
  const { owner, resident } = await (await testServer()).cast();
  const far = { lat: -33.8688, lng: 151.2093 };
  await resident.post('/properties', { ...ALARM, ...far });
  const job = await publishNew(owner);
  expect(job).toMatchObject({
    status: 'published',
    gridLat: -27.47,
    gridLng: 153.025,
    ...HOME,
  });

  const { body } = await owner.put<Job>(`/jobs/${job.id}`, {
    ...far,
    baseVersion: job.version,
  });
  expect(body).toMatchObject({ gridLat: -33.87, gridLng: 151.21 });
  expect(body.suburb).not.toBe(job.suburb);
  expect(await alertsOf(resident)).toEqual([]);
});

test('an incomplete job is refused with what it lacks, and a published one cannot become incomplete', async () => {
  const owner = await (await testServer()).owner();
  const draft = await saveDraft(owner, {
    lat: null,
    lng: null,
    details: { colonyFound: false },
  });
  const refused = await owner.post(`/jobs/${draft.id}/publish`);
  expect(Object.keys(refused.error?.fields ?? {})).toEqual([
    'lat',
    'details.damage',
    'details.treatment',
  ]);

  const { id, version } = await publishNew(owner, { address: '' });
  const edit = await owner.put(`/jobs/${id}`, {
    baseVersion: version,
    severity: null,
  });
  expect(edit.error?.fields).toEqual({ severity: 'Choose the severity.' });
});

test('only the version that was previewed is published', async () => {
  const owner = await (await testServer()).owner();
  const path = `/jobs/${(await saveDraft(owner)).id}`;
  await owner.put(path, { baseVersion: 1, severity: 'low' });
  const { body } = await owner.post<JobConflictReply>(`${path}/publish`, {
    baseVersion: 1,
  });
  expect([body.error.code, body.job?.status]).toEqual([
    'stale_version',
    'draft',
  ]);
});

test('F1: a save, an upload and a publish that are sent twice happen once', async () => {
  const { inspector, resident } = await (await testServer()).cast();
  await resident.post('/properties', ALARM);
  const path = `/jobs/${randomUUID()}`;
  const photoPath = `${path}/attachments/${randomUUID()}`;
  const photo = await plainImage();
  for (const send of [
    () => inspector.put(path, TERMITE_JOB),
    () => inspector.upload(photoPath, photo),
    () => inspector.post(`${path}/publish`, { baseVersion: 1 }),
  ]) {
    const first = await send();
    expect(first.status).toBe(200);
    expect((await send()).body).toEqual(first.body);
  }
  const { items } = (await inspector.get<Page<Job>>('/jobs')).body;
  expect(items.map(job => job.attachments.length)).toEqual([1]);
  expect((await inspector.get('/billing')).body).toMatchObject({
    publishedThisMonth: 1,
  });
  expect(await alertsOf(resident)).toHaveLength(1);
});

test('Check 7: the 21st job of the month stays a draft, whatever was back-dated or archived', async () => {
  const { owner, inspector, resident } = await (await testServer()).cast();
  const [first] = await publishMany(owner, 20);
  await owner.post(`/jobs/${first?.id}/archive`);
  await resident.post('/properties', ALARM);

  const path = `/jobs/${(await saveDraft(inspector)).id}`;
  const refused = await inspector.post(`${path}/publish`);
  expect([refused.status, refused.error?.code]).toEqual([403, 'plan_limit']);
  expect(refused.error?.message).toContain('Ask the owner');
  expect((await owner.get<Job>(path)).body.status).toBe('draft');
  expect(await alertsOf(resident)).toEqual([]);

  await owner.post('/billing/purchase', { productId: 'pro_monthly' });
  expect((await inspector.post(`${path}/publish`)).status).toBe(200);
});

test("the allowance starts again at midnight in the business's zone", async () => {
  const server = await testServer({ now: '2027-02-28T12:59:00Z' });
  const owner = await server.owner({ timeZone: 'Australia/Sydney' });
  await publishMany(owner, 20);
  const path = `/jobs/${(await saveDraft(owner, { jobDate: '2027-02-28' })).id}/publish`;
  expect((await owner.post(path)).status).toBe(403);
  server.advance({ minutes: 1 });
  expect((await owner.post(path)).status).toBe(200);
});

test('of 10 parallel publishes at 19 jobs, through two servers, exactly one goes through', async () => {
  const server = await testServer();
  const owner = await server.owner();
  const clients = [owner, (await server.twin()).as(owner)];
  await publishMany(owner, 19);
  const drafts = await Promise.all(
    Array.from({ length: 10 }, () => saveDraft(owner)),
  );
  const replies = await Promise.all(
    drafts.map(({ id }, index) =>
      clients[index % 2]!.post(`/jobs/${id}/publish`),
    ),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([
    200,
    ...Array(9).fill(403),
  ]);
});

test('a job is not published when its alerts cannot be made', async () => {
  const server = await testServer();
  const { owner, resident } = await server.cast();
  await resident.post('/properties', ALARM);
  const path = `/jobs/${(await saveDraft(owner)).id}`;
  await server.db.schema.dropTable('alerts').execute();
  vi.spyOn(console, 'error').mockImplementationOnce(() => {});
  expect((await owner.post(`${path}/publish`)).status).toBe(500);
  expect((await owner.get<Job>(path)).body.status).toBe('draft');
});

test('filing privately needs only a type and a date, tells nobody, and is final', async () => {
  const { owner, resident } = await (await testServer()).cast();
  await resident.post('/properties', ALARM);
  const undated = await saveDraft(owner, { jobDate: null });
  expect(
    (await owner.post(`/jobs/${undated.id}/archive`)).error?.fields,
  ).toHaveProperty('jobDate');

  const { id } = await saveDraft(owner, {
    species: null,
    severity: null,
    details: {},
  });
  const filed = await owner.post<Job>(`/jobs/${id}/archive`);
  expect(filed.body).toMatchObject({
    status: 'archived',
    publishedAt: null,
    gridLat: null,
  });
  expect((await owner.post(`/jobs/${id}/archive`)).body).toEqual(filed.body);
  expect((await owner.post(`/jobs/${id}/publish`)).error?.code).toBe(
    'wrong_state',
  );
  expect((await owner.get('/billing')).body).toMatchObject({
    publishedThisMonth: 0,
  });
  expect(await alertsOf(resident)).toEqual([]);
  const nearby = await resident.get<Page<PublicJob>>(
    `/public/jobs?lat=${HOME.lat}&lng=${HOME.lng}`,
  );
  expect(nearby.body.items).toEqual([]);
});
