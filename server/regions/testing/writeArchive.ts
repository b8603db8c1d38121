import { gzipSync } from 'node:zlib';
import type { MapBounds } from '@pestwatch/contract';
import Pbf from 'pbf';
import type { Entry } from 'pmtiles';

const HEADER_BYTES = 127;
const ENTRIES_PER_LEAF = 32;

function directoryOf(entries: Entry[]): Buffer {
  const pbf = new Pbf();
  pbf.writeVarint(entries.length);
  entries.forEach(({ tileId }, at) =>
    pbf.writeVarint(tileId - (entries[at - 1]?.tileId ?? 0)),
  );
  for (const { runLength } of entries) pbf.writeVarint(runLength);
  for (const { length } of entries) pbf.writeVarint(length);
  for (const { offset } of entries) pbf.writeVarint(offset + 1);
  return gzipSync(pbf.finish());
}

function entriesOf(parts: [number, Buffer][], runLength: number): Entry[] {
  let end = 0;
  return parts.map(([tileId, { length }]) => {
    end += length;
    return { tileId, offset: end - length, length, runLength };
  });
}

/** A PMTiles version 3 archive of gzipped vector tiles. It has leaf directories, as a planet build does. */
export function writeArchive(
  tilesById: Map<number, Buffer>,
  { west, south, east, north }: MapBounds,
  { layers = ['earth', 'places', 'roads', 'water'], maxZoom = 15 } = {},
): Buffer {
  const tiles = [...tilesById].sort(([a], [b]) => a - b);
  const entries = entriesOf(tiles, 1);
  const leaves: [number, Buffer][] = [];
  while (entries.length > 0) {
    const leaf = entries.splice(0, ENTRIES_PER_LEAF);
    leaves.push([leaf[0]!.tileId, directoryOf(leaf)]);
  }
  const sections = [
    directoryOf(entriesOf(leaves, 0)),
    gzipSync(JSON.stringify({ vector_layers: layers.map(id => ({ id })) })),
    Buffer.concat(leaves.map(([, bytes]) => bytes)),
    Buffer.concat(tiles.map(([, bytes]) => bytes)),
  ];

  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles\x03');
  let offset = HEADER_BYTES;
  sections.forEach(({ length }, at) => {
    header.writeBigUInt64LE(BigInt(offset), 8 + at * 16);
    header.writeBigUInt64LE(BigInt(length), 16 + at * 16);
    offset += length;
  });
  // Clustered; gzipped directories; gzipped tiles; vector tiles; the zooms.
  header.set([1, 2, 2, 1, 0, maxZoom], 96);
  [west, south, east, north].forEach((degrees, at) =>
    header.writeInt32LE(Math.round(degrees * 1e7), 102 + at * 4),
  );
  return Buffer.concat([header, ...sections]);
}
