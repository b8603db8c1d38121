import { EARTH_RADIUS_KM } from '@pestwatch/contract';

/** Covers rounding differences between JavaScript and the database: a tenth of a millimetre. */
const ROUNDING_KM = 1e-7;

export const haversine = (radians: number): number =>
  Math.sin(radians / 2) ** 2;

/** The haversine of a distance. It orders as the distance does, and costs the database less. */
export function haversineOfKm(km: number): number {
  return haversine(km / EARTH_RADIUS_KM);
}

export function kmOfHaversine(value: number): number {
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.max(0, value)));
}

/** The greatest haversine inside a radius, which is inclusive. */
export function haversineWithin(radiusKm: number): number {
  return haversineOfKm(radiusKm + ROUNDING_KM);
}
