import { LIMITS } from '@pestwatch/contract';
import type { Attachment } from '@pestwatch/contract';
import type { FastifyRequest } from 'fastify';
import type { Db, Tx } from '../db/database';
import type { AttachmentTable, JobRow } from '../db/schema/jobs';
import { transact } from '../db/transaction';
import { discardFiles } from '../files/discardFiles';
import { saveUpload } from '../files/saveUpload';
import type { StoredFile } from '../files/saveUpload';
import type { Member } from '../http/access';
import { Refusal, refusalOf } from '../http/refusal';
import { editable, findJob, lockEditable } from '../jobs/jobAccess';
import { recordHistory } from '../jobs/recordHistory';
import type { Services } from '../services';
import { toAttachment } from '../jobs/attachmentView';

export interface AttachmentPath {
  id: string;
  attachmentId: string;
}

export function findAttachment(
  db: Db,
  path: AttachmentPath,
): Promise<AttachmentTable | undefined> {
  return db
    .selectFrom('attachments')
    .selectAll()
    .where('jobId', '=', path.id)
    .where('id', '=', path.attachmentId)
    .executeTakeFirst();
}

/** Gives the attachment if this upload is a repeat, and refuses if the job cannot take it. */
async function admit(
  db: Db,
  job: JobRow,
  path: AttachmentPath,
): Promise<Attachment | undefined> {
  const stored = await findAttachment(db, path);
  if (stored?.fileKey === null) throw new Refusal('attachment_deleted');
  if (stored) return toAttachment(stored);
  if (job.attachmentCount >= LIMITS.attachmentsPerJob)
    throw refusalOf('file', 'too_many_attachments');
  return undefined;
}

async function changeCount(tx: Tx, job: JobRow, by: 1 | -1): Promise<void> {
  await tx
    .updateTable('jobs')
    .set({ attachmentCount: job.attachmentCount + by })
    .where('id', '=', job.id)
    .execute();
}

export async function attachFile(
  services: Services,
  request: FastifyRequest,
  member: Member,
  path: AttachmentPath,
): Promise<Attachment> {
  // These looks spare the work on a repeat or a refusal. Only the last, under the job's lock, is binding.
  const { db } = services;
  const look = async (): Promise<Attachment | undefined> =>
    admit(db, editable(await findJob(db, path.id), member), path);
  const repeat = await look();
  if (repeat) return repeat;

  async function record(tx: Tx, file: StoredFile): Promise<Attachment> {
    const job = await lockEditable(tx, member, path.id);
    const twin = await admit(tx, job, path);
    if (twin) {
      await discardFiles(tx, services, [file.key]);
      return twin;
    }
    const { key: fileKey, ...described } = file;
    const row = await tx
      .insertInto('attachments')
      .values({
        ...described,
        jobId: job.id,
        id: path.attachmentId,
        fileKey,
        position: tx
          .selectFrom('attachments')
          .select(eb => eb.fn.countAll<number>().as('count'))
          .where('jobId', '=', job.id),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await changeCount(tx, job, 1);
    await recordHistory(tx, job.id, member.userId, services.clock(), [
      { field: 'file', from: null, to: row.name },
    ]);
    return toAttachment(row);
  }
  return saveUpload(services, request, 'imagesAndPdfs', record, look);
}

/** Leaves an empty row behind, also for a file never seen: its upload may still be on the way. */
export function detachFile(
  services: Services,
  member: Member,
  path: AttachmentPath,
): Promise<void> {
  return transact(services.db, async tx => {
    const job = await lockEditable(tx, member, path.id);
    const stored = await findAttachment(tx, path);
    const empty = {
      fileKey: null,
      position: 0,
      name: '',
      mime: '',
      sizeBytes: 0,
    };
    await tx
      .insertInto('attachments')
      .values({ ...empty, jobId: job.id, id: path.attachmentId })
      .onConflict(conflict =>
        conflict.columns(['jobId', 'id']).doUpdateSet(empty),
      )
      .execute();
    if (!stored?.fileKey) return;
    await changeCount(tx, job, -1);
    await recordHistory(tx, job.id, member.userId, services.clock(), [
      { field: 'file', from: stored.name, to: null },
    ]);
    await discardFiles(tx, services, [stored.fileKey]);
  });
}
