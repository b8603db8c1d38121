import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { fairShare } from './turns';

test('keys take turns, however much each has asked for, and also after a failure', async () => {
  const inTurn = fairShare(1);
  const order: string[] = [];
  await Promise.allSettled(
    [...'aaabbc'].map(key =>
      inTurn(key, async () => {
        order.push(key);
        await setImmediate();
        if (key === 'b') throw new Error('Refused');
      }),
    ),
  );
  expect(order.join('')).toBe('abcaba');
});
