import type { Job, Page } from '@pestwatch/contract';
import { EMPTY_JOB } from '@pestwatch/contract';
import { withJob, withoutJob } from './jobPages';

const job = (id: string, day: number, changes: Partial<Job> = {}): Job => ({
  ...EMPTY_JOB,
  id,
  jobDate: `2027-03-${day}`,
  businessId: 'business',
  inspectorId: 'inspector',
  inspectorName: 'Ian',
  suburb: null,
  gridLat: null,
  gridLng: null,
  status: 'draft',
  hiddenReason: null,
  version: 1,
  attachments: [],
  publishedAt: null,
  createdAt: '2027-03-30T00:00:00.000Z',
  updatedAt: '2027-03-30T00:00:00.000Z',
  ...changes,
});

const pages = (nextCursor: string | null = 'more'): Page<Job>[] => [
  { items: [job('a', 28), job('b', 26)], nextCursor: 'second' },
  { items: [job('c', 24), job('d', 22)], nextCursor },
];
const idsIn = (list: Page<Job>[]) =>
  list.map(page => page.items.map(({ id }) => id).join(''));

test('a new job takes its place by date, and other pages stay as they were', () => {
  const before = pages();
  const after = withJob(before, job('x', 23), {});
  expect(idsIn(after)).toEqual(['ab', 'cxd']);
  expect(after[0]).toBe(before[0]);
});

test('a job whose date changed moves, and is listed once', () => {
  expect(idsIn(withJob(pages(), job('d', 29), {}))).toEqual(['dab', 'c']);
});

test('the last loaded job stays when it is edited', () => {
  const after = withJob(pages(), job('d', 22, { notes: 'Edited' }), {});
  expect(after[1]?.items[1]?.notes).toBe('Edited');
});

test('a job older than all that is loaded waits for its page, unless the list is complete', () => {
  expect(idsIn(withJob(pages(), job('x', 10), {}))).toEqual(['ab', 'cd']);
  expect(idsIn(withJob(pages(null), job('x', 10), {}))).toEqual(['ab', 'cdx']);
});

test('a job leaves a list whose filter it no longer meets', () => {
  const published = job('b', 26, { status: 'published' });
  expect(idsIn(withJob(pages(), published, { status: 'draft' }))).toEqual([
    'a',
    'cd',
  ]);
});

test('a deleted job leaves its page and the cursors stay', () => {
  expect(withoutJob(pages(), 'c')[1]).toEqual({
    items: [job('d', 22)],
    nextCursor: 'more',
  });
});
