import type { Locator } from '@playwright/test';
import { expect, test } from '../support/test';
import { button, field, openTab, rows, tab, WHOLLY } from './steps/controls';

/** Two taps on one spot, far enough apart for the first one's result to be drawn. */
async function doubleTap(target: Locator) {
  const page = target.page();
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  // Time stands still between the taps, so a busy machine cannot spread them out.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(200);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
}

test('a double tap acts once, whatever moves under the finger, and a switch counts both taps', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.draft(owner, { address: '1 First St, Paddington QLD' });
  const page = await phone(owner, {
    hasTouch: true,
    prepare: opened => opened.clock.install(),
  });

  await test.step('the next screen', async () => {
    await openTab(page, 'Jobs');
    await rows(page, /1 First St/).click();
    await expect(page).toHaveURL(/\/jobs\/./);
    await button(page, /^Edit/).click();
    await expect(page).toHaveURL(/\/report\//);
    await doubleTap(button(page, 'Back'));
    await button(page, /^Edit/).click({ trial: true });
    await button(page, 'Back').click();
  });

  await test.step('a button that becomes its opposite', async () => {
    await doubleTap(button(page, 'Show filters'));
    await expect(button(page, 'Hide filters')).toBeVisible();
  });

  await test.step("a menu's backdrop", async () => {
    await doubleTap(button(page, /^Inspector/));
    await page.getByRole('menuitem').first().click();
  });

  await test.step('quick taps on neighbours', async () => {
    await tab(page, 'Home').tap({ trial: true });
    await tab(page, 'Home').tap({ force: true });
    await tab(page, 'Jobs').tap({ force: true });
    await expect(tab(page, 'Jobs')).toHaveAttribute('aria-selected', 'true');
  });

  await test.step('a switch', async () => {
    await page.goto('/property');
    await doubleTap(page.getByRole('switch'));
    await expect(page.getByRole('switch')).toBeChecked();
  });
});

test('a refusal below the fold is scrolled into view', async ({ phone }) => {
  const page = await phone(null, { viewport: { width: 360, height: 400 } });
  await page.goto('/sign-up');
  await field(page, 'Your name').fill('Sample Resident');
  await field(page, 'Email').fill('new@example.com');
  const password = field(page, 'Password');
  await password.fill('a long password');
  await page.context().setOffline(true);
  await password.press('Enter');
  await expect(page.getByRole('alert')).toBeInViewport(WHOLLY);
});
