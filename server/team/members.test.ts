import type { Me, Page, SentInvite } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { BUSINESS } from '../testing/people';
import { outcome, tally, times } from '../testing/replies';
import { testServer } from '../testing/testServer';
import type { Person } from '../testing/testServer';

const setStatus = (owner: Person, { id }: Person, status: string) =>
  owner.patch(`/team/${id}`, { status });

test('a deactivated inspector loses access at once, lands on the resident home, and can be reactivated', async () => {
  const { owner, inspector } = await (await testServer()).cast();
  expect((await setStatus(owner, inspector, 'deactivated')).body).toMatchObject(
    { userId: inspector.id, status: 'deactivated' },
  );
  expect(outcome(await inspector.get('/billing'))).toBe('not_a_member');
  expect((await inspector.get<Me>('/me')).body).toMatchObject({
    user: { role: 'resident' },
    business: null,
    membership: { status: 'deactivated' },
  });

  await setStatus(owner, inspector, 'active');
  expect((await inspector.get<Me>('/me')).body).toMatchObject({
    user: { role: 'inspector' },
    business: { id: owner.businessId },
  });
});

test("the owner can remove neither themselves nor another business's inspector", async () => {
  const { owner, inspector, rival } = await (await testServer()).cast();
  expect(outcome(await setStatus(owner, owner, 'deactivated'))).toBe(
    'forbidden',
  );
  expect(outcome(await setStatus(rival, inspector, 'deactivated'))).toBe(
    'not_found',
  );
});

test('with both free seats taken, inviting and reactivating are refused until one is freed', async () => {
  const { owner, inspector, deactivated } = await (await testServer()).cast();
  const { error } = await owner.post('/invites', {
    email: 'third@example.com',
  });
  expect(error).toMatchObject({
    code: 'plan_limit',
    message: expect.stringContaining('2 inspectors'),
  });
  expect(outcome(await setStatus(owner, deactivated, 'active'))).toBe(
    'plan_limit',
  );
  await setStatus(owner, inspector, 'deactivated');
  expect(outcome(await setStatus(owner, deactivated, 'active'))).toBe('ok');
});

test('six people redeeming at once take two seats, and the other codes work after an upgrade', async () => {
  const server = await testServer();
  const twin = await server.twin();
  const owner = await server.owner();
  const people = await Promise.all(
    times(6, async () => {
      const person = await server.resident();
      return {
        person,
        sent: (await owner.post<SentInvite>('/invites', person)).body,
      };
    }),
  );
  const redeemAll = () =>
    tally(
      people.map(({ person, sent }, n) =>
        (n % 2 ? person : twin.as(person)).post('/invites/redeem', sent),
      ),
    );
  expect(await redeemAll()).toEqual({ ok: 2, plan_limit: 4 });
  await owner.post('/billing/purchase', { productId: 'pro_monthly' });
  expect(await redeemAll()).toEqual({ ok: 4, invite_used: 2 });
});

test('parallel reactivations cannot share the last seat', async () => {
  const { owner, inspector, deactivated } = await (await testServer()).cast();
  await setStatus(owner, inspector, 'deactivated');
  expect(
    await tally(
      [inspector, deactivated].map(person =>
        setStatus(owner, person, 'active'),
      ),
    ),
  ).toEqual({ ok: 1, plan_limit: 1 });
});

test('someone who has joined another business is not taken back from it', async () => {
  const { owner, inspector } = await (await testServer()).cast();
  await setStatus(owner, inspector, 'deactivated');
  await inspector.post('/business', BUSINESS);
  expect(outcome(await setStatus(owner, inspector, 'active'))).toBe(
    'already_a_member',
  );
});

test('a left-over code does not undo a deactivation', async () => {
  const { owner, inspector } = await (await testServer()).cast();
  await setStatus(owner, inspector, 'deactivated');
  const sent = await owner.post<SentInvite>('/invites', inspector);
  await setStatus(owner, inspector, 'active');
  await setStatus(owner, inspector, 'deactivated');
  expect(outcome(await inspector.post('/invites/redeem', sent.body))).toBe(
    'invite_invalid',
  );
});

test.each(['/team', '/invites'])(
  '%s pages through every row once, and refuses a bad cursor',
  async path => {
    const server = await testServer();
    const owner = await server.owner({ plan: 'pro' });
    await Promise.all(times(4, () => server.inspector(owner)));
    await tally(
      times(5, n => owner.post('/invites', { email: `new${n}@example.com` })),
    );

    const page = async (query: string) =>
      (await owner.get<Page<unknown>>(`${path}?${query}`)).body;
    const first = await page('limit=3');
    const second = await page(`limit=3&cursor=${first.nextCursor}`);
    expect(second).toMatchObject({ items: { length: 2 }, nextCursor: null });
    expect([...first.items, ...second.items]).toEqual((await page('')).items);
    expect(
      (await owner.get(`${path}?cursor=WzEsMl0`)).error?.fields,
    ).toHaveProperty('cursor');
  },
);
