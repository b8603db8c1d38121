import { randomUUID } from 'node:crypto';
import type { Job } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { testServer } from '../testing/testServer';
import { publishNew, saveDraft, TERMITE_JOB } from './testing/sampleJobs';

const RECORD = {
  client: 'Nguyễn, 0412 345 678',
  alsoFound: ['roof-rat', 'other'],
  otherSpecies: 'Slater',
  treatmentRecord: { product: 'Termidor', advice: 'Leave the stations shut.' },
  followUpOf: randomUUID(),
};

const NOTHING_FOUND = { nothingFound: true, species: null, severity: null };

test('a save with only the first release’s fields keeps the rest, even across a change of type', async () => {
  const owner = await (await testServer()).owner();
  const { id, version } = await publishNew(owner, RECORD);
  const { severity, jobDate, address, lat, lng, notes } = TERMITE_JOB;
  const { body } = await owner.put<Job>(`/jobs/${id}`, {
    ...{ type: 'general', species: 'norway-rat', details: {} },
    ...{ severity, jobDate, address, lat, lng, notes },
    baseVersion: version,
  });
  expect(body).toMatchObject({ ...RECORD, species: 'norway-rat' });
});

test('a job on which nothing was found is filed privately, and never published', async () => {
  const owner = await (await testServer()).owner();
  const path = `/jobs/${(await saveDraft(owner, NOTHING_FOUND)).id}`;
  expect((await owner.post(`${path}/publish`)).error?.fields).toEqual({
    nothingFound: 'A job on which nothing was found cannot be public.',
  });
  expect((await owner.post(`${path}/archive`)).body).toMatchObject({
    nothingFound: true,
    status: 'archived',
  });
});

test('naming a species replaces Nothing found', async () => {
  const owner = await (await testServer()).owner();
  const { id, version } = await saveDraft(owner, NOTHING_FOUND);
  const edit = { species: 'other', baseVersion: version };
  expect((await owner.put(`/jobs/${id}`, edit)).body).toMatchObject({
    nothingFound: false,
  });
});

test.each([
  ['nothingFound', { nothingFound: true }],
  ['alsoFound', { alsoFound: ['dragon'] }],
  ['treatmentRecord.price', { treatmentRecord: { price: '90' } }],
  ['client', { client: 'x'.repeat(201) }],
  ['followUpOf', { followUpOf: 'last week' }],
])('a bad %s is refused under its own name', async (path, fields) => {
  const owner = await (await testServer()).owner();
  const reply = await owner.put(`/jobs/${randomUUID()}`, {
    ...TERMITE_JOB,
    ...fields,
  });
  expect(Object.keys(reply.error?.fields ?? {})).toEqual([path]);
});
