import { fieldsOf, sameJobFields, type JobFields } from '@pestwatch/contract';
import { TEXT, type LocalJob, type QueuedFile } from './localJob';
import { sendable } from './merge';

/** One request that a job is waiting to make. */
export type Step = { job: LocalJob; item: string } & (
  | { kind: 'save'; fields: JobFields }
  | { kind: 'delete' }
  | { kind: 'file' }
  | { kind: 'removal' }
  | { kind: 'upload'; file: QueuedFile }
);

function fieldsToSave(job: LocalJob): JobFields | null {
  if (job.sent) return job.sent;
  if (job.refusal?.of === 'save') return null;
  const fields = sendable(job.queued.edit, fieldsOf(job.server));
  return job.server && sameJobFields(fields, job.server) ? null : fields;
}

/** The next request for the job itself. A save whose reply was lost goes first, so that its result is known. */
function textStep(job: LocalJob): Step[] {
  const step = { job, item: TEXT };
  if (job.pending === 'delete' && !job.sent)
    return [{ ...step, kind: 'delete' }];
  const fields = fieldsToSave(job);
  if (fields) return [{ ...step, kind: 'save', fields }];
  const filing = job.pending === 'file' && job.refusal?.of !== 'save';
  return filing ? [{ ...step, kind: 'file' }] : [];
}

function stepsOf(job: LocalJob): Step[] {
  if (job.deletedElsewhere) return [];
  const text = textStep(job);
  if (!job.server || job.pending === 'delete') return text;

  // Removals make room under the limit of files, so uploads wait for them.
  const { removals, files } = job.queued;
  if (removals.length > 0)
    return text.concat(removals.map(item => ({ job, item, kind: 'removal' })));
  return text.concat(
    files
      .filter(file => !file.refusal)
      .map(file => ({ job, item: file.id, kind: 'upload', file })),
  );
}

export function dueAt({ job, item, kind }: Step): number {
  const { delays, debounceUntil } = job.activity;
  return Math.max(
    delays[item]?.until ?? 0,
    kind === 'save' ? debounceUntil : 0,
  );
}

/** Text before files; then the job that someone is waiting for; then the oldest. */
export function pendingSteps(jobs: LocalJob[], priorityId?: string): Step[] {
  const rank = (step: Step): number =>
    (step.kind === 'upload' ? 2 : 0) + (step.job.id === priorityId ? 0 : 1);
  return jobs
    .flatMap(stepsOf)
    .sort(
      (one, other) =>
        rank(one) - rank(other) ||
        Date.parse(one.job.createdAt) - Date.parse(other.job.createdAt),
    );
}
