import type { InfiniteData } from '@tanstack/react-query';

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

export function firstPageOf(data: unknown): unknown {
  return isPaged(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

export function isScrolled(data: unknown): boolean {
  return isPaged(data) && data.pages.length > 1;
}
