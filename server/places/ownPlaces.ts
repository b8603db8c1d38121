import { distanceKm, type Point } from '@pestwatch/contract';
import type { Db } from '../db/database';
import type { Caller } from '../http/access';

/** The centre of the caller's business, then their properties from the oldest on. */
export async function ownPlaces(
  db: Db,
  { userId, member }: Caller,
): Promise<Point[]> {
  const centre = member
    ? await db
        .selectFrom('businesses')
        .select(['centerLat as lat', 'centerLng as lng'])
        .where('id', '=', member.businessId)
        .execute()
    : [];
  const properties = await db
    .selectFrom('properties')
    .select(['lat', 'lng'])
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
  return [...centre, ...properties];
}

/** The distance to the nearest of the places, or 0 when there are none. */
export const kmFromNearest = (places: Point[], point: Point): number =>
  places.length === 0
    ? 0
    : Math.min(...places.map(place => distanceKm(place, point)));
