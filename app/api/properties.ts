import type {
  Property,
  PropertyFields,
  PropertyInput,
  Page,
  PublicJob,
} from '@pestwatch/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { refreshAlerts } from './alerts';
import { api } from './client';
import { hasCode } from './errors';
import { fetchAll } from './paging';
import { queryClient } from './queryClient';
import { publicKey } from './search';

const PROPERTIES_KEY = ['properties'];

export function useProperties(): UseQueryResult<Property[]> {
  return useQuery({
    queryKey: PROPERTIES_KEY,
    queryFn: ({ signal }) => fetchAll<Property>('/properties', signal),
    meta: { persist: true },
  });
}

export function useNearbyActivity({
  id,
  lat,
  lng,
  radiusKm,
}: Property): UseQueryResult<Page<PublicJob>> {
  return useQuery({
    queryKey: [...publicKey, 'nearby', id, lat, lng, radiusKm],
    queryFn: ({ signal }) =>
      api.get<Page<PublicJob>>(`/properties/${id}/activity`, { signal }),
  });
}

async function changeList(
  change: (list: Property[]) => Property[],
): Promise<void> {
  // A read that began before the write must not undo it.
  await queryClient.cancelQueries({ queryKey: PROPERTIES_KEY });
  queryClient.setQueryData<Property[]>(
    PROPERTIES_KEY,
    list => list && change(list),
  );
  void queryClient.invalidateQueries({ queryKey: PROPERTIES_KEY });
  // Alerts name their property, and go with it.
  void refreshAlerts();
}

const remember = (saved: Property): Promise<void> =>
  changeList(list =>
    list.some(item => item.id === saved.id)
      ? list.map(item => (item.id === saved.id ? saved : item))
      : [...list, saved],
  );

export function useAddProperty(): UseMutationResult<
  Property,
  Error,
  PropertyInput
> {
  return useMutation({
    mutationFn: input => api.post<Property>('/properties', input),
    onSuccess: remember,
  });
}

export function useChangeProperty(
  id: string,
): UseMutationResult<Property, Error, Partial<PropertyFields>> {
  return useMutation({
    mutationFn: change => api.patch<Property>(`/properties/${id}`, change),
    onSuccess: remember,
    // Quick flips of a switch reach the server in order.
    scope: { id },
  });
}

export function useDeleteProperty(
  id: string,
): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () =>
      api.delete(`/properties/${id}`).catch(error => {
        // An earlier try, whose reply was lost, has deleted it.
        if (!hasCode(error, 'not_found')) throw error;
      }),
    onSuccess: () => changeList(list => list.filter(item => item.id !== id)),
  });
}
