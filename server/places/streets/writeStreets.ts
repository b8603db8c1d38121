import { hash } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database, Db } from '../../db/database';
import type { HouseRow } from '../../db/schema/addresses';

const ROWS_PER_STATEMENT = 2048;
const SQLITE_PAUSE_MS = 10;
/** As many as a number holds exactly. */
const ID_HEX_DIGITS = 13;

/** The same street always gets the same id, so that loading it again finds its row. */
export const streetIdOf = (identity: string): number =>
  parseInt(hash('sha256', identity).slice(0, ID_HEX_DIGITS), 16);

/** SQLite has one writer, so a command pauses after each write to let a running server in. */
export async function letServerWrite({ engine }: Database): Promise<void> {
  if (engine === 'sqlite') await pause(SQLITE_PAUSE_MS);
}

/** Writes rows in statements that each commit. Their sizes are powers of two, so that few are prepared. */
export async function writeInParts<Row>(
  database: Database,
  rows: Row[],
  write: (part: Row[]) => Promise<unknown>,
): Promise<void> {
  let size = ROWS_PER_STATEMENT;
  for (let start = 0; start < rows.length; start += size) {
    while (size > rows.length - start) size /= 2;
    await write(rows.slice(start, start + size));
    await letServerWrite(database);
  }
}

/** A house that is already there takes the new point. */
export async function upsertHouses(db: Db, rows: HouseRow[]): Promise<void> {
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
}

/** Until autovacuum runs, PostgreSQL would plan look-ups as if the tables were empty. */
export async function analyzeStreets({ db, engine }: Database): Promise<void> {
  if (engine === 'postgres') {
    await sql`vacuum analyze streets, houses`.execute(db);
  }
}
