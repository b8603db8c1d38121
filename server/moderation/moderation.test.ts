import type { HiddenJob, Job, Page } from '@pestwatch/contract';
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
