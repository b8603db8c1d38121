import { simpleParser } from 'mailparser';
import { onTestFinished } from 'vitest';
import { mailServer } from '../../testing/mail';
import { testServer } from '../../testing/testServer';
import { createMailSender } from '../mail/mailSender';
import { addAlarm } from './fixtures';

export const PUBLIC_URL = 'https://pests.example.com';

/** The usual people with confirmed addresses, on a server that mails alerts. */
export async function mailedStreet() {
  const smtp = await mailServer();
  const server = await testServer({
    settings: { smtpUrl: smtp.url, publicUrl: PUBLIC_URL },
  });
  const cast = await server.cast();
  await server.db.updateTable('users').set({ emailConfirmed: true }).execute();
  const home = await addAlarm(cast.resident);
  const sender = createMailSender(server.services)!;
  onTestFinished(sender.close);
  smtp.received.length = 0;

  /** Lets that time pass, and gives the mail that it brings. */
  async function mailAfter(duration: Parameters<typeof server.advance>[0]) {
    server.advance(duration);
    await sender.sendDue();
    return Promise.all(
      smtp.received.splice(0).map(async ({ recipients, message }) => ({
        ...(await simpleParser(message)),
        to: recipients.join(),
        message,
      })),
    );
  }
  const status = async () => (await cast.resident.get('/alerts/mail')).body;
  return { server, smtp, sender, home, mailAfter, status, ...cast };
}

export const MINUTE = { minutes: 1 };
