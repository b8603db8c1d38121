import { setTimeout as sleep } from 'node:timers/promises';
import type { Db, Tx } from '../db/database';
import { transact } from '../db/transaction';
import { markNewsRead } from './newsAlerts';

const ALERTS_PER_STEP = 200;
/** Another's request takes several turns of the event loop, and without a pause would wait for a step in each. */
const PAUSE_MS = 10;

interface Stepped {
  read: boolean;
  propertyId: string | null;
}

/** Changes a person's chosen alerts in short transactions. One long one would stop everyone else on SQLite. */
async function inSteps(
  db: Db,
  userId: string,
  isChosen: (alert: Stepped) => boolean,
  change: (tx: Tx, ids: string[]) => Promise<unknown>,
): Promise<void> {
  let after = { createdAt: '', id: '' };
  for (;;) {
    const step = await db
      .selectFrom('alerts')
      .select(['createdAt', 'id', 'read', 'propertyId'])
      .where('userId', '=', userId)
      .where(eb =>
        eb(
          eb.refTuple('createdAt', 'id'),
          '>',
          eb.tuple(after.createdAt, after.id),
        ),
      )
      .orderBy('createdAt')
      .orderBy('id')
      .limit(ALERTS_PER_STEP)
      .execute();
    const ids = step.filter(isChosen).map(alert => alert.id);
    if (ids.length > 0) await transact(db, tx => change(tx, ids));
    if (step.length < ALERTS_PER_STEP) return;
    after = step.at(-1)!;
    await sleep(PAUSE_MS);
  }
}

/** Without ids, every alert is marked. */
export async function markRead(
  db: Db,
  userId: string,
  ids?: string[],
): Promise<void> {
  if (ids?.length === 0) return;
  const mark = (tx: Tx, some: string[]) =>
    tx.updateTable('alerts').set({ read: true }).where('id', 'in', some);
  if (!ids)
    await inSteps(
      db,
      userId,
      alert => !alert.read,
      (tx, step) => mark(tx, step).execute(),
    );
  await transact(db, async tx => {
    if (ids) await mark(tx, ids).where('userId', '=', userId).execute();
    await markNewsRead(tx, userId, ids);
  });
}

/** Call it just before deleting the property, whose trigger then takes only what came meanwhile. */
export const deleteAlertsOf = (
  db: Db,
  userId: string,
  propertyId: string,
): Promise<void> =>
  inSteps(
    db,
    userId,
    alert => alert.propertyId === propertyId,
    (tx, ids) => tx.deleteFrom('alerts').where('id', 'in', ids).execute(),
  );
