import {
  holdsEvery,
  isSamePlace,
  searchTerms,
  wordsOfJob,
  type Job,
  type JobExportQuery,
  type JobPlace,
  type SearchTerm,
} from '@pestwatch/contract';

export interface JobFilter extends JobExportQuery {
  /** Only the other jobs at this job's place. */
  placeOf?: JobPlace & Pick<Job, 'id'>;
}

const wordsByJob = new WeakMap<Job, string>();
const termsByFilter = new WeakMap<JobFilter, SearchTerm[]>();

function holdsWords(job: Job, filter: JobFilter): boolean {
  const words = wordsByJob.get(job) ?? wordsOfJob(job);
  const terms = termsByFilter.get(filter) ?? searchTerms(filter.q ?? '');
  wordsByJob.set(job, words);
  termsByFilter.set(filter, terms);
  return holdsEvery(words, terms);
}

export const isFiltered = (filter: JobFilter): boolean =>
  Object.values(filter).some(Boolean);

/** Whether the server lists the job under this filter. A date filter leaves out drafts with no date. */
export function matchesFilter(job: Job, filter: JobFilter): boolean {
  const { jobDate } = job;
  const { q, placeOf } = filter;
  return (
    (filter.type ?? job.type) === job.type &&
    (filter.status ?? job.status) === job.status &&
    (filter.inspectorId ?? job.inspectorId) === job.inspectorId &&
    (!filter.from || (jobDate !== null && jobDate >= filter.from)) &&
    (!filter.to || (jobDate !== null && jobDate <= filter.to)) &&
    (!q || holdsWords(job, filter)) &&
    (!placeOf || (job.id !== placeOf.id && isSamePlace(placeOf, job)))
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
