import { apiOf, PASSWORD } from '../support/api';
import { openInbox, type Inbox } from '../support/inbox';
import { expect, signIn, SMALL_PHONE, test as base } from '../support/test';
import {
  enterConfirmationCode,
  openFromAccount,
  signUp,
} from './steps/account';
import { button, field, inspect, mention, shown, tab } from './steps/controls';

const test = base.extend<{ inbox: Inbox }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  inbox: async ({}, use) => {
    const inbox = await openInbox();
    await use(inbox);
    await inbox.stop();
  },
  serverSettings: ({ inbox }, use) => use({ SMTP_URL: inbox.url }),
});

test('sign-up ends with the mailed code, which can be resent, and sent to a corrected address', async ({
  phone,
  inbox,
}) => {
  const [typo, email] = ['ama@example.com', 'ana@example.com'];
  const page = await phone(null, { viewport: SMALL_PHONE });
  await signUp(page, { as: 'Business', name: 'Ana Owner', email: typo });
  await expect(shown(page, typo)).toBeVisible();
  await inspect(page, 'confirm-email');
  await page.goto('/set-up');
  await button(page, 'Change address').click();
  await field(page, 'New email').fill(email);
  await field(page, 'Your password').fill(PASSWORD);
  await inspect(page, 'change-email');
  await button(page, 'Use this address').click();
  await expect(shown(page, email)).toBeVisible();

  await enterConfirmationCode(page, inbox.codeFor(typo));
  await expect(mention(page, 'That code is wrong')).toBeVisible();
  await button(page, 'Resend code').click();
  await expect(shown(page, 'A code is on its way')).toBeVisible();
  expect(inbox.mailsTo(email)).toHaveLength(2);

  await page.route(
    '**/me/email/confirm',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await enterConfirmationCode(page, inbox.codeFor(email));
  await button(page, 'Retry').click();
  await expect(field(page, 'Business name')).toBeVisible();
});

test('an account that was never asked is offered the step, and later changes its address', async ({
  phone,
  server,
  inbox,
}) => {
  const editor = await apiOf(server).editor();
  const page = await phone(editor);
  await tab(page, 'Account').click();
  const offer = mention(page, 'is not confirmed yet');
  await expect(offer).toBeVisible();
  await inspect(page, 'confirm-offer');
  await button(page, 'Confirm').click();
  await inspect(page, 'confirm-unsent');
  await button(page, 'Send code').click();
  await field(page, 'Confirmation code').waitFor();
  await enterConfirmationCode(page, inbox.codeFor(editor.email));
  await expect(button(page, 'Sign out')).toBeVisible();
  await expect(offer).toBeHidden();

  await openFromAccount(page, 'Email address');
  await field(page, 'New email').fill('new@example.com');
  await field(page, 'Your password').fill(PASSWORD);
  await button(page, 'Use this address').click();
  await expect(
    mention(page, `Until you enter it, you sign in with ${editor.email}`),
  ).toBeVisible();
  await enterConfirmationCode(page, inbox.codeFor('new@example.com'));
  await expect(button(page, 'Sign out')).toBeVisible();
  await expect(shown(page, 'new@example.com')).toBeVisible();
});

base(
  'with no mail server a mistyped email is corrected at once',
  async ({ api, phone }) => {
    const page = await phone(await api.resident());
    await openFromAccount(page, 'Email address');
    await field(page, 'New email').fill('right@example.com');
    await field(page, 'Your password').fill(PASSWORD);
    await button(page, 'Use this address').click();
    await button(page, 'Sign out').click();
    await signIn(page, { email: 'right@example.com', password: PASSWORD });
    await expect(tab(page, 'Search')).toBeVisible();
  },
);
