import {
  canEditJob,
  dayIn,
  isMeantPrivate,
  jobProblems,
  type Job,
} from '@pestwatch/contract';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useCatalogue } from '../api/catalogue';
import type { JobFilter } from '../sync/jobListing';
import type { LocalJob } from '../sync/localJob';
import { listWithLocalWork, withLocalWork, type Author } from '../sync/overlay';
import {
  stagedAttachments,
  syncStatusOf,
  type StagedAttachment,
  type SyncStatus,
} from '../sync/syncStatus';
import { useJobQueue, useLocalJob } from '../store/jobQueue';
import { serverNow, useServerClock } from '../store/serverClock';
import { useMe } from '../store/session';

const NO_JOBS: Job[] = [];

function useLocalJobs(): LocalJob[] {
  const queue = useJobQueue();
  return useSyncExternalStore(queue.subscribe, queue.list);
}

function useAuthor(): Author {
  const { user, business } = useMe();
  const businessId = business?.id ?? '';
  return useMemo(
    () => ({ businessId, inspectorId: user.id, inspectorName: user.name }),
    [businessId, user.id, user.name],
  );
}

/** The business's date by the server's clock. It gives a function, since a form can stay open past midnight. */
export function useBusinessToday(): () => string {
  const timeZone = useMe().business?.timeZone ?? 'UTC';
  const reading = useServerClock();
  return useCallback(
    () => dayIn(timeZone, serverNow(reading)),
    [timeZone, reading],
  );
}

/** The server's jobs with this phone's unsent work laid over them. */
export function useJobsWithLocalWork(
  jobs: Job[],
  { type, status, inspectorId, from, to }: JobFilter = {},
): Job[] {
  const locals = useLocalJobs();
  const author = useAuthor();
  return useMemo(() => {
    const filter = { type, status, inspectorId, from, to };
    return listWithLocalWork(jobs, locals, filter, author);
  }, [jobs, locals, author, type, status, inspectorId, from, to]);
}

export function useUnsentJobs(): Job[] {
  return useJobsWithLocalWork(NO_JOBS);
}

/** A draft that only this phone has comes with version 0. */
export function useJobWithLocalWork(
  jobId: string,
  job: Job | undefined,
): Job | undefined {
  const local = useLocalJobs().find(({ id }) => id === jobId);
  const author = useAuthor();
  return useMemo(
    () => (local ? withLocalWork(local, job, author) : job),
    [local, job, author],
  );
}

export function useIsOnlyOnPhone(jobId: string): boolean {
  return useLocalJob(
    jobId,
    job => job !== undefined && (!job.server || job.deletedElsewhere),
  );
}

export function useSyncStatus(jobId: string): SyncStatus {
  return useLocalJob(jobId, syncStatusOf);
}

export function useIsAddingFiles(jobId: string): boolean {
  const queue = useJobQueue();
  return useLocalJob(jobId, () => queue.isAddingFiles(jobId));
}

export function useStagedFiles(jobId: string): StagedAttachment[] {
  const { queued, unsaved, sending, delays } = useLocalJob(jobId, job => ({
    queued: job?.queued.files.length ? job.queued.files : undefined,
    unsaved: job?.unsaved?.files,
    sending: job?.activity.sending,
    delays: job?.activity.delays,
  }));
  return useMemo(
    () =>
      stagedAttachments([...(queued ?? []), ...(unsaved ?? [])], {
        sending: sending ?? null,
        delays: delays ?? {},
      }),
    [queued, unsaved, sending, delays],
  );
}

/** The complete drafts that this user may publish. */
export function useReadyDrafts(drafts: Job[]): Job[] {
  const jobs = useJobsWithLocalWork(drafts, { status: 'draft' });
  const locals = useLocalJobs();
  const { membership } = useMe();
  const { catalogue } = useCatalogue();
  const today = useBusinessToday()();
  return useMemo(() => {
    const troubled = locals
      .filter(local => syncStatusOf(local).kind === 'attention')
      .map(({ id }) => id);
    return jobs.filter(
      job =>
        membership !== null &&
        canEditJob(membership, job) &&
        !isMeantPrivate(job) &&
        !troubled.includes(job.id) &&
        Object.keys(jobProblems(job, 'public', catalogue, today)).length === 0,
    );
  }, [jobs, locals, membership, catalogue, today]);
}
