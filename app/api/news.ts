import type { Article, ArticleInput, Page } from '@pestwatch/contract';
import {
  useQuery,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';
import { pickedForm } from '../device/stagedFiles';
import type { PickedFile } from '../device/types';
import { api } from './client';
import { itemsOf, usePagedQuery, type PagedQuery } from './paging';
import { queryClient } from './queryClient';

const feedKey = ['news', 'feed'];
const articleKey = (id: string): string[] => ['news', 'article', id];

/** Each item carries its whole body, so pages are short. */
const FEED_PAGE = 15;

export function useNewsFeed(): PagedQuery<Article> {
  return usePagedQuery({
    queryKey: feedKey,
    path: '/news',
    params: { limit: FEED_PAGE },
  });
}

export function useArticle(id: string): UseQueryResult<Article> {
  return useQuery({
    queryKey: articleKey(id),
    queryFn: ({ signal }) =>
      api.get<Article>(`/news/${encodeURIComponent(id)}`, { signal }),
    initialData: () =>
      itemsOf(
        queryClient.getQueryData<InfiniteData<Page<Article>>>(feedKey),
      ).find(article => article.id === id),
  });
}

function remember(article: Article): void {
  queryClient.setQueryData(articleKey(article.id), article);
  void queryClient.invalidateQueries({ queryKey: feedKey });
}

export async function publishArticle(input: ArticleInput): Promise<void> {
  remember(await api.post<Article>('/news', input));
}

export async function uploadArticlePicture(
  id: string,
  picture: PickedFile,
): Promise<void> {
  remember(
    await api.upload<Article>(`/news/${id}/image`, await pickedForm(picture)),
  );
}
