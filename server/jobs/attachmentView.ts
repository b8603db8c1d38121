import type { Attachment } from '@pestwatch/contract';
import type { Db } from '../db/database';
import type { AttachmentTable, JobRow } from '../db/schema/jobs';
import { API_PREFIX } from '../http/routes';

export function toAttachment(row: AttachmentTable): Attachment {
  const { id, jobId, name, mime, sizeBytes } = row;
  const url = `${API_PREFIX}/jobs/${jobId}/attachments/${id}`;
  const thumbnailUrl = mime.startsWith('image/') ? `${url}/thumbnail` : null;
  return { id, jobId, name, url, thumbnailUrl, mime, sizeBytes };
}

/** Each job's files in the order they arrived. Jobs with none cost no query. */
export async function attachmentsByJob(
  db: Db,
  jobs: Pick<JobRow, 'id' | 'attachmentCount'>[],
): Promise<Map<string, Attachment[]>> {
  const byJob = new Map<string, Attachment[]>();
  for (const job of jobs) if (job.attachmentCount > 0) byJob.set(job.id, []);
  if (byJob.size === 0) return byJob;

  const rows = await db
    .selectFrom('attachments')
    .selectAll()
    .where('jobId', 'in', [...byJob.keys()])
    .where('fileKey', 'is not', null)
    .orderBy('position')
    .execute();
  for (const row of rows) byJob.get(row.jobId)?.push(toAttachment(row));
  return byJob;
}
