import type { PublicJob } from '@pestwatch/contract';
import type { Db } from '../db/database';
import type { JobRow } from '../db/schema/jobs';
import { Refusal } from '../http/refusal';
import { placeOfKey, pointOfPlace } from '../map/cells';

/** The only columns that a public answer is made from. Join `businesses` for the last two. */
export const PUBLIC_JOB_COLUMNS = [
  'jobs.id',
  'jobs.type',
  'jobs.species',
  'jobs.severity',
  'jobs.jobDate',
  'jobs.cell',
  'jobs.suburb',
  'jobs.businessId',
  'businesses.name as companyName',
  'businesses.closedAt as companyClosedAt',
] as const;

export interface PublicJobRow extends Pick<
  JobRow,
  | 'id'
  | 'type'
  | 'species'
  | 'severity'
  | 'jobDate'
  | 'cell'
  | 'suburb'
  | 'businessId'
> {
  companyName: string;
  companyClosedAt?: string | null;
}

type CompleteRow = {
  [Column in keyof PublicJobRow]: NonNullable<PublicJobRow[Column]>;
};

/** Only for a job that is complete enough to publish, in which none of the job's columns is null. */
export function toPublicJob(publicRow: PublicJobRow): PublicJob {
  const row = publicRow as CompleteRow;
  const grid = pointOfPlace(placeOfKey(row.cell));
  return {
    id: row.id,
    type: row.type,
    species: row.species,
    severity: row.severity,
    jobDate: row.jobDate,
    gridLat: grid.lat,
    gridLng: grid.lng,
    suburb: row.suburb,
    company: {
      id: row.businessId,
      name: row.companyName,
      closed: Boolean(row.companyClosedAt),
    },
  };
}

export async function readPublicJob(db: Db, id: string): Promise<PublicJob> {
  const row = await db
    .selectFrom('jobs')
    .innerJoin('businesses', 'businesses.id', 'jobs.businessId')
    .select(PUBLIC_JOB_COLUMNS)
    .where('jobs.id', '=', id)
    .where('jobs.status', '=', 'published')
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return toPublicJob(row);
}
