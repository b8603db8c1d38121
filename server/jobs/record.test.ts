import { randomUUID } from 'node:crypto';
import type { Job, JobInput, PublishWarnings } from '@pestwatch/contract';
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

test('the preview warns of a rural cell, and of an earlier visit that alerted the neighbours', async () => {
  const owner = await (await testServer()).owner();
  const warningsOf = async (fields: JobInput) => {
    const { id } = await saveDraft(owner, fields);
    const path = `/jobs/${id}/preview?warnings=true`;
    return (await owner.get<{ warnings: PublishWarnings }>(path)).body.warnings;
  };
  const ruralAt = async ([lat, lng]: number[]) =>
    (await warningsOf({ lat, lng })).rural;
  // Brisbane, North Lakes, Kilcoy, Dubbo, Houston and Phoenix; then farmland and outback.
  // prettier-ignore
  const towns = [[-27.46, 153], [-27.22, 153.01], [-26.943, 152.565], [-32.25, 148.62], [29.68, -95.5], [33.55, -112.12]];
  // prettier-ignore
  const country = [[-26.87, 152.62], [-34.75, 147.3], [-27.6, 151.8], [-37.68, 145.42], [38.9, -98.3], [-25, 140]];
  for (const point of towns)
    expect(await ruralAt(point), `${point}`).toBe(false);
  for (const point of country)
    expect(await ruralAt(point), `${point}`).toBe(true);

  const check = await saveDraft(owner);
  await owner.post(`/jobs/${check.id}/archive`);
  expect((await warningsOf({ followUpOf: check.id })).alertedAt).toBeNull();
  const { publishedAt } = await publishNew(owner);
  expect((await warningsOf({ followUpOf: check.id })).alertedAt).toBe(
    publishedAt,
  );
});
