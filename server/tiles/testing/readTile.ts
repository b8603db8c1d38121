import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import type { Point } from '@pestwatch/contract';
import Pbf from 'pbf';

/** The path of the tile that holds a point. */
export function tileAt({ lat, lng }: Point, zoom: number): string {
  const x = (lng + 180) / 360;
  const y = (1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2;
  return `/tiles/${zoom}/${Math.floor(x * 2 ** zoom)}/${Math.floor(y * 2 ** zoom)}`;
}

/** The properties of each feature, for each layer that has any. */
export function readLayers(gzipped: Buffer) {
  const { layers } = new VectorTile(new Pbf(gunzipSync(gzipped)));
  return Object.fromEntries(
    Object.entries(layers).map(([name, layer]) => [
      name,
      Array.from(
        { length: layer.length },
        (_, at) => layer.feature(at).properties,
      ),
    ]),
  );
}
