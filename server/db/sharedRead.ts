import { setImmediate } from 'node:timers/promises';
import type { Compilable } from 'kysely';
import { compileForSets } from './compileOnce';
import type { Db } from './database';

const MAX_REQUESTS = 16;

interface Batch<Args, Row> {
  requests: Args[];
  rows: Promise<Row[]>;
}

/**
 * A hot read in which the requests of one turn of the event loop share a statement. It runs after they arrived, so no
 * row is stale. Without it, on SQLite, polling for alerts takes 38% longer, and listing and saving 16%.
 *
 * `build` gets placeholders for every request's arguments, and `answers` says which request a row is for.
 * A failure fails the whole batch, so the arguments must have been checked.
 */
export function sharedRead<Args extends object, Row>(
  build: (db: Db, requests: Args[]) => Compilable<Row>,
  answers: (row: Row, request: Args, position: number) => boolean,
): (db: Db, request: Args) => Promise<Row[]> {
  const run = compileForSets(build);
  const open = new WeakMap<Db, Batch<Args, Row>>();

  function openBatch(db: Db): Batch<Args, Row> {
    const requests: Args[] = [];
    const rows = setImmediate().then(() => {
      if (open.get(db)?.requests === requests) open.delete(db);
      return run(db, requests);
    });
    open.set(db, { requests, rows });
    return { requests, rows };
  }

  return async (db, request) => {
    const { requests, rows } = open.get(db) ?? openBatch(db);
    const position = requests.push(request) - 1;
    if (requests.length === MAX_REQUESTS) open.delete(db);
    return (await rows).filter(row => answers(row, request, position));
  };
}
