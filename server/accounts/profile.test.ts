import type { Me } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { publishNew, saveDraft } from '../jobs/testing/sampleJobs';
import { requestScene } from '../requests/testing/requestScene';
import { outcome, times } from '../testing/replies';
import { testServer } from '../testing/testServer';
import { JOBS_PER_STEP } from './deleteAccount';

test('a profile edit changes what it names, and never the role or the email', async () => {
  const rita = await (await testServer()).resident();
  const change = {
    phone: '0412 345 678',
    licenceNo: 'TPCL #877175',
    notificationSettings: { infestation: true, request: false, news: false },
  };
  await rita.patch('/me', {
    ...change,
    role: 'editor',
    email: 'new@example.com',
  });
  await rita.patch('/me', {});
  expect((await rita.get<Me>('/me')).body.user).toMatchObject({
    ...change,
    name: rita.name,
    role: 'resident',
    email: rita.email,
  });
  expect((await rita.patch('/me', { phone: null })).body).toMatchObject({
    ...change,
    phone: null,
  });
});

test("deleting an account asks for the password, and removes the person's properties, alerts and requests", async () => {
  const { server, owner, resident, send } = await requestScene();
  await send();
  await publishNew(owner, { lat: -27.461, lng: 153.007 });
  const counts = () =>
    Promise.all(
      (['properties', 'alerts', 'inspectionRequests'] as const).map(
        async table =>
          (await server.db.selectFrom(table).select('id').execute()).length,
      ),
    );
  expect(
    (await resident.delete('/me', { password: 'a wrong guess' })).error?.fields,
  ).toHaveProperty('password');
  expect(await counts()).toEqual([1, 2, 1]);

  expect((await resident.delete('/me', resident)).status).toBe(204);
  expect(await counts()).toEqual([0, 1, 0]);
  // What is left tells the business that the request is off.
  expect(
    await server.db
      .selectFrom('alerts')
      .select(['userId', 'requestId'])
      .execute(),
  ).toEqual([{ userId: owner.id, requestId: null }]);
  expect(outcome(await resident.get('/me'))).toBe('not_signed_in');
  expect(
    outcome(
      await server.stranger.post('/auth/sign-up', {
        ...resident,
        role: 'resident',
      }),
    ),
  ).toBe('ok');
});

test("a deleted inspector's jobs stay with the business, without a name, and the seat is free", async () => {
  const { owner, inspector } = await (await testServer()).cast();
  const { id } = await publishNew(inspector);
  await inspector.delete('/me', inspector);
  expect((await owner.get(`/jobs/${id}`)).body).toMatchObject({
    status: 'published',
    inspectorId: null,
    inspectorName: null,
  });
  expect((await owner.get('/billing')).body).toMatchObject({
    activeInspectors: 1,
    publishedThisMonth: 1,
  });
});

test('an account with more jobs than one step takes is deleted whole', async () => {
  const server = await testServer();
  const { inspector } = await server.cast();
  await Promise.all(times(JOBS_PER_STEP + 1, () => saveDraft(inspector)));
  expect((await inspector.delete('/me', inspector)).status).toBe(204);
  expect(outcome(await inspector.get('/me'))).toBe('not_signed_in');
  const jobs = await server.db
    .selectFrom('jobs')
    .select('inspectorId')
    .execute();
  expect(jobs).toEqual(times(JOBS_PER_STEP + 1, () => ({ inspectorId: null })));
});
