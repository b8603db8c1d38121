import { ALARM_RADII_KM, roughDistanceKm } from '@pestwatch/contract';
import type { Alert, AlertReply, PublicJob } from '@pestwatch/contract';
import { sql } from 'kysely';
import type { AliasedExpression, InferResult, Selectable } from 'kysely';
import type { Db } from '../db/database';
import type { AlertTable } from '../db/schema/alerts';
import { PUBLIC_JOB_COLUMNS, toPublicJob } from '../public/publicJob';
import type { PublicJobRow } from '../public/publicJob';

/** Joins what each alert is about. Only a published job joins, so a withdrawn alert has nothing of its job to leak. */
export const withSubjects = (
  db: Db,
  alerts: AliasedExpression<Selectable<AlertTable>, 'alerts'>,
  // eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Kysely infers the joined row.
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
    .leftJoin('alertedJobs', 'alertedJobs.jobId', 'jobs.id')
    .leftJoin('inspectionRequests', 'inspectionRequests.id', 'alerts.requestId')
    .leftJoin('users', 'users.id', 'alerts.memberId')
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
      'alerts.membership',
      'alerts.moderation',
      'alerts.articleId',
      'properties.label as propertyLabel',
      'properties.lat as propertyLat',
      'properties.lng as propertyLng',
      'alertedJobs.type as alertedType',
      'alertedJobs.species as alertedSpecies',
      'alertedJobs.cell as alertedCell',
      'inspectionRequests.status as currentStatus',
      'users.name as memberName',
      'articles.title as articleTitle',
    ]);

type AlertRow = InferResult<ReturnType<typeof withSubjects>>[number];

/** The widest alarm, plus the most that a job lies from its grid point. */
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

/** A move within the cell is not public, so it is no correction. */
const wasCorrected = (row: AlertRow): boolean =>
  row.alertedCell !== null &&
  (row.alertedCell !== row.cell ||
    row.alertedType !== row.type ||
    row.alertedSpecies !== row.species);

/** Each kind is stored with its own columns filled, which is why they are asserted here. */
export function toAlert(row: AlertRow): Alert {
  const { alertId: id, userId, kind, read, createdAt } = row;
  const common = { id, userId, read, createdAt, withdrawn: false };
  switch (kind) {
    case 'infestation': {
      const job = row.id === null ? null : toPublicJob(row as PublicJobRow);
      return {
        ...common,
        kind,
        withdrawn: !job,
        jobId: row.jobId!,
        job,
        propertyId: row.propertyId!,
        propertyLabel: row.propertyLabel!,
        distanceKm: job && distanceTo(job, row),
        corrected: wasCorrected(row),
      };
    }
    case 'request': {
      const request = { ...row.request!, currentStatus: row.currentStatus };
      return { ...common, kind, requestId: row.requestId, request };
    }
    case 'membership': {
      const membership = { ...row.membership!, memberName: row.memberName };
      return { ...common, kind, membership };
    }
    case 'moderation':
      return {
        ...common,
        kind,
        jobId: row.jobId!,
        moderation: row.moderation!,
      };
    case 'news':
      return {
        ...common,
        kind,
        withdrawn: row.articleTitle === null,
        articleId: row.articleId!,
        articleTitle: row.articleTitle,
      };
  }
}

export const toReply = (alert: Alert): AlertReply => ({
  jobId: null,
  job: null,
  propertyId: null,
  propertyLabel: null,
  distanceKm: null,
  requestId: null,
  request: null,
  articleId: null,
  articleTitle: null,
  ...alert,
});
