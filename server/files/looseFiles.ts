import { subMinutes } from 'date-fns/subMinutes';
import type { Db, Tx } from '../db/database';
import type { Routes } from '../http/routes';
import type { Services } from '../services';
import { erase } from './disk';

// A file that no record points to is listed in `looseFiles`: from before it is written until its record commits,
// and from when its record goes until it is erased. So any process can finish what a killed one left.

/** Between listing and commit lie only a few writes to the disk. */
const ABANDONED_AFTER_MINUTES = 5;
const SWEEP_EVERY_MS = 60_000;
export const KEYS_PER_STATEMENT = 500;

export async function listNewFile(
  db: Db,
  key: string,
  now: Date,
): Promise<void> {
  await db
    .insertInto('looseFiles')
    .values({ key, listedAt: now.toISOString(), doomed: false })
    .execute();
}

export async function claimNewFile(tx: Tx, key: string): Promise<void> {
  const claimed = await tx
    .deleteFrom('looseFiles')
    .where('key', '=', key)
    .where('doomed', '=', false)
    .returning('key')
    .executeTakeFirst();
  if (!claimed) throw new Error('The upload stalled, and was swept away.');
}

async function eraseDoomed({ db, settings }: Services): Promise<void> {
  for (;;) {
    const rows = await db
      .selectFrom('looseFiles')
      .select('key')
      .where('doomed', '=', true)
      .limit(KEYS_PER_STATEMENT)
      .execute();
    if (rows.length === 0) return;
    const keys = rows.map(row => row.key);
    for (const key of keys) await erase(settings.dataDir, key);
    await db.deleteFrom('looseFiles').where('key', 'in', keys).execute();
  }
}

/** Erases a new file, unless its record did commit and only the confirmation was lost. */
export async function abandonNewFile(
  services: Services,
  key: string,
): Promise<void> {
  await services.db
    .updateTable('looseFiles')
    .set({ doomed: true })
    .where('key', '=', key)
    .execute();
  await eraseDoomed(services);
}

/** Erases what is doomed, and what a killed process wrote and never claimed. */
export async function sweepLooseFiles(services: Services): Promise<void> {
  const cutOff = subMinutes(services.clock(), ABANDONED_AFTER_MINUTES);
  await services.db
    .updateTable('looseFiles')
    .set({ doomed: true })
    .where('listedAt', '<', cutOff.toISOString())
    .execute();
  await eraseDoomed(services);
}

const sweeps = new WeakMap<Services, Promise<void>>();

/** One sweep follows another, so that a large removal is not done twice over. */
export function sweepInBackground(services: Services): void {
  const next = Promise.resolve(sweeps.get(services))
    .then(() => sweepLooseFiles(services))
    .catch((err: unknown) =>
      services.log.warn({ err }, 'Unused files are left for the next sweep'),
    );
  sweeps.set(services, next);
}

/** Sweeps at the start and then every minute, for as long as the app runs. */
export const keepFilesSwept: Routes = (app, services) => {
  let timer: NodeJS.Timeout | undefined;
  app.addHook('onReady', async () => {
    sweepInBackground(services);
    timer = setInterval(sweepInBackground, SWEEP_EVERY_MS, services).unref();
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await sweeps.get(services);
  });
};
