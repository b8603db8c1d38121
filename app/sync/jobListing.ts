import type { Job, JobListQuery } from '@pestwatch/contract';

export type JobFilter = Pick<
  JobListQuery,
  'type' | 'status' | 'inspectorId' | 'from' | 'to'
>;

export const isFiltered = (filter: JobFilter): boolean =>
  Object.values(filter).some(Boolean);

/** Whether `GET /jobs` lists the job under this filter. A date filter leaves out drafts with no date. */
export function matchesFilter(job: Job, filter: JobFilter): boolean {
  const { jobDate } = job;
  return (
    (filter.type ?? job.type) === job.type &&
    (filter.status ?? job.status) === job.status &&
    (filter.inspectorId ?? job.inspectorId) === job.inspectorId &&
    (!filter.from || (jobDate !== null && jobDate >= filter.from)) &&
    (!filter.to || (jobDate !== null && jobDate <= filter.to))
  );
}

const listedUnder = (job: Job): string =>
  job.jobDate ?? job.createdAt.slice(0, 10);

const latestFirst = (one: string, other: string): number =>
  Number(one < other) - Number(one > other);

/** Sorts as `GET /jobs` does. */
export function inListOrder(one: Job, other: Job): number {
  return (
    latestFirst(listedUnder(one), listedUnder(other)) ||
    latestFirst(one.createdAt, other.createdAt) ||
    latestFirst(one.id, other.id)
  );
}

/** Of two copies of one job. The time decides first, since a restore from a backup turns versions back. */
export function isOlder(job: Job, than: Job | null | undefined): boolean {
  if (!than) return false;
  return job.updatedAt === than.updatedAt
    ? job.version < than.version
    : job.updatedAt < than.updatedAt;
}
