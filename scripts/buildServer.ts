import { copyFile } from 'node:fs/promises';
import { basename } from 'node:path';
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

// The font of the client's report, with its licence.
const NOTO_SANS = 'node_modules/@expo-google-fonts/noto-sans';
for (const file of globSync(`${NOTO_SANS}/{400Regular,600SemiBold}/*.ttf`))
  await copyFile(file, `dist/${basename(file)}`);
await copyFile(`${NOTO_SANS}/LICENSE_FONT`, 'dist/NotoSans-OFL.txt');
