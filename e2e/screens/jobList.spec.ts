import type { Page } from '@playwright/test';
import type { Account, Api } from '../support/api';
import { expect, test } from '../support/test';
import {
  button,
  choose,
  confirmWith,
  inspect,
  mention,
  openTab,
  pickDate,
  pill,
  rows,
  scrollTo,
} from './steps/controls';
import { daysAgo } from './steps/report';
import { goOffline, goOnline, loseSignal } from './steps/signal';

const cards = (page: Page) => rows(page, / severity/);

function watchLaterPages(page: Page) {
  const urls: string[] = [];
  page.on('request', request => {
    if (request.url().includes('cursor=')) urls.push(request.url());
  });
  return urls;
}

/** One a day, from "0 Row St" today backwards. */
async function addDrafts(api: Api, owner: Account, count: number) {
  for (let day = 0; day < count; day++)
    await api.draft(owner, { address: `${day} Row St`, jobDate: daysAgo(day) });
}

test('the list filters by status, type, inspector and date', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const inspector = await api.inspector(owner, 'Priya Raghunathan-Whitfield');
  await api.publish(owner, { address: '1 First St', jobDate: daysAgo(1) });
  await api.draft(inspector, { address: '2 Second St', jobDate: daysAgo(5) });
  await api.publish(inspector, {
    address: 'Unit 14, 3 Third St, Paddington QLD 4064',
    jobDate: daysAgo(9),
    type: 'general',
    severity: 'medium',
  });
  const page = await phone(owner);
  await openTab(page, 'Jobs');
  await expect(cards(page)).toHaveText([/First/, /Second/, /Third/]);
  await inspect(page, 'jobs');

  await choose(page, 'Published');
  await expect(cards(page)).toHaveText([/First/, /Third/]);
  await button(page, 'Show filters').click();
  await choose(page, 'General pest');
  await expect(cards(page)).toHaveText([/Third/]);
  await choose(page, 'Draft');
  await button(page, 'Show all jobs').click();

  await button(page, 'Inspector: Everyone').click();
  await page.getByRole('menuitem', { name: inspector.name }).click();
  await expect(cards(page)).toHaveText([/Second/, /Third/]);
  await rows(page, /^From:/).click();
  await pickDate(page, daysAgo(5));
  await expect(cards(page)).toHaveText([/Second/]);
  await inspect(page, 'jobs-filters');
  await rows(page, /^To:/).click();
  await pickDate(page, daysAgo(6));
  await expect(mention(page, 'This is before the From date.')).toBeVisible();

  await button(page, 'Clear filters').click();
  await expect(cards(page)).toHaveCount(3);
});

test('a long list pages to its end, draws only what is near, and is not fetched again for one change', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.publish(owner, { address: 'Oldest St', jobDate: daysAgo(200) });
  await addDrafts(api, owner, 130);
  const page = await phone(owner);
  const laterPages = watchLaterPages(page);
  await openTab(page, 'Jobs');

  const oldest = rows(page, 'Oldest St');
  await scrollTo(page, oldest, 3000);
  await expect.poll(() => cards(page).count()).toBeLessThan(50);

  await oldest.click();
  await button(page, 'Archive job').click();
  await confirmWith(page, 'Archive');
  await expect(mention(page, 'Job archived')).toBeVisible();
  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await page.context().setOffline(false);

  await expect(oldest).toContainText('Archived');
  expect(laterPages).toHaveLength(2);
});

test('a list behind another screen draws and fetches no more, and keeps its place', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await addDrafts(api, owner, 130);
  const page = await phone(owner);
  const laterPages = watchLaterPages(page);
  await openTab(page, 'Jobs');
  const tenth = rows(page, /\b10 Row St/);
  // The new draft will push every row down by one.
  await scrollTo(page, rows(page, /\b11 Row St/), 300);

  await openTab(page, 'New report');
  await choose(page, 'Termite');
  await choose(page, 'High');
  await expect(mention(page, 'Synced')).toBeVisible();
  expect(await page.getByText(/ Row St$/).count()).toBeLessThan(30);
  expect(laterPages).toEqual([]);

  await button(page, 'Back').click();
  await expect(tenth).toBeInViewport();
  await scrollTo(page, rows(page, '129 Row St'), 3000);
});

test('a list that is scrolled back to its top catches up, by its first page alone', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await addDrafts(api, owner, 60);
  const page = await phone(owner);
  const laterPages = watchLaterPages(page);
  await openTab(page, 'Jobs');
  await scrollTo(page, rows(page, '59 Row St'), 3000);
  await api.publish(owner, { address: 'Elsewhere St' });

  await scrollTo(page, button(page, 'Show filters'), -3000);

  await expect(rows(page, 'Elsewhere St')).toBeInViewport();
  expect(laterPages).toHaveLength(1);
});

test('with no connection a list keeps its later pages, and catches up at its top when the connection returns', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await addDrafts(api, owner, 60);
  const page = await phone(owner);
  await openTab(page, 'Jobs');
  const last = rows(page, '59 Row St');
  const top = button(page, 'Show filters');
  await scrollTo(page, last, 3000);

  await goOffline(page);
  await scrollTo(page, top, -3000);
  await scrollTo(page, last, 3000);
  await scrollTo(page, top, -3000);
  await api.publish(owner, { address: 'Elsewhere St' });
  await goOnline(page);

  await expect(rows(page, 'Elsewhere St')).toBeInViewport();
});

test("Home's See all opens the list at its top, with only the status it asks for", async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await addDrafts(api, owner, 20);
  const page = await phone(owner);
  const newest = cards(page).filter({ hasText: /(?<!\d)0 Row St/ });
  const seeAll = button(page, 'See all');
  await openTab(page, 'Jobs');
  await scrollTo(page, rows(page, '19 Row St'), 3000);

  await openTab(page, 'Home');
  await seeAll.last().click();
  await expect(newest).toBeInViewport();

  await button(page, 'Show filters').click();
  await choose(page, 'General pest');
  await expect(mention(page, 'No jobs match')).toBeVisible();
  await openTab(page, 'Home');
  await seeAll.first().click();
  await expect(newest).toBeInViewport();
  await expect(pill(page, 'Draft')).toBeChecked();
  await expect(button(page, 'Clear filters')).toBeHidden();
  await inspect(page, 'jobs-see-all');
});

test('a press on its own tab, or a change of filter, shows the top of the list', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await addDrafts(api, owner, 20);
  const page = await phone(owner);
  await openTab(page, 'Jobs');
  await scrollTo(page, rows(page, '19 Row St'), 3000);

  await openTab(page, 'Jobs');
  await expect(pill(page, 'All')).toBeInViewport();

  await button(page, 'Show filters').click();
  await scrollTo(page, rows(page, /\b4 Row St/), 100);
  await expect(pill(page, 'All')).not.toBeInViewport();
  await rows(page, /^To:/).click();
  await pickDate(page, daysAgo(1));
  await expect(pill(page, 'All')).toBeInViewport();
});

test('with no connection a filter shows every job that the phone has, and says that some may be missing', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await addDrafts(api, owner, 50);
  await api.publish(owner, { address: 'Oldest St', jobDate: daysAgo(200) });
  const inspector = await api.inspector(owner);
  await api.draft(inspector, { address: 'Mine St', jobDate: daysAgo(100) });
  const page = await phone(inspector);
  // Only Home's list of the inspector's own drafts holds this one.
  await expect(rows(page, 'Mine St').first()).toBeVisible();

  await loseSignal(page);
  await openTab(page, 'Jobs');
  await choose(page, 'Draft');
  await expect(mention(page, 'so some may be missing')).toBeVisible();
  await scrollTo(page, cards(page).filter({ hasText: 'Mine St' }), 3000);
  await scrollTo(page, pill(page, 'All'), -3000);

  await page.unrouteAll();
  await choose(page, 'All');
  await scrollTo(page, rows(page, 'Oldest St'), 3000);
  await goOffline(page);
  await scrollTo(page, pill(page, 'All'), -3000);
  await choose(page, 'Published');
  await expect(cards(page)).toHaveText([/Oldest St/]);
  await inspect(page, 'jobs-offline');
});
