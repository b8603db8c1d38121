import { startSmtpServer } from '../../server/testing/smtpServer';

export type Inbox = Awaited<ReturnType<typeof openInbox>>;

/** A real SMTP server on loopback, read by recipient. Give `url` to the server as SMTP_URL. */
export async function openInbox() {
  const smtp = await startSmtpServer();
  const mailsTo = (email: string) =>
    smtp.received
      .filter(mail => mail.recipients.includes(email))
      .map(mail => mail.message);
  /** The code in the latest mail to this address. */
  const codeFor = (email: string) =>
    mailsTo(email)
      .at(-1)!
      .match(/code: (\w+)/)![1]!;
  return { ...smtp, mailsTo, codeFor };
}
