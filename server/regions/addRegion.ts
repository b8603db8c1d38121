import { type MapBounds, MAX_TILE_ZOOM } from '@pestwatch/contract';
import { tileIdToZxy, zxyToTileId } from 'pmtiles';
import type { Database } from '../db/database';
import { OperatorError } from '../operatorError';
import { analyzeStreets } from '../places/streets/writeStreets';
import { readStreetLayers } from '../tiles/streetLayers';
import type { Basemap } from './basemap';
import { downloadTiles } from './downloadTiles';
import { bytesOf, locateTiles, mergeRanges } from './planDownload';
import type { RegionArea } from './regionArea';
import {
  beginRegion,
  listRegions,
  removeRegion,
  storedTileIds,
} from './storedRegions';
import { StreetIndexer } from './streetIndexer';

export interface Progress {
  /** `storedBytes` were fetched by an earlier run. */
  planned(plan: { bytes: number; requests: number; storedBytes: number }): void;
  fetched(bytes: number): void;
  indexed(tilesDone: number, tiles: number): void;
}

export interface AddedRegion {
  streetNames: number;
  houseNumbers: number;
}

const FIRST_STREET_TILE = zxyToTileId(MAX_TILE_ZOOM, 0, 0);
const TILES_PER_WRITE = 64;

const isSameArea = (a: MapBounds, b: MapBounds): boolean =>
  a.west === b.west &&
  a.south === b.south &&
  a.east === b.east &&
  a.north === b.north;

async function indexStreets(
  database: Database,
  basemap: Basemap,
  regionId: number,
  tileIds: number[],
  progress: Progress,
): Promise<AddedRegion> {
  async function giveUp(problem: string): Promise<never> {
    await removeRegion(database, regionId);
    throw new OperatorError(`${basemap.name} ${problem}.`);
  }

  const indexer = new StreetIndexer(regionId);
  for (let done = 0; done < tileIds.length;) {
    const part = tileIds.slice(done, (done += TILES_PER_WRITE));
    const tiles = await database.db
      .selectFrom('regionTiles')
      .select(['tileId', 'gzipped'])
      .where('regionId', '=', regionId)
      .where('tileId', 'in', part)
      .orderBy('tileId')
      .execute();
    try {
      for (const { tileId, gzipped } of tiles) {
        const [z, x, y] = tileIdToZxy(tileId);
        indexer.addTile(readStreetLayers({ z, x, y }, gzipped));
      }
    } catch {
      return giveUp('has a damaged tile');
    }
    await indexer.write(database);
    progress.indexed(Math.min(done, tileIds.length), tileIds.length);
  }
  if (indexer.names.size === 0) await giveUp('has no streets in that area');
  await analyzeStreets(database);
  return { streetNames: indexer.names.size, houseNumbers: indexer.houseCount };
}

/**
 * Copies an area's tiles into the database, and its streets into the geocoder.
 * It resumes an unfinished copy of the same area and source. Once it is whole, it replaces an earlier copy of that area.
 */
export async function addRegion(
  database: Database,
  basemap: Basemap,
  { name, ...bounds }: RegionArea,
  progress: Progress,
): Promise<AddedRegion> {
  const { db } = database;
  const tiles = await locateTiles(basemap, bounds);
  const streetTiles = tiles
    .map(tile => tile.tileId)
    .filter(tileId => tileId >= FIRST_STREET_TILE);

  const earlier = (await listRegions(db)).filter(region =>
    isSameArea(region, bounds),
  );
  const sourceVersion = basemap.version;
  const region =
    earlier.find(old => !old.addedAt && old.sourceVersion === sourceVersion) ??
    (await beginRegion(db, {
      ...bounds,
      name,
      sourceVersion,
      bytes: bytesOf(tiles),
    }));
  const stored = await storedTileIds(db, region.id);
  const missing = tiles.filter(tile => !stored.has(tile.tileId));
  const ranges = mergeRanges(missing);
  progress.planned({
    bytes: bytesOf(ranges),
    requests: ranges.length,
    storedBytes: bytesOf(tiles) - bytesOf(missing),
  });

  await downloadTiles(database, basemap, region.id, ranges, progress.fetched);
  const added = await indexStreets(
    database,
    basemap,
    region.id,
    streetTiles,
    progress,
  );
  await db
    .updateTable('regions')
    .set({ addedAt: new Date().toISOString() })
    .where('id', '=', region.id)
    .execute();
  for (const { id } of earlier) {
    if (id !== region.id) await removeRegion(database, id);
  }
  return added;
}
