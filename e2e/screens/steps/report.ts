import { dayIn, type Job, type Page as ListPage } from '@pestwatch/contract';
import type { Page } from '@playwright/test';
import { subDays } from 'date-fns';
import { TIME_ZONE, type Account } from '../../support/api';
import { expect } from '../../support/test';
import { button, mention, pickDate, pill, tab } from './controls';

export interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const notes = (page: Page) =>
  page.getByRole('textbox', { name: 'Notes' });

export const daysAgo = (days: number) =>
  dayIn(TIME_ZONE, subDays(new Date(), days));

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
  await expect(mention(page, 'Pin set')).toBeVisible();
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

export async function pickJobDate(page: Page, day: string) {
  await button(page, /^Job date/).click();
  await pickDate(page, day);
}
