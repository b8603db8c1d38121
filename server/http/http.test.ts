import { once } from 'node:events';
import { request } from 'node:http';
import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { outcome } from '../testing/replies';
import { testServer } from '../testing/testServer';
import { JSON_BODY_BYTES } from './bodies';
import { API_PREFIX } from './routes';

const JSON_TYPE = { 'content-type': 'application/json' };

test.each([
  ['broken JSON', '{"name":', JSON_TYPE, 422, 'not valid JSON'],
  [
    'a poisoned prototype',
    '{"__proto__":{"role":"editor"}}',
    JSON_TYPE,
    422,
    'not valid JSON',
  ],
  ['a list', '[]', JSON_TYPE, 422, 'JSON object'],
  ['nothing', '', JSON_TYPE, 422, 'JSON object'],
  [
    'a form',
    'name=Ana',
    { 'content-type': 'application/x-www-form-urlencoded' },
    422,
    'application/json',
  ],
  [
    'too much',
    JSON.stringify('x'.repeat(JSON_BODY_BYTES)),
    JSON_TYPE,
    413,
    'too large',
  ],
])(
  'a body of %s is refused with the cause',
  async (_, payload, headers, status, cause) => {
    const rita = await (await testServer()).resident();
    expect(
      await rita.send('/me', { method: 'PATCH', payload, headers }),
    ).toMatchObject({
      status,
      error: { message: expect.stringContaining(cause) },
    });
  },
);

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a call that takes no body may still name %s',
  async type => {
    const rita = await (await testServer()).resident();
    expect(
      (
        await rita.send('/auth/sign-out', {
          method: 'POST',
          headers: { 'content-type': type },
        })
      ).status,
    ).toBe(204);
  },
);

test('an unknown or malformed address is refused in the usual shape', async () => {
  const { stranger } = await testServer();
  expect(
    outcome(
      await stranger.send('/nowhere', { headers: { accept: 'text/html' } }),
    ),
  ).toBe('not_found');
  expect(outcome(await stranger.post('/nowhere'))).toBe('not_found');
  expect(outcome(await stranger.get('/jobs/%E0%A4'))).toBe('invalid');
});

test('an address too long to read is refused in the usual shape', async () => {
  const origin = await (await testServer()).listen();
  const reply = await fetch(
    `${origin}${API_PREFIX}/geocode?q=${'x'.repeat(20_000)}`,
  );
  expect(await reply.json()).toMatchObject({ error: { code: 'too_large' } });
});

test('a client that is still sending an oversize body gets its refusal', async () => {
  const origin = await (await testServer()).listen();
  const upload = request(`${origin}${API_PREFIX}/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
  });
  onTestFinished(() => void upload.destroy());
  const answered = once(upload, 'response');
  await once(upload.end(Buffer.alloc(32 * 2 ** 20, ' ')), 'finish');
  expect(await answered).toMatchObject([{ statusCode: 413 }]);
});

test("the API's replies are neither cached nor sniffed", async () => {
  const { headers } = await (await testServer()).stranger.get('/health');
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

test.each(['/', '/jobs/some-id'])(
  '%s opens the browser app, over plain http too, and no other site can frame it',
  async url => {
    const { app } = await testServer();
    const page = await app.inject({ url, headers: { accept: 'text/html' } });
    expect(page.headers).toMatchObject({
      'cache-control': 'no-cache',
      'content-security-policy': expect.stringContaining(
        "frame-ancestors 'self'",
      ),
    });
    expect(page.headers['content-security-policy']).not.toContain(
      'upgrade-insecure-requests',
    );

    const [script = ''] = /\/assets\/[^"]+\.js/.exec(page.body) ?? [];
    const { headers } = await app.inject({
      url: script,
      headers: { 'accept-encoding': 'gzip' },
    });
    expect(headers).toMatchObject({
      'cache-control': expect.stringContaining('immutable'),
      'content-encoding': 'gzip',
    });
    expect((await app.inject('/assets/gone.js')).statusCode).toBe(404);
  },
);

test('the OpenAPI document describes every route, and is compressed on request', async () => {
  const { app, routes } = await testServer();
  const reply = await app.inject({
    url: `${API_PREFIX}/openapi.json`,
    headers: { 'accept-encoding': 'gzip' },
  });
  const { paths } = JSON.parse(gunzipSync(reply.rawPayload).toString());

  for (const { method, url, schema } of routes.filter(
    route => route.method !== 'HEAD',
  )) {
    expect(schema?.response, url).toBeDefined();
    expect(
      paths[url.replace(/:(\w+)/g, '{$1}')]?.[String(method).toLowerCase()]
        ?.summary,
      url,
    ).toBeTruthy();
  }
  expect(paths[`${API_PREFIX}/auth/sign-in`].post).toMatchObject({
    security: [],
    requestBody: {
      content: {
        'application/json': { schema: { required: ['email', 'password'] } },
      },
    },
  });
});

test('a fault gives a plain 500, and its log has the route but nothing that the caller sent', async () => {
  const server = await testServer();
  const owner = await server.owner();
  await sql`drop table invites`.execute(server.db);
  const reply = await owner.post('/invites?lat=-27.4712', {
    email: 'private@example.com',
  });
  server.services.log.error(new Error('No such place: 12 Private Street'));

  expect(reply.error).toEqual({
    code: 'internal',
    message: 'Something went wrong on the server. Try again.',
  });
  expect(server.logs.join()).toContain('"route":"/api/v1/invites"');
  expect(server.logs.join()).not.toMatch(
    new RegExp(`private|27\\.4712|${owner.token}`, 'i'),
  );
});
