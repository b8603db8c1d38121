import { randomUUID } from 'node:crypto';
import { distanceKm, gridPoint } from '@pestwatch/contract';
import type {
  Company,
  JobFields,
  Page,
  Point,
  PublicJob,
} from '@pestwatch/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { jobNear, pointNear } from '../jobs/testing/arbitraries';
import { queryString, searchByHand } from '../jobs/testing/bruteForce';
import { fillJobs } from '../jobs/testing/fillJobs';
import { HOME, publishNew, readAllPages } from '../jobs/testing/sampleJobs';
import { testServer } from '../testing/testServer';

const searchPath = (query: object) => `/public/jobs?${queryString(query)}`;

test('Check 12: an archived job leaves the search, the map and its own address', async () => {
  const { owner, resident } = await (await testServer()).cast();
  const { id } = await publishNew(owner);
  const sightings = async () => [
    (await resident.get<Page<PublicJob>>(searchPath(HOME))).body.items.length,
    (
      await resident.get<Page<unknown>>(
        '/public/map?bounds=152,-28,154,-27&zoom=9',
      )
    ).body.items.length,
    (await resident.get(`/public/jobs/${id}`)).status,
  ];
  expect(await sightings()).toEqual([1, 1, 200]);
  await owner.post(`/jobs/${id}/archive`);
  expect(await sightings()).toEqual([0, 0, 404]);
});

test('the radius is inclusive, and is measured to the grid point', async () => {
  const { owner, resident } = await (await testServer()).cast();
  await publishNew(owner);
  const from = { lat: -27.49, lng: 153.011 };
  const km = distanceKm(from, gridPoint(HOME));
  const found = async (radiusKm: number) =>
    (await readAllPages(resident, searchPath({ ...from, radiusKm }))).length;
  expect([await found(km), await found(km - 1e-6)]).toEqual([1, 0]);
});

test('crowded cells and crowded towns are paged nearest first, then latest, with none missed', async () => {
  const server = await testServer();
  const owner = await server.owner();
  const jobs: (JobFields & { id: string })[] = fc
    .sample(fc.noBias(jobNear(HOME)), { seed: 7, numRuns: 3000 })
    .map(fields => ({ ...fields, id: randomUUID() }));
  const author = {
    businessId: owner.businessId,
    inspectorId: owner.id,
    createdAt: new Date(0),
  };
  await fillJobs(
    server.db,
    jobs.map(fields => ({
      ...author,
      id: fields.id,
      fields,
      status: 'published',
    })),
  );

  const searches = fc.record({
    point: pointNear(HOME),
    radiusKm: fc.constantFrom(2, 200),
    days: fc.constantFrom(undefined, 30),
    limit: fc.constantFrom(40, 200),
  });
  await fc.assert(
    fc.asyncProperty(searches, async ({ point, ...rest }) => {
      const search = { ...point, ...rest };
      const found = await readAllPages<PublicJob>(owner, searchPath(search));
      expect(found.map(job => job.id).sort()).toEqual(
        searchByHand(jobs, search)
          .map(job => job.id)
          .sort(),
      );
      const kmTo = (job: PublicJob) =>
        distanceKm(point, { lat: job.gridLat, lng: job.gridLng });
      const misplaced = found.slice(1).filter((job, index) => {
        const before = found[index]!;
        const further = kmTo(job) - kmTo(before);
        const sameCell =
          job.gridLat === before.gridLat && job.gridLng === before.gridLng;
        return further < -1e-9 || (sameCell && job.jobDate > before.jobDate);
      });
      expect(misplaced).toEqual([]);
    }),
    { seed: 7, numRuns: 12 },
  );
});

test.each<Point & { radiusKm?: number; type?: string }>([
  { lat: 90, lng: 180, radiusKm: 200 },
  { lat: 1e-300, lng: -1e-300, radiusKm: 1e-300 },
])('a search at the edge of what is valid finds nothing: %o', async search => {
  const owner = await (await testServer()).owner();
  await publishNew(owner);
  await publishNew(owner, { lat: 0.005, lng: 0 });
  expect((await owner.get(searchPath(search))).body).toEqual({
    items: [],
    nextCursor: null,
  });
});

test('a cursor from elsewhere is refused', async () => {
  const resident = await (await testServer()).resident();
  const reply = await resident.get(searchPath({ ...HOME, cursor: 'nonsense' }));
  expect([reply.status, Object.keys(reply.error?.fields ?? {})]).toEqual([
    422,
    ['cursor'],
  ]);
});

test("a company's profile counts its jobs only when given a whole point", async () => {
  const { owner, resident } = await (await testServer()).cast();
  await publishNew(owner);
  const path = `/public/companies/${owner.businessId}`;
  expect((await resident.get(path)).body).toEqual({
    id: owner.businessId,
    name: 'Sunny Pest Control',
    licenceNo: 'PMT-0-12345',
    phone: '(07) 3123 4567',
    logoUrl: null,
    serviceRadiusKm: 40,
    closed: false,
    jobsNearby: null,
  });
  expect(
    (await resident.get<Company>(`${path}?${queryString(HOME)}`)).body
      .jobsNearby,
  ).toBe(1);
  expect((await resident.get(`${path}?lat=1`)).error?.fields).toHaveProperty(
    'lng',
  );
});

test.each([
  ['07:00 in Brisbane', '2027-03-14T21:00:00Z', HOME],
  ['20:00 in Los Angeles', '2027-03-16T03:00:00Z', { lat: 34, lng: -118.2 }],
])(
  'at %s on 15 March, 30 days go back to 13 February',
  async (_name, now, place) => {
    const owner = await (await testServer({ now })).owner();
    for (const jobDate of ['2027-02-12', '2027-02-13'])
      await publishNew(owner, { ...place, jobDate });
    const found = await readAllPages<PublicJob>(
      owner,
      searchPath({ ...place, days: 30 }),
    );
    expect(found.map(job => job.jobDate)).toEqual(['2027-02-13']);
  },
);
