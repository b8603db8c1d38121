import { JOB_FIELD_NAMES } from '@pestwatch/contract';
import type { Attachment, Job, JobStatus } from '@pestwatch/contract';
import { attachmentsByJob } from './attachmentView';
import type { Db } from '../db/database';
import type { JobRow } from '../db/schema/jobs';
import type { Member } from '../http/access';
import { placeOfKey, pointOfPlace } from '../map/cells';

export const VIEWED_COLUMNS = [
  'id',
  'inspectorId',
  ...JOB_FIELD_NAMES,
  'suburb',
  'status',
  'hiddenReason',
  'version',
  'attachmentCount',
  'publishedAt',
  'createdAt',
  'updatedAt',
  'cell',
] as const;
export type ViewedRow = Pick<JobRow, (typeof VIEWED_COLUMNS)[number]>;

export function toJob(
  row: ViewedRow,
  businessId: string,
  inspectorName: string | null,
  attachments: Attachment[] = [],
): Job {
  const grid =
    row.publishedAt === null || row.cell === null
      ? null
      : pointOfPlace(placeOfKey(row.cell));
  return {
    id: row.id,
    businessId,
    inspectorId: row.inspectorId,
    inspectorName,
    type: row.type,
    species: row.species,
    severity: row.severity,
    jobDate: row.jobDate,
    address: row.address,
    suburb: row.suburb,
    lat: row.lat,
    lng: row.lng,
    gridLat: grid && grid.lat,
    gridLng: grid && grid.lng,
    notes: row.notes,
    details: row.details,
    client: row.client,
    nothingFound: row.nothingFound,
    alsoFound: row.alsoFound,
    otherSpecies: row.otherSpecies,
    treatmentRecord: row.treatmentRecord,
    followUpOf: row.followUpOf,
    status: row.status as JobStatus,
    hiddenReason: row.hiddenReason,
    version: row.version,
    attachments,
    publishedAt: row.publishedAt,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}

async function inspectorNameOf(
  db: Db,
  { inspectorId }: JobRow,
  member: Member,
): Promise<string | null> {
  if (inspectorId === null) return null;
  if (inspectorId === member.userId) return member.name;
  const user = await db
    .selectFrom('users')
    .select('name')
    .where('id', '=', inspectorId)
    .executeTakeFirst();
  return user?.name ?? null;
}

/** The job as its business sees it, with its inspector's name and its files. */
export async function viewJob(
  db: Db,
  row: JobRow,
  member: Member,
): Promise<Job> {
  const name = await inspectorNameOf(db, row, member);
  const attachments = await attachmentsByJob(db, [row]);
  return toJob(row, row.businessId, name, attachments.get(row.id));
}
