import type { Point } from '@pestwatch/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import { compileOnce } from '../../db/compileOnce';
import type { Db } from '../../db/database';
import type { StreetRow } from '../../db/schema/addresses';
import { isWithinTypos } from '../typos';

const MOST_STREETS = 30;

/** Pads a list to a power of two, so that few differently shaped statements are prepared. */
function padded(values: string[]): string[] {
  const distinct = [...new Set(values)];
  const length = 2 ** Math.ceil(Math.log2(Math.max(distinct.length, 8)));
  return Array.from({ length }, (_, at) => distinct[at] ?? '?');
}

export function streetsInCities(
  db: Db,
  stems: string[],
  cityKeys: string[],
): Promise<StreetRow[]> {
  return db
    .selectFrom('streets')
    .selectAll()
    .where('stem', 'in', padded(stems))
    .where('cityKey', 'in', padded(cityKeys))
    .limit(MOST_STREETS * 2)
    .execute();
}

/** The cities' streets whose stem is one typo from this one. */
export async function streetsSpelledLike(
  db: Db,
  stem: string,
  cityKeys: string[],
): Promise<StreetRow[]> {
  // One typo leaves the start or the end of a word as it was.
  const kept = Math.floor((stem.length - 1) / 2);
  const alike = await db
    .selectFrom('streets')
    .select('stem')
    .distinct()
    .where('cityKey', 'in', padded(cityKeys))
    .where(sql`length(stem)`, '>=', stem.length - 1)
    .where(sql`length(stem)`, '<=', stem.length + 1)
    .where(({ eb, or }) =>
      or([
        eb('stem', 'like', `${stem.slice(0, kept)}%`),
        eb('stem', 'like', `%${stem.slice(-kept)}`),
      ]),
    )
    .execute();
  const stems = alike
    .map(row => row.stem)
    .filter(other => isWithinTypos(stem, other, 1));
  return stems.length > 0 ? streetsInCities(db, stems, cityKeys) : [];
}

/** The streets of one of these names, in cities whose name begins alike. */
export function streetsInCitiesLike(
  db: Db,
  stems: string[],
  cityKey: string,
): Promise<StreetRow[]> {
  const start = cityKey.slice(0, 2);
  return db
    .selectFrom('streets')
    .selectAll()
    .where('stem', 'in', padded(stems))
    .where('cityKey', '>=', start)
    .where('cityKey', '<', `${start}\uffff`)
    .where(sql`abs(length("cityKey") - ${cityKey.length})`, '<=', 2)
    .limit(MOST_STREETS * 4)
    .execute()
    .then(rows => rows.filter(row => isWithinTypos(cityKey, row.cityKey, 2)));
}

export const stemIn = (stems: string[]): Expression<SqlBool> =>
  sql`stem in (${sql.join(padded(stems))})`;

export const stemBegins = (prefix: string): Expression<SqlBool> =>
  sql`stem >= ${prefix} and stem < ${`${prefix}\uffff`}`;

/** The streets in one of the postcodes, then the nearest. */
export function nearestStreets(
  db: Db,
  named: Expression<SqlBool>,
  postcodes: string[],
  { lat, lng }: Point,
): Promise<StreetRow[]> {
  const shrink = Math.cos((lat * Math.PI) / 180);
  // The index alone answers the inner query, which matters for a name that thousands of towns have.
  const nearest = db
    .selectFrom('streets')
    .select('id')
    .where(named)
    .orderBy(sql`postcode in (${sql.join(padded(postcodes))})`, 'desc')
    .orderBy(sql`abs(lat - ${lat}) + abs(lng - ${lng}) * ${shrink}`)
    .limit(MOST_STREETS);
  return db
    .selectFrom('streets')
    .selectAll()
    .where('id', 'in', nearest)
    .execute();
}

/** The houses whose numbers are closest to `number`, ranges that hold it first. */
export const housesAround = compileOnce(
  (db, args: { streetId: number; number: number }) =>
    db
      .selectFrom('houses')
      .selectAll()
      .where('streetId', '=', args.streetId)
      .orderBy(
        sql`abs("firstNumber" - ${args.number}) + abs("lastNumber" - ${args.number}) - ("lastNumber" - "firstNumber")`,
      )
      .orderBy('number')
      .limit(12),
);

export const middleOfStreet = compileOnce((db, args: { streetId: number }) =>
  db
    .selectFrom('houses')
    .select(({ fn }) => [
      fn.avg<number | null>('lat').as('lat'),
      fn.avg<number | null>('lng').as('lng'),
    ])
    .where('streetId', '=', args.streetId),
);

/** About 30 m. */
const HOUSE_DEGREES = 0.0003;
/** About 1 km. A street's own point is that of any one of its houses. */
const STREET_DEGREES = 0.01;

/** The imported houses beside a point, each with its street. */
export function importedHousesNear(
  db: Db,
  { lat, lng }: Point,
): Promise<
  Pick<StreetRow, 'name' | 'city' | 'region' | 'postcode' | 'lat' | 'lng'>[]
> {
  const near = (table: string, degrees: number): Expression<SqlBool> =>
    sql`${sql.id(table, 'lat')} between ${lat - degrees} and ${lat + degrees}
      and ${sql.id(table, 'lng')} between ${lng - degrees} and ${lng + degrees}`;
  return db
    .selectFrom('streets')
    .innerJoin('houses', 'houses.streetId', 'streets.id')
    .select(['name', 'city', 'region', 'postcode', 'houses.lat', 'houses.lng'])
    .where('regionId', 'is', null)
    .where(near('streets', STREET_DEGREES))
    .where(near('houses', HOUSE_DEGREES))
    .limit(MOST_STREETS)
    .execute();
}
