import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import type { Point } from '@pestwatch/contract';
import Pbf from 'pbf';
import { tileContaining } from '../mercator';

/** The path of the tile that holds a point. */
export function tileAt(point: Point, zoom: number): string {
  const { x, y } = tileContaining(point, zoom);
  return `/tiles/${zoom}/${x}/${y}`;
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
