import type { Page } from '@pestwatch/contract';
import {
  hashKey,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from './client';
import { firstPageOf, isScrolled } from './pagedData';
import { queryClient } from './queryClient';

export type PagedQuery<
  Item,
  Reply extends Page<Item> = Page<Item>,
> = UseInfiniteQueryResult<InfiniteData<Reply>> & {
  /** Changes when another list is asked for, as with a new filter. */
  hash: string;
};

interface PagedOptions {
  queryKey: QueryKey;
  path: string;
  params?: object;
  /** Keep the first page for a start without a connection. */
  persist?: boolean;
  enabled?: boolean;
}

/**
 * A refetch asks for every loaded page again, which for a long list is hundreds
 * of calls. So a scrolled list is not refetched unasked, and a pull, a Retry,
 * a return to its top or leaving it starts again from the first page.
 */
export function usePagedQuery<Item, Reply extends Page<Item> = Page<Item>>({
  queryKey,
  path,
  params,
  persist = false,
  enabled = true,
}: PagedOptions): PagedQuery<Item, Reply> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      api.get<Reply>(path, {
        params: { ...params, cursor: pageParam ?? undefined },
        signal,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    refetchOnWindowFocus: ({ state }) => !isScrolled(state.data),
    refetchOnReconnect: ({ state }) => !isScrolled(state.data),
    meta: { persist },
    enabled,
  });

  const hash = hashKey(queryKey);
  useEffect(() => () => dropLaterPages(hash), [hash]);

  return {
    ...query,
    hash,
    refetch(options) {
      dropLaterPages(hash);
      return query.refetch(options);
    },
  };
}

function dropLaterPages(hash: string): void {
  const query = queryClient.getQueryCache().get(hash);
  if (query && isScrolled(query.state.data)) {
    query.setState({ data: firstPageOf(query.state.data) });
  }
}

export function itemsOf<Item>(
  data: InfiniteData<Page<Item>> | undefined,
): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

/** Every item of a list that is known to be short. */
export async function fetchAll<Item>(
  path: string,
  signal?: AbortSignal,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page: Page<Item> = await api.get(path, {
      params: { cursor },
      signal,
    });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
