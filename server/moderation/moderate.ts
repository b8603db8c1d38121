import { freeText, uuid } from '@pestwatch/contract';
import type {
  HiddenJob,
  Page,
  PageQuery,
  PublicJob,
} from '@pestwatch/contract';
import { sql } from 'kysely';
import type { SqlBool } from 'kysely';
import { z } from 'zod';
import { createModerationAlerts } from '../alerts/personalAlerts';
import type { Db, Tx } from '../db/database';
import type { JobRow } from '../db/schema/jobs';
import { transact } from '../db/transaction';
import { readCursor, toPage } from '../http/paging';
import { Refusal } from '../http/refusal';
import { changeJob } from '../jobs/changeJob';
import { lockJob } from '../jobs/jobAccess';
import { PUBLIC_JOB_COLUMNS, toPublicJob } from '../public/publicJob';
import type { Services } from '../services';

const cursorKey = z.tuple([freeText(30), uuid]);

async function lockReport(tx: Tx, id: string): Promise<JobRow> {
  const job = await lockJob(tx, id);
  // An editor learns no more than the public, so a job that was never public is not found.
  if (!job?.publishedAt) throw new Refusal('not_found');
  if (job.status === 'archived') {
    throw new Refusal('wrong_state', {
      message: 'The business has archived this job, so it is no longer public.',
    });
  }
  return job;
}

async function publicViewOf(tx: Tx, job: JobRow): Promise<PublicJob> {
  const company = await tx
    .selectFrom('businesses')
    .select(['name as companyName', 'closedAt as companyClosedAt'])
    .where('id', '=', job.businessId)
    .executeTakeFirstOrThrow();
  return toPublicJob({ ...job, ...company });
}

/** Refuses when the job is hidden for a reason other than this one. */
function requireReason(job: JobRow, reason: string): void {
  if (job.status === 'hidden' && job.hiddenReason !== reason) {
    throw new Refusal('wrong_state', {
      message: `Nothing was changed, because an editor has hidden this report for another reason: ${job.hiddenReason}`,
    });
  }
}

export function hideJob(
  services: Services,
  id: string,
  reason: string,
): Promise<PublicJob> {
  return transact(services.db, async tx => {
    const job = await lockReport(tx, id);
    requireReason(job, reason);
    const publicJob = await publicViewOf(tx, job);
    if (job.status === 'hidden') return publicJob;

    const { businessId, inspectorId } = job;
    await createModerationAlerts(tx, services, {
      ...publicJob,
      businessId,
      inspectorId,
      hiddenReason: reason,
    });
    const now = services.clock();
    await changeJob(
      tx,
      job,
      { status: 'hidden', hiddenAt: now.toISOString(), hiddenReason: reason },
      now,
    );
    return publicJob;
  });
}

/** Alerts nobody. */
export function showJob(
  { db, clock }: Services,
  id: string,
  seenReason?: string,
): Promise<PublicJob> {
  return transact(db, async tx => {
    const job = await lockReport(tx, id);
    if (seenReason !== undefined) requireReason(job, seenReason);
    const publicJob = await publicViewOf(tx, job);
    if (job.status === 'hidden')
      await changeJob(
        tx,
        job,
        { status: 'published', hiddenAt: null, hiddenReason: null },
        clock(),
      );
    return publicJob;
  });
}

export async function listHiddenJobs(
  db: Db,
  { cursor, limit }: PageQuery,
): Promise<Page<HiddenJob>> {
  let query = db
    .selectFrom('jobs')
    .innerJoin('businesses', 'businesses.id', 'jobs.businessId')
    .select([...PUBLIC_JOB_COLUMNS, 'jobs.hiddenReason', 'jobs.hiddenAt'])
    .$narrowType<{ hiddenReason: string }>()
    .where('jobs.status', '=', sql.lit('hidden'))
    .orderBy('jobs.hiddenAt', 'desc')
    .orderBy('jobs.id', 'desc')
    .limit(limit + 1);
  const after = readCursor(cursor, cursorKey);
  if (after)
    query = query.where(
      sql<SqlBool>`(jobs."hiddenAt", jobs.id) < (${sql.join(after)})`,
    );

  const page = toPage(await query.execute(), limit, row => [
    row.hiddenAt,
    row.id,
  ]);
  return {
    ...page,
    items: page.items.map(row => ({
      ...toPublicJob(row),
      hiddenReason: row.hiddenReason,
    })),
  };
}
