import {
  fieldsOf,
  sameJobFields,
  type Job,
  type JobFields,
  type JobStatus,
} from '@pestwatch/contract';
import { rebase, type Edit, type Part, unchanged } from './merge';
import type { Refusal, UploadedFile } from './ports';

export interface QueuedFile extends UploadedFile {
  mime: string;
  sizeBytes: number;
  refusal: Refusal | null;
}

export interface Changes {
  edit: Edit;
  files: QueuedFile[];
  /** Ids of attachments to take off the job. */
  removals: string[];
}

/** What can be done to a draft offline and not undone: deleting it, or filing it privately. */
export type DraftAction = 'delete' | 'file';

/** What another device did to a job. */
export interface UnseenChanges {
  /** The new status, if it has moved. */
  status: JobStatus | null;
  parts: Part[];
  filesAdded: number;
  filesRemoved: number;
}

/** What is stored for one job. A key added here needs a default in upgrade.ts. */
export interface StoredJob {
  id: string;
  createdAt: string;
  /** The job as the server last gave it; null until the server is known to have it. */
  server: Job | null;
  /** Goes out by itself. Its edit is rebased on `server`. */
  queued: Changes;
  /** Changes that wait for Save: any to a job that is not a draft, and one that erases a draft's species and details. Rebased on `queued`. */
  unsaved: Changes | null;
  /** A save whose answer has not come. It is repeated as it was until one does. */
  sent: JobFields | null;
  /** Asked for, and not yet confirmed by the server. */
  pending: DraftAction | null;
  /** An action that was dropped because the job had changed. It stays until the user has seen why. */
  cancelled: (UnseenChanges & { action: DraftAction }) | null;
  deletedElsewhere: boolean;
  refusal: (Refusal & { of: 'save' | 'removal' | DraftAction }) | null;
}

export interface Delay {
  until: number;
  tries: number;
  message: string;
  /** The server named this time, so opening the app or reconnecting does not cut it short. */
  fromServer: boolean;
}

/** Requests are tracked by item: this one for the job itself, and a file's id for that file. */
export const TEXT = 'text';

/** What is going on now. It is not stored, so a restart tries everything at once. */
export interface Activity {
  sending: { item: string; fraction: number } | null;
  delays: Partial<Record<string, Delay>>;
  /** The fields are not sent before this time, so that typing is sent after a pause. */
  debounceUntil: number;
  /** The phone's storage refused the last write. */
  storageFull: boolean;
}

export const IDLE: Activity = {
  sending: null,
  delays: {},
  debounceUntil: 0,
  storageFull: false,
};

export interface LocalJob extends StoredJob {
  activity: Activity;
}

export function noChanges(fields: JobFields): Changes {
  return { edit: unchanged(fields), files: [], removals: [] };
}

export function localJobOf(
  id: string,
  createdAt: string,
  server: Job | null,
): LocalJob {
  return {
    id,
    createdAt,
    server,
    queued: noChanges(fieldsOf(server)),
    unsaved: null,
    sent: null,
    pending: null,
    cancelled: null,
    deletedElsewhere: false,
    refusal: null,
    activity: IDLE,
  };
}

export function withActivity(
  job: LocalJob,
  change: Partial<Activity>,
): LocalJob {
  return { ...job, activity: { ...job.activity, ...change } };
}

/** The status that the job has once its queued work is sent. */
export function statusOf({ server, pending }: StoredJob): JobStatus {
  return pending === 'file' ? 'archived' : (server?.status ?? 'draft');
}

/** The fields as the form shows them. */
export function shownFields(job: StoredJob): JobFields {
  return (job.unsaved ?? job.queued).edit.fields;
}

export function localFiles(job: StoredJob): QueuedFile[] {
  return [...job.queued.files, ...(job.unsaved?.files ?? [])];
}

function isEmpty({ edit, files, removals }: Changes, over: JobFields): boolean {
  return (
    files.length + removals.length === 0 && sameJobFields(edit.fields, over)
  );
}

/** Whether the job holds anything that the server lacks, or that the user has yet to see. */
export function hasWork(job: StoredJob): boolean {
  return (
    job.server === null ||
    job.sent !== null ||
    job.unsaved !== null ||
    job.refusal !== null ||
    job.pending !== null ||
    job.cancelled !== null ||
    job.deletedElsewhere ||
    !isEmpty(job.queued, job.server)
  );
}

/** Merges `queued` onto `server` and `unsaved` onto `queued`. Call it after any of them changes. */
export function rebaseLayers(job: LocalJob): LocalJob {
  const confirmed = job.server?.attachments ?? [];
  const { files } = job.queued;
  const unsent = files.filter(
    file => !confirmed.some(({ id }) => id === file.id),
  );
  const queued: Changes = {
    ...job.queued,
    edit: rebase(job.queued.edit, fieldsOf(job.server)),
    // The same array while nothing is confirmed, so that typing does not redraw the files.
    files: unsent.length === files.length ? files : unsent,
  };
  const unsaved = job.unsaved && {
    ...job.unsaved,
    edit: rebase(job.unsaved.edit, queued.edit.fields),
  };
  return {
    ...job,
    queued,
    unsaved: unsaved && !isEmpty(unsaved, queued.edit.fields) ? unsaved : null,
  };
}
