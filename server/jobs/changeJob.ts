import { max } from 'date-fns/max';
import type { Tx } from '../db/database';
import type { JobRow } from '../db/schema/jobs';
import { moveAreaCounts } from '../map/areaCounts';
import { moveTallies } from '../stats/tallies';
import { toColumns, withKeys } from './jobColumns';
import { changesBetween, recordHistory } from './recordHistory';

/**
 * Changes a job's fields or status, and keeps the map's counts and the stats in step. The job must be locked.
 * Every publisher in a region shares some of those counts, so make this the transaction's last step.
 */
export async function changeJob(
  tx: Tx,
  before: JobRow,
  changes: Partial<JobRow>,
  now: Date,
  /** The member whom the job's history names for it. */
  userId?: string,
): Promise<JobRow> {
  const after = withKeys({
    ...before,
    ...changes,
    version: before.version + 1,
    // Phones take a time that goes back for a restore, so a clock that is set back must not show here.
    updatedAt: max([now, before.updatedAt]).toISOString(),
  });
  const { id, businessId, inspectorId, ...columns } = toColumns(after);
  await tx.updateTable('jobs').set(columns).where('id', '=', id).execute();
  if (userId)
    await recordHistory(tx, id, userId, now, changesBetween(before, after));
  await moveTallies(tx, before, after);
  await moveAreaCounts(tx, before, after);
  return after;
}
