import {
  fieldsOf,
  LIMITS,
  sameJobFields,
  type JobFields,
} from '@pestwatch/contract';
import { v5 as uuidOfName } from 'uuid';
import {
  localFiles,
  localJobOf,
  noChanges,
  shownFields,
  statusOf,
  withActivity,
  type Changes,
  type DraftAction,
  type LocalJob,
  type QueuedFile,
} from './localJob';
import { choose, rebase, stack, takeAll, type Part } from './merge';
import { cancelledIfChanged } from './serverCopy';

export type Choice = 'mine' | 'theirs' | 'both';

function withUnsaved(
  job: LocalJob,
  change: (now: Changes) => Changes,
): LocalJob {
  const unsaved = job.unsaved ?? noChanges(job.queued.edit.fields);
  return { ...job, unsaved: change(unsaved) };
}

/** A draft's changes are queued as they are made. Any other job's wait for Save. */
function changed(job: LocalJob, change: (now: Changes) => Changes): LocalJob {
  return statusOf(job) === 'draft'
    ? { ...job, queued: change(job.queued), refusal: null }
    : withUnsaved(job, change);
}

/** A stray tap on a type is no reason to make a draft. */
export const changesOnlyType = (
  fields: JobFields,
  patch: Partial<JobFields>,
): boolean =>
  'type' in patch &&
  sameJobFields(fields, { ...fields, ...patch, type: fields.type });

/** Another type, or "Nothing found", empties the species and details. */
function erasesAnswers(before: JobFields, after: JobFields): boolean {
  const hadAnswers =
    before.species !== null || Object.keys(before.details).length > 0;
  const switched =
    after.type !== before.type || (after.nothingFound && !before.nothingFound);
  return hadAnswers && switched && after.species === null;
}

export function withFields(job: LocalJob, patch: Partial<JobFields>): LocalJob {
  const fields = { ...shownFields(job), ...patch };
  const edited = withUnsaved(job, changes => ({
    ...changes,
    edit: { ...changes.edit, fields },
  }));
  if (statusOf(job) !== 'draft') return edited;

  const { queued } = job;
  const before = queued.edit.fields;
  if (!erasesAnswers(before, fields)) return allQueued(edited);
  // The tap may be a slip, so it waits for Save or for a species. Other edits go out as usual.
  const held: Part[] = fields.nothingFound ? ['pest', 'severity'] : ['pest'];
  const edit = { ...queued.edit, fields: takeAll(held, before, fields) };
  return { ...edited, queued: { ...queued, edit }, refusal: null };
}

export function withFile(job: LocalJob, file: QueuedFile): LocalJob {
  return changed(job, changes => ({
    ...changes,
    files: [...changes.files, file],
  }));
}

/** For a file that was picked before Save or File privately, and was ready only after it. */
export function withQueuedFile(job: LocalJob, file: QueuedFile): LocalJob {
  return {
    ...job,
    queued: { ...job.queued, files: [...job.queued.files, file] },
  };
}

export function withoutFile(job: LocalJob, fileId: string): LocalJob {
  const dropped = (changes: Changes): Changes => ({
    ...changes,
    files: changes.files.filter(file => file.id !== fileId),
  });
  const removed = (changes: Changes): Changes => ({
    ...dropped(changes),
    removals: [...new Set([...changes.removals, fileId])],
  });
  if (job.unsaved?.files.some(file => file.id === fileId))
    return { ...job, unsaved: dropped(job.unsaved) };
  if (job.server === null) return { ...job, queued: dropped(job.queued) };
  // An upload whose reply was lost may have arrived, so the server is told either way.
  if (job.queued.files.some(file => file.id === fileId))
    return { ...job, queued: removed(job.queued) };
  return changed(job, removed);
}

/** Moves the changes that waited for Save into the queue. */
function allQueued(job: LocalJob): LocalJob {
  const { queued, unsaved } = job;
  if (!unsaved) return job;
  const joined = <Item>(one: Item[], other: Item[]): Item[] =>
    other.length === 0 ? one : [...one, ...other];
  return {
    ...job,
    unsaved: null,
    refusal: null,
    queued: {
      edit: stack(queued.edit, rebase(unsaved.edit, queued.edit.fields)),
      files: joined(queued.files, unsaved.files),
      removals: joined(queued.removals, unsaved.removals),
    },
  };
}

const dueNow = (job: LocalJob): LocalJob =>
  withActivity(job, { delays: {}, debounceUntil: 0 });

/** What the server refused stays refused until it is changed or retried. */
export function saved(job: LocalJob): LocalJob {
  return dueNow({ ...allQueued(job), cancelled: null });
}

/** `seen` is the job as it was on the screen when the user was asked. */
export function withAction(
  job: LocalJob,
  action: DraftAction,
  seen: LocalJob,
  ownFileIds: Set<string>,
): LocalJob {
  const asked = dueNow({
    ...job,
    pending: action,
    cancelled: null,
    refusal: null,
  });
  if (!job.server) return asked;
  // A photo that was still being scaled may have been attached and sent while the question was open.
  const attachments = job.server.attachments.filter(
    ({ id }) =>
      !ownFileIds.has(id) ||
      seen.server?.attachments.some(file => file.id === id),
  );
  return cancelledIfChanged(asked, seen, { ...job.server, attachments });
}

/** Lets one file, or else the whole job, be tried again at once. */
export function retried(job: LocalJob, fileId?: string): LocalJob {
  const files = job.queued.files.map(file =>
    (fileId ?? file.id) === file.id ? { ...file, refusal: null } : file,
  );
  const next = { ...job, queued: { ...job.queued, files } };
  if (fileId === undefined) return dueNow({ ...next, refusal: null });
  return withActivity(next, {
    delays: { ...job.activity.delays, [fileId]: undefined },
  });
}

/** Both sides' notes, one after the other, or null when they would not fit. */
export function joinedNotes(theirs: string, mine: string): string | null {
  const notes = `${theirs}\n\n${mine}`;
  return theirs && mine && notes.length <= LIMITS.notesChars ? notes : null;
}

export function withChoice(
  job: LocalJob,
  part: Part,
  choice: Choice,
): LocalJob {
  const theirs = fieldsOf(job.server);
  const side = choice === 'theirs' ? 'theirs' : 'mine';
  const { base, fields } = choose(job.queued.edit, theirs, part, side);
  const joined = choice === 'both' && joinedNotes(theirs.notes, fields.notes);
  const edit = { base, fields: joined ? { ...fields, notes: joined } : fields };
  return { ...job, refusal: null, queued: { ...job.queued, edit } };
}

/** A new job with the fields and the unsent files of one that was deleted elsewhere. It is private if that one was to be. */
export function copiedAsNew(job: LocalJob): LocalJob {
  // Derived from this phone's record, so that keeping it again after a kill doubles nothing.
  const idFrom = (id: string): string =>
    uuidOfName(id + job.createdAt, uuidOfName.URL);
  const copy = localJobOf(idFrom(job.id), job.createdAt, null);
  const kept = localFiles(job).reduce(
    (draft, file) =>
      withFile(draft, { ...file, id: idFrom(file.id), refusal: null }),
    withFields(copy, shownFields(job)),
  );
  return { ...kept, pending: statusOf(job) === 'archived' ? 'file' : null };
}
