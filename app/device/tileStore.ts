import * as fs from '@dr.pogodin/react-native-fs';
import type { StoredTile } from './types';

const folder = (): string => `${fs.CachesDirectoryPath}/tiles`;

export async function listStoredTiles(): Promise<StoredTile[]> {
  await fs.mkdir(folder());
  return (await fs.readDir(folder())).map(({ name, size, mtime }) => ({
    name,
    sizeBytes: size,
    savedAt: mtime?.getTime() ?? 0,
  }));
}

export function loadTile(name: string): Promise<string | undefined> {
  return fs.readFile(`${folder()}/${name}`, 'base64');
}

export async function saveTile(name: string, base64: string): Promise<void> {
  // The OS may clear the caches folder while the app runs.
  await fs.mkdir(folder());
  await fs.writeFile(`${folder()}/${name}`, base64, 'base64');
}

export function deleteTile(name: string): Promise<void> {
  return fs.unlink(`${folder()}/${name}`);
}
