import type { Page } from '@pestwatch/contract';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { api } from './client';

export type PagedQuery<
  Item,
  Reply extends Page<Item> = Page<Item>,
> = UseInfiniteQueryResult<InfiniteData<Reply>>;

interface PagedOptions {
  queryKey: QueryKey;
  path: string;
  params?: object;
  /** Keep the first page for a start without a connection. */
  persist?: boolean;
  enabled?: boolean;
}

export function usePagedQuery<Item, Reply extends Page<Item> = Page<Item>>({
  queryKey,
  path,
  params,
  persist = false,
  enabled = true,
}: PagedOptions): PagedQuery<Item, Reply> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      api.get<Reply>(path, {
        params: { ...params, cursor: pageParam ?? undefined },
        signal,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    meta: { persist },
    enabled,
  });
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
