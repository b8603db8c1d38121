import { ALARM_RADII_KM, roughDistanceKm } from '@pestwatch/contract';
import type {
  Alert,
  AlertListQuery,
  AlertPage,
  PublicJob,
} from '@pestwatch/contract';
import { sql } from 'kysely';
import type { AliasedExpression } from 'kysely';
import { compileOnce } from '../db/compileOnce';
import type { Db } from '../db/database';
import { sharedRead } from '../db/sharedRead';
import { creationKey, readCursor, toPage } from '../http/paging';
import { Refusal } from '../http/refusal';
import { PUBLIC_JOB_COLUMNS, toPublicJob } from '../public/publicJob';
import type { PublicJobRow } from '../public/publicJob';

const alertsOf = (db: Db, userId: string) =>
  db.selectFrom('alerts').selectAll().where('userId', '=', userId);

type StoredAlert = Awaited<
  ReturnType<ReturnType<typeof alertsOf>['executeTakeFirstOrThrow']>
>;

/** Only a published job joins, so a withdrawn alert has nothing of its job to leak. */
const withSubjects = (
  db: Db,
  alerts: AliasedExpression<StoredAlert, 'alerts'>,
) =>
  db
    .selectFrom(alerts)
    .leftJoin('properties', 'properties.id', 'alerts.propertyId')
    .leftJoin('jobs', join =>
      join
        .onRef('jobs.id', '=', 'alerts.jobId')
        .on('jobs.status', '=', sql.lit('published')),
    )
    .leftJoin('businesses', 'businesses.id', 'jobs.businessId')
    .leftJoin('articles', 'articles.id', 'alerts.articleId')
    .select(PUBLIC_JOB_COLUMNS)
    .select([
      'alerts.id as alertId',
      'alerts.userId',
      'alerts.kind',
      'alerts.read',
      'alerts.createdAt',
      'alerts.jobId',
      'alerts.propertyId',
      'alerts.requestId',
      'alerts.request',
      'alerts.articleId',
      'articles.title as articleTitle',
      'properties.label as propertyLabel',
      'properties.lat as propertyLat',
      'properties.lng as propertyLng',
    ]);

type AlertRow = Awaited<
  ReturnType<ReturnType<typeof withSubjects>['executeTakeFirstOrThrow']>
>;

/** The widest alarm, and the way from a job to its grid point. */
const FARTHEST_ALERT_KM = Math.max(...ALARM_RADII_KM) + 0.5;

/** A greater distance means that the property or the job has been moved since the alarm rang. */
function distanceTo(job: PublicJob, row: AlertRow): number | null {
  const { propertyLat: lat, propertyLng: lng } = row;
  if (lat === null || lng === null) return null;
  const km = roughDistanceKm(
    { lat, lng },
    { lat: job.gridLat, lng: job.gridLng },
  );
  return km <= FARTHEST_ALERT_KM ? km : null;
}

function toAlert(row: AlertRow): Alert {
  const job = row.id === null ? null : toPublicJob(row as PublicJobRow);
  return {
    id: row.alertId,
    userId: row.userId,
    kind: row.kind,
    read: row.read,
    withdrawn: row.kind === 'infestation' && !job,
    createdAt: row.createdAt,
    jobId: row.jobId,
    job,
    propertyId: row.propertyId,
    propertyLabel: row.propertyLabel,
    distanceKm: job && distanceTo(job, row),
    requestId: row.requestId,
    request: row.request,
    articleId: row.articleId,
    articleTitle: row.articleTitle,
  };
}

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
): Promise<AlertPage> {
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
  const unread = db
    .updateTable('alerts')
    .set({ read: true })
    .where('userId', '=', userId)
    .where('read', '=', false);
  await (ids ? unread.where('id', 'in', ids) : unread).execute();
}
