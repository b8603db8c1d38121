import type { AlertListQuery, AlertPage, Alert } from '@pestwatch/contract';
import { sql } from 'kysely';
import { compileOnce } from '../db/compileOnce';
import type { Db } from '../db/database';
import { sharedRead } from '../db/sharedRead';
import { creationKey, readCursor, toPage } from '../http/paging';
import { Refusal } from '../http/refusal';
import { toAlert, withSubjects } from './alertView';
import { findNewsAlert, listNewsAlerts, unreadNewsOf } from './newsAlerts';
import type { PageArgs } from './newsAlerts';

const alertsOf = (db: Db, userId: string) =>
  db.selectFrom('alerts').selectAll().where('userId', '=', userId);

interface UnreadCounts {
  unreadOwn: number;
  unreadNews: number;
}

const unreadCountsOf = (db: Db, userId: string) => {
  const count = db.fn.countAll().as('count');
  const own = db
    .selectFrom('alerts')
    .select(count)
    .where('userId', '=', userId)
    .where('read', '=', sql.lit(false));
  return [
    sql<number>`${own}`.as('unreadOwn'),
    sql<number>`${unreadNewsOf(db, userId).select(count)}`.as('unreadNews'),
  ];
};

const findUnreadCounts = compileOnce((db, args: { userId: string }) =>
  db.selectNoFrom(unreadCountsOf(db, args.userId)),
);

const countUnread = async (db: Db, userId: string): Promise<UnreadCounts> =>
  (await findUnreadCounts(db, { userId }))[0]!;

const pageOf = (db: Db, args: PageArgs, position: number) =>
  alertsOf(db, args.userId)
    .select(sql.lit(position).as('position'))
    .select(unreadCountsOf(db, args.userId))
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
        sql<number>`alerts."unreadOwn"`.as('unreadOwn'),
        sql<number>`alerts."unreadNews"`.as('unreadNews'),
      ])
      .orderBy('alerts.createdAt', 'desc')
      .orderBy('alerts.id', 'desc');
  },
  (row, _request, position) => row.position === position,
);

const AFTER_ALL = ['~', '~'] as const;

const newestFirst = (a: Alert, b: Alert): number =>
  a.createdAt + a.id < b.createdAt + b.id ? 1 : -1;

function pageArgs(
  userId: string,
  { limit, cursor, since, unread }: AlertListQuery,
): PageArgs {
  const [beforeTime, beforeId] = readCursor(cursor, creationKey) ?? AFTER_ALL;
  return {
    userId,
    since: since ? new Date(since).toISOString() : '',
    beforeTime,
    beforeId,
    read: unread === false,
    orRead: unread !== true,
    limit: limit + 1,
  };
}

export async function listAlerts(
  db: Db,
  userId: string,
  query: AlertListQuery,
): Promise<AlertPage<Alert>> {
  const args = pageArgs(userId, query);
  const rows = await findPage(db, args);
  const { unreadOwn, unreadNews } = rows[0] ?? (await countUnread(db, userId));
  // An app's poll asks for unread alerts, and so usually needs no statement of its own.
  const news =
    query.unread && unreadNews === 0 ? [] : await listNewsAlerts(db, args);
  const alerts = [...rows.map(toAlert), ...news].sort(newestFirst);
  return {
    ...toPage(alerts, query.limit, alert => [alert.createdAt, alert.id]),
    unreadCount: unreadOwn + unreadNews,
  };
}

const URGENT_SHOWN = 3;
/** Only the newest so many unread alerts are ranked, which bounds the work. */
const URGENT_AMONG = 1000;

/** High severity first, then the reader's own requests and work, then lesser reports, and last withdrawn ones and news. */
const URGENCY = sql`case when alerts.kind = 'news' then 5 when alerts.kind != 'infestation' then 1
  when jobs.severity = 'high' then 0 when jobs.severity = 'medium' then 2 when jobs.severity = 'low' then 3 else 4 end`;

/** The few unread alerts that matter most. */
export async function listUrgentAlerts(
  db: Db,
  userId: string,
): Promise<AlertPage<Alert>> {
  const unread = alertsOf(db, userId)
    .where('read', '=', false)
    .orderBy('createdAt', 'desc')
    .limit(URGENT_AMONG);
  const rows = await withSubjects(db, unread.as('alerts'))
    .orderBy(URGENCY)
    .orderBy('alerts.createdAt', 'desc')
    .orderBy('alerts.id', 'desc')
    .limit(URGENT_SHOWN)
    .execute();
  const news = await listNewsAlerts(
    db,
    pageArgs(userId, { unread: true, limit: URGENT_SHOWN }),
  );
  const { unreadOwn, unreadNews } = await countUnread(db, userId);
  return {
    items: [...rows.map(toAlert), ...news].slice(0, URGENT_SHOWN),
    nextCursor: null,
    unreadCount: unreadOwn + unreadNews,
  };
}

export async function findAlert(
  db: Db,
  userId: string,
  id: string,
): Promise<Alert> {
  const own = alertsOf(db, userId).where('id', '=', id);
  const row = await withSubjects(db, own.as('alerts')).executeTakeFirst();
  const alert = row ? toAlert(row) : await findNewsAlert(db, userId, id);
  if (!alert) throw new Refusal('not_found');
  return alert;
}
