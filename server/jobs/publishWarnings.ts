import { distanceKm, gridPoint } from '@pestwatch/contract';
import type { Point, PublishWarnings } from '@pestwatch/contract';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import type { JobRow } from '../db/schema/jobs';
import { gazetteer } from '../places/gazetteer';

const TOWN_PEOPLE_PER_KM2 = 1000;
const PLACES_CHECKED = 50;

/** The gazetteer has no boundaries, so each town is taken as a circle that holds its people at a suburb's density. */
function isRural(cell: Point): boolean {
  return gazetteer()
    .around(cell, PLACES_CHECKED)
    .every(
      town =>
        distanceKm(cell, town) >
        Math.sqrt(town.population / TOWN_PEOPLE_PER_KM2 / Math.PI),
    );
}

/** The visit before may have been private, so any published job with the same pin counts too. */
async function lastAlertedAt(db: Db, job: JobRow): Promise<string | null> {
  if (job.followUpOf === null) return null;
  const { latest } = await db
    .selectFrom('jobs')
    .select(eb => eb.fn.max('publishedAt').as('latest'))
    .where('businessId', '=', job.businessId)
    .where('cell', '=', job.cell)
    .where('status', '=', sql.lit('published'))
    .where(eb =>
      eb('id', '=', job.followUpOf).or(eb.and({ lat: job.lat, lng: job.lng })),
    )
    .executeTakeFirstOrThrow();
  return latest;
}

export async function publishWarnings(
  db: Db,
  job: JobRow,
): Promise<PublishWarnings> {
  return {
    rural: isRural(gridPoint(job as Point)),
    alertedAt: await lastAlertedAt(db, job),
  };
}
