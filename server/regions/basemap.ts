import { hash } from 'node:crypto';
import { type MapBounds, MAX_TILE_ZOOM } from '@pestwatch/contract';
import { Compression, findTile, PMTiles, TileType } from 'pmtiles';
import { z } from 'zod';
import { OperatorError } from '../operatorError';
import type { RangeSource } from './rangeSource';

export interface ByteRange {
  offset: number;
  length: number;
}

/** A Protomaps basemap in a PMTiles archive. */
export interface Basemap extends Pick<RangeSource, 'name' | 'read'> {
  bounds: MapBounds;
  version: string;
  isGzipped: boolean;
  /** Where a tile's bytes are. Null for a tile that the archive lacks. */
  locate: (tileId: number) => Promise<ByteRange | null>;
}

/** The format allows a root directory and three levels below it. */
const MAX_DIRECTORY_DEPTH = 4;
const BASEMAP_LAYERS = ['earth', 'places', 'roads', 'water'];
const metadata = z.object({
  vector_layers: z.array(z.object({ id: z.string() })),
});

export async function openBasemap(source: RangeSource): Promise<Basemap> {
  const refuse = (problem: string): never => {
    throw new OperatorError(`${source.name} ${problem}.`);
  };
  const orRefuse = <Value>(read: Promise<Value>, problem: string) =>
    read.catch((error: unknown) => {
      if (error instanceof OperatorError) throw error;
      return refuse(problem);
    });
  const archive = new PMTiles({
    getKey: () => source.name,
    getBytes: async (offset, length) => ({
      data: await source.read(offset, length),
    }),
  });

  const header = await orRefuse(archive.getHeader(), 'is not a .pmtiles file');
  if (source.size < header.tileDataOffset + (header.tileDataLength ?? 0)) {
    refuse('is cut short. Download it again');
  }
  const layers = metadata
    .safeParse(await orRefuse(archive.getMetadata(), 'is damaged'))
    .data?.vector_layers.map(layer => layer.id);
  const isBasemap =
    header.tileType === TileType.Mvt &&
    header.tileCompression <= Compression.Gzip &&
    BASEMAP_LAYERS.every(layer => layers?.includes(layer));
  if (!isBasemap) refuse('is not a Protomaps basemap');
  if (header.maxZoom < MAX_TILE_ZOOM) {
    refuse(
      `stops at zoom ${header.maxZoom}, and street names need zoom ${MAX_TILE_ZOOM}`,
    );
  }

  async function locate(tileId: number): Promise<ByteRange | null> {
    let offset = header.rootDirectoryOffset;
    let length = header.rootDirectoryLength;
    for (let depth = 0; depth < MAX_DIRECTORY_DEPTH; depth++) {
      const entry = findTile(
        await archive.cache.getDirectory(
          archive.source,
          offset,
          length,
          header,
        ),
        tileId,
      );
      if (!entry) return null;
      ({ length } = entry);
      if (entry.runLength > 0) {
        return { offset: header.tileDataOffset + entry.offset, length };
      }
      offset = header.leafDirectoryOffset + entry.offset;
    }
    return refuse('is damaged');
  }

  return {
    name: source.name,
    read: source.read,
    bounds: {
      west: header.minLon,
      south: header.minLat,
      east: header.maxLon,
      north: header.maxLat,
    },
    version: hash('sha256', source.version + JSON.stringify(header)),
    isGzipped: header.tileCompression === Compression.Gzip,
    locate: tileId => orRefuse(locate(tileId), 'is damaged'),
  };
}
