import addressparser from 'nodemailer/lib/addressparser';
import { parseConnectionUrl } from 'nodemailer/lib/shared';
import SMTPConnection from 'nodemailer/lib/smtp-connection';

/**
 * Asks the mail server whether it takes mail from this sender to this recipient, and hangs up before any is sent.
 * Nodemailer's `verify` stops after logging in, and many servers refuse a sender only once they hear the recipient.
 */
export function tryEnvelope(
  { url, ...timeouts }: SMTPConnection.Options & { url: string },
  from: string,
  to: string,
): Promise<void> {
  const { auth, ...options } = parseConnectionUrl(url);
  const sender = addressparser(from, { flatten: true })[0]?.address ?? from;
  const connection = new SMTPConnection({
    ...timeouts,
    ...options,
    // A custom login method is nodemailer's only public way to send single commands.
    customAuth: {
      async ENVELOPE({ sendCommand }) {
        for (const command of [`MAIL FROM:<${sender}>`, `RCPT TO:<${to}>`]) {
          const { response } = await sendCommand(command);
          if (!response.startsWith('2'))
            throw new Error('The envelope was refused');
        }
      },
    },
  });

  return new Promise<void>((resolve, reject) => {
    const then = (next: () => void) => (error?: Error | null) =>
      error ? reject(error) : next();
    const offer = (): void =>
      connection.login({ method: 'ENVELOPE' }, then(resolve));
    connection.on('error', reject);
    connection.on('end', () => reject(new Error('The mail server hung up.')));
    connection.connect(
      then(() =>
        auth && connection.allowsAuth
          ? connection.login(auth, then(offer))
          : offer(),
      ),
    );
  }).finally(() => connection.close());
}
