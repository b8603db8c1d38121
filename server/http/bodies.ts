import multipart from '@fastify/multipart';
import { LIMITS } from '@pestwatch/contract';
import { errorCodes } from 'fastify';
import type { FastifyInstance } from 'fastify';

/** The longest article fits, with every character escaped. */
export const JSON_BODY_BYTES = 256 * 1024;

export async function acceptBodies(app: FastifyInstance): Promise<void> {
  // Many clients name a content type on every call, with or without a body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body.length === 0
        ? done(null, undefined)
        : parseJson(request, body as string, done),
  );
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(
      body.length === 0
        ? null
        : new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE(),
    ),
  );
  await app.register(multipart, {
    limits: {
      fileSize: LIMITS.fileBytes,
      files: 1,
      fields: 5,
      fieldSize: 1024,
      parts: 6,
    },
  });
}
