import type { Job, JobStatus } from '@pestwatch/contract';
import { useEffect, useEffectEvent } from 'react';
import { rememberJob } from '../../api/jobCache';
import { useJob } from '../../api/jobs';

interface Move {
  jobId: string;
  to: JobStatus;
  failed: boolean;
}

/** A move whose reply was lost may have happened all the same. Tells when the job shows that it did. */
export function useConfirmedLate(
  { jobId, to, failed }: Move,
  onConfirmed: (job: Job) => void,
): void {
  const { data: job } = useJob(jobId, { enabled: failed });
  const happened = failed && job?.status === to;

  const confirm = useEffectEvent((): void => {
    if (!job) return;
    rememberJob(job);
    onConfirmed(job);
  });
  useEffect(() => {
    if (happened) confirm();
  }, [happened]);
}
