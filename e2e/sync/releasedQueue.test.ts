import { readFileSync } from 'node:fs';
import type { Job } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { clashes } from '../../app/sync/syncStatus';
import { testServer } from '../../server/testing/testServer';
import { pdfOf, Phone } from './phone';

const RELEASED: {
  ids: Record<
    'unanswered' | 'published' | 'deleting' | 'clashing' | 'unsent',
    string
  >;
  userId: string;
  businessId: string;
  files: string[];
  storage: Record<string, string>;
  jobs: Job[];
} = JSON.parse(
  readFileSync(new URL('releasedQueue.json', import.meta.url), 'utf8'),
);

test('a queue that release 0.1.0 stored opens whole, and is sent without emptying the newer fields', async () => {
  const server = await testServer();
  const owner = await server.owner();
  const stored = async (id: string) =>
    (await owner.get<Job>(`/jobs/${id}`)).body;
  const { ids } = RELEASED;
  for (const job of RELEASED.jobs) {
    await owner.put(`/jobs/${job.id}`, job);
    if (job.status === 'published') await owner.post(`/jobs/${job.id}/publish`);
    await server.db
      .updateTable('jobs')
      .set({ version: job.version })
      .where('id', '=', job.id)
      .execute();
  }
  await owner.put(`/jobs/${ids.unanswered}`, {
    client: 'Added since',
    baseVersion: 2,
  });

  const phone = new Phone(server, owner);
  for (const [key, value] of Object.entries(RELEASED.storage))
    phone.storage.set(
      key
        .replace(RELEASED.userId, owner.id)
        .replace(RELEASED.businessId, owner.businessId),
      value,
    );
  for (const name of RELEASED.files) phone.shelf.put(name, pdfOf(name));
  await phone.signIn();
  expect(phone.queue.list()).toHaveLength(5);
  expect(phone.queue.interruptedForm()).toBe(ids.unsent);
  await phone.sync();

  expect(await stored(ids.unsent)).toMatchObject({
    notes: 'Only on the phone',
    severity: 'medium',
    attachments: [{ name: 'plan.pdf' }],
  });
  expect(await stored(ids.unanswered)).toMatchObject({
    notes: 'Sent, then typed on',
    client: 'Added since',
  });
  expect((await owner.get(`/jobs/${ids.deleting}`)).status).toBe(404);
  expect(clashes(phone.queue.get(ids.clashing)!)).toEqual(['notes']);
  expect(phone.syncStatus(ids.published).kind).toBe('unsaved');
  expect(phone.fields(ids.published)).toMatchObject({ severity: 'low' });
});
