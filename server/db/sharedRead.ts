import type { Compilable } from 'kysely';
import { batched } from './batched';
import { compileForSets } from './compileOnce';
import type { Db } from './database';

/**
 * A hot read in which requests that arrive together share a round trip. Each is read after it arrived, so no row is stale.
 * `build` gets placeholders for every request's arguments, and `answers` says which request a row is for.
 */
export function sharedRead<Args extends object, Row>(
  build: (db: Db, requests: Args[]) => Compilable<Row>,
  answers: (row: Row, request: Args, position: number) => boolean,
): (db: Db, request: Args) => Promise<Row[]> {
  const run = compileForSets(build);
  const readers = new WeakMap<Db, (request: Args) => Promise<Row[]>>();

  return (db, request) => {
    let read = readers.get(db);
    if (!read) {
      read = batched(async (requests: Args[]) => {
        const rows = await run(db, requests);
        return requests.map((each, position) =>
          rows.filter(row => answers(row, each, position)),
        );
      });
      readers.set(db, read);
    }
    return read(request);
  };
}
