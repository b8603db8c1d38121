import type {
  Article,
  ArticleChange,
  ArticleInput,
  Page,
  UploadedPicture,
} from '@pestwatch/contract';
import {
  skipToken,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { pickedForm } from '../device/stagedFiles';
import type { PickedFile } from '../device/types';
import { refreshAlerts } from './alerts';
import { api } from './client';
import { hasCode } from './errors';
import { itemsOf, usePagedQuery, type PagedQuery } from './paging';
import { queryClient } from './queryClient';

const feedKey = ['news', 'feed'];
const articleKey = (id?: string): unknown[] => ['news', 'article', id];

/** Each item carries its whole body, so pages are short. */
const FEED_PAGE = 15;

export function useNewsFeed(): PagedQuery<Article> {
  return usePagedQuery({
    queryKey: feedKey,
    path: '/news',
    params: { limit: FEED_PAGE },
  });
}

export function useArticle(id?: string): UseQueryResult<Article> {
  return useQuery({
    queryKey: articleKey(id),
    queryFn: id
      ? ({ signal }) =>
          api.get<Article>(`/news/${encodeURIComponent(id)}`, { signal })
      : skipToken,
    // The feed's copy may have been corrected or removed since.
    refetchOnMount: 'always',
    initialData: () =>
      itemsOf(
        queryClient.getQueryData<InfiniteData<Page<Article>>>(feedKey),
      ).find(article => article.id === id),
  });
}

function refreshLists(): void {
  void queryClient.invalidateQueries({ queryKey: feedKey });
  void refreshAlerts();
}

function remember(article: Article): void {
  queryClient.setQueryData(articleKey(article.id), article);
  refreshLists();
}

/** Null is no picture, and undefined is no change. */
type Picture = PickedFile | null | undefined;

async function upload(picture: Picture): Promise<ArticleInput['pictureId']> {
  if (!picture) return picture;
  const form = await pickedForm(picture);
  return (await api.upload<UploadedPicture>('/news/pictures', form)).pictureId;
}

/** The picture goes first, so that nothing is published if it is refused. */
export async function publishArticle(
  input: ArticleInput,
  picture: Picture,
): Promise<void> {
  const pictureId = await upload(picture);
  remember(await api.post<Article>('/news', { ...input, pictureId }));
}

/** Loads the article again when a write was refused because it had changed. */
async function reloadIfStale(id: string, error: unknown): Promise<never> {
  if (hasCode(error, 'stale_version'))
    await queryClient.invalidateQueries({ queryKey: articleKey(id) });
  throw error;
}

export async function correctArticle(
  id: string,
  change: ArticleChange,
  picture: Picture,
): Promise<void> {
  const pictureId = await upload(picture);
  await api
    .patch<Article>(`/news/${id}`, { ...change, pictureId })
    .then(remember, error => reloadIfStale(id, error));
}

export function useRemoveArticle(): UseMutationResult<void, Error, Article> {
  return useMutation({
    mutationFn: ({ id, version }) =>
      api
        .delete(`/news/${id}`, undefined, { params: { baseVersion: version } })
        .catch(error => reloadIfStale(id, error)),
    onSuccess: refreshLists,
  });
}
