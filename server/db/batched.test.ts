import { expect, test } from 'vitest';
import { batched } from './batched';

test('calls that come together are served together, and each gets its own result', async () => {
  const sizes: number[] = [];
  const double = batched(async (items: number[]) => {
    sizes.push(items.length);
    return items.map(item => item * 2);
  });
  const items = Array.from({ length: 20 }, (_, index) => index);
  expect(await Promise.all(items.map(double))).toEqual(
    items.map(item => item * 2),
  );
  expect(await double(50)).toBe(100);
  expect(sizes).toEqual([16, 4, 1]);
});

test('an item that fails its batch fails alone', async () => {
  const echo = batched(async (items: string[]) => {
    if (items.includes('bad')) throw new Error('Refused');
    return items;
  });
  const outcomes = await Promise.allSettled(['a', 'bad', 'b'].map(echo));
  expect(outcomes.map(outcome => outcome.status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
});
