import { randomUUID } from 'node:crypto';
import { EMPTY_JOB, JOB_STATUSES } from '@pestwatch/contract';
import type { Job, JobInspector, Page } from '@pestwatch/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testServer } from '../testing/testServer';
import { daysAgo, jobNear } from './testing/arbitraries';
import { queryString } from './testing/bruteForce';
import { fillJobs } from './testing/fillJobs';
import { HOME, readAllPages } from './testing/sampleJobs';

const optional = <Value>(value: fc.Arbitrary<Value>) =>
  fc.oneof(fc.constant(undefined), value);

test('every mix of filters pages through exactly its jobs, latest first', async () => {
  const server = await testServer();
  const { owner, inspector, rival } = await server.cast();
  const seed = fc.record({
    author: fc
      .constantFrom(0, 1, 2)
      .map(index => [owner, inspector, rival][index]!),
    job: fc.oneof(
      {
        weight: 9,
        arbitrary: fc.record({
          fields: jobNear(HOME),
          status: fc.constantFrom(...JOB_STATUSES),
        }),
      },
      {
        weight: 1,
        arbitrary: fc.constant({ fields: EMPTY_JOB, status: 'draft' as const }),
      },
    ),
    createdAt: fc.nat(3).map(days => new Date(daysAgo(days))),
  });
  const seeds = fc
    .sample(fc.noBias(seed), { seed: 3, numRuns: 200 })
    .map(({ author, job, createdAt }) => ({
      ...job,
      id: randomUUID(),
      businessId: author.businessId,
      inspectorId: author.id,
      createdAt,
    }));
  await fillJobs(server.db, seeds);
  const place = ({ fields, createdAt, id }: (typeof seeds)[number]) =>
    `${fields.jobDate ?? createdAt.toISOString().slice(0, 10)} ${createdAt.toISOString()} ${id}`;
  seeds.sort((one, other) => (place(one) < place(other) ? 1 : -1));

  const filters = fc.record({
    type: optional(fc.constantFrom('termite', 'general')),
    status: optional(fc.constantFrom(...JOB_STATUSES)),
    inspectorId: optional(fc.constantFrom(owner.id, inspector.id, rival.id)),
    from: optional(fc.nat(60).map(daysAgo)),
    to: optional(fc.nat(3).map(daysAgo)),
  });
  await fc.assert(
    fc.asyncProperty(filters, async filter => {
      const listed = await readAllPages<Job>(
        inspector,
        `/jobs?${queryString({ ...filter, limit: 9 })}`,
      );
      const expected = seeds.filter(
        ({ businessId, inspectorId, status, fields: { type, jobDate } }) =>
          businessId === owner.businessId &&
          (filter.type ?? type) === type &&
          (filter.status ?? status) === status &&
          (filter.inspectorId ?? inspectorId) === inspectorId &&
          (!filter.from || (jobDate !== null && jobDate >= filter.from)) &&
          (!filter.to || (jobDate !== null && jobDate <= filter.to)),
      );
      expect(listed.map(job => job.id)).toEqual(expected.map(job => job.id));
    }),
    { seed: 3, numRuns: 100 },
  );
});

test('the inspector filter offers past members too, and nobody of another business', async () => {
  const { inspector } = await (await testServer()).cast();
  const { items } = (
    await inspector.get<Page<JobInspector>>('/jobs/inspectors')
  ).body;
  expect(items.map(item => item.name)).toEqual([
    'Cole Colleague',
    'Dee Deactivated',
    'Ian Inspector',
    'Olive Owner',
  ]);
});

test('the inspectors can be read a page at a time', async () => {
  const { owner } = await (await testServer()).cast();
  const path = '/jobs/inspectors?limit=1';
  expect((await owner.get<Page<JobInspector>>(path)).body.items).toHaveLength(
    1,
  );
  expect(await readAllPages(owner, path)).toHaveLength(4);
});
