import type { Job } from '@pestwatch/contract';
import { useMemo } from 'react';
import { isUnreachable } from '../api/errors';
import { useJobList } from '../api/jobs';
import { useJobsOnPhone } from '../api/jobsOnPhone';
import { itemsOf, type PagedQuery } from '../api/paging';
import { matchesFilter, type JobFilter } from '../sync/jobListing';
import { useJobsWithLocalWork } from './localJobs';

interface ListedJobs {
  query: PagedQuery<Job>;
  jobs: Job[];
}

/** Where to look for jobs. With `server`, the phone's own stand in until it answers, and when it cannot. */
type Source = 'server' | 'phone' | 'nowhere';

/** Reading the words of thousands of jobs would hold up typing, for an answer that the server is about to give. */
const SEARCHED_WHILE_WAITING = 200;

/** The jobs under a filter, as the server last gave them. The filter must keep its identity between renders. */
export function useFetchedJobs(filter: JobFilter, source: Source): ListedJobs {
  const query = useJobList(filter, source === 'server');
  const fromPhone = !query.data || isUnreachable(query.error);
  const onPhone = useJobsOnPhone(fromPhone && source !== 'nowhere');
  const isWaiting = source === 'server' && !query.error;
  const most = filter.q && isWaiting ? SEARCHED_WHILE_WAITING : Infinity;
  const jobs = useMemo(
    () =>
      fromPhone
        ? onPhone.slice(0, most).filter(job => matchesFilter(job, filter))
        : itemsOf(query.data),
    [fromPhone, onPhone, most, query.data, filter],
  );
  return { query, jobs };
}

/** The same, with this phone's unsent work. */
export function useListedJobs(
  filter: JobFilter,
  source: Source = 'server',
): ListedJobs {
  const { query, jobs: fetched } = useFetchedJobs(filter, source);
  const withLocalWork = useJobsWithLocalWork(fetched);
  const jobs = useMemo(() => {
    const untouched = new Set(fetched);
    return withLocalWork.filter(
      job => untouched.has(job) || matchesFilter(job, filter),
    );
  }, [fetched, withLocalWork, filter]);
  return { query, jobs };
}
