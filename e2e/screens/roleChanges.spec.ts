import { addDays, format } from 'date-fns';
import type { InspectionRequest, Invite, Me } from '@pestwatch/contract';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/test';
import { openFromAccount } from './steps/account';
import {
  button,
  confirmWith,
  field,
  inspect,
  mention,
  shown,
  tab,
} from './steps/controls';

/** A phone that has not heard of the change, as with a weak signal. */
const WITHOUT_LIVE = {
  prepare: (page: Page) => page.routeWebSocket('**/alerts/live', () => {}),
};

const storedOn = (page: Page) =>
  page.evaluate(() => JSON.stringify({ ...localStorage }));

test("a deactivated inspector's open screen loses a resident's details, and a former owner's phone the team's", async ({
  api,
  phone,
}) => {
  const [owner, resident] = [await api.owner(), await api.resident()];
  const [inspector, heir] = [
    await api.inspector(owner),
    await api.inspector(owner, 'Next Owner'),
  ];
  const request = await resident.call<InspectionRequest>('POST', '/requests', {
    businessId: owner.businessId,
    propertyId: (await api.property(resident)).id,
    preferredDates: [format(addDays(new Date(), 7), 'yyyy-MM-dd')],
    message: 'Mud tubes under the deck.',
    contactConsent: true,
  });
  const page = await phone(inspector);
  await page.goto(`/request/${request.id}`);
  await expect(mention(page, resident.email)).toBeVisible();

  await owner.call('PATCH', `/team/${inspector.id}`, { status: 'deactivated' });
  await expect(tab(page, 'Search')).toBeVisible();
  await expect(mention(page, 'You were deactivated at')).toBeVisible();
  expect(await page.content()).not.toContain(resident.email);
  await expect.poll(() => storedOn(page)).not.toContain(resident.email);

  const owners = await phone(owner);
  await openFromAccount(owners, 'Team');
  await expect.poll(() => storedOn(owners)).toContain(heir.email);
  await owner.call('POST', '/business/transfer', {
    userId: heir.id,
    password: owner.password,
  });
  await expect(mention(owners, /^Inspector, /)).toBeVisible();
  await expect.poll(() => storedOn(owners)).not.toContain(heir.email);

  await openFromAccount(owners, 'Leave business');
  await inspect(owners, 'leave-business');
  await button(owners, 'Leave business').click();
  await confirmWith(owners, 'Leave');
  await expect(shown(owners, /^You are no longer a member of/)).toBeVisible();
  await expect(tab(owners, 'Search')).toBeVisible();
});

test('Transfer, Close and Join say that they did nothing when another device acted first', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const { password } = owner;
  const [chosen, other] = [
    await api.inspector(owner, 'Chosen Heir'),
    await api.inspector(owner, 'Other Heir'),
  ];
  const page = await phone(owner, WITHOUT_LIVE);
  await openFromAccount(page, 'Transfer');
  await button(page, /^New owner/).click();
  await page.getByRole('menuitem', { name: chosen.name }).click();
  await field(page, 'Your password').fill(password);
  await button(page, 'Transfer ownership').click();
  await owner.call('POST', '/business/transfer', {
    userId: other.id,
    password,
  });
  await confirmWith(page, 'Transfer');
  await expect(shown(page, /^Not transferred to Chosen Heir/)).toBeVisible();

  await other.call('POST', '/business/transfer', {
    userId: owner.id,
    password,
  });
  await page.reload();
  await openFromAccount(page, 'Close business');
  await field(page, 'Your password').fill(password);
  await button(page, 'Close business').click();
  await owner.call('POST', '/business/transfer', {
    userId: other.id,
    password,
  });
  await other.call('PATCH', `/team/${owner.id}`, { status: 'deactivated' });
  await confirmWith(page, 'Close for good');
  await expect(shown(page, /^Nothing was closed/)).toBeVisible();

  const rival = await api.owner({ name: 'Rival Pest' });
  const { code } = await other.call<Invite>('POST', '/invites', owner);
  await openFromAccount(page, 'Join a business');
  await field(page, 'Invite code').fill(code);
  await owner.call(
    'POST',
    '/invites/redeem',
    await rival.call('POST', '/invites', owner),
  );
  await button(page, 'Join business').click();
  await expect(
    shown(
      page,
      'The code was not used: this account already belongs to Rival Pest.',
    ),
  ).toBeVisible();
});

test('Team warns of invites beyond the free seats, and says so when a revoked invite had been used', async ({
  api,
  phone,
}) => {
  const [owner, joiner] = [await api.owner(), await api.resident()];
  await api.inspector(owner);
  const invite = await owner.call<Invite>('POST', '/invites', joiner);
  const page = await phone(owner, WITHOUT_LIVE);
  await openFromAccount(page, 'Team');
  await button(page, 'Invite inspector').click();
  await expect(
    shown(page, /already fill the free plan's 2 seats/),
  ).toBeVisible();
  await field(page, "Inspector's email").fill('third@example.com');
  await inspect(page, 'invite-beyond-seats');
  await button(page, 'Send invite').click();
  await confirmWith(page, 'Done');
  await expect(
    shown(page, /^1 invited person will find no seat/),
  ).toBeVisible();

  await button(page, `Revoke ${joiner.email}`).click();
  await joiner.call('POST', '/invites/redeem', invite);
  await confirmWith(page, 'Revoke');
  await expect(
    shown(page, /had already used the invite and joined/),
  ).toBeInViewport();
  await inspect(page, 'invite-was-used');
});

test("the profile takes a licence number, and keeps another device's change", async ({
  api,
  phone,
}) => {
  const inspector = await api.inspector(await api.owner());
  const page = await phone(inspector);
  await openFromAccount(page, 'Profile');
  await field(page, 'Your licence number (optional)').fill('PMT 0042');
  await inspector.call('PATCH', '/me', { name: 'Renamed Elsewhere' });
  await inspect(page, 'profile-inspector');
  await button(page, 'Save').click();
  await expect(
    page.getByRole('heading', { name: 'Renamed Elsewhere' }),
  ).toBeVisible();
  expect((await inspector.call<Me>('GET', '/me')).user.licenceNo).toBe(
    'PMT 0042',
  );
});
