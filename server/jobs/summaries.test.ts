import { gridPoint } from '@pestwatch/contract';
import type {
  Company,
  Job,
  MapArea,
  Page,
  Point,
  PublicJob,
  Stats,
} from '@pestwatch/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Db } from '../db/database';
import { transact } from '../db/transaction';
import { testServer } from '../testing/testServer';
import type { Person, TestServer } from '../testing/testServer';
import {
  ANCHORS,
  between,
  clampLatitude,
  jobNear,
  pointNear,
  wrapLongitude,
} from './testing/arbitraries';
import {
  countBy,
  gridOf,
  queryString,
  searchByHand,
  statsByHand,
} from './testing/bruteForce';
import { rebuildSummaries } from './testing/rebuildSummaries';
import { accepted, readAllPages, saveDraft } from './testing/sampleJobs';

const SEED = 20270315;
const STEPS = [
  'publish',
  'publish',
  'publish',
  'edit',
  'edit',
  'archive',
  'hide',
  'show',
  'delete',
] as const;

/** Two businesses work at once. Steps that a job's status forbids are refused, and must leave no trace. */
async function liveThroughHistories(server: TestServer, anchor: Point) {
  const owner = await server.owner({ plan: 'pro' });
  const rival = await server.owner({ plan: 'pro' });
  const authors = [owner, await server.inspector(owner), rival];
  const editor = await server.editor();
  const history = fc.record({
    author: fc.constantFrom(0, 1, 2),
    fields: jobNear(anchor),
    steps: fc.array(fc.tuple(fc.constantFrom(...STEPS), jobNear(anchor)), {
      minLength: 2,
      maxLength: 5,
    }),
  });

  await Promise.all(
    fc
      .sample(fc.noBias(history), { seed: SEED, numRuns: 60 })
      .map(async ({ author, fields, steps }) => {
        const member = authors[author] as Person;
        const path = `/jobs/${(await saveDraft(member, fields)).id}`;
        for (const [step, edited] of steps) {
          const baseVersion = (await member.get<Job>(path)).body.version;
          const reply = await {
            publish: () => member.post(`${path}/publish`),
            archive: () => member.post(`${path}/archive`),
            edit: () => member.put(path, { ...edited, baseVersion }),
            hide: () =>
              editor.post(`/moderation${path}/hide`, { reason: 'Spam' }),
            show: () => editor.post(`/moderation${path}/show`),
            delete: () => member.delete(path),
          }[step]();
          expect([200, 204, 404, 409]).toContain(reply.status);
        }
      }),
  );
  const own = await readAllPages<Job>(owner, '/jobs?limit=200');
  const all = [...own, ...(await readAllPages<Job>(rival, '/jobs?limit=200'))];
  const published = all.filter(job => job.status === 'published');
  expect(published.length).toBeGreaterThan(10);
  return { owner, own, published };
}

const typeFilter = fc.constantFrom(undefined, 'termite', 'general');
const ids = (jobs: { id: string }[]) => jobs.map(job => job.id).sort();

test.each(ANCHORS)(
  'search and company counts equal brute force around %o',
  async anchor => {
    const { owner, published } = await liveThroughHistories(
      await testServer(),
      anchor,
    );
    const searches = fc.record({
      point: pointNear(anchor),
      radiusKm: fc.constantFrom(0.3, 1, 5, 30, 200),
      type: typeFilter,
      days: fc.constantFrom(undefined, 1, 30, 365, 400),
      limit: fc.constantFrom(3, 50),
    });
    await fc.assert(
      fc.asyncProperty(searches, async ({ point, ...rest }) => {
        const search = { ...point, ...rest };
        const found = await readAllPages<PublicJob>(
          owner,
          `/public/jobs?${queryString(search)}`,
        );
        expect(ids(found)).toEqual(ids(searchByHand(published, search)));

        const area = { ...point, radiusKm: search.radiusKm };
        const company = await owner.get<Company>(
          `/public/companies/${owner.businessId}?${queryString(area)}`,
        );
        expect(company.body.jobsNearby).toBe(
          searchByHand(published, area).filter(
            job => job.businessId === owner.businessId,
          ).length,
        );
      }),
      { seed: SEED, numRuns: 40 },
    );
  },
);

function totalsOf(areas: MapArea[]) {
  const types = areas.flatMap(area =>
    Object.entries(area.byType).flatMap(([type, count]) =>
      Array<string>(count).fill(type),
    ),
  );
  expect(types).toHaveLength(areas.reduce((sum, area) => sum + area.count, 0));
  return countBy(types, type => type);
}

test.each(ANCHORS)('map counts equal brute force around %o', async anchor => {
  const { owner, own, published } = await liveThroughHistories(
    await testServer(),
    anchor,
  );
  const read = async (path: string, query: object) =>
    (await accepted(owner.get<Page<MapArea>>(`${path}?${queryString(query)}`)))
      .items;
  const ofType = (jobs: Job[], type?: string) =>
    jobs.filter(job => (type ?? job.type) === job.type);

  const views = fc.record({
    point: pointNear(anchor),
    reach: between(0, 0.07),
    zoom: between(0, 22),
    type: typeFilter,
  });
  await fc.assert(
    fc.asyncProperty(views, async ({ point, reach, zoom, type }) => {
      const around = (degrees: number) =>
        [
          wrapLongitude(point.lng - degrees),
          clampLatitude(point.lat - degrees),
          wrapLongitude(point.lng + degrees),
          clampLatitude(point.lat + degrees),
        ] as const;
      const everything =
        Math.abs(anchor.lat) > 89 ? [-180, -90, 180, 90] : around(5);
      const wide = { bounds: everything.join(), zoom, type };
      expect(totalsOf(await read('/public/map', wide))).toEqual(
        countBy(ofType(published, type), job => job.type),
      );
      const pins = await read('/jobs/map', wide);
      expect(pins.map(pin => [pin.jobId, pin.lat, pin.lng]).sort()).toEqual(
        ofType(own, type)
          .filter(job => job.status !== 'draft')
          .map(job => [job.id, job.lat, job.lng])
          .sort(),
      );

      const [west, south, east, north] = around(reach);
      const from = gridPoint({ lat: south, lng: west });
      const to = gridPoint({ lat: north, lng: east });
      const inView = ({ lat, lng }: Point) =>
        lat >= from.lat &&
        lat <= to.lat &&
        (from.lng <= to.lng
          ? lng >= from.lng && lng <= to.lng
          : lng >= from.lng || lng <= to.lng);
      const cells = await read('/public/map', {
        bounds: around(reach).join(),
        zoom: 16,
        type,
      });
      expect(
        Object.fromEntries(
          cells.map(cell => [`${cell.lat} ${cell.lng}`, cell.count]),
        ),
      ).toEqual(
        countBy(
          ofType(published, type).map(gridOf).filter(inView),
          cell => `${cell.lat} ${cell.lng}`,
        ),
      );
    }),
    { seed: SEED, numRuns: 30 },
  );
});

test('stats equal brute force', async () => {
  const { owner, own } = await liveThroughHistories(
    await testServer(),
    ANCHORS[0]!,
  );
  const stats = await accepted(owner.get<Stats>('/stats'));
  const { bySuburb, ...expected } = statsByHand(own, '2027-03-15');
  expect({
    months: stats.months,
    byType: Object.fromEntries(stats.byType.map(row => [row.type, row.count])),
    bySpecies: Object.fromEntries(
      stats.bySpecies.map(row => [`${row.type} ${row.species}`, row.count]),
    ),
    byInspector: Object.fromEntries(
      stats.byInspector.map(row => [row.inspectorId, row.count]),
    ),
    averageSeverity: stats.averageSeverity,
  }).toEqual(expected);
  const sum = (rows: { count: number }[]) =>
    rows.reduce((total, row) => total + row.count, 0);
  expect(sum(stats.topSuburbs)).toBe(sum(stats.months));
  expect(stats.topSuburbs.filter(row => row.suburb in bySuburb)).toEqual(
    Object.entries(bySuburb)
      .map(([suburb, count]) => ({ suburb, count }))
      .sort(
        (one, other) =>
          other.count - one.count || (one.suburb < other.suburb ? -1 : 1),
      )
      .slice(0, 10),
  );
});

async function readSummaries(db: Db) {
  const rows = [
    ...(await db
      .selectFrom('areaCounts')
      .selectAll()
      .where('count', '!=', 0)
      .execute()),
    ...(await db
      .selectFrom('jobTallies')
      .selectAll()
      .where('count', '!=', 0)
      .execute()),
  ];
  return rows.map(row => JSON.stringify(row)).sort();
}

test('the counts kept change by change equal those worked out afresh', async () => {
  const server = await testServer();
  await liveThroughHistories(server, ANCHORS[2]!);
  const kept = await readSummaries(server.db);
  await transact(server.db, rebuildSummaries);
  expect(await readSummaries(server.db)).toEqual(kept);
});
