import { join } from 'node:path';
import type { TileAddress } from '@pestwatch/contract';
import { PLACES_DIR } from '../places/gazetteerFiles';

/**
 * The build splits the world's seas into pieces, one for each tile down to this zoom, where they keep
 * all their detail. Serving a tile then reads and cuts one small piece, and never the whole coastline.
 */
export const PIECE_ZOOM = 7;
export const PIECE_EXTENT = 32_768;

/** Polygons in the piece's own units. A ring is x, y, x, y…, each as the step from the point before. */
export type CoastPiece = number[][][];

export const COAST_FILES = {
  /** The pieces as gzipped JSON, end to end, in the order of `pieceNumber`. */
  pieces: join(PLACES_DIR, 'coast.bin'),
  /** Where each piece starts, and where the last ends, as 32-bit integers. */
  offsets: join(PLACES_DIR, 'coastOffsets.bin'),
};

export const pieceNumber = ({ z, x, y }: TileAddress): number =>
  (4 ** z - 1) / 3 + y * 2 ** z + x;
