import { MAX_TILE_ZOOM, type Point } from '@pestwatch/contract';
import type { TileSource } from './bundledTiles';
import { tileContaining } from './mercator';
import { readStreetLayers, roadBeside } from './streetLayers';

const ON_STREET_M = 100;

/** The name of the street that the map draws beside a point. */
export async function streetAt(
  source: TileSource,
  point: Point,
): Promise<string | undefined> {
  const tile = tileContaining(point, MAX_TILE_ZOOM);
  const gzipped = await source.tile(tile);
  const { roads, toOffset } = readStreetLayers(tile, gzipped);
  return roadBeside(roads, toOffset(point), ON_STREET_M)?.name;
}
