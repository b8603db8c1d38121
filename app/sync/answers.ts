import {
  fieldsOf,
  sameJobFields,
  type Attachment,
  type Job,
  type JobFields,
} from '@pestwatch/contract';
import { isOlder } from './jobListing';
import {
  noChanges,
  withServerJob,
  type LocalJob,
  type QueuedFile,
} from './localJob';
import {
  afterUnconfirmedSave,
  afterAcceptedSave,
  sendable,
  type Edit,
} from './merge';
import type { Refusal } from './ports';

export const meansDeleted = ({ code }: Refusal): boolean =>
  code === 'job_deleted' || code === 'not_found';

function editAfter(
  { server, queued: { edit } }: LocalJob,
  sent: JobFields,
  stored: Job,
  accepted: boolean,
): Edit {
  const before = fieldsOf(server);
  // Only this phone knew a new job's id, so if the job exists its first save has landed.
  if (accepted || server === null) return afterAcceptedSave(edit, before, sent);
  // The server went back to a backup, so wherever the phone differs, it is the later.
  if (stored.version < server.version && isOlder(stored, server))
    return { ...edit, base: fieldsOf(stored) };
  return afterUnconfirmedSave(edit, before, sent, fieldsOf(stored));
}

/** The server answered a save with its copy: the save's own result, or someone else's. */
export function afterSave(
  job: LocalJob,
  sent: JobFields,
  stored: Job,
  accepted: boolean,
): LocalJob {
  const queued = {
    ...job.queued,
    edit: editAfter(job, sent, stored, accepted),
  };
  return withServerJob({ ...job, queued, sent: null }, stored);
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

/** The job was published or filed meanwhile. What its author threw away with the draft must not reach it. */
export function afterRefusedDelete(job: LocalJob, refusal: Refusal): LocalJob {
  return {
    ...job,
    queued: noChanges(fieldsOf(job.server)),
    unsaved: null,
    sent: null,
    deleting: false,
    refusal: { ...refusal, of: 'delete' },
  };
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
  // It had landed, and someone has since taken it off the job.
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
  const next = { ...job, queued: { ...job.queued, removals } };
  return refusal
    ? { ...next, refusal: job.refusal ?? { ...refusal, of: 'removal' } }
    : withAttachments(next, fileId, []);
}
