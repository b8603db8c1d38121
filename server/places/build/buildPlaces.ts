import { mkdirSync } from 'node:fs';

mkdirSync('dist/places', { recursive: true });
