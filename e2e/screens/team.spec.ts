import { join } from 'node:path';
import type { Invite } from '@pestwatch/contract';
import type { Page } from '@playwright/test';
import Database from 'better-sqlite3';
import { subDays } from 'date-fns';
import { expect, test } from '../support/test';
import { openFromAccount, signUp } from './steps/account';
import { button, field, inspect, shown, tab } from './steps/controls';

async function invite(page: Page, email: string) {
  await button(page, 'Invite inspector').click();
  await field(page, "Inspector's email").fill(email);
  await button(page, 'Send invite').click();
}

async function readCode(page: Page) {
  const dialog = page.getByRole('dialog', { name: 'Invite ready' });
  const code = await dialog.getByText(/^[A-Z2-9]{6}$/).innerText();
  await inspect(page, 'invite-sent');
  await button(dialog, 'Done').click();
  return code;
}

async function redeem(page: Page, code: string) {
  await field(page, 'Invite code').fill(code);
  await button(page, 'Join business').click();
}

test('Check 2: an invited inspector joins and shows as active, and the code fails the second time', async ({
  api,
  phone,
}) => {
  const owner = await phone(await api.owner());
  await openFromAccount(owner, 'Team');
  await expect(shown(owner, 'No inspectors yet')).toBeVisible();
  await invite(owner, 'Field@Example.com');
  const code = await readCode(owner);
  await inspect(owner, 'team-invited');

  const inspector = await phone();
  await signUp(inspector, {
    as: { code: `${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase() },
    name: 'Field Inspector',
    email: 'field@example.com',
  });
  await expect(tab(inspector, 'New report')).toBeVisible();

  await owner.reload();
  await expect(shown(owner, 'Field Inspector')).toBeVisible();
  await expect(shown(owner, 'Active')).toBeVisible();
  await expect(shown(owner, code)).toBeHidden();
  await expect(button(owner, 'Deactivate Sample Owner')).toBeHidden();
  await inspect(owner, 'team');

  const another = await phone();
  await signUp(another, {
    as: { code },
    name: 'Someone Else',
    email: 'else@example.com',
  });
  await expect(
    shown(another, 'That code does not match an invite for this email.'),
  ).toBeVisible();
});

test('F16: a code redeemed on its eighth day is told to have expired, and the owner sends a new one', async ({
  api,
  phone,
  server,
}) => {
  const [owner, resident] = [await api.owner(), await api.resident()];
  const old = await owner.call<Invite>('POST', '/invites', {
    email: resident.email,
  });
  // The served build has no clock to set, so the invite is made 7 days older instead.
  const database = new Database(join(server.dataDir, 'pestwatch.db'), {
    fileMustExist: true,
  });
  database
    .prepare('update invites set expiresAt = ?')
    .run(subDays(old.expiresAt, 7).toISOString());
  database.close();

  const joiner = await phone(resident);
  await openFromAccount(joiner, 'Join a business');
  await redeem(joiner, old.code);
  await expect(
    shown(joiner, 'This invite has expired. Ask the owner to send a new one.'),
  ).toBeVisible();
  await inspect(joiner, 'redeem');

  const page = await phone(owner);
  await openFromAccount(page, 'Team');
  await expect(shown(page, 'Expired')).toBeVisible();
  await button(page, `Send a new code ${resident.email}`).click();
  await redeem(joiner, await readCode(page));
  await expect(tab(joiner, 'Jobs')).toBeVisible();
});

test('an invite is shared and revoked', async ({ api, phone }) => {
  const owner = await api.owner();
  const { code, email } = await owner.call<Invite>('POST', '/invites', {
    email: 'new@example.com',
  });
  const page = await phone(owner, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await openFromAccount(page, 'Team');

  await button(page, `Share ${email}`).click();
  await expect(shown(page, /The invite is copied/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    code,
  );

  await button(page, `Revoke ${email}`).click();
  await button(page, 'Revoke').click();
  await expect(shown(page, 'No inspectors yet')).toBeVisible();
});

test('a deactivated inspector lands on the resident home, and can be reactivated', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const inspector = await api.inspector(owner);
  const [page, theirs] = [await phone(owner), await phone(inspector)];
  await expect(tab(theirs, 'Jobs')).toBeVisible();

  await openFromAccount(page, 'Team');
  await button(page, `Deactivate ${inspector.name}`).click();
  await button(page, 'Deactivate').click();
  await expect(shown(page, 'Deactivated')).toBeVisible();

  await expect(tab(theirs, 'Search')).toBeVisible();
  await expect(tab(theirs, 'Home')).toHaveAttribute('aria-selected', 'true');

  await button(page, `Reactivate ${inspector.name}`).click();
  await expect(shown(page, 'Active')).toBeVisible();
  await expect(tab(theirs, 'Jobs')).toBeVisible();
});

test('a third inspector needs Pro, and the invite goes out once it is bought', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.inspector(owner, 'First Inspector');
  await api.inspector(owner, 'Second Inspector');
  const page = await phone(owner);
  await openFromAccount(page, 'Team');
  await expect(shown(page, '2 of 2')).toBeVisible();

  await invite(page, 'third@example.com');
  await expect(
    shown(page, 'The free plan has room for 2 active inspectors.'),
  ).toBeVisible();
  await inspect(page, 'upgrade-prompt');
  await button(page, 'Not now').click();
  await expect(field(page, "Inspector's email")).toHaveValue(
    'third@example.com',
  );
  await inspect(page, 'invite-dialog');

  await button(page, 'Send invite').click();
  await button(page, 'Upgrade to Pro').click();
  await readCode(page);
  await expect(shown(page, 'third@example.com')).toBeVisible();
  await expect(shown(page, '2 of 2')).toBeHidden();
});
