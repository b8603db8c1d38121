import type { Company, Point, PublicJob } from '@pestwatch/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client';
import { usePagedQuery, type PagedQuery } from './paging';

export const publicKey = ['public'] as const;

export const DEFAULT_RADIUS_KM = 5;

export interface SearchArea extends Point {
  radiusKm: number;
}

export interface ActivitySearch extends SearchArea {
  type?: string;
  days?: number;
}

export function usePublicJobs(
  search: ActivitySearch | null,
  pageSize?: number,
): PagedQuery<PublicJob> {
  const params = { ...search, limit: pageSize };
  return usePagedQuery<PublicJob>({
    queryKey: [...publicKey, 'jobs', params],
    path: '/public/jobs',
    params,
    enabled: search !== null,
  });
}

export function usePublicJob(id: string): UseQueryResult<PublicJob> {
  return useQuery({
    queryKey: [...publicKey, 'job', id],
    queryFn: ({ signal }) =>
      api.get<PublicJob>(`/public/jobs/${id}`, { signal }),
  });
}

export function useCompany(
  id: string,
  near?: SearchArea,
): UseQueryResult<Company> {
  return useQuery({
    queryKey: [...publicKey, 'company', id, near],
    queryFn: ({ signal }) =>
      api.get<Company>(`/public/companies/${id}`, { params: near, signal }),
  });
}
