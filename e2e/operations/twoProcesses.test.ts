import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { FREE_PLAN, type Attachment } from '@pestwatch/contract';
import { expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import {
  apiOf,
  call,
  download,
  everyPage,
  fileForm,
  outcomeOf,
} from '../support/api';
import { folderForTest, serverForTest } from '../support/cleanUp';
import { photoFile } from '../support/photos';
import { engineSettings } from '../support/postgres';

/** Both start at once on an empty database, so their migrations race. */
async function pair(RATE_LIMITS = 'off') {
  const settings = {
    ...(await engineSettings('PostgreSQL')),
    DATA_DIR: await folderForTest(),
    RATE_LIMITS,
  };
  const [one, other] = await Promise.all([
    serverForTest(settings),
    serverForTest(settings),
  ]);
  return {
    one,
    other,
    api: apiOf(one),
    either: (turn: number) => (turn % 2 ? one : other).url,
  };
}

test('ten publishes at 19 jobs, spread over two processes, let exactly one through', async () => {
  const { api, either } = await pair();
  const owner = await api.owner();
  for (let count = 1; count < FREE_PLAN.publishedPerMonth; count++)
    await api.publish(owner);
  const drafts = await Promise.all(
    Array.from({ length: 10 }, () => api.draft(owner)),
  );

  const outcomes = await Promise.all(
    drafts.map(({ id }, turn) =>
      outcomeOf(call(either(turn), owner.token, 'POST', `/jobs/${id}/publish`)),
    ),
  );

  expect(outcomes.map(({ code }) => code ?? 'published').sort()).toEqual([
    ...Array(9).fill('plan_limit'),
    'published',
  ]);
});

test('a photo sent to one process is served by the other', async () => {
  const { api, other } = await pair();
  const owner = await api.owner();
  const job = await api.draft(owner);
  const file = await owner.call<Attachment>(
    'PUT',
    `/jobs/${job.id}/attachments/${randomUUID()}`,
    fileForm((await photoFile()).buffer),
  );

  expect(await download(other.url, owner.token, file.url)).toHaveLength(
    file.sizeBytes,
  );
});

test('a job published on one process signals a resident connected to the other', async () => {
  const { api, other } = await pair();
  const [owner, resident] = [await api.owner(), await api.resident()];
  await api.property(resident);
  const socket = new WebSocket(
    `${other.url.replace('http', 'ws')}/api/v1/alerts/live`,
  );
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: resident.token }));
  await once(socket, 'message');

  const [job] = await Promise.all([
    api.publish(owner),
    once(socket, 'message'),
  ]);

  expect(await everyPage(other.url, resident.token, '/alerts')).toMatchObject([
    { jobId: job.id },
  ]);
});

test.each([
  [
    '/auth/sign-in',
    { email: 'resident1@example.com', password: 'a wrong password' },
  ],
  ['/invites/redeem', { code: 'ABCDEF' }],
])(
  'wrong tries at %s on one process are throttled on the other',
  async (path, body) => {
    const { api, one, other } = await pair('on');
    const { token } = await api.resident();
    const attempt = async (url: string) =>
      (await outcomeOf(call(url, token, 'POST', path, body))).status;

    const statuses = [];
    while (statuses.length < 50 && statuses.at(-1) !== 429)
      statuses.push(await attempt(one.url));

    expect(statuses[0]).not.toBe(429);
    expect(await attempt(other.url)).toBe(429);
  },
);
