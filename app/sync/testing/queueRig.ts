import type { Attachment, Job } from '@pestwatch/contract';
import { localJobOf } from '../localJob';
import { withLocalWork } from '../overlay';
import type { Reply, Transport } from '../ports';
import { JobQueue } from '../queue';
import { fakeClock, memoryStorage } from './fakes';

export const SCOPE = {
  serverUrl: 'https://a.test',
  userId: 'ann',
  businessId: 'biz',
};
export const AUTHOR = {
  businessId: 'biz',
  inspectorId: 'ann',
  inspectorName: 'Ann',
};
export const NO_ANSWER = { outcome: 'unknown', message: 'No answer.' } as const;
export const refused = (code: string): Reply<never> => ({
  outcome: 'refused',
  refusal: { code, message: `${code}.`, fields: {} },
});

export const jobOf = (id: string, fields: Partial<Job> = {}): Job => ({
  ...withLocalWork(
    localJobOf(id, '2027-03-01T00:00:00Z', null),
    undefined,
    AUTHOR,
  ),
  version: 1,
  ...fields,
});

/** A queue whose server agrees to everything, unless `answers` says otherwise for a call. */
export function setUp() {
  const clock = fakeClock();
  const storage = memoryStorage();
  const removed: string[] = [];
  const calls: string[] = [];
  const answers = new Map<string, Reply<never>>();
  const answer = async <Value>(call: string, value: Value) => {
    calls.push(call);
    return answers.get(call) ?? ({ outcome: 'done', value } as const);
  };
  const transport: Transport = {
    save: (id, fields, base) =>
      answer(
        `save ${id}`,
        jobOf(id, { ...fields, version: (base?.version ?? 0) + 1 }),
      ),
    filePrivately: (id, base) =>
      answer(`file ${id}`, jobOf(id, { ...base, status: 'archived' })),
    deleteDraft: id => answer(`delete ${id}`, null),
    upload: (_, { id }) => answer(`upload ${id}`, { id } as Attachment),
    removeAttachment: (_, id) => answer(`remove ${id}`, null),
  };
  const files = { remove: async (name: string) => void removed.push(name) };
  const start = (scope = SCOPE) =>
    new JobQueue(scope, { storage, files, clock });
  const queue = start();

  return {
    queue,
    storage,
    removed,
    calls,
    answers,
    start,
    draft(id: string, ...fileIds: string[]) {
      queue.openNew(id, {});
      queue.edit(id, { notes: id });
      for (const file of fileIds)
        queue.attach(id, {
          id: file,
          name: file,
          storedName: file,
          mime: 'image/jpeg',
          sizeBytes: 1,
        });
      queue.close(id);
    },
    connect(to = queue) {
      to.sender.connect({ transport, onServerChange: () => undefined });
      return to.sender.idle();
    },
    wait(ms: number) {
      clock.advance(ms);
      return queue.sender.idle();
    },
  };
}
