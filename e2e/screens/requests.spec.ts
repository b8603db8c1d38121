import {
  formatDay,
  type InspectionRequest,
  type RequestPage,
} from '@pestwatch/contract';
import type { Page } from '@playwright/test';
import type { Account, Api } from '../support/api';
import { HOME } from '../support/places';
import { expect, test } from '../support/test';
import {
  button,
  choose,
  confirmWith,
  inspect,
  mention,
  openTab,
  pickDate,
  rows,
  searchFor,
} from './steps/controls';
import { daysAgo } from './steps/report';

const inDays = (days: number) => daysAgo(-days);

async function openCompany(page: Page) {
  await openTab(page, 'Search');
  await searchFor(page, 'Paddington QLD');
  await inspect(page, 'search');
  await rows(page, 'Sample Pest Control').click();
}

async function addDate(page: Page, day: string) {
  await button(page, 'Add a date').click();
  await pickDate(page, day);
}

async function ask(api: Api, resident: Account, businessId: string) {
  return resident.call<InspectionRequest>('POST', '/requests', {
    businessId,
    propertyId: (await api.property(resident)).id,
    preferredDates: [inDays(2)],
    contactConsent: true,
  });
}

test('Check 8: a request goes from a search to the business, and its acceptance notifies the resident', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.publish(owner);
  const account = await api.resident();
  await api.property(account, { address: '40 Given Tce, Paddington' });
  const resident = await phone(account);

  await openCompany(resident);
  await expect(mention(resident, 'PMT-0-12345')).toBeVisible();
  await expect(mention(resident, 'Self-declared')).toBeVisible();
  await inspect(resident, 'company');
  await button(resident, 'Request inspection').click();
  await addDate(resident, inDays(3));
  await addDate(resident, inDays(2));
  await resident.getByLabel('Message').fill('Mud tubes under the deck.');
  await resident.getByRole('checkbox', { name: 'may contact me' }).click();
  await inspect(resident, 'request-form');
  await button(resident, 'Send request').click();
  await expect(mention(resident, 'when the company answers')).toBeVisible();

  const business = await phone(owner);
  await expect(
    business.getByRole('group', { name: 'Open requests: 1' }),
  ).toBeVisible();
  await button(business, 'Requests').click();
  await expect(rows(business, account.name)).toContainText('Pending');
  await inspect(business, 'requests');
  await rows(business, account.name).click();
  for (const text of ['Mud tubes', account.email, '40 Given Tce'])
    await expect(mention(business, text)).toBeVisible();
  await inspect(business, 'request');
  await button(business, 'Accept').click();
  await expect(mention(business, 'Choose the date of the')).toBeVisible();
  await rows(business, /^Inspection date and time/).click();
  await expect(business.getByRole('dialog').locator('input')).toHaveValue(
    `${inDays(2)}T09:00`,
  );
  await inspect(business, 'request-when');
  await pickDate(business, `${inDays(2)}T09:30`);
  await button(business, 'Accept').click();
  await expect(button(business, 'Mark completed')).toBeVisible();

  await expect(mention(resident, /^Accepted$/)).toBeVisible();
  await resident.goto('/');
  await button(resident, 'Notifications, 1 unread').click();
  await rows(resident, 'Inspection accepted').click();
  await expect(mention(resident, '9:30')).toBeVisible();
  await inspect(resident, 'request-accepted');
});

test('the form names what is missing, takes a new property, and sends once when a reply is lost', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.publish(owner);
  const page = await phone(await api.resident(), { geolocation: HOME });
  await openCompany(page);
  await button(page, 'Request inspection').click();
  await page.getByLabel('Message').fill('Wings on the sill.');
  await page.getByLabel('Phone (optional)').fill('0412 345 678');

  await button(page, 'Send request').click();
  for (const text of ['Choose the property', 'at least one date', 'consent'])
    await expect(mention(page, text)).toBeVisible();
  await inspect(page, 'request-form-errors');

  await button(page, 'Add a property').click();
  await page.getByLabel('Label').fill('Cottage');
  await button(page, 'Use current position').click();
  await expect(mention(page, 'Pin set')).toBeVisible();
  await button(page, 'Save property').click();
  await expect(button(page, 'Property: Cottage')).toBeVisible();
  await page.getByRole('checkbox', { name: 'may contact me' }).click();
  await addDate(page, daysAgo(1));
  await button(page, 'Send request').click();
  await expect(
    mention(page, `${formatDay(daysAgo(1))} has passed`),
  ).toBeVisible();
  await rows(page, /^Remove /).click();
  await addDate(page, inDays(1));

  await page.route(
    '**/api/v1/requests',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await button(page, 'Send request').click();
  await button(page, 'Retry').click();
  await expect(mention(page, 'when the company answers')).toBeVisible();
  expect((await owner.call<RequestPage>('GET', '/requests')).items).toEqual([
    expect.objectContaining({
      message: 'Wings on the sill.',
      resident: expect.objectContaining({ phone: '0412 345 678' }),
    }),
  ]);
});

test('the owner declines and completes, and an inspector only reads', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await ask(api, await api.resident('Dana Declined'), owner.businessId);
  const booked = await ask(api, await api.resident('Cam'), owner.businessId);
  await owner.call('PATCH', `/requests/${booked.id}`, {
    status: 'accepted',
    scheduledAt: `${inDays(2)}T09:00:00+10:00`,
  });

  const inspector = await phone(await api.inspector(owner));
  await button(inspector, 'Requests').click();
  await rows(inspector, 'Dana').click();
  await expect(mention(inspector, 'The owner of the business')).toBeVisible();
  await expect(button(inspector, 'Accept')).toBeHidden();

  const page = await phone(owner);
  await button(page, 'Requests').click();
  for (const [name, action, warning, status] of [
    ['Dana', 'Decline', 'cannot accept it', 'Declined'],
    ['Cam', 'Mark completed', 'The visit is not until', 'Completed'],
  ] as const) {
    await rows(page, name).click();
    await button(page, action).click();
    await expect(page.getByRole('dialog')).toContainText(warning);
    await confirmWith(page, action);
    await expect(button(page, action)).toHaveCount(0);
    await button(page, 'Back').click();
    await expect(rows(page, name)).toContainText(status);
  }
  await choose(page, 'Pending');
  await expect(mention(page, 'No requests with this status')).toBeVisible();
  await button(page, 'Back').click();
  await expect(
    page.getByRole('group', { name: 'Open requests: 0' }),
  ).toBeVisible();
});

test('the resident cancels a request from their list', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const resident = await api.resident();
  const { id } = await ask(api, resident, owner.businessId);
  const page = await phone(resident);

  await openTab(page, 'Account');
  await rows(page, /requests/i).click();
  await rows(page, 'Sample Pest Control').click();
  await button(page, 'Cancel request').click();
  await confirmWith(page, 'Cancel request');

  await expect(mention(page, /^Cancelled$/)).toBeVisible();
  expect(await owner.call('GET', `/requests/${id}`)).toMatchObject({
    status: 'cancelled',
  });
});
