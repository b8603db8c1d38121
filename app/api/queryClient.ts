import { QueryClient, type Query } from '@tanstack/react-query';
import { forgetSharedFile } from '../device/shareFile';
import { accessKey, useSession } from '../store/session';
import { isScrolled } from './pagedData';
import { queryPersister } from './queryPersistence';

const MOST_IDLE_QUERIES = 200;
const FRESH_MS = 15_000;

// Every call is tried even when the device claims to be offline, so a screen
// gets an error to show instead of a request that waits unseen.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: false,
      networkMode: 'always',
      refetchOnReconnect: true,
      gcTime: Infinity,
    },
    mutations: { retry: false, networkMode: 'always', gcTime: 0 },
  },
});

const cache = queryClient.getQueryCache();

// The cache is bounded by count, not age: yesterday's jobs are still wanted with no signal.
cache.subscribe(({ type }) => {
  if (type !== 'observerRemoved' || cache.getAll().length <= MOST_IDLE_QUERIES)
    return;
  const worth = (query: Query): number => Number(query.meta?.persist === true);
  cache
    .findAll({ predicate: query => query.getObserversCount() === 0 })
    .sort(
      (a, b) =>
        worth(b) - worth(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
    .slice(MOST_IDLE_QUERIES)
    .forEach(query => cache.remove(query));
});

export function dropCachedAnswers(): void {
  queryClient.clear();
  void queryPersister.removeClient();
  // If this fails, the next share removes the file.
  forgetSharedFile().catch(() => undefined);
}

useSession.subscribe((now, before) => {
  if (accessKey(now) !== accessKey(before)) dropCachedAnswers();
});

/** Tabs stay mounted, so their stale queries are refetched on each change of screen. A list scrolled past its first page is left alone. */
export function refetchStale(): void {
  void queryClient.refetchQueries(
    {
      type: 'active',
      stale: true,
      predicate: ({ state }) =>
        Date.now() - state.dataUpdatedAt > FRESH_MS && !isScrolled(state.data),
    },
    { cancelRefetch: false },
  );
}
