import { sql } from 'kysely';
import type { Engine, Tx } from './database';

/** The advisory lock that deleting a user or a property takes alone, before it deletes their alerts. */
export const RECIPIENTS_LOCK = 6_000_001;

/**
 * Makes such deletions finish first or wait for this transaction, so that no alert is left without its recipient.
 * Holders do not wait for each other. On SQLite, a transaction already has the database to itself.
 */
export async function holdRecipients(tx: Tx, engine: Engine): Promise<void> {
  if (engine === 'sqlite') return;
  await sql`select pg_advisory_xact_lock_shared(${sql.lit(RECIPIENTS_LOCK)})`.execute(
    tx,
  );
}
