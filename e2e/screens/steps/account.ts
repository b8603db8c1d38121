import type { Page } from '@playwright/test';
import { PASSWORD } from '../../support/api';
import { button, field, tab } from './controls';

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
