import { markAlertsRead } from '../api/alerts';
import { openScreen } from '../store/navigationRef';
import { useSession } from '../store/session';
import type { AlertLink } from './alertLink';

/** A group's link has no ids, and opens the centre. */
export function followLink(link: AlertLink): void {
  const { alertId, requestId, articleId, ownJobId } = link;
  if (!alertId) return openScreen('Notifications');

  if (requestId) openScreen('RequestDetail', { requestId });
  else if (articleId) openScreen('Article', { articleId });
  else if (ownJobId && useSession.getState().session?.me.business)
    openScreen('JobDetail', { jobId: ownJobId });
  else openScreen('AlertDetail', { alertId });
  // Offline, the alert simply stays unread.
  markAlertsRead([alertId]).catch(() => undefined);
}
