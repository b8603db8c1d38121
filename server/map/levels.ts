import {
  CELLS_PER_DEGREE,
  cellIndex,
  type MapBounds,
} from '@pestwatch/contract';
import {
  COLUMNS,
  EQUATOR_ROW,
  GREENWICH_COLUMN,
  keyOfPlace,
  type GridPlace,
} from './cells';
import type { KeyRange } from './ranges';

/** An area of level n is a square of 2^n cells a side. At the top, about 10°, the whole world fits in one reply. */
const TOP_LEVEL = 11;
export const LEVELS = Array.from(
  { length: TOP_LEVEL + 1 },
  (_, level) => level,
);

/** At this zoom a cell is about 60 points wide, the room that one pin needs. */
const CELL_ZOOM = 14;
const MAX_AREAS = 1024;

export function areaKeyOf({ row, column }: GridPlace, level: number): number {
  return keyOfPlace({ row: row >> level, column: column >> level });
}

/** The areas of one level that overlap the bounds. */
export function areaRanges(bounds: MapBounds, level: number): KeyRange[] {
  const west = cellIndex(bounds.west) + GREENWICH_COLUMN;
  const east =
    cellIndex(bounds.east) +
    GREENWICH_COLUMN +
    (bounds.west > bounds.east ? 360 * CELLS_PER_DEGREE : 0);
  const lastColumn = (COLUMNS - 1) >> level;
  const first = (west % COLUMNS) >> level;
  const last = (east % COLUMNS) >> level;
  const wraps = Math.floor(east / COLUMNS) > Math.floor(west / COLUMNS);
  const columnRanges: KeyRange[] = !wraps
    ? [[first, last]]
    : last >= first || east - west >= COLUMNS
      ? [[0, lastColumn]]
      : [
          [0, last],
          [first, lastColumn],
        ];

  const south = (cellIndex(bounds.south) + EQUATOR_ROW) >> level;
  const north = (cellIndex(bounds.north) + EQUATOR_ROW) >> level;
  const ranges: KeyRange[] = [];
  for (let row = south; row <= north; row++) {
    for (const [from, to] of columnRanges)
      ranges.push([row * COLUMNS + from, row * COLUMNS + to]);
  }
  return ranges;
}

/** The level that suits the zoom, or a coarser one when the bounds hold more areas than a screen could. */
export function levelFor(bounds: MapBounds, zoom: number): number {
  const width =
    bounds.east - bounds.west + (bounds.west > bounds.east ? 360 : 0);
  const areasAcross = (degrees: number, level: number): number =>
    (degrees * CELLS_PER_DEGREE) / 2 ** level + 1;
  return (
    LEVELS.find(
      level =>
        level >= CELL_ZOOM - Math.round(zoom) &&
        areasAcross(width, level) *
          areasAcross(bounds.north - bounds.south, level) <=
          MAX_AREAS,
    ) ?? TOP_LEVEL
  );
}
