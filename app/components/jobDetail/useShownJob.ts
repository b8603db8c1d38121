import type { Job } from '@pestwatch/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useJobQueue } from '../../store/jobQueue';
import { hasCode } from '../../api/errors';
import { useJob } from '../../api/jobs';
import { useIsOnlyOnPhone, useJobWithLocalWork } from '../../hooks/localJobs';

interface ShownJob {
  job: Job | undefined;
  /** The server no longer has the job. `job` is then what this phone has not sent, if anything. */
  gone: boolean;
  query: UseQueryResult<Job>;
}

/** The server's job, or its cached copy, with this phone's unsent work laid over it. */
export function useShownJob(jobId: string): ShownJob {
  const onlyOnPhone = useIsOnlyOnPhone(jobId);
  const query = useJob(jobId, { enabled: !onlyOnPhone });
  const gone = hasCode(query.error, 'not_found');
  const job = useJobWithLocalWork(jobId, gone ? undefined : query.data);
  const queue = useJobQueue();
  // The queue merges what the screen shows, so a clash appears at once and an action applies to this copy.
  useEffect(() => {
    if (query.data) queue.refresh(query.data);
  }, [queue, query.data]);
  return { job, gone, query };
}
