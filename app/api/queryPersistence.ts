import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { textStorage } from '../store/storage';
import { firstPageOf } from './pagedData';
import { upgradeCachedJobs } from './upgradeCachedJobs';

/** Raise this when a persisted reply changes shape. */
const CACHE_VERSION = 1;

/** Leaves most of a browser's 5 MB to the draft queue, which shares it. */
export const MOST_PERSISTED_CHARS = 750_000;

/** A query whose last refresh failed still has data worth keeping. */
export function isPersisted({ meta, state }: Query): boolean {
  return meta?.persist === true && state.data !== undefined;
}

/** Keeps the most recently fetched queries that fit, and of a list its first page. */
export function serializeBounded(client: PersistedClient): string {
  let room = MOST_PERSISTED_CHARS;
  const queries = client.clientState.queries
    .map(({ state, ...query }) => ({
      ...query,
      state: {
        ...state,
        data: firstPageOf(state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
        fetchMeta: null,
      },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(query => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export const queryPersister = createAsyncStoragePersister({
  storage: textStorage,
  key: 'queries',
  throttleTime: 250,
  serialize: serializeBounded,
  deserialize: text => upgradeCachedJobs(JSON.parse(text)),
});

/** `access` is the session's `accessKey`: a cache stored under another is not restored. */
export function persistOptions(
  access: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: queryPersister,
    buster: `${CACHE_VERSION} ${access}`,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isPersisted },
  };
}
