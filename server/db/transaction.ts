import type { Db, Tx } from './database';
import { DatabaseUnavailable, isDeadlock } from './faults';

const ATTEMPTS = 3;

const commitHooks = new WeakMap<Tx, (() => void)[]>();

/**
 * Runs `work` in one transaction, again if PostgreSQL broke a deadlock with it.
 * `work` must query only through `tx`, and await nothing else: SQLite has one connection, and everyone waits for it.
 */
export async function transact<Result>(
  db: Db,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    const hooks: (() => void)[] = [];
    let failure: unknown;
    let result: Result;
    try {
      result = await db.transaction().execute(tx => {
        commitHooks.set(tx, hooks);
        return work(tx).catch((error: unknown) => {
          failure = error;
          throw error;
        });
      });
    } catch (error) {
      // When the connection is lost before the rollback, the first error is the one that names the cause.
      const cause =
        error instanceof DatabaseUnavailable ? (failure ?? error) : error;
      if (isDeadlock(cause) && attempt < ATTEMPTS) continue;
      throw cause;
    }
    for (const hook of hooks) hook();
    return result;
  }
}

/** Runs `hook` once the transaction has committed, and never if it rolls back. */
export function afterCommit(tx: Tx, hook: () => void): void {
  const hooks = commitHooks.get(tx);
  if (!hooks)
    throw new Error('afterCommit needs a transaction from transact().');
  hooks.push(hook);
}
