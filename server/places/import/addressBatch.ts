import { setTimeout as pause } from 'node:timers/promises';
import type { Database } from '../../db/database';
import type { HouseRow, StreetRow } from '../../db/schema/addresses';
import type { Address } from './checkRow';
import { districtOf, streetOf } from './streetOf';

const ROWS_PER_STATEMENT = 2048;
/** SQLite has one writer, and a running server needs its turn. */
const SQLITE_PAUSE_MS = 10;

/** Sizes are powers of two, so that few differently shaped statements are prepared. */
function* statementsOf<Row>(rows: Row[]): Generator<Row[]> {
  for (
    let start = 0, size = ROWS_PER_STATEMENT;
    start < rows.length;
    start += size
  ) {
    while (size > rows.length - start) size /= 2;
    yield rows.slice(start, start + size);
  }
}

/** Gathers addresses and writes them in key order, which touches far fewer pages than the file's order would. */
export class AddressBatch {
  private readonly streets = new Map<string, StreetRow>();
  private readonly houses = new Map<string, HouseRow>();

  get size(): number {
    return this.houses.size;
  }

  add(address: Address): void {
    const { house, lat, lng } = address;
    const district = districtOf(address);
    const spelling = `${address.street}|${address.city}|${address.postcode}|${district}`;
    const street = this.streets.get(spelling) ?? streetOf(address, district);
    this.streets.set(spelling, street);
    // The units of one building are one house.
    this.houses.set(`${street.id} ${house.number}`, {
      streetId: street.id,
      number: house.number,
      firstNumber: house.firstNumber,
      lastNumber: house.lastNumber,
      lat,
      lng,
    });
  }

  /** Each statement commits by itself. Stopping between two loses nothing that importing again does not bring. */
  async write({ db, engine }: Database): Promise<void> {
    const giveWay = async (): Promise<void> => {
      if (engine === 'sqlite') await pause(SQLITE_PAUSE_MS);
    };

    const streets = [...this.streets.values()].sort((a, b) => a.id - b.id);
    for (const rows of statementsOf(streets)) {
      await db
        .insertInto('streets')
        .values(rows)
        .onConflict(conflict => conflict.doNothing())
        .execute();
      await giveWay();
    }

    const houses = [...this.houses.values()].sort(
      (a, b) => a.streetId - b.streetId,
    );
    for (const rows of statementsOf(houses)) {
      await db
        .insertInto('houses')
        .values(rows)
        .onConflict(conflict =>
          conflict
            .columns(['streetId', 'number'])
            .doUpdateSet(({ ref }) => ({
              lat: ref('excluded.lat'),
              lng: ref('excluded.lng'),
            }))
            .where(({ eb, or, ref }) =>
              or([
                eb('houses.lat', '!=', ref('excluded.lat')),
                eb('houses.lng', '!=', ref('excluded.lng')),
              ]),
            ),
        )
        .execute();
      await giveWay();
    }
  }
}
