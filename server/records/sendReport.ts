import { reportFileName } from '@pestwatch/contract';
import type { FastifyReply } from 'fastify';
import { storedPath } from '../files/disk';
import { workerPool } from '../files/workers';
import type { Member } from '../http/access';
import { Refusal } from '../http/refusal';
import { findJob, readable } from '../jobs/jobAccess';
import { viewJob } from '../jobs/jobView';
import type { Services } from '../services';
import type { ReportTask } from './report.worker';
import { reportContent } from './reportContent';

/** Scaling photos and laying out text would hold up every other call, so a child process does both. */
const makeReport = workerPool<ReportTask, Buffer>('report.worker');

export async function sendReport(
  { db, settings: { dataDir } }: Services,
  reply: FastifyReply,
  member: Member,
  id: string,
): Promise<FastifyReply> {
  const abandoned = new AbortController();
  // Nobody is left to receive this refusal, and unlike an error it is not logged.
  reply.raw.once('close', () => abandoned.abort(new Refusal('not_found')));
  const job = await viewJob(
    db,
    readable(await findJob(db, id), member),
    member,
  );
  const business = await db
    .selectFrom('businesses')
    .select(['name', 'licenceNo', 'phone', 'logoId'])
    .where('id', '=', job.businessId)
    .executeTakeFirstOrThrow();
  const inspector = await db
    .selectFrom('users')
    .select('licenceNo')
    .where('id', '=', job.inspectorId ?? '')
    .executeTakeFirst();
  const photos = await db
    .selectFrom('attachments')
    .select('fileKey')
    .where('jobId', '=', id)
    .where('mime', 'like', 'image/%')
    .orderBy('position')
    .execute();

  const pdf = await makeReport(
    {
      content: reportContent(job, business, inspector?.licenceNo ?? null),
      logoPath: business.logoId && storedPath(dataDir, business.logoId),
      photoPaths: photos.flatMap(({ fileKey }) =>
        fileKey ? storedPath(dataDir, fileKey) : [],
      ),
    },
    { accountId: member.userId, signal: abandoned.signal },
  );
  return reply
    .type('application/pdf')
    .header(
      'content-disposition',
      `attachment; filename="${reportFileName(job)}"`,
    )
    .send(pdf);
}
