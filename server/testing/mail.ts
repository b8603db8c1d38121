import { onTestFinished } from 'vitest';
import { startSmtpServer } from './smtpServer';

/** The invite or reset code in a mail's text. */
export const codeIn = (mail = ''): string =>
  /code: (\w+)/.exec(mail)?.[1] ?? '';

/** An SMTP server that lasts as long as the running test. */
export async function mailServer() {
  const smtp = await startSmtpServer();
  onTestFinished(smtp.stop);
  return smtp;
}
