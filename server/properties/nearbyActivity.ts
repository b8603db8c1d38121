import { CATALOGUE, NEARBY, nearbyRadiusKm } from '@pestwatch/contract';
import type { PublicJob } from '@pestwatch/contract';
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import { Refusal } from '../http/refusal';
import { packRanges, selectInRanges } from '../map/ranges';
import { PUBLIC_JOB_COLUMNS, toPublicJob } from '../public/publicJob';
import { ringRanges } from '../public/ring';
import type { Services } from '../services';
import { CELL_REACH_KM } from '../alerts/alarmWindows';

/** The latest public jobs in every cell that the property's alarm can reach. Only their cells place them. */
export async function listNearbyActivity(
  { db, clock }: Services,
  userId: string,
  propertyId: string,
): Promise<PublicJob[]> {
  const property = await db
    .selectFrom('properties')
    .select(['lat', 'lng', 'radiusKm'])
    .where('id', '=', propertyId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  const reachKm = nearbyRadiusKm(property) + CELL_REACH_KM;
  const since = subDays(clock(), NEARBY.days).toISOString().slice(0, 10);
  const types = CATALOGUE.types.map(type => sql.lit(type.id));

  const nearby = selectInRanges(db, {
    ranges: packRanges(ringRanges(property, 0, reachKm)),
    table: 'jobs',
    key: 'cell',
    select: sql`jobs.id, "jobDate"`,
    where: sql`status = 'published' and "jobDate" >= ${since} and jobs.type in (${sql.join(types)})`,
  });
  const latest = sql<string>`(select id from (${nearby}) as nearby
    order by "jobDate" desc, id desc limit ${sql.lit(NEARBY.jobs)})`;
  const rows = await db
    .selectFrom('jobs')
    .innerJoin('businesses', 'businesses.id', 'jobs.businessId')
    .select(PUBLIC_JOB_COLUMNS)
    .where('jobs.id', 'in', latest)
    .orderBy('jobs.jobDate', 'desc')
    .orderBy('jobs.id', 'desc')
    .execute();
  return rows.map(toPublicJob);
}
