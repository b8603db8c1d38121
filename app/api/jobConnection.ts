import { hasStaged, stagedForm } from '../device/stagedFiles';
import i18n from '../locales';
import { sessionQueue } from '../store/jobQueue';
import { useSession } from '../store/session';
import type { Connection, ServerChange } from '../sync/ports';
import { api } from './client';
import { errorMessage } from './errorMessage';
import { forgetJob, rememberAttachments, rememberJob } from './jobCache';
import { createJobTransport } from './jobTransport';

function updateCache(change: ServerChange): void {
  if (change.kind === 'job') return rememberJob(change.job);
  if (change.kind === 'deleted') return forgetJob(change.jobId);
  const added = change.kind === 'attached' ? [change.attachment] : [];
  const fileId =
    change.kind === 'attached' ? change.attachment.id : change.fileId;
  rememberAttachments(change.jobId, files => [
    ...files.filter(({ id }) => id !== fileId),
    ...added,
  ]);
}

/** Links the queue to the session of this moment, and to no later one. */
export function jobConnection(): Connection {
  return {
    transport: createJobTransport(api.pinned(), {
      formOf: async ({ storedName, name }) =>
        (await hasStaged(storedName)) ? stagedForm(storedName, name) : null,
      describe: errorMessage,
      fileGoneMessage: i18n.t('report:files.gone'),
    }),
    onServerChange: updateCache,
  };
}

/** Sends the signed-in member's queue once, from a background wake. Aborting loses nothing. */
export async function drainQueue(signal: AbortSignal): Promise<void> {
  if (useSession.getState().session?.me.business)
    await sessionQueue().sender.drainOnce(jobConnection(), signal);
}
