import type { InjectOptions } from 'fastify';
import { API_PREFIX } from '../http/routes';
import type { Client, Reply } from './client';
import type { TestServer } from './createTestServer';
import { SAMPLE_CALLS } from './sampleCalls';
import type { Call, RouteName, Sample } from './sampleCalls';
import type { Scene } from './sampleRecords';

export const routeNames = ({ routes }: TestServer): string[] =>
  routes
    .filter(route => route.method !== 'HEAD')
    .map(route => `${route.method} ${route.url.slice(API_PREFIX.length)}`);

/** On Pro, so that no plan limit hides what is being tried. */
export async function prepareCall(
  server: TestServer,
  route: RouteName,
  callerName: keyof Omit<Scene, 'server' | 'caller'>,
) {
  const cast = await server.cast();
  await server.db
    .updateTable('businesses')
    .set({ plan: 'pro' })
    .where('id', '=', cast.owner.businessId)
    .execute();
  const caller = cast[callerName];
  const sample: Sample = SAMPLE_CALLS[route];
  return { caller, call: await sample({ ...cast, server, caller }) };
}

/** `raw` replaces parts of the request with what no well-made call would hold. */
export function makeCall(
  client: Client,
  route: RouteName,
  call: Call,
  raw: InjectOptions = {},
): Promise<Reply> {
  const [method, pattern = ''] = route.split(' ') as [
    InjectOptions['method'],
    string,
  ];
  const path = pattern.replace(
    /:(\w+)/g,
    (_, name: string) => call.params?.[name] ?? '',
  );
  if (call.file && !raw.payload) return client.upload(path, call.file);
  return client.send(path, {
    method,
    query: call.query,
    payload: call.body,
    ...raw,
  });
}
