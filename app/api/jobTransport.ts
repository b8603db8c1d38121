import { jobConflictReply, type Job, type SeenJob } from '@pestwatch/contract';
import type { Reply, Transport, UploadedFile } from '../sync/ports';
import type { ApiClient } from './createClient';
import { ApiError, hasCode } from './errors';

interface Helpers {
  /** The multipart body of a staged file, or null when the file is gone. */
  formOf(file: UploadedFile): Promise<FormData | null>;
  describe(error: unknown): string;
  fileGoneMessage: string;
}

/** No job has version 0, so an action on a job that the phone has not seen is always stale. */
export function asSeen(job: Job | null): Required<SeenJob> {
  return {
    baseVersion: job?.version ?? 0,
    attachmentIds: job?.attachments.map(({ id }) => id) ?? [],
  };
}

/** The stored job that comes with a 409. */
export function storedJobIn(error: unknown): Job | undefined {
  return error instanceof ApiError
    ? jobConflictReply.safeParse(error.body).data?.job
    : undefined;
}

/** The queue's calls, with each way that they can end sorted by what the queue should do next. */
export function createJobTransport(
  client: ApiClient,
  { formOf, describe, fileGoneMessage }: Helpers,
): Transport {
  function failed(error: unknown): Reply<never> {
    const message = describe(error);
    if (!(error instanceof ApiError)) return { outcome: 'unknown', message };
    const { kind, status, code, fields, retryAfterMs } = error;
    if (
      kind === 'superseded' ||
      hasCode(error, 'not_signed_in', 'not_a_member')
    )
      return { outcome: 'unauthorized' };
    if (code === null || status === null || status >= 500 || status === 429)
      return { outcome: 'unknown', message, retryAfterMs };
    return {
      outcome: 'refused',
      refusal: { code, message, fields },
      job: storedJobIn(error),
    };
  }

  const ask = <Value>(request: Promise<Value>): Promise<Reply<Value>> =>
    request.then(value => ({ outcome: 'done', value }), failed);

  const filePath = (jobId: string, fileId: string): string =>
    `/jobs/${jobId}/attachments/${fileId}`;

  const fileGone: Reply<never> = {
    outcome: 'refused',
    refusal: { code: 'file_gone', message: fileGoneMessage, fields: {} },
  };

  return {
    save(jobId, fields, base, call) {
      const editOf = base && {
        baseVersion: base.version,
        lastKnown: { inspectorId: base.inspectorId, status: base.status },
      };
      return ask(client.put(`/jobs/${jobId}`, { ...fields, ...editOf }, call));
    },
    deleteDraft(jobId, base, { signal }) {
      const seen = asSeen(base);
      const params = { ...seen, attachmentIds: seen.attachmentIds.join() };
      return ask(
        client.delete(`/jobs/${jobId}`, undefined, { params, signal }),
      );
    },
    filePrivately: (jobId, base, call) =>
      ask(client.post(`/jobs/${jobId}/archive`, asSeen(base), call)),
    removeAttachment: (jobId, fileId, call) =>
      ask(client.delete(filePath(jobId, fileId), undefined, call)),
    upload: (jobId, file, call) =>
      formOf(file).then(
        form =>
          form
            ? ask(client.upload(filePath(jobId, file.id), form, call))
            : fileGone,
        failed,
      ),
  };
}
