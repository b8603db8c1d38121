import { expect, test } from 'vitest';
import { backUp } from './backup';
import type { Phone } from './phone';
import { scene } from './scene';

function remove(phone: Phone, id: string, fileId: string) {
  phone.queue.open(id, phone.seen.get(id));
  phone.queue.detach(id, fileId);
  phone.queue.close(id);
}

test('a deletion that comes after publishing loses no unsent notes or file', async () => {
  const { owner, phone, syncedDraft, stored, fileNames } = await scene();
  const id = await syncedDraft({ notes: 'Published' });
  phone.queue.sender.setOnline(false);
  phone.edit(id, { notes: 'Only on the phone' });
  await phone.attach(id, 'joist.pdf');
  phone.perform('delete', id);
  await owner.post(`/jobs/${id}/publish`);
  phone.queue.sender.setOnline(true);
  await phone.sync();

  phone.queue.dismiss(id);
  expect(phone.syncStatus(id).kind).toBe('unsaved');
  expect(phone.fields(id)?.notes).toBe('Only on the phone');
  expect((await stored(id)).notes).toBe('Published');
  expect(await fileNames(id)).toEqual(['joist.pdf']);
});

test('removing a file from a draft that was deleted elsewhere is no success', async () => {
  const { owner, phone, syncedDraft } = await scene();
  const id = await syncedDraft();
  const fileId = await phone.attach(id, 'plan.pdf');
  await phone.sync();
  await owner.delete(`/jobs/${id}`);

  remove(phone, id, fileId);
  await phone.sync();
  expect(phone.syncStatus(id)).toMatchObject({ trouble: 'deleted' });
});

test('removing a file brings back a job that a restore lost', async () => {
  const { server, owner, phone, syncedDraft } = await scene();
  const restore = await backUp(server, owner.businessId);
  const id = await syncedDraft({ notes: 'Monday' });
  const fileId = await phone.attach(id, 'plan.pdf');
  await phone.sync();
  await restore();
  await phone.signIn();

  remove(phone, id, fileId);
  await phone.sync();
  expect(await phone.refresh()).toMatchObject([{ id, notes: 'Monday' }]);
  expect(phone.queue.list()).toEqual([]);
});

test('a private job with only a file left to send is filed again after a restore', async () => {
  const { server, owner, phone, syncedDraft } = await scene();
  const id = await syncedDraft();
  const restore = await backUp(server, owner.businessId);
  server.advance({ minutes: 1 });
  phone.queue.sender.setOnline(false);
  await phone.attach(id, 'joist.pdf');
  phone.perform('file', id);
  phone.queue.sender.setOnline(true);
  await phone.sync(flight =>
    phone.seen.get(id)?.status === 'archived' ? flight.lose() : flight.reply(),
  );
  await restore();
  await phone.signIn();

  await phone.sync();
  expect(await phone.refresh()).toMatchObject([
    { status: 'archived', attachments: [{ name: 'joist.pdf' }] },
  ]);
});
