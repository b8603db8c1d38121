import type { Database } from '../../db/database';
import type { HouseRow, StreetRow } from '../../db/schema/addresses';
import { upsertHouses, writeInParts } from '../streets/writeStreets';
import type { Address } from './checkRow';
import { districtOf, streetOf } from './streetOf';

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

  /** Each statement commits by itself. An import that stops between two is finished by running it again. */
  async write(database: Database): Promise<void> {
    const { db } = database;
    const streets = [...this.streets.values()].sort((a, b) => a.id - b.id);
    await writeInParts(database, streets, rows =>
      db
        .insertInto('streets')
        .values(rows)
        .onConflict(conflict => conflict.doNothing())
        .execute(),
    );
    const houses = [...this.houses.values()].sort(
      (a, b) => a.streetId - b.streetId,
    );
    await writeInParts(database, houses, rows => upsertHouses(db, rows));
  }
}
