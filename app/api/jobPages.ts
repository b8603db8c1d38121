import type { Job, Page } from '@pestwatch/contract';
import { inListOrder, matchesFilter, type JobFilter } from '../sync/jobListing';

export function withoutJob(pages: Page<Job>[], id: string): Page<Job>[] {
  return pages.map(page =>
    page.items.some(job => job.id === id)
      ? { ...page, items: page.items.filter(job => job.id !== id) }
      : page,
  );
}

/** A list's loaded pages as the server would now give them, so that one save never downloads them all again. */
export function withJob(
  pages: Page<Job>[],
  job: Job,
  filter: JobFilter,
): Page<Job>[] {
  // A job that sorts after everything loaded arrives with a later page.
  const home = pages.findIndex(
    page =>
      page.nextCursor === null ||
      page.items.some(other => inListOrder(job, other) <= 0),
  );
  return withoutJob(pages, job.id).map((page, index) =>
    index === home && matchesFilter(job, filter)
      ? { ...page, items: [...page.items, job].sort(inListOrder) }
      : page,
  );
}
