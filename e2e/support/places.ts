import { EARTH_RADIUS_KM, type Point } from '@pestwatch/contract';

/** In Paddington, Brisbane. */
export const HOME: Point = { lat: -27.4611, lng: 153.0017 };

export function kmNorth({ lat, lng }: Point, km: number): Point {
  return { lat: lat + (km / EARTH_RADIUS_KM) * (180 / Math.PI), lng };
}
