import type { Page } from '@playwright/test';
import { PASSWORD } from '../../support/api';
import type { RunningServer } from '../../support/server';
import { button, field, mention, tab } from './controls';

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

export async function askForResetCode(
  page: Page,
  server: RunningServer,
  email: string,
) {
  await button(page, 'Forgot your password?').click();
  await field(page, 'Email').fill(email);
  await button(page, 'Send code').click();
  await mention(page, 'Ask its operator for the code').waitFor();
  return (await server.mails()).at(-1)!.match(/reset code: (\w+)/)![1]!;
}

export async function enterConfirmationCode(page: Page, code: string) {
  await field(page, 'Confirmation code').fill(code);
  await button(page, 'Confirm').click();
}
