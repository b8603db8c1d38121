import type { Job, JobFields } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { backUp } from './backup';
import { Phone } from './phone';
import { scene } from './scene';

async function restorable() {
  const { server, owner, inspector, phone, syncedDraft } = await scene();
  const office = await new Phone(server, owner).signIn();
  return {
    inspector,
    phone,
    office,
    syncedDraft,
    stored: async (id: string) =>
      (await office.client.get<Job>(`/jobs/${id}`)).body,
    async edit(by: Phone, id: string, fields: Partial<JobFields>) {
      server.advance({ minutes: 1 });
      by.edit(id, fields);
      by.queue.save(id);
      await by.sync();
    },
    async backUp() {
      const restore = await backUp(server, owner.businessId);
      server.advance({ minutes: 1 });
      return async () => {
        await restore();
        for (const each of [phone, office]) await each.signIn();
      };
    },
  };
}

test('a save on a version from before the restore erases no newer notes', async () => {
  const { phone, office, syncedDraft, stored, edit, backUp } =
    await restorable();
  const id = await syncedDraft();
  const restore = await backUp();
  await edit(phone, id, { client: 'Lost with the restore' });
  await restore();
  await office.refresh();
  await edit(office, id, { notes: 'Newer' });

  await edit(phone, id, { severity: 'low' });
  expect(await stored(id)).toMatchObject({ notes: 'Newer', severity: 'low' });
});

test.each(['lacks the job', 'has it as a draft'])(
  'a private job stays private and its inspector’s when the backup %s',
  async backup => {
    const { inspector, phone, office, syncedDraft, stored, edit, backUp } =
      await restorable();
    const early = await backUp();
    const id = await syncedDraft();
    const restore = backup === 'lacks the job' ? early : await backUp();
    phone.perform('file', id);
    await phone.sync();
    await office.refresh();
    await restore();

    await edit(office, id, { notes: 'The client said no' });
    expect(await stored(id)).toMatchObject({
      status: 'archived',
      publishedAt: null,
      inspectorId: inspector.id,
      notes: 'The client said no',
    });
    expect(office.queue.list()).toEqual([]);
  },
);

test('a waiting file brings its lost job back', async () => {
  const { phone, syncedDraft, stored, backUp } = await restorable();
  const restore = await backUp();
  const id = await syncedDraft({ notes: 'Monday' });
  await restore();
  await phone.attach(id, 'plan.pdf');
  await phone.sync();
  expect(await stored(id)).toMatchObject({
    notes: 'Monday',
    attachments: [{ name: 'plan.pdf' }],
  });
});
