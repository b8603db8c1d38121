import pLimit from 'p-limit';
import type { LimitFunction } from 'p-limit';

export type Turns = <Result>(
  key: string,
  work: () => Promise<Result>,
) => Promise<Result>;

/** Runs `atOnce` pieces of each key's work at a time. The rest wait in order. */
export function turnsByKey(atOnce: number): Turns {
  const queues = new Map<string, { limit: LimitFunction; size: number }>();
  return async (key, work) => {
    const queue = queues.get(key) ?? { limit: pLimit(atOnce), size: 0 };
    queues.set(key, queue);
    queue.size++;
    try {
      return await queue.limit(work);
    } finally {
      if (--queue.size === 0) queues.delete(key);
    }
  };
}

/** Shares `slots` among keys. A key holds one at most, and then goes to the back of the line. */
export function fairShare(slots: number): Turns {
  const oneEach = turnsByKey(1);
  const inSlot = pLimit(slots);
  return (key, work) => oneEach(key, () => inSlot(work));
}
