import type { InspectionRequest } from '@pestwatch/contract';
import type { Account, Api, Member } from '../support/api';
import { HOME } from '../support/places';
import { expect, SMALL_PHONE, test } from '../support/test';
import {
  button,
  choose,
  confirmWith,
  field,
  inspect,
  mention,
  pickDate,
  rows,
  WHOLLY,
} from './steps/controls';
import { setTextScale, textFaults } from './steps/largeText';
import { daysAgo, jobsOf } from './steps/report';

const DAY = daysAgo(-3);
const ADDRESS = '40 Given Tce, Paddington';

async function ask(api: Api, resident: Account, { businessId }: Member) {
  return resident.call<InspectionRequest>('POST', '/requests', {
    businessId,
    propertyId: (await api.property(resident, { address: ADDRESS })).id,
    preferredDates: [DAY],
    contactConsent: true,
  });
}

test('a visit is booked, moved and cancelled by the business’s clock, from phones in another zone', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const account = await api.resident();
  const { id } = await ask(api, account, owner);
  const away = { timezoneId: 'Australia/Perth', viewport: SMALL_PHONE };
  const page = await phone(owner, away);
  const when = rows(page, /^Inspection date and time \(Brisbane time\)/);
  await page.goto(`/request/${id}`);
  await expect(mention(page, ADDRESS)).toBeInViewport(WHOLLY);
  await inspect(page, 'visit-pending');

  await when.click();
  await pickDate(page, `${DAY}T09:00`);
  await button(page, 'Accept').click();
  await button(page, 'Change time').click();
  await when.click();
  await pickDate(page, `${DAY}T14:30`);
  await field(page, 'Note (optional)').fill('The van is in the shop.');
  await inspect(page, 'visit-change');
  await button(page, 'Save new time').click();
  await expect(button(page, 'Change time')).toBeVisible();
  await inspect(page, 'visit-accepted');
  expect(await owner.call('GET', `/requests/${id}`)).toMatchObject({
    scheduledAt: `${DAY}T04:30:00.000Z`,
  });

  const resident = await phone(account, away);
  await rows(resident, '2:30 pm Brisbane time').click();
  await expect(mention(resident, '2:30 pm Brisbane time')).toBeVisible();
  await expect(mention(resident, 'The van is in the shop.')).toBeVisible();

  await button(page, 'Cancel visit').click();
  await field(page, 'Note (optional)').fill('We are flooded in.');
  await setTextScale(page, 2);
  expect(await textFaults(page)).toEqual([]);
  await inspect(page, 'visit-cancel');
  await confirmWith(page, 'Cancel visit');
  await expect(mention(resident, /^Cancelled$/)).toBeVisible();
  await expect(mention(resident, 'We are flooded in.')).toBeVisible();
});

test('a time chosen on one request stays there, and an answer applies only to what was seen', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const first = await ask(api, await api.resident('Ana First'), owner);
  const second = await ask(api, await api.resident('Ben Second'), owner);
  const page = await phone(owner);
  const when = rows(page, /^Inspection date and time/);
  await page.goto(`/request/${second.id}`);
  await expect(mention(page, 'Ben Second')).toBeVisible();
  // With both requests loaded, going from one to the other keeps the same screen.
  const open = (id: string) =>
    page.evaluate(
      `history.pushState(null, '', '/request/${id}'); dispatchEvent(new PopStateEvent('popstate'))`,
    );
  await open(first.id);
  await expect(mention(page, 'Ana First')).toBeVisible();
  await when.click();
  await pickDate(page, `${DAY}T11:00`);

  await open(second.id);

  await expect(mention(page, 'Ben Second')).toBeVisible();
  await expect(when).toContainText('Choose a date and time');
  await when.click();
  await pickDate(page, `${DAY}T11:00`);
  await page.route(
    '**/requests/*',
    async route => {
      await owner.call('PATCH', `/requests/${second.id}`, {
        status: 'accepted',
        scheduledAt: `${DAY}T08:00:00+10:00`,
      });
      await route.continue();
    },
    { times: 1 },
  );
  await button(page, 'Accept').click();
  await expect(mention(page, 'has changed since you saw it')).toBeVisible();
  await expect(mention(page, '8:00 am')).toBeVisible();
});

test('a report’s property is kept through its company, and a second request leads to the first', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const job = await api.publish(owner);
  const account = await api.resident();
  await api.property(account, { label: 'Shed' });
  const { id, propertyId } = await ask(api, account, owner);
  const page = await phone(account);
  await page.goto(`/activity/${job.id}?propertyId=${propertyId}`);

  await rows(page, 'The company that reported it').click();
  await button(page, 'Request inspection').click();
  await expect(button(page, 'Property: Home')).toBeVisible();
  await button(page, 'Add a date').click();
  await confirmWith(page, 'Done');
  await page.getByRole('checkbox', { name: 'may contact me' }).click();
  await button(page, 'Send request').click();
  await expect(mention(page, 'already have a pending request')).toBeVisible();
  await inspect(page, 'request-second');
  await button(page, 'Open that request').click();
  await expect(page).toHaveURL(`/request/${id}`);

  await owner.call('POST', '/business/close', { password: owner.password });
  await page.goto(`/activity/${job.id}`);
  await expect(mention(page, 'This company has closed')).toBeVisible();
  await expect(button(page, 'Request inspection')).toBeHidden();
  await inspect(page, 'report-closed');
});

test('a search around a property keeps it for the request, until Enter moves the search', async ({
  api,
  phone,
}) => {
  await api.publish(await api.owner());
  const account = await api.resident();
  await api.property(account);
  const shed = await api.property(account, { label: 'Shed' });
  const page = await phone(account);
  await page.goto(`/search?propertyId=${shed.id}`);
  async function openRequestForm() {
    await rows(page, 'Sample Pest Control').click();
    await button(page, 'Request inspection').click();
    await expect(button(page, 'Send request')).toBeVisible();
  }

  await openRequestForm();
  await expect(button(page, 'Property: Shed')).toBeVisible();

  await button(page, 'Back').click();
  await expect(button(page, 'Request inspection')).toBeVisible();
  await button(page, 'Back').click();
  // The suggestions are held back until Enter has been pressed.
  let release = () => {};
  const pressed = new Promise<void>(resolve => (release = resolve));
  await page.route(/q=Paddington/, route =>
    pressed.then(() => route.continue()),
  );
  const where = page.getByLabel('Address or suburb');
  await where.fill('Paddington QLD');
  await where.press('Enter');
  release();
  await expect(mention(page, /km of Paddington/)).toBeVisible();
  await openRequestForm();
  await expect(button(page, 'Property: Shed')).toBeHidden();
});

test('an accepted request starts a report with its place and client', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const resident = await api.resident('Ana First');
  await resident.call('PATCH', '/me', { phone: '0412 345 678' });
  const { id } = await ask(api, resident, owner);
  await owner.call('PATCH', `/requests/${id}`, {
    status: 'accepted',
    scheduledAt: `${DAY}T08:00:00+10:00`,
  });
  const page = await phone(await api.inspector(owner));
  await page.goto(`/request/${id}`);
  await expect(button(page, 'Start report')).toBeInViewport(WHOLLY);
  await inspect(page, 'visit-start-report');

  await button(page, 'Start report').click();
  await choose(page, 'Termite');
  await choose(page, 'Subterranean termite');
  await button(page, 'Save as draft').click();

  await expect
    .poll(() => jobsOf(owner))
    .toMatchObject([
      { client: 'Ana First, 0412 345 678', address: ADDRESS, ...HOME },
    ]);
});
