import type { Page } from '@playwright/test';
import { HOME } from '../support/places';
import { expect, signIn, test } from '../support/test';
import { button, choose, mention, openTab, shown } from './steps/controls';

/** The files that the page has fetched, without their hashes. */
const fetched = (page: Page, extension: string) =>
  page.evaluate(
    end =>
      performance
        .getEntriesByType('resource')
        .filter(({ name }) => name.includes('/assets/') && name.endsWith(end))
        .map(({ name }) => name.replace(/.*\/(.+)-[\w-]{8}\.\w+$/, '$1')),
    extension,
  );

test("sign-in waits for one Brotli script and small fonts, and a resident never loads another role's screens", async ({
  api,
  phone,
}) => {
  const encodings: (string | undefined)[] = [];
  const page = await phone(null, {
    serviceWorkers: 'block',
    prepare: async opened =>
      opened.on('response', reply => {
        if (/assets.*\.js$/.test(reply.url()))
          encodings.push(reply.headers()['content-encoding']);
      }),
  });
  await expect.poll(() => fetched(page, 'woff2')).toContain('Poppins-Medium');
  expect(await fetched(page, '.js')).toEqual(['index']);
  expect(encodings).toEqual(['br']);

  await page.route('**/assets/common-*', route => route.abort());
  await signIn(page, await api.resident('Nguyễn Παπαδόπουλος शर्मा'));
  await expect(mention(page, 'No connection')).toBeVisible();
  expect(await fetched(page, 'ttf')).toEqual([]);
  await page.unrouteAll();
  await button(page, 'Retry').click();

  await openTab(page, 'Account');
  await expect(shown(page, 'Nguyễn Παπαδόπουλος शर्मा')).toBeVisible();
  await expect
    .poll(() => fetched(page, 'ttf'), 'for Devanagari')
    .not.toEqual([]);
  await expect
    .poll(() => fetched(page, '.js'))
    .toEqual(['index', 'common', 'map']);
});

test('after one visit the app can be installed, and opens whole with no connection', async ({
  api,
  phone,
}) => {
  const page = await phone(await api.owner(), { geolocation: HOME });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const devtools = await page.context().newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const manifest = JSON.parse(data!);
  expect(manifest).toMatchObject({ name: 'PestWatch', display: 'standalone' });
  for (const { src } of manifest.icons)
    expect((await page.request.get(src)).headers()['content-type']).toBe(
      'image/png',
    );

  await devtools.send('Network.clearBrowserCache');
  await page.context().setOffline(true);
  await page.reload();
  await openTab(page, 'Map');
  await expect(
    page.frameLocator('iframe').locator('.leaflet-container'),
  ).toBeVisible();
  await openTab(page, 'New report');
  await choose(page, 'Termite');
  const fonts = await page.evaluate(async () =>
    [...(await document.fonts.ready)].map(
      ({ family, status }) => `${family} ${status}`,
    ),
  );
  expect(fonts).toEqual(
    expect.arrayContaining([
      'Poppins-Medium loaded',
      'FontAwesome6Free-Solid loaded',
    ]),
  );
  await page.goto('/account/news');
  await expect(mention(page, 'Industry news')).toBeVisible();
});
