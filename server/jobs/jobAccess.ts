import { canEditJob } from '@pestwatch/contract';
import type { JobStatus } from '@pestwatch/contract';
import { compileOnce } from '../db/compileOnce';
import type { Db, Tx } from '../db/database';
import type { JobRow } from '../db/schema/jobs';
import type { Member } from '../http/access';
import { Refusal } from '../http/refusal';

export type LiveJob = JobRow & { status: JobStatus };

const selectJob = compileOnce((db, { id }: { id: string }) =>
  db.selectFrom('jobs').selectAll().where('id', '=', id),
);
const selectJobForUpdate = compileOnce((db, { id }: { id: string }) =>
  db.selectFrom('jobs').selectAll().where('id', '=', id).forNoKeyUpdate(),
);

const selectRole = compileOnce((db, { businessId, userId }: Member) =>
  db
    .selectFrom('memberships')
    .select('role')
    .where('userId', '=', userId)
    .where('businessId', '=', businessId)
    .where('status', '=', 'active')
    .forShare(),
);

export async function findJob(db: Db, id: string): Promise<JobRow | undefined> {
  return (await selectJob(db, { id }))[0];
}

/** Makes changes to one job take turns. */
export async function lockJob(tx: Tx, id: string): Promise<JobRow | undefined> {
  return (await selectJobForUpdate(tx, { id }))[0];
}

const isLive = (job: JobRow): job is LiveJob => job.status !== 'deleted';

/** Another business's job is refused as one that does not exist. */
export function readable(job: JobRow | undefined, member: Member): LiveJob {
  if (job?.businessId !== member.businessId || !isLive(job))
    throw new Refusal('not_found');
  return job;
}

export function editable(job: JobRow | undefined, member: Member): LiveJob {
  if (job?.businessId === member.businessId && !isLive(job))
    throw new Refusal('job_deleted');
  const live = readable(job, member);
  if (!canEditJob(member, live)) throw new Refusal('not_your_job');
  return live;
}

/**
 * The member's rights as they are now, since a request can outlast them. They stay locked,
 * so that a deactivation or a closing comes wholly before or after the transaction.
 */
export async function lockMember(tx: Tx, member: Member): Promise<Member> {
  const [current] = await selectRole(tx, member);
  if (!current) throw new Refusal('not_a_member');
  return { ...member, ...current };
}

export async function lockEditable(
  tx: Tx,
  member: Member,
  id: string,
): Promise<LiveJob> {
  const current = await lockMember(tx, member);
  return editable(await lockJob(tx, id), current);
}
