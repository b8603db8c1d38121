import { hasStaged, stagedForm } from '../device/stagedFiles';
import i18n from '../locales';
import type { Connection, ServerNews } from '../sync/ports';
import { api } from './client';
import { errorMessage } from './errorMessage';
import { forgetJob, rememberAttachments, rememberJob } from './jobCache';
import { createJobTransport } from './jobTransport';

function updateCache(news: ServerNews): void {
  if (news.kind === 'job') return rememberJob(news.job);
  if (news.kind === 'deleted') return forgetJob(news.jobId);
  const added = news.kind === 'attached' ? [news.attachment] : [];
  const fileId = news.kind === 'attached' ? news.attachment.id : news.fileId;
  rememberAttachments(news.jobId, files => [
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
    onNews: updateCache,
  };
}
