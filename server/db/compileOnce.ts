import type { Compilable, CompiledQuery, DialectAdapter } from 'kysely';
import type { Db } from './database';

class Placeholder {
  constructor(readonly name: string) {}
}

const placeholders = new Proxy(
  {},
  { get: (_, name: string) => new Placeholder(name) },
);

/**
 * Builds a hot query once, not on every call.
 * `build` gets placeholders for its arguments, so it can pass them as values but cannot look at them.
 */
export function compileOnce<Args extends object, Row>(
  build: (db: Db, args: Args) => Compilable<Row>,
): (db: Db, args: Args) => Promise<Row[]> {
  const byDatabase = new WeakMap<DialectAdapter, CompiledQuery<Row>>();

  return async (db, args) => {
    const executor = db.getExecutor();
    let compiled = byDatabase.get(executor.adapter);
    if (!compiled) {
      compiled = build(db, placeholders as Args).compile();
      byDatabase.set(executor.adapter, compiled);
    }
    const parameters = compiled.parameters.map(value =>
      value instanceof Placeholder ? args[value.name as keyof Args] : value,
    );
    return (await executor.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
