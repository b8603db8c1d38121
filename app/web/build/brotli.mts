import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';
import type { Plugin } from 'vite';

/** The best quality takes seconds, so it is spent only on the script that sign-in waits for. */
const qualityOf = (name: string): number => (name.includes('/index-') ? 11 : 9);

/** Writes a `.br` beside each script, which the server sends to browsers that take it. */
export function brotli(): Plugin {
  return {
    name: 'brotli',
    async writeBundle({ dir = '' }, bundle) {
      const scripts = Object.keys(bundle).filter(name => name.endsWith('.js'));
      await Promise.all(
        scripts.map(async name => {
          const file = path.join(dir, name);
          const params = { [constants.BROTLI_PARAM_QUALITY]: qualityOf(name) };
          await writeFile(
            `${file}.br`,
            await promisify(brotliCompress)(await readFile(file), { params }),
          );
        }),
      );
    },
  };
}
