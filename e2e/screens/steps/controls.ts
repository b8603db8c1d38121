import type { Locator, Page } from '@playwright/test';
import { seriousViolations } from '../../support/axe';
import { shot } from '../../support/shots';
import { expect } from '../../support/test';

/** For `toBeInViewport`, with an allowance for fractions of a pixel. */
export const WHOLLY = { ratio: 0.98 };

export const button = (page: Page | Locator, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export const tab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true });

export const pill = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true });

/** The rows or cards whose words include these. */
export const rows = (page: Page, words: string | RegExp) =>
  page.getByRole('button', { name: words });

/** Screens beneath the one in front stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** The first text on the screen in front that includes this. */
export const mention = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

export const openTab = (page: Page, name: string) => tab(page, name).click();

export const choose = (page: Page, name: string) => pill(page, name).click();

export const confirmWith = (page: Page, name: string) =>
  button(page.getByRole('dialog'), name).click();

/** Turns the wheel by `step` until the target shows. */
export async function scrollTo(page: Page, target: Locator, step: number) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, step);
    await expect(target).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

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

/** Checks the screen in front with axe, and takes its picture when pictures are wanted. */
export async function inspect(page: Page, name: string) {
  expect
    .soft(await seriousViolations(page), `accessibility of ${name}`)
    .toEqual([]);
  await shot(page, name);
}
