import type { Job, Page as ListPage } from '@pestwatch/contract';
import type { Locator, Page } from '@playwright/test';
import type { Account } from '../support/api';
import { expect } from '../support/test';

export interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const button = (page: Page | Locator, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const pill = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true });
export const tab = (page: Page, name: string) =>
  page.getByRole('tab', { name });
export const notes = (page: Page) =>
  page.getByRole('textbox', { name: 'Notes' });

/** Screens below the top one stay in the page, hidden. */
export const words = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

export const jobsOf = async (account: Account) =>
  (await account.call<ListPage<Job>>('GET', '/jobs')).items;

export async function attach(
  page: Page,
  source: string,
  ...files: ChosenFile[]
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await chooser).setFiles(files);
}

const TERMITE_ANSWERS = [
  'Termite',
  'Subterranean termite',
  'High',
  'Yes',
  'Moderate',
  'Baiting',
];

/** Opens a new report and answers everything but the place. */
export async function beginTermiteReport(page: Page) {
  await tab(page, 'New report').click();
  for (const answer of TERMITE_ANSWERS) await pill(page, answer).click();
}

export async function pinHere(page: Page) {
  await button(page, 'Use current position').click();
  await expect(words(page, 'Pin set')).toBeVisible();
}

export async function publish(page: Page) {
  await button(page, 'Publish').click();
  await button(page, 'Publish now').click();
}

export async function openJob(page: Page, text: string) {
  await tab(page, 'Jobs').click();
  await page.getByRole('button').filter({ hasText: text }).first().click();
}

export async function editJob(page: Page, text: string) {
  await openJob(page, text);
  await button(page, 'Edit').click();
  await expect(notes(page)).toBeVisible();
}

/** Waits until the browser has kept the app's own files, as an installed app has them. */
export async function goOffline(page: Page) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
}

export const goOnline = (page: Page) => page.context().setOffline(false);

export async function pickDate(page: Page, day: string) {
  await button(page, /^Job date/).click();
  await page.getByRole('dialog').locator('input').fill(day);
  await button(page, 'Done').click();
}
