import { gzipSync } from 'node:zlib';
import type { Database } from '../db/database';
import { OperatorError } from '../operatorError';
import { writeInParts } from '../places/streets/writeStreets';
import { unzipTile } from '../tiles/streetLayers';
import type { Basemap } from './basemap';
import type { PlannedRange } from './planDownload';

const REQUESTS_AT_ONCE = 4;

function gzippedTile(basemap: Basemap, bytes: Buffer): Buffer {
  if (!basemap.isGzipped) return gzipSync(bytes);
  try {
    // Unzipping verifies the checksum.
    unzipTile(bytes);
    return bytes;
  } catch {
    throw new OperatorError(`${basemap.name} has a damaged tile.`);
  }
}

/** Stores each range as it arrives, so that a later run fetches only the rest. */
export async function downloadTiles(
  database: Database,
  basemap: Basemap,
  regionId: number,
  ranges: PlannedRange[],
  onFetched: (bytes: number) => void,
): Promise<void> {
  async function download(range: PlannedRange): Promise<void> {
    const data = await basemap.read(range.offset, range.length);
    const rows = range.tiles.map(({ tileId, offset, length }) => ({
      regionId,
      tileId,
      gzipped: gzippedTile(
        basemap,
        Buffer.from(data, offset - range.offset, length),
      ),
    }));
    await writeInParts(database, rows, part =>
      database.db
        .insertInto('regionTiles')
        .values(part)
        .onConflict(conflict => conflict.doNothing())
        .execute(),
    );
    onFetched(range.length);
  }

  const queue = ranges.values();
  const failures: unknown[] = [];
  async function work(): Promise<void> {
    for (const range of queue) {
      await download(range).catch((error: unknown) => failures.push(error));
      if (failures.length > 0) return;
    }
  }
  await Promise.all(Array.from({ length: REQUESTS_AT_ONCE }, work));
  if (failures.length > 0) throw failures[0];
}
