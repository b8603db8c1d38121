import type { Job, Page, PlanStatus } from '@pestwatch/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { photoFile } from '../support/photos';
import { HOME } from '../support/places';
import { tick } from './link';
import { Phone } from './phone';
import { loseReply, loseRequest, REPORT, scene } from './scene';

test('F1: a save, an upload and a publish whose replies are lost count once', async () => {
  const { server, owner, inspector, phone } = await scene();
  const resident = await server.resident();
  await resident.post('/properties', {
    label: 'Home',
    ...HOME,
    radiusKm: 2,
    types: ['termite'],
    alarmOn: true,
  });

  const id = phone.draft(REPORT);
  await phone.attach(id, 'joist.jpg', (await photoFile()).buffer);
  await phone.sync(loseReply);
  await phone.sync(flight =>
    flight.route.includes('attachments') ? loseReply(flight) : flight.reply(),
  );
  expect(await phone.shelf.names()).toHaveLength(1);
  await phone.sync();
  const baseVersion = phone.seen.get(id)?.version;
  await inspector.post(`/jobs/${id}/publish`, { baseVersion });
  const again = await inspector.post(`/jobs/${id}/publish`, { baseVersion });

  expect(again.status).toBe(200);
  expect(phone.link.routes).toHaveLength(4);
  expect(await phone.shelf.names()).toEqual([]);
  expect((await owner.get<Page<Job>>('/jobs')).body.items).toMatchObject([
    { id, status: 'published', attachments: [{ name: 'joist.jpg' }] },
  ]);
  const plan = await owner.get<PlanStatus>('/billing');
  expect(plan.body.publishedThisMonth).toBe(1);
  const alerts = await resident.get<Page<unknown>>('/alerts');
  expect(alerts.body.items).toHaveLength(1);
});

test('F4: when photo 4 of 5 fails, the job is incomplete and Retry sends only that one', async () => {
  const { phone, fileNames } = await scene();
  const id = phone.draft(REPORT);
  const files = [];
  for (const name of '12345') files.push(await phone.attach(id, name));
  const fourth = `PUT /jobs/${id}/attachments/${files[3]}`;

  await phone.sync(flight =>
    flight.route === fourth ? flight.lose() : flight.reply(),
  );
  expect(phone.syncStatus(id)).toMatchObject({ sent: 4, total: 5 });

  phone.link.routes.length = 0;
  phone.queue.retry(id, files[3]);
  await phone.drain();
  expect(phone.link.routes).toEqual([fourth]);
  expect(await fileNames(id)).toEqual([...'12345']);
  expect(phone.syncStatus(id).kind).toBe('synced');
});

test('a refused file needs attention, holds up no other, and can be removed', async () => {
  const { phone, fileNames } = await scene();
  const id = phone.draft(REPORT);
  const bad = await phone.attach(id, 'bad', Buffer.from('plain text'));
  await phone.attach(id, 'good');
  await phone.sync();
  expect(phone.syncStatus(id)).toMatchObject({
    trouble: 'file',
    message: expect.stringContaining('Only JPEG'),
  });

  phone.queue.detach(id, bad);
  await phone.sync();
  expect(phone.syncStatus(id).kind).toBe('synced');
  expect(await fileNames(id)).toEqual(['good']);
});

test('a file removed while its upload is in doubt does not stay on the job', async () => {
  const { phone, syncedDraft, fileNames } = await scene();
  const id = await syncedDraft();
  const file = await phone.attach(id, 'wrong house');
  await phone.sync(loseReply);
  phone.queue.detach(id, file);
  await phone.sync();
  expect(await fileNames(id)).toEqual([]);
});

test('F5: an upload that takes 60 s finishes, and only 15 s without progress times out', async () => {
  const { phone, syncedDraft, fileNames } = await scene();
  const id = await syncedDraft();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());

  await phone.attach(id, 'slow');
  await tick();
  const slow = phone.link.flight;
  for (let tenth = 1; tenth <= 10; tenth++) {
    await vi.advanceTimersByTimeAsync(6_000);
    slow?.progress(tenth / 10);
  }
  expect(phone.syncStatus(id)).toMatchObject({ kind: 'sending', progress: 1 });
  await phone.drain();
  expect(await fileNames(id)).toEqual(['slow']);

  await phone.attach(id, 'stalled');
  await tick();
  await vi.advanceTimersByTimeAsync(14_999);
  expect(phone.link.flight).not.toBeNull();
  await vi.advanceTimersByTimeAsync(1);
  expect(phone.link.flight).toBeNull();
  await phone.sync();
  expect(await fileNames(id)).toEqual(['slow', 'stalled']);
});

test('F6: a form survives a kill and a 401, and another account sees none of it', async () => {
  const { server, owner, inspector, phone, stored } = await scene();
  const id = crypto.randomUUID();
  phone.queue.openNew(id, {});
  phone.queue.edit(id, { notes: 'Mud leads under the bathr' });
  await phone.expireToken();
  await phone.restart();
  await phone.sync();
  expect(phone.token).toBeNull();

  await phone.signIn(await server.inspector(owner));
  await phone.sync();
  expect(phone.queue.list()).toEqual([]);
  expect(phone.queue.interruptedForm()).toBeUndefined();
  expect(await phone.refresh()).toEqual([]);

  await phone.signIn(inspector);
  expect(phone.queue.interruptedForm()).toBe(id);
  await phone.sync();
  expect(await stored(id)).toMatchObject({
    notes: 'Mud leads under the bathr',
    inspectorId: inspector.id,
  });
});

test('F9: a new phone that is refreshed and killed during its first download deletes nothing', async () => {
  const { server, inspector, phone, syncedDraft } = await scene();
  for (const notes of 'abc')
    await phone.attach(await syncedDraft({ notes }), notes);
  await phone.sync();
  const before = await phone.refresh();

  const newPhone = await new Phone(server, inspector).signIn();
  const own = newPhone.draft({ notes: 'new' });
  const [first] = before;
  newPhone.queue.open(first!.id, { ...first!, attachments: [] });
  await newPhone.sync(loseRequest);
  await newPhone.restart();
  await newPhone.refresh();
  await newPhone.sync();

  expect(new Set(newPhone.link.routes)).toEqual(new Set([`PUT /jobs/${own}`]));
  const after = await phone.refresh();
  expect(after.filter(job => job.id !== own)).toEqual(before);
  expect(after).toHaveLength(4);
});

test('a deactivated inspector’s drafts wait, and go out after reactivation', async () => {
  const { owner, inspector, phone, stored } = await scene();
  const member = `/team/${inspector.id}`;
  await owner.patch(member, { status: 'deactivated' });
  const id = phone.draft(REPORT);
  await phone.sync();
  expect(phone.syncStatus(id).kind).toBe('onPhone');

  await owner.patch(member, { status: 'active' });
  await phone.restart();
  await phone.sync();
  expect(await stored(id)).toMatchObject(REPORT);
});
