import type { Catalogue, Job } from '@pestwatch/contract';
import { shot } from '../support/shots';
import { expect, SMALL_PHONE, test } from '../support/test';
import {
  button,
  field,
  mention,
  pill,
  rows,
  tab,
  WHOLLY,
} from './steps/controls';
import {
  daysAgo,
  editJob,
  jobsOf,
  notes,
  openJob,
  publish,
} from './steps/report';
import { loseSignal } from './steps/signal';

test('species are found by a nickname, and a filed one is a tap away next time', async ({
  api,
  phone,
}) => {
  const page = await phone(await api.owner(), {
    viewport: { width: 360, height: 640 },
  });
  await tab(page, 'New report').click();
  await button(page, 'Publish').click();
  await expect(mention(page, 'Choose a report type.')).toBeVisible();
  await shot(page, 'report-empty-small');
  await pill(page, 'Termite').click();
  await page.getByLabel('Search species').fill('mastos');
  await expect(button(page, /Giant northern termite/)).toBeInViewport(WHOLLY);
  await shot(page, 'report-species-small');
  await button(page, /Giant northern termite/).click();
  await pill(page, 'General pest').click();
  await pill(page, 'Termite').click();
  await expect(pill(page, 'Giant northern termite')).toBeChecked();
  await button(page, 'Save as draft').click();

  await tab(page, 'New report').click();
  await pill(page, 'Termite').click();
  await expect(pill(page, 'Milk termite')).toBeVisible();
  await expect(pill(page, 'Giant northern termite')).toBeHidden();
  await button(page, 'Back').click();
  await editJob(page, 'Giant northern termite');
  await button(page, 'File privately').click();
  await button(page, 'File it').click();
  await button(page, 'Back').click();

  await tab(page, 'New report').click();
  await pill(page, 'Termite').click();
  await expect(pill(page, 'Giant northern termite')).not.toBeChecked();
});

test('address suggestions come into view above the footer', async ({
  api,
  phone,
}) => {
  const page = await phone(await api.owner(), { viewport: SMALL_PHONE });
  await tab(page, 'New report').click();
  await field(page, 'Address').fill('14 Given Tce Paddington');
  await expect(rows(page, /Suburb only/).last()).toBeInViewport(WHOLLY);
  await expect(field(page, 'Address')).toBeInViewport(WHOLLY);
  await shot(page, 'report-suggestions');
});

test('the notice that addresses need a connection comes into view above the footer', async ({
  api,
  phone,
}) => {
  const page = await phone(await api.owner(), { viewport: SMALL_PHONE });
  await tab(page, 'New report').click();
  await loseSignal(page);
  await field(page, 'Address').fill('14 Given Tce Paddington');
  await expect(mention(page, 'cannot be looked up')).toBeInViewport(WHOLLY);
  await shot(page, 'report-address-offline');
});

test('a stray tap on a type makes no draft, and a clean inspection is filed privately', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const page = await phone(owner);
  await tab(page, 'New report').click();
  await pill(page, 'General pest').click();
  await button(page, 'Back').click();
  await tab(page, 'New report').click();
  await pill(page, 'Termite').click();
  await button(page, 'File privately').click();
  await button(page, 'File it').click();
  await expect
    .poll(() => jobsOf(owner))
    .toMatchObject([{ status: 'archived', publishedAt: null }]);
});

test('publishing an incomplete draft says what is missing and leads to the form', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.draft(owner, { severity: null });
  const page = await phone(owner);
  await openJob(page, 'Subterranean termite');
  await button(page, 'Publish').click();
  await expect(page.getByRole('dialog')).toContainText('Choose the severity.');
  await button(page, 'Edit report').click();
  await pill(page, 'Low').click();
  await publish(page);
  await expect(mention(page, 'Report published')).toBeVisible();
});

test('an old job warns before publishing, and a lost reply is safe to try again', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.draft(owner, { jobDate: daysAgo(31) });
  const page = await phone(owner, { serviceWorkers: 'block' });
  await page.route(
    '**/publish',
    async route => {
      await route.fetch();
      // Reading the job again would show by itself that it is published.
      await page.route('**/api/v1/jobs/*', reading => reading.abort());
      await route.abort();
    },
    { times: 1 },
  );

  await button(page, 'Publish').click();
  await expect(mention(page, 'more than 30 days old')).toBeVisible();
  await button(page, 'Publish now').click();
  await expect(mention(page, 'Trying again is safe')).toBeVisible();
  await button(page, 'Publish now').click();
  await expect(mention(page, 'Report published')).toBeVisible();
  expect(await owner.call('GET', '/billing')).toMatchObject({
    publishedThisMonth: 1,
  });
});

test('edits of a published job go out only when saved, and can be discarded', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.publish(owner, { notes: 'First' });
  const page = await phone(owner);
  await editJob(page, 'Subterranean termite');
  await expect(mention(page, 'no new alerts go out')).toBeVisible();
  await pill(page, 'Low').click();
  await shot(page, 'report-published');
  await button(page, 'Back').click();
  await expect(
    mention(page, 'You changed this job and did not save'),
  ).toBeVisible();
  await shot(page, 'report-unsaved');
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();

  await button(page, 'Edit').click();
  await expect(pill(page, 'High')).toBeChecked();
  await notes(page).fill('x'.repeat(2001));
  await expect(mention(page, 'Use at most 2,000 characters')).toBeVisible();
  await notes(page).fill('Second');
  await button(page, 'Save changes').click();
  await expect
    .poll(() => jobsOf(owner))
    .toMatchObject([{ notes: 'Second', severity: 'high' }]);
});

test('a type that the phone’s catalogue lacks shows plainly and keeps its fields', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const { details, species }: Job = await api.draft(owner);
  const { types } = await owner.call<Catalogue>('GET', '/catalogue');
  const page = await phone(owner, {
    serviceWorkers: 'block',
    prepare: fresh =>
      fresh.route('**/catalogue', route =>
        route.fulfill({ json: { types: types.slice(0, 1) } }),
      ),
  });
  await editJob(page, 'Latrobe');
  await expect(page.getByRole('textbox', { name: 'Damage' })).toHaveValue(
    'moderate',
  );
  await notes(page).fill('Checked again');
  await button(page, 'Save as draft').click();
  await expect
    .poll(() => jobsOf(owner))
    .toMatchObject([
      { type: 'termite', species, details, notes: 'Checked again' },
    ]);
});
