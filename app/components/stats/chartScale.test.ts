import fc from 'fast-check';
import { BANDS, bandStep } from './chartScale';

test('the chart fits the highest month in whole bands, and is more than half used', () => {
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 1_000_000 }), highest => {
      const step = bandStep(highest);
      expect(Number.isInteger(step)).toBe(true);
      expect(step * BANDS).toBeGreaterThanOrEqual(highest);
      expect(step * BANDS).toBeLessThan(highest * 2);
    }),
    { seed: 1 },
  );
});

test('a year without jobs still has a scale', () => {
  expect(bandStep(0)).toBe(1);
});
