import type { Me, SignedIn } from '@pestwatch/contract';
import { call, PASSWORD, TIME_ZONE } from '../support/api';
import { photoFile } from '../support/photos';
import { expect, signIn, SMALL_PHONE, test } from '../support/test';
import { openFromAccount, signUp } from './steps/account';
import {
  button,
  field,
  inspect,
  rows,
  shown,
  tab,
  WHOLLY,
} from './steps/controls';

const OWNER = {
  name: 'Sample Owner',
  email: 'owner@example.com',
  password: PASSWORD,
};

test('Check 1: a new business fills in onboarding, and its home shows 0 jobs and "new"', async ({
  phone,
  server,
}) => {
  const page = await phone();
  await signUp(page, { as: 'Business', ...OWNER });
  await expect(field(page, 'Business name')).toBeVisible();
  await inspect(page, 'onboarding');

  await field(page, 'Service radius (km)').fill('201');
  await button(page, 'Create business').click();
  for (const message of [
    'Enter the business name.',
    'Enter the licence number, or N/A.',
    'Enter a phone number.',
    /^Choose a suburb or address/,
    'Give a whole number from 5 to 200 km.',
  ]) {
    await expect(shown(page, message)).toBeVisible();
  }

  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a logo' }).click();
  await (await chooser).setFiles(await photoFile('logo.jpg'));
  await field(page, 'Business name').fill('River City Pest');
  await field(page, 'Licence number').pressSequentially('TPCL #877175');
  await field(page, 'Phone').pressSequentially('0412345678');
  await field(page, 'Centre of your service area').fill('paddington qld');
  await page
    .getByRole('button', { name: /^Paddington QLD/ })
    .first()
    .click();
  await field(page, 'Service radius (km)').fill('40 km');
  await inspect(page, 'onboarding-filled');
  await button(page, 'Create business').click();

  await expect(tab(page, 'Jobs')).toBeVisible();
  await expect(shown(page, '0').first()).toBeVisible();
  await expect(shown(page, 'new')).toBeVisible();

  const { token } = await call<SignedIn>(
    server.url,
    null,
    'POST',
    '/auth/sign-in',
    OWNER,
  );
  const { business } = await call<Me>(server.url, token, 'GET', '/me');
  expect(business).toMatchObject({
    name: 'River City Pest',
    licenceNo: 'TPCL #877175',
    phone: '0412 345 678',
    serviceRadiusKm: 40,
    timeZone: TIME_ZONE,
    centerLat: expect.closeTo(-27.46, 1),
    logoUrl: expect.any(String),
  });
});

test('the suggestions are in view while the centre is typed, and beside the message that asks for one', async ({
  phone,
}) => {
  const page = await phone(null, { viewport: SMALL_PHONE });
  await signUp(page, { as: 'Business', ...OWNER });
  await field(page, 'Business name').fill('River City Pest');
  await field(page, 'Licence number').fill('N/A');
  await field(page, 'Phone').fill('0412345678');
  await field(page, 'Centre of your service area').fill('paddington qld');
  const suggestion = rows(page, /^Paddington QLD/).first();
  await expect(suggestion).toBeInViewport(WHOLLY);

  await field(page, 'Service radius (km)').click();
  await button(page, 'Create business').click();
  await expect(shown(page, /^Choose a suburb or address/)).toBeInViewport(
    WHOLLY,
  );
  await expect(suggestion).toBeInViewport(WHOLLY);
  await inspect(page, 'onboarding-suggestions');
});

test('unfinished onboarding resumes at the next sign-in', async ({ phone }) => {
  const page = await phone();
  await signUp(page, { as: 'Business', ...OWNER });
  await button(page, 'Sign out').click();
  await signIn(page, OWNER);
  await expect(field(page, 'Business name')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('a second device that is still on onboarding changes nothing of the business made on the first', async ({
  api,
  phone,
  server,
}) => {
  const { business } = await (await api.owner()).call<Me>('GET', '/me');
  const page = await phone();
  await signUp(page, { as: 'Business', ...OWNER });
  await field(page, 'Business name').fill('Second Thoughts');
  await field(page, 'Licence number').fill('N/A');
  await field(page, 'Phone').fill('0412345678');
  await field(page, 'Centre of your service area').fill('paddington qld');
  await rows(page, /^Paddington QLD/)
    .first()
    .click();

  const { token } = await call<SignedIn>(
    server.url,
    null,
    'POST',
    '/auth/sign-in',
    OWNER,
  );
  const first = await call(server.url, token, 'POST', '/business', {
    ...business,
    id: undefined,
    name: 'First Pest',
  });
  await button(page, 'Create business').click();
  await expect(
    shown(
      page,
      'No business was created: this account already belongs to First Pest.',
    ),
  ).toBeVisible();
  await expect(tab(page, 'Jobs')).toBeVisible();
  expect((await call<Me>(server.url, token, 'GET', '/me')).business).toEqual(
    first,
  );
});

test('someone who chose Business by mistake carries on as a resident', async ({
  phone,
}) => {
  const page = await phone();
  await signUp(page, { as: 'Business', ...OWNER });
  await field(page, 'Business name').fill('None');
  await button(page, 'Carry on as a resident').click();
  await expect(tab(page, 'Search')).toBeVisible();
  await page.reload();
  await expect(tab(page, 'Search')).toBeVisible();
});

test('the business profile sends only what changed, says when only the logo failed, and shows and removes a wide logo', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const stored = async () => (await owner.call<Me>('GET', '/me')).business;
  const page = await phone(owner);
  async function chooseLogo(file: Awaited<ReturnType<typeof photoFile>>) {
    const chooser = page.waitForEvent('filechooser');
    await rows(page, /logo Optional/).click();
    await (await chooser).setFiles(file);
  }

  await openFromAccount(page, 'Business profile');
  await expect(field(page, 'Centre of your service area')).toHaveValue(
    'Paddington',
  );
  await expect(shown(page, /-27\.\d+/)).toBeHidden();
  await field(page, 'Business name').fill('Northside Termite Care');
  await button(page, 'Time zone: Brisbane time').click();
  await page.getByLabel('City or country').fill('Olympus');
  await expect(shown(page, /^Type a large city/)).toBeVisible();
  await page.getByLabel('City or country').fill('est');
  await inspect(page, 'time-zones');
  await page.getByLabel('City or country').fill('sydney');
  await rows(page, /^Sydney, Australia/).click();
  await chooseLogo(await photoFile('wide.jpg', 900, 200));
  await owner.call('PATCH', '/business', { phone: '13 12 34' });

  await page.route('**/business/logo', route => route.abort(), { times: 1 });
  await button(page, 'Save').click();
  await expect(
    shown(page, /^Your other changes are saved, but the logo is not/),
  ).toBeInViewport();
  await inspect(page, 'business-profile');
  expect(await stored()).toMatchObject({
    name: 'Northside Termite Care',
    timeZone: 'Australia/Sydney',
    phone: '13 12 34',
  });
  await button(page, 'Save').click();
  await expect(shown(page, 'Owner, Northside Termite Care')).toBeVisible();

  await openFromAccount(page, 'Business profile');
  await expect(page.locator('div[style*="data:image/jpeg"]').last()).toHaveCSS(
    'background-size',
    'contain',
  );
  await inspect(page, 'business-logo');
  await button(page, 'Remove logo').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Sign out')).toBeVisible();
  expect(await stored()).toMatchObject({ logoUrl: null });
});
