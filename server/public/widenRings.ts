import { haversineOfKm, kmOfHaversine } from '../map/haversine';
import { NO_LIMIT } from './ringQuery';
import type { RingRow, SearchKey } from './ringQuery';

// Distances here are haversines. A haversine is proportional to the area of its circle,
// so a density is a count of jobs divided by a difference of two.

export interface RingSearch {
  after: SearchKey;
  radius: number;
  wanted: number;
  /** A guess. It decides how many rings are read, never what is found. */
  density: number;
  readRing: (
    after: SearchKey,
    outer: number,
    limit: number,
    cap: number,
  ) => Promise<RingRow[]>;
}

export interface Found {
  rows: RingRow[];
  density: number;
}

/** A ring is sized for this many times the jobs that are missing, so that most fill the page. */
const MARGIN = 1.5;
const MAX_GROWTH = 16;
/** A ring with this many times a page in it is given up for a narrower one. */
const CROWDED = 4;
const CROWDED_AT_LEAST = 200;
/** About half a cell: a narrower ring would hold no fewer. */
const NARROWEST_KM = 0.25;
const FIRST_RING = haversineOfKm(NARROWEST_KM);

/** Reads rings outwards until they fill a page, so that the work follows the page and not the jobs within the radius. */
export async function widenRings(search: RingSearch): Promise<Found> {
  const { radius, wanted } = search;
  const start = Math.max(0, search.after.haversine);
  const rows: RingRow[] = [];
  let { after, density } = search;
  let width = Math.max(FIRST_RING, (wanted * MARGIN) / density);
  /** Once a ring was crowded, the page is known to end by here. */
  let ceiling: number | undefined;

  for (;;) {
    const inner = Math.max(0, after.haversine);
    const missing = wanted - rows.length;
    let outer = Math.min(radius, inner + width);
    let cap = Math.max(CROWDED_AT_LEAST, wanted * CROWDED);
    if (ceiling !== undefined) {
      const narrow =
        kmOfHaversine(ceiling) - kmOfHaversine(inner) < NARROWEST_KM;
      outer = narrow ? ceiling : (inner + ceiling) / 2;
      if (narrow) cap = NO_LIMIT;
    }

    const ring = await search.readRing(after, outer, missing, cap);
    const last = ring.at(-1);
    if (last?.seen === cap) {
      ceiling = last.haversine;
      continue;
    }
    const seen = rows.length + (last?.seen ?? 0);
    density = (seen + 1) / Math.max(FIRST_RING, outer - start);
    rows.push(...ring);
    if (rows.length === wanted || outer >= radius) return { rows, density };

    // Jobs were withdrawn since the crowded ring was read.
    if (outer === ceiling) ceiling = undefined;
    after = { haversine: outer, jobDate: '', id: '' };
    width = Math.min(
      ((wanted - rows.length) * MARGIN * 2) / density,
      Math.max(FIRST_RING, outer - start) * MAX_GROWTH,
    );
  }
}
