import type { Alert } from '@pestwatch/contract';
import { markAlertsRead } from '../api/alerts';
import { openScreen } from '../store/navigationRef';

/** The ids that lead to an alert's record. A notification keeps them while the app is closed. */
export type AlertLink = Record<string, string>;

export function linkTo({ id, requestId, articleId }: Alert): AlertLink {
  return {
    alertId: id,
    ...(requestId && { requestId }),
    ...(articleId && { articleId }),
  };
}

/** A group's link has no ids, and opens the centre. */
export function followLink({ alertId, requestId, articleId }: AlertLink): void {
  if (!alertId) return openScreen('Notifications');

  if (requestId) openScreen('RequestDetail', { requestId });
  else if (articleId) openScreen('Article', { articleId });
  else openScreen('AlertDetail', { alertId });
  // Offline, the alert simply stays unread.
  markAlertsRead([alertId]).catch(() => undefined);
}
