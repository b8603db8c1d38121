import { CATALOGUE, dayIn, jobProblems } from '@pestwatch/contract';
import type { JobFields, Completeness, SeenJob } from '@pestwatch/contract';
import type { Db } from '../db/database';
import type { JobRow } from '../db/schema/jobs';
import type { Member } from '../http/access';
import { Refusal } from '../http/refusal';
import { attachmentsByJob } from './attachmentView';
import { viewJob } from './jobView';

export function requireComplete(
  job: JobFields,
  level: Completeness,
  member: Member,
  now: Date,
): void {
  const today = dayIn(member.timeZone, now);
  const fields = jobProblems(job, level, CATALOGUE, today);
  if (Object.keys(fields).length > 0) throw new Refusal('invalid', { fields });
}

export async function staleVersion(
  db: Db,
  stored: JobRow,
  member: Member,
  message?: string,
): Promise<Refusal> {
  const job = await viewJob(db, stored, member);
  return new Refusal('stale_version', { message, extra: { job } });
}

/** For an action that cannot be undone. Files do not raise the version, so they are compared too. */
export async function requireAsSeen(
  db: Db,
  stored: JobRow,
  member: Member,
  { baseVersion = stored.version, attachmentIds }: SeenJob,
): Promise<void> {
  if (baseVersion !== stored.version)
    throw await staleVersion(db, stored, member);
  if (!attachmentIds) return;
  const files = (await attachmentsByJob(db, [stored])).get(stored.id) ?? [];
  const seen = new Set(attachmentIds);
  if (files.length !== seen.size || files.some(({ id }) => !seen.has(id)))
    throw await staleVersion(db, stored, member);
}
