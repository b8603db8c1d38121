import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { TileAddress, TileInfo } from '@pestwatch/contract';
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';
import { LRUCache } from 'lru-cache';
import vtPbf from 'vt-pbf';
import { gazetteer } from '../places/gazetteer';
import { seaIn } from './coast';
import { boundsOf } from './mercator';

export interface TileSource {
  info(): Promise<TileInfo>;
  /** A gzipped vector tile with the layers of a Protomaps basemap. */
  tile(address: TileAddress): Promise<Buffer>;
}

const CACHE_BYTES = 8 * 2 ** 20;
/** More than fit on a tile: the page draws the most populous that have room. */
const NAMES_PER_TILE = 150;

function namesIn(tile: TileAddress): LegacyFeature[] {
  const features = gazetteer()
    .within(boundsOf(tile), NAMES_PER_TILE)
    .map(({ name, population, lat, lng }) => ({
      type: 'Feature' as const,
      properties: { kind: 'locality', name, population },
      geometry: { type: 'Point' as const, coordinates: [lng, lat] },
    }));
  const cutter = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { maxZoom: tile.z, indexMaxZoom: 0 },
  );
  return cutter.getTile(tile.z, tile.x, tile.y)?.features ?? [];
}

async function cutTile(tile: TileAddress): Promise<Buffer> {
  const layers = {
    water: { features: await seaIn(tile) },
    places: { features: namesIn(tile) },
  };
  return promisify(gzip)(vtPbf.fromGeojsonVt(layers, { version: 2 }));
}

/** Coasts and suburb names for the whole world: enough to choose a suburb, but not a house. */
export function bundledTiles(): TileSource {
  const cache = new LRUCache<string, Buffer, TileAddress>({
    maxSize: CACHE_BYTES,
    // A small buffer can hold on to a larger block.
    sizeCalculation: tile => Math.max(tile.length, tile.buffer.byteLength),
    fetchMethod: (_key, _stale, { context }) => cutTile(context),
    ignoreFetchAbort: true,
  });
  return {
    info: async () => ({
      version: 'bundled-1',
      maxZoom: 12,
      attribution: '© OpenStreetMap, GeoNames',
      streets: null,
      streetAreas: [],
    }),
    tile: address =>
      cache.forceFetch(`${address.z}/${address.x}/${address.y}`, {
        context: address,
      }),
  };
}
