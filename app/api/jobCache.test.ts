import type { Job } from '@pestwatch/contract';
import { findCachedJob, rememberJob } from './jobCache';

const copy = (version: number, day: string) =>
  ({ id: 'job', status: 'draft', version, updatedAt: day }) as Job;

test('a late answer is ignored, but a restored server’s lower version is shown', () => {
  rememberJob(copy(5, '2027-03-02'));
  rememberJob(copy(4, '2027-03-01'));
  expect(findCachedJob('job')?.version).toBe(5);

  rememberJob(copy(2, '2027-03-03'));
  expect(findCachedJob('job')?.version).toBe(2);
});
