import { setTimeout } from 'node:timers/promises';
import type { Tx } from '../db/database';
import { transact } from '../db/transaction';
import { Refusal } from '../http/refusal';
import { withdrawOpenRequests } from '../requests/cancelOpenRequests';
import type { Services } from '../services';
import { activeMembership } from '../team/memberships';
import { endSessions } from '../users/sessions';
import { lockUser } from '../users/users';

// Left to the foreign keys, 20,000 jobs in one transaction stop everyone on SQLite for 2 s, and as many alerts for 0.4 s.
export const JOBS_PER_STEP = 50;
const ALERTS_PER_STEP = 200;
const PAUSE_MS = 10;

/** Returns false, having changed nothing, when less than a full step is left. So does `deleteSomeAlerts`. */
async function unnameSomeJobs(tx: Tx, userId: string): Promise<boolean> {
  const jobs = await tx
    .selectFrom('jobs')
    .select('id')
    .where('inspectorId', '=', userId)
    .limit(JOBS_PER_STEP)
    .execute();
  if (jobs.length < JOBS_PER_STEP) return false;
  await tx
    .updateTable('jobs')
    .set({ inspectorId: null })
    .where(
      'id',
      'in',
      jobs.map(job => job.id),
    )
    .execute();
  return true;
}

async function deleteSomeAlerts(tx: Tx, userId: string): Promise<boolean> {
  const alerts = await tx
    .selectFrom('alerts')
    .select('id')
    .where('userId', '=', userId)
    .limit(ALERTS_PER_STEP)
    .execute();
  if (alerts.length < ALERTS_PER_STEP) return false;
  await tx
    .deleteFrom('alerts')
    .where(
      'id',
      'in',
      alerts.map(alert => alert.id),
    )
    .execute();
  return true;
}

/** Deletes the account once little is left that refers to it. True when it has. */
async function deleteStep(
  tx: Tx,
  services: Services,
  userId: string,
): Promise<boolean> {
  await lockUser(tx, userId);
  if ((await activeMembership(tx, userId))?.role === 'owner')
    throw new Refusal('owner_must_hand_over');

  // PostgreSQL serves others meanwhile, and steps would only make it slower.
  if (services.engine === 'sqlite') {
    if (await unnameSomeJobs(tx, userId)) return false;
    if (await deleteSomeAlerts(tx, userId)) return false;
  }

  await endSessions(tx, services, { userId });
  await withdrawOpenRequests(tx, services, userId);
  await tx.deleteFrom('users').where('id', '=', userId).execute();
  return true;
}

/** Foreign keys remove what was the person's own. Their jobs and articles stay, without a name. */
export async function deleteAccount(
  services: Services,
  userId: string,
): Promise<void> {
  while (!(await transact(services.db, tx => deleteStep(tx, services, userId))))
    await setTimeout(PAUSE_MS);
}
