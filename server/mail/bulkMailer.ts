import { createTransport } from 'nodemailer';
import { smtpOptions } from './mailer';
import type { Mail } from './mailer';

export interface BulkMail extends Mail {
  html: string;
  /** The same for a repeat of one mail, so that a mail program can show it once. */
  messageId: string;
  unsubscribeUrl: string;
}

/** `deferred` and `refused` are about this recipient. `failed` is about the mail server, or how it is set up. */
export type SendResult =
  | { outcome: 'sent' }
  | { outcome: 'deferred' | 'refused' | 'failed'; code: string };

export interface BulkMailer {
  send(mail: BulkMail): Promise<SendResult>;
  close(): void;
}

export const BULK_CONNECTIONS = 5;

/** Nobody waits for this mail. Giving up early on a server that is still accepting it would send it twice. */
const REPLY_TIMEOUT_MS = 30_000;

/** Replies to RCPT TO that blame the sender. Taking them as permanent would stop mail to everyone. */
const BLAMES_SENDER =
  /^530|\b5\.(7\.\d|4\.5)|\bsender (address|verify)|\brelay(ing| access| not)/i;

/** Once the recipient is accepted, a refusal is mostly about the operator, such as a spent quota, unless its code names the address. */
const BLAMES_ADDRESS = /\b5\.(1\.[1-36]|2\.1)\b/;

interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

function resultOf(error: SmtpError): SendResult {
  const { command, response = '', responseCode } = error;
  const code = String(responseCode ?? error.code);
  const aboutRecipient = command === 'RCPT TO' || command === 'DATA';
  // 421 closes the connection, whatever the command was.
  if (!responseCode || responseCode === 421 || !aboutRecipient)
    return { outcome: 'failed', code };
  const permanent =
    responseCode >= 500 &&
    (command === 'DATA'
      ? BLAMES_ADDRESS.test(response)
      : !BLAMES_SENDER.test(response));
  return { outcome: permanent ? 'refused' : 'deferred', code };
}

/** A pool of its own, so that a sign-up's code never waits behind a neighbourhood's alerts. */
export function createBulkMailer(smtpUrl: string, from: string): BulkMailer {
  const transport = createTransport(
    {
      ...smtpOptions(smtpUrl),
      pool: true,
      maxConnections: BULK_CONNECTIONS,
      maxRequeues: 0,
      socketTimeout: REPLY_TIMEOUT_MS,
    },
    { from },
  );
  return {
    send: ({ unsubscribeUrl, ...mail }) =>
      transport
        .sendMail({
          ...mail,
          headers: {
            // RFC 8058. Folded, the address would be misread.
            'List-Unsubscribe': {
              prepared: true,
              value: `<${unsubscribeUrl}>`,
            },
            'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
            'Auto-Submitted': 'auto-generated',
          },
        })
        .then(() => ({ outcome: 'sent' }), resultOf),
    close: () => transport.close(),
  };
}
