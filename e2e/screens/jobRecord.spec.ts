import type { Page } from '@playwright/test';
import { HOME } from '../support/places';
import { shot } from '../support/shots';
import { expect, SMALL_PHONE, test } from '../support/test';
import {
  button,
  confirmWith,
  field,
  inspect,
  mention,
  pill,
  rows,
  shown,
  tab,
  WHOLLY,
} from './steps/controls';
import { daysAgo, jobsOf, openJob, pinHere, publish } from './steps/report';
import { setTextScale, textFaults } from './steps/largeText';
import { goOffline, goOnline } from './steps/signal';

async function countTaps(page: Page) {
  await page.evaluate(
    `window.taps = 0; addEventListener('pointerdown', () => window.taps++, true)`,
  );
  return () => page.evaluate<number>('window.taps');
}

test('position, camera and all three buttons are on the first screen, and a general job takes 7 taps', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const farm = { lat: -26.87, lng: 152.62 };
  const page = await phone(owner, { geolocation: farm, viewport: SMALL_PHONE });
  const taps = await countTaps(page);
  await tab(page, 'New report').click();
  for (const name of [
    'Use current position',
    'Take photo',
    'Save as draft',
    'File privately',
    'Publish',
  ])
    await expect(button(page, name)).toBeInViewport(WHOLLY);
  await inspect(page, 'report-first-screen');
  await setTextScale(page, 2);
  expect(await textFaults(page)).toEqual([]);
  await shot(page, 'report-large-text');
  await setTextScale(page, 1);

  await pinHere(page);
  for (const answer of ['General pest', 'German cockroach', 'Low'])
    await pill(page, answer).click();
  await button(page, 'Publish').click();
  await expect(mention(page, 'may hold only one house')).toBeVisible();
  await inspect(page, 'report-rural');
  await button(page, 'Publish now').click();
  await expect(shown(page, 'Report published')).toBeVisible();
  expect(await taps()).toBe(7);
});

test('client, further species and treatment are typed offline, shown on the job, and offered next time', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const page = await phone(owner, { geolocation: HOME });
  await goOffline(page);
  await tab(page, 'New report').click();
  await pinHere(page);
  await button(page, 'Client or site').click();
  await field(page, 'Client or site').fill('Nguyễn, 0412 345 678');
  for (const answer of ['General pest', 'German cockroach', 'Low'])
    await pill(page, answer).click();
  await button(page, 'Also found').click();
  for (const name of ['Huntsman', 'Red imported', 'Other']) {
    await page.getByLabel('Add a species').fill(name);
    await rows(page, new RegExp(`^${name}`)).click();
  }
  await field(page, 'Name of the other pest').fill('Slater');
  await expect(mention(page, 'Fire ants must be reported')).toBeVisible();
  await inspect(page, 'report-also-found');
  await button(page, 'Treatment record').click();
  await field(page, 'Product').fill('Advion gel');
  await field(page, 'Advice to the client').fill('Do not wipe the gel off.');
  await inspect(page, 'report-treatment');

  await goOnline(page);
  await publish(page);
  await expect(
    shown(page, 'Huntsman spider, Red imported fire ant, Slater'),
  ).toBeVisible();
  await expect(shown(page, 'Do not wipe the gel off.')).toBeVisible();
  await inspect(page, 'job-record');
  await button(page, 'Back').click();
  await tab(page, 'Jobs').click();
  await expect(rows(page, 'Nguyễn')).toBeVisible();

  await tab(page, 'New report').click();
  await button(page, 'Treatment record').click();
  await pill(page, 'Advion gel').click();
  await expect(field(page, 'Product')).toHaveValue('Advion gel');
});

test('a follow-up is filed privately in 3 taps, and one that finds nothing reads as finished', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const first = await api.publish(owner, {
    client: 'Hall',
    notes: 'First visit',
    jobDate: daysAgo(20),
  });
  const page = await phone(await api.inspector(owner), {
    viewport: SMALL_PHONE,
  });
  await openJob(page, 'Hall');
  const taps = await countTaps(page);
  await button(page, 'Follow-up visit').click();
  await button(page, 'File privately').click();
  await confirmWith(page, 'File it');
  await expect(shown(page, 'Report filed privately')).toBeVisible();
  expect(await taps()).toBe(3);
  const { client, address, lat, lng, species } = first;
  expect((await jobsOf(owner))[0]).toMatchObject({
    ...{ client, address, lat, lng, species },
    ...{ followUpOf: first.id, jobDate: daysAgo(0), notes: '' },
    ...{ status: 'archived', publishedAt: null, severity: null },
  });
  expect((await jobsOf(owner))[0]!.details).toEqual({});

  await button(page, 'Follow-up visit').click();
  for (const answer of ['Low', 'Yes', 'Moderate', 'Baiting'])
    await pill(page, answer).click();
  await button(page, 'Publish').click();
  await expect(mention(page, 'Neighbours were already told')).toBeVisible();
  await confirmWith(page, 'Cancel');
  await pill(page, 'Nothing found').click();
  await pill(page, 'Subterranean termite').click();
  await expect(pill(page, 'Moderate')).toBeChecked();
  await pill(page, 'Nothing found').click();
  await expect(button(page, 'Publish')).toBeHidden();
  await expect(mention(page, 'Check first')).toBeHidden();
  await inspect(page, 'report-nothing-found');
  await button(page, 'File privately').click();
  await confirmWith(page, 'File it');
  await expect(shown(page, 'Nothing found')).toBeVisible();
  await expect(
    shown(page, /Not set|No species chosen|Archived|Colony found/),
  ).toHaveCount(0);
  await inspect(page, 'job-nothing-found');
  await button(page, 'Back').click();
  await expect(rows(page, 'Termite inspection: nothing found')).toContainText(
    'Private',
  );
  await inspect(page, 'jobs-private');
});
