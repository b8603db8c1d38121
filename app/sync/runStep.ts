import type { Job } from '@pestwatch/contract';
import {
  afterAnswer,
  afterDeletionElsewhere,
  afterRefusedAction,
  afterRefusedSave,
  afterRefusedUpload,
  afterRemoval,
  afterSave,
  afterUpload,
  withRepeatedSave,
} from './answers';
import type { JobRecords } from './jobRecords';
import type { DraftAction, LocalJob } from './localJob';
import type { Call, Connection, Refusal, Reply } from './ports';
import type { Step } from './steps';

interface Context extends Connection {
  records: JobRecords;
  call: Call;
}

type StepHandler<Kind extends Step['kind']> = (
  step: Extract<Step, { kind: Kind }>,
  context: Context,
) => Promise<Reply<unknown>>;

const isDeleted = ({ code }: Refusal): boolean => code === 'job_deleted';
/** The server keeps a trace of a deleted job, so one that it does not know was lost in a restore. */
const isLost = ({ code }: Refusal): boolean => code === 'not_found';

function forget(jobId: string, { records, onServerChange }: Context): void {
  onServerChange({ kind: 'deleted', jobId });
  if (records.get(jobId)?.pending === 'delete') records.drop(jobId);
  else records.update(jobId, afterDeletionElsewhere);
}

function takeIn(
  stored: Job,
  { records, onServerChange }: Context,
  change: (job: LocalJob, stored: Job) => LocalJob,
): void {
  onServerChange({ kind: 'job', job: stored });
  records.update(stored.id, job => change(job, stored));
}

const save: StepHandler<'save'> = async (
  { job: { id, server }, fields },
  context,
) => {
  const { records, transport, call } = context;
  records.update(id, job => ({ ...job, sent: fields }));
  const reply = await transport.save(id, fields, server, call);
  if (reply.outcome !== 'done' && reply.outcome !== 'refused') return reply;

  const accepted = reply.outcome === 'done';
  const stored = accepted ? reply.value : reply.job;
  if (stored)
    takeIn(stored, context, job => afterSave(job, fields, stored, accepted));
  else if (accepted) return reply;
  else if (isDeleted(reply.refusal) || isLost(reply.refusal))
    forget(id, context);
  else records.update(id, job => afterRefusedSave(job, fields, reply.refusal));
  return reply;
};

/** A stale action comes back with the job. It is then cancelled, or tried again if nothing visible changed. */
function recordRefusedAction(
  jobId: string,
  action: DraftAction,
  { refusal, job: stored }: { refusal: Refusal; job?: Job },
  context: Context,
): void {
  const { records } = context;
  if (stored) takeIn(stored, context, afterAnswer);
  else if (isLost(refusal) && action === 'file')
    records.update(jobId, withRepeatedSave);
  else if (isLost(refusal) || isDeleted(refusal)) forget(jobId, context);
  else records.update(jobId, job => afterRefusedAction(job, action, refusal));
}

const deleteDraft: StepHandler<'delete'> = async (
  { job: { id, server } },
  context,
) => {
  const reply = await context.transport.deleteDraft(id, server, context.call);
  if (reply.outcome === 'done') forget(id, context);
  if (reply.outcome === 'refused')
    recordRefusedAction(id, 'delete', reply, context);
  return reply;
};

const filePrivately: StepHandler<'file'> = async (
  { job: { id, server } },
  context,
) => {
  const reply = await context.transport.filePrivately(id, server, context.call);
  if (reply.outcome === 'done') takeIn(reply.value, context, afterAnswer);
  if (reply.outcome === 'refused')
    recordRefusedAction(id, 'file', reply, context);
  return reply;
};

/** `otherwise` records a refusal that concerns the file, and not a job that is gone. */
function recordRefusedFile(
  jobId: string,
  refusal: Refusal,
  context: Context,
  otherwise: (job: LocalJob) => LocalJob,
): void {
  if (isDeleted(refusal)) return forget(jobId, context);
  context.records.update(jobId, job =>
    isLost(refusal) && job.refusal?.of !== 'save'
      ? withRepeatedSave(job)
      : otherwise(job),
  );
}

const removeFile: StepHandler<'removal'> = async (
  { job: { id }, item },
  context,
) => {
  const reply = await context.transport.removeAttachment(
    id,
    item,
    context.call,
  );
  if (reply.outcome === 'done') {
    context.onServerChange({ kind: 'detached', jobId: id, fileId: item });
    context.records.update(id, job => afterRemoval(job, item, null));
  }
  if (reply.outcome === 'refused')
    recordRefusedFile(id, reply.refusal, context, job =>
      afterRemoval(job, item, reply.refusal),
    );
  return reply;
};

const upload: StepHandler<'upload'> = async (
  { job: { id }, file },
  context,
) => {
  const { records, transport, onServerChange, call } = context;
  const reply = await transport.upload(id, file, call);
  if (reply.outcome === 'done') {
    onServerChange({ kind: 'attached', jobId: id, attachment: reply.value });
    records.update(id, job => afterUpload(job, reply.value));
  }
  if (reply.outcome === 'refused')
    recordRefusedFile(id, reply.refusal, context, job =>
      afterRefusedUpload(job, file.id, reply.refusal),
    );
  return reply;
};

/** Makes a step's request, and records a definite answer on the job as it is by then. */
export function runStep(step: Step, context: Context): Promise<Reply<unknown>> {
  switch (step.kind) {
    case 'save':
      return save(step, context);
    case 'delete':
      return deleteDraft(step, context);
    case 'file':
      return filePrivately(step, context);
    case 'removal':
      return removeFile(step, context);
    case 'upload':
      return upload(step, context);
  }
}
