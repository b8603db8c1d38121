import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { milliseconds } from 'date-fns/milliseconds';
import type { Duration } from 'date-fns';
import { buildApp } from '../app';
import type { BuiltApp } from '../app';
import { databaseFile } from '../dataDir';
import { copyToPostgres } from '../db/copyToPostgres';
import { openDatabase } from '../db/database';
import type { Database } from '../db/database';
import { migrate } from '../db/migrate';
import { transact } from '../db/transaction';
import { outboxFolder } from '../mail/mailer';
import type { Mail } from '../mail/mailer';
import { readSettings } from '../settings';
import type { Settings } from '../settings';
import { clientOf } from './client';
import { peopleOf } from './people';
import { createScratch } from './scratch';

export interface TestServerOptions {
  /** Where the clock stands, until the test moves it. */
  now?: string;
  settings?: Partial<Settings>;
  /** A backup's folder. The server starts on a copy of its data, as after an upgrade: no session ends. */
  dataFrom?: string;
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;

function readOutbox(dataDir: string): Mail[] {
  const folder = outboxFolder(dataDir);
  return (existsSync(folder) ? readdirSync(folder).sort() : []).map(name => {
    const [, to = '', subject = '', text = ''] =
      /^To: (.*?)\nSubject: (.*?)\n.*?\n\n(.*)$/s.exec(
        readFileSync(join(folder, name), 'utf8'),
      ) ?? [];
    return { to, subject, text };
  });
}

async function loadData(
  folder: string,
  { dataDir }: Settings,
  { db, engine }: Database,
): Promise<void> {
  await cp(folder, dataDir, { recursive: true });
  if (engine === 'postgres')
    await transact(db, tx => copyToPostgres(databaseFile(folder), tx));
}

const handlesOf = (built: BuiltApp) => ({
  ...built,
  stranger: clientOf(built.app),
  as: ({ token }: { token: string }) => clientOf(built.app, token),
  listen: () => built.app.listen({ host: '127.0.0.1', port: 0 }),
});

/** The real routes on a database of their own: SQLite in memory, or PostgreSQL under TEST_DATABASE_URL. */
export async function createTestServer(options: TestServerOptions = {}) {
  const { remove, ...places } = await createScratch();
  const settings: Settings = {
    ...readSettings({ BILLING: 'local', RATE_LIMITS: 'off' }),
    ...places,
    ...options.settings,
  };
  let now = Date.parse(options.now ?? '2027-03-15T02:00:00Z');
  const logs: string[] = [];
  const logTo = {
    write(line: string) {
      logs.push(line);
      if (line.includes('"msg":"internal"')) console.error(line);
    },
  };
  const cleanUps: (() => Promise<unknown>)[] = [remove];

  function open(): Database {
    const database = openDatabase(
      settings,
      options.dataFrom ? {} : { sqliteFile: ':memory:' },
    );
    cleanUps.unshift(() => database.db.destroy());
    return database;
  }

  async function start(database: Database): Promise<BuiltApp> {
    const built = await buildApp({
      settings,
      database,
      clock: () => new Date(now),
      logTo,
    });
    cleanUps.unshift(() => built.app.close());
    return built;
  }

  const database = open();
  if (options.dataFrom) await loadData(options.dataFrom, settings, database);
  await migrate(database);
  const built = await start(database);

  return {
    ...handlesOf(built),
    ...peopleOf(built),
    db: database.db,
    logs,
    mails: () => readOutbox(settings.dataDir),
    setTime: (instant: string) => void (now = Date.parse(instant)),
    advance: (duration: Duration) => void (now += milliseconds(duration)),
    /** A second server on the same data. On PostgreSQL it shares nothing else, like another process. */
    twin: async () =>
      handlesOf(await start(settings.databaseUrl ? open() : database)),
    async close() {
      for (const cleanUp of cleanUps.splice(0)) await cleanUp();
    },
  };
}
