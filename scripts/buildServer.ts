import { globSync } from 'tinyglobby';
import { build } from 'esbuild';

// Every output sits directly in dist/, so that `server/paths.ts` finds the same folder from source and from the build.
await build({
  entryPoints: [
    'server/cli/pestwatch.ts',
    ...globSync('server/**/*.worker.ts'),
  ],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  packages: 'external',
  alias: { '@pestwatch/contract': './contract/index.ts' },
});
