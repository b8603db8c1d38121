import type { Database, Db } from '../db/database';
import type { RegionRow } from '../db/schema/addresses';
import { transact } from '../db/transaction';
import { letServerWrite } from '../places/streets/writeStreets';

const STREETS_PER_DELETE = 500;
const TILES_PER_DELETE = 100;

/** With those that are not finished, in the order in which they were begun. */
export const listRegions = (db: Db): Promise<RegionRow[]> =>
  db.selectFrom('regions').selectAll().orderBy('id').execute();

export async function beginRegion(
  db: Db,
  region: Omit<RegionRow, 'id' | 'addedAt'>,
): Promise<RegionRow> {
  const id = ((await listRegions(db)).at(-1)?.id ?? 0) + 1;
  const row = { ...region, id, addedAt: null };
  await db.insertInto('regions').values(row).execute();
  return row;
}

export async function storedTileIds(
  db: Db,
  regionId: number,
): Promise<Set<number>> {
  const rows = await db
    .selectFrom('regionTiles')
    .select('tileId')
    .where('regionId', '=', regionId)
    .execute();
  return new Set(rows.map(row => row.tileId));
}

/** Deletes in small steps, so that a running server can write between them. Running it again finishes one that was stopped. */
export async function removeRegion(
  database: Database,
  id: number,
): Promise<void> {
  const { db } = database;
  await db
    .updateTable('regions')
    .set({ addedAt: null })
    .where('id', '=', id)
    .execute();

  const deleteSomeStreets = (): Promise<boolean> =>
    transact(db, async tx => {
      const rows = await tx
        .selectFrom('streets')
        .select('id')
        .where('regionId', '=', id)
        .limit(STREETS_PER_DELETE)
        .execute();
      const ids = rows.map(row => row.id);
      if (ids.length === 0) return false;
      await tx.deleteFrom('houses').where('streetId', 'in', ids).execute();
      await tx.deleteFrom('streets').where('id', 'in', ids).execute();
      return true;
    });
  while (await deleteSomeStreets()) await letServerWrite(database);

  const tileIds = [...(await storedTileIds(db, id))];
  while (tileIds.length > 0) {
    await db
      .deleteFrom('regionTiles')
      .where('regionId', '=', id)
      .where('tileId', 'in', tileIds.splice(-TILES_PER_DELETE))
      .execute();
    await letServerWrite(database);
  }
  await db.deleteFrom('regions').where('id', '=', id).execute();
}
