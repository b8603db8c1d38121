import type { Stats } from '@pestwatch/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client';

export const statsKey = ['stats'] as const;

export function useStats(): UseQueryResult<Stats> {
  return useQuery({
    queryKey: statsKey,
    queryFn: ({ signal }) => api.get<Stats>('/stats', { signal }),
    meta: { persist: true },
  });
}
