import type { Page, Request } from '@playwright/test';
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

const QUIET_MS = 300;

/** Gives a function that waits until the app has no call in flight, and has had none for a moment. */
function watchCalls(page: Page) {
  const inFlight = new Set<Request>();
  let lastEnd = 0;
  const end = (request: Request) => {
    if (inFlight.delete(request)) lastEnd = Date.now();
  };
  page.on('request', request => {
    if (request.url().includes('/api/')) inFlight.add(request);
  });
  page.on('requestfinished', end).on('requestfailed', end);
  // A reload drops its calls without a word.
  page.on('domcontentloaded', () => inFlight.clear());
  return () =>
    expect
      .poll(() => inFlight.size === 0 && Date.now() - lastEnd > QUIET_MS)
      .toBe(true);
}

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
        let quiet: () => Promise<void>;
        const page = await phone(account, {
          permissions,
          async prepare(page) {
            quiet = watchCalls(page);
            await page.clock.install();
            await page.exposeFunction('report', (banner: Banner) =>
              banners.push(banner),
            );
            await page.addInitScript(reportNotifications);
            if (!live) await page.routeWebSocket(/live/, () => {});
          },
        });
        // A leap of the clock would time out a call that is in flight.
        const poll = async () => {
          await quiet();
          await Promise.all([
            page.waitForEvent('requestfinished', request =>
              request.url().endsWith('unread=true'),
            ),
            page.clock.fastForward(30_000),
          ]);
        };
        await expect(
          page.getByRole('heading', { name: 'My properties' }),
        ).toBeVisible();
        await poll();
        return { page, banners, poll };
      },
    ),
});
