import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** The invite or reset code in a mail's text. */
export const codeIn = (mail = ''): string =>
  /code: (\w+)/.exec(mail)?.[1] ?? '';

/** A real SMTP server without TLS, which the running test can stop, and start again on the same port. */
export async function mailServer() {
  const passwords: unknown[] = [];
  const received: { recipients: string[]; message: string }[] = [];
  let smtp: SMTPServer;
  let port = 0;

  async function start(): Promise<void> {
    smtp = new SMTPServer({
      authOptional: true,
      allowInsecureAuth: true,
      disabledCommands: ['STARTTLS'],
      onAuth({ username, password }, _session, done) {
        passwords.push(password);
        done(null, { user: username });
      },
      disableReverseLookup: true,
      closeTimeout: 100,
      async onData(stream, { envelope }, done) {
        received.push({
          recipients: envelope.rcptTo.map(to => to.address),
          message: await text(stream),
        });
        done();
      },
    });
    const listener = smtp.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    port = (listener.address() as AddressInfo).port;
  }
  const stop = () => new Promise<void>(resolve => smtp.close(resolve));

  await start();
  onTestFinished(stop);
  return { url: `smtp://127.0.0.1:${port}`, received, passwords, start, stop };
}
