import { EMPTY_JOB, type Job } from '@pestwatch/contract';
import type { Transport } from './ports';
import { JobQueue } from './queue';
import { fakeClock, memoryStorage } from './testing/fakes';

const SCOPE = { serverUrl: 'https://a.test', userId: 'ann', businessId: 'biz' };
const DRAFT = {
  ...EMPTY_JOB,
  id: 'job',
  status: 'draft',
  version: 1,
  updatedAt: '2027-03-01T00:00:00.000Z',
  attachments: [] as Job['attachments'],
} as Job;

function connected(transport: Partial<Transport>) {
  const queue = new JobQueue(SCOPE, {
    storage: memoryStorage(),
    files: { remove: async () => undefined },
    clock: fakeClock(),
  });
  queue.sender.connect({
    transport: transport as Transport,
    onServerChange: () => undefined,
  });
  return queue;
}

test('a server restored from an older backup gets the phone’s whole draft, with no clash', async () => {
  let stored: Job = { ...DRAFT, severity: 'low', notes: 'Monday' };
  const queue = connected({
    async save(_id, fields, base) {
      if (base?.version !== stored.version) {
        const refusal = { code: 'stale_version', message: '', fields: {} };
        return { outcome: 'refused', refusal, job: stored };
      }
      stored = { ...stored, ...fields, version: stored.version + 1 };
      return { outcome: 'done', value: stored };
    },
  });
  queue.open('job', {
    ...DRAFT,
    severity: 'high',
    notes: 'Tuesday',
    version: 5,
    updatedAt: '2027-03-02T00:00:00.000Z',
  });
  queue.edit('job', { notes: 'Wednesday' });
  queue.close('job');
  await queue.sender.idle();

  expect(stored).toMatchObject({ severity: 'high', notes: 'Wednesday' });
  expect(queue.list()).toEqual([]);
});

test('losing the network breaks off an upload, so it starts again as soon as the network is back', async () => {
  const signals: AbortSignal[] = [];
  const queue = connected({
    upload: (_id, _file, { signal }) =>
      new Promise(resolve => {
        signals.push(signal);
        signal.addEventListener('abort', () =>
          resolve({ outcome: 'unknown', message: 'No answer.' }),
        );
      }),
  });
  const file = { id: 'a', name: 'a', storedName: 'a', mime: '', sizeBytes: 1 };
  queue.open('job', DRAFT);
  queue.attach('job', file);
  await new Promise(setImmediate);

  queue.sender.setOnline(false);
  queue.sender.setOnline(true);
  await new Promise(setImmediate);

  expect(signals.map(({ aborted }) => aborted)).toEqual([true, false]);
});

test('a background wake that runs out of time breaks off its call, and keeps the work', async () => {
  const queue = connected({});
  queue.sender.connect(null);
  queue.sender.setOnline(false);
  queue.open('job', DRAFT);
  queue.edit('job', { notes: 'In a pocket' });
  const wake = new AbortController();
  const save = jest.fn<
    ReturnType<Transport['save']>,
    Parameters<Transport['save']>
  >(
    (_id, _fields, _base, { signal }) =>
      new Promise(resolve => {
        signal.addEventListener('abort', () =>
          resolve({ outcome: 'unknown', message: 'No answer.' }),
        );
        wake.abort();
      }),
  );
  const transport = { save } as Partial<Transport> as Transport;
  await queue.sender.drainOnce(
    { transport, onServerChange: () => undefined },
    wake.signal,
  );

  expect(save).toHaveBeenCalledTimes(1);
  expect(queue.list()).toMatchObject([{ sent: { notes: 'In a pocket' } }]);
});
