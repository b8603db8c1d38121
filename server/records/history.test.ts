import { randomUUID } from 'node:crypto';
import type { HistoryEntry, Job, JobInput } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import {
  TERMITE_JOB,
  accepted,
  readAllPages,
  saveDraft,
} from '../jobs/testing/sampleJobs';
import { geotaggedPhoto } from '../testing/pictures';
import { testServer } from '../testing/testServer';
import type { Client } from '../testing/testServer';

async function edit(member: Client, id: string, input: JobInput) {
  const { version } = await accepted(member.get<Job>(`/jobs/${id}`));
  await accepted(member.put(`/jobs/${id}`, { ...input, baseVersion: version }));
}

const historyOf = (member: Client, id: string) =>
  readAllPages<HistoryEntry>(member, `/jobs/${id}/history?limit=2`);
const summary = (entries: HistoryEntry[]) =>
  entries.map(({ userName, changes }) => [
    userName,
    ...changes.map(({ field, from, to }) => [field, from, to]),
  ]);
const STARTED = ['Ian Inspector', ['status', null, 'draft']];

test("an owner who overwrites an inspector's notes leaves the old value, and each sitting is one entry", async () => {
  const server = await testServer();
  const { owner, inspector } = await server.cast();
  const { id } = await saveDraft(inspector, { notes: '' });
  for (const notes of ['Mud', 'Mud leads', 'Mud leads found.']) {
    server.advance({ minutes: 10 });
    await edit(inspector, id, { notes });
  }
  await edit(owner, id, { notes: 'All clear.' });
  await edit(owner, id, {
    alsoFound: ['other'],
    treatmentRecord: { product: 'Gel' },
  });
  server.advance({ minutes: 15 });
  await edit(owner, id, {
    details: { ...TERMITE_JOB.details, colonyFound: false },
    lat: -27.5,
    lng: 153,
  });
  await accepted(owner.post(`/jobs/${id}/publish`));
  await accepted(owner.post(`/jobs/${id}/publish`));

  const entries = await historyOf(inspector, id);
  expect(summary(entries)).toEqual([
    ['Olive Owner', ['status', 'draft', 'published']],
    [
      'Olive Owner',
      [
        'pin',
        expect.stringContaining('-27.4712'),
        expect.stringContaining('-27.5'),
      ],
      ['details.colonyFound', true, false],
    ],
    [
      'Olive Owner',
      ['notes', 'Mud leads found.', 'All clear.'],
      ['alsoFound', null, ['other']],
      ['treatmentRecord.product', null, 'Gel'],
    ],
    ['Ian Inspector', ['notes', null, 'Mud leads found.']],
    STARTED,
  ]);
  expect(entries[0]).toMatchObject({
    userId: owner.id,
    changedAt: '2027-03-15T02:45:00.000Z',
  });
});

test('a change that is undone in its sitting, or refused, leaves no entry', async () => {
  const { owner, inspector } = await (await testServer()).cast();
  const { id, notes } = await saveDraft(inspector);
  await edit(owner, id, { notes: 'A slip' });
  await edit(owner, id, { notes });
  expect(
    (await owner.put(`/jobs/${id}`, { notes: 'Late', baseVersion: 1 })).status,
  ).toBe(409);
  expect(summary(await historyOf(owner, id))).toEqual([STARTED]);
});

test('files are recorded once each, and a deleted account becomes a former member', async () => {
  const { owner, inspector } = await (await testServer()).cast();
  const { id } = await saveDraft(inspector);
  const path = `/jobs/${id}/attachments/${randomUUID()}`;
  const photo = await geotaggedPhoto();
  for (let repeat = 0; repeat < 2; repeat++)
    await accepted(inspector.upload(path, photo, 'wall.jpg'));
  for (let repeat = 0; repeat < 2; repeat++) await accepted(owner.delete(path));
  await accepted(inspector.delete('/me', { password: inspector.password }));

  const entries = await historyOf(owner, id);
  expect(summary(entries)).toEqual([
    ['Olive Owner', ['file', 'wall.jpg', null]],
    ['Former member', ['file', null, 'wall.jpg']],
    ['Former member', ['status', null, 'draft']],
  ]);
  expect(entries.map(entry => entry.userId)).toEqual([owner.id, null, null]);
});

test('a deleted draft takes its history and its search words with it', async () => {
  const server = await testServer();
  const owner = await server.owner();
  const { id } = await saveDraft(owner);
  await edit(owner, id, { notes: 'Changed' });
  await accepted(owner.delete(`/jobs/${id}`));

  expect((await owner.get(`/jobs/${id}/history`)).status).toBe(404);
  expect(
    await server.db.selectFrom('jobHistory').selectAll().execute(),
  ).toEqual([]);
  expect(
    await server.db.selectFrom('jobs').select('searchWords').execute(),
  ).toEqual([{ searchWords: '' }]);
});
