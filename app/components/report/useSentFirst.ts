import { useEffect } from 'react';
import { useOnline } from '../../api/online';
import { useJobQueue } from '../../store/jobQueue';
import { useIsAddingFiles, useSyncStatus } from '../../hooks/localJobs';

/** Sends a job's unsent work first, and tells when the server has all of it. */
export function useSentFirst(jobId: string): boolean {
  const queue = useJobQueue();
  const online = useOnline();
  const sync = useSyncStatus(jobId);
  const adding = useIsAddingFiles(jobId);
  useEffect(() => queue.retry(jobId), [queue, jobId]);
  return online && !adding && sync.kind === 'synced';
}
