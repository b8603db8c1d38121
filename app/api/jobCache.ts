import type { Attachment, Job, Page } from '@pestwatch/contract';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { isOlder, type JobFilter } from '../sync/jobListing';
import { PLAN_KEY } from './billing';
import { withJob, withoutJob } from './jobPages';
import { itemsOf } from './paging';
import { queryClient } from './queryClient';
import { publicKey } from './search';
import { statsKey } from './stats';

type JobList = InfiniteData<Page<Job>>;

export const jobKeys = {
  inspectors: ['jobs', 'inspectors'],
  map: ['jobs', 'map'],
  lists: ['jobs', 'list'],
  list: (filter: JobFilter, use: 'home' | 'browse') =>
    ['jobs', 'list', filter, use] as const,
  detail: (id: string) => ['jobs', 'detail', id] as const,
} as const;

const filterOf = (listKey: QueryKey): JobFilter => listKey[2] as JobFilter;

function patchLists(
  change: (pages: Page<Job>[], filter: JobFilter) => Page<Job>[],
): void {
  const lists = queryClient
    .getQueryCache()
    .findAll({ queryKey: jobKeys.lists });
  for (const query of lists) {
    const patch = (): void =>
      void queryClient.setQueryData<JobList>(
        query.queryKey,
        list =>
          list && {
            ...list,
            pages: change(list.pages, filterOf(query.queryKey)),
          },
        { updatedAt: query.state.dataUpdatedAt },
      );
    patch();
    // A page that is on its way may have been read before this change. Its failure is the query's to show.
    if (query.state.fetchStatus === 'fetching')
      query.promise?.then(patch, () => {});
  }
}

/** The latest version that any screen has fetched. Files do not change the version, so of equals the last fetched wins. */
export function findCachedJob(id: string): Job | undefined {
  const cache = queryClient.getQueryCache();
  const listed = cache
    .findAll({ queryKey: jobKeys.lists })
    .map(({ state }) => ({
      at: state.dataUpdatedAt,
      job: itemsOf(state.data as JobList | undefined).find(
        job => job.id === id,
      ),
    }));
  const detail = queryClient.getQueryState<Job>(jobKeys.detail(id));
  return [{ at: detail?.dataUpdatedAt ?? 0, job: detail?.data }, ...listed]
    .sort((one, other) => other.at - one.at)
    .flatMap(({ job }) => job ?? [])
    .reduce<Job | undefined>(
      (latest, job) => (latest && !isOlder(latest, job) ? latest : job),
      undefined,
    );
}

export function putInLists(job: Job): void {
  patchLists((pages, filter) => withJob(pages, job, filter));
}

export function dropFromLists(id: string): void {
  patchLists(pages => withoutJob(pages, id));
}

function cacheJob(job: Job): void {
  const queryKey = jobKeys.detail(job.id);
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, job);
  putInLists(job);
}

/** Shows the server's answer to a write on every screen. */
export function rememberJob(job: Job): void {
  if (isOlder(job, findCachedJob(job.id))) return;
  cacheJob(job);
  if (job.status === 'draft') return;
  for (const queryKey of [statsKey, PLAN_KEY, publicKey, jobKeys.map])
    void queryClient.invalidateQueries({ queryKey });
}

export function rememberAttachments(
  jobId: string,
  change: (files: Attachment[]) => Attachment[],
): void {
  const job = findCachedJob(jobId);
  if (job) cacheJob({ ...job, attachments: change(job.attachments) });
}

export function forgetJob(id: string): void {
  dropFromLists(id);
  queryClient.removeQueries({ queryKey: jobKeys.detail(id) });
}
