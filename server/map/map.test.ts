import type { MapArea, Page } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { fillJobs } from '../jobs/testing/fillJobs';
import {
  HOME,
  TERMITE_JOB,
  accepted,
  publishNew,
} from '../jobs/testing/sampleJobs';
import { testServer } from '../testing/testServer';
import type { Client } from '../testing/testServer';

const AUSTRALIA = 'bounds=112,-44,154,-10&zoom=4';
const STREET = 'bounds=153.02,-27.475,153.026,-27.468&zoom=17';

const areasOf = async (client: Client, path: string) =>
  (await accepted(client.get<Page<MapArea>>(path))).items;

test.each([AUSTRALIA, STREET])(
  'a job has an exact pin for its business and a rounded one for the public: %s',
  async view => {
    const { inspector, resident, rival } = await (await testServer()).cast();
    const { id } = await publishNew(inspector);
    const one = { count: 1, byType: { termite: 1 } };
    expect(await areasOf(inspector, `/jobs/map?${view}`)).toEqual([
      { ...one, ...HOME, extent: 'job', jobId: id },
    ]);
    expect(await areasOf(resident, `/public/map?${view}`)).toEqual([
      { ...one, lat: -27.47, lng: 153.025, extent: 'cell', jobId: null },
    ]);
    expect(await areasOf(rival, `/jobs/map?${view}`)).toEqual([]);
  },
);

test("a business's many jobs are counted from afar, and pinned up close", async () => {
  const server = await testServer();
  const owner = await server.owner();
  const crowd = Array.from({ length: 150 }, () => ({
    businessId: owner.businessId,
    inspectorId: owner.id,
    fields: TERMITE_JOB,
    status: 'published' as const,
    createdAt: new Date(0),
  }));
  await fillJobs(server.db, crowd);
  const perth = await publishNew(owner, { lat: -31.9512, lng: 115.8613 });

  expect(await areasOf(owner, `/jobs/map?${AUSTRALIA}`)).toMatchObject([
    { extent: 'region', count: 150, jobId: null },
    { extent: 'job', lat: perth.lat, jobId: perth.id },
  ]);
  expect(await areasOf(owner, `/jobs/map?${STREET}`)).toHaveLength(150);
});
