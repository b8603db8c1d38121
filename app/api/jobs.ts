import type { Job } from '@pestwatch/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { JobFilter } from '../sync/jobListing';
import { api } from './client';
import { hasCode } from './errors';
import { dropFromLists, findCachedJob, jobKeys, putInLists } from './jobCache';
import { isScrolled } from './pagedData';
import { fetchAll, usePagedQuery, type PagedQuery } from './paging';
import { queryClient } from './queryClient';

interface Inspector {
  id: string;
  name: string;
}

export function useJobList(
  filter: JobFilter,
  enabled: boolean,
): PagedQuery<Job> {
  const { placeOf, ...params } = filter;
  const query = usePagedQuery<Job>({
    queryKey: jobKeys.list(filter, 'browse'),
    path: placeOf ? `/jobs/${placeOf.id}/visits` : '/jobs',
    params,
    enabled,
  });
  // A list drops its later pages when its filter changes. This copy keeps them for when there is no connection.
  const { data, dataUpdatedAt: updatedAt } = query;
  useEffect(() => {
    if (isScrolled(data))
      queryClient.setQueryData([...jobKeys.lists, filter, 'scrolled'], data, {
        updatedAt,
      });
  }, [data, filter, updatedAt]);
  return query;
}

/** One page, kept on the phone for a start without a connection. */
export function useRecentJobs(filter: JobFilter = {}): PagedQuery<Job> {
  return usePagedQuery<Job>({
    queryKey: jobKeys.list(filter, 'home'),
    path: '/jobs',
    params: filter,
    persist: true,
  });
}

async function fetchJob(id: string, signal: AbortSignal): Promise<Job> {
  try {
    const job = await api.get<Job>(`/jobs/${id}`, { signal });
    putInLists(job);
    return job;
  } catch (error) {
    if (hasCode(error, 'not_found')) dropFromLists(id);
    throw error;
  }
}

/** Opens at once from any list that holds the job, then asks the server. */
export function useJob(
  id: string,
  { enabled = true }: { enabled?: boolean } = {},
): UseQueryResult<Job> {
  return useQuery({
    queryKey: jobKeys.detail(id),
    queryFn: ({ signal }) => fetchJob(id, signal),
    initialData: () => findCachedJob(id),
    initialDataUpdatedAt: 0,
    // With no signal, a list may hold a later version than the one last opened.
    select: job => findCachedJob(id) ?? job,
    meta: { persist: true },
    enabled,
  });
}

export function useJobInspectors(): UseQueryResult<Inspector[]> {
  return useQuery({
    queryKey: jobKeys.inspectors,
    queryFn: ({ signal }) => fetchAll<Inspector>('/jobs/inspectors', signal),
    meta: { persist: true },
  });
}

/** Held only while it is on screen, since a document can be 10 MB. */
export function useDocument(
  url: string,
): UseQueryResult<{ bytes: ArrayBuffer }> {
  return useQuery({
    queryKey: ['document', url],
    queryFn: ({ signal }) => api.download(url, { signal }),
    staleTime: Infinity,
    gcTime: 0,
  });
}
