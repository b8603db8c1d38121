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
import type { Db } from '../db/database';
import { transact } from '../db/transaction';
import { readCursor, toPage } from '../http/paging';
import { Refusal } from '../http/refusal';
import { changeJob } from '../jobs/changeJob';
import { lockJob } from '../jobs/jobAccess';
import { PUBLIC_JOB_COLUMNS, toPublicJob } from '../public/publicJob';
import type { Services } from '../services';

const cursorKey = z.tuple([freeText(30), uuid]);

/** Hides the job for a reason, or with none shows it again. Neither alerts anybody. */
export function moderateJob(
  { db, clock }: Services,
  id: string,
  hiddenReason: string | null,
): Promise<PublicJob> {
  return transact(db, async tx => {
    const job = await lockJob(tx, id);
    // An editor learns no more than the public, so a job that was never public does not exist.
    if (!job?.publishedAt) throw new Refusal('not_found');
    if (job.status === 'archived') {
      throw new Refusal('wrong_state', {
        message:
          'The business has archived this job, so it is no longer public.',
      });
    }

    const company = await tx
      .selectFrom('businesses')
      .select(['name as companyName', 'closedAt as companyClosedAt'])
      .where('id', '=', job.businessId)
      .executeTakeFirstOrThrow();
    if (job.hiddenReason !== hiddenReason) {
      const now = clock();
      const visibility =
        hiddenReason === null
          ? { status: 'published' as const, hiddenAt: null }
          : { status: 'hidden' as const, hiddenAt: now.toISOString() };
      await changeJob(tx, job, { ...visibility, hiddenReason }, now);
    }
    return toPublicJob({ ...job, ...company });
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
