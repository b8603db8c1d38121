import type { AlertListQuery, AlertPage, Alert } from '@pestwatch/contract';
import { sql } from 'kysely';
import { compileOnce } from '../db/compileOnce';
import type { Db } from '../db/database';
import { sharedRead } from '../db/sharedRead';
import { transact } from '../db/transaction';
import { creationKey, readCursor, toPage } from '../http/paging';
import { Refusal } from '../http/refusal';
import { toAlert, withSubjects } from './alertView';

const alertsOf = (db: Db, userId: string) =>
  db.selectFrom('alerts').selectAll().where('userId', '=', userId);

const unreadOf = (db: Db, userId: string) =>
  db
    .selectFrom('alerts as unread')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('unread.userId', '=', userId)
    .where('unread.read', '=', sql.lit(false));

const countUnread = compileOnce((db, args: { userId: string }) =>
  unreadOf(db, args.userId),
);

interface PageArgs {
  userId: string;
  since: string;
  beforeTime: string;
  beforeId: string;
  read: boolean;
  orRead: boolean;
  limit: number;
}

const pageOf = (db: Db, args: PageArgs, position: number) =>
  alertsOf(db, args.userId)
    .select(sql.lit(position).as('position'))
    .select(unreadOf(db, args.userId).as('unreadCount'))
    .where('alerts.createdAt', '>=', args.since)
    .where(eb =>
      eb(
        eb.refTuple('alerts.createdAt', 'alerts.id'),
        '<',
        eb.tuple(args.beforeTime, args.beforeId),
      ),
    )
    .where(eb =>
      eb('alerts.read', '=', args.read).or('alerts.read', '=', args.orRead),
    )
    .orderBy('alerts.createdAt', 'desc')
    .orderBy('alerts.id', 'desc')
    .limit(args.limit);

// Everyone near a job asks at the same moment, so their pages and counts are one statement.
const findPage = sharedRead(
  (db, requests: PageArgs[]) => {
    const pages = requests
      .map((args, position) =>
        db.selectFrom(pageOf(db, args, position).as('page')).selectAll(),
      )
      .reduce((all, page) => all.unionAll(page));
    return withSubjects(db, pages.as('alerts'))
      .select([
        sql<number>`alerts.position`.as('position'),
        sql<number>`alerts."unreadCount"`.as('unreadCount'),
      ])
      .orderBy('alerts.createdAt', 'desc')
      .orderBy('alerts.id', 'desc');
  },
  (row, _request, position) => row.position === position,
);

const AFTER_ALL = ['~', '~'] as const;

export async function listAlerts(
  db: Db,
  userId: string,
  { limit, cursor, since, unread }: AlertListQuery,
): Promise<AlertPage<Alert>> {
  const [beforeTime, beforeId] = readCursor(cursor, creationKey) ?? AFTER_ALL;
  const rows = await findPage(db, {
    userId,
    since: since ? new Date(since).toISOString() : '',
    beforeTime,
    beforeId,
    read: unread === false,
    orRead: unread !== true,
    limit: limit + 1,
  });
  const page = toPage(rows, limit, row => [row.createdAt, row.alertId]);
  const unreadCount =
    rows[0]?.unreadCount ?? (await countUnread(db, { userId }))[0]?.count ?? 0;
  return { ...page, items: page.items.map(toAlert), unreadCount };
}

const URGENT_SHOWN = 3;

/** High severity first, then what is about the reader's own requests and work, then lesser reports, and last news and withdrawn reports. */
const URGENCY = sql`case when alerts.kind = 'news' then 4 when alerts.kind != 'infestation' then 1
  when jobs.severity = 'high' then 0 when jobs.severity = 'medium' then 2 when jobs.severity = 'low' then 3 else 4 end`;

/** The few unread alerts that matter most. */
export async function listUrgentAlerts(
  db: Db,
  userId: string,
): Promise<AlertPage<Alert>> {
  const unread = alertsOf(db, userId).where('read', '=', false);
  const rows = await withSubjects(db, unread.as('alerts'))
    .select(unreadOf(db, userId).as('unreadCount'))
    .orderBy(URGENCY)
    .orderBy('alerts.createdAt', 'desc')
    .orderBy('alerts.id', 'desc')
    .limit(URGENT_SHOWN)
    .execute();
  return {
    items: rows.map(toAlert),
    nextCursor: null,
    unreadCount: rows[0]?.unreadCount ?? 0,
  };
}

export async function findAlert(
  db: Db,
  userId: string,
  id: string,
): Promise<Alert> {
  return toAlert(
    await withSubjects(
      db,
      alertsOf(db, userId).where('id', '=', id).as('alerts'),
    ).executeTakeFirstOrThrow(() => new Refusal('not_found')),
  );
}

/** Without ids, every alert is marked. */
export async function markRead(
  db: Db,
  userId: string,
  ids?: string[],
): Promise<void> {
  if (ids?.length === 0) return;
  await transact(db, async tx => {
    const unread = tx
      .updateTable('alerts')
      .set({ read: true })
      .where('userId', '=', userId)
      .where('read', '=', false);
    await (ids ? unread.where('id', 'in', ids) : unread).execute();
  });
}
