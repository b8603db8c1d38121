import type { Page, Place, Point } from '@pestwatch/contract';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from './client';

const KEPT_MS = 60_000;

/** The places that typed text could mean, nearest first among equals. Idle without text. */
export function usePlaces(
  text: string,
  near: Point | undefined,
): UseQueryResult<Place[]> {
  return useQuery({
    queryKey: ['places', text, near],
    async queryFn({ signal }) {
      const params = { q: text, ...near };
      return (await api.get<Page<Place>>('/geocode', { params, signal })).items;
    },
    enabled: text !== '',
    placeholderData: text ? keepPreviousData : undefined,
    staleTime: KEPT_MS,
    gcTime: KEPT_MS,
  });
}

/** The street and suburb at a point. Idle without one. */
export function usePlaceAt(point: Point | null): UseQueryResult<Place> {
  const params = { lat: point?.lat, lng: point?.lng };
  return useQuery({
    queryKey: ['placeAt', params],
    queryFn: ({ signal }) =>
      api.get<Place>('/geocode/reverse', { params, signal }),
    enabled: point !== null,
    staleTime: KEPT_MS,
    gcTime: KEPT_MS,
  });
}
