import { businessCanMove } from '@pestwatch/contract';
import type { Job, JobStatus, Point, SeenJob } from '@pestwatch/contract';
import { createInfestationAlerts } from '../alerts/createAlerts';
import { lockBusiness } from '../business/lock';
import { transact } from '../db/transaction';
import type { Member } from '../http/access';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { requireAllowance } from './allowance';
import { changeJob } from './changeJob';
import { lockEditable } from './jobAccess';
import type { LiveJob } from './jobAccess';
import { requireAsSeen, requireComplete } from './jobChecks';
import { viewJob } from './jobView';

/** A job that passed the checks for publishing. */
type Publishable = LiveJob & Point & { type: string };

function requireMove({ status }: LiveJob, to: JobStatus): void {
  if (businessCanMove(status, to)) return;
  throw new Refusal('wrong_state', {
    message:
      status === 'hidden'
        ? 'An editor has hidden this job, and only an editor can show it again.'
        : 'This job is archived, which is final.',
  });
}

export function publishJob(
  services: Services,
  member: Member,
  id: string,
  seen: SeenJob,
): Promise<Job> {
  return transact(services.db, async tx => {
    const now = services.clock();
    const business = await lockBusiness(tx, member.businessId, now);
    const job = await lockEditable(tx, member, id);
    if (job.status === 'published') return viewJob(tx, job, member);

    requireMove(job, 'published');
    await requireAsSeen(tx, job, member, seen);
    requireComplete(job, 'public', member, now);
    await requireAllowance(tx, business, member, now);

    await createInfestationAlerts(tx, services, job as Publishable);
    const published = await changeJob(
      tx,
      job,
      { status: 'published', publishedAt: now.toISOString() },
      now,
      member.userId,
    );
    return viewJob(tx, published, member);
  });
}

/** Archives a published job, or files a draft privately. */
export function archiveJob(
  { db, clock }: Services,
  member: Member,
  id: string,
  seen: SeenJob,
): Promise<Job> {
  return transact(db, async tx => {
    const job = await lockEditable(tx, member, id);
    if (job.status === 'archived') return viewJob(tx, job, member);

    const now = clock();
    await requireAsSeen(tx, job, member, seen);
    requireMove(job, 'archived');
    if (job.status === 'draft') requireComplete(job, 'private', member, now);
    const archived = await changeJob(
      tx,
      job,
      { status: 'archived' },
      now,
      member.userId,
    );
    return viewJob(tx, archived, member);
  });
}
