import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface Received {
  recipients: string[];
  message: string;
}

export interface SmtpRules {
  /** A reply such as "550 No such user" refuses that address. */
  refuse?: (address: string) => string | undefined;
  /** Such a reply refuses every mail once its text has arrived. */
  refuseText?: string;
  /** Runs once a mail is kept, before the sender hears so. */
  onMail?: (mail: Received) => unknown;
}

const refusal = (reply: string): Error =>
  Object.assign(new Error(reply.slice(4)), { responseCode: parseInt(reply) });

/** A real SMTP server on loopback, without TLS. It can be stopped, and started again on the same port. */
export async function startSmtpServer(rules: SmtpRules = {}) {
  const passwords: unknown[] = [];
  const received: Received[] = [];
  let connections = 0;
  let smtp: SMTPServer;
  let port = 0;

  const check = (
    { address }: { address: string },
    _session: unknown,
    done: (error?: Error) => void,
  ) => {
    const reply = rules.refuse?.(address);
    done(reply ? refusal(reply) : undefined);
  };

  async function start(): Promise<void> {
    smtp = new SMTPServer({
      authOptional: true,
      allowInsecureAuth: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onConnect(_session, done) {
        connections++;
        done();
      },
      onAuth({ username, password }, _session, done) {
        passwords.push(password);
        done(null, { user: username });
      },
      onMailFrom: check,
      onRcptTo: check,
      async onData(stream, { envelope }, done) {
        const recipients = envelope.rcptTo.map(to => to.address);
        const message = await text(stream).catch(() => undefined);
        // The sender died before the end of the mail.
        if (message === undefined) return;
        if (rules.refuseText) return done(refusal(rules.refuseText));
        const mail = { recipients, message };
        received.push(mail);
        await rules.onMail?.(mail);
        done();
      },
    });
    // A sender that is killed resets its connections.
    smtp.on('error', () => {});
    const listener = smtp.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    port = (listener.address() as AddressInfo).port;
  }
  const stop = () => new Promise<void>(resolve => smtp.close(resolve));

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    received,
    passwords,
    rules,
    connections: () => connections,
    start,
    stop,
  };
}
