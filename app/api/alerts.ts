import type { Alert, AlertKind, AlertPage } from '@pestwatch/contract';
import {
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { PLAN_KEY } from './billing';
import { api } from './client';
import { usePagedQuery, type PagedQuery } from './paging';
import { queryClient } from './queryClient';
import { requestKeys } from './requests';
import { publicKey } from './search';

const FOLLOW_EVERY_MS = 5000;

const alertKeys = {
  all: ['alerts'],
  list: ['alerts', 'list'],
  unread: ['alerts', 'unread'],
  detail: (id: string) => ['alerts', 'detail', id],
} as const;

type AlertList = InfiniteData<AlertPage<Alert>>;

export function useAlertList(): PagedQuery<Alert> {
  return usePagedQuery<Alert, AlertPage<Alert>>({
    queryKey: alertKeys.list,
    path: '/alerts',
    persist: true,
  });
}

/** The few that matter most, with the count of them all. */
export function useUnreadAlerts(): UseQueryResult<AlertPage<Alert>> {
  return useQuery({
    queryKey: alertKeys.unread,
    queryFn: ({ signal }) =>
      api.get<AlertPage<Alert>>('/alerts/urgent', { signal }),
    meta: { persist: true },
  });
}

export function useUnreadCount(): number {
  return useUnreadAlerts().data?.unreadCount ?? 0;
}

function findCachedAlert(id: string): Alert | undefined {
  const pages = [
    queryClient.getQueryData<AlertPage<Alert>>(alertKeys.unread),
    ...(queryClient.getQueryData<AlertList>(alertKeys.list)?.pages ?? []),
  ];
  return pages.flatMap(page => page?.items ?? []).find(item => item.id === id);
}

/** Starts from a list's copy and asks again. With `follow` it keeps asking, since the job may be withdrawn or corrected. */
export function useAlert(
  id: string,
  { follow }: { follow: boolean },
): UseQueryResult<Alert> {
  return useQuery({
    queryKey: alertKeys.detail(id),
    queryFn: ({ signal }) => api.get<Alert>(`/alerts/${id}`, { signal }),
    initialData: () => findCachedAlert(id),
    refetchOnMount: 'always',
    refetchInterval: ({ state }) =>
      follow && state.data?.kind === 'infestation' && FOLLOW_EVERY_MS,
  });
}

/** Without ids, every alert is marked. */
export async function markAlertsRead(ids?: string[]): Promise<void> {
  await api.post('/alerts/read', { ids });
  // Patched in place, because a refetch would load every page again.
  queryClient.setQueryData<AlertList>(
    alertKeys.list,
    list =>
      list && {
        ...list,
        pages: list.pages.map(page => ({
          ...page,
          items: page.items.map(item =>
            !ids || ids.includes(item.id) ? { ...item, read: true } : item,
          ),
        })),
      },
  );
  await queryClient.invalidateQueries({ queryKey: alertKeys.unread });
}

export function refreshAlerts(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: alertKeys.all });
}

/** Lets the bell and the lists follow a poll of unread alerts. */
export async function followPoll(page: AlertPage<Alert>): Promise<void> {
  // Only the server can say which of several matter most.
  if (page.unreadCount > Math.min(page.items.length, 1)) return refreshAlerts();
  // A whole neighbourhood polls at once, so what the poll already holds is not asked for again.
  await queryClient.cancelQueries({ queryKey: alertKeys.unread });
  queryClient.setQueryData<AlertPage<Alert>>(alertKeys.unread, page);
  await queryClient.invalidateQueries({ queryKey: alertKeys.list });
}

const RECORD_KEYS: Record<AlertKind, QueryKey[]> = {
  infestation: [publicKey],
  request: [requestKeys.all],
  membership: [['me'], ['team'], PLAN_KEY],
  moderation: [['jobs']],
  news: [['news']],
};

/** An alert means that the records it is about have changed. */
export function refreshRecordsOf(alerts: Alert[]): void {
  const keys = new Set(alerts.flatMap(({ kind }) => RECORD_KEYS[kind] ?? []));
  for (const queryKey of keys) void queryClient.invalidateQueries({ queryKey });
}
