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

  await field(page, 'Time zone').click();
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

test('the owner edits the business profile', async ({ api, phone }) => {
  const owner = await api.owner();
  const page = await phone(owner);
  await openFromAccount(page, 'Business profile');
  await field(page, 'Business name').fill('Northside Termite Care');
  await field(page, 'Time zone').fill('Mars/Olympus');
  await button(page, 'Save').click();
  await expect(
    shown(page, 'Give a time zone like Australia/Sydney.'),
  ).toBeInViewport();
  await inspect(page, 'business-profile');

  await field(page, 'Time zone').fill('Australia/Perth');
  await button(page, 'Save').click();
  await expect(shown(page, 'Owner, Northside Termite Care')).toBeVisible();
  expect((await owner.call<Me>('GET', '/me')).business).toMatchObject({
    timeZone: 'Australia/Perth',
    phone: '(07) 5550 1234',
  });
});
