import type { Job } from '@pestwatch/contract';
import {
  inListOrder,
  isOlder,
  matchesFilter,
  type JobFilter,
} from './jobListing';
import {
  rebaseLayers,
  statusOf,
  type LocalJob,
  type StoredJob,
} from './localJob';
import { withServerJob } from './serverCopy';

/** Whose a job is until the server says so. */
export type Author = Pick<Job, 'businessId' | 'inspectorId' | 'inspectorName'>;

/** The server's attachments, less those that are being taken off. */
export function keptAttachments(job: StoredJob): Job['attachments'] {
  const removals = [...job.queued.removals, ...(job.unsaved?.removals ?? [])];
  return (job.server?.attachments ?? []).filter(
    ({ id }) => !removals.includes(id),
  );
}

/** The job as it will be once its queued work is sent. Changes that wait for Save are left out. */
export function withLocalWork(
  local: LocalJob,
  fetched: Job | undefined,
  author: Author,
): Job {
  const newer = fetched && !local.sent && !isOlder(fetched, local.server);
  const job = newer ? rebaseLayers(withServerJob(local, fetched)) : local;
  return {
    id: job.id,
    ...author,
    suburb: null,
    gridLat: null,
    gridLng: null,
    hiddenReason: null,
    version: 0,
    publishedAt: null,
    createdAt: job.createdAt,
    updatedAt: job.createdAt,
    ...job.server,
    ...job.queued.edit.fields,
    status: statusOf(job),
    attachments: keptAttachments({ ...job, unsaved: null }),
  };
}

/** A list from the server, latest job date first, with this phone's work in its place. */
export function listWithLocalWork(
  fetched: Job[],
  locals: LocalJob[],
  filter: JobFilter,
  author: Author,
): Job[] {
  if (locals.length === 0) return fetched;
  const localIds = new Set(locals.map(({ id }) => id));
  const fetchedById = new Map(fetched.map(job => [job.id, job]));
  const changed = locals
    .filter(local => local.pending !== 'delete')
    .map(local => withLocalWork(local, fetchedById.get(local.id), author))
    .filter(job => matchesFilter(job, filter));
  return [...changed, ...fetched.filter(({ id }) => !localIds.has(id))].sort(
    inListOrder,
  );
}
