import type { Db, Tx } from '../db/database';
import type { ArticleRow } from '../db/schema/news';
import { discardFiles } from '../files/discardFiles';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { findArticle } from './articles';

interface Picture {
  key: string;
  mime: string;
}

export async function findPicture(db: Db, articleId: string): Promise<Picture> {
  const { imageKey, imageMime } = await findArticle(db, articleId);
  if (!imageKey || !imageMime) throw new Refusal('not_found');
  return { key: imageKey, mime: imageMime };
}

export async function replacePicture(
  tx: Tx,
  services: Services,
  articleId: string,
  { key, mime }: Picture,
): Promise<ArticleRow> {
  const article = await tx
    .selectFrom('articles')
    .selectAll()
    .where('id', '=', articleId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const picture = { imageKey: key, imageMime: mime };
  await tx
    .updateTable('articles')
    .set(picture)
    .where('id', '=', articleId)
    .execute();
  if (article.imageKey) await discardFiles(tx, services, [article.imageKey]);
  return { ...article, ...picture };
}
