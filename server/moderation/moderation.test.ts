import type { AlertPage, HiddenJob, Job, Page } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import {
  HOME,
  publishNew,
  readAllPages,
  saveDraft,
} from '../jobs/testing/sampleJobs';
import { testServer } from '../testing/testServer';

const reason = 'Not a real report';

test('a hidden job leaves the public, and its business sees why but cannot move it', async () => {
  const { owner, resident, editor } = await (await testServer()).cast();
  const { id } = await publishNew(owner);
  const shown = (await resident.get<object>(`/public/jobs/${id}`)).body;

  const hidden = await editor.post(`/moderation/jobs/${id}/hide`, { reason });
  expect(hidden.body).toEqual({ ...shown, hiddenReason: reason });
  expect((await resident.get(`/public/jobs/${id}`)).status).toBe(404);
  const stored = (await owner.get<Job>(`/jobs/${id}`)).body;
  expect(stored).toMatchObject({ status: 'hidden', hiddenReason: reason });

  await editor.post(`/moderation/jobs/${id}/hide`, { reason });
  for (const move of ['publish', 'archive'])
    expect((await owner.post(`/jobs/${id}/${move}`)).error?.code).toBe(
      'wrong_state',
    );
  expect((await owner.get(`/jobs/${id}`)).body).toEqual(stored);
});

test('showing a job again alerts nobody', async () => {
  const { owner, resident, editor } = await (await testServer()).cast();
  const { id } = await publishNew(owner);
  await editor.post(`/moderation/jobs/${id}/hide`, { reason });
  await resident.post('/properties', {
    label: 'Home',
    ...HOME,
    radiusKm: 2,
    types: ['termite'],
    alarmOn: true,
  });

  const shown = await editor.post(`/moderation/jobs/${id}/show`);
  expect((await resident.get(`/public/jobs/${id}`)).body).toEqual(shown.body);
  expect((await owner.get(`/jobs/${id}`)).body).toMatchObject({
    status: 'published',
    hiddenReason: null,
  });
  expect((await resident.get<Page<unknown>>('/alerts')).body.items).toEqual([]);
  expect((await owner.get<AlertPage>('/alerts')).body.items).toHaveLength(1);
});

test('an editor can neither reach a draft nor bring an archived job back', async () => {
  const { owner, editor } = await (await testServer()).cast();
  const draft = await saveDraft(owner);
  expect((await editor.post(`/moderation/jobs/${draft.id}/show`)).status).toBe(
    404,
  );
  const { id } = await publishNew(owner);
  await owner.post(`/jobs/${id}/archive`);
  expect((await editor.post(`/moderation/jobs/${id}/show`)).status).toBe(409);
});

test('hidden jobs are listed, the last hidden first', async () => {
  const server = await testServer();
  const { owner, editor } = await server.cast();
  await publishNew(owner);
  for (const reason of ['First', 'Second', 'Third']) {
    server.advance({ minutes: 1 });
    await editor.post(`/moderation/jobs/${(await publishNew(owner)).id}/hide`, {
      reason,
    });
  }
  const listed = await readAllPages<HiddenJob>(
    editor,
    '/moderation/jobs?limit=2',
  );
  expect(listed.map(job => job.hiddenReason)).toEqual([
    'Third',
    'Second',
    'First',
  ]);
});

test('hiding alerts the owner and the inspector who filed the job, once', async () => {
  const server = await testServer();
  const { owner, inspector, colleague, editor } = await server.cast();
  const { id } = await publishNew(inspector);

  await editor.post(`/moderation/jobs/${id}/hide`, { reason });
  await editor.post(`/moderation/jobs/${id}/hide`, { reason });

  const alertedTo = async (person: typeof owner) =>
    (await person.get<AlertPage>('/alerts')).body.items.filter(
      alert => alert.jobId === id,
    );
  expect(await alertedTo(owner)).toMatchObject([
    { kind: 'moderation', moderation: { hiddenReason: reason } },
  ]);
  expect(await alertedTo(inspector)).toMatchObject([
    { kind: 'moderation', moderation: { hiddenReason: reason } },
  ]);
  expect(await alertedTo(colleague)).toEqual([]);
});

test('a second editor neither replaces a reason nor undoes a hiding that they have not seen', async () => {
  const server = await testServer();
  const { owner, editor } = await server.cast();
  const second = await server.editor();
  const path = `/moderation/jobs/${(await publishNew(owner)).id}`;
  await editor.post(`${path}/hide`, { reason });

  for (const reply of [
    await second.post(`${path}/hide`, { reason: 'Duplicate' }),
    await second.post(`${path}/show`, { hiddenReason: 'Duplicate' }),
  ]) {
    expect(reply.error).toMatchObject({
      code: 'wrong_state',
      message: expect.stringContaining(reason),
    });
  }
  expect((await editor.get('/moderation/jobs')).body).toMatchObject({
    items: [{ hiddenReason: reason }],
  });
  expect(
    (await second.post(`${path}/show`, { hiddenReason: reason })).status,
  ).toBe(200);
});
