import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// This file runs from server/ or, bundled, from dist/. Both sit in the package's root.
const DIST = fileURLToPath(new URL('../dist/', import.meta.url));

export const distPath = (...parts: string[]): string => join(DIST, ...parts);
