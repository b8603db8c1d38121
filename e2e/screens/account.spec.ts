import type { Me } from '@pestwatch/contract';
import { outcomeOf } from '../support/api';
import { expect, signIn, test } from '../support/test';
import { openFromAccount } from './steps/account';
import { button, field, inspect, shown, tab } from './steps/controls';

test('the profile, notification settings and theme are kept', async ({
  api,
  phone,
}) => {
  const resident = await api.resident();
  const page = await phone(resident);

  await openFromAccount(page, 'Profile');
  await field(page, 'Your name').fill('Renamed Resident');
  await field(page, 'Phone (optional)').fill('12');
  await button(page, 'Save').click();
  await expect(shown(page, 'A phone number has 6 to 15 digits.')).toBeVisible();
  await inspect(page, 'profile');
  await field(page, 'Phone (optional)').fill('(415) 555-0132');
  await button(page, 'Save').click();
  await expect(
    page.getByRole('heading', { name: 'Renamed Resident' }),
  ).toBeVisible();

  await openFromAccount(page, 'Notification settings');
  await page.getByRole('switch', { name: 'News' }).click();
  await page.getByRole('switch', { name: 'Inspection requests' }).click();
  await expect
    .poll(async () => (await resident.call<Me>('GET', '/me')).user)
    .toMatchObject({
      phone: '(415) 555-0132',
      notificationSettings: { infestation: true, request: false, news: false },
    });
  await inspect(page, 'notification-settings');
  await button(page, 'Back').click();

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();
  await button(page, 'Switch to light theme').click();
  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
});

test('a changed password is the one that signs in', async ({ api, phone }) => {
  const resident = await api.resident();
  const page = await phone(resident);
  await openFromAccount(page, 'Change password');
  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill('a newer password');
  await button(page, 'Change password').click();
  await expect(shown(page, 'The password is not right.')).toBeVisible();

  await field(page, 'Current password').fill(resident.password);
  await button(page, 'Change password').click();
  await button(page, 'Sign out').click();
  await signIn(page, { ...resident, password: 'a newer password' });
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
});

test('a cancelled or failed purchase keeps the free plan, and a finished one gives Pro', async ({
  api,
  phone,
}) => {
  const page = await phone(await api.owner());
  await tab(page, 'Account').click();
  await inspect(page, 'account');
  await openFromAccount(page, 'Subscription');
  await expect(shown(page, '0 of 20')).toBeVisible();
  await inspect(page, 'subscription');

  await button(page, 'Restore purchase').click();
  await expect(shown(page, 'There is no purchase to restore')).toBeVisible();
  await button(page, 'Upgrade to Pro').click();
  await button(page, 'Cancel').click();

  await page.route('**/billing/purchase', route => route.abort(), { times: 1 });
  await button(page, 'Upgrade to Pro').click();
  await button(page, 'Upgrade').click();
  await expect(shown(page, /The server cannot be reached/)).toBeVisible();
  await expect(shown(page, 'Free')).toBeVisible();

  await button(page, 'Upgrade to Pro').click();
  await button(page, 'Upgrade').click();
  await expect(shown(page, 'Pro')).toBeVisible();
  await expect(shown(page, /^Until \d/)).toBeVisible();
});

test.describe('on a server that sells no upgrades', () => {
  test.use({ serverSettings: { BILLING: 'off' } });

  test('the owner is told to ask the operator, and an inspector to ask the owner', async ({
    api,
    phone,
  }) => {
    const owner = await api.owner();
    for (const [account, advice] of [
      [owner, /Ask its operator/],
      [await api.inspector(owner), /Ask the owner/],
    ] as const) {
      const page = await phone(account);
      await openFromAccount(page, 'Subscription');
      await expect(shown(page, advice)).toBeVisible();
      await expect(button(page, 'Upgrade to Pro')).toBeHidden();
    }
  });
});

test('an owner hands the business over before deleting their account', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const inspector = await api.inspector(owner);
  const page = await phone(owner);

  await openFromAccount(page, 'Delete account');
  await expect(
    shown(page, /Transfer it to an inspector, or close it/),
  ).toBeVisible();
  await button(page, 'Transfer ownership').click();
  await page.getByRole('button', { name: /^New owner/ }).click();
  await inspect(page, 'transfer');
  await page.getByRole('menuitem', { name: inspector.name }).click();
  await field(page, 'Your password').fill(owner.password);
  await button(page, 'Transfer ownership').click();
  await button(page, 'Transfer').click();

  await expect(shown(page, 'Deleting cannot be undone')).toBeVisible();
  await field(page, 'Your password').fill('not the password');
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(shown(page, 'The password is not right.')).toBeVisible();
  await inspect(page, 'delete-account');

  await field(page, 'Your password').fill(owner.password);
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(shown(page, 'Your account is deleted')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await outcomeOf(owner.call('GET', '/me'))).toMatchObject({
    status: 401,
  });
  expect((await inspector.call<Me>('GET', '/me')).membership?.role).toBe(
    'owner',
  );
});

test('closing the business leaves its owner a resident', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const page = await phone(owner);
  await openFromAccount(page, 'Close business');
  await field(page, 'Your password').fill(owner.password);
  await inspect(page, 'close-business');
  await button(page, 'Close business').click();
  await button(page, 'Close for good').click();
  await expect(tab(page, 'Search')).toBeVisible();
  expect((await owner.call<Me>('GET', '/me')).business).toBeNull();
});

test('long names fit a small phone', async ({ api, phone }) => {
  const owner = await api.owner(
    {
      name: 'Greater Sunshine Coast Hinterland Termite and General Pest Management Services Pty Ltd',
    },
    'Maximiliana Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh',
  );
  await owner.call('POST', '/invites', {
    email:
      'a.very.long.mailbox.name.for.an.inspector@a-long-company-domain.example.com',
  });
  const page = await phone(owner, { viewport: { width: 360, height: 640 } });

  await tab(page, 'Account').click();
  await expect(shown(page, /^Owner, Greater Sunshine/)).toBeInViewport({
    ratio: 1,
  });
  await inspect(page, 'small-account');
  await openFromAccount(page, 'Team');
  await expect(shown(page, 'Invited')).toBeInViewport({ ratio: 1 });
  await expect(shown(page, /^a\.very\.long/)).toBeInViewport({ ratio: 1 });
  await inspect(page, 'small-team');
});
