import type { PublicJob, PublishWarnings } from '@pestwatch/contract';
import type { Member } from '../http/access';
import { toPublicJob } from '../public/publicJob';
import type { Services } from '../services';
import { findJob, readable } from './jobAccess';
import { requireComplete } from './jobChecks';
import { withKeys } from './jobColumns';
import { publishWarnings } from './publishWarnings';

/** Made by the same steps as a published job's public view, so the two cannot differ. */
export async function previewJob(
  { db, clock }: Services,
  member: Member,
  id: string,
  withWarnings = false,
): Promise<PublicJob & { warnings?: PublishWarnings }> {
  const job = readable(await findJob(db, id), member);
  requireComplete(job, 'public', member, clock());
  const published = withKeys({ ...job, status: 'published' });
  const shown = toPublicJob({ ...published, companyName: member.businessName });
  return withWarnings
    ? { ...shown, warnings: await publishWarnings(db, published) }
    : shown;
}
