import { hash } from 'node:crypto';
import { MAX_TILE_ZOOM } from '@pestwatch/contract';
import { zxyToTileId } from 'pmtiles';
import type { Db } from '../db/database';
import type { TileSource } from './bundledTiles';

/** Serves the regions in the database, the newest first, and `elsewhere` outside them. Each call reads them anew. */
export function regionTiles(db: Db, elsewhere: TileSource): TileSource {
  const finished = db
    .selectFrom('regions')
    .where('addedAt', 'is not', null)
    .orderBy('id', 'desc');
  return {
    async info() {
      const base = await elsewhere.info();
      const regions = await finished.selectAll().execute();
      if (regions.length === 0) return base;
      const streetAreas = [...regions, ...base.streetAreas];
      const versions = JSON.stringify([regions, base.version]);
      return {
        ...base,
        version: hash('sha256', versions).slice(0, 12),
        maxZoom: MAX_TILE_ZOOM,
        streets: streetAreas[0]!,
        streetAreas,
      };
    },
    async tile(address) {
      const stored = await finished
        .innerJoin('regionTiles', 'regionId', 'id')
        .select('gzipped')
        // Without this, SQLite or PostgreSQL may scan every tile.
        .where('regionId', 'in', finished.select('id').clearOrderBy())
        .where('tileId', '=', zxyToTileId(address.z, address.x, address.y))
        .limit(1)
        .executeTakeFirst();
      return stored?.gzipped ?? elsewhere.tile(address);
    },
  };
}
