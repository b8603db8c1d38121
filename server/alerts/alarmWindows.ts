import {
  ALARM_RADII_KM,
  EARTH_RADIUS_KM,
  RADIANS,
  type Point,
} from '@pestwatch/contract';
import { haversine } from '../map/haversine';

/** One range of the index on (radius, latitude band, longitude). */
export interface AlarmWindow {
  radiusKm: number;
  latBand: number;
  west: number;
  east: number;
}

/** The farthest that a point of a cell lies from its grid point, which is at the equator. */
export const CELL_REACH_KM = 0.3932;

/** A metre, so that rounding never cuts off an alarm that the exact test would accept. */
const PADDING_KM = 0.001;

/** About half the radius, so that four or five bands follow the outline of any alarm's circle. */
const bandDegrees = (radiusKm: number): number => radiusKm / 200;

export function latBandOf(lat: number, radiusKm: number): number {
  return Math.floor(lat / bandDegrees(radiusKm));
}

/** Windows that hold every alarm that reaches any of the cell around this grid point, and do not overlap. */
export function alarmWindows(point: Point): AlarmWindow[] {
  return ALARM_RADII_KM.flatMap(radiusKm => {
    const reach = (radiusKm + CELL_REACH_KM + PADDING_KM) / EARTH_RADIUS_KM;
    const height = bandDegrees(radiusKm);
    const first = latBandOf(
      Math.max(-90, point.lat - reach / RADIANS),
      radiusKm,
    );
    const last = latBandOf(Math.min(90, point.lat + reach / RADIANS), radiusKm);

    const windows: AlarmWindow[] = [];
    for (let latBand = first; latBand <= last; latBand++) {
      const south = latBand * height;
      const spread = longitudeReach(point.lat, south, south + height, reach);
      for (const [west, east] of wrapped(point.lng, spread)) {
        windows.push({ radiusKm, latBand, west, east });
      }
    }
    return windows;
  });
}

/**
 * The haversine formula solved for longitude, with the band's most generous latitude in each term.
 * Beside a pole it has no solution, because every longitude is in reach.
 */
function longitudeReach(
  lat: number,
  south: number,
  north: number,
  reach: number,
): number {
  const gap = Math.max(0, south - lat, lat - north);
  const polemost = Math.min(90, Math.max(Math.abs(south), Math.abs(north)));
  const share =
    Math.max(0, haversine(reach) - haversine(gap * RADIANS)) /
    (Math.cos(lat * RADIANS) * Math.cos(polemost * RADIANS));
  return share < 1 ? (2 * Math.asin(Math.sqrt(share))) / RADIANS : 180;
}

function wrapped(lng: number, spread: number): [west: number, east: number][] {
  const [west, east] = [lng - spread, lng + spread];
  if (spread >= 180) return [[-180, 180]];
  if (west <= -180) {
    return [
      [-180, east],
      [west + 360, 180],
    ];
  }
  if (east >= 180) {
    return [
      [west, 180],
      [-180, east - 360],
    ];
  }
  return [[west, east]];
}
