import { expect, signIn, test } from '../support/test';
import { askForResetCode, openFromAccount, signUp } from './steps/account';
import { button, field, inspect, shown, tab } from './steps/controls';

test('sign-in names what is wrong and keeps what was typed', async ({
  api,
  phone,
}) => {
  const resident = await api.resident();
  const page = await phone();
  await expect(button(page, 'Sign in')).toBeVisible();
  await inspect(page, 'sign-in');

  await button(page, 'Sign in').click();
  await expect(shown(page, 'Enter an email address.')).toBeVisible();
  await expect(shown(page, 'Enter your password.')).toBeVisible();

  await field(page, 'Email').fill(` ${resident.email.toUpperCase()} `);
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();
  await expect(
    shown(page, 'The email or password is not right.'),
  ).toBeVisible();

  await field(page, 'Password').fill(resident.password);
  await page.context().setOffline(true);
  await button(page, 'Sign in').click();
  await expect(shown(page, /The server cannot be reached/)).toBeVisible();
  await inspect(page, 'sign-in-offline');

  await page.context().setOffline(false);
  await button(page, 'Retry').click();
  await expect(page.getByRole('tab')).toContainText([
    'Home',
    'Search',
    'Map',
    'News',
    'Account',
  ]);
});

test('a taken email is refused beside its field, and leaving the form asks first', async ({
  api,
  phone,
}) => {
  const { email } = await api.resident();
  const page = await phone();
  await signUp(page, { as: 'Resident', name: 'Second Resident', email });
  await expect(shown(page, /An account with this email exists/)).toBeVisible();
  await inspect(page, 'sign-up');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Your name')).toHaveValue('Second Resident');

  await field(page, 'Email').fill('second@example.com');
  await button(page, 'Create account').click();
  await expect(tab(page, 'Search')).toBeVisible();
});

test('a password is reset with the mailed code, which signs other devices out', async ({
  api,
  phone,
  server,
}) => {
  const resident = await api.resident();
  const oldPhone = await phone(resident);
  const page = await phone();

  await field(page, 'Email').fill(resident.email);
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();
  const oldError = shown(page, 'The email or password is not right.');
  await expect(oldError).toBeVisible();
  await button(page, 'Forgot your password?').click();
  await expect(field(page, 'Email')).toHaveValue(resident.email);
  await button(page, 'Back').click();

  const code = await askForResetCode(page, server, resident.email);
  await button(page, 'Back').click();
  await button(page, 'Forgot your password?').click();
  await button(page, 'I already have a code').click();
  await field(page, 'Reset code').fill('WRONG');
  await field(page, 'New password').fill('a newer password');
  await button(page, 'Set new password').click();
  await expect(shown(page, /That code is wrong or has expired/)).toBeVisible();
  await inspect(page, 'reset');

  await field(page, 'Reset code').fill(code.toLowerCase());
  await button(page, 'Set new password').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(oldError).toBeHidden();
  await expect(field(page, 'Email')).toHaveValue(resident.email);
  await field(page, 'Password').fill('a newer password');
  await button(page, 'Sign in').click();
  await expect(tab(page, 'Home')).toBeVisible();

  await oldPhone.evaluate(() => dispatchEvent(new Event('visibilitychange')));
  await expect(
    shown(oldPhone, 'Your session has ended. Sign in again.'),
  ).toBeVisible();
  await expect(field(oldPhone, 'Email')).toHaveValue(resident.email);
});

test('a reload while offline opens the app with what was last loaded, and signing out clears it', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const inspector = await api.inspector(owner);
  const page = await phone(owner);
  const stored = () => page.evaluate(() => JSON.stringify({ ...localStorage }));

  await openFromAccount(page, 'Team');
  await expect.poll(stored).toContain(inspector.email);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.reload();
  await expect(shown(page, inspector.name)).toBeVisible();
  await expect(shown(page, /Showing what was last loaded/)).toBeVisible();
  await inspect(page, 'team-offline');

  await button(page, 'Back').click();
  await expect(shown(page, 'Offline')).toBeVisible();
  await openFromAccount(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect
    .poll(stored)
    .not.toMatch(new RegExp(`${inspector.email}|${owner.email}`));

  await page.context().setOffline(false);
  await signIn(page, await api.resident());
  await expect(tab(page, 'Search')).toBeVisible();
});

test("the browser's Back and Forward move between screens", async ({
  api,
  phone,
}) => {
  const page = await phone(await api.resident());
  await openFromAccount(page, 'Change password');
  await expect(field(page, 'Current password')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Sign out')).toBeVisible();
  await page.goForward();
  await expect(field(page, 'Current password')).toBeVisible();

  await page.goto('/team');
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
});
