import { accessSync } from 'node:fs';
import { resolve } from 'node:path';

export const SHARED_DIR = resolve(
  process.env.SHARED_DIR ?? resolve(import.meta.dirname, '../../../shared'),
);

/** A third-party sample from outside the repository. Throws when it is missing. */
export function sharedFile(name: string): string {
  const path = resolve(SHARED_DIR, 'data', name);
  accessSync(path);
  return path;
}
