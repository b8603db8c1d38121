import { expect, test } from 'vitest';
import { clashes } from '../../app/sync/syncStatus';
import { loseReply, REPORT, scene } from './scene';

test('F7: a draft deleted elsewhere is explained and can be kept, and the others sync', async () => {
  const { owner, phone, syncedDraft, stored, fileNames } = await scene();
  const first = await syncedDraft();
  const others = [await syncedDraft(), await syncedDraft()];
  phone.queue.sender.setOnline(false);
  for (const id of [first, ...others]) phone.edit(id, { notes: 'Offline' });
  await phone.attach(first, 'report.pdf');
  await owner.delete(`/jobs/${first}`);

  phone.queue.sender.setOnline(true);
  await phone.sync();
  for (const id of others) expect((await stored(id)).notes).toBe('Offline');
  expect(phone.syncStatus(first)).toMatchObject({ trouble: 'deleted' });

  const kept = phone.queue.keepAsNew(first)!;
  await phone.sync();
  expect(await stored(kept)).toMatchObject({ ...REPORT, notes: 'Offline' });
  expect(await fileNames(kept)).toEqual(['report.pdf']);
  expect((await owner.get(`/jobs/${first}`)).status).toBe(404);
  expect(phone.storage.getAllKeys()).toEqual([]);
});

test('F8: the owner’s species and the inspector’s offline notes both survive', async () => {
  const { phone, syncedDraft, ownerEdits, stored } = await scene();
  const id = await syncedDraft();
  await ownerEdits(id, { species: 'not-identified' });
  phone.edit(id, { notes: 'Live in the bearer' });
  await phone.sync();
  expect(await stored(id)).toMatchObject({
    species: 'not-identified',
    notes: 'Live in the bearer',
  });
});

test.each([
  ['mine', 'Inspector'],
  ['theirs', 'Owner'],
  ['both', 'Owner\n\nInspector'],
] as const)(
  'F8: when both changed the notes, the inspector can keep %s',
  async (choice, notes) => {
    const { phone, syncedDraft, ownerEdits, stored } = await scene();
    const id = await syncedDraft();
    await ownerEdits(id, { notes: 'Owner' });
    phone.edit(id, { notes: 'Inspector', severity: 'low' });
    await phone.sync();
    await phone.restart();
    expect(clashes(phone.queue.get(id)!)).toEqual(['notes']);
    expect(await stored(id)).toMatchObject({ notes: 'Owner', severity: 'low' });

    phone.queue.choose(id, 'notes', choice);
    await phone.sync();
    expect((await stored(id)).notes).toBe(notes);
    expect(phone.syncStatus(id).kind).toBe('synced');
  },
);

test.each(['a new draft', 'an edit'])(
  'typing on after the reply to %s is lost asks nothing, even if the owner edits too',
  async kind => {
    const { phone, syncedDraft, ownerEdits, stored } = await scene();
    const id = kind === 'an edit' ? await syncedDraft() : undefined;
    const typed = { ...REPORT, notes: 'Mud', severity: 'low' as const };
    const jobId = id ?? phone.draft(typed);
    if (id) phone.edit(id, typed);
    await phone.sync(loseReply);

    await ownerEdits(jobId, { species: 'other' });
    phone.edit(jobId, { notes: 'Mud tubes', severity: REPORT.severity });
    await phone.sync();
    expect(phone.syncStatus(jobId).kind).toBe('synced');
    expect(await stored(jobId)).toMatchObject({
      notes: 'Mud tubes',
      severity: REPORT.severity,
      species: 'other',
    });
  },
);

test('half-typed edits of a draft that the owner then published wait for Save', async () => {
  const { owner, phone, syncedDraft, stored } = await scene();
  const id = await syncedDraft();
  await owner.post(`/jobs/${id}/publish`);
  phone.edit(id, { severity: 'low' });
  await phone.sync();
  expect(phone.syncStatus(id).kind).toBe('unsaved');
  expect((await stored(id)).severity).toBe('high');

  phone.queue.save(id);
  await phone.sync();
  expect((await stored(id)).severity).toBe('low');
});
