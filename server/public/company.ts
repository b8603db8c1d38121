import type { Company, CompanyQuery, Point } from '@pestwatch/contract';
import { sql } from 'kysely';
import { logoUrl } from '../business/view';
import type { Db } from '../db/database';
import { Refusal } from '../http/refusal';
import { inRange, packRanges, rangeTable } from '../map/ranges';
import { centreAt, haversineFrom, haversineWithin, ringRanges } from './ring';

async function countNearby(
  db: Db,
  businessId: string,
  point: Point,
  radiusKm: number,
): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) as count
    from ${rangeTable(packRanges(ringRanges(point, 0, radiusKm)))} cross join jobs
    where status = 'published' and "businessId" = ${businessId} and ${inRange('jobs.cell')}
      and ${haversineFrom(centreAt(point))} <= ${haversineWithin(radiusKm)}`.execute(
    db,
  );
  return rows[0]?.count ?? 0;
}

export async function readCompany(
  db: Db,
  id: string,
  { lat, lng, radiusKm }: CompanyQuery,
): Promise<Company> {
  if ((lat === undefined) !== (lng === undefined)) {
    const missing = lat === undefined ? 'lat' : 'lng';
    throw new Refusal('invalid', {
      fields: { [missing]: 'Give both latitude and longitude, or neither.' },
    });
  }
  const row = await db
    .selectFrom('businesses')
    .select([
      'id',
      'name',
      'licenceNo',
      'phone',
      'serviceRadiusKm',
      'logoId',
      'closedAt',
    ])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) throw new Refusal('not_found');

  const jobsNearby =
    lat === undefined || lng === undefined
      ? null
      : await countNearby(db, id, { lat, lng }, radiusKm);
  return {
    ...row,
    logoUrl: logoUrl(row),
    closed: row.closedAt !== null,
    jobsNearby,
  };
}
