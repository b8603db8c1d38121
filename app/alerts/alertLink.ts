import type { Alert } from '@pestwatch/contract';

/** The ids that lead to an alert's record. A notification keeps them while the app is closed. */
export type AlertLink = Record<string, string>;

export function linkTo(alert: Alert): AlertLink {
  const link = { alertId: alert.id };
  switch (alert.kind) {
    case 'request':
      return alert.requestId ? { ...link, requestId: alert.requestId } : link;
    case 'moderation':
      return { ...link, ownJobId: alert.jobId };
    case 'news':
      return alert.withdrawn ? link : { ...link, articleId: alert.articleId };
    default:
      alert.kind satisfies 'infestation' | 'membership';
      return link;
  }
}
