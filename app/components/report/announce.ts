import i18n from '../../locales';
import { sessionQueue } from '../../store/jobQueue';
import type { LocalJob } from '../../sync/localJob';
import type { JobQueue } from '../../sync/queue';
import { syncStatusOf } from '../../sync/syncStatus';
import { toast } from '../controls';

type Request = 'draft' | 'changes' | 'delete' | 'file';

const watching = new Map<string, () => void>();

function outcomeOf(
  request: Request,
  job: LocalJob | undefined,
): 'done' | 'failed' | 'waiting' {
  const { kind } = syncStatusOf(job);
  // Filing is done before the photos have followed.
  const filed =
    request === 'file' && job?.server?.status === 'archived' && !job.cancelled;
  if (kind === 'synced' || filed) return 'done';
  if (kind === 'attention') return 'failed';
  // Changes that were just saved are held again when another device has published the job.
  return kind === 'unsaved' &&
    request === 'draft' &&
    job?.server?.status !== 'draft'
    ? 'failed'
    : 'waiting';
}

/** Says that a request is on this phone, and then what the server made of it. */
export function announce(
  queue: JobQueue,
  jobId: string,
  request: Request,
): void {
  const report = (): boolean => {
    const outcome = outcomeOf(request, queue.get(jobId));
    if (outcome !== 'waiting')
      toast(i18n.t(`report:outcome.${request}.${outcome}`));
    return outcome !== 'waiting';
  };
  watching.get(jobId)?.();
  if (report()) return;

  toast(i18n.t(`report:outcome.${request}.waiting`));
  const unsubscribe = queue.subscribe(() => {
    if (queue !== sessionQueue() || report()) stop();
  });
  const stop = (): void => {
    unsubscribe();
    watching.delete(jobId);
  };
  watching.set(jobId, stop);
}
