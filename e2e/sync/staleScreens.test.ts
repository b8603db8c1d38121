import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { fileForm } from '../support/api';
import { pdfOf } from './phone';
import { loseReply, REPORT, scene } from './scene';

const ACTIONS = ['delete', 'file'] as const;

test.each(ACTIONS)(
  '%s does nothing to a draft whose notes changed meanwhile, and names them',
  async action => {
    const { phone, syncedDraft, ownerEdits, stored } = await scene();
    const id = await syncedDraft();
    phone.queue.sender.setOnline(false);
    phone.edit(id, { severity: 'low' });
    phone.perform(action, id);
    await phone.restart();
    await phone.link.flight?.lose();
    await ownerEdits(id, { notes: 'Second nest' });
    await phone.sync();

    expect(phone.queue.get(id)?.cancelled).toMatchObject({
      action,
      parts: ['notes'],
    });
    expect(await stored(id)).toMatchObject({
      status: 'draft',
      notes: 'Second nest',
      severity: 'low',
    });
    phone.queue.dismiss(id);
    expect(phone.queue.list()).toEqual([]);
  },
);

test.each(ACTIONS)(
  '%s does nothing to a draft that only gained a file',
  async action => {
    const { owner, phone, syncedDraft, stored } = await scene();
    const id = await syncedDraft();
    await owner.put(
      `/jobs/${id}/attachments/${randomUUID()}`,
      fileForm(pdfOf('plan'), 'plan.pdf'),
    );
    phone.perform(action, id);
    await phone.sync();
    expect(phone.queue.get(id)?.cancelled).toMatchObject({
      parts: [],
      filesAdded: 1,
    });
    expect(await stored(id)).toMatchObject({
      status: 'draft',
      attachments: [{ name: 'plan.pdf' }],
    });
  },
);

test.each(ACTIONS)(
  '%s leaves a job that was published meanwhile as it is, unsent edits included',
  async action => {
    const { owner, phone, syncedDraft, stored } = await scene();
    const id = await syncedDraft();
    phone.queue.sender.setOnline(false);
    phone.edit(id, { species: 'not-identified' });
    phone.queue.save(id);
    phone.perform(action, id);
    const published = await owner.post(`/jobs/${id}/publish`);

    phone.queue.sender.setOnline(true);
    await phone.sync();
    expect(phone.queue.get(id)?.cancelled).toMatchObject({
      status: 'published',
    });
    expect(await stored(id)).toEqual(published.body);
  },
);

test('a change that arrives while the question is open cancels the answer', async () => {
  const { phone, syncedDraft, ownerEdits, stored } = await scene();
  const id = await syncedDraft();
  const seen = phone.look(id);
  await ownerEdits(id, { client: 'Unit 4' });
  await phone.refresh();
  phone.perform('delete', id, seen);
  await phone.sync();
  expect(phone.queue.get(id)?.cancelled).toMatchObject({ parts: ['client'] });
  expect((await stored(id)).client).toBe('Unit 4');
});

test('a phone’s own save and upload, with their replies lost, do not stop its deletion', async () => {
  const { owner, phone, syncedDraft } = await scene();
  const id = await syncedDraft();
  phone.edit(id, { notes: 'Wrong house' });
  await phone.attach(id, 'own.pdf');
  await phone.sync(loseReply);
  phone.perform('delete', id);
  await phone.sync();
  expect((await owner.get(`/jobs/${id}`)).status).toBe(404);
  expect(phone.queue.list()).toEqual([]);
});

test('a phone’s own file, sent while the question is open, does not stop the filing', async () => {
  const { phone, syncedDraft, stored } = await scene();
  const id = await syncedDraft();
  const seen = phone.look(id);
  await phone.attach(id, 'own.pdf');
  await phone.sync();
  phone.perform('file', id, seen);
  await phone.sync();
  expect((await stored(id)).status).toBe('archived');
});

test('a report filed privately offline is filed before its files are sent', async () => {
  const { phone, stored } = await scene();
  phone.queue.sender.setOnline(false);
  const id = phone.draft(REPORT);
  const file = await phone.attach(id, 'joist.pdf');
  phone.perform('file', id);
  phone.queue.sender.setOnline(true);
  await phone.sync();

  expect(phone.link.routes).toEqual([
    `PUT /jobs/${id}`,
    `POST /jobs/${id}/archive`,
    `PUT /jobs/${id}/attachments/${file}`,
  ]);
  expect(await stored(id)).toMatchObject({
    status: 'archived',
    publishedAt: null,
  });
  expect(phone.queue.list()).toEqual([]);
});

test('edits saved offline to a draft that is published meanwhile wait for Save again', async () => {
  const { owner, phone, syncedDraft, stored } = await scene();
  const id = await syncedDraft();
  phone.queue.sender.setOnline(false);
  phone.edit(id, { species: 'other', severity: 'low' });
  phone.queue.save(id);
  const published = await owner.post(`/jobs/${id}/publish`);
  phone.queue.sender.setOnline(true);
  await phone.sync();
  expect(phone.syncStatus(id).kind).toBe('unsaved');
  expect(await stored(id)).toEqual(published.body);
});

test('another type waits for its species, while the draft’s other edits go out', async () => {
  const { phone, syncedDraft, stored } = await scene();
  const id = await syncedDraft();
  phone.edit(id, { type: 'general', species: null, details: {} });
  phone.edit(id, { notes: 'Roof void' });
  await phone.sync();
  expect(await stored(id)).toMatchObject({ ...REPORT, notes: 'Roof void' });

  phone.edit(id, { species: 'roof-rat' });
  await phone.sync();
  expect(await stored(id)).toMatchObject({
    type: 'general',
    species: 'roof-rat',
  });
  expect(phone.queue.list()).toEqual([]);
});
