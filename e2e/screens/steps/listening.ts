import type { Page } from '@playwright/test';
import type { Account } from '../../support/api';
import { expect, test as base } from '../../support/test';

interface Banner {
  title: string;
  body: string;
}

/** Runs in the page. The browser's own notifications are still made; each is also reported, and can be tapped. */
function reportNotifications() {
  const page = window as unknown as {
    report(banner: Banner): void;
    latest: Notification;
  };
  window.Notification = new Proxy(Notification, {
    construct(Real, [title, options]) {
      page.latest = new Real(title, options);
      page.report({ title: page.latest.title, body: page.latest.body });
      return page.latest;
    },
  });
}

export const tapLatest = (page: Page) =>
  page.evaluate(() =>
    (window as unknown as { latest: Notification }).latest.dispatchEvent(
      new Event('click'),
    ),
  );

export const test = base.extend<{
  /** A phone that has signed in and connected. `poll` lets 30 s pass and waits for what that fetches. */
  listening: (
    account: Account,
    options?: { permissions?: string[]; live?: boolean },
  ) => Promise<{ page: Page; banners: Banner[]; poll(): Promise<void> }>;
}>({
  listening: ({ phone }, use) =>
    use(
      async (
        account,
        { permissions = ['notifications'], live = true } = {},
      ) => {
        const banners: Banner[] = [];
        const page = await phone(account, {
          permissions,
          async prepare(page) {
            await page.clock.install();
            await page.exposeFunction('report', (banner: Banner) =>
              banners.push(banner),
            );
            await page.addInitScript(reportNotifications);
            if (!live) await page.routeWebSocket(/live/, () => {});
          },
        });
        // A leap of the clock times out a call that is in flight, and then the poll needs another leap.
        const poll = () =>
          expect(() =>
            Promise.all([
              page.waitForEvent('requestfinished', {
                predicate: request => request.url().endsWith('unread=true'),
                timeout: 3000,
              }),
              page.clock.fastForward(30_000),
            ]),
          ).toPass();
        await expect(
          page.getByRole('heading', { name: 'My properties' }),
        ).toBeVisible();
        await poll();
        return { page, banners, poll };
      },
    ),
});
