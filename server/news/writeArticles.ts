import { randomUUID } from 'node:crypto';
import type { ArticleChange, ArticleInput } from '@pestwatch/contract';
import { createNewsAlerts } from '../alerts/newsAlerts';
import type { Tx } from '../db/database';
import type { ArticleRow } from '../db/schema/news';
import { transact } from '../db/transaction';
import { discardFiles } from '../files/discardFiles';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { setPicture } from './pictures';
import { lockArticle } from './readArticles';

const wrongState = (message: string): Refusal =>
  new Refusal('wrong_state', { message });

function requireVersion(article: ArticleRow, baseVersion?: number): void {
  if (baseVersion !== undefined && baseVersion !== article.version) {
    throw new Refusal('stale_version', {
      message: 'This article has been corrected since you opened it.',
    });
  }
}

async function wasRemoved(tx: Tx, id: string): Promise<boolean> {
  const removed = await tx
    .selectFrom('removedArticles')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  return removed !== undefined;
}

function setColumns(
  tx: Tx,
  id: string,
  columns: Partial<ArticleRow>,
): Promise<ArticleRow> {
  return tx
    .updateTable('articles')
    .set(columns)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * The text, the picture and the alerts are one transaction. A repeat alerts nobody,
 * and stores the content again, which its author may have changed since a lost reply.
 */
export function publishArticle(
  services: Services,
  authorId: string,
  { id = randomUUID(), pictureId, ...text }: ArticleInput,
): Promise<ArticleRow> {
  return transact(services.db, async tx => {
    const publishedAt = services.clock().toISOString();
    const created = await tx
      .insertInto('articles')
      .values({ id, ...text, authorId, publishedAt, version: 1 })
      .onConflict(conflict => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (await wasRemoved(tx, id))
      throw wrongState('This article was published, and has been removed.');
    if (created) {
      const article = await setPicture(tx, services, created, pictureId);
      await createNewsAlerts(tx, services, { id, authorId });
      return article;
    }

    const stored = await lockArticle(tx, id);
    if (stored.authorId !== authorId)
      throw wrongState("Another editor's article already has this id.");
    if (stored.version > 1)
      throw wrongState('This article was published, and has been corrected.');
    await setPicture(tx, services, stored, pictureId);
    return setColumns(tx, id, text);
  });
}

/** Alerts nobody. A correction that changes nothing succeeds, whatever version it names. */
export function correctArticle(
  services: Services,
  id: string,
  { baseVersion, pictureId, ...text }: ArticleChange,
): Promise<ArticleRow> {
  return transact(services.db, async tx => {
    const stored = await lockArticle(tx, id);
    const unchanged = Object.entries({ ...text, imageKey: pictureId }).every(
      ([column, value]) =>
        value === undefined || value === stored[column as keyof ArticleRow],
    );
    if (unchanged) return stored;

    requireVersion(stored, baseVersion);
    await setPicture(tx, services, stored, pictureId);
    return setColumns(tx, id, { ...text, version: stored.version + 1 });
  });
}

/** The id is kept, so that a repeat succeeds and a late retry of the publishing brings nothing back. */
export function removeArticle(
  services: Services,
  id: string,
  baseVersion?: number,
): Promise<void> {
  return transact(services.db, async tx => {
    const removed = await tx
      .deleteFrom('articles')
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst();
    if (!removed) {
      if (await wasRemoved(tx, id)) return;
      throw new Refusal('not_found');
    }
    requireVersion(removed, baseVersion);
    await tx.insertInto('removedArticles').values({ id }).execute();
    if (removed.imageKey) await discardFiles(tx, services, [removed.imageKey]);
  });
}
