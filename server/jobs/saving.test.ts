import { randomUUID } from 'node:crypto';
import type {
  Catalogue,
  Job,
  JobConflictReply,
  Page,
} from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { testServer } from '../testing/testServer';
import { TERMITE_JOB, publishNew, saveDraft } from './testing/sampleJobs';

test('the catalogue lists each type with its species and fields', async () => {
  const resident = await (await testServer()).resident();
  const { types } = (await resident.get<Catalogue>('/catalogue')).body;
  expect(
    types.map(type => [type.id, type.fields.map(field => field.id)]),
  ).toEqual([
    ['general', []],
    ['termite', ['colonyFound', 'damage', 'treatment']],
  ]);
});

test('a draft comes back as it was saved, for its author and their colleagues', async () => {
  const { inspector, colleague } = await (await testServer()).cast();
  const saved = await saveDraft(inspector);
  expect(saved).toMatchObject({
    ...TERMITE_JOB,
    status: 'draft',
    version: 1,
    inspectorName: inspector.name,
    gridLat: null,
    attachments: [],
  });
  expect((await colleague.get(`/jobs/${saved.id}`)).body).toEqual(saved);
});

test('a draft may be empty, and zero is a real latitude and longitude', async () => {
  const owner = await (await testServer()).owner();
  const empty = await owner.put<Job>(`/jobs/${randomUUID()}`, {});
  expect(empty.body).toMatchObject({
    type: null,
    lat: null,
    suburb: null,
    notes: '',
  });
  expect(await publishNew(owner, { lat: 0, lng: 0 })).toMatchObject({
    lat: 0,
    lng: 0,
    gridLat: 0,
    gridLng: 0,
  });
});

test('no field sets the status, inspector or grid point', async () => {
  const { owner, inspector } = await (await testServer()).cast();
  const { body } = await inspector.put<Job>(`/jobs/${randomUUID()}`, {
    ...TERMITE_JOB,
    status: 'published',
    inspectorId: owner.id,
    gridLat: 1,
    suburb: 'Typed',
  });
  expect(body).toMatchObject({
    status: 'draft',
    inspectorId: inspector.id,
    gridLat: null,
  });
  expect(body.suburb).not.toBe('Typed');
});

test('Check 6: a job date of tomorrow is refused, beside its field', async () => {
  const owner = await (await testServer()).owner();
  const path = `/jobs/${randomUUID()}`;
  const reply = await owner.put(path, {
    ...TERMITE_JOB,
    jobDate: '2027-03-16',
  });
  expect(reply.status).toBe(422);
  expect(reply.error?.fields).toEqual({
    jobDate: 'The job date cannot be in the future.',
  });
  expect((await owner.get(path)).status).toBe(404);
});

test('an edit keeps the fields that it leaves out, and null empties one', async () => {
  const owner = await (await testServer()).owner();
  const { id } = await saveDraft(owner);
  const { body } = await owner.put<Job>(`/jobs/${id}`, {
    baseVersion: 1,
    species: 'other',
    notes: null,
  });
  expect(body).toMatchObject({
    ...TERMITE_JOB,
    species: 'other',
    notes: '',
    version: 2,
  });
});

test('a repeated edit changes nothing, and a stale one gets the stored job', async () => {
  const server = await testServer();
  const owner = await server.owner();
  const path = `/jobs/${(await saveDraft(owner)).id}`;
  const edited = await owner.put<Job>(path, { baseVersion: 1, notes: 'First' });
  server.advance({ minutes: 1 });
  expect(
    (await owner.put(path, { baseVersion: 1, notes: 'First' })).body,
  ).toEqual(edited.body);

  for (const baseVersion of [1, undefined]) {
    const stale = await owner.put<JobConflictReply>(path, {
      baseVersion,
      notes: 'Second',
    });
    expect([stale.status, stale.error?.code]).toEqual([409, 'stale_version']);
    expect(stale.body.job).toEqual(edited.body);
  }
});

test('of parallel first saves of one id, the one that is confirmed is the one stored', async () => {
  const owner = await (await testServer()).owner();
  const path = `/jobs/${randomUUID()}`;
  const replies = await Promise.all(
    ['a', 'b', 'c'].map(notes => owner.put(path, { notes })),
  );
  const confirmed = replies.filter(reply => reply.status === 200);
  expect(confirmed.map(reply => reply.body)).toEqual([
    (await owner.get(path)).body,
  ]);
});

test('of parallel edits of one version, one wins', async () => {
  const owner = await (await testServer()).owner();
  const path = `/jobs/${(await saveDraft(owner)).id}`;
  const replies = await Promise.all(
    ['a', 'b', 'c', 'd'].map(notes =>
      owner.put(path, { baseVersion: 1, notes }),
    ),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([
    200, 409, 409, 409,
  ]);
});

test("an inspector changes only their own jobs, and another business cannot take a job's id", async () => {
  const { owner, inspector, colleague, rival } = await (
    await testServer()
  ).cast();
  const path = `/jobs/${(await saveDraft(inspector)).id}`;
  const edit = { baseVersion: 1, notes: 'Changed' };
  expect((await colleague.put(path, edit)).error?.code).toBe('not_your_job');
  expect((await rival.put(path, TERMITE_JOB)).status).toBe(404);
  expect((await rival.delete(path)).status).toBe(404);
  expect((await owner.put<Job>(path, edit)).body).toMatchObject({
    notes: 'Changed',
    inspectorName: inspector.name,
  });
});

test('a deleted draft keeps nothing that was typed, and never comes back', async () => {
  const server = await testServer();
  const owner = await server.owner();
  const path = `/jobs/${(await saveDraft(owner)).id}`;
  expect((await owner.delete(path)).status).toBe(204);
  expect((await owner.delete(path)).status).toBe(204);

  expect((await owner.put(path, TERMITE_JOB)).error?.code).toBe('job_deleted');
  expect((await owner.post(`${path}/publish`)).error?.code).toBe('job_deleted');
  expect((await owner.get(path)).status).toBe(404);
  expect((await owner.get<Page<Job>>('/jobs')).body.items).toEqual([]);
  expect(
    await server.db.selectFrom('jobs').selectAll().execute(),
  ).toMatchObject([{ address: '', notes: '', lat: null, suburb: null }]);
});

test('a draft stays deleted when its first save arrives after the deletion, or with it', async () => {
  const owner = await (await testServer()).owner();
  const late = `/jobs/${randomUUID()}`;
  await owner.delete(late);
  expect((await owner.put(late, TERMITE_JOB)).error?.code).toBe('job_deleted');

  for (let round = 0; round < 10; round++) {
    const path = `/jobs/${randomUUID()}`;
    await Promise.all([
      owner.put(path, TERMITE_JOB),
      owner.delete(path),
      owner.put(path, TERMITE_JOB),
    ]);
  }
  expect((await owner.get<Page<Job>>('/jobs')).body.items).toEqual([]);
});

test('a published job cannot be deleted', async () => {
  const owner = await (await testServer()).owner();
  const { id } = await publishNew(owner);
  expect((await owner.delete(`/jobs/${id}`)).error?.code).toBe('wrong_state');
});

test('a draft can start from any one field, and keeps it when its type is chosen', async () => {
  const owner = await (await testServer()).owner();
  const { lat, lng, ...rest } = TERMITE_JOB;
  for (const [field, value] of Object.entries(rest)) {
    const path = `/jobs/${randomUUID()}`;
    expect((await owner.put(path, { [field]: value })).status).toBe(200);
    const typed = await owner.put(path, { type: 'termite', baseVersion: 1 });
    expect(typed.body).toMatchObject({ [field]: value });
  }
});
