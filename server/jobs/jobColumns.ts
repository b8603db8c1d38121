import { dayIn, indexedWords, type JobFields } from '@pestwatch/contract';
import type { Insertable } from 'kysely';
import type { JobRow, JobTable } from '../db/schema/jobs';
import type { Member } from '../http/access';
import {
  datedCellOf,
  dateBucketOf,
  keyOfPlace,
  mapKeyOf,
  placeOfPoint,
} from '../map/cells';
import { suburbOf } from '../places/suburbOf';

export function suburbFor({ address, lat, lng }: JobFields): string | null {
  return lat === null || lng === null ? null : suburbOf(address, { lat, lng });
}

/** The row with its index keys brought in line with its fields and status. */
export function withKeys(job: JobRow): JobRow {
  const { lat, lng, jobDate } = job;
  const listDate = jobDate ?? job.listDate;
  if (job.status === 'draft' || lat === null || lng === null)
    return { ...job, listDate, cell: null, eraCell: null, mapKey: null };
  const place = placeOfPoint({ lat, lng });
  const cell = keyOfPlace(place);
  const eraCell = datedCellOf(dateBucketOf(Date.parse(listDate)), cell);
  return { ...job, listDate, cell, eraCell, mapKey: mapKeyOf(place) };
}

interface Origin extends Pick<
  JobRow,
  'id' | 'businessId' | 'inspectorId' | 'suburb' | 'createdAt'
> {
  today: string;
}

export function newDraft(origin: Origin, fields: JobFields): JobRow {
  return {
    id: origin.id,
    businessId: origin.businessId,
    inspectorId: origin.inspectorId,
    ...fields,
    suburb: origin.suburb,
    status: 'draft',
    hiddenReason: null,
    hiddenAt: null,
    version: 1,
    attachmentCount: 0,
    publishedAt: null,
    createdAt: origin.createdAt,
    updatedAt: origin.createdAt,
    listDate: fields.jobDate ?? origin.today,
    cell: null,
    eraCell: null,
    mapKey: null,
  };
}

/** A draft that this member starts now. */
export function draftBy(
  member: Member,
  id: string,
  fields: JobFields,
  now: Date,
): JobRow {
  return newDraft(
    {
      id,
      businessId: member.businessId,
      inspectorId: member.userId,
      suburb: suburbFor(fields),
      createdAt: now.toISOString(),
      today: dayIn(member.timeZone, now),
    },
    fields,
  );
}

export function toColumns(job: JobRow): Insertable<JobTable> {
  return {
    ...job,
    details: JSON.stringify(job.details),
    alsoFound: JSON.stringify(job.alsoFound),
    treatmentRecord: JSON.stringify(job.treatmentRecord),
    searchWords: indexedWords(job),
  };
}
