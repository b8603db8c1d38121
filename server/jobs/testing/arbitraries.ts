import type { JobFields, JobInput, Point } from '@pestwatch/contract';
import fc from 'fast-check';
import { AS_GENERAL, HOME, TERMITE_JOB } from './sampleJobs';

/** An ordinary place, and those where coordinates change sign, wrap or meet. */
export const ANCHORS: Point[] = [
  HOME,
  { lat: 0, lng: 0 },
  { lat: -16.8, lng: 180 },
  { lat: 89.99, lng: 40 },
  { lat: -90, lng: -179.99 },
];

export const between = (min: number, max: number) =>
  fc
    .noBias(fc.integer({ min: 0, max: 1e6 }))
    .map(n => min + ((max - min) * n) / 1e6);

export const wrapLongitude = (lng: number) => ((lng + 540) % 360) - 180;
export const clampLatitude = (lat: number) => Math.max(-90, Math.min(90, lat));

/** From within the same cell to a few hundred kilometres away. */
export const pointNear = (anchor: Point) =>
  fc
    .tuple(fc.constantFrom(0.002, 0.02, 0.2, 2), between(-1, 1), between(-1, 1))
    .map(([degrees, north, east]) => ({
      lat: clampLatitude(anchor.lat + north * degrees),
      lng: wrapLongitude(
        anchor.lng + east * degrees * (Math.abs(anchor.lat) > 89 ? 90 : 1),
      ),
    }));

export const daysAgo = (days: number) =>
  new Date(Date.parse('2027-03-15') - days * 86_400_000)
    .toISOString()
    .slice(0, 10);

/** Fields that are complete enough to publish. */
export const jobNear = (anchor: Point) =>
  fc
    .record({
      point: pointNear(anchor),
      kind: fc.constantFrom<JobInput>(AS_GENERAL, {
        type: 'termite',
        details: TERMITE_JOB.details,
      }),
      species: fc.constantFrom('other', 'not-identified'),
      severity: fc.constantFrom('low', 'medium', 'high'),
      jobDate: fc.oneof(fc.nat(2), fc.nat(40), fc.nat(500)).map(daysAgo),
    })
    .map(
      ({ point, kind, ...rest }) =>
        ({ ...TERMITE_JOB, ...point, ...kind, ...rest }) as JobFields,
    );
