import type { Company, CompanyQuery, Point } from '@pestwatch/contract';
import { sql } from 'kysely';
import { logoUrl } from '../business/view';
import type { Db } from '../db/database';
import { Refusal } from '../http/refusal';
import { packRanges, selectInRanges } from '../map/ranges';
import { haversineWithin } from '../map/haversine';
import { centreAt, haversineFrom, ringRanges } from './ring';

async function countNearby(
  db: Db,
  businessId: string,
  point: Point,
  radiusKm: number,
): Promise<number> {
  const nearby = selectInRanges(db, {
    ranges: packRanges(ringRanges(point, 0, radiusKm)),
    table: 'jobs',
    key: 'cell',
    select: sql`cell`,
    where: sql`status = 'published' and "businessId" = ${businessId}
      and ${haversineFrom(centreAt(point))} <= ${haversineWithin(radiusKm)}`,
  });
  const { rows } = await sql<{
    count: number;
  }>`select count(*) as count from (${nearby}) as nearby`.execute(db);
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
