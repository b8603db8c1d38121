import { fieldsOf } from '@pestwatch/contract';
import {
  hasWork,
  TEXT,
  type Activity,
  type LocalJob,
  type QueuedFile,
} from './localJob';
import { clashesOf, type Part } from './merge';

export type Trouble =
  'deleted' | 'cancelled' | 'clash' | 'refused' | 'file' | 'storageFull';

/** How much of a job the server has. The values are plain, so two can be compared shallowly. */
export type SyncStatus =
  | { kind: 'synced' }
  | { kind: 'unsaved' }
  | { kind: 'onPhone'; waitingFor?: string }
  | {
      kind: 'sending';
      sent: number;
      total: number;
      progress: number;
      waitingFor?: string;
    }
  | { kind: 'attention'; trouble: Trouble; message?: string };

export interface StagedAttachment {
  id: string;
  name: string;
  storedName: string;
  mime: string;
  sizeBytes: number;
  /** A failed file is tried again by itself; a refused one only when the user says so. */
  state: 'waiting' | 'sending' | 'failed' | 'refused';
  progress: number;
  message?: string;
}

export function clashes(job: LocalJob): Part[] {
  return clashesOf(job.queued.edit, fieldsOf(job.server));
}

export function stagedAttachments(
  files: QueuedFile[],
  { sending, delays }: Pick<Activity, 'sending' | 'delays'>,
): StagedAttachment[] {
  return files.map(({ refusal, ...file }) => {
    if (sending?.item === file.id)
      return { ...file, state: 'sending', progress: sending.fraction };
    const message = (refusal ?? delays[file.id])?.message;
    const state = refusal ? 'refused' : message ? 'failed' : 'waiting';
    return { ...file, state, progress: 0, message };
  });
}

function troubleOf(job: LocalJob): SyncStatus | undefined {
  const attention = (trouble: Trouble, message?: string): SyncStatus => ({
    kind: 'attention',
    trouble,
    message,
  });
  // Whatever else was wrong with it goes with the draft.
  if (job.pending === 'delete') return undefined;
  if (job.deletedElsewhere) return attention('deleted');
  if (job.cancelled) return attention('cancelled');
  if (clashes(job).length > 0) return attention('clash');
  if (job.refusal) return attention('refused', job.refusal.message);
  const refused = job.queued.files.find(file => file.refusal);
  if (refused) return attention('file', refused.refusal?.message);
  return job.activity.storageFull ? attention('storageFull') : undefined;
}

export function syncStatusOf(job: LocalJob | undefined): SyncStatus {
  if (!job || !hasWork(job)) return { kind: 'synced' };
  const trouble = troubleOf(job);
  if (trouble) return trouble;
  if (job.unsaved && job.pending !== 'delete') return { kind: 'unsaved' };

  const { sending, delays } = job.activity;
  const { files, removals } = job.queued;
  const waitingFor = Object.values(delays).find(Boolean)?.message;
  const sent = (job.server?.attachments ?? []).filter(
    ({ id }) => !removals.includes(id),
  ).length;
  const uploading = sending !== null && sending.item !== TEXT;
  if (files.length === 0 || (sent === 0 && !uploading))
    return { kind: 'onPhone', waitingFor };

  const total = sent + files.length;
  const progress = (sent + (uploading ? sending.fraction : 0)) / total;
  return { kind: 'sending', sent, total, progress, waitingFor };
}
