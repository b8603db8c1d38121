import { byteLength } from 'base64-js';
import { deleteTile, listStoredTiles, loadTile, saveTile } from './tileStore';

export const TILE_CACHE_BYTES = 30 * 1024 * 1024;

/** A file takes a whole disk block, which also bounds the count of empty tiles. */
const BLOCK_BYTES = 4096;

/** Bytes on disk by name, the longest unused first. */
const costs = new Map<string, number>();
let totalBytes = 0;
let indexed: Promise<void> | undefined;

function forget(name: string): void {
  totalBytes -= costs.get(name) ?? 0;
  costs.delete(name);
}

function remember(name: string, sizeBytes: number): void {
  const cost = Math.max(sizeBytes, BLOCK_BYTES);
  forget(name);
  costs.set(name, cost);
  totalBytes += cost;
}

async function indexStoredTiles(): Promise<void> {
  const tiles = await listStoredTiles();
  tiles.sort((a, b) => a.savedAt - b.savedAt);
  for (const { name, sizeBytes } of tiles) remember(name, sizeBytes);
}

/** Undefined when the tile is not kept, or can no longer be read. */
export async function readTile(key: string): Promise<string | undefined> {
  const name = encodeURIComponent(key);
  try {
    await (indexed ??= indexStoredTiles());
    const cost = costs.get(name);
    if (cost === undefined) return undefined;
    remember(name, cost);
    return await loadTile(name);
  } catch {
    forget(name);
    return undefined;
  }
}

export async function writeTile(key: string, base64: string): Promise<void> {
  const name = encodeURIComponent(key);
  try {
    await (indexed ??= indexStoredTiles());
    await saveTile(name, base64);
    remember(name, byteLength(base64));
    for (const oldest of costs.keys()) {
      if (totalBytes <= TILE_CACHE_BYTES) break;
      forget(oldest);
      await deleteTile(oldest);
    }
  } catch {
    // A full disk costs the offline map a tile, and must not break the live one.
  }
}
