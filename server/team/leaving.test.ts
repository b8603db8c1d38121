import type {
  AlertPage,
  Me,
  Page,
  SentInvite,
  TeamMember,
} from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { publishNew } from '../jobs/testing/sampleJobs';
import { outcome, tally } from '../testing/replies';
import { testServer } from '../testing/testServer';
import type { Person } from '../testing/testServer';

const hire = async (owner: Person, person: Person) =>
  person.post(
    '/invites/redeem',
    (await owner.post<SentInvite>('/invites', person)).body,
  );

const listed = async (owner: Person, { id }: Person) =>
  (await owner.get<Page<TeamMember>>('/team')).body.items.find(
    member => member.userId === id,
  );

test('an inspector leaves their jobs behind, and joins a new employer', async () => {
  const { owner, inspector, rival } = await (await testServer()).cast();
  const { id } = await publishNew(inspector);
  expect((await inspector.post('/team/leave')).status).toBe(204);
  expect(outcome(await inspector.get(`/jobs/${id}`))).toBe('not_a_member');
  expect((await owner.get(`/jobs/${id}`)).body).toMatchObject({
    inspectorName: inspector.name,
  });
  expect(outcome(await hire(rival, inspector))).toBe('ok');

  const late = await inspector.post('/team/leave', {
    businessId: owner.businessId,
  });
  expect(outcome(late)).toBe('not_a_member');
  expect((await inspector.get<Me>('/me')).body.business?.id).toBe(
    rival.businessId,
  );
});

test('whoever left comes back only by a new invite', async () => {
  const { owner, inspector } = await (await testServer()).cast();
  await inspector.post('/team/leave');
  expect(await listed(owner, inspector)).toMatchObject({
    status: 'deactivated',
    hasLeft: true,
  });
  expect(
    outcome(await owner.patch(`/team/${inspector.id}`, { status: 'active' })),
  ).toBe('wrong_state');
  await hire(owner, inspector);
  expect(await listed(owner, inspector)).toMatchObject({
    status: 'active',
    hasLeft: false,
  });
});

test('an owner cannot leave, also when made owner at that moment', async () => {
  const { owner, inspector } = await (await testServer()).cast();
  expect(outcome(await owner.post('/team/leave'))).toBe('owner_must_hand_over');
  expect(
    await tally([
      owner.post('/business/transfer', {
        userId: inspector.id,
        password: owner.password,
      }),
      inspector.post('/team/leave'),
    ]),
  ).toMatchObject({ ok: 1 });
  expect((await owner.get<Me>('/me')).body.ownerId).not.toBeNull();
});

test('someone who chose Business by mistake carries on as a resident, and a real owner cannot', async () => {
  const server = await testServer();
  const { body } = await server.stranger.post<{ token: string }>(
    '/auth/sign-up',
    {
      name: 'Ana',
      email: 'ana@example.com',
      password: 'a long password',
      role: 'owner',
    },
  );
  await server.as(body).post('/me/resident');
  expect((await server.as(body).get<Me>('/me')).body.user.role).toBe(
    'resident',
  );
  expect(outcome(await (await server.owner()).post('/me/resident'))).toBe(
    'already_a_member',
  );
});

test('everyone whose role changes gets an alert that says what happened', async () => {
  const server = await testServer();
  const { owner, inspector, colleague } = await server.cast();
  const { password } = owner;
  for (const step of [
    () => owner.patch(`/team/${colleague.id}`, { status: 'deactivated' }),
    () => owner.patch(`/team/${colleague.id}`, { status: 'deactivated' }),
    () => owner.patch(`/team/${colleague.id}`, { status: 'active' }),
    () => colleague.post('/team/leave'),
    () => owner.post('/business/transfer', { userId: inspector.id, password }),
    () => inspector.post('/business/close', { password }),
  ]) {
    server.advance({ seconds: 1 });
    await step();
  }
  const told = async (person: Person) =>
    (await person.get<AlertPage>('/alerts')).body.items
      .map(alert => alert.membership?.change)
      .reverse();
  expect(await told(colleague)).toEqual(['deactivated', 'reactivated', 'left']);
  expect(await told(owner)).toEqual([
    'inspectorLeft',
    'noLongerOwner',
    'businessClosed',
  ]);
  expect(await told(inspector)).toEqual(['madeOwner', 'businessClosed']);
});
