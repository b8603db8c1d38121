import { type Point, RADIANS, type TileAddress } from '@pestwatch/contract';

/** The longitude and latitude of a position given in tiles, fractions included. */
export function lngLatOf({ z, x, y }: TileAddress): [number, number] {
  const tiles = 2 ** z;
  const radians = Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / tiles)));
  return [(x / tiles) * 360 - 180, (radians * 180) / Math.PI];
}

/** The inverse of `lngLatOf`. */
export function tilePositionOf({ lat, lng }: Point, z: number): TileAddress {
  const fromTop = (1 - Math.asinh(Math.tan(lat * RADIANS)) / Math.PI) / 2;
  return { z, x: ((lng + 180) / 360) * 2 ** z, y: fromTop * 2 ** z };
}

export function tileContaining(point: Point, z: number): TileAddress {
  const { x, y } = tilePositionOf(point, z);
  const whole = (position: number): number =>
    Math.max(0, Math.min(2 ** z - 1, Math.floor(position)));
  return { z, x: whole(x), y: whole(y) };
}

/** West, south, east and north. */
export function boundsOf(tile: TileAddress): [number, number, number, number] {
  const [west, north] = lngLatOf(tile);
  const [east, south] = lngLatOf({ z: tile.z, x: tile.x + 1, y: tile.y + 1 });
  return [west, south, east, north];
}

export type Ring = [number, number][];

/** In a vector tile, positive for an outline and negative for a hole. */
export function signedArea(ring: Ring): number {
  return ring.reduce((area, [x, y], at) => {
    const [nextX, nextY] = ring[(at + 1) % ring.length]!;
    return area + (x * nextY - nextX * y) / 2;
  }, 0);
}
