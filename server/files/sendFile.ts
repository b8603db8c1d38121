import { open } from 'node:fs/promises';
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
  const encoded = encodeURIComponent(`${stem}.${ending}`).replace(
    /['()*]/g,
    mark => `%${mark.charCodeAt(0).toString(16)}`,
  );
  return `inline; filename*=UTF-8''${encoded}`;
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
  const caching = {
    etag: `"${file.key}"`,
    'cache-control': CACHE_CONTROL[secrecy],
  };
  if (reply.request.headers['if-none-match'] === caching.etag)
    return reply.code(304).headers(caching).send();

  const handle = await open(storedPath(settings.dataDir, file.key)).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? new Refusal('not_found') : error;
    },
  );
  const { size } = await handle.stat();
  return reply
    .headers({
      ...caching,
      'content-type': file.mime,
      'content-length': size,
      'content-disposition': disposition(file),
      'content-security-policy': "default-src 'none'; sandbox",
    })
    .send(handle.createReadStream());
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
