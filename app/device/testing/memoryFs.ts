import { fromByteArray, toByteArray } from 'base64-js';

const files = new Map<string, Uint8Array>();
const folders = new Set<string>();

function bytesAt(path: string): Uint8Array {
  const bytes = files.get(path);
  if (!bytes) throw new Error(`ENOENT: ${path}`);
  return bytes;
}

function put(path: string, bytes: Uint8Array): void {
  const folder = path.slice(0, path.lastIndexOf('/'));
  if (!folders.has(folder) && folder !== memoryFs.CachesDirectoryPath)
    throw new Error(`ENOENT: ${folder}`);
  files.set(path, bytes);
}

const namesIn = (folder: string): string[] =>
  [...files.keys()]
    .filter(path => path.startsWith(`${folder}/`))
    .map(path => path.slice(folder.length + 1));

/** Stands in for @dr.pogodin/react-native-fs, with base64 as its only encoding. */
export const memoryFs = {
  __esModule: true,
  files,
  DocumentDirectoryPath: '/app/Documents',
  CachesDirectoryPath: '/app/Caches',
  mkdir: async (path: string) => void folders.add(path),
  exists: async (path: string) => files.has(path) || namesIn(path).length > 0,
  stat: async (path: string) => ({ size: bytesAt(path).length }),
  copyFile: async (from: string, to: string) => put(to, bytesAt(from)),
  read: async (path: string, length: number, position: number) =>
    fromByteArray(bytesAt(path).subarray(position, position + length)),
  readFile: async (path: string) => fromByteArray(bytesAt(path)),
  writeFile: async (path: string, base64: string) =>
    put(path, toByteArray(base64)),
  appendFile: async (path: string, base64: string) =>
    put(path, Uint8Array.from([...bytesAt(path), ...toByteArray(base64)])),
  readdir: async (path: string) => namesIn(path),
  readDir: async (path: string) =>
    namesIn(path).map((name, order) => ({
      name,
      size: bytesAt(`${path}/${name}`).length,
      mtime: new Date(order),
    })),
  unlink: async (path: string) => {
    if (!folders.delete(path)) bytesAt(path);
    for (const name of namesIn(path)) files.delete(`${path}/${name}`);
    files.delete(path);
  },
};
