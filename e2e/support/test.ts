import type { Point } from '@pestwatch/contract';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { apiOf, TIME_ZONE, type Account, type Api } from './api';
import { startServer, type RunningServer } from './server';

export { expect };

export const SMALL_PHONE = { width: 360, height: 740 };

type PhoneOptions = Omit<BrowserContextOptions, 'geolocation'> & {
  /** Giving a position also grants the permission. */
  geolocation?: Point;
  /** Runs before the app is opened, to install a clock or an init script. */
  prepare?: (page: Page) => Promise<unknown>;
};

interface Fixtures {
  /** Extra settings for the server; set with `test.use`. */
  serverSettings: Record<string, string>;
  server: RunningServer;
  api: Api;
  /** Opens the app in a new browser profile, and signs the account in. */
  phone: (account?: Account | null, options?: PhoneOptions) => Promise<Page>;
}

export async function signIn(
  page: Page,
  { email, password }: Pick<Account, 'email' | 'password'>,
) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  const button = page.getByRole('button', { name: 'Sign in', exact: true });
  await button.click();
  await expect(button).toBeHidden();
  // The role's screens load now, and a test may go offline next.
  await expect(page.getByTestId('loading-code')).toHaveCount(0);
}

export const test = base.extend<Fixtures>({
  serverSettings: [{}, { option: true }],

  server: async ({ serverSettings }, use) => {
    const server = await startServer(serverSettings);
    await use(server);
    await server.stop();
  },

  api: ({ server }, use) => use(apiOf(server)),

  phone: async ({ browser, server }, use) => {
    const profiles: BrowserContext[] = [];
    const crashes: Error[] = [];

    await use(
      async (
        account,
        { geolocation, permissions = [], prepare, ...options } = {},
      ) => {
        const profile = await browser.newContext({
          baseURL: server.url,
          viewport: { width: 390, height: 844 },
          locale: 'en-AU',
          timezoneId: TIME_ZONE,
          geolocation: geolocation && {
            latitude: geolocation.lat,
            longitude: geolocation.lng,
            accuracy: 8,
          },
          permissions: geolocation
            ? [...permissions, 'geolocation']
            : permissions,
          ...options,
        });
        profiles.push(profile);
        profile.on('weberror', crash => crashes.push(crash.error()));

        const page = await profile.newPage();
        await prepare?.(page);
        await page.goto('/');
        if (account) await signIn(page, account);
        return page;
      },
    );

    await Promise.all(profiles.map(profile => profile.close()));
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },
});
