import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import type { SMTPServerOptions } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { mailServer } from '../testing/mail';
import { outcome, tally } from '../testing/replies';
import { testServer } from '../testing/testServer';
import type { TestServer } from '../testing/testServer';
import { THROTTLES } from '../users/throttle';

const ask = (server: TestServer, email: string) =>
  server.stranger.post('/auth/password-reset', { email });

test.each(['onMailFrom', 'onRcptTo'] satisfies (keyof SMTPServerOptions)[])(
  'a sender refused at %s refuses a reset, alike for known and unknown emails',
  async step => {
    const smtp = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      [step]: (
        _address: unknown,
        _session: unknown,
        done: (error: Error) => void,
      ) => done(new Error('Sender address rejected')),
    });
    const listener = smtp.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    onTestFinished(() => new Promise<void>(closed => smtp.close(closed)));
    const { port } = listener.address() as AddressInfo;
    const server = await testServer({
      settings: { smtpUrl: `smtp://127.0.0.1:${port}` },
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
