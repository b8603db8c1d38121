import type { Job, PublicJob } from '@pestwatch/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from './client';
import { rememberJob } from './jobCache';
import { recheckJob } from './jobs';

export interface Preview {
  job: Job;
  shown: PublicJob;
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
      const shown = await api.get<PublicJob>(`/jobs/${jobId}/preview`, {
        signal,
      });
      return { job, shown };
    },
  });
}

/** Publishes the version that was previewed. Safe to repeat after a lost reply. */
export function usePublishJob(): UseMutationResult<Job, Error, Job> {
  return useMutation({
    mutationFn: ({ id, version }: Job) =>
      api.post<Job>(`/jobs/${id}/publish`, { baseVersion: version }),
    onSuccess: job => rememberJob(job),
    onError: (_error, { id }) => recheckJob(id),
  });
}
