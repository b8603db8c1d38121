import { copyFile, mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { basename, dirname, join, relative } from 'node:path';
import pLimit from 'p-limit';
import { codeOf } from '../db/faults';

const PARALLEL_COPIES = 8;

function ignoreMissing(error: unknown): undefined {
  if (codeOf(error) !== 'ENOENT') throw error;
}

async function flush(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** The file gets its name last, so one that was cut short is never taken for a whole one. */
export async function writeWhole<Result>(
  file: string,
  write: (partial: string) => Promise<Result>,
): Promise<Result> {
  const partial = `${file}.partial`;
  try {
    const result = await write(partial);
    await flush(partial);
    await rename(partial, file);
    await flush(dirname(file));
    return result;
  } finally {
    await rm(partial, { force: true });
  }
}

async function listFiles(folder: string): Promise<string[]> {
  const entries = await readdir(folder, {
    recursive: true,
    withFileTypes: true,
  }).catch(ignoreMissing);
  return (entries ?? [])
    .filter(entry => entry.isFile())
    .map(entry => relative(folder, join(entry.parentPath, entry.name)));
}

interface Mirror {
  /** Gives the number of files now in the copy. */
  update(options?: {
    leaveOut?: (name: string) => boolean;
    onProgress?: (copied: number, total: number) => void;
  }): Promise<number>;
}

/** A copy of a folder whose files come and go but never change, so that each `update` copies only what is new. */
export function mirror(source: string, target: string): Mirror {
  const copied = new Set<string>();
  const inTurn = pLimit(PARALLEL_COPIES);

  async function copy(name: string): Promise<void> {
    const path = join(target, name);
    await mkdir(dirname(path), { recursive: true });
    await copyFile(join(source, name), path);
    await flush(path);
    copied.add(name);
  }

  return {
    async update({ leaveOut, onProgress } = {}) {
      const names = await listFiles(source);
      const present = new Set(
        names.filter(name => !leaveOut?.(basename(name))),
      );
      for (const name of copied) {
        if (present.has(name)) continue;
        await rm(join(target, name));
        copied.delete(name);
      }
      const added = [...present].filter(name => !copied.has(name));
      await Promise.all(
        added.map(async name => {
          await inTurn(copy, name).catch(ignoreMissing);
          onProgress?.(copied.size, present.size);
        }),
      );
      return copied.size;
    },
  };
}
