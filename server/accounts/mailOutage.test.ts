import { expect, test } from 'vitest';
import { mailServer } from '../testing/mail';
import { outcome, tally } from '../testing/replies';
import { testServer } from '../testing/testServer';
import type { TestServer } from '../testing/testServer';
import { THROTTLES } from '../users/throttle';

const ask = (server: TestServer, email: string) =>
  server.stranger.post('/auth/password-reset', { email });

test.each([
  ['at once', (address: string) => address === 'pests@example.org'],
  [
    'once it hears the recipient',
    (address: string) => address !== 'pests@example.org',
  ],
])(
  'a mail server that refuses the sender %s refuses a reset, alike for known and unknown emails',
  async (_, refuses) => {
    const smtp = await mailServer();
    smtp.rules.refuse = address =>
      refuses(address) ? '553 Sender address rejected' : undefined;
    const server = await testServer({
      settings: {
        smtpUrl: smtp.url,
        mailFrom: 'PestWatch <pests@example.org>',
      },
    });
    const { email } = await server.resident();
    expect(
      await tally([ask(server, email), ask(server, 'nobody@example.com')]),
    ).toEqual({ mail_unavailable: 2 });
    expect(server.logs.join()).not.toContain(email);
  },
);

test('tries that fail in an outage are not counted, and an unknown email is sent nothing', async () => {
  const smtp = await mailServer();
  const server = await testServer({
    settings: {
      smtpUrl: smtp.url.replace('//', '//me:secret@'),
      rateLimits: true,
    },
  });
  const { email } = await server.resident();
  await smtp.stop();
  for (let n = 0; n <= THROTTLES.resetMail.pair; n++)
    expect(outcome(await ask(server, email))).toBe('mail_unavailable');

  await smtp.start();
  expect(outcome(await ask(server, 'nobody@example.com'))).toBe('ok');
  expect(smtp.passwords).toEqual(['secret']);
  expect(outcome(await ask(server, email))).toBe('ok');
  await expect
    .poll(() => smtp.received, { timeout: 20_000 })
    .toMatchObject([{ recipients: [email] }]);
});
