import { SEVERITIES } from '@pestwatch/contract';
import type { Alert, MailedKind } from '@pestwatch/contract';
import { API_PREFIX } from '../../http/routes';
import type { BulkMail } from '../../mail/bulkMailer';
import { STYLES, html, htmlDocument } from '../../mail/html';
import { oneLine } from '../../mail/messages';
import type { ClaimedMail } from './mailQueue';
import { TOPICS, mailWords } from './mailWords';

/** The rest are counted, and left to the notifications centre. */
const MOST_LISTED = 20;

const severityOf = (alert: Alert<MailedKind>): number =>
  alert.kind === 'infestation' && alert.job
    ? SEVERITIES.indexOf(alert.job.severity)
    : 0;

/** One mail for alerts of one kind: the most severe first, and then the newest. */
export function composeMail(
  publicUrl: string,
  { email, unsubscribeToken, kind, alerts }: ClaimedMail,
): BulkMail {
  const items = alerts
    .toSorted((a, b) => severityOf(b) - severityOf(a))
    .slice(0, MOST_LISTED)
    .map(alert => {
      const { title, body } = mailWords(alert);
      const url = `${publicUrl}/notifications/${alert.id}`;
      return { title: oneLine(title), body: oneLine(body), url };
    });
  const others = alerts.length - 1;
  const subject = `${items[0]!.title}${others > 0 ? `, and ${others} more` : ''}`;
  const unlisted = alerts.length - items.length;
  const more = `${unlisted} more in the app`;
  const centreUrl = `${publicUrl}/notifications`;
  const reason = `You get mail about ${TOPICS[kind]} when you have not read the alert in PestWatch.`;
  const unsubscribeUrl = `${publicUrl}${API_PREFIX}/alerts/unsubscribe?kind=${kind}&token=${unsubscribeToken}`;

  const paragraphs = [
    ...items.map(({ title, body, url }) => `${title}\n${body}\n${url}`),
    ...(unlisted > 0 ? [`${more}: ${centreUrl}`] : []),
    `${reason}\nUnsubscribe: ${unsubscribeUrl}`,
  ];
  // prettier-ignore
  const content = html`${items.map(({ title, body, url }) => html`<div style="${STYLES.card}">
<h2 style="${STYLES.title}">${title}</h2>
<p style="${STYLES.body}">${body}</p>
<a href="${url}" style="${STYLES.button}">Open alert</a>
</div>`)}
${unlisted > 0 ? html`<p><a href="${centreUrl}" style="${STYLES.link}">${more}</a></p>` : ''}
<p style="${STYLES.caption}">${reason} <a href="${unsubscribeUrl}" style="${STYLES.link}">Unsubscribe</a></p>`;

  return {
    to: email,
    subject,
    text: paragraphs.join('\n\n'),
    html: htmlDocument(subject, content),
    messageId: `<${alerts[0]!.id}.${alerts.length}@${new URL(publicUrl).hostname}>`,
    unsubscribeUrl,
  };
}
