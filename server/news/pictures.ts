import type { UploadedPicture } from '@pestwatch/contract';
import type { Db, Tx } from '../db/database';
import type { ArticleRow } from '../db/schema/news';
import { discardFiles } from '../files/discardFiles';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { findArticle } from './readArticles';

interface Picture {
  key: string;
  mime: string;
}

export async function findPicture(db: Db, articleId: string): Promise<Picture> {
  const { imageKey, imageMime } = await findArticle(db, articleId);
  if (!imageKey || !imageMime) throw new Refusal('not_found');
  return { key: imageKey, mime: imageMime };
}

/** Leaves the file among the loose ones, so that the sweep erases it unless an article takes it. */
export async function holdPicture(
  tx: Tx,
  { clock }: Services,
  { key, mime }: Picture,
): Promise<UploadedPicture> {
  await tx
    .insertInto('looseFiles')
    .values({ key, mime, listedAt: clock().toISOString(), doomed: false })
    .execute();
  return { pictureId: key };
}

/** The article must be locked. */
export async function replacePicture(
  tx: Tx,
  services: Services,
  article: ArticleRow,
  picture: Picture | null,
): Promise<ArticleRow> {
  if (article.imageKey) await discardFiles(tx, services, [article.imageKey]);
  return tx
    .updateTable('articles')
    .set({ imageKey: picture?.key ?? null, imageMime: picture?.mime ?? null })
    .where('id', '=', article.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

function takeHeldPicture(tx: Tx, key: string): Promise<Picture> {
  return tx
    .deleteFrom('looseFiles')
    .where(eb => eb.and({ key, doomed: false }))
    .where('mime', 'is not', null)
    .returning(['key', 'mime'])
    .$narrowType<{ mime: string }>()
    .executeTakeFirstOrThrow(
      () =>
        new Refusal('invalid', {
          fields: {
            pictureId: 'This picture is no longer here. Upload it again.',
          },
        }),
    );
}

/** Gives a locked article a held picture, or with null none. Undefined leaves it as it is. */
export async function setPicture(
  tx: Tx,
  services: Services,
  article: ArticleRow,
  pictureId: string | null | undefined,
): Promise<ArticleRow> {
  if (pictureId === undefined || pictureId === article.imageKey) return article;
  const picture = pictureId ? await takeHeldPicture(tx, pictureId) : null;
  return replacePicture(tx, services, article, picture);
}
