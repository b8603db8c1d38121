import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { TileAddress } from '@pestwatch/contract';
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';
import {
  COAST_FILES,
  type CoastPiece,
  PIECE_EXTENT,
  PIECE_ZOOM,
  pieceNumber,
} from './coastFiles';
import { readRange } from './fileRange';
import { lngLatOf, type Ring, signedArea } from './mercator';

async function readPiece(piece: TileAddress): Promise<CoastPiece> {
  const size = Int32Array.BYTES_PER_ELEMENT;
  const [start = 0, end = 0] = new Int32Array(
    await readRange(COAST_FILES.offsets, pieceNumber(piece) * size, 2 * size),
  );
  const packed = await readRange(COAST_FILES.pieces, start, end - start);
  return JSON.parse((await promisify(gunzip)(packed)).toString());
}

function ringOf(steps: number[], piece: TileAddress): Ring {
  const ring: Ring = [];
  let { x, y } = piece;
  for (let at = 0; at < steps.length; at += 2) {
    x += steps[at]! / PIECE_EXTENT;
    y += steps[at + 1]! / PIECE_EXTENT;
    const [lng, lat] = lngLatOf({ z: piece.z, x, y });
    // Beyond 180° the cutter would wrap the margin around, on top of the sea that is there.
    ring.push([Math.max(-180, Math.min(180, lng)), lat]);
  }
  return ring;
}

/** Inland, the ocean's outline and the continent's hole in it both become the whole tile. */
const coversAnything = (sea: LegacyFeature): boolean =>
  sea.type === 3 &&
  sea.geometry.reduce((area, ring) => area + signedArea(ring), 0) > 0;

/** The sea that lies in a tile. */
export async function seaIn({
  z,
  x,
  y,
}: TileAddress): Promise<LegacyFeature[]> {
  const levelsUp = Math.max(0, z - PIECE_ZOOM);
  const piece = { z: z - levelsUp, x: x >> levelsUp, y: y >> levelsUp };
  const coordinates = (await readPiece(piece)).map(polygon =>
    polygon.map(steps => ringOf(steps, piece)),
  );
  if (coordinates.length === 0) return [];
  const cutter = new GeoJSONVT(
    { type: 'MultiPolygon', coordinates },
    { maxZoom: z, indexMaxZoom: 0 },
  );
  return cutter.getTile(z, x, y)?.features.filter(coversAnything) ?? [];
}
