import {
  fieldsOf,
  sameJobFields,
  type Attachment,
  type Job,
  type JobFields,
} from '@pestwatch/contract';
import { isOlder } from './jobListing';
import { type DraftAction, type LocalJob, type QueuedFile } from './localJob';
import {
  afterUnconfirmedSave,
  afterAcceptedSave,
  sendable,
  type Edit,
} from './merge';
import type { Refusal } from './ports';
import { withServerJob } from './serverCopy';

function editAfter(
  { server, queued: { edit } }: LocalJob,
  sent: JobFields,
  stored: Job,
  accepted: boolean,
): Edit {
  const before = fieldsOf(server);
  // Only this phone knew a new job's id, so if the job exists its first save was accepted.
  if (accepted || server === null) return afterAcceptedSave(edit, before, sent);
  return afterUnconfirmedSave(edit, before, sent, fieldsOf(stored));
}

/** The server answered a request with its copy of the job. */
export function afterAnswer(job: LocalJob, stored: Job): LocalJob {
  if (!isOlder(stored, job.server)) return withServerJob(job, stored);
  // The server was restored and nobody has changed the job since, so the phone's values are the later ones.
  const edit = { ...job.queued.edit, base: fieldsOf(stored) };
  return withServerJob({ ...job, queued: { ...job.queued, edit } }, stored);
}

/** The copy is the save's own result, or someone else's. */
export function afterSave(
  job: LocalJob,
  sent: JobFields,
  stored: Job,
  accepted: boolean,
): LocalJob {
  const edit = editAfter(job, sent, stored, accepted);
  const queued = { ...job.queued, edit };
  return { ...afterAnswer({ ...job, queued }, stored), sent: null };
}

/** Saves the job although nothing has changed. That brings back one that a restore lost, and finds out if it was deleted. */
export function withRepeatedSave(job: LocalJob): LocalJob {
  return { ...job, sent: sendable(job.queued.edit, fieldsOf(job.server)) };
}

export function afterRefusedSave(
  job: LocalJob,
  sent: JobFields,
  refusal: Refusal,
): LocalJob {
  const typedOn = !sameJobFields(
    sendable(job.queued.edit, fieldsOf(job.server)),
    sent,
  );
  return {
    ...job,
    sent: null,
    refusal: typedOn ? null : { ...refusal, of: 'save' },
  };
}

export function afterRefusedAction(
  job: LocalJob,
  action: DraftAction,
  refusal: Refusal,
): LocalJob {
  return { ...job, pending: null, refusal: { ...refusal, of: action } };
}

export function afterDeletionElsewhere(job: LocalJob): LocalJob {
  return { ...job, sent: null, deletedElsewhere: true };
}

function withAttachments(
  job: LocalJob,
  fileId: string,
  added: Attachment[],
): LocalJob {
  if (!job.server) return job;
  const others = job.server.attachments.filter(({ id }) => id !== fileId);
  const attachments = [...others, ...added];
  return { ...job, server: { ...job.server, attachments } };
}

export function afterUpload(job: LocalJob, attachment: Attachment): LocalJob {
  return withAttachments(job, attachment.id, [attachment]);
}

export function afterRefusedUpload(
  job: LocalJob,
  fileId: string,
  refusal: Refusal,
): LocalJob {
  // It had arrived, and someone has since taken it off the job.
  const removed = refusal.code === 'attachment_deleted';
  const files = job.queued.files.flatMap((file): QueuedFile[] => {
    if (file.id !== fileId) return [file];
    return removed ? [] : [{ ...file, refusal }];
  });
  return { ...job, queued: { ...job.queued, files } };
}

export function afterRemoval(
  job: LocalJob,
  fileId: string,
  refusal: Refusal | null,
): LocalJob {
  const removals = job.queued.removals.filter(id => id !== fileId);
  // There is now room for a file that was one too many.
  const files = job.queued.files.map(file =>
    file.refusal?.code === 'too_many_attachments'
      ? { ...file, refusal: null }
      : file,
  );
  const next = { ...job, queued: { ...job.queued, files, removals } };
  return refusal
    ? { ...next, refusal: job.refusal ?? { ...refusal, of: 'removal' } }
    : withAttachments(next, fileId, []);
}
