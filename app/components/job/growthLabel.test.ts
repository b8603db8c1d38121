import { growthPercent } from '@pestwatch/contract';
import { growthLabel } from './growthLabel';

test.each([
  [0, 0, 'new'],
  [0, 4, 'new'],
  [3, 6, '+100%'],
  [3, 0, '−100%'],
  [3, 4, '+33%'],
  [5, 5, '0%'],
  [1000, 999, '0%'],
])('%i jobs last month and %i this month read as %s', (last, now, label) => {
  expect(growthLabel(growthPercent(now, last))).toBe(label);
});
