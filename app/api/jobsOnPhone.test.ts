import { EMPTY_JOB, type Job } from '@pestwatch/contract';
import type { JobFilter } from '../sync/jobListing';
import { jobKeys } from './jobCache';
import { jobsOnPhone } from './jobsOnPhone';
import { queryClient } from './queryClient';

const job = (id: string, day: number, notes = '') =>
  ({
    ...EMPTY_JOB,
    id,
    notes,
    jobDate: `2027-03-${day}`,
    createdAt: '2027-03-30T00:00:00.000Z',
  }) as Job;

function cacheList(
  filter: JobFilter,
  updatedAt: number,
  items: Job[],
  nextCursor: string | null = 'more',
) {
  queryClient.setQueryData(
    jobKeys.list(filter, 'browse'),
    { pages: [{ items, nextCursor }], pageParams: [null] },
    { updatedAt },
  );
}
const found = () => jobsOnPhone().map(({ id, notes }) => id + notes);

afterEach(() => queryClient.clear());

test('jobs come from every list and every opened job, once each, as last fetched', () => {
  cacheList({}, 1, [job('a', 28), job('b', 26, ' old')]);
  cacheList({ status: 'draft' }, 2, [job('b', 26, ' new'), job('d', 12)]);
  queryClient.setQueryData(jobKeys.detail('c'), job('c', 20));
  expect(found()).toEqual(['a', 'b new', 'c', 'd']);
});

test('a job that a later unfiltered list skips is gone, and one past its end stays', () => {
  cacheList({ status: 'draft' }, 1, [job('gone', 27), job('d', 12)]);
  cacheList({}, 2, [job('a', 28), job('b', 26)]);
  expect(found()).toEqual(['a', 'b', 'd']);
  cacheList({}, 3, [job('a', 28), job('b', 26)], null);
  expect(found()).toEqual(['a', 'b']);
});
