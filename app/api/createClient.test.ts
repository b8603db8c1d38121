import { ERRORS, type ErrorCode } from '@pestwatch/contract';
import type {
  AxiosAdapter,
  AxiosProgressEvent,
  InternalAxiosRequestConfig,
} from 'axios';
import { createClient, type Credentials } from './createClient';

interface Call {
  config: InternalAxiosRequestConfig;
  answer(status: number, data: unknown): void;
  drop(): void;
}

/** A client whose calls wait until the test answers them. */
function setUp() {
  const calls: Call[] = [];
  const credentials: Credentials = {
    serverUrl: 'http://server',
    token: 'first',
  };
  const adapter: AxiosAdapter = config =>
    new Promise((resolve, reject) => {
      const drop = () => reject(new Error('Network Error'));
      config.signal?.addEventListener?.('abort', drop);
      calls.push({
        config,
        drop,
        answer: (status, data) =>
          resolve({ status, data, config, statusText: '', headers: {} }),
      });
    });
  const events = { onSignedOut: jest.fn(), onNotAMember: jest.fn() };
  const client = createClient({
    credentials: () => ({ ...credentials }),
    adapter,
    ...events,
  });

  async function sent(reply: Promise<unknown>) {
    const outcome = reply.catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(0);
    return { ...calls.at(-1)!, outcome };
  }
  return { client, credentials, calls, sent, ...events };
}

function refusal(code: ErrorCode, extra = {}): [number, object] {
  const [status, message] = ERRORS[code];
  return [
    status,
    { error: { code, message, fields: { name: 'Too long.' } }, ...extra },
  ];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a call carries the bearer token and gives the reply's body", async () => {
  const { client, sent } = setUp();
  const { config, answer, outcome } = await sent(client.get('/me'));
  answer(200, '{"id":1}');
  expect(await outcome).toEqual({ id: 1 });
  expect(config.url).toBe('http://server/api/v1/me');
  expect(config.headers.Authorization).toBe('Bearer first');
  expect(client.locate('/api/v1/logos/1').url).toBe(
    'http://server/api/v1/logos/1',
  );
});

test('a refusal carries its code, message, fields and body', async () => {
  const { client, sent } = setUp();
  const { answer, outcome } = await sent(client.put('/jobs/1', {}));
  answer(...refusal('stale_version', { job: { version: 3 } }));
  expect(await outcome).toMatchObject({
    kind: 'refused',
    status: 409,
    code: 'stale_version',
    message: ERRORS.stale_version[1],
    fields: { name: 'Too long.' },
    body: { job: { version: 3 } },
  });
});

test('the refusal of a download is read from its bytes', async () => {
  const { client, sent } = setUp();
  const { answer, outcome } = await sent(client.download('/logos/1'));
  const [status, body] = refusal('not_found');
  answer(
    status,
    Uint8Array.from(JSON.stringify(body), letter => letter.charCodeAt(0))
      .buffer,
  );
  expect(await outcome).toMatchObject({ kind: 'refused', code: 'not_found' });
});

test.each<[string, (call: Call) => void]>([
  ['a dropped connection', call => call.drop()],
  ["a proxy's error page", call => call.answer(502, '<h1>Bad Gateway</h1>')],
  ['a Wi-Fi sign-in page', call => call.answer(200, '<h1>Welcome</h1>')],
])('%s counts as unreachable', async (_name, happen) => {
  const { client, sent } = setUp();
  const call = await sent(client.put('/jobs/1', {}));
  happen(call);
  expect(await call.outcome).toMatchObject({
    kind: 'unreachable',
    timedOut: false,
  });
});

test('a call times out after 15 s', async () => {
  const { client, sent } = setUp();
  const { config, outcome } = await sent(client.get('/jobs'));
  await jest.advanceTimersByTimeAsync(14_999);
  expect(config.signal?.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(await outcome).toMatchObject({ kind: 'unreachable', timedOut: true });
});

test.each([
  ['F5: an upload that keeps moving finishes after 60 s', 1, { id: 'photo' }],
  ['an upload that stops moving times out', 0, { timedOut: true }],
])('%s', async (_name, bytesPerStep, expected) => {
  const { client, sent } = setUp();
  const { config, answer, outcome } = await sent(
    client.upload('/file', new FormData()),
  );
  for (let step = 1; step <= 6; step++) {
    await jest.advanceTimersByTimeAsync(10_000);
    config.onUploadProgress?.({
      loaded: 1 + step * bytesPerStep,
      total: 7,
    } as AxiosProgressEvent);
  }
  answer(200, { id: 'photo' });
  expect(await outcome).toMatchObject(expected);
});

test.each([
  [
    'F5: a photo that the system buffered whole has 60 s to leave',
    60,
    { id: 'photo' },
  ],
  ['a buffered upload that is never answered ends', 90, { timedOut: true }],
])('%s', async (_name, seconds, expected) => {
  const { client, sent } = setUp();
  const { config, answer, outcome } = await sent(
    client.upload('/file', new FormData()),
  );
  const bytes = { loaded: 600_000, total: 600_000 };
  config.onUploadProgress?.(bytes as AxiosProgressEvent);
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  answer(200, { id: 'photo' });
  expect(await outcome).toMatchObject(expected);
});

test("an ended session signs out with the server's message, but a wrong password does not", async () => {
  const { client, sent, onSignedOut } = setUp();
  for (const code of ['wrong_credentials', 'not_signed_in'] as const) {
    const { answer, outcome } = await sent(client.get('/me'));
    answer(...refusal(code));
    await outcome;
  }
  expect(onSignedOut.mock.calls).toEqual([[ERRORS.not_signed_in[1]]]);
});

test('a refusal for not being a member is announced', async () => {
  const { client, sent, onNotAMember } = setUp();
  const { answer, outcome } = await sent(client.get('/jobs'));
  answer(...refusal('not_a_member'));
  await outcome;
  expect(onNotAMember).toHaveBeenCalledTimes(1);
});

test.each<[string, [number, object]]>([
  ['data', [200, { secret: true }]],
  ['401', refusal('not_signed_in')],
])(
  "an earlier account's late %s never reaches the next account",
  async (_name, reply) => {
    const { client, credentials, sent, onSignedOut } = setUp();
    const { answer, outcome } = await sent(client.get('/jobs'));
    credentials.token = 'second';
    answer(...reply);
    expect(await outcome).toMatchObject({
      kind: 'superseded',
      body: undefined,
    });
    expect(onSignedOut).not.toHaveBeenCalled();
  },
);

test('a pinned client sends nothing under another account', async () => {
  const { client, credentials, calls } = setUp();
  const pinned = client.pinned();
  credentials.token = 'second';
  await expect(pinned.put('/jobs/1', {})).rejects.toMatchObject({
    kind: 'superseded',
  });
  expect(calls).toEqual([]);
});
