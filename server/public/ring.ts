import {
  CELLS_PER_DEGREE,
  EARTH_RADIUS_KM,
  RADIANS,
  type Point,
} from '@pestwatch/contract';
import { sql, type RawBuilder } from 'kysely';
import { double } from '../db/columns';
import { COLUMNS, EQUATOR_ROW, GREENWICH_COLUMN, ROWS } from '../map/cells';
import { haversine, haversineOfKm } from '../map/haversine';
import type { KeyRange } from '../map/ranges';

const RADIANS_PER_CELL = RADIANS / CELLS_PER_DEGREE;

/** Ranges only narrow a search down, so they can be generous. */
const PADDING_KM = 0.001;

/** A point as `haversineFrom` takes it. */
export interface Centre {
  rowOffset: number;
  columnOffset: number;
  cosLat: number;
}

export function centreAt({ lat, lng }: Point): Centre {
  // PostgreSQL refuses to square a number as small as 1e-200.
  const inCells = (degrees: number): number =>
    Math.round(degrees * CELLS_PER_DEGREE * 1e10) / 1e10;
  return {
    rowOffset: inCells(lat),
    columnOffset: inCells(lng),
    cosLat: Math.cos(lat * RADIANS),
  };
}

/** From the centre to the grid point of `jobs.cell`. */
export function haversineFrom(centre: Centre): RawBuilder<number> {
  const row = sql.raw(`(jobs.cell / ${COLUMNS} - ${EQUATOR_ROW})`);
  const column = sql.raw(`(jobs.cell % ${COLUMNS} - ${GREENWICH_COLUMN})`);
  const angle = double(sql.lit(RADIANS_PER_CELL));
  const halfAngle = double(sql.lit(RADIANS_PER_CELL / 2));
  return sql`(power(sin((${row} - ${double(centre.rowOffset)}) * ${halfAngle}), 2)
    + ${double(centre.cosLat)} * abs(cos(${row} * ${angle}))
    * power(sin((${column} - ${double(centre.columnOffset)}) * ${halfAngle}), 2))`;
}

/** How many columns a circle reaches to each side of its centre in a row; negative when it misses the row. */
function reachInRow(centre: Point, row: number, km: number): number {
  const lat = (row - EQUATOR_ROW) * RADIANS_PER_CELL;
  const spare = haversineOfKm(km) - haversine(lat - centre.lat * RADIANS);
  if (km <= 0 || spare < 0) return -1;
  // At a pole the cosine can round to just under zero.
  const share =
    spare / Math.abs(Math.cos(lat) * Math.cos(centre.lat * RADIANS));
  return share >= 1
    ? COLUMNS / 2
    : (2 * Math.asin(Math.sqrt(share))) / RADIANS_PER_CELL;
}

/** The cells whose grid points lie between two distances from the centre, wrapped at 180°. */
export function ringRanges(
  centre: Point,
  innerKm: number,
  outerKm: number,
): KeyRange[] {
  const ranges: KeyRange[] = [];
  const add = (row: number, from: number, to: number): void => {
    if (from > to) return;
    const start = row * COLUMNS;
    const first = (from + COLUMNS) % COLUMNS;
    const last = first + to - from;
    ranges.push([start + first, start + Math.min(last, COLUMNS - 1)]);
    if (last >= COLUMNS) ranges.push([start, start + last - COLUMNS]);
  };

  const centreRow = centre.lat * CELLS_PER_DEGREE + EQUATOR_ROW;
  const centreColumn = centre.lng * CELLS_PER_DEGREE + GREENWICH_COLUMN;
  const rows = (outerKm + PADDING_KM) / EARTH_RADIUS_KM / RADIANS_PER_CELL;
  const lastRow = Math.min(ROWS - 1, centreRow + rows);
  for (
    let row = Math.max(0, Math.ceil(centreRow - rows));
    row <= lastRow;
    row++
  ) {
    const reach = reachInRow(centre, row, outerKm + PADDING_KM);
    const hole = reachInRow(centre, row, innerKm - PADDING_KM);
    const west = Math.ceil(centreColumn - reach);
    // Near a pole a circle takes in the whole row, which must not be taken twice.
    const east = Math.min(Math.floor(centreColumn + reach), west + COLUMNS - 1);
    if (hole <= 0) add(row, west, east);
    else if (hole < COLUMNS / 2) {
      add(row, west, Math.floor(centreColumn - hole));
      add(row, Math.ceil(centreColumn + hole), east);
    }
  }
  return ranges;
}
