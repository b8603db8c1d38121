import { randomUUID } from 'node:crypto';
import type { Me, SentInvite } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { publishNew, saveDraft } from '../jobs/testing/sampleJobs';
import { requestScene } from '../requests/testing/requestScene';
import { BUSINESS, PASSWORD } from '../testing/people';
import { outcome, tally } from '../testing/replies';
import { testServer } from '../testing/testServer';
import type { Person } from '../testing/testServer';

const transfer = (owner: Person, { id }: Person, password = PASSWORD) =>
  owner.post('/business/transfer', { userId: id, password });
const close = (owner: Person, password = PASSWORD) =>
  owner.post('/business/close', { password });
const me = async (person: Person) => (await person.get<Me>('/me')).body;

test('a transfer swaps owner and inspector at once, and frees the old owner to leave', async () => {
  const { owner, inspector } = await (await testServer()).cast();
  expect(outcome(await owner.delete('/me', owner))).toBe(
    'owner_must_hand_over',
  );
  expect((await transfer(owner, inspector)).status).toBe(204);

  expect(await me(inspector)).toMatchObject({
    user: { role: 'owner' },
    membership: { role: 'owner' },
  });
  expect(await me(owner)).toMatchObject({
    user: { role: 'inspector' },
    membership: { role: 'inspector', status: 'active' },
  });
  expect(outcome(await owner.get('/team'))).toBe('owner_only');
  expect(outcome(await owner.delete('/me', owner))).toBe('ok');
});

test('a transfer needs the password, and the account then names the new owner', async () => {
  const { owner, inspector } = await (await testServer()).cast();
  const unasked = await owner.post('/business/transfer', {
    userId: inspector.id,
  });
  expect(unasked.error?.fields).toEqual({ password: 'Enter your password.' });
  expect(outcome(await transfer(owner, inspector, 'a wrong guess'))).toBe(
    'wrong_password',
  );
  expect((await me(owner)).ownerId).toBe(owner.id);
  await transfer(owner, inspector);
  expect((await me(owner)).ownerId).toBe(inspector.id);
});

test('only an active inspector of the business can take it over', async () => {
  const { owner, deactivated, rival, resident } = await (
    await testServer()
  ).cast();
  expect(
    await tally(
      [owner, deactivated, rival, resident].map(heir => transfer(owner, heir)),
    ),
  ).toEqual({ invalid: 4 });
});

test('two transfers at once leave one owner', async () => {
  const { owner, inspector, colleague } = await (await testServer()).cast();
  expect(
    await tally([transfer(owner, inspector), transfer(owner, colleague)]),
  ).toEqual({ ok: 1, owner_only: 1 });
});

test('a transfer to someone who is deleting their account never leaves the business ownerless', async () => {
  const server = await testServer();
  const { owner, inspector } = await server.cast();
  expect(
    await tally([
      inspector.delete('/me', inspector),
      transfer(owner, inspector),
    ]),
  ).toMatchObject({ ok: 1 });
  const owners = server.db
    .selectFrom('memberships')
    .select('userId')
    .where('businessId', '=', owner.businessId)
    .where('role', '=', 'owner');
  expect(await owners.execute()).toHaveLength(1);
});

test('closing asks for the password, then ends memberships, invites and requests, and keeps only published jobs', async () => {
  const { server, owner, inspector, resident, send } = await requestScene();
  await owner.post('/billing/purchase', { productId: 'pro_monthly' });
  const invite = await owner.post<SentInvite>('/invites', resident);
  const request = await send();
  const published = await publishNew(inspector);
  await saveDraft(inspector);

  expect(outcome(await close(owner, 'a wrong guess'))).toBe('wrong_password');
  expect((await close(owner)).status).toBe(204);

  for (const person of [owner, inspector])
    expect(await me(person)).toMatchObject({
      user: { role: 'resident' },
      business: null,
    });
  expect(outcome(await resident.post('/invites/redeem', invite.body))).toBe(
    'invite_invalid',
  );
  expect(
    (await resident.get(`/requests/${request.body.id}`)).body,
  ).toMatchObject({ status: 'cancelled' });
  expect(outcome(await send())).toBe('business_closed');
  expect(
    (await resident.get(`/public/jobs/${published.id}`)).body,
  ).toMatchObject({ company: { name: BUSINESS.name } });
  expect(await server.db.selectFrom('jobs').select('id').execute()).toEqual([
    { id: published.id },
  ]);
});

test('after closing, the owner can start again or delete the account', async () => {
  const { owner, rival } = await (await testServer()).cast();
  await Promise.all([close(owner), close(rival)]);
  expect(
    await tally([
      owner.post('/business', BUSINESS),
      rival.delete('/me', rival),
    ]),
  ).toEqual({ ok: 2 });
  expect((await me(owner)).membership).toMatchObject({
    role: 'owner',
    status: 'active',
  });
});

test('closing from an old screen does not close the business that was opened since', async () => {
  const owner = await (await testServer()).owner();
  await close(owner);
  expect((await me(owner)).ownerId).toBeNull();
  await owner.post('/business', BUSINESS);
  const { businessId, password } = owner;
  expect(
    outcome(await owner.post('/business/close', { businessId, password })),
  ).toBe('not_a_member');
  expect((await me(owner)).business).not.toBeNull();
});

test('registering again with the same id is a repeat, and with any other changes nothing', async () => {
  const { resident, rival, editor } = await (await testServer()).cast();
  const id = randomUUID();
  const register = (person: Person, name: string, as = id) =>
    person.post('/business', { ...BUSINESS, id: as, name });
  await register(resident, 'First');
  expect(outcome(await register(resident, 'Corrected'))).toBe('ok');
  expect(outcome(await register(resident, 'Second', randomUUID()))).toBe(
    'already_a_member',
  );
  expect(
    await tally([register(rival, 'Taken'), register(editor, 'Taken')]),
  ).toEqual({ wrong_state: 2 });
  expect((await me(resident)).business).toMatchObject({
    id,
    name: 'Corrected',
  });
});
