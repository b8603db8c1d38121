import { openDatabase, type Db } from '../../server/db/database';

const LONG_AGO = '2000-01-01T00:00:00.000Z';

/** A second connection to a running server's database. */
export const databaseOf = (settings: Record<string, string>): Db =>
  openDatabase({
    databaseUrl: settings.DATABASE_URL,
    dataDir: settings.DATA_DIR!,
  }).db;

/** Stands in for the minute, and the day, that owed mail waits. */
export async function makeMailDue(db: Db) {
  await db.updateTable('mailboxes').set({ lastDigestAt: null }).execute();
  await db
    .updateTable('alerts')
    .set({ mailDueAt: LONG_AGO })
    .where('mailDueAt', 'is not', null)
    .execute();
}

export const owedMail = (db: Db) =>
  db
    .selectFrom('alerts')
    .select('userId')
    .where('mailDueAt', 'is not', null)
    .execute();
