import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  distanceKm,
  EARTH_RADIUS_KM,
  gridPoint,
  roughDistanceKm,
  withinKm,
} from './geo';
import vectors from './geo-vectors.json';

const point = ([lat, lng]: number[]) => ({ lat: lat!, lng: lng! });
const anywhere = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('the earth is the size that the vectors assume', () => {
  expect(EARTH_RADIUS_KM).toBe(vectors.earthRadiusKm);
});

test.each(vectors.longitudeCells)(
  '$degrees rounds to the cell $cell',
  ({ degrees, cell }) => {
    expect(gridPoint({ lat: 0, lng: degrees }).lng).toBe(cell);
  },
);

test.each(vectors.alarms)(
  'a $radiusKm km alarm at $alarm and a job at $job: $alerted',
  ({ alarm, job, radiusKm, alerted }) => {
    expect(withinKm(point(alarm), point(job), radiusKm)).toBe(alerted);
  },
);

test('a grid point is its own grid point, and within 400 m of the job', () => {
  fc.assert(
    fc.property(anywhere, job => {
      const cell = gridPoint(job);
      expect(gridPoint(cell)).toEqual(cell);
      expect(distanceKm(job, cell)).toBeLessThan(0.4);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a rough distance is to the half kilometre, and never zero', () => {
  const cell = { lat: -27.47, lng: 153.025 };
  expect(roughDistanceKm(cell, cell)).toBe(0.5);
  expect(roughDistanceKm({ ...cell, lat: -27.459 }, cell)).toBe(1);
  expect(roughDistanceKm({ ...cell, lat: -27.457 }, cell)).toBe(1.5);
});
