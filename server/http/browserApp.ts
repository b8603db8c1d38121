import { sep } from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { distPath } from '../paths';
import { addPageHeaders } from './headers';
import { Refusal } from './refusal';

/** Serves the browser build, and its page for any address that a person opens outside the API. */
export async function serveBrowserApp(app: FastifyInstance): Promise<void> {
  const hashedFiles = distPath('web', 'assets') + sep;
  await addPageHeaders(app);
  await app.register(serveStatic, {
    root: distPath('web'),
    cacheControl: false,
    preCompressed: true,
    setHeaders(reply, path) {
      reply.setHeader('vary', 'accept-encoding');
      reply.setHeader(
        'cache-control',
        path.startsWith(hashedFiles)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      );
    },
  });

  app.setNotFoundHandler((request, reply) => {
    const page =
      request.method === 'GET' &&
      request.headers.accept?.includes('text/html') &&
      !request.url.startsWith('/api/');
    if (!page) throw new Refusal('not_found');
    return reply.sendFile('index.html');
  });
}
