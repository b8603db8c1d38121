import { EMPTY_JOB, type Job } from '@pestwatch/contract';
import fc from 'fast-check';
import { shownFields } from './localJob';
import { listWithLocalWork } from './overlay';
import { syncStatusOf } from './syncStatus';
import {
  AUTHOR,
  jobOf,
  NO_ANSWER,
  refused,
  SCOPE,
  setUp,
} from './testing/queueRig';

test('a new form with at most a type stores and sends nothing', async () => {
  const { queue, storage, calls, connect } = setUp();
  queue.openNew('a', { jobDate: '2027-03-01' });
  queue.edit('a', { type: 'termite', species: null, details: {} });
  await connect();
  queue.close('a');
  expect([storage.getAllKeys(), calls, queue.list()]).toEqual([[], [], []]);
});

test('a keystroke writes one record, leaves lists alone, and is sent after a pause', async () => {
  const { queue, storage, calls, draft, connect, wait } = setUp();
  draft('other');
  await connect();
  queue.openNew('a', {});
  queue.edit('a', { notes: 'M' });
  const listed = queue.list();
  const writes = jest.spyOn(storage, 'set');
  queue.edit('a', { notes: 'Mud' });
  expect(writes).toHaveBeenCalledTimes(1);
  expect(queue.list()).toBe(listed);
  await wait(1_000);
  expect(calls).toEqual(['save other']);
  await wait(1_000);
  expect(calls).toEqual(['save other', 'save a']);
});

test('text goes before files, and a synced job leaves nothing behind', async () => {
  const { storage, calls, removed, draft, connect, wait } = setUp();
  draft('a', 'a1', 'a2');
  draft('b', 'b1');
  await connect();
  await wait(0);
  expect(calls.join()).toBe('save a,save b,upload a1,upload a2,upload b1');
  expect(removed).toEqual(['a1', 'a2', 'b1']);
  expect(storage.getAllKeys()).toEqual([]);
});

test('a failing file backs off alone, and stays until the server confirms it', async () => {
  const { queue, calls, removed, answers, draft, connect, wait } = setUp();
  const tries = () => calls.filter(call => call === 'upload 1').length;
  answers.set('upload 1', NO_ANSWER);
  draft('a', '1', '2');
  await connect();
  expect(removed).toEqual(['2']);
  expect(syncStatusOf(queue.get('a'))).toMatchObject({ sent: 1, total: 2 });

  const seen = [];
  for (let second = 0; second < 14; second += 2) {
    await wait(2_000);
    seen.push(tries());
  }
  expect(seen).toEqual([2, 2, 3, 3, 3, 3, 4]);

  answers.clear();
  queue.sender.wake();
  await wait(0);
  expect(removed).toEqual(['2', '1']);
});

test('removing a failing file does not wait out its backoff', async () => {
  const { queue, answers, draft, connect, wait } = setUp();
  answers.set('upload 1', NO_ANSWER);
  draft('a', '1');
  await connect();
  queue.detach('a', '1');
  await wait(0);
  expect(queue.list()).toEqual([]);
});

test('a file that a kill left copied but not attached is removed at the next launch', () => {
  const { queue, removed, draft, start } = setUp();
  queue.expectFile('attached');
  draft('a', 'attached');
  queue.expectFile('stray');
  start();
  expect(removed).toEqual(['stray']);
});

test('a photo that is still being scaled when its draft is filed is sent all the same', async () => {
  const { queue, calls, draft, connect } = setUp();
  draft('a');
  await queue.addFiles('a', async () => {
    queue.perform('file', queue.get('a')!);
    queue.attach('a', {
      id: '1',
      name: '1',
      storedName: '1',
      mime: '',
      sizeBytes: 1,
    });
  });
  await connect();
  expect([calls.join(), queue.list()]).toEqual(['save a,file a,upload 1', []]);
});

test('a refused job waits for the user and blocks no other', async () => {
  const { queue, calls, answers, draft, connect, wait } = setUp();
  answers.set('save a', refused('invalid'));
  draft('a');
  draft('b');
  await connect();
  await wait(600_000);
  expect(calls).toEqual(['save a', 'save b']);
  expect(syncStatusOf(queue.get('a'))).toEqual({
    kind: 'attention',
    trouble: 'refused',
    message: 'invalid.',
  });
});

test('a 429 holds back every request of its sort until the time that the server named', async () => {
  const { queue, calls, answers, draft, connect, wait } = setUp();
  answers.set('upload 1', { ...NO_ANSWER, retryAfterMs: 3_600_000 });
  draft('a', '1', '2');
  await connect();
  answers.clear();
  draft('b');
  queue.sender.wake();
  await wait(3_599_000);
  expect(calls).toEqual(['save a', 'upload 1', 'save b']);
  await wait(1_000);
  expect(queue.list()).toEqual([]);
});

test('nothing is sent while offline, or after the session is refused', async () => {
  const { queue, calls, answers, draft, connect, wait } = setUp();
  answers.set('save a', { outcome: 'unauthorized' });
  queue.sender.setOnline(false);
  draft('a');
  draft('b');
  await connect();
  expect(calls).toEqual([]);
  queue.sender.setOnline(true);
  await wait(600_000);
  expect(calls).toEqual(['save a']);
  expect(queue.list()).toHaveLength(2);
});

test('edits of a published job survive a restart, and go out only when saved', async () => {
  const { queue, calls, start, connect } = setUp();
  queue.open('a', jobOf('a', { status: 'published' }));
  queue.edit('a', { notes: 'Half ty' });
  queue.close('a');

  const restarted = start();
  await connect(restarted);
  expect(calls).toEqual([]);
  expect(shownFields(restarted.get('a')!).notes).toBe('Half ty');
  restarted.save('a');
  await restarted.sender.idle();
  expect(calls).toEqual(['save a']);
});

test('discarding half-typed edits keeps the ones saved before them', () => {
  const { queue } = setUp();
  queue.open('a', jobOf('a', { status: 'published' }));
  queue.edit('a', { notes: 'Saved' });
  queue.save('a');
  queue.edit('a', { notes: 'Saved and mo' });
  queue.discardUnsaved('a');
  expect(shownFields(queue.get('a')!).notes).toBe('Saved');
});

test('a draft that never left the phone is deleted without a request', async () => {
  const { queue, calls, removed, draft, connect } = setUp();
  draft('a', '1');
  queue.perform('delete', queue.snapshot(jobOf('a')));
  await connect();
  expect([calls, removed, queue.list()]).toEqual([[], ['1'], []]);
});

test('another server, account or business sees none of the queue', () => {
  const { draft, start } = setUp();
  draft('a');
  for (const key of Object.keys(SCOPE))
    expect(start({ ...SCOPE, [key]: 'other' }).list()).toEqual([]);
  expect(start().list()).toHaveLength(1);
});

test('a newer format and a damaged record are left as they are', async () => {
  const { storage, draft, start, connect } = setUp();
  draft('a');
  const key = storage.getAllKeys()[0]!;
  const others = [key.replace('/v1/', '/v2/'), `${key}-damaged`];
  for (const other of others) storage.set(other, '{"cut":');
  await connect(start());
  expect(storage.getAllKeys()).toEqual(others);
  expect(others.map(storage.getString)).toEqual(['{"cut":', '{"cut":']);
});

test('a full phone says so, and still sends the work', async () => {
  const { queue, storage, calls, draft, connect } = setUp();
  storage.set = () => {
    throw new Error('No space');
  };
  draft('a');
  expect(syncStatusOf(queue.get('a'))).toMatchObject({
    trouble: 'storageFull',
  });
  await connect();
  expect([calls, queue.list()]).toEqual([['save a'], []]);
});

test('lists show local work in date order, and leave out a draft being deleted', () => {
  const { queue } = setUp();
  const fetched = ['05', '03', '01'].map(day =>
    jobOf(day, { jobDate: `2027-03-${day}` }),
  );
  queue.openNew('04', {});
  queue.edit('04', { jobDate: '2027-03-04', type: 'termite' });
  queue.perform('delete', queue.snapshot(fetched[1]!));
  const ids = (jobs: Job[], filter = {}) =>
    listWithLocalWork(jobs, queue.list(), filter, AUTHOR).map(({ id }) => id);
  expect(ids(fetched)).toEqual(['05', '04', '01']);
  expect(ids([], { type: 'termite' })).toEqual(['04']);
  expect(ids([], { status: 'published' })).toEqual([]);
});

test('whatever was typed is there after a restart at any point', async () => {
  const patch = fc.record(
    { notes: fc.string({ unit: 'grapheme' }), address: fc.string() },
    { requiredKeys: [], noNullPrototype: true },
  );
  const steps = fc.array(fc.tuple(patch, fc.boolean()), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(steps, async typed => {
      const { queue, answers, start, connect, wait } = setUp();
      await connect();
      queue.openNew('a', {});
      let expected = EMPTY_JOB;
      for (const [change, answered] of typed) {
        if (answered) answers.clear();
        else answers.set('save a', NO_ANSWER);
        queue.edit('a', change);
        await wait(5_000);
        expected = { ...expected, ...change };
        expect(start().interruptedForm()).toBe('a');
        expect(shownFields(start().get('a')!)).toEqual(expected);
      }
    }),
    { seed: 3 },
  );
});
