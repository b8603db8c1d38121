import { gridPoint } from '@pestwatch/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { suburbOf } from './suburbOf';

const INDOOROOPILLY = { lat: -27.4992, lng: 152.9731 };

test.each([
  ['the nearest without an address', null, 'Indooroopilly'],
  ['the named one when it is near', '5 high st toowong', 'Toowong'],
  ['the named one, not its city', 'Toowong, Brisbane QLD', 'Toowong'],
  [
    'the nearest when the named one is far',
    '5 High St, Cairns',
    'Indooroopilly',
  ],
  ['not one that a street is named after', '5 Toowong Rd', 'Indooroopilly'],
  ['not a street with its name', '12 Kelvin Grove', 'Indooroopilly'],
  ['not such a street after a comma', '3/12, kelvin grove', 'Indooroopilly'],
  ['not such a street in a known state', '12 Red Hill QLD', 'Indooroopilly'],
  ['not the end of a street', '12 Upper Kelvin Grove', 'Indooroopilly'],
  ['not the middle of a street', '9 Old Red Hill Quarry Rd', 'Indooroopilly'],
  ['not the start of a street', 'Red Hill Quarry Rd', 'Indooroopilly'],
  ['the one after such a street', '12 Kelvin Grove, Toowong', 'Toowong'],
  ['the one after a street with no type', '5 Broadway Toowong', 'Toowong'],
  ['one that ends like a street', '5 High St Kelvin Grove', 'Kelvin Grove'],
  ['one that stands alone', 'Kelvin Grove', 'Kelvin Grove'],
  ['never typed text', 'The Smiths, behind the bakery', 'Indooroopilly'],
])('the suburb is %s', (_, address, suburb) => {
  expect(suburbOf(address, INDOOROOPILLY)).toBe(suburb);
});

test('moving a point inside its cell never changes the suburb', () => {
  const within = (middle: number, reach: number) =>
    fc.double({ min: middle - reach, max: middle + reach, noNaN: true });
  fc.assert(
    fc.property(
      fc.record({ lat: within(-27.5, 0.2), lng: within(153, 0.2) }),
      fc.tuple(within(0, 0.0024), within(0, 0.0024)),
      fc.constantFrom(null, '5 High St, Toowong'),
      (point, [north, east], address) => {
        const cell = gridPoint(point);
        const moved = { lat: cell.lat + north, lng: cell.lng + east };
        expect(suburbOf(address, moved)).toBe(suburbOf(address, point));
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  { lat: 0, lng: 0 },
  { lat: -90, lng: 180 },
  { lat: -16.8, lng: -180 },
])('the point $lat, $lng has a suburb too', point => {
  expect(suburbOf('', point)).toMatch(/^\p{L}/u);
});
