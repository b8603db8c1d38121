import { fieldsOf, isPrivate, type Job } from '@pestwatch/contract';
import { isOlder } from './jobListing';
import {
  localFiles,
  noChanges,
  statusOf,
  type LocalJob,
  type StoredJob,
  type UnseenChanges,
} from './localJob';
import { stack, unchanged, unknownParts } from './merge';

/** What the server's job holds that is neither in this phone's copy nor this phone's own work. */
export function unseenChanges(seen: StoredJob, now: Job): UnseenChanges | null {
  const { server, sent, queued } = seen;
  const known = [server, sent, queued.edit.fields].filter(copy => !!copy);
  const before = server?.attachments.map(({ id }) => id) ?? [];
  const after = now.attachments.map(({ id }) => id);
  const own = [...localFiles(seen).map(({ id }) => id), ...queued.removals];
  const countNew = (ids: string[], old: string[]): number =>
    ids.filter(id => !old.includes(id) && !own.includes(id)).length;

  const changes = {
    status: now.status === (server?.status ?? 'draft') ? null : now.status,
    parts: unknownParts(now, known),
    filesAdded: countNew(after, before),
    filesRemoved: countNew(before, after),
  };
  const { status, parts, filesAdded, filesRemoved } = changes;
  return status || parts.length + filesAdded + filesRemoved > 0
    ? changes
    : null;
}

/** A pending action applies only to the job that its user saw. */
export function cancelledIfChanged(
  job: LocalJob,
  seen: StoredJob,
  now: Job,
): LocalJob {
  const { pending: action } = job;
  if (action === 'file' && isPrivate(now)) return { ...job, pending: null };
  const asDraft = seen.server && { ...seen.server, status: 'draft' as const };
  const changes = action && unseenChanges({ ...seen, server: asDraft }, now);
  return changes
    ? { ...job, pending: null, cancelled: { ...changes, action } }
    : job;
}

/** Edits that were made to a draft or a private job wait for Save once it is something else. */
function withEditsHeld(job: LocalJob, server: Job): LocalJob {
  const { queued, unsaved } = job;
  const held = unsaved ?? noChanges(queued.edit.fields);
  return {
    ...job,
    queued: { ...queued, edit: unchanged(fieldsOf(server)) },
    unsaved: { ...held, edit: stack(queued.edit, held.edit) },
    refusal: null,
  };
}

/** Takes in the server's present copy of the job. */
export function withServerJob(job: LocalJob, server: Job): LocalJob {
  // Only a restore turns a job back. A private job stays private through it.
  const refile =
    server.status === 'draft' &&
    (job.server?.status === 'archived' ||
      (job.pending === 'file' && isOlder(server, job.server)));
  if (refile) return { ...job, server, pending: 'file' };

  const checked = cancelledIfChanged(job, job, server);
  const was = statusOf(checked.cancelled ? checked : job);
  const moved =
    was === 'draft'
      ? server.status !== 'draft'
      : was === 'archived' && server.status === 'published';
  return { ...(moved ? withEditsHeld(checked, server) : checked), server };
}
