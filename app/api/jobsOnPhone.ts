import type { Job, Page } from '@pestwatch/contract';
import {
  notifyManager,
  type InfiniteData,
  type Query,
} from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { inListOrder, isFiltered, type JobFilter } from '../sync/jobListing';
import { itemsOf } from './paging';
import { queryClient } from './queryClient';

const cache = queryClient.getQueryCache();

const subscribe = (listener: () => void): (() => void) =>
  cache.subscribe(notifyManager.batchCalls(listener));

/** The cached lists and single jobs, last fetched first. */
function jobQueries(): Query[] {
  return cache
    .findAll({
      queryKey: ['jobs'],
      predicate: ({ queryKey: [, kind], state }) =>
        (kind === 'list' || kind === 'detail') && state.data !== undefined,
    })
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt);
}

/** Every job in any cached answer, in list order, each as it was last fetched. */
export function jobsOnPhone(): Job[] {
  const byId = new Map<string, Job>();
  // Where each unfiltered list ends. A job that such a list skips has been deleted since an older answer held it.
  const listEnds: Job[] = [];
  for (const { queryKey, state } of jobQueries()) {
    const list =
      queryKey[1] === 'list' && (state.data as InfiniteData<Page<Job>>);
    const jobs = list ? itemsOf(list) : [state.data as Job];
    for (const job of jobs) {
      const deleted = listEnds.some(end => inListOrder(job, end) <= 0);
      if (!byId.has(job.id) && !deleted) byId.set(job.id, job);
    }
    if (!list || isFiltered(queryKey[2] as JobFilter)) continue;
    if (list.pages.at(-1)?.nextCursor === null) break;
    listEnds.push(...jobs.slice(-1));
  }
  return [...byId.values()].sort(inListOrder);
}

const cacheVersion = (): string =>
  jobQueries()
    .map(({ queryHash, state }) => `${queryHash}${state.dataUpdateCount}`)
    .join();

/** Empty, and free of cost, while it is not `needed`. */
export function useJobsOnPhone(needed: boolean): Job[] {
  const version = useSyncExternalStore(subscribe, () =>
    needed ? cacheVersion() : '',
  );
  return useMemo(() => (version ? jobsOnPhone() : []), [version]);
}
