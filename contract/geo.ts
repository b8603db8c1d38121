export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371.0088;
export const CELLS_PER_DEGREE = 200;

export const RADIANS = Math.PI / 180;
const UNITS_PER_DEGREE = 1e9;
const UNITS_PER_CELL = UNITS_PER_DEGREE / CELLS_PER_DEGREE;

/** Rounds in integers, because 153.0225 / 0.005 falls just short of a half in floating point. */
export function cellIndex(degrees: number): number {
  const units = Math.round(Math.abs(degrees) * UNITS_PER_DEGREE);
  const cells = Math.floor((units + UNITS_PER_CELL / 2) / UNITS_PER_CELL);
  return degrees < 0 && cells > 0 ? -cells : cells;
}

/** The only point of a job that the public learns. */
export function gridPoint({ lat, lng }: Point): Point {
  const gridLng = cellIndex(lng) / CELLS_PER_DEGREE;
  return {
    lat: cellIndex(lat) / CELLS_PER_DEGREE,
    lng: gridLng === 180 ? -180 : gridLng,
  };
}

export function distanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function withinKm(from: Point, to: Point, radiusKm: number): boolean {
  return distanceKm(from, to) <= radiusKm;
}

/** To the half kilometre and never zero, since a cell is about that wide. */
export function roughDistanceKm(from: Point, cell: Point): number {
  return Math.max(0.5, Math.round(distanceKm(from, cell) * 2) / 2);
}
