import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { geotaggedPhoto } from '../testing/pictures';
import { testServer } from '../testing/testServer';
import { fillJobs } from './testing/fillJobs';
import { TERMITE_JOB, accepted, publishNew } from './testing/sampleJobs';

test('a large business that closes loses its other jobs, files, history and search words step by step, and a rival none', async () => {
  const server = await testServer();
  const { db } = server;
  const { owner, rival } = await server.cast();
  await fillJobs(
    db,
    Array.from({ length: 200 }, (_, number) => ({
      businessId: owner.businessId,
      inspectorId: owner.id,
      fields: { ...TERMITE_JOB, jobDate: '2027-01-01' },
      status: number % 2 ? ('published' as const) : ('archived' as const),
      createdAt: new Date('2027-01-01'),
    })),
  );
  const latest = await publishNew(owner);
  await accepted(
    owner.upload(
      `/jobs/${latest.id}/attachments/${randomUUID()}`,
      await geotaggedPhoto(),
    ),
  );
  const kept = await publishNew(rival);

  await accepted(owner.post('/business/close', { password: owner.password }));
  await expect
    .poll(() => db.selectFrom('jobsToClear').selectAll().execute(), {
      timeout: 20_000,
    })
    .toEqual([]);

  const left = await db
    .selectFrom('jobs')
    .select(['status', 'searchWords', 'attachmentCount'])
    .where('businessId', '=', owner.businessId)
    .execute();
  expect(left).toEqual(
    Array(101).fill({
      status: 'published',
      searchWords: '',
      attachmentCount: 0,
    }),
  );
  expect(await db.selectFrom('attachments').selectAll().execute()).toEqual([]);
  expect(await db.selectFrom('jobHistory').select('jobId').execute()).toEqual([
    { jobId: kept.id },
  ]);
  expect((await rival.get('/jobs?q=private+lane')).body).toMatchObject({
    items: [{ id: kept.id }],
  });
});
