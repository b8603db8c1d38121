import type { Me } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { outcome } from '../testing/replies';
import { testServer } from '../testing/testServer';
import type { Person } from '../testing/testServer';

const purchase = (owner: Person, productId = 'pro_monthly') =>
  owner.post('/billing/purchase', { productId });

test('a purchase gives Pro for 30 days, and repeating it adds nothing', async () => {
  const { owner } = await (await testServer()).cast();
  const pro = {
    plan: 'pro',
    planExpiresAt: '2027-04-14T02:00:00.000Z',
    purchasable: true,
    publishedThisMonth: 0,
    activeInspectors: 2,
  };
  expect((await purchase(owner)).body).toEqual(pro);
  expect((await purchase(owner)).body).toEqual(pro);
});

test('when Pro lapses nobody is removed, and only additions stop', async () => {
  const server = await testServer();
  const { owner, deactivated: third } = await server.cast();
  await purchase(owner);
  await owner.patch(`/team/${third.id}`, { status: 'active' });
  server.advance({ days: 30 });

  expect((await third.get('/billing')).body).toMatchObject({
    plan: 'free',
    activeInspectors: 3,
  });
  expect((await owner.get<Me>('/me')).body.business?.plan).toBe('free');
  expect(
    outcome(await owner.post('/invites', { email: 'fourth@example.com' })),
  ).toBe('plan_limit');
});

test('with billing off, or another product, the plan stays free', async () => {
  const owner = await (
    await testServer({ settings: { billing: 'off' } })
  ).owner();
  expect((await purchase(owner)).error).toMatchObject({
    code: 'billing_off',
    message: expect.stringContaining('operator'),
  });
  expect(outcome(await purchase(owner, 'pro_forever'))).toBe('invalid');
  expect((await owner.get('/billing')).body).toMatchObject({
    plan: 'free',
    purchasable: false,
  });
});

test('a purchase does not put an end date on Pro that the operator gave', async () => {
  const owner = await (await testServer()).owner({ plan: 'pro' });
  expect((await purchase(owner)).body).toMatchObject({
    plan: 'pro',
    planExpiresAt: null,
  });
});
