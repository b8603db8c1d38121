import { expect, test } from 'vitest';
import { dayIn, isTimeZone } from './calendar';
import { growthPercent, lastTwelveMonths } from './growth';

test('at 07:00 on 1 March in Sydney it is still February in UTC', () => {
  const instant = new Date('2027-02-28T20:00:00Z');
  expect(dayIn('Australia/Sydney', instant)).toBe('2027-03-01');
  expect(dayIn('UTC', instant)).toBe('2027-02-28');
});

test('a made-up time zone is refused', () => {
  expect(isTimeZone('Australia/Perth')).toBe(true);
  expect(isTimeZone('Australia/Nowhere')).toBe(false);
});

test.each([
  [6, 3, 100],
  [0, 3, -100],
  [3, 3, 0],
  [0, 0, null],
  [5, 0, null],
])('%i jobs after %i is a growth of %s', (thisMonth, lastMonth, growth) => {
  expect(growthPercent(thisMonth, lastMonth)).toBe(growth);
});

test('the twelve months that end on a 31st skip no short month', () => {
  const months = lastTwelveMonths('2027-03-31');
  expect(new Set(months).size).toBe(12);
  expect([months[0], ...months.slice(-2)]).toEqual([
    '2026-04',
    '2027-02',
    '2027-03',
  ]);
});

test("a zone that the device lacks gives the device's own day", () => {
  expect(dayIn('Europe/Atlantis', new Date(2027, 0, 6, 23, 59))).toBe(
    '2027-01-06',
  );
});
