import type { Job, PublicJob, PublishWarnings } from '@pestwatch/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from './client';
import { rememberJob } from './jobCache';
import { asSeen } from './jobTransport';

export interface Preview {
  job: Job;
  shown: PublicJob & { warnings?: PublishWarnings };
}

/** The job is read first, so that a change after it makes the publish stale. */
export function usePreview(
  jobId: string,
  enabled: boolean,
): UseQueryResult<Preview> {
  return useQuery({
    queryKey: ['preview', jobId],
    enabled,
    gcTime: 0,
    staleTime: 0,
    // The preview must not change under the reader's finger.
    refetchOnWindowFocus: false,
    queryFn: async ({ signal }) => {
      const job = await api.get<Job>(`/jobs/${jobId}`, { signal });
      rememberJob(job);
      const shown = await api.get<Preview['shown']>(`/jobs/${jobId}/preview`, {
        params: { warnings: true },
        signal,
      });
      return { job, shown };
    },
  });
}

/** Publishes or archives a job, if the server still has it as given. Safe to repeat after a lost reply. */
export function useMoveJob(
  move: 'publish' | 'archive',
): UseMutationResult<Job, Error, Job> {
  return useMutation({
    mutationFn: (seen: Job) =>
      api.post<Job>(`/jobs/${seen.id}/${move}`, asSeen(seen)),
    onSuccess: job => rememberJob(job),
    // The reply may have been lost, or another device may have moved first.
    onError: (_error, { id }) =>
      void api.get<Job>(`/jobs/${id}`).then(rememberJob, () => undefined),
  });
}
