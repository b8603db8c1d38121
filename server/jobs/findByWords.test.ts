import { randomUUID } from 'node:crypto';
import { EMPTY_JOB } from '@pestwatch/contract';
import type { Job, Page } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { RELEASED, releasedServer } from '../testing/releasedServer';
import { testServer } from '../testing/testServer';
import type { Client } from '../testing/testServer';
import { daysAgo } from './testing/arbitraries';
import { fillJobs } from './testing/fillJobs';
import {
  HOME,
  accepted,
  publishNew,
  readAllPages,
  saveDraft,
} from './testing/sampleJobs';

async function idsAt(member: Client, path: string) {
  const { items } = await accepted(member.get<Page<Job>>(path));
  return items.map(job => job.id);
}
const search = (member: Client, q: string) =>
  idsAt(member, `/jobs?q=${encodeURIComponent(q)}`);

test('a search covers the client, address, suburb, species and notes of its own business', async () => {
  const { owner, inspector, rival } = await (await testServer()).cast();
  const fields = {
    type: 'general',
    details: {},
    species: 'german-cockroach',
    alsoFound: ['other'],
    otherSpecies: 'Silverfish',
    client: 'Mrs Nguyễn 0412 345 678',
    address: "3/12 O'Brien St",
    notes: 'Behind the\ndishwasher.',
  };
  const { id, suburb } = await saveDraft(inspector, fields);
  await saveDraft(inspector, { lat: null, lng: null });
  await saveDraft(rival, fields);

  for (const q of [
    'NGUYEN',
    '0412345678',
    '12 obri',
    suburb!,
    'cockroach blattella',
    'silverf',
    'dish, behind',
  ])
    expect(await search(owner, q), q).toEqual([id]);
  for (const q of ['guyen', 'nguyen termite', '"x" OR *', "x' & !y:*"])
    expect(await search(owner, q), q).toEqual([]);
  expect(await search(owner, ' % ')).toHaveLength(2);
  expect((await owner.get(`/jobs?q=${'x'.repeat(151)}`)).error?.fields).toEqual(
    {
      q: 'Use at most 150 characters.',
    },
  );
});

test('in a long list, words that are rare, common or only in old jobs page through exactly their jobs, as they are now', async () => {
  const server = await testServer();
  const { owner, inspector } = await server.cast();
  const seeds = Array.from({ length: 4200 }, (_, age) => ({
    id: randomUUID(),
    businessId: owner.businessId,
    inspectorId: age % 3 ? owner.id : inspector.id,
    status: age % 2 ? ('draft' as const) : ('archived' as const),
    createdAt: new Date(Date.parse(daysAgo(0)) - age * 1000),
    fields: {
      ...EMPTY_JOB,
      type: 'general',
      jobDate: daysAgo(Math.floor(age / 10)),
      client: age > 1300 ? 'Bygone' : '',
      address: age % 200 === 1 ? "7 O'Rare St" : '',
      notes: age % 5 ? '' : 'Common',
    },
  }));
  await fillJobs(server.db, seeds);
  const expectFound = async (query: string, wanted: (age: number) => boolean) =>
    expect(
      (await readAllPages<Job>(owner, `/jobs?${query}`)).map(job => job.id),
      query,
    ).toEqual(seeds.filter((_, age) => wanted(age)).map(seed => seed.id));

  await expectFound("q=o'rare+7&limit=4", age => age % 200 === 1);
  await expectFound('q=comm&limit=200', age => age % 5 === 0);
  await expectFound(
    `q=bygone&from=${daysAgo(139)}`,
    age => age > 1300 && age < 1400,
  );
  await expectFound(
    'q=bygone&status=draft&limit=200',
    age => age > 1300 && age % 2 === 1,
  );
  await expectFound(
    `q=rare&inspectorId=${inspector.id}`,
    age => age % 200 === 1 && age % 3 === 0,
  );
  await expectFound('q=rare&status=archived', () => false);

  const [edited, deleted] = [seeds[3001]!, seeds[3201]!];
  await accepted(
    owner.put(`/jobs/${edited.id}`, { address: 'Elsewhere', baseVersion: 1 }),
  );
  await accepted(owner.delete(`/jobs/${deleted.id}`));
  await expectFound('q=elsewhere', age => age === 3001);
  await expectFound(
    'q=rare',
    age => age % 200 === 1 && age !== 3001 && age !== 3201,
  );

  await accepted(
    owner.put(`/jobs/${seeds[4001]!.id}`, {
      ...HOME,
      address: '',
      baseVersion: 1,
    }),
  );
  const { id } = await saveDraft(owner);
  expect(await idsAt(owner, `/jobs/${id}/visits`)).toEqual([seeds[4001]!.id]);
});

test('a job lists the other visits to its place, and no neighbour or other business', async () => {
  const { owner, inspector, rival } = await (await testServer()).cast();
  const { id } = await publishNew(owner, { address: '12 Smith St' });
  const retyped = await publishNew(inspector, {
    address: '12 Smith Street, Brisbane',
    lat: HOME.lat + 0.001,
    jobDate: '2027-02-01',
  });
  const pinOnly = await saveDraft(owner, {
    address: '',
    jobDate: '2027-01-01',
  });
  await saveDraft(owner, { address: '14 Smith St' });
  await saveDraft(owner, { address: '12 Smith St', lat: HOME.lat + 1 });
  await saveDraft(rival, { address: '12 Smith St' });
  const nowhere = await saveDraft(owner, { address: '', lat: null, lng: null });

  expect(await idsAt(inspector, `/jobs/${id}/visits`)).toEqual([
    retyped.id,
    pinOnly.id,
  ]);
  expect(await idsAt(inspector, `/jobs/${nowhere.id}/visits`)).toEqual([]);
});

test("the last release's jobs can be searched, and start their history", async () => {
  const { owner } = await releasedServer();
  const jobs = (await accepted(owner.get<Page<Job>>('/jobs'))).items;
  expect(jobs.length).toBeGreaterThan(3);
  for (const { id, address, notes } of jobs)
    expect(await search(owner, `${address} ${notes}`.slice(0, 150))).toContain(
      id,
    );
  expect(await search(owner, 'zzz')).toEqual([]);

  const { draft } = RELEASED.jobs;
  await accepted(
    owner.put(`/jobs/${draft}`, { notes: 'Zzz.', baseVersion: 2 }),
  );
  expect(await search(owner, 'zzz')).toEqual([draft]);
  expect(await idsAt(owner, `/jobs/${draft}/history`)).toEqual(['1', '0']);
});
