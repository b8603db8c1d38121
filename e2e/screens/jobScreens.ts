import { dayIn } from '@pestwatch/contract';
import type { Page } from '@playwright/test';
import { subDays } from 'date-fns';
import { TIME_ZONE } from '../support/api';
import { button, tab } from './accountSteps';

export const daysAgo = (days: number) =>
  dayIn(TIME_ZONE, subDays(new Date(), days));

export const openTab = (page: Page, name: string) => tab(page, name).click();

export const choose = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

/** The rows or cards whose words include these. */
export const rows = (page: Page, words: string | RegExp) =>
  page.getByRole('button', { name: words });

/** The first text on the screen in front that includes this. */
export const mention = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

export const confirmWith = (page: Page, name: string) =>
  button(page.getByRole('dialog'), name).click();

/** Fills the date dialog that is open. */
export async function pickDate(page: Page, value: string) {
  await page.getByRole('dialog').locator('input').fill(value);
  await confirmWith(page, 'Done');
}

export async function searchFor(page: Page, suburb: string) {
  await page.getByLabel('Address or suburb').fill(suburb);
  await rows(page, new RegExp(`^${suburb}`))
    .first()
    .click();
}

/** The app's own files still load, as they do on a phone; every call to the server fails. */
export const loseSignal = (page: Page) =>
  page.route('**/api/v1/**', route => route.abort('internetdisconnected'));
