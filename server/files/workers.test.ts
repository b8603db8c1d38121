import { fork } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { expect, test, vi } from 'vitest';
import { plainImage } from './testing/sampleFiles';
import { uploadRig } from './testing/uploadRig';

// An earlier test file may have loaded the workers without the spy.
vi.hoisted(() => vi.resetModules());
vi.mock('node:child_process', { spy: true });

const workers = () =>
  vi.mocked(fork).mock.results.map(({ value }) => value as ChildProcess);

test('photos in a row share a worker, which outlives a Ctrl-C and then ends by itself', async () => {
  const { attach } = await uploadRig();
  const photo = await plainImage();
  await attach(photo);
  const [worker] = workers() as [ChildProcess];
  const ended = once(worker, 'exit');
  worker.kill('SIGINT');

  expect((await attach(photo)).status).toBe(200);
  expect(workers()).toEqual([worker]);
  await ended;
});

test('a worker that dies fails its own upload, and leaves nothing behind', async () => {
  const { attach, onDisk } = await uploadRig();
  const photo = await plainImage();
  const actual = await vi.importActual<{ fork: typeof fork }>(
    'node:child_process',
  );
  vi.mocked(fork).mockImplementationOnce((...args) => {
    const worker = actual.fork(...args);
    worker.kill('SIGKILL');
    return worker;
  });

  expect([(await attach(photo)).status, onDisk()]).toEqual([500, []]);
  expect((await attach(photo)).status).toBe(200);
});
