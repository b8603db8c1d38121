import { fromByteArray, toByteArray } from 'base64-js';
import { createStore, del, get, set, values } from 'idb-keyval';
import type { StoredTile } from './types';

// As files, so that listing the tiles does not read their bytes.
const store = createStore('pestwatch-tiles', 'tiles');

export async function listStoredTiles(): Promise<StoredTile[]> {
  return (await values<File>(store)).map(({ name, size, lastModified }) => ({
    name,
    sizeBytes: size,
    savedAt: lastModified,
  }));
}

export async function loadTile(name: string): Promise<string | undefined> {
  const file = await get<File>(name, store);
  return file && fromByteArray(new Uint8Array(await file.arrayBuffer()));
}

export function saveTile(name: string, base64: string): Promise<void> {
  return set(
    name,
    new File([new Uint8Array(toByteArray(base64))], name),
    store,
  );
}

export function deleteTile(name: string): Promise<void> {
  return del(name, store);
}
