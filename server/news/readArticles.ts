import type { Article, Page, PageQuery } from '@pestwatch/contract';
import type { Db, Tx } from '../db/database';
import type { ArticleRow } from '../db/schema/news';
import { creationKey, readCursor, toPage } from '../http/paging';
import { Refusal } from '../http/refusal';
import { API_PREFIX } from '../http/routes';

export function toArticle({
  imageKey,
  imageMime: _,
  ...article
}: ArticleRow): Article {
  // The key in the address makes a replaced picture load afresh.
  const url = (size: string): string | null =>
    imageKey && `${API_PREFIX}/news/${article.id}/image${size}?v=${imageKey}`;
  return { ...article, imageUrl: url(''), thumbnailUrl: url('/thumbnail') };
}

export function findArticle(db: Db, id: string): Promise<ArticleRow> {
  return db
    .selectFrom('articles')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

export function lockArticle(tx: Tx, id: string): Promise<ArticleRow> {
  return tx
    .selectFrom('articles')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(
      () =>
        new Refusal('not_found', { message: 'This article has been removed.' }),
    );
}

export async function listArticles(
  db: Db,
  { limit, cursor }: PageQuery,
): Promise<Page<Article>> {
  const after = readCursor(cursor, creationKey);
  let query = db
    .selectFrom('articles')
    .selectAll()
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (after) {
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('publishedAt', 'id'), '<', tuple(...after)),
    );
  }
  return toPage((await query.execute()).map(toArticle), limit, article => [
    article.publishedAt,
    article.id,
  ]);
}
