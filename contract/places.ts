import { z } from 'zod';
import {
  latitude,
  longitude,
  pageQuery,
  queryNumber,
  requiredText,
} from './fields';
import type { Point } from './geo';
import { LIMITS } from './limits';

/** Equal matches come nearest first: to `lat` and `lng`, or else to the caller's business and properties. */
export const geocodeQuery = pageQuery.extend({
  q: requiredText(LIMITS.addressChars, 'Type an address or suburb.'),
  lat: queryNumber(latitude).optional(),
  lng: queryNumber(longitude).optional(),
});

export const reverseGeocodeQuery = z.object({
  lat: queryNumber(latitude),
  lng: queryNumber(longitude),
});

export const place = z.object({
  label: z.string(),
  /** The label, after the typed street when only the suburb is known. */
  address: z.string(),
  suburb: z.string(),
  lat: z.number(),
  lng: z.number(),
  precision: z.enum(['address', 'street', 'suburb']),
});
export type Place = z.infer<typeof place>;

export const MAX_TILE_ZOOM = 15;

const tileMessage = 'There is no tile with that number.';
const tileNumber = (max: number): z.ZodType<number> =>
  queryNumber(
    z
      .number(tileMessage)
      .int(tileMessage)
      .min(0, tileMessage)
      .max(max, tileMessage),
  );

export const tileParams = z
  .object({
    z: tileNumber(MAX_TILE_ZOOM),
    x: tileNumber(2 ** MAX_TILE_ZOOM),
    y: tileNumber(2 ** MAX_TILE_ZOOM),
  })
  .refine(tile => Math.max(tile.x, tile.y) < 2 ** tile.z, tileMessage);
export type TileAddress = z.infer<typeof tileParams>;

const box = z.object({
  west: z.number(),
  south: z.number(),
  east: z.number(),
  north: z.number(),
});

export const tileInfo = z.object({
  /** Changes when the tiles do, so that a device knows its copies are old. */
  version: z.string(),
  /** Closer views enlarge the tiles of this zoom. */
  maxZoom: z.number(),
  attribution: z.string(),
  /** Where the map has streets. Elsewhere it has coasts and suburb names only. */
  streetAreas: z.array(box),
  /** The first of `streetAreas`. */
  streets: box.nullable(),
});
export type TileInfo = z.infer<typeof tileInfo>;

export function hasStreets(
  // An answer that a phone cached before there were regions has only `streets`.
  { streets, streetAreas = streets ? [streets] : [] }: TileInfo,
  { lat, lng }: Point,
): boolean {
  return streetAreas.some(
    ({ west, south, east, north }) =>
      lat >= south && lat <= north && lng >= west && lng <= east,
  );
}

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const ANGLE = String.raw`([-+]?)(${NUMBER})(?: ?°(?: ?(${NUMBER}) ?['′’](?: ?(${NUMBER}) ?["″”])?)?)?(?: ?([NSEW]))?`;
const TWO_ANGLES = new RegExp(`^\\(?${ANGLE}(?: ?[,;] ?| )${ANGLE}\\)?$`, 'i');
// A map link's dropped pin comes before the middle of its view.
const LINKS = [
  /^https?:.*!3d(-?[\d.]+)!4d(-?[\d.]+)/i,
  /^(?:geo:|https?:.*?[@=])(-?\d+\.\d+)(?:,|%2C)(-?\d+\.\d+)/i,
];

function degreesOf(parts: (string | undefined)[]): number {
  const [sign, degrees, minutes = 0, seconds = 0, side = ''] = parts;
  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return sign === '-' || /[SW]/i.test(side) ? -size : size;
}

/** Reads coordinates as map and compass apps copy them: decimal points or commas, degrees and minutes, or a link. */
export function parseCoordinates(typed: string): Point | null {
  const text = typed.trim().replace(/\s+/g, ' ').replace(/[−–]/g, '-');
  const link = LINKS.map(pattern => pattern.exec(text)).find(Boolean);
  const pair = link
    ? `${link[1]},${link[2]}`
    : text.replace(/(\d),(\d{4,})(?![\d.])/g, '$1.$2');
  const parts = TWO_ANGLES.exec(pair);
  // Two bare whole numbers are more likely a unit and a house.
  if (!parts || !/[.°]|^-/.test(pair)) return null;
  const first = degreesOf(parts.slice(1, 6));
  const second = degreesOf(parts.slice(6));
  const longitudeFirst = /[EW]/i.test(parts[5] ?? '') || Math.abs(first) > 90;
  const [lat, lng] = longitudeFirst ? [second, first] : [first, second];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export const formatCoordinates = ({ lat, lng }: Point): string =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
