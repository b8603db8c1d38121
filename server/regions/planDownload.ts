import { type MapBounds, MAX_TILE_ZOOM } from '@pestwatch/contract';
import { zxyToTileId } from 'pmtiles';
import { OperatorError } from '../operatorError';
import { tileContaining } from '../tiles/mercator';
import type { Basemap, ByteRange } from './basemap';

export interface PlannedTile extends ByteRange {
  tileId: number;
}

/** One request, for neighbouring tiles and the small gaps between them. */
export interface PlannedRange extends ByteRange {
  tiles: PlannedTile[];
}

/** About 550 km a side in Australia, which holds the largest service area. */
const MAX_TILES = 400_000;
/** Fetching this much that is not wanted takes less time than another request. */
const MAX_GAP_BYTES = 32 * 1024;
/** Bounds the memory, and what a dropped connection loses. */
const MAX_RANGE_BYTES = 2 ** 20;

function tileIdsIn({ west, south, east, north }: MapBounds): Float64Array {
  const corners = Array.from({ length: MAX_TILE_ZOOM + 1 }, (_, z) => ({
    first: tileContaining({ lat: north, lng: west }, z),
    last: tileContaining({ lat: south, lng: east }, z),
  }));
  const count = corners.reduce(
    (sum, { first, last }) =>
      sum + (last.x - first.x + 1) * (last.y - first.y + 1),
    0,
  );
  if (count > MAX_TILES) {
    throw new OperatorError(
      `That area has ${count.toLocaleString('en')} tiles, and a region may have ${MAX_TILES.toLocaleString('en')}. Give a place with --km, or a smaller --bbox.`,
    );
  }
  const ids: number[] = [];
  for (const { first, last } of corners) {
    for (let x = first.x; x <= last.x; x++) {
      for (let y = first.y; y <= last.y; y++)
        ids.push(zxyToTileId(first.z, x, y));
    }
  }
  return Float64Array.from(ids).sort();
}

/** The basemap's tiles that touch the area, at every zoom. Going in id order fetches each directory once. */
export async function locateTiles(
  basemap: Basemap,
  bounds: MapBounds,
): Promise<PlannedTile[]> {
  const tiles: PlannedTile[] = [];
  for (const tileId of tileIdsIn(bounds)) {
    const range = await basemap.locate(tileId);
    if (range) tiles.push({ tileId, ...range });
  }
  return tiles;
}

export function mergeRanges(tiles: PlannedTile[]): PlannedRange[] {
  const ranges: PlannedRange[] = [];
  for (const tile of tiles.toSorted((a, b) => a.offset - b.offset)) {
    const { offset, length } = tile;
    const last = ranges.at(-1);
    const joins =
      last &&
      offset - (last.offset + last.length) <= MAX_GAP_BYTES &&
      offset + length - last.offset <= MAX_RANGE_BYTES;
    if (joins) {
      last.length = Math.max(last.length, offset + length - last.offset);
      last.tiles.push(tile);
    } else ranges.push({ offset, length, tiles: [tile] });
  }
  return ranges;
}

export const bytesOf = (ranges: ByteRange[]): number =>
  ranges.reduce((sum, { length }) => sum + length, 0);
