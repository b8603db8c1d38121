import {
  EARTH_RADIUS_KM,
  type MapBounds,
  parseCoordinates,
  type Point,
  RADIANS,
} from '@pestwatch/contract';
import { OperatorError } from '../operatorError';
import { gazetteer, labelOf } from '../places/gazetteer';
import { matchSuburbs, rankSuburbs } from '../places/matchSuburbs';
import { CITY } from '../places/qualifiers';
import { wordsOf } from '../places/words';
import type { Basemap } from './basemap';

export interface RegionArea extends MapBounds {
  name: string;
}

const MAX_NAMED = 4;

/** Refuses to guess, since the wrong town would be a long download. A city wins over smaller places of its name. */
function findPlace(text: string): Point & { name: string } {
  const point = parseCoordinates(text);
  if (point) return { ...point, name: labelOf(gazetteer().nearest(point)) };

  const matches = rankSuburbs(matchSuburbs(wordsOf(text), []), []);
  const [best, second] = matches;
  if (!best) {
    throw new OperatorError(
      `No suburb or town is called "${text}". Give its coordinates, or use --bbox.`,
    );
  }
  const { locality, kind, fit } = best;
  const isSure =
    (kind === 'name' || kind === 'alias') &&
    (locality.population >= CITY.population ||
      second?.fit !== fit ||
      second.locality.region.country !== locality.region.country);
  if (!isSure) {
    const names = matches
      .slice(0, MAX_NAMED)
      .map(match => `"${labelOf(match.locality)}"`);
    throw new OperatorError(
      `Say which place "${text}" means: ${names.join(' or ')}.`,
    );
  }
  return { lat: locality.lat, lng: locality.lng, name: labelOf(locality) };
}

/** The square that reaches `km` from a named place in each direction. */
export function areaAround(place: string, km: number): RegionArea {
  const { name, lat, lng } = findPlace(place);
  const tall = km / EARTH_RADIUS_KM / RADIANS;
  const wide = tall / Math.cos(lat * RADIANS);
  return {
    name,
    west: lng - wide,
    south: lat - tall,
    east: lng + wide,
    north: lat + tall,
  };
}

/** Named after the suburb in its middle. */
export function areaOfBox(box: MapBounds): RegionArea {
  if (box.west >= box.east || box.south >= box.north) {
    throw new OperatorError(
      '--bbox: give west,south,east,north. An area that crosses 180° is two regions.',
    );
  }
  const middle = {
    lat: (box.south + box.north) / 2,
    lng: (box.west + box.east) / 2,
  };
  return { ...box, name: labelOf(gazetteer().nearest(middle)) };
}

/** The part of the area that the basemap covers. */
export function coveredPart(area: RegionArea, basemap: Basemap): RegionArea {
  const { west, south, east, north } = basemap.bounds;
  const part = {
    name: area.name,
    west: Math.max(area.west, west),
    south: Math.max(area.south, south),
    east: Math.min(area.east, east),
    north: Math.min(area.north, north),
  };
  if (part.west >= part.east || part.south >= part.north) {
    throw new OperatorError(
      `${basemap.name} does not cover ${area.name}. It covers ${[west, south, east, north].join()}.`,
    );
  }
  return part;
}
