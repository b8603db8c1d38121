import { once } from 'node:events';
import { errorReply } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import {
  BAD_JSON,
  BAD_TEXT,
  badAddresses,
  badBodies,
  badUploads,
} from '../testing/badInputs';
import type { Attempt } from '../testing/badInputs';
import { makeCall, prepareCall } from '../testing/makeCall';
import { SAMPLE_CALLS } from '../testing/sampleCalls';
import type { Call, RouteName } from '../testing/sampleCalls';
import { testServer } from '../testing/testServer';
import { API_PREFIX } from './routes';

const HTTP_ROUTES = (Object.keys(SAMPLE_CALLS) as RouteName[]).filter(
  route => route !== 'GET /alerts/live',
);

// Each route is tried by someone who may call it, so that the input gets past the access check.
const RESIDENT_ROUTES =
  /^(POST \/business$|DELETE \/me|POST \/invites\/redeem|\w+ \/(properties|alerts))/;

test.each(HTTP_ROUTES)(
  '%s answers bad input with a refusal, never with a fault',
  async route => {
    const server = await testServer();
    const declared = server.routes.find(
      ({ method, url }) =>
        `${method} ${url}` === route.replace(' ', ` ${API_PREFIX}`),
    );
    const who =
      declared?.config?.access === 'editor'
        ? 'editor'
        : RESIDENT_ROUTES.test(route)
          ? 'resident'
          : 'owner';
    let { caller, call } = await prepareCall(server, route, who);
    const attemptsOn = (sample: Call): Attempt[] => [
      {
        what: 'a stray query',
        raw: { query: { ...sample.query, 'a[b]': '\0', constructor: 'x' } },
      },
      ...badAddresses(sample),
      ...(route.startsWith('GET') ? [] : badBodies(sample.body)),
      ...(sample.file ? badUploads(sample.file) : []),
    ];

    const faults: string[] = [];
    let attempts = attemptsOn(call);
    for (let index = 0; index < attempts.length; index++) {
      const { what, call: changed = call, raw } = attempts[index] as Attempt;
      const { status, body } = await makeCall(caller, route, changed, raw);
      if (
        status >= 500 ||
        (status >= 400 && !errorReply.safeParse(body).success)
      )
        faults.push(`${status} for ${what}`);

      // A write that went through has used up its sample: the next would stop at a stale version or an ended session.
      if (status < 300 && !route.startsWith('GET')) {
        ({ caller, call } = await prepareCall(server, route, who));
        attempts = attemptsOn(call);
      }
    }
    expect(faults).toEqual([]);
  },
);

test('the live socket closes on any bad first message, without a fault', async () => {
  const { app, logs } = await testServer();
  for (const message of [
    ...BAD_TEXT,
    ...BAD_JSON,
    ...BAD_JSON.map(bad => `{"token":${bad}}`),
  ]) {
    const socket = await app.injectWS(`${API_PREFIX}/alerts/live`);
    socket.send(message);
    await once(socket, 'close');
  }
  expect(logs.filter(line => line.includes('"level":50'))).toEqual([]);
});
