import { CELLS_PER_DEGREE, RADIANS, gridPoint } from '@pestwatch/contract';
import type { Point } from '@pestwatch/contract';
import { sql } from 'kysely';
import type { Expression, RawBuilder } from 'kysely';
import { double } from '../db/columns';
import type { Db } from '../db/database';
import { onPostgres } from '../db/onPostgres';
import { haversineOfKm, haversineWithin } from '../map/haversine';
import { CELL_REACH_KM, alarmWindows } from './alarmWindows';

type Value = Expression<unknown>;

const HALF_CELL = 0.5 / CELLS_PER_DEGREE;

/** From an alarm to the point at that latitude, so many degrees of longitude away. */
const haversineTo = (lat: Value, lngGap: Value): Value =>
  sql`(power(sin((lat - ${lat}) * ${double(sql.lit(RADIANS / 2))}), 2)
    + cos(radians(lat)) * cos(radians(${lat})) * power(sin(${lngGap} * ${double(sql.lit(RADIANS / 2))}), 2))`;

/** The haversines from an alarm to the nearest and the farthest point of the cell. */
function haversinesToCell(
  db: Db,
  cell: Point,
): { nearest: Value; farthest: Value } {
  const least = sql.raw(onPostgres(db) ? 'least' : 'min');
  const greatest = sql.raw(onPostgres(db) ? 'greatest' : 'max');
  const south = double(Math.max(-90, cell.lat - HALF_CELL));
  const north = double(Math.min(90, cell.lat + HALF_CELL));
  const halfCell = double(sql.lit(HALF_CELL));
  // The short way round, across 180° too.
  const gap = sql`(180 - abs(180 - abs(lng - ${double(cell.lng)})))`;
  const nearGap = sql`${greatest}(0, ${gap} - ${halfCell})`;
  const farGap = sql`${least}(180, ${gap} + ${halfCell})`;
  // On a sphere, a meridian's nearest point lies poleward of the alarm.
  const foot = sql`degrees(atan2(sin(radians(lat)), cos(radians(lat)) * cos(radians(${nearGap}))))`;
  return {
    nearest: haversineTo(
      sql`${least}(${north}, ${greatest}(${south}, ${foot}))`,
      nearGap,
    ),
    farthest: sql`${greatest}(${haversineTo(south, farGap)}, ${haversineTo(north, farGap)})`,
  };
}

/**
 * The alarms that go off for a job, among those that are on, cover its type, and belong to nobody who is `spared`.
 *
 * An edge alarm reaches some of the job's cell and not all of it. A lone one is decided by the exact point.
 * Two or more all go off, because their answers together would place the house inside its cell.
 */
export function matchAlarms(
  db: Db,
  job: Point & { type: string },
  spared: string[] = [],
): RawBuilder<{ id: string; userId: string }> {
  const cell = gridPoint(job);
  const { nearest, farthest } = haversinesToCell(db, cell);
  const haversineToPoint = ({ lat, lng }: Point): Value =>
    haversineTo(double(lat), sql`(lng - ${double(lng)})`);

  // Both engines call the columns of a VALUES list column1, column2 and so on.
  const windows = alarmWindows(cell).map(
    ({ radiusKm, latBand, west, east }) => {
      const limits = [
        haversineWithin(radiusKm),
        haversineOfKm(radiusKm - CELL_REACH_KM),
      ];
      return sql`(${double(radiusKm)}, cast(${latBand} as integer), ${sql.join([west, east, ...limits].map(double))})`;
    },
  );

  // SQLite keeps the order of a cross join, so each window is one seek in the index.
  // Most alarms are well inside their radius, and skip the costlier comparison with the cell's outline.
  return sql`(
    with near as materialized (
      select id, "userId", lat, lng, windows.column5 as radius,
        ${haversineToPoint(cell)} <= windows.column6 as "wellInside"
      from (values ${sql.join(windows)}) as windows cross join properties
      where "alarmOn" = true and "radiusKm" = windows.column1 and "latBand" = windows.column2
        and lng between windows.column3 and windows.column4
        and types like ${`%"${job.type}"%`} and "userId" not in (${sql.join(['', ...spared])})
    ), touching as materialized (
      select id, "userId", ${haversineToPoint(job)} <= radius as "reachesJob", ${farthest} > radius as "isEdge"
      from near where not "wellInside" and ${nearest} <= radius
    )
    select id, "userId" from near where "wellInside"
    union all
    select id, "userId" from touching
    where "reachesJob" or (select count(*) from touching where "isEdge") > 1
  )`;
}
