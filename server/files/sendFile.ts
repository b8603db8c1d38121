import { basename, dirname } from 'node:path';
import send from '@fastify/send';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { storedPath, thumbnailName } from './disk';

interface FileToSend {
  key: string;
  mime: string;
  name?: string;
}

/** The name is the user's, but its ending always says what the bytes are. */
function disposition({ name = 'file', mime }: FileToSend): string {
  const ending = mime === 'image/jpeg' ? 'jpg' : mime.split('/')[1];
  const stem = name.replace(/\.(jpe?g|png|webp|hei[cf]|pdf)$/i, '');
  return contentDisposition(`${stem}.${ending}`, {
    type: 'inline',
    fallback: `file.${ending}`,
  });
}

/**
 * A file never changes, but the right to see it does, so a cache has to ask each time.
 * A job's files must not outlive a sign-out on the phone, so they are not cached at all.
 */
const CACHE_CONTROL = { shared: 'private, no-cache', confidential: 'no-store' };
type Secrecy = keyof typeof CACHE_CONTROL;

export async function sendFile(
  { settings }: Services,
  reply: FastifyReply,
  file: FileToSend,
  secrecy: Secrecy = 'shared',
): Promise<FastifyReply> {
  const path = storedPath(settings.dataDir, file.key);
  const { statusCode, headers, stream } = await send(
    reply.request.raw,
    basename(path),
    {
      root: dirname(path),
      cacheControl: false,
      contentType: false,
      lastModified: false,
    },
  );
  if (statusCode === 404) throw new Refusal('not_found');
  if (statusCode >= 500) throw new Error('A stored file cannot be read.');

  reply.code(statusCode).headers(headers);
  if (statusCode >= 400) return reply.send(stream);
  return reply
    .headers({
      'cache-control': CACHE_CONTROL[secrecy],
      'content-type': file.mime,
      'content-disposition': disposition(file),
      'content-security-policy': "default-src 'none'; sandbox",
    })
    .send(stream);
}

export function sendThumbnail(
  services: Services,
  reply: FastifyReply,
  key: string,
  secrecy?: Secrecy,
): Promise<FastifyReply> {
  const file = {
    key: thumbnailName(key),
    mime: 'image/jpeg',
    name: 'thumbnail',
  };
  return sendFile(services, reply, file, secrecy);
}
