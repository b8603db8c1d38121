import type { Page } from '@playwright/test';
import { photoFile } from '../support/photos';
import { HOME } from '../support/places';
import { shot } from '../support/shots';
import { expect, test } from '../support/test';
import { button, mention, tab } from './steps/controls';
import {
  attach,
  beginTermiteReport,
  jobsOf,
  notes,
  openJob,
  pinHere,
} from './steps/report';
import { goOffline, goOnline } from './steps/signal';

const EVERY_CALL = '**/api/v1/**';

/** A phone takes seconds to scale a batch of photos. This one takes until the function given is called. */
async function holdScaling(page: Page) {
  await page.evaluate(`{
    const decode = createImageBitmap;
    const held = new Promise(release => (window.releaseScaling = release));
    window.createImageBitmap = photo => held.then(() => decode(photo));
  }`);
  return () => page.evaluate('releaseScaling()');
}

test('photos that are still being scaled when the form is saved reach the draft', async ({
  api,
  phone,
}) => {
  const inspector = await api.inspector(await api.owner());
  const page = await phone(inspector);
  await beginTermiteReport(page);
  const finishScaling = await holdScaling(page);
  await attach(page, 'Take photo', await photoFile('joist.jpg'));
  await button(page, 'Save as draft').click();
  await expect.poll(() => jobsOf(inspector)).toHaveLength(1);

  await finishScaling();
  await expect
    .poll(() => jobsOf(inspector))
    .toMatchObject([{ attachments: [{ name: 'joist.jpg' }] }]);
  await page.reload();
  await expect(tab(page, 'Jobs')).toBeVisible();
});

test('Publish waits for photos that are still being scaled', async ({
  api,
  phone,
}) => {
  const inspector = await api.inspector(await api.owner());
  const page = await phone(inspector, { geolocation: HOME });
  await beginTermiteReport(page);
  await pinHere(page);
  const finishScaling = await holdScaling(page);
  await attach(page, 'Take photo', await photoFile('joist.jpg'));
  await button(page, 'Publish').click();
  await expect(mention(page, 'Synced')).toBeVisible();
  await expect(mention(page, 'Sending the report and its files')).toBeVisible();

  await finishScaling();
  await button(page, 'Publish now').click();
  await expect
    .poll(() => jobsOf(inspector))
    .toMatchObject([
      { status: 'published', attachments: [{ name: 'joist.jpg' }] },
    ]);
});

test('calls that hang end in Retry, and the report is published once the link is back', async ({
  api,
  phone,
}) => {
  const inspector = await api.inspector(await api.owner());
  const page = await phone(inspector, {
    geolocation: HOME,
    prepare: opened => opened.clock.install(),
  });
  let hanging = true;
  await page.route(EVERY_CALL, route => (hanging ? null : route.continue()));
  await beginTermiteReport(page);
  await pinHere(page);
  await notes(page).fill('Under the bathroom');
  await button(page, 'Publish').click();
  await expect(mention(page, 'Sending the report and its files')).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(mention(page, 'The report is kept as a draft')).toBeVisible();

  hanging = false;
  await expect(async () => {
    await page.clock.fastForward(15_000);
    await expect(button(page, 'Publish now')).toBeEnabled({ timeout: 5_000 });
  }).toPass();
  await button(page, 'Publish now').dblclick();
  await expect
    .poll(() => jobsOf(inspector))
    .toMatchObject([{ status: 'published', notes: 'Under the bathroom' }]);
});

test('the browser’s Back and Forward in the middle of a report keep one draft', async ({
  api,
  phone,
}) => {
  const inspector = await api.inspector(await api.owner());
  const page = await phone(inspector);
  await beginTermiteReport(page);
  await notes(page).fill('Half a sente');
  await page.goBack();
  await expect(tab(page, 'Jobs')).toBeVisible();
  await page.goForward();
  await button(page, 'Back').click();
  await openJob(page, 'Subterranean termite');
  await expect(mention(page, 'Half a sente')).toBeVisible();
  await expect.poll(() => jobsOf(inspector)).toHaveLength(1);
});

test('a second browser tab takes the draft over, so neither writes over the other', async ({
  api,
  phone,
}) => {
  const inspector = await api.inspector(await api.owner());
  const first = await phone(inspector);
  await goOffline(first);
  await beginTermiteReport(first);
  await notes(first).fill('Typed in one tab');

  const second = await first.context().newPage();
  await second.goto('/');
  await expect(notes(second)).toHaveValue('Typed in one tab');
  await notes(second).fill('Finished in the other');
  await second.close();
  await goOnline(first);
  await expect(mention(first, 'open in another tab')).toBeVisible();
  await shot(first, 'other-tab');

  await button(first, 'Use it here').click();
  await expect(notes(first)).toHaveValue('Finished in the other');
  await expect
    .poll(() => jobsOf(inspector))
    .toMatchObject([{ notes: 'Finished in the other' }]);
});

test('every press of Publish shows what is missing, and a double tap keeps the preview open', async ({
  api,
  phone,
}) => {
  const inspector = await api.inspector(await api.owner());
  const page = await phone(inspector, { geolocation: HOME });
  await beginTermiteReport(page);
  for (let press = 0; press < 2; press++) {
    await notes(page).scrollIntoViewIfNeeded();
    await expect(mention(page, 'Confirm the pin')).not.toBeInViewport();
    await button(page, 'Publish').click();
    await expect(mention(page, 'Confirm the pin')).toBeInViewport({ ratio: 1 });
  }

  await pinHere(page);
  await button(page, 'Publish').dblclick({ delay: 80 });
  await expect(button(page, 'Publish now')).toBeEnabled();
});
