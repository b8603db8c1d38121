import type { Page } from '@playwright/test';

/** Waits until the browser has kept the app's own files, as an installed app has them. */
export async function goOffline(page: Page) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
}

export const goOnline = (page: Page) => page.context().setOffline(false);

/** The app's own files still load, as they do on a phone; every call to the server fails. */
export const loseSignal = (page: Page) =>
  page.route('**/api/v1/**', route => route.abort('internetdisconnected'));
