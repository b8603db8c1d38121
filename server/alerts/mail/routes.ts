import { mailSetting, mailStatus, mailedKind } from '@pestwatch/contract';
import type { MailStatus } from '@pestwatch/contract';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Db } from '../../db/database';
import { transact } from '../../db/transaction';
import type { Routes } from '../../http/routes';
import { STYLES, html, htmlDocument } from '../../mail/html';
import type { Html } from '../../mail/html';
import type { Services } from '../../services';
import { changeNotificationSettings } from '../notificationSettings';
import { missingMailSettings } from './mailDue';
import { createMailSender } from './mailSender';
import { TOPICS } from './mailWords';

const unsubscribeQuery = z.object({
  kind: mailedKind,
  token: z.string().regex(/^[\w-]{1,64}$/, 'Use the whole link from the mail.'),
});
const pageReply = { 200: z.string().describe('An HTML page') };

async function readMailStatus(
  { db, settings }: Services,
  userId: string,
): Promise<MailStatus> {
  if (missingMailSettings(settings)) return { status: 'off' };
  const user = await db
    .selectFrom('users')
    .leftJoin('mailboxes', 'mailboxes.userId', 'users.id')
    .select(['email', 'emailConfirmed', 'refusedEmail'])
    .where('users.id', '=', userId)
    .executeTakeFirst();
  if (!user?.emailConfirmed) return { status: 'unconfirmed' };
  return { status: user.refusedEmail === user.email ? 'refused' : 'on' };
}

const findMailbox = (db: Db, token: string) =>
  db
    .selectFrom('mailboxes')
    .select('userId')
    .where('unsubscribeToken', '=', token)
    .executeTakeFirst();

// prettier-ignore
function sendPage(reply: FastifyReply, title: string, text: string, form: Html | '' = ''): string {
  reply.type('text/html; charset=utf-8').headers({
    'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
    'referrer-policy': 'no-referrer',
  });
  return htmlDocument(title, html`<h1 style="${STYLES.heading}">${title}</h1>
<p style="${STYLES.body}">${text}</p>
${form}
<p style="${STYLES.caption}"><a href="/" style="${STYLES.link}">Open PestWatch</a></p>`);
}

export const alertMailRoutes: Routes = (app, services) => {
  const { db } = services;
  const sender = createMailSender(services);
  app.addHook('onListen', async () => sender?.start());
  app.addHook('preClose', async () => sender?.close());

  app.get(
    '/alerts/mail',
    {
      schema: {
        summary: 'Say whether alerts are mailed to you',
        response: { 200: mailStatus },
      },
    },
    ({ caller }) => readMailStatus(services, caller.userId),
  );

  app.post(
    '/alerts/mail/resume',
    {
      schema: {
        summary: 'Mail your address again after it refused alert mail',
        response: { 200: mailStatus },
      },
    },
    async ({ caller }) => {
      await db
        .updateTable('mailboxes')
        .set({ refusedEmail: null })
        .where('userId', '=', caller.userId)
        .execute();
      return readMailStatus(services, caller.userId);
    },
  );

  // Mail scanners follow links, so this only asks.
  app.get(
    '/alerts/unsubscribe',
    {
      config: { access: 'anyone' },
      schema: {
        summary: "Show the page of a mail's unsubscribe link",
        querystring: unsubscribeQuery,
        response: pageReply,
      },
    },
    async ({ query }, reply) =>
      sendPage(
        reply,
        'Unsubscribe',
        `Stop mail about ${TOPICS[query.kind]}? The alerts still appear in the app.`,
        // prettier-ignore
        html`<form method="post"><button style="${STYLES.button}">Unsubscribe</button></form>`,
      ),
  );

  // RFC 8058 posts a form, which says nothing that the address does not.
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, _body, done) => done(null, undefined),
  );
  app.post(
    '/alerts/unsubscribe',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Stop one kind of alert mail, with the token from a mail',
        querystring: unsubscribeQuery,
        response: pageReply,
      },
    },
    async ({ query: { kind, token } }, reply) => {
      const mailbox = await findMailbox(db, token);
      if (!mailbox) {
        return sendPage(
          reply,
          'This link does not work',
          'Nothing was changed. The link is incomplete, or its account was deleted. You can also stop mail under Account, Notification settings.',
        );
      }
      await transact(db, tx =>
        changeNotificationSettings(tx, mailbox.userId, {
          [mailSetting(kind)]: false,
        }),
      );
      return sendPage(
        reply,
        'You are unsubscribed',
        `You get no more mail about ${TOPICS[kind]}. To turn it on again, go to Account, Notification settings.`,
      );
    },
  );
};
