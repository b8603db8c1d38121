import { CATALOGUE } from '@pestwatch/contract';
import type { MapArea, MapQuery, Point } from '@pestwatch/contract';
import { sql } from 'kysely';
import { compileOnce } from '../db/compileOnce';
import type { Db } from '../db/database';
import { mapKeyOf, placeOfKey } from './cells';
import { levelFor } from './levels';
import { packRanges, selectInRanges } from './ranges';
import type { KeyRange } from './ranges';
import { readAreas, toMapArea } from './readAreas';
import type { Area } from './readAreas';

const FEW_JOBS = 100;
/** Once areas are cells, zooming in no longer splits them. */
const FEW_JOBS_UP_CLOSE = 500;

function mapKeysOf({ area, level }: Area): KeyRange {
  const first = mapKeyOf(placeOfKey(area)) * 4 ** level;
  return [first, first + 4 ** level - 1];
}

interface PinView {
  businessId: string;
  ranges: string;
  type?: string;
}

const pinsOfTypes = (typesOf: (view: PinView) => unknown[]) =>
  compileOnce((db, view: PinView) => ({
    compile: () =>
      selectInRanges<Point & { id: string; type: string }>(db, {
        ranges: view.ranges,
        table: 'jobs',
        key: 'mapKey',
        select: sql`jobs.id, jobs.type, lat, lng`,
        where: sql`"businessId" = ${view.businessId} and jobs.type in (${sql.join(typesOf(view))}) and "mapKey" is not null`,
      }).compile(db),
  }));
const selectPinsOfType = pinsOfTypes(view => [view.type]);
const selectAllPins = pinsOfTypes(() =>
  CATALOGUE.types.map(({ id }) => sql.lit(id)),
);

async function readPins(
  db: Db,
  businessId: string,
  areas: Area[],
  onlyType: string | undefined,
): Promise<MapArea[]> {
  if (areas.length === 0) return [];
  const ranges = packRanges(areas.map(mapKeysOf));
  const selectPins = onlyType ? selectPinsOfType : selectAllPins;
  const rows = await selectPins(db, { businessId, ranges, type: onlyType });
  // Each engine finds them in an order of its own.
  rows.sort((one, other) => (one.id < other.id ? -1 : 1));
  return rows.map(({ id, type, lat, lng }) => ({
    lat,
    lng,
    count: 1,
    byType: { [type]: 1 },
    extent: 'job',
    jobId: id,
  }));
}

/** Every job at its exact point while few are in view. Otherwise only a job alone in its area is, and the rest are counted. */
export async function readBusinessMap(
  db: Db,
  businessId: string,
  query: MapQuery,
): Promise<MapArea[]> {
  const level = levelFor(query.bounds, query.zoom);
  const areas = await readAreas(db, businessId, level, query);
  const total = areas.reduce((sum, area) => sum + area.count, 0);
  const few = total <= (level === 0 ? FEW_JOBS_UP_CLOSE : FEW_JOBS);
  const pinned = (area: Area): boolean => few || area.count === 1;
  return [
    ...areas.filter(area => !pinned(area)).map(toMapArea),
    ...(await readPins(db, businessId, areas.filter(pinned), query.type)),
  ];
}
