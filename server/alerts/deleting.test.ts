import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { InspectionRequest } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { transact } from '../db/transaction';
import { createInfestationAlerts } from './createAlerts';
import {
  HOME,
  addAlarm,
  alertsOf,
  draftJob,
  publishJob,
  street,
} from './testing/fixtures';

test('deleting an account removes its alerts, and those that name it to a business', async () => {
  const { server, owner, resident, home } = await street();
  await publishJob(owner);
  const { body } = await resident.post<InspectionRequest>('/requests', {
    businessId: owner.businessId,
    propertyId: home.id,
    preferredDates: ['2027-03-20'],
    contactConsent: true,
  });
  expect(await alertsOf(owner)).toMatchObject([
    {
      kind: 'request',
      requestId: body.id,
      request: {
        status: 'pending',
        side: 'business',
        otherParty: resident.name,
      },
    },
  ]);

  await resident.delete('/me', { password: resident.password });
  expect(
    await server.db.selectFrom('alerts').selectAll().execute(),
  ).toMatchObject([
    { userId: owner.id, requestId: null, request: { otherParty: '' } },
  ]);
});

test.each(['properties', 'users'] as const)(
  'a deletion from %s during a publish takes its new alert too',
  async table => {
    const { server, inspector, resident, home } = await street();
    const job = await draftJob(inspector);

    let deletion: Promise<unknown> | undefined;
    await transact(server.db, async tx => {
      await createInfestationAlerts(tx, server.services, {
        ...job,
        ...HOME,
        type: 'termite',
      });
      deletion = server.db
        .deleteFrom(table)
        .where('id', 'in', [home.id, resident.id])
        .execute();
      // Time for the deletion to start waiting for this transaction.
      await sleep(200);
    });

    await deletion;
    expect(await server.db.selectFrom('alerts').selectAll().execute()).toEqual(
      [],
    );
  },
);

test.each(['properties', 'users'] as const)(
  'a publish survives a deletion from %s that commits during it',
  async table => {
    const { server, inspector, resident, rival, home } = await street();
    await addAlarm(rival);
    const { id } = await draftJob(inspector);

    const deletion = await server.db.startTransaction().execute();
    await deletion
      .deleteFrom(table)
      .where('id', 'in', [home.id, resident.id])
      .execute();
    const publishing = inspector.post(`/jobs/${id}/publish`);
    // Time for the publish to reach the row that the deletion holds.
    await sleep(200);
    await deletion.commit().execute();

    expect((await publishing).status).toBe(200);
    expect(
      await server.db.selectFrom('alerts').select('userId').execute(),
    ).toEqual([{ userId: rival.id }]);
  },
);

test('a former owner who is deactivated keeps no alert that names a resident', async () => {
  const { owner, inspector, resident, home } = await street();
  await resident.post('/requests', {
    businessId: owner.businessId,
    propertyId: home.id,
    preferredDates: ['2027-03-20'],
    contactConsent: true,
  });
  await owner.post('/business/transfer', {
    userId: inspector.id,
    password: owner.password,
  });
  const kinds = async () =>
    (await alertsOf(owner)).map(alert => alert.kind).sort();
  expect(await kinds()).toEqual(['membership', 'request']);
  await inspector.patch(`/team/${owner.id}`, { status: 'deactivated' });
  expect(await kinds()).toEqual(['membership', 'membership']);
});

test('marking and deleting reach every alert of a long list, and no other', async () => {
  const { server, inspector, resident, rival, home } = await street();
  await addAlarm(rival);
  await addAlarm(resident, { label: 'Shed' });
  const { createdAt } = await publishJob(inspector);
  const more = Array.from({ length: 1100 }, () => ({
    id: randomUUID(),
    userId: resident.id,
    kind: 'infestation' as const,
    createdAt,
    jobId: randomUUID(),
    propertyId: home.id,
  }));
  await server.db.insertInto('alerts').values(more).execute();

  await resident.post('/alerts/read');
  expect(await alertsOf(resident, '?unread=true')).toEqual([]);
  expect((await rival.delete(`/properties/${home.id}`)).status).toBe(404);
  await resident.delete(`/properties/${home.id}`);
  expect(await alertsOf(resident)).toMatchObject([{ propertyLabel: 'Shed' }]);
  expect(await alertsOf(rival)).toMatchObject([{ read: false }]);
});
