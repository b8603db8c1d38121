import type { Job } from '@pestwatch/contract';
import { findCachedJob, jobKeys, rememberJob } from './jobCache';
import { queryClient } from './queryClient';

const copy = (version: number, day: string) =>
  ({ id: 'job', status: 'draft', version, updatedAt: day }) as Job;

test('a late answer is ignored, but a restored server’s lower version is shown', () => {
  rememberJob(copy(5, '2027-03-02'));
  rememberJob(copy(4, '2027-03-01'));
  expect(findCachedJob('job')?.version).toBe(5);

  rememberJob(copy(2, '2027-03-03'));
  expect(findCachedJob('job')?.version).toBe(2);
});

test('a list fetched after the job brings the files added meanwhile', () => {
  const job = { ...copy(1, '2027-03-01'), id: 'other', attachments: [] };
  const withFile = { ...job, attachments: [{ id: 'photo' }] };
  queryClient.setQueryData(jobKeys.detail(job.id), job, { updatedAt: 1 });
  queryClient.setQueryData(jobKeys.list({}, 'home'), {
    pages: [{ items: [withFile] }],
  });
  expect(findCachedJob(job.id)).toEqual(withFile);
});
