import { writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';

const FOLDER = 'app/components/map';
const POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'";

const [script, styles] = buildSync({
  entryPoints: [`${FOLDER}/page/main.ts`, `${FOLDER}/page/page.css`],
  outdir: FOLDER,
  write: false,
  bundle: true,
  minify: true,
  target: ['es2020', 'safari15'],
  // Leaflet's own marker and layer pictures are not used.
  external: ['*.png'],
}).outputFiles.map(file => file.text);

const html = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${styles}</style>
<div id="map"></div>
<script>${script}</script>
</html>`;

writeFileSync(
  `${FOLDER}/mapPage.generated.ts`,
  `export const MAP_PAGE: string = ${JSON.stringify(html)};\n`,
);
