import { fork } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { LIMITS } from '@pestwatch/contract';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { API_PREFIX } from '../http/routes';
import { PDF, pdfOfSize, plainImage } from './testing/sampleFiles';
import { uploadRig } from './testing/uploadRig';
import { UPLOAD_BUDGET } from './uploadBudget';

// An earlier test file may have loaded the workers without the spy.
vi.hoisted(() => vi.resetModules());
vi.mock('node:child_process', { spy: true });

const limitedRig = () => uploadRig({ settings: { rateLimits: true } });

/** Counts the pictures that are handed to a worker. With `stall`, the first of them is never answered. */
async function watchWorkers({ stall = false } = {}) {
  const { attach } = await uploadRig();
  await attach(await plainImage());
  const worker = vi.mocked(fork).mock.results.at(-1)!.value as ChildProcess;
  const send = vi.spyOn(worker, 'send');
  if (stall) send.mockReturnValueOnce(true);
  onTestFinished(() => send.mockRestore());
  return { worker, send };
}

test("past a day's bytes an account waits, on every server, and others do not", async () => {
  const { server, owner, attach, newPath } = await limitedRig();
  await attach(pdfOfSize(2 ** 20));
  await server.db
    .updateTable('throttles')
    .set(eb => ({
      tries: eb('tries', '+', (UPLOAD_BUDGET.megabytesPerDay - 2) * 1024),
    }))
    .execute();
  server.advance({ hours: 4 });
  const replies = await Promise.all(
    [1, 2, 3].map(() => attach(pdfOfSize(2 ** 20))),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 429, 429]);

  expect(
    await (await server.twin()).as(owner).upload(newPath(), PDF),
  ).toMatchObject({
    headers: { 'retry-after': String(20 * 3600) },
    error: {
      message: 'An account can upload 1,000 MB a day. Try again in 20 hours.',
    },
  });
  const rival = await server.owner();
  expect(
    (await rival.upload('/business/logo', await plainImage())).status,
  ).toBe(200);

  server.advance({ hours: 20 });
  expect([(await attach(PDF)).status, (await attach(PDF)).status]).toEqual([
    200, 200,
  ]);
});

test('of many pictures sent at once, only those that the job can take are decoded', async () => {
  const { attach } = await limitedRig();
  const photo = await plainImage();
  const { send } = await watchWorkers();
  const replies = await Promise.all(
    Array.from({ length: UPLOAD_BUDGET.atOnce }, () => attach(photo)),
  );
  expect(replies.filter(reply => reply.status === 200)).toHaveLength(
    LIMITS.attachmentsPerJob,
  );
  expect(send).toHaveBeenCalledTimes(LIMITS.attachmentsPerJob);
});

test("one account's slow pictures hold up no other's, and are dropped when it hangs up", async () => {
  const { server, owner, newPath, attach, readJob } = await limitedRig();
  const rival = await server.owner();
  const photo = await plainImage();
  const origin = await server.listen();
  onTestFinished(() => server.app.server.closeAllConnections());
  const { worker, send } = await watchWorkers({ stall: true });

  const hangUp = new AbortController();
  const body = new FormData();
  body.append('file', new Blob([photo]));
  const upload = () =>
    fetch(origin + API_PREFIX + newPath(), {
      method: 'PUT',
      headers: { authorization: `Bearer ${owner.token}` },
      body,
      signal: hangUp.signal,
    });
  const oneTooMany = await Promise.any(
    Array.from({ length: UPLOAD_BUDGET.atOnce + 1 }, upload),
  );
  expect(oneTooMany.status).toBe(429);
  await expect.poll(() => send).toHaveBeenCalledOnce();
  expect((await rival.upload('/business/logo', photo)).status).toBe(200);

  hangUp.abort();
  await once(worker, 'exit');
  await expect.poll(async () => (await attach(PDF)).status).toBe(200);
  expect((await readJob()).attachments).toHaveLength(1);
  expect(server.logs).toEqual([]);
});

test('a picture of many pixels is scaled, upright and in proportion', async () => {
  const { owner, attach } = await uploadRig();
  const photo = await sharp({
    create: { width: 8192, height: 6144, channels: 3, background: 'teal' },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const stored = await owner.get((await attach(photo)).body.url);
  expect(await sharp(stored.raw).metadata()).toMatchObject({
    width: 3072,
    height: 4096,
  });
});

test('a small file is never stored as one above the size limit', async () => {
  const { attach } = await uploadRig();
  const side = 2600;
  const png = await sharp(randomBytes(side * side * 3), {
    raw: { width: side, height: side, channels: 3 },
  })
    .png({ palette: true, effort: 1, dither: 0 })
    .toBuffer();
  expect((await sharp(png).png().toBuffer()).length).toBeGreaterThan(
    LIMITS.fileBytes,
  );
  expect((await attach(png)).body.sizeBytes).toBeLessThanOrEqual(
    LIMITS.fileBytes,
  );
});
