import type { HiddenJob } from '@pestwatch/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from './client';
import { usePagedQuery, type PagedQuery } from './paging';
import { queryClient } from './queryClient';
import { publicKey } from './search';

const hiddenKey = ['hiddenReports'];

function refreshReports(): void {
  void queryClient.invalidateQueries({ queryKey: hiddenKey });
  void queryClient.invalidateQueries({ queryKey: publicKey });
}

export function useHiddenReports(): PagedQuery<HiddenJob> {
  return usePagedQuery({ queryKey: hiddenKey, path: '/moderation/jobs' });
}

export async function hideReport(id: string, reason: string): Promise<void> {
  await api
    .post(`/moderation/jobs/${id}/hide`, { reason })
    .finally(refreshReports);
}

export function useShowReport({
  id,
  hiddenReason,
}: HiddenJob): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.post(`/moderation/jobs/${id}/show`, { hiddenReason }),
    onSettled: refreshReports,
  });
}
