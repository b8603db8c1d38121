import { distanceKm, type Point } from '@pestwatch/contract';
import type { Database } from '../db/database';
import type { HouseRow, StreetRow } from '../db/schema/addresses';
import { gazetteer, type Locality } from '../places/gazetteer';
import { parseHouseNumber } from '../places/streets/houseNumber';
import { stemOf } from '../places/streets/streetName';
import {
  streetIdOf,
  upsertHouses,
  writeInParts,
} from '../places/streets/writeStreets';
import { nameKey, wordsOf } from '../places/words';
import {
  type Offset,
  type Road,
  roadBeside,
  type StreetLayers,
} from '../tiles/streetLayers';

const SAMPLE_EVERY_M = 150;
const HOUSE_TO_STREET_M = 60;
const MAX_SUBURBS = 5;
/** Points are rounded to this, about 200 m, so that neighbours share one search for their suburbs. */
const SUBURB_STEPS_PER_DEGREE = 500;

/** A map has no suburb boundaries, so a point may be in any suburb whose centre is not much further than the nearest. */
function possibleSuburbs(point: Point): Locality[] {
  const nearest = gazetteer().around(point, MAX_SUBURBS);
  const reachKm = distanceKm(point, nearest[0]!) * 1.5 + 1.5;
  return nearest.filter(suburb => distanceKm(point, suburb) <= reachKm);
}

/** Points along a road: one every `SAMPLE_EVERY_M`, and always the middle of a short one. */
function pointsAlong({ segments }: Road): Offset[] {
  const lengths = segments.map(([a, b]) => Math.hypot(b.x - a.x, b.y - a.y));
  const total = lengths.reduce((sum, length) => sum + length, 0);
  const step = total / Math.ceil(total / SAMPLE_EVERY_M);
  const points: Offset[] = [];
  let next = step / 2;
  segments.forEach(([a, b], at) => {
    const length = lengths[at]!;
    for (; next < length; next += step) {
      const share = next / length;
      points.push({
        x: a.x + (b.x - a.x) * share,
        y: a.y + (b.y - a.y) * share,
      });
    }
    next -= length;
  });
  return points;
}

/** Turns a region's tiles into the geocoder's streets and houses, one row for each street in each suburb. */
export class StreetIndexer {
  /** How good each street's point is so far. The one nearest the suburb's centre is the surest to be inside it. */
  private readonly best = new Map<
    string,
    { id: number; km: number; isNearCity: boolean }
  >();
  private readonly suburbs = new Map<string, Locality[]>();
  private streets = new Map<number, StreetRow>();
  private houses = new Map<string, HouseRow>();
  private nearbyHouses = new Map<string, HouseRow>();
  readonly names = new Set<string>();
  houseCount = 0;

  constructor(private readonly regionId: number) {}

  addTile({ roads, houses, contains, toPoint }: StreetLayers): void {
    this.suburbs.clear();
    for (const road of roads) {
      for (const at of pointsAlong(road))
        this.addStreet(road.name, toPoint(at));
    }
    for (const { number, at } of houses()) {
      const road = contains(at) && roadBeside(roads, at, HOUSE_TO_STREET_M);
      if (!road) continue;
      // One building may have several, as in "50;52;54".
      for (const one of number.split(/[;,]/)) {
        this.addHouse(road.name, one.trim(), toPoint(at));
      }
    }
  }

  private suburbsAt({ lat, lng }: Point): Locality[] {
    const round = (degrees: number): number =>
      Math.round(degrees * SUBURB_STEPS_PER_DEGREE) / SUBURB_STEPS_PER_DEGREE;
    const rounded = { lat: round(lat), lng: round(lng) };
    const key = `${rounded.lat} ${rounded.lng}`;
    const found = this.suburbs.get(key) ?? possibleSuburbs(rounded);
    this.suburbs.set(key, found);
    return found;
  }

  private addStreet(name: string, point: Point): void {
    this.names.add(name);
    this.suburbsAt(point).forEach((suburb, rank) => {
      const key = `${suburb.id} ${name}`;
      const isNearCity = rank > 0;
      const km = distanceKm(point, suburb);
      const known = this.best.get(key);
      const isBetter =
        !known ||
        (known.isNearCity === isNearCity ? km < known.km : !isNearCity);
      if (!isBetter) return;
      const id = known?.id ?? streetIdOf(`region ${this.regionId} ${key}`);
      this.best.set(key, { id, km, isNearCity });
      const unwritten = this.streets.get(id) ?? this.rowOf(id, name, suburb);
      this.streets.set(id, { ...unwritten, ...point, isNearCity });
    });
  }

  private rowOf(id: number, name: string, suburb: Locality): StreetRow {
    return {
      id,
      stem: stemOf(wordsOf(name)),
      name,
      city: suburb.name,
      cityKey: nameKey(suburb.name),
      region: suburb.region.suffix.replace(/^,? /, ''),
      postcode: suburb.postcodes[0] ?? '',
      lat: suburb.lat,
      lng: suburb.lng,
      regionId: this.regionId,
      isNearCity: true,
    };
  }

  private addHouse(street: string, typed: string, point: Point): void {
    const house = /^\d/.test(typed) && parseHouseNumber(typed);
    if (!house) return;
    this.houseCount++;
    this.suburbsAt(point).forEach((suburb, rank) => {
      const streetId = this.best.get(`${suburb.id} ${street}`)?.id;
      if (streetId === undefined) return;
      (rank === 0 ? this.houses : this.nearbyHouses).set(
        `${streetId} ${house.number}`,
        { streetId, ...house, ...point },
      );
    });
  }

  /** Writes what was added since the last call. Streets go first, so that every house has one to be removed with. */
  async write(database: Database): Promise<void> {
    const { db } = database;
    const { streets, houses, nearbyHouses } = this;
    this.streets = new Map();
    this.houses = new Map();
    this.nearbyHouses = new Map();
    const inKeyOrder = (rows: Map<string, HouseRow>): HouseRow[] =>
      [...rows.values()].sort((a, b) => a.streetId - b.streetId);

    const streetRows = [...streets.values()].sort((a, b) => a.id - b.id);
    await writeInParts(database, streetRows, part =>
      db
        .insertInto('streets')
        .values(part)
        .onConflict(conflict =>
          conflict.column('id').doUpdateSet(({ ref }) => ({
            lat: ref('excluded.lat'),
            lng: ref('excluded.lng'),
            isNearCity: ref('excluded.isNearCity'),
          })),
        )
        .execute(),
    );
    await writeInParts(database, inKeyOrder(houses), part =>
      upsertHouses(db, part),
    );
    // A long street's numbers start again in the next suburb, and this suburb's own must stay.
    await writeInParts(database, inKeyOrder(nearbyHouses), part =>
      db
        .insertInto('houses')
        .values(part)
        .onConflict(conflict => conflict.doNothing())
        .execute(),
    );
  }
}
