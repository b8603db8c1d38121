import { writeFileSync } from 'node:fs';

const html = '<!doctype html><meta charset="utf-8"><div id="map"></div>';

writeFileSync(
  'app/components/map/mapPage.generated.ts',
  `export const MAP_PAGE: string = ${JSON.stringify(html)};\n`,
);
