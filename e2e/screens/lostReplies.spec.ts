import type { Invite } from '@pestwatch/contract';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/test';
import { askForResetCode, openFromAccount, signUp } from './steps/account';
import { button, field, mention, pill, tab } from './steps/controls';
import { openJob, publish } from './steps/report';

/** The next such write reaches the server, and its answer never reaches the phone. */
async function loseNextReply(page: Page, path: string) {
  let lost = false;
  await page.route(`**/api/v1${path}`, async route => {
    if (lost || route.request().method() === 'GET') return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}

/** With its live connection, the app would hear of its new role before any Retry. */
const WITHOUT_LIVE = {
  prepare: (page: Page) => page.routeWebSocket('**/alerts/live', () => {}),
};

test('a sign-up whose reply was lost gets in on Retry', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const { code, email } = await owner.call<Invite>('POST', '/invites', {
    email: 'field@example.com',
  });
  const page = await phone();
  await loseNextReply(page, '/auth/sign-up');
  await signUp(page, { as: { code }, name: 'Field Inspector', email });
  await button(page, 'Retry').click();
  await expect(tab(page, 'New report')).toBeVisible();
});

test('a password change whose reply was lost is confirmed on Retry', async ({
  api,
  phone,
}) => {
  const resident = await api.resident();
  const page = await phone(resident);
  await openFromAccount(page, 'Change password');
  await field(page, 'Current password').fill(resident.password);
  await field(page, 'New password').fill('a newer password');
  await loseNextReply(page, '/me/password');
  await button(page, 'Change password').click();
  await button(page, 'Retry').click();
  await expect(button(page, 'Sign out')).toBeVisible();
});

test('a password reset whose reply was lost is confirmed on Retry, unless its code was wrong', async ({
  api,
  phone,
  server,
}) => {
  const { email } = await api.resident();
  const page = await phone();
  const code = await askForResetCode(page, server, email);
  await field(page, 'New password').fill('a newer password');
  async function resetTwiceWith(typed: string) {
    await field(page, 'Reset code').fill(typed);
    await loseNextReply(page, '/auth/password-reset/confirm');
    await button(page, 'Set new password').click();
    await button(page, 'Retry').click();
  }

  await resetTwiceWith('WRONG');
  await expect(mention(page, 'That code is wrong')).toBeVisible();
  await resetTwiceWith(code);
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a code whose redemption lost its reply leads into the business on Retry', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const resident = await api.resident();
  const { code } = await owner.call<Invite>('POST', '/invites', {
    email: resident.email,
  });
  const page = await phone(resident);
  // The account is read at launch, which would reveal the membership by itself.
  await Promise.all([page.waitForResponse('**/me'), page.goto('/join')]);
  await loseNextReply(page, '/invites/redeem');
  await field(page, 'Invite code').fill(code);
  await button(page, 'Join business').click();
  await button(page, 'Retry').click();
  await expect(tab(page, 'New report')).toBeVisible();
});

test('an invite whose reply was lost still shows in Team', async ({
  api,
  phone,
}) => {
  const page = await phone(await api.owner());
  await openFromAccount(page, 'Team');
  await loseNextReply(page, '/invites');
  await button(page, 'Invite inspector').click();
  await field(page, "Inspector's email").fill('field@example.com');
  await button(page, 'Send invite').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(mention(page, 'field@example.com')).toBeVisible();
});

test('a job whose publishing lost its reply is found to be published', async ({
  api,
  phone,
}) => {
  const inspector = await api.inspector(await api.owner());
  await api.draft(inspector);
  const page = await phone(inspector);
  await openJob(page, 'Subterranean termite');
  await loseNextReply(page, '/jobs/*/publish');
  await publish(page);
  await expect(mention(page, 'Report published')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Publish')).toBeHidden();
  await button(page, 'Back').click();
  await pill(page, 'Published').click();
  await expect(mention(page, 'Subterranean termite')).toBeVisible();
});

test('a new report whose private filing lost its reply leads on to the filed job', async ({
  api,
  phone,
}) => {
  const page = await phone(await api.owner());
  await tab(page, 'New report').click();
  await pill(page, 'Termite').click();
  await loseNextReply(page, '/jobs/*/archive');
  await button(page, 'File privately').click();
  await button(page, 'File it').click();
  await expect(mention(page, 'Report filed privately')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Edit')).toBeVisible();
});

test('a property whose deletion lost its reply goes on Retry', async ({
  api,
  phone,
}) => {
  const resident = await api.resident();
  await api.property(resident);
  const page = await phone(resident);
  await button(page, /Alarm on/).click();
  await loseNextReply(page, '/properties/*');
  await button(page, 'Delete property').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await button(page, 'Retry').click();
  await expect(mention(page, 'Set an alarm on your home')).toBeVisible();
});

test('a business whose closing lost its reply is left on the second try', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const page = await phone(owner, WITHOUT_LIVE);
  await openFromAccount(page, 'Close business');
  await field(page, 'Your password').fill(owner.password);
  await loseNextReply(page, '/business/close');
  await button(page, 'Close business').click();
  await button(page, 'Close for good').click();
  await button(page, 'Retry').click();
  await button(page, 'Close for good').click();
  await expect(tab(page, 'Search')).toBeVisible();
});

test('a transfer whose reply was lost leaves an inspector on the second try', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const inspector = await api.inspector(owner);
  const page = await phone(owner, WITHOUT_LIVE);
  await openFromAccount(page, 'Transfer');
  await button(page, /^New owner/).click();
  await page.getByRole('menuitem', { name: inspector.name }).click();
  await field(page, 'Your password').fill(owner.password);
  await loseNextReply(page, '/business/transfer');
  await button(page, 'Transfer ownership').click();
  await button(page, 'Transfer').click();
  await button(page, 'Retry').click();
  await button(page, 'Transfer').click();
  await expect(mention(page, /^Inspector/)).toBeVisible();
});
