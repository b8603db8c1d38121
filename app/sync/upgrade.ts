import { fieldsOf, type JobFields } from '@pestwatch/contract';
import type { Changes, StoredJob } from './localJob';

/**
 * Completes a record that an earlier release stored. That release could not edit the job fields added
 * since, so they take their values from its copy of the server's job, or are empty.
 */
export function upgraded({
  deleting,
  ...job
}: StoredJob & { deleting?: boolean }): StoredJob {
  const server = fieldsOf(job.server);
  const whole = (fields: JobFields): JobFields => ({ ...server, ...fields });
  const wholeChanges = ({ edit, ...rest }: Changes): Changes => ({
    ...rest,
    edit: { base: whole(edit.base), fields: whole(edit.fields) },
  });
  return {
    ...job,
    pending: deleting ? 'delete' : (job.pending ?? null),
    cancelled: job.cancelled ?? null,
    server: job.server && { ...job.server, ...server },
    queued: wholeChanges(job.queued),
    unsaved: job.unsaved && wholeChanges(job.unsaved),
    sent: job.sent && whole(job.sent),
  };
}
