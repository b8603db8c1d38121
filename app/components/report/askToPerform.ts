import { findCachedJob } from '../../api/jobCache';
import i18n from '../../locales';
import type { DraftAction, LocalJob } from '../../sync/localJob';
import type { JobQueue } from '../../sync/queue';
import { confirm } from '../controls';
import { announce } from './announce';

/** Asks before deleting or filing a draft, then queues that for the draft as it was `seen`. Tells whether the user agreed. */
export async function askToPerform(
  queue: JobQueue,
  action: DraftAction,
  seen: LocalJob,
): Promise<boolean> {
  const sure = await confirm({
    title: i18n.t(`report:ask.${action}.title`),
    message: i18n.t(`report:ask.${action}.message`),
    confirmLabel: i18n.t(`report:ask.${action}.confirm`),
    danger: action === 'delete',
  });
  if (!sure) return false;
  queue.perform(action, seen, findCachedJob(seen.id));
  announce(queue, seen.id, action);
  return true;
}
