import type { Compilable, CompiledQuery, DialectAdapter } from 'kysely';
import type { Db } from './database';

class Placeholder {
  constructor(
    readonly set: number,
    readonly name: string,
  ) {}
}

const placeholders = (set: number): object =>
  new Proxy({}, { get: (_, name: string) => new Placeholder(set, name) });

/** Like `compileOnce`, for a query with several sets of arguments. It is built once for each number of sets. */
export function compileForSets<Args extends object, Row>(
  build: (db: Db, sets: Args[]) => Compilable<Row>,
): (db: Db, sets: Args[]) => Promise<Row[]> {
  const byDatabase = new WeakMap<DialectAdapter, CompiledQuery<Row>[]>();

  return async (db, sets) => {
    const executor = db.getExecutor();
    let byCount = byDatabase.get(executor.adapter);
    if (!byCount) byDatabase.set(executor.adapter, (byCount = []));
    const compiled = (byCount[sets.length] ??= build(
      db,
      sets.map((_, set) => placeholders(set) as Args),
    ).compile());
    const parameters = compiled.parameters.map(value =>
      value instanceof Placeholder
        ? sets[value.set]?.[value.name as keyof Args]
        : value,
    );
    return (await executor.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}

/**
 * Builds a hot query once, not on every call. Without it, saving takes 20% longer, and polling for alerts 60%.
 * `build` gets placeholders for its arguments, so it can pass them as values but cannot look at them.
 */
export function compileOnce<Args extends object, Row>(
  build: (db: Db, args: Args) => Compilable<Row>,
): (db: Db, args: Args) => Promise<Row[]> {
  const run = compileForSets<Args, Row>((db, [args]) =>
    build(db, args as Args),
  );
  return (db, args) => run(db, [args]);
}
