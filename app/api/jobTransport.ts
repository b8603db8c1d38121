import { jobConflictReply } from '@pestwatch/contract';
import type { Reply, Transport, UploadedFile } from '../sync/ports';
import type { ApiClient } from './createClient';
import { ApiError, hasCode } from './errors';

interface Helpers {
  /** The multipart body of a staged file, or null when the file is gone. */
  formOf(file: UploadedFile): Promise<FormData | null>;
  describe(error: unknown): string;
  fileGoneMessage: string;
}

/** The queue's calls, with each way that they can end sorted by what the queue should do next. */
export function createJobTransport(
  client: ApiClient,
  { formOf, describe, fileGoneMessage }: Helpers,
): Transport {
  function failed(error: unknown): Reply<never> {
    const message = describe(error);
    if (!(error instanceof ApiError)) return { outcome: 'unknown', message };
    const { kind, status, code, fields, body } = error;
    if (
      kind === 'superseded' ||
      hasCode(error, 'not_signed_in', 'not_a_member')
    )
      return { outcome: 'unauthorized' };
    if (code === null || status === null || status >= 500 || status === 429)
      return { outcome: 'unknown', message };
    return {
      outcome: 'refused',
      refusal: { code, message, fields },
      job: jobConflictReply.safeParse(body).data?.job,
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
    save: (jobId, fields, baseVersion) =>
      ask(client.put(`/jobs/${jobId}`, { ...fields, baseVersion })),
    deleteDraft: jobId => ask(client.delete(`/jobs/${jobId}`)),
    removeAttachment: (jobId, fileId) =>
      ask(client.delete(filePath(jobId, fileId))),
    upload: (jobId, file, watch) =>
      formOf(file).then(
        form =>
          form
            ? ask(client.upload(filePath(jobId, file.id), form, watch))
            : fileGone,
        failed,
      ),
  };
}
