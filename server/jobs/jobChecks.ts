import { CATALOGUE, dayIn, jobProblems } from '@pestwatch/contract';
import type { JobFields, Completeness } from '@pestwatch/contract';
import type { Db } from '../db/database';
import type { JobRow } from '../db/schema/jobs';
import type { Member } from '../http/access';
import { Refusal } from '../http/refusal';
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
