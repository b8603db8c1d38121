import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import type { SqlBool } from 'kysely';
import type { Tx } from '../db/database';
import { afterCommit, transact } from '../db/transaction';
import type { Routes } from '../http/routes';
import type { Services } from '../services';
import { removeAttachmentsOf } from './removeAttachments';

const JOBS_PER_STEP = 40;
const PAUSE_MS = 20;
const RESUME_EVERY_MS = 60_000;

/** Clears the next jobs of a closed business, or of any. False when none was waiting. */
async function clearSome(
  tx: Tx,
  services: Services,
  onlyBusinessId?: string,
): Promise<boolean> {
  let waiting = tx.selectFrom('jobsToClear').selectAll().limit(1).forUpdate();
  if (onlyBusinessId)
    waiting = waiting.where('businessId', '=', onlyBusinessId);
  const done = await waiting.executeTakeFirst();
  if (!done) return false;

  const { businessId } = done;
  const jobs = await tx
    .selectFrom('jobs')
    .select(['listDate', 'createdAt', 'id'])
    .where('businessId', '=', businessId)
    .where(
      sql<SqlBool>`("listDate", "createdAt", id) > (${done.listDate}, ${done.createdAt}, ${done.id})`,
    )
    .orderBy(sql`"listDate", "createdAt", id`)
    .limit(JOBS_PER_STEP)
    .execute();
  const ids = jobs.map(job => job.id);
  if (ids.length > 0) {
    await removeAttachmentsOf(tx, services, ids);
    await tx.deleteFrom('jobHistory').where('jobId', 'in', ids).execute();
    await tx
      .deleteFrom('jobs')
      .where('id', 'in', ids)
      .where('status', '!=', 'published')
      .execute();
    await tx
      .updateTable('jobs')
      .set({ searchWords: '' })
      .where('id', 'in', ids)
      .execute();
  }

  const last = jobs[JOBS_PER_STEP - 1];
  if (last) {
    await tx
      .updateTable('jobsToClear')
      .set(last)
      .where('businessId', '=', businessId)
      .execute();
    return true;
  }
  await tx.deleteFrom('areaCounts').where('scope', '=', businessId).execute();
  for (const table of ['jobTallies', 'jobsToClear'] as const)
    await tx.deleteFrom(table).where('businessId', '=', businessId).execute();
  return true;
}

const starters = new WeakMap<Services, () => void>();

/** Works through closed businesses a step at a time: after a closing, at the start, and every minute. */
export const keepClosedBusinessesCleared: Routes = (app, services) => {
  let running: Promise<void> | undefined;
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;

  async function clearAll(): Promise<void> {
    const { db } = services;
    // Looking first takes no write lock on an idle server.
    if (!(await db.selectFrom('jobsToClear').select('id').executeTakeFirst()))
      return;
    while (!stopped && (await transact(db, tx => clearSome(tx, services))))
      await setTimeout(PAUSE_MS);
  }
  function start(): void {
    running ??= clearAll()
      .catch((err: unknown) =>
        services.log.warn(
          { err },
          "A closed business's jobs are left for the next try",
        ),
      )
      .finally(() => (running = undefined));
  }

  starters.set(services, start);
  app.addHook('onReady', async () => {
    start();
    timer = setInterval(start, RESUME_EVERY_MS).unref();
  });
  app.addHook('onClose', async () => {
    stopped = true;
    clearInterval(timer);
    await running;
  });
};

/**
 * Only the published jobs stay, without their files, history and search words. A small business is cleared at once,
 * and a large one in the background, since nobody is left who can read its jobs, map or stats.
 */
export async function removeClosedBusinessJobs(
  tx: Tx,
  services: Services,
  businessId: string,
): Promise<void> {
  await tx
    .insertInto('jobsToClear')
    .values({ businessId, listDate: '', createdAt: '', id: '' })
    .execute();
  await clearSome(tx, services, businessId);
  afterCommit(tx, () => starters.get(services)?.());
}
