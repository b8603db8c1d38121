import fc from 'fast-check';
import { expect, test } from 'vitest';
import { instantAt, visitTime, wallTimeIn } from './dateWords';

test.each([
  ['Australia/Brisbane', 'Thu 14 Jan 2027, 2:30 pm Brisbane time'],
  ['Australia/Sydney', 'Thu 14 Jan 2027, 3:30 pm Sydney time'],
  ['America/Los_Angeles', 'Wed 13 Jan 2027, 8:30 pm Los Angeles time'],
  ['America/Halifax', 'Thu 14 Jan 2027, 12:30 am Halifax time'],
])('a visit in %s reads %s', (zone, words) => {
  expect(visitTime('2027-01-14T04:30:00.000Z', zone)).toBe(words);
});

test('a time that is picked in a zone reads back as picked, also near a change of daylight saving', () => {
  const changes = ['2027-03-14', '2027-04-03', '2027-10-02', '2027-11-07'];
  fc.assert(
    fc.property(
      fc.constantFrom(
        'Australia/Sydney',
        'Australia/Lord_Howe',
        'America/Los_Angeles',
        'Asia/Kathmandu',
      ),
      fc.constantFrom(...changes),
      fc.integer({ min: -1440, max: 2880 }),
      (zone, day, minutes) => {
        const instant = new Date(Date.parse(day) + minutes * 60_000);
        const wall = wallTimeIn(zone, instant);
        expect(wallTimeIn(zone, instantAt(zone, wall))).toBe(wall);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
