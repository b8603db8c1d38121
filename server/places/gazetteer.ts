import { readFileSync } from 'node:fs';
import type { Point } from '@pestwatch/contract';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import {
  COLUMNS,
  GAZETTEER_FILES,
  postcodeKey,
  type Region,
  ROW_LENGTH,
  UNITS_PER_DEGREE,
} from './gazetteerFiles';
import { isWithinTypos, typosAt } from './typos';

export interface Locality extends Point {
  id: number;
  name: string;
  postcodes: string[];
  region: Region;
  population: number;
}

export interface KeyHit {
  id: number;
  /** Another word order, or the name in another language. */
  alias: boolean;
}

type KeyTest = (key: string) => boolean;

export const labelOf = (
  { name, region, postcodes }: Locality,
  postcode = postcodes[0],
): string => `${name}${region.suffix}${postcode ? ` ${postcode}` : ''}`;

/** Checking this many keys costs about as much as looking up the typos of one position. */
const KEYS_WORTH_SCANNING = 500;

const readBytes = (path: string): ArrayBuffer =>
  new Uint8Array(readFileSync(path)).buffer;

/** Every suburb of Australia and every town of the world, searchable by key and by position. */
class Gazetteer {
  private readonly names = readFileSync(GAZETTEER_FILES.names);
  private readonly numbers = new Int32Array(readBytes(GAZETTEER_FILES.numbers));
  private readonly keys = readFileSync(GAZETTEER_FILES.keys, 'utf8').split(
    '\n',
  );
  private readonly keyTargets = new Int32Array(
    readBytes(GAZETTEER_FILES.keyTargets),
  );
  private readonly points = KDBush.from(readBytes(GAZETTEER_FILES.points));
  private readonly regions: Region[] = JSON.parse(
    readFileSync(GAZETTEER_FILES.regions, 'utf8'),
  );
  readonly regionNames = new Set(this.regions.flatMap(({ names }) => names));

  locality(id: number): Locality {
    const start = this.column(id, 'nameOffset');
    const [name = '', postcodes] = this.names
      .toString('utf8', start, this.names.indexOf(10, start))
      .split('\t');
    const { lat, lng } = this.pointOf(id);
    return {
      id,
      name,
      lat,
      lng,
      postcodes: postcodes ? postcodes.split(' ') : [],
      region: this.regionOf(id),
      population: this.populationOf(id),
    };
  }

  pointOf(id: number): Point {
    return {
      lat: this.column(id, 'lat') / UNITS_PER_DEGREE,
      lng: this.column(id, 'lng') / UNITS_PER_DEGREE,
    };
  }

  populationOf(id: number): number {
    return this.column(id, 'population');
  }

  regionOf(id: number): Region {
    return this.regions[this.column(id, 'region')]!;
  }

  named(key: string): KeyHit[] {
    return this.hitsFrom(key, found => found === key);
  }

  startingWith(prefix: string, keep?: KeyTest): KeyHit[] {
    return this.hitsFrom(prefix, found => found.startsWith(prefix), keep);
  }

  oneTypoFrom(key: string): KeyHit[] {
    const hits: KeyHit[] = [];
    for (let at = 0; at <= key.length; at++) {
      const start = key.slice(0, at);
      const first = this.firstKeyFrom(start);
      const end = this.firstKeyFrom(`${start}\uffff`);
      if (end - first <= KEYS_WORTH_SCANNING) {
        const isTypo = (found: string): boolean =>
          found !== key && isWithinTypos(found, key, 1);
        return [...hits, ...this.startingWith(start, isTypo)];
      }
      for (const typo of typosAt(key, at)) {
        const found = this.keys[this.firstKeyFrom(typo, first, end)];
        if (found === typo) hits.push(...this.named(typo));
      }
    }
    return hits;
  }

  hasPrefix(prefix: string): boolean {
    return this.keys[this.firstKeyFrom(prefix)]?.startsWith(prefix) ?? false;
  }

  inPostcode(postcode: string): number[] {
    return this.named(postcodeKey(postcode)).map(hit => hit.id);
  }

  /** The nearest official localities, nearest first. */
  around({ lat, lng }: Point, count: number): Locality[] {
    const ids = around(this.points, lng, lat, count, Infinity, this.isOfficial);
    return ids.map(id => this.locality(id));
  }

  nearest(point: Point): Locality {
    return this.around(point, 1)[0]!;
  }

  /** Official localities in a box, most populous first. */
  within(
    [west, south, east, north]: [number, number, number, number],
    limit: number,
  ): Locality[] {
    const ids = Int32Array.from(
      this.points.range(west, south, east, north).filter(this.isOfficial),
    );
    return [...ids.sort().subarray(0, limit)].map(id => this.locality(id));
  }

  /** An old or local name can be searched for, but never labels a point or the map. */
  private readonly isOfficial = (id: number): boolean =>
    this.column(id, 'informal') === 0;

  private column(id: number, name: keyof typeof COLUMNS): number {
    return this.numbers[id * ROW_LENGTH + COLUMNS[name]]!;
  }

  private firstKeyFrom(key: string, low = 0, high = this.keys.length): number {
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.keys[middle]! < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private hitsFrom(key: string, fits: KeyTest, keep?: KeyTest): KeyHit[] {
    const hits: KeyHit[] = [];
    for (
      let at = this.firstKeyFrom(key);
      at < this.keys.length && fits(this.keys[at]!);
      at++
    ) {
      if (keep && !keep(this.keys[at]!)) continue;
      const target = this.keyTargets[at]!;
      hits.push({ id: target >> 1, alias: (target & 1) === 1 });
    }
    return hits;
  }
}

let loaded: Gazetteer | undefined;

/** Loaded once for the process, since it never changes. */
export function gazetteer(): Gazetteer {
  return (loaded ??= new Gazetteer());
}
