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
const haversineTo = (
  lat: Value,
  lngGap: Value,
  cosLat: Value = sql`cos(radians(${lat}))`,
): Value =>
  sql`(power(sin((lat - ${lat}) * ${double(sql.lit(RADIANS / 2))}), 2)
    + cos(radians(lat)) * ${cosLat} * power(sin(${lngGap} * ${double(sql.lit(RADIANS / 2))}), 2))`;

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
    haversineTo(
      double(lat),
      sql`(lng - ${double(lng)})`,
      double(Math.cos(lat * RADIANS)),
    );

  // One parameter for them all, so that the statement's text is fixed and is prepared once.
  const windows = JSON.stringify(
    alarmWindows(cell).map(window => ({
      ...window,
      radius: haversineWithin(window.radiusKm),
      inner: haversineOfKm(window.radiusKm - CELL_REACH_KM),
      outer: haversineWithin(window.radiusKm + CELL_REACH_KM),
    })),
  );
  const number = (name: string): Value =>
    sql`cast(value ->> ${sql.lit(name)} as double precision) as ${sql.ref(name)}`;
  const columns = sql`id, "userId", lat, lng, radius, "inner", "outer", ${haversineToPoint(cell)} as "toGridPoint"`;
  const inWindow = sql`properties where "alarmOn" = true and properties."radiusKm" = windows."radiusKm"
    and properties."latBand" = windows."latBand" and lng between windows.west and windows.east
    and types like ${`%"${job.type}"%`} and "userId" not in (${sql.join(['', ...spared])})`;
  // Each window is one seek in the index: SQLite keeps a cross join's order, and an offset makes PostgreSQL keep a lateral one's.
  const [eachOf, near] = onPostgres(db)
    ? [
        sql`jsonb_array_elements`,
        sql`select hits.* from windows cross join lateral (select ${columns} from ${inWindow} offset 0) as hits`,
      ]
    : [
        sql`json_each`,
        sql`select ${columns} from windows cross join ${inWindow}`,
      ];

  // The grid point decides for most alarms. Only those between `inner` and `outer` are compared with the cell's outline.
  return sql`(
    with windows as materialized (
      select cast(value ->> 'latBand' as integer) as "latBand",
        ${sql.join(['radiusKm', 'west', 'east', 'radius', 'inner', 'outer'].map(number))}
      from ${eachOf}(${windows})
    ), near as materialized (
      ${near}
    ), touching as materialized (
      select id, "userId", ${haversineToPoint(job)} <= radius as "reachesJob",
        ("toGridPoint" > radius or ${farthest} > radius) as "isEdge"
      from near where "toGridPoint" > "inner" and "toGridPoint" <= "outer"
        and ("toGridPoint" <= radius or ${nearest} <= radius)
    )
    select id, "userId" from near where "toGridPoint" <= "inner"
    union all
    select id, "userId" from touching
    where "reachesJob" or (select count(*) from touching where "isEdge") > 1
  )`;
}
