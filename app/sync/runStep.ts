import {
  afterDeletionElsewhere,
  afterRefusedDelete,
  afterRefusedSave,
  afterRefusedUpload,
  afterRemoval,
  afterSave,
  afterUpload,
  meansDeleted,
} from './answers';
import type { JobRecords } from './jobRecords';
import type { Connection, Reply, UploadWatch } from './ports';
import type { Step } from './steps';

interface Context extends Connection {
  records: JobRecords;
  watch: UploadWatch;
}

type StepHandler<Kind extends Step['kind']> = (
  step: Extract<Step, { kind: Kind }>,
  context: Context,
) => Promise<Reply<unknown>>;

function forget(jobId: string, { records, onServerChange }: Context): void {
  onServerChange({ kind: 'deleted', jobId });
  if (records.get(jobId)?.deleting) records.drop(jobId);
  else records.update(jobId, afterDeletionElsewhere);
}

const save: StepHandler<'save'> = async (
  { job: { id, server }, fields },
  context,
) => {
  const { records, transport, onServerChange } = context;
  records.update(id, job => ({ ...job, sent: fields }));
  const reply = await transport.save(id, fields, server?.version);
  if (reply.outcome !== 'done' && reply.outcome !== 'refused') return reply;

  const accepted = reply.outcome === 'done';
  const stored = accepted ? reply.value : reply.job;
  if (stored) {
    onServerChange({ kind: 'job', job: stored });
    records.update(id, job => afterSave(job, fields, stored, accepted));
  } else if (!accepted && meansDeleted(reply.refusal)) forget(id, context);
  else if (!accepted)
    records.update(id, job => afterRefusedSave(job, fields, reply.refusal));
  return reply;
};

const deleteDraft: StepHandler<'delete'> = async ({ job: { id } }, context) => {
  const reply = await context.transport.deleteDraft(id);
  if (reply.outcome === 'refused' && !meansDeleted(reply.refusal))
    context.records.update(id, job => afterRefusedDelete(job, reply.refusal));
  else if (reply.outcome === 'done' || reply.outcome === 'refused')
    forget(id, context);
  return reply;
};

const removeFile: StepHandler<'removal'> = async (
  { job: { id }, item },
  context,
) => {
  const reply = await context.transport.removeAttachment(id, item);
  if (reply.outcome !== 'done' && reply.outcome !== 'refused') return reply;

  const refusal =
    reply.outcome === 'refused' && !meansDeleted(reply.refusal)
      ? reply.refusal
      : null;
  if (!refusal)
    context.onServerChange({ kind: 'detached', jobId: id, fileId: item });
  context.records.update(id, job => afterRemoval(job, item, refusal));
  return reply;
};

const upload: StepHandler<'upload'> = async (
  { job: { id }, file },
  context,
) => {
  const { records, transport, onServerChange, watch } = context;
  const reply = await transport.upload(id, file, watch);
  if (reply.outcome === 'done') {
    onServerChange({ kind: 'attached', jobId: id, attachment: reply.value });
    records.update(id, job => afterUpload(job, reply.value));
  } else if (reply.outcome === 'refused') {
    if (meansDeleted(reply.refusal)) forget(id, context);
    else
      records.update(id, job =>
        afterRefusedUpload(job, file.id, reply.refusal),
      );
  }
  return reply;
};

/** Makes a step's request, and records a definite answer on the job as it is by then. */
export function runStep(step: Step, context: Context): Promise<Reply<unknown>> {
  switch (step.kind) {
    case 'save':
      return save(step, context);
    case 'delete':
      return deleteDraft(step, context);
    case 'removal':
      return removeFile(step, context);
    case 'upload':
      return upload(step, context);
  }
}
