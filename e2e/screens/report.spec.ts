import {
  dayIn,
  FREE_PLAN,
  type Page as ListPage,
  type PublicJob,
} from '@pestwatch/contract';
import { addDays, format, parseISO } from 'date-fns';
import { photoFile } from '../support/photos';
import { seriousViolations } from '../support/axe';
import { HOME, kmNorth } from '../support/places';
import { shot } from '../support/shots';
import { expect, SMALL_PHONE, test } from '../support/test';
import { button, mention, tab } from './steps/controls';
import {
  attach,
  beginTermiteReport,
  daysAgo,
  jobsOf,
  pickJobDate,
  pinHere,
  publish,
} from './steps/report';

test('Check 3: a termite report with two photos is published in at most 15 taps and no typing', async ({
  api,
  phone,
}) => {
  const inspector = await api.inspector(await api.owner());
  const resident = await api.resident();
  const page = await phone(inspector, { geolocation: HOME });
  const acts: string[] = [];
  await page.exposeFunction('noteAct', (act: string) => acts.push(act));
  await page.evaluate(`for (const act of ['pointerdown', 'keydown'])
    addEventListener(act, () => noteAct(act), true)`);

  await beginTermiteReport(page);
  await shot(page, 'report-form');
  await pinHere(page);
  const photos = [await photoFile('joist.jpg'), await photoFile('sill.jpg')];
  await attach(page, 'Choose photos', ...photos);
  await button(page, 'Open sill.jpg').scrollIntoViewIfNeeded();
  await shot(page, 'report-files');
  expect(await seriousViolations(page)).toEqual([]);

  await button(page, 'Publish').click();
  const preview = page.getByRole('dialog');
  await expect(preview).toContainText('Sample Pest Control');
  await expect(preview).toContainText('Subterranean termite');
  await expect(preview).not.toContainText('Sample Inspector');
  await shot(page, 'report-preview');
  await button(page, 'Publish now').click();
  await expect(mention(page, 'Report published')).toBeVisible();

  // In the phone's own gallery: one tap a photo, and one to confirm.
  const galleryTaps = photos.length + 1;
  expect(acts).not.toContain('keydown');
  expect(acts.length + galleryTaps).toBeLessThanOrEqual(15);
  expect(await jobsOf(inspector)).toMatchObject([
    {
      status: 'published',
      ...HOME,
      details: { colonyFound: true, damage: 'moderate', treatment: 'Baiting' },
      attachments: [{ name: 'joist.jpg' }, { name: 'sill.jpg' }],
    },
  ]);
  const { items } = await resident.call<ListPage<PublicJob>>(
    'GET',
    `/public/jobs?lat=${HOME.lat}&lng=${HOME.lng}`,
  );
  expect(items).toMatchObject([{ gridLat: -27.46, gridLng: 153 }]);

  await button(page, 'Back').click();
  const publicPage = await phone(resident, { geolocation: HOME });
  for (const [viewer, pin] of [
    [page, '1 Termite job'],
    [publicPage, '1 Termite job in this square'],
  ] as const) {
    await tab(viewer, 'Map').click();
    const map = viewer.locator('iframe:visible').contentFrame();
    await expect(
      map.getByRole('button', { name: pin, exact: true }),
    ).toBeVisible();
  }
});

test('Check 6: a job date of tomorrow is blocked with a message', async ({
  api,
  phone,
}) => {
  const inspector = await api.inspector(await api.owner());
  const page = await phone(inspector);
  await tab(page, 'New report').click();
  await pickJobDate(page, daysAgo(-1));
  await button(page, 'Save as draft').click();
  await expect(
    mention(page, 'The job date cannot be in the future.'),
  ).toBeInViewport();
  await expect(mention(page, 'Check first: Job date')).toBeVisible();
  expect(await jobsOf(inspector)).toEqual([]);

  await pickJobDate(page, daysAgo(0));
  await button(page, 'Save as draft').click();
  await expect.poll(() => jobsOf(inspector)).toHaveLength(1);
});

test('Check 7: the 21st job of a free month shows the upgrade prompt and stays a draft', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  for (let made = 0; made < FREE_PLAN.publishedPerMonth; made++)
    await api.publish(owner);
  const page = await phone(owner, { geolocation: HOME, viewport: SMALL_PHONE });
  await beginTermiteReport(page);
  await pinHere(page);
  await publish(page);
  await expect(mention(page, 'Free plan limit reached')).toBeVisible();
  await button(page, 'Not now').click();
  const drafts = async () =>
    (await jobsOf(owner)).filter(job => job.status === 'draft');
  expect(await drafts()).toHaveLength(1);

  await publish(page);
  await button(page, 'Upgrade to Pro').click();
  await expect(button(page, 'Publish now')).toBeEnabled();
  const toast = (await mention(page, 'now on Pro').boundingBox())!;
  const preview = (await mention(page, 'all that the public').boundingBox())!;
  expect(toast.y + toast.height).toBeLessThan(preview.y);
  await shot(page, 'report-upgraded');
  await button(page, 'Publish now').click();
  await expect.poll(drafts).toEqual([]);
});

test('F11: the business’s own calendar says what today is', async ({
  api,
  phone,
}) => {
  // These two zones are 26 hours apart, so they never share a date.
  const timeZone = 'Pacific/Kiritimati';
  const owner = await api.owner({ timeZone });
  const page = await phone(owner, { timezoneId: 'Etc/GMT+12' });
  const [today, tomorrow] = [0, 1].map(days =>
    dayIn(timeZone, addDays(new Date(), days)),
  );
  await tab(page, 'New report').click();
  await expect(
    button(page, `Job date: ${format(parseISO(today!), 'd MMM yyyy')}`),
  ).toBeVisible();
  await pickJobDate(page, tomorrow!);
  await expect(mention(page, 'cannot be in the future')).toBeVisible();
  await pickJobDate(page, today!);
  await button(page, 'Save as draft').click();
  await expect.poll(() => jobsOf(owner)).toMatchObject([{ jobDate: today }]);
});

test('F12: the next report starts clean, and asks for a pin when there is no fresh position', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const page = await phone(owner, { geolocation: kmNorth(HOME, 5) });
  await beginTermiteReport(page);
  await pinHere(page);
  await button(page, 'Save as draft').click();

  await page.context().setGeolocation(null);
  await beginTermiteReport(page);
  await button(page, 'Use current position').click();
  await expect(mention(page, 'Your position could not be found')).toBeVisible({
    timeout: 30_000,
  });
  await button(page, 'Publish').click();
  await expect(mention(page, 'Confirm the pin')).toBeInViewport();
  await expect
    .poll(async () => (await jobsOf(owner)).map(job => job.lng))
    .toEqual([null, HOME.lng]);
});

test('F13: a suburb-only match is said so, and Publish waits for a confirmed pin', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const page = await phone(owner);
  await beginTermiteReport(page);
  await page
    .getByRole('textbox', { name: 'Address' })
    .fill('9 Nowhere St Paddington QLD');
  await button(page, /Paddington QLD/)
    .first()
    .click();
  await expect(mention(page, 'Suburb only')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(mention(page, 'Confirm the pin')).toBeVisible();
  await shot(page, 'report-suburb-only');
  await expect.poll(() => jobsOf(owner)).toMatchObject([{ lat: null }]);

  await button(page, 'Place the pin').click();
  await page
    .getByRole('textbox', { name: 'Coordinates' })
    .fill(`${HOME.lat}, ${HOME.lng}`);
  await button(page, 'Confirm pin').click();
  await publish(page);
  await expect
    .poll(() => jobsOf(owner))
    .toMatchObject([{ status: 'published', ...HOME }]);
});
