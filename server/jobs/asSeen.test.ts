import { randomUUID } from 'node:crypto';
import type { Job } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import type { Member } from '../http/access';
import { PASSWORD } from '../testing/people';
import { testServer } from '../testing/testServer';
import { saveJob } from './saveJob';
import {
  accepted,
  publishNew,
  saveDraft,
  TERMITE_JOB,
} from './testing/sampleJobs';

test('delete, archive and publish refuse another version or other files, and give the stored job', async () => {
  const owner = await (await testServer()).owner();
  const job = await saveDraft(owner);
  const path = `/jobs/${job.id}`;
  const file = randomUUID();
  const replies = [
    await owner.delete(`${path}?baseVersion=2`),
    await owner.delete(`${path}?baseVersion=1&attachmentIds=${file}`),
    await owner.post(`${path}/archive`, { baseVersion: 2 }),
    await owner.post(`${path}/archive`, { attachmentIds: [file] }),
    await owner.post(`${path}/publish`, { attachmentIds: [file] }),
  ];
  for (const { body } of replies)
    expect(body).toMatchObject({ error: { code: 'stale_version' }, job });
  expect(
    (await owner.delete(`${path}?baseVersion=1&attachmentIds=`)).status,
  ).toBe(204);
});

test('filing the version that was a draft does not archive the published job', async () => {
  const owner = await (await testServer()).owner();
  const { id, version } = await publishNew(owner);
  const reply = await owner.post(`/jobs/${id}/archive`, {
    baseVersion: version - 1,
  });
  expect(reply.body).toMatchObject({ job: { status: 'published' } });
});

test('without a restore, lastKnown sets neither the inspector nor the status', async () => {
  const { owner, inspector } = await (await testServer()).cast();
  const { body } = await owner.put<Job>(`/jobs/${randomUUID()}`, {
    ...TERMITE_JOB,
    baseVersion: 3,
    lastKnown: { inspectorId: inspector.id, status: 'archived' },
  });
  expect(body).toMatchObject({ inspectorId: owner.id, status: 'draft' });
});

test.each([undefined, 3])(
  'a save that was let in before its author’s deactivation is not stored, with version %s',
  async baseVersion => {
    const server = await testServer();
    const { owner, inspector } = await server.cast();
    const admitted = {
      userId: inspector.id,
      businessId: inspector.businessId,
      role: 'inspector',
      timeZone: 'UTC',
    } as Member;
    await owner.patch(`/team/${inspector.id}`, { status: 'deactivated' });
    await expect(
      saveJob(server.services, admitted, randomUUID(), {
        notes: 'Late',
        baseVersion,
      }),
    ).rejects.toMatchObject({ code: 'not_a_member' });
    expect(await server.db.selectFrom('jobs').select('id').execute()).toEqual(
      [],
    );
  },
);

test('no draft outlives a closing that comes in the middle of its save', async () => {
  const server = await testServer();
  const { owner, inspector } = await server.cast();
  let closed = false;
  const keepSaving = async () => {
    while (!closed)
      await inspector.put(`/jobs/${randomUUID()}`, { notes: 'Late' });
  };
  await Promise.all([
    accepted(owner.post('/business/close', { password: PASSWORD })).finally(
      () => (closed = true),
    ),
    ...Array.from({ length: 4 }, keepSaving),
  ]);
  await expect
    .poll(() => server.db.selectFrom('jobs').select('id').execute(), {
      timeout: 10_000,
    })
    .toEqual([]);
});
