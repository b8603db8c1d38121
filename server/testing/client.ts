import type { OutgoingHttpHeaders } from 'node:http';
import type { ErrorReply } from '@pestwatch/contract';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { API_PREFIX } from '../http/routes';

export interface Reply<Body = unknown> {
  status: number;
  body: Body;
  error?: ErrorReply['error'];
  headers: OutgoingHttpHeaders;
  raw: Buffer;
}

export type Client = ReturnType<typeof clientOf>;

/** Calls the real routes without a socket. A path may leave out the API's prefix. */
export function clientOf(app: FastifyInstance, token?: string) {
  async function send<Body = unknown>(
    path: string,
    options: InjectOptions,
  ): Promise<Reply<Body>> {
    const reply = await app.inject({
      ...options,
      url: path.startsWith(API_PREFIX) ? path : API_PREFIX + path,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...options.headers,
      },
    });
    const json =
      reply.body && String(reply.headers['content-type']).includes('json');
    const body = json ? reply.json() : undefined;
    return {
      status: reply.statusCode,
      body,
      error: body?.error,
      headers: reply.headers,
      raw: reply.rawPayload,
    };
  }

  const by =
    (method: InjectOptions['method']) =>
    <Body = unknown>(path: string, payload?: object) =>
      send<Body>(path, { method, payload });

  function upload<Body = unknown>(
    path: string,
    bytes: Uint8Array,
    name = 'file',
  ) {
    const payload = new FormData();
    payload.append('file', new Blob([new Uint8Array(bytes)]), name);
    return send<Body>(path, { method: 'PUT', payload });
  }

  return {
    send,
    upload,
    get: by('GET'),
    post: by('POST'),
    put: by('PUT'),
    patch: by('PATCH'),
    delete: by('DELETE'),
  };
}
