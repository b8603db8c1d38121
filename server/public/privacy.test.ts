import { gridPoint } from '@pestwatch/contract';
import type { Job, Page, Point, PublicJob } from '@pestwatch/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  ANCHORS,
  between,
  clampLatitude,
  pointNear,
  wrapLongitude,
} from '../jobs/testing/arbitraries';
import { queryString } from '../jobs/testing/bruteForce';
import {
  HOME,
  accepted,
  publishNew,
  saveDraft,
} from '../jobs/testing/sampleJobs';
import { testServer } from '../testing/testServer';

test('the preview is exactly what the public then gets, and holds nothing private', async () => {
  const { inspector, resident, editor } = await (await testServer()).cast();
  const { id, suburb } = await saveDraft(inspector);
  const preview = await accepted(inspector.get(`/jobs/${id}/preview`));
  expect(preview).toEqual({
    id,
    type: 'termite',
    species: 'not-identified',
    severity: 'high',
    jobDate: '2027-03-15',
    gridLat: -27.47,
    gridLng: 153.025,
    suburb,
    company: {
      id: inspector.businessId,
      name: 'Sunny Pest Control',
      closed: false,
    },
  });
  expect((await resident.get(`/public/jobs/${id}`)).status).toBe(404);

  await inspector.post(`/jobs/${id}/publish`);
  for (const reader of [resident, editor]) {
    expect((await reader.get(`/public/jobs/${id}`)).body).toEqual(preview);
    expect(
      (await reader.get<Page<PublicJob>>(`/public/jobs?${queryString(HOME)}`))
        .body.items,
    ).toEqual([preview]);
  }
});

test.each(ANCHORS)(
  'moving a job inside its cell changes no public answer around %o',
  async anchor => {
    const server = await testServer();
    const owner = await server.owner();
    const resident = await server.resident();
    await resident.post('/properties', {
      label: 'Home',
      ...anchor,
      radiusKm: 2,
      types: ['termite'],
      alarmOn: true,
    });
    for (const point of fc.sample(pointNear(anchor), { seed: 1, numRuns: 8 }))
      await publishNew(owner, point);
    let job = await publishNew(owner, anchor);

    const cell = gridPoint(anchor);
    const inCell = fc
      .tuple(between(-0.00249, 0.00249), between(-0.00249, 0.00249))
      .map(([north, east]) => ({
        lat: clampLatitude(cell.lat + north),
        lng: wrapLongitude(cell.lng + east),
      }));
    const probes = fc.record({
      // Probes inside the cell are the ones that could tell its corners apart.
      from: fc.oneof(inCell, pointNear(anchor)),
      radiusKm: fc.oneof(between(0.01, 0.6), between(0.6, 50)),
      zoom: between(0, 22),
    });

    async function answersAt(point: Point, paths: string[]) {
      job = await accepted(
        owner.put<Job>(`/jobs/${job.id}`, {
          ...point,
          baseVersion: job.version,
        }),
      );
      return Promise.all(paths.map(path => accepted(resident.get(path))));
    }

    await fc.assert(
      fc.asyncProperty(
        inCell,
        inCell,
        probes,
        async (one, other, { from, radiusKm, zoom }) => {
          const area = queryString({ ...from, radiusKm });
          const bounds = [
            from.lng,
            from.lat,
            wrapLongitude(from.lng + 0.01),
            clampLatitude(from.lat + 0.01),
          ];
          const paths = [
            `/public/jobs?${area}`,
            `/public/jobs?${area}&limit=1`,
            `/public/jobs/${job.id}`,
            `/public/companies/${owner.businessId}?${area}`,
            `/public/map?${queryString({ bounds: bounds.join(), zoom })}`,
            '/alerts',
          ];
          expect(await answersAt(other, paths)).toEqual(
            await answersAt(one, paths),
          );
        },
      ),
      { seed: 1, numRuns: 25 },
    );
  },
);

test("a job's record, in search, visits, history, report and export, reaches its own business alone", async () => {
  const { owner, rival, resident, editor, deactivated } = await (
    await testServer()
  ).cast();
  const { id, version } = await publishNew(owner, { client: 'Secret client' });
  await accepted(
    owner.put(`/jobs/${id}`, { notes: 'Secret notes', baseVersion: version }),
  );
  const neighbour = await saveDraft(owner);
  const rivals = await saveDraft(rival, { followUpOf: id });
  const ownPaths = [
    '/jobs?q=secret',
    '/jobs/export.csv',
    `/jobs/${id}/history`,
    `/jobs/${neighbour.id}/visits`,
  ];
  for (const path of ownPaths)
    expect((await owner.get(path)).raw.toString(), path).toContain('Secret');

  const otherPaths = [
    `/jobs/${rivals.id}/visits`,
    `/public/jobs/${id}`,
    `/public/jobs?${queryString(HOME)}`,
  ];
  for (const outsider of [rival, resident, editor, deactivated]) {
    for (const path of [...ownPaths, ...otherPaths])
      expect((await outsider.get(path)).raw.toString(), path).not.toContain(
        'Secret',
      );
    expect((await outsider.get(`/jobs/${id}/report.pdf`)).error).toBeDefined();
  }
});
