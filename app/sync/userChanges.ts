import { fieldsOf, LIMITS, type JobFields } from '@pestwatch/contract';
import { v5 as uuidOfName } from 'uuid';
import {
  isDraft,
  localFiles,
  localJobOf,
  noChanges,
  shownFields,
  withActivity,
  type Changes,
  type LocalJob,
  type QueuedFile,
} from './localJob';
import { choose, stack, type Part } from './merge';

export type Choice = 'mine' | 'theirs' | 'both';

/** A draft's changes are queued as they are made. Any other job's wait for Save. */
function changed(job: LocalJob, change: (now: Changes) => Changes): LocalJob {
  if (isDraft(job))
    return {
      ...job,
      queued: change(job.queued),
      finished: false,
      refusal: null,
    };
  const unsaved = job.unsaved ?? noChanges(job.queued.edit.fields);
  return { ...job, unsaved: change(unsaved) };
}

export function withFields(job: LocalJob, patch: Partial<JobFields>): LocalJob {
  return changed(job, changes => ({
    ...changes,
    edit: { ...changes.edit, fields: { ...changes.edit.fields, ...patch } },
  }));
}

export function withFile(job: LocalJob, file: QueuedFile): LocalJob {
  return changed(job, changes => ({
    ...changes,
    files: [...changes.files, file],
  }));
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
  // An upload whose reply was lost may have landed, so the server is told either way.
  if (job.queued.files.some(file => file.id === fileId))
    return { ...job, queued: removed(job.queued) };
  return changed(job, removed);
}

export function saved(job: LocalJob): LocalJob {
  const { queued, unsaved } = job;
  return {
    ...retried(job),
    finished: true,
    unsaved: null,
    queued: unsaved
      ? {
          edit: stack(queued.edit, unsaved.edit),
          files: [...queued.files, ...unsaved.files],
          removals: [...queued.removals, ...unsaved.removals],
        }
      : queued,
  };
}

/** Lets one file, or else the whole job, be tried again at once. */
export function retried(job: LocalJob, fileId?: string): LocalJob {
  const files = job.queued.files.map(file =>
    (fileId ?? file.id) === file.id ? { ...file, refusal: null } : file,
  );
  const next = { ...job, queued: { ...job.queued, files } };
  if (fileId === undefined)
    return withActivity(
      { ...next, refusal: null },
      { delays: {}, debounceUntil: 0 },
    );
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

/** A new draft with the fields and the unsent files of one that was deleted elsewhere. */
export function copiedAsNew(job: LocalJob): LocalJob {
  // Derived from this phone's record, so that keeping it again after a kill doubles nothing.
  const idFrom = (id: string): string =>
    uuidOfName(id + job.createdAt, uuidOfName.URL);
  const copy = localJobOf(idFrom(job.id), job.createdAt, null);
  return localFiles(job).reduce(
    (draft, file) =>
      withFile(draft, { ...file, id: idFrom(file.id), refusal: null }),
    withFields(copy, shownFields(job)),
  );
}
