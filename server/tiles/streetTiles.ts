import { createHash } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { MAX_TILE_ZOOM } from '@pestwatch/contract';
import { PMTiles, TileType } from 'pmtiles';
import { OperatorError } from '../operatorError';
import type { TileSource } from './bundledTiles';
import { readRange } from './fileRange';

/** Protomaps basemaps leave out minor streets below this zoom. */
const STREETS_ZOOM = 13;

/** Serves a Protomaps `.pmtiles` file, and the tiles of `elsewhere` where that file has none. */
export async function streetTiles(
  path: string,
  elsewhere: TileSource,
): Promise<TileSource> {
  const refuse = (problem: string): never => {
    throw new OperatorError(`MAP_TILES: ${path} ${problem}.`);
  };
  const archive = new PMTiles({
    getKey: () => path,
    getBytes: async (offset, length) => ({
      data: await readRange(path, offset, length),
    }),
  });
  const file = await stat(path).catch(() => refuse('was not found'));
  const header = await archive
    .getHeader()
    .catch(() => refuse('cannot be read as a .pmtiles file'));
  if (header.tileType !== TileType.Mvt) {
    refuse('holds pictures, not vector tiles. Use a Protomaps basemap');
  }
  if (file.size < header.tileDataOffset + (header.tileDataLength ?? 0)) {
    refuse('is cut short. Download it again');
  }

  const streets = {
    west: header.minLon,
    south: header.minLat,
    east: header.maxLon,
    north: header.maxLat,
  };
  const hasStreets = header.maxZoom >= STREETS_ZOOM;
  const base = await elsewhere.info();
  const info = {
    version: createHash('sha256')
      .update(JSON.stringify(header) + base.version)
      .digest('hex')
      .slice(0, 12),
    maxZoom: Math.min(header.maxZoom, MAX_TILE_ZOOM),
    attribution: base.attribution,
    streets: hasStreets ? streets : null,
    streetAreas: hasStreets ? [streets] : [],
  };
  return {
    info: async () => info,
    async tile(address) {
      const found = await archive.getZxy(address.z, address.x, address.y);
      return found ? promisify(gzip)(found.data) : elsewhere.tile(address);
    },
  };
}
