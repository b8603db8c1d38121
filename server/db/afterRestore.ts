import { sql } from 'kysely';
import type { Db, Tx } from './database';
import { onPostgres } from './onPostgres';

/** The version that a new job starts at. */
export const FIRST_VERSION = sql<number>`(select "firstVersion" from "restoreState")`;

/**
 * Makes a restored database safe for phones that have seen what came after its backup.
 *
 * The versions given out since then are unknown, so every job, request and article, and every job yet to be made, moves to
 * the present time in milliseconds. None is changed a thousand times a second, so no earlier version reaches that.
 * Sessions and codes end, because some of them may have been revoked or used since.
 */
export async function afterRestore(tx: Tx, now = new Date()): Promise<void> {
  const { highest } = await tx
    .selectFrom('jobs')
    .select(eb => eb.fn.max<number | null>('version').as('highest'))
    .executeTakeFirstOrThrow();
  const version = Math.max(now.getTime(), (highest ?? 0) + 1);
  for (const table of ['jobs', 'inspectionRequests', 'articles'] as const)
    await tx.updateTable(table).set({ version }).execute();
  await tx
    .updateTable('restoreState')
    .set({
      firstVersion: version,
      backedUpAt: null,
      writtenBy: onPostgres(tx) ? sql`pg_current_xact_id()::xid::text` : null,
    })
    .execute();

  await tx.deleteFrom('sessions').execute();
  await tx.deleteFrom('passwordResets').execute();
  await tx.deleteFrom('emailCodes').execute();
  await tx
    .updateTable('invites')
    .set({ expiresAt: sql`"createdAt"` })
    .where('usedBy', 'is', null)
    .execute();
}

/**
 * Whether this is a copy that `afterRestore` has not seen, however it was put in place.
 * `pestwatch backup` marks its copy. A dump of PostgreSQL has no mark, but loading it gives each row a new `xmin`.
 */
export async function isRestoredCopy(db: Db): Promise<boolean> {
  const copy = await db
    .selectFrom('restoreState')
    .select('firstVersion')
    .where(
      onPostgres(db)
        ? sql<boolean>`"writtenBy" is distinct from xmin::text`
        : sql<boolean>`"backedUpAt" is not null`,
    )
    .forUpdate()
    .executeTakeFirst();
  return copy !== undefined;
}

/** When the backup was made or, if it does not say, the last moment at which it shows any use. */
export async function backupTime(db: Db): Promise<string | null> {
  const { rows } = await sql<{ time: string | null }>`
    select max(instant) as time from (
      select "backedUpAt" as instant from "restoreState"
      union all select max("updatedAt") from jobs
      union all select max("updatedAt") from memberships
      union all select max("createdAt") from alerts
      union all select max("lastUsedAt") from sessions
    ) as instants`.execute(db);
  return rows[0]?.time ?? null;
}
