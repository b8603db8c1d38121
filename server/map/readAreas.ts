import type { MapArea, MapQuery } from '@pestwatch/contract';
import { sql } from 'kysely';
import { compileOnce } from '../db/compileOnce';
import type { Db } from '../db/database';
import type { AreaCountTable } from '../db/schema/jobs';
import { pointOfPlace } from './cells';
import { areaRanges } from './levels';
import { packRanges, selectInRanges } from './ranges';

export type Area = Omit<AreaCountTable, 'scope' | 'type'> &
  Pick<MapArea, 'byType'>;

interface View {
  scope: string;
  level: number;
  ranges: string;
}

const selectCounts = compileOnce((db, { scope, level, ranges }: View) => ({
  compile: () =>
    selectInRanges<Omit<AreaCountTable, 'scope' | 'level'>>(db, {
      ranges,
      table: 'areaCounts',
      key: 'area',
      select: sql`area, "areaCounts".type, count, "rowSum", "columnSum"`,
      where: sql`scope = ${scope} and level = ${level} and count > 0`,
    }).compile(db),
}));

/** The areas that overlap the bounds and hold a job, from south-west to north-east. */
export async function readAreas(
  db: Db,
  scope: string,
  level: number,
  { bounds, type }: MapQuery,
): Promise<Area[]> {
  const ranges = packRanges(areaRanges(bounds, level));
  const areas = new Map<number, Area>();
  for (const row of await selectCounts(db, { scope, level, ranges })) {
    if (type !== undefined && row.type !== type) continue;
    const area = areas.get(row.area) ?? {
      level,
      area: row.area,
      count: 0,
      rowSum: 0,
      columnSum: 0,
      byType: {},
    };
    area.count += row.count;
    area.rowSum += row.rowSum;
    area.columnSum += row.columnSum;
    area.byType[row.type] = row.count;
    areas.set(row.area, area);
  }
  return [...areas.values()].sort((one, other) => one.area - other.area);
}

/** An area is shown at the grid point nearest the middle of its jobs' own, so nothing finer than a cell is ever given. */
export function toMapArea(area: Area): MapArea {
  const { level, count, byType } = area;
  const { lat, lng } = pointOfPlace({
    row: Math.round(area.rowSum / count),
    column: Math.round(area.columnSum / count),
  });
  const extent = level === 0 || count === 1 ? 'cell' : 'region';
  return { lat, lng, count, byType, extent, jobId: null };
}
