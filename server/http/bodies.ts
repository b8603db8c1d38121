import { Writable } from 'node:stream';
import multipart from '@fastify/multipart';
import { LIMITS } from '@pestwatch/contract';
import { errorCodes } from 'fastify';
import type { FastifyInstance } from 'fastify';
import { Refusal } from './refusal';

/** The longest article fits, with every character escaped. */
export const JSON_BODY_BYTES = 256 * 1024;

/** Checking a value costs far more than parsing it. The largest real body has about 200. */
const JSON_VALUES = 1000;

function hasTooManyValues(body: unknown): boolean {
  const values = [body];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    const inner = Object.values(value);
    if (values.length + inner.length > JSON_VALUES) return true;
    values.push(...inner);
  }
  return false;
}

/** Node would discard an unread body at full speed, and many large ones would then hold up every other call. */
function discardSlowly(app: FastifyInstance): void {
  app.addHook('onSend', ({ raw }, _reply, _payload, done) => {
    if (raw.complete === false)
      raw.pipe(
        new Writable({
          write: (_chunk, _encoding, next) => void setImmediate(next),
        }),
      );
    done();
  });
}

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
        : parseJson(request, body as string, (error, parsed: unknown) =>
            done(
              hasTooManyValues(parsed) ? new Refusal('too_large') : error,
              parsed,
            ),
          ),
  );
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(
      body.length === 0
        ? null
        : new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE(),
    ),
  );
  discardSlowly(app);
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
