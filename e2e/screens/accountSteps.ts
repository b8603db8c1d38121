import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { PASSWORD } from '../support/api';
import { shot } from '../support/shots';
import { expect } from '../support/test';

export const button = (scope: Page | Locator, name: string) =>
  scope.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });
export const tab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true });

/** Screens beneath the one in front stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export async function openFromAccount(page: Page, row: string) {
  await tab(page, 'Account').click();
  await page.getByRole('button', { name: new RegExp(`^${row}`) }).click();
}

export async function signUp(
  page: Page,
  account: {
    as: 'Resident' | 'Business' | { code: string };
    name: string;
    email: string;
  },
) {
  const { as, name, email } = account;
  await button(page, 'Create an account').click();
  await page
    .getByRole('radio', {
      name: typeof as === 'string' ? as : 'I have an invite code',
    })
    .click();
  if (typeof as !== 'string') await field(page, 'Invite code').fill(as.code);
  await field(page, 'Your name').fill(name);
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
}

/** Checks the screen in front with axe, and takes its picture when pictures are wanted. */
export async function inspect(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    .options({ iframes: false })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
  expect.soft(serious, `accessibility of ${name}`).toEqual([]);
  await shot(page, name);
}
