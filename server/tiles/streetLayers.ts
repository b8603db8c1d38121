import { gunzipSync } from 'node:zlib';
import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import {
  EARTH_RADIUS_KM,
  type Point,
  RADIANS,
  type TileAddress,
} from '@pestwatch/contract';
import Pbf from 'pbf';
import { lngLatOf, tilePositionOf } from './mercator';

/** Metres east and south of a tile's north-west corner. */
export interface Offset {
  x: number;
  y: number;
}

export interface Road {
  name: string;
  /** A path, a lane or a motorway, which few houses are numbered on. */
  isUnlikelyAddress: boolean;
  segments: [Offset, Offset][];
}

/** The named roads and the house numbers in one tile of a Protomaps basemap. */
export interface StreetLayers {
  /** They run on a little past the tile's edges. */
  roads: Road[];
  houses: () => { number: string; at: Offset }[];
  contains: (at: Offset) => boolean;
  toPoint: (at: Offset) => Point;
  toOffset: (point: Point) => Offset;
}

const ROAD_KINDS = ['highway', 'major_road', 'minor_road', 'path', 'other'];
const MAX_NAME_CHARS = 100;
const MAX_TILE_BYTES = 32 * 2 ** 20;
/** A house is often nearer to the lane behind it than to its own street. */
const UNLIKELY_ADDRESS_PENALTY_M = 30;

export const unzipTile = (gzipped: Uint8Array): Buffer =>
  gunzipSync(gzipped, { maxOutputLength: MAX_TILE_BYTES });

// A NUL cannot be stored in PostgreSQL.
const textOf = (value: unknown): string =>
  String(value ?? '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

export function readStreetLayers(
  tile: TileAddress,
  gzipped: Uint8Array,
): StreetLayers {
  const { layers } = new VectorTile(new Pbf(unzipTile(gzipped)));
  const [, lat] = lngLatOf({ ...tile, y: tile.y + 0.5 });
  const sideM =
    (2000 * Math.PI * EARTH_RADIUS_KM * Math.cos(lat * RADIANS)) / 2 ** tile.z;

  const featuresOf = (name: string): VectorTileFeature[] =>
    Array.from({ length: layers[name]?.length ?? 0 }, (_, at) =>
      layers[name]!.feature(at),
    );
  const linesOf = (feature: VectorTileFeature): Offset[][] =>
    feature
      .loadGeometry()
      .map(line => line.map(point => point.mult(sideM / feature.extent)));

  const roads = featuresOf('roads').flatMap((feature): Road[] => {
    const { kind, kind_detail: detail } = feature.properties;
    const name = textOf(feature.properties.name);
    const isNamed = /[\p{L}\d]/u.test(name) && name.length <= MAX_NAME_CHARS;
    if (!isNamed || !ROAD_KINDS.includes(String(kind))) return [];
    const isUnlikelyAddress =
      kind === 'path' || kind === 'highway' || detail === 'service';
    const segments = linesOf(feature).flatMap(line =>
      line.slice(1).map((to, at): [Offset, Offset] => [line[at]!, to]),
    );
    return [{ name, isUnlikelyAddress, segments }];
  });

  return {
    roads,
    houses: () =>
      featuresOf('buildings').flatMap(feature => {
        const number = textOf(feature.properties.addr_housenumber);
        const at = number && linesOf(feature)[0]?.[0];
        return at ? [{ number, at }] : [];
      }),
    contains: ({ x, y }) => x >= 0 && y >= 0 && x < sideM && y < sideM,
    toPoint({ x, y }) {
      const [lng, lat] = lngLatOf({
        z: tile.z,
        x: tile.x + x / sideM,
        y: tile.y + y / sideM,
      });
      return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
    },
    toOffset(point) {
      const { x, y } = tilePositionOf(point, tile.z);
      return { x: (x - tile.x) * sideM, y: (y - tile.y) * sideM };
    },
  };
}

function squaredDistance(point: Offset, from: Offset, to: Offset): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const x = point.x - from.x;
  const y = point.y - from.y;
  const along = Math.max(
    0,
    Math.min(1, (x * dx + y * dy) / (dx * dx + dy * dy || 1)),
  );
  return (x - along * dx) ** 2 + (y - along * dy) ** 2;
}

/** The road that a house at this point is most likely numbered on. */
export function roadBeside(
  roads: Road[],
  point: Offset,
  withinM: number,
): Road | undefined {
  let best: Road | undefined;
  let bestM = withinM;
  for (const road of roads) {
    let least = Infinity;
    for (const segment of road.segments) {
      least = Math.min(least, squaredDistance(point, segment[0], segment[1]));
    }
    const metres =
      Math.sqrt(least) +
      (road.isUnlikelyAddress ? UNLIKELY_ADDRESS_PENALTY_M : 0);
    if (metres < bestM) [best, bestM] = [road, metres];
  }
  return best;
}
