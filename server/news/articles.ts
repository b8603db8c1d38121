import { randomUUID } from 'node:crypto';
import {
  type Article,
  type ArticleInput,
  type Page,
  type PageQuery,
} from '@pestwatch/contract';
import { createNewsAlerts } from '../alerts/createAlerts';
import type { Db } from '../db/database';
import type { ArticleRow } from '../db/schema/news';
import { transact } from '../db/transaction';
import { creationKey, readCursor, toPage } from '../http/paging';
import { Refusal } from '../http/refusal';
import { API_PREFIX } from '../http/routes';
import type { Services } from '../services';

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

/** A repeat alerts nobody. It stores the text again, which may have been corrected since a lost reply. */
export function publishArticle(
  services: Services,
  authorId: string,
  { id = randomUUID(), ...text }: ArticleInput,
): Promise<ArticleRow> {
  return transact(services.db, async tx => {
    const created = await tx
      .insertInto('articles')
      .values({
        id,
        ...text,
        authorId,
        publishedAt: services.clock().toISOString(),
      })
      .onConflict(conflict => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (created) {
      await createNewsAlerts(tx, services, { id, authorId });
      return created;
    }
    return tx
      .updateTable('articles')
      .set(text)
      .where('id', '=', id)
      .where('authorId', '=', authorId)
      .returningAll()
      .executeTakeFirstOrThrow(
        () =>
          new Refusal('wrong_state', {
            message: "Another editor's article already has this id.",
          }),
      );
  });
}
