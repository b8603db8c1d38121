import { dayIn } from '@pestwatch/contract';
import { simpleParser } from 'mailparser';
import { databaseOf, makeMailDue } from '../support/alertMail';
import { apiOf, PASSWORD, TIME_ZONE } from '../support/api';
import { openInbox, type Inbox } from '../support/inbox';
import { HOME, kmNorth } from '../support/places';
import { shot } from '../support/shots';
import { expect, signIn, SMALL_PHONE, test as base } from '../support/test';
import {
  enterConfirmationCode,
  openFromAccount,
  signUp,
} from './steps/account';
import { button, inspect, mention, pickDate, shown } from './steps/controls';

// The server's port is chosen as it starts, so the test opens a link's path there.
const PUBLIC_URL = 'https://pests.example.com';
const pathIn = (link: string | null) => link!.replace(PUBLIC_URL, '');

const test = base.extend<{ inbox: Inbox }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  inbox: async ({}, use) => {
    const inbox = await openInbox();
    await use(inbox);
    await inbox.stop();
  },
  serverSettings: ({ inbox }, use) => use({ SMTP_URL: inbox.url, PUBLIC_URL }),
});

test('from sign-up, through the code, a closed app and the link in a mail, to Request inspection', async ({
  server,
  inbox,
  phone,
}) => {
  const api = apiOf(server, inbox);
  const owner = await api.owner();
  const email = 'rita@example.com';
  async function letTheMinutePass() {
    const db = databaseOf({ DATA_DIR: server.dataDir });
    await makeMailDue(db).finally(() => db.destroy());
  }

  const first = await phone(null, { geolocation: HOME });
  await signUp(first, { as: 'Resident', name: 'Rita Resident', email });
  await expect(shown(first, email)).toBeVisible();
  await enterConfirmationCode(first, inbox.codeFor(email));
  await button(first, 'Add a property').click();
  await button(first, 'Use current position').click();
  await expect(mention(first, 'Pin set')).toBeVisible();
  await button(first, 'Save property').click();
  await expect(mention(first, 'Alarm on · 2 km')).toBeVisible();
  await first.context().close();

  await api.publish(owner, kmNorth(HOME, 1.2));
  await letTheMinutePass();
  await expect.poll(() => inbox.mailsTo(email)).toHaveLength(2);
  const mail = await simpleParser(inbox.mailsTo(email)[1]!);
  expect(mail.subject).toBe('Subterranean termite near Home');

  const page = await phone(null, { viewport: SMALL_PHONE });
  const reader = await page.context().newPage();
  await reader.setContent(mail.html as string);
  await shot(reader, 'mail');
  const linkOf = (name: string) =>
    reader.getByRole('link', { name }).getAttribute('href').then(pathIn);
  const [alertPath, unsubscribePath] = [
    await linkOf('Open alert'),
    await linkOf('Unsubscribe'),
  ];
  await reader.close();

  await page.goto(alertPath);
  await signIn(page, { email, password: PASSWORD });
  await expect(mention(page, 'About 1 km from Home')).toBeVisible();
  await inspect(page, 'alert-from-mail');
  await button(page, 'Request inspection').click();
  await button(page, 'Add a date').click();
  await pickDate(page, dayIn(TIME_ZONE, new Date(Date.now() + 86_400_000)));
  await page.getByRole('checkbox', { name: 'may contact me' }).click();
  await button(page, 'Send request').click();
  await expect(mention(page, 'when the company answers')).toBeVisible();

  await letTheMinutePass();
  await expect
    .poll(() => inbox.mailsTo(owner.email).at(-1))
    .toContain('Subject: New inspection request');

  // The owner's answer bounces, and the resident unsubscribes from infestations.
  inbox.rules.refuse = address =>
    address === email ? '550 No such user' : undefined;
  const { items } = await owner.call<{ items: { id: string }[] }>(
    'GET',
    '/requests',
  );
  await owner.call('PATCH', `/requests/${items[0]!.id}`, {
    status: 'declined',
  });
  await page.goto(unsubscribePath);
  await inspect(page, 'unsubscribe');
  await button(page, 'Unsubscribe').click();
  await expect(shown(page, 'You are unsubscribed')).toBeVisible();
  await letTheMinutePass();
  await expect.poll(server.output).toContain('Alert mail refused: 550');

  await page.getByRole('link', { name: 'Open PestWatch' }).click();
  await expect(shown(page, 'Alert mail has stopped')).toBeVisible();
  await expect(shown(page, '1 unread alert')).toBeVisible();
  await inspect(page, 'mail-refused');
  await button(page, 'Turn mail back on').click();
  await expect(shown(page, 'Alert mail has stopped')).toBeHidden();
  await openFromAccount(page, 'Notification settings');
  const mailSwitch = (kind: string) =>
    page.getByRole('switch', { name: `Mail: ${kind}` });
  await expect(mailSwitch('Infestations nearby')).not.toBeChecked();
  await expect(mailSwitch('Inspection requests')).toBeChecked();
  await mailSwitch('Inspection requests').scrollIntoViewIfNeeded();
  await inspect(page, 'mail-settings');
});
