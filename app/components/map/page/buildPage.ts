import { readFileSync, writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import subsetFont from 'subset-font';

const FOLDER = 'app/components/map';
const POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:";
/** Names in other alphabets are drawn in the system's font. */
const LATIN = String.fromCodePoint(...Array(0x180).keys()) + '–’';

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

async function writePage(): Promise<void> {
  const font = await subsetFont(
    readFileSync('app/assets/fonts/Poppins-Medium.ttf'),
    LATIN,
    { targetFormat: 'woff2' },
  );
  const html = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>@font-face{font-family:Poppins;src:url(data:font/woff2;base64,${font.toString('base64')})}${styles}</style>
<div id="map"></div>
<script>${script}</script>
</html>`;

  writeFileSync(
    `${FOLDER}/mapPage.generated.ts`,
    `export const MAP_PAGE: string = ${JSON.stringify(html)};\n`,
  );
}

void writePage();
