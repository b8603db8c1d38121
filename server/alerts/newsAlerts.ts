import { randomUUID } from 'node:crypto';
import type { Alert } from '@pestwatch/contract';
import { sql } from 'kysely';
import type { SelectQueryBuilder, SqlBool } from 'kysely';
import { compileOnce } from '../db/compileOnce';
import type { Db, Tables, Tx } from '../db/database';
import { afterCommit } from '../db/transaction';
import type { AlertServices } from './personalAlerts';

/**
 * An article's alert is one row, shared by every account that existed then except its author.
 * Only reading it adds a row for a person. The first release stored one in `alerts` for each user, and those stay there.
 */
export async function createNewsAlerts(
  tx: Tx,
  { clock, signals }: AlertServices,
  { id: articleId, authorId }: { id: string; authorId: string },
): Promise<void> {
  const createdAt = clock().toISOString();
  await tx
    .insertInto('newsAlerts')
    .values({ id: randomUUID(), articleId, authorId, createdAt })
    .execute();
  afterCommit(tx, () => signals.send('everyoneAlerted'));
}

const newsFor = (db: Db, userId: string) =>
  db
    .selectFrom('newsAlerts')
    .where('newsAlerts.authorId', '!=', userId)
    .where(
      'newsAlerts.createdAt',
      '>=',
      db
        .selectFrom('users')
        .select('users.createdAt')
        .where('users.id', '=', userId),
    );

const isReadBy = (userId: string) =>
  sql<SqlBool>`exists (select 1 from "newsReads"
    where "newsReads"."userId" = ${userId} and "newsReads"."alertId" = "newsAlerts".id)`;

export const unreadNewsOf = (
  db: Db,
  userId: string,
): SelectQueryBuilder<Tables, 'newsAlerts', object> =>
  newsFor(db, userId).where(eb => eb.not(isReadBy(userId)));

const withArticle = (db: Db, userId: string) =>
  newsFor(db, userId)
    .innerJoin('articles', 'articles.id', 'newsAlerts.articleId')
    .select([
      'newsAlerts.id',
      'newsAlerts.createdAt',
      'articleId',
      'articles.title as articleTitle',
      isReadBy(userId).as('read'),
    ]);

type NewsRow = Pick<
  Alert<'news'>,
  'id' | 'createdAt' | 'articleId' | 'articleTitle'
> & { read: SqlBool };

const toNewsAlert = (userId: string, row: NewsRow): Alert => ({
  ...row,
  userId,
  kind: 'news',
  read: Boolean(row.read),
  withdrawn: false,
});

/** A page of alerts. It takes those that are `read` or `orRead`, so one statement serves every filter. */
export interface PageArgs {
  userId: string;
  since: string;
  beforeTime: string;
  beforeId: string;
  read: boolean;
  orRead: boolean;
  limit: number;
}

const findNewsPage = compileOnce((db, args: PageArgs) =>
  withArticle(db, args.userId)
    .where('newsAlerts.createdAt', '>=', args.since)
    .where(
      sql<SqlBool>`("newsAlerts"."createdAt", "newsAlerts".id) < (${args.beforeTime}, ${args.beforeId})`,
    )
    .where(
      sql<SqlBool>`${isReadBy(args.userId)} in (${args.read}, ${args.orRead})`,
    )
    .orderBy('newsAlerts.createdAt', 'desc')
    .orderBy('newsAlerts.id', 'desc')
    .limit(args.limit),
);

export async function listNewsAlerts(db: Db, args: PageArgs): Promise<Alert[]> {
  return (await findNewsPage(db, args)).map(row =>
    toNewsAlert(args.userId, row),
  );
}

export async function findNewsAlert(
  db: Db,
  userId: string,
  id: string,
): Promise<Alert | undefined> {
  const row = await withArticle(db, userId)
    .where('newsAlerts.id', '=', id)
    .executeTakeFirst();
  return row && toNewsAlert(userId, row);
}

/** Without ids, all are marked. */
export async function markNewsRead(
  db: Db,
  userId: string,
  ids?: string[],
): Promise<void> {
  const unread = unreadNewsOf(db, userId).select(eb => [
    eb.val(userId).as('userId'),
    'newsAlerts.id',
  ]);
  await db
    .insertInto('newsReads')
    .columns(['userId', 'alertId'])
    .expression(ids ? unread.where('newsAlerts.id', 'in', ids) : unread)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
