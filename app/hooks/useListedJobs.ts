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

/** The jobs under a filter. Until the server answers, and when it cannot, they are all that the phone has. */
export function useListedJobs(filter: JobFilter): ListedJobs {
  const query = useJobList(filter);
  const fromPhone = !query.data || isUnreachable(query.error);
  const onPhone = useJobsOnPhone(fromPhone);
  const known = useMemo(
    () =>
      fromPhone
        ? onPhone.filter(job => matchesFilter(job, filter))
        : itemsOf(query.data),
    [fromPhone, onPhone, query.data, filter],
  );
  return { query, jobs: useJobsWithLocalWork(known, filter) };
}
