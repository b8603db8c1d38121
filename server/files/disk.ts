import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, unlink, writeFile } from 'node:fs/promises';
import type { FileHandle } from 'node:fs/promises';
import { dirname, join } from 'node:path';

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };
const PRIVATE_FILE = 0o600;

export const thumbnailName = (key: string): string => `${key}.thumbnail`;

export const storedPath = (dataDir: string, name: string): string =>
  join(dataDir, 'files', name.slice(0, 2), name);

const scratchPath = (dataDir: string, name: string): string =>
  join(dataDir, 'tmp', name);

/** A file with no name. The system frees it when it is closed, also if the process is killed. */
export async function openScratchFile(dataDir: string): Promise<FileHandle> {
  const path = scratchPath(dataDir, randomUUID());
  await mkdir(dirname(path), PRIVATE_FOLDER);
  const file = await open(path, 'wx+', PRIVATE_FILE);
  await unlink(path);
  return file;
}

async function syncFolder(path: string): Promise<void> {
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** Resolves once the file would survive a power cut. It appears under its name whole or not at all. */
export async function writeDurably(
  dataDir: string,
  name: string,
  bytes: Buffer,
): Promise<void> {
  const scratch = scratchPath(dataDir, name);
  const target = storedPath(dataDir, name);
  const folder = dirname(target);
  await writeFile(scratch, bytes, { mode: PRIVATE_FILE, flush: true });
  if (await mkdir(folder, PRIVATE_FOLDER)) {
    await syncFolder(dirname(folder));
    await syncFolder(dataDir);
  }
  await rename(scratch, target);
  await syncFolder(folder);
}

/** Removes whatever exists of a file and its thumbnail. */
export async function erase(dataDir: string, key: string): Promise<void> {
  for (const name of [key, thumbnailName(key)]) {
    await rm(scratchPath(dataDir, name), { force: true });
    await rm(storedPath(dataDir, name), { force: true });
  }
}
