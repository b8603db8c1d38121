import { attachment, idParams, uuid } from '@pestwatch/contract';
import { keepFilesSwept } from '../files/looseFiles';
import { sendFile, sendThumbnail } from '../files/sendFile';
import { memberOf } from '../http/access';
import type { Member } from '../http/access';
import { Refusal } from '../http/refusal';
import type { Routes } from '../http/routes';
import { fileReply, fileUpload, noContent } from '../http/schemas';
import { findJob, readable } from '../jobs/jobAccess';
import { attachFile, detachFile, findAttachment } from './attachFile';
import type { AttachmentPath } from './attachFile';

const PATH = '/jobs/:id/attachments/:attachmentId';
const params = idParams.extend({ attachmentId: uuid });

export const attachmentRoutes: Routes = (app, services) => {
  const { db } = services;
  const config = { access: 'member' } as const;
  keepFilesSwept(app, services);

  async function fileAt(
    path: AttachmentPath,
    member: Member,
  ): Promise<{ key: string; mime: string; name: string }> {
    readable(await findJob(db, path.id), member);
    const row = await findAttachment(db, path);
    if (!row?.fileKey) throw new Refusal('not_found');
    return { ...row, key: row.fileKey };
  }

  app.put(
    PATH,
    {
      config,
      schema: {
        summary: 'Attach a photo or PDF to a job',
        ...fileUpload,
        params,
        response: { 200: attachment },
      },
    },
    request => attachFile(services, request, memberOf(request), request.params),
  );

  app.get(
    PATH,
    {
      config,
      schema: {
        summary: "Download a job's file",
        params,
        response: { 200: fileReply },
      },
    },
    async (request, reply) =>
      sendFile(
        services,
        reply,
        await fileAt(request.params, memberOf(request)),
        'confidential',
      ),
  );

  app.get(
    `${PATH}/thumbnail`,
    {
      config,
      schema: {
        summary: "Download the thumbnail of a job's photo",
        params,
        response: { 200: fileReply },
      },
    },
    async (request, reply) => {
      const { key } = await fileAt(request.params, memberOf(request));
      return sendThumbnail(services, reply, key, 'confidential');
    },
  );

  app.delete(
    PATH,
    {
      config,
      schema: {
        summary: 'Remove a file from a job',
        params,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await detachFile(services, memberOf(request), request.params);
      return reply.code(204).send();
    },
  );
};
