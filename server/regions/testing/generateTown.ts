import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { Point, TileAddress } from '@pestwatch/contract';
import { zxyToTileId } from 'pmtiles';
import vtPbf from 'vt-pbf';
import { madeUpName } from '../../places/testing/generateAddresses';
import { lngLatOf, tileContaining } from '../../tiles/mercator';
import { writeArchive } from './writeArchive';

const EXTENT = 4096;
const STREETS_PER_TILE = 24;
const HOUSES_PER_STREET = 4;

export interface GeneratedStreet {
  name: string;
  /** Houses 1, 3, 5 and 7, each about 10 m from the street. */
  houses: Point[];
}

function pointIn(tile: TileAddress, x: number, y: number): Point {
  const [lng, lat] = lngLatOf({
    z: tile.z,
    x: tile.x + x / EXTENT,
    y: tile.y + y / EXTENT,
  });
  return { lat, lng };
}

/** A basemap of `side` by `side` tiles of made-up streets. `fillerBytes` in each tile stand for its buildings. */
export function generateTown(centre: Point, side: number, fillerBytes = 0) {
  const middle = tileContaining(centre, 15);
  const first = { z: 15, x: middle.x - (side >> 1), y: middle.y - (side >> 1) };
  const tiles = new Map<number, Buffer>();
  const streets: GeneratedStreet[] = [];

  for (let count = 0; count < side * side; count++) {
    const tile = {
      z: 15,
      x: first.x + (count % side),
      y: first.y + Math.floor(count / side),
    };
    const roads = [];
    const buildings = [];
    for (let row = 0; row < STREETS_PER_TILE; row++) {
      const y = Math.round(((row + 0.5) * EXTENT) / STREETS_PER_TILE);
      const name = `${madeUpName(streets.length * 997)} Street`;
      const line = [0, EXTENT].map(x => [x, y]);
      roads.push({
        type: 2,
        geometry: [line],
        tags: { kind: 'minor_road', name },
      });
      const houses = [];
      for (let house = 0; house < HOUSES_PER_STREET; house++) {
        const x = ((house + 0.5) * EXTENT) / HOUSES_PER_STREET;
        const tags = { kind: 'address', addr_housenumber: `${house * 2 + 1}` };
        buildings.push({ type: 1, geometry: [[x, y + 40]], tags });
        houses.push(pointIn(tile, x, y + 40));
      }
      streets.push({ name, houses });
    }
    const filler = Array.from({ length: fillerBytes / 64 }, (_, at) =>
      hash('sha512', `${count} ${at}`, 'base64'),
    ).join('');
    const layers = {
      roads: { features: roads },
      buildings: { features: buildings },
      earth: { features: [{ type: 1, geometry: [[0, 0]], tags: { filler } }] },
    };
    const bytes = vtPbf.fromGeojsonVt(layers as never, { version: 2 });
    tiles.set(zxyToTileId(15, tile.x, tile.y), gzipSync(bytes));
  }

  const { lat: north, lng: west } = pointIn(first, 1, 1);
  const far = side * EXTENT - 1;
  const { lat: south, lng: east } = pointIn(first, far, far);
  const bounds = { west, south, east, north };
  return { tiles, bounds, streets, archive: writeArchive(tiles, bounds) };
}
