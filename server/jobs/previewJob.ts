import type { PublicJob } from '@pestwatch/contract';
import type { Member } from '../http/access';
import { toPublicJob } from '../public/publicJob';
import type { Services } from '../services';
import { findJob, readable } from './jobAccess';
import { requireComplete } from './jobChecks';
import { withKeys } from './jobColumns';

/** Made by the same steps as a published job's public view, so the two cannot differ. */
export async function previewJob(
  { db, clock }: Services,
  member: Member,
  id: string,
): Promise<PublicJob> {
  const job = readable(await findJob(db, id), member);
  requireComplete(job, 'public', member, clock());
  const published = withKeys({ ...job, status: 'published' });
  return toPublicJob({ ...published, companyName: member.businessName });
}
