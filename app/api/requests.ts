import { requestConflict } from '@pestwatch/contract';
import type {
  InspectionRequest,
  RequestChange,
  RequestInput,
  RequestPage,
  RequestSide,
  RequestStatus,
} from '@pestwatch/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from './client';
import { ApiError, hasCode } from './errors';
import { usePagedQuery, type PagedQuery } from './paging';
import { queryClient } from './queryClient';

export const requestKeys = {
  all: ['requests'],
  detail: (id: string) => ['requests', 'detail', id] as const,
} as const;

function refreshRequests(): void {
  void queryClient.invalidateQueries({ queryKey: requestKeys.all });
}

function rememberRequest(request: InspectionRequest): void {
  queryClient.setQueryData(requestKeys.detail(request.id), request);
  refreshRequests();
}

export function useRequestList(
  side: RequestSide,
  status?: RequestStatus,
): PagedQuery<InspectionRequest> {
  return usePagedQuery<InspectionRequest>({
    queryKey: [...requestKeys.all, 'list', side, status],
    path: '/requests',
    params: { side, status },
  });
}

export function useOpenRequestCount(side: RequestSide): UseQueryResult<number> {
  return useQuery({
    queryKey: [...requestKeys.all, 'openCount', side],
    queryFn: async ({ signal }) => {
      const params = { side, limit: 1 };
      const page = await api.get<RequestPage>('/requests', { params, signal });
      return page.openCount;
    },
    meta: { persist: true },
  });
}

export function useRequest(id: string): UseQueryResult<InspectionRequest> {
  return useQuery({
    queryKey: requestKeys.detail(id),
    queryFn: ({ signal }) =>
      api.get<InspectionRequest>(`/requests/${id}`, { signal }),
  });
}

export async function sendRequest(input: RequestInput): Promise<void> {
  rememberRequest(await api.post<InspectionRequest>('/requests', input));
}

/** The id of the pending request that made the server refuse a second one. */
export function pendingRequestIn(error: unknown): string | undefined {
  return error instanceof ApiError
    ? requestConflict.safeParse(error.body).data?.requestId
    : undefined;
}

export function useMoveRequest(
  id: string,
): UseMutationResult<InspectionRequest, Error, RequestChange> {
  return useMutation({
    mutationFn: change =>
      api.patch<InspectionRequest>(`/requests/${id}`, change),
    onSuccess: rememberRequest,
    onError: error => {
      // Someone else changed the request first, so load it again.
      if (hasCode(error, 'wrong_state', 'stale_version', 'not_found'))
        refreshRequests();
    },
  });
}
