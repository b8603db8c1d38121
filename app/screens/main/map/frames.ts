import {
  distanceKm,
  EARTH_RADIUS_KM,
  RADIANS,
  type MapBounds,
  type Point,
} from '@pestwatch/contract';

/** A square that the map shows whole. */
export interface Frame {
  centre: Point;
  spanKm: number;
}

export const NEIGHBOURHOOD_KM = 6;
/** Keeps the outermost pins clear of the edges and the legend. */
const MARGIN = 1.3;
/** Jobs that take less of the view's width than this would be drawn as one or two groups. */
const LEAST_SHARE = 1 / 4;
const SAME_SPOT_KM = 0.3;

export function boundsOf({ centre: { lat, lng }, spanKm }: Frame): MapBounds {
  const tall = spanKm / 2 / EARTH_RADIUS_KM / RADIANS;
  const wide = tall / Math.cos(lat * RADIANS);
  return {
    west: Math.max(-180, lng - wide),
    south: Math.max(-90, lat - tall),
    east: Math.min(180, lng + wide),
    north: Math.min(90, lat + tall),
  };
}

function frameAround(points: Point[]): Frame {
  const lats = points.map(point => point.lat);
  const lngs = points.map(point => point.lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const spanKm = Math.max(
    distanceKm({ ...centre, lat: south }, { ...centre, lat: north }),
    distanceKm({ ...centre, lng: west }, { ...centre, lng: east }),
  );
  return { centre, spanKm };
}

/** The whole service area, widened to take in the jobs outside it. */
export function wholeFrame({ centre, spanKm }: Frame, jobs: Point[]): Frame {
  const reachKm = Math.max(0, ...jobs.map(job => distanceKm(centre, job)));
  return { centre, spanKm: Math.max(spanKm, reachKm * 2 * MARGIN) };
}

/** The whole frame, unless the jobs are all in one town, where it would show them as one bubble. */
export function openingFrame(area: Frame, jobs: Point[]): Frame {
  const whole = wholeFrame(area, jobs);
  if (jobs.length === 0) return whole;
  const { centre, spanKm } = frameAround(jobs);
  const isOneTown =
    spanKm > SAME_SPOT_KM && spanKm < whole.spanKm * LEAST_SHARE;
  return isOneTown
    ? { centre, spanKm: Math.max(spanKm * MARGIN, NEIGHBOURHOOD_KM / 2) }
    : whole;
}
