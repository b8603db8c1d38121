import { RADIANS } from '@pestwatch/contract';
import type { Point } from '@pestwatch/contract';
import { sql } from 'kysely';
import type { SelectQueryBuilder, SqlBool } from 'kysely';
import { double } from '../db/columns';
import type { Db, Tables } from '../db/database';
import { haversineWithin } from '../map/haversine';
import { alarmWindows } from './alarmWindows';

/** The alarms that are on, cover the type and reach the exact point. The caller selects its columns. */
export function matchAlarms(
  db: Db,
  job: Point & { type: string },
): SelectQueryBuilder<Tables, 'properties', object> {
  // Both engines call the columns of a VALUES list column1, column2 and so on.
  const windows = sql.join(
    alarmWindows(job).map(({ radiusKm, latBand, west, east }) => {
      const limit = haversineWithin(radiusKm);
      return sql`(${double(radiusKm)}, cast(${latBand} as integer), ${double(west)}, ${double(east)}, ${double(limit)})`;
    }),
  );
  const halfRadians = double(RADIANS / 2);

  return (
    db
      .selectFrom(sql`(values ${windows})`.as('windows'))
      // SQLite keeps the order of a cross join: each window is one seek in the index.
      .crossJoin('properties')
      .where('alarmOn', '=', sql.lit(true))
      .where(sql<SqlBool>`"radiusKm" = windows.column1`)
      .where(sql<SqlBool>`"latBand" = windows.column2`)
      .where(sql<SqlBool>`lng between windows.column3 and windows.column4`)
      .where('types', 'like', `%"${job.type}"%`)
      .where(
        sql<SqlBool>`power(sin((lat - ${double(job.lat)}) * ${halfRadians}), 2)
          + ${double(Math.cos(job.lat * RADIANS))} * cos(radians(lat))
          * power(sin((lng - ${double(job.lng)}) * ${halfRadians}), 2)
          <= windows.column5`,
      )
  );
}
