import { randomUUID } from 'node:crypto';
import {
  ALARM_RADII_KM,
  EARTH_RADIUS_KM,
  withinKm,
  RADIANS,
} from '@pestwatch/contract';
import type { Point, PropertyInput } from '@pestwatch/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import vectors from '../../contract/geo-vectors.json';
import { propertyColumns } from '../properties/propertyRow';
import { testServer } from '../testing/testServer';

import {
  HOME,
  HOME_ALARM,
  addAlarm,
  alertsOf,
  kmNorth,
  publishJob,
} from './testing/fixtures';

const pointOf = ([lat, lng]: number[]): Point => ({ lat: lat!, lng: lng! });

test('every alarm of the geo vectors rings, or stays silent, as listed', async () => {
  const server = await testServer();
  const owner = await server.owner({ plan: 'pro' });
  const resident = await server.resident();

  const outcomes = [];
  for (const vector of vectors.alarms) {
    const { id } = await addAlarm(resident, {
      ...pointOf(vector.alarm),
      radiusKm: vector.radiusKm as PropertyInput['radiusKm'],
    });
    await publishJob(owner, pointOf(vector.job));
    outcomes.push({
      ...vector,
      alerted: (await alertsOf(resident)).length === 1,
    });
    await resident.delete(`/properties/${id}`);
  }
  expect(outcomes).toEqual(vectors.alarms);
});

test.each(ALARM_RADII_KM)(
  'a radius of %d km includes its edge',
  async radiusKm => {
    const server = await testServer();
    const { owner, resident } = await server.cast();
    await addAlarm(resident, { radiusKm });
    const onEdge = await publishJob(owner, kmNorth(HOME, radiusKm));
    await publishJob(owner, kmNorth(HOME, radiusKm + 0.000001));
    expect(await alertsOf(resident)).toMatchObject([{ jobId: onEdge.id }]);
  },
);

/** Travels along a great circle, over the poles and across 180° too. */
function travel(from: Point, km: number, bearing: number): Point {
  const [lat, arc] = [from.lat * RADIANS, km / EARTH_RADIUS_KM];
  const [north, east] = [
    Math.sin(arc) * Math.cos(bearing),
    Math.sin(arc) * Math.sin(bearing),
  ];
  const x = Math.cos(lat) * Math.cos(arc) - Math.sin(lat) * north;
  const z = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * north;
  return {
    lat: Math.atan2(z, Math.hypot(x, east)) / RADIANS,
    lng: ((from.lng + Math.atan2(east, x) / RADIANS + 540) % 360) - 180,
  };
}

const between = (min: number, max: number) =>
  fc.integer({ min: 0, max: 1e9 }).map(n => min + ((max - min) * n) / 1e9);

const jobPoint = fc.record({
  lat: fc.oneof(
    between(-90, 90),
    between(-60, 60),
    between(89.8, 90),
    between(-90, -89.8),
    fc.constantFrom(0, 90, -90),
  ),
  lng: fc.oneof(
    between(-180, 180),
    between(179.9, 180),
    between(-180, -179.9),
    fc.constantFrom(0, 180, -180),
  ),
});

const nearbyAlarm = fc.record({
  radiusKm: fc.constantFrom(...ALARM_RADII_KM),
  shareOfRadius: fc.oneof(between(0, 1.5), fc.constantFrom(0.99999, 1.00001)),
  bearing: between(0, 2 * Math.PI),
  types: fc.constantFrom(['termite'], ['general', 'termite'], ['general']),
  alarmOn: fc.constantFrom(true, true, true, false),
});

test('the alerted set equals a brute-force haversine, at 180° and the poles too', async () => {
  const server = await testServer();
  const owner = await server.owner({ plan: 'pro' });
  const resident = await server.resident();
  const createdAt = server.services.clock().toISOString();
  // Alarms pile up from run to run, and each job is compared with them all.
  const stored: (PropertyInput & { id: string })[] = [];
  let matched = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.noBias(jobPoint),
      fc.noBias(fc.array(nearbyAlarm, { minLength: 40, maxLength: 40 })),
      async (point, nearby) => {
        const alarms = nearby.map(({ shareOfRadius, bearing, ...alarm }) => ({
          ...HOME_ALARM,
          ...alarm,
          ...travel(point, alarm.radiusKm * shareOfRadius, bearing),
          types: [...alarm.types],
          id: randomUUID(),
        }));
        stored.push(...alarms);
        await server.db
          .insertInto('properties')
          .values(
            alarms.map(alarm => ({
              id: alarm.id,
              userId: resident.id,
              createdAt,
              ...propertyColumns(alarm),
            })),
          )
          .execute();

        const job = await publishJob(owner, point);
        const alerts = await server.db
          .selectFrom('alerts')
          .select('propertyId')
          .where('jobId', '=', job.id)
          .execute();
        const expected = stored.filter(
          alarm =>
            alarm.alarmOn &&
            alarm.types.includes('termite') &&
            withinKm(alarm, point, alarm.radiusKm),
        );
        expect(alerts.map(alert => alert.propertyId).sort()).toEqual(
          expected.map(alarm => alarm.id).sort(),
        );
        matched += expected.length;
      },
    ),
    { seed: 180, numRuns: 120, endOnFailure: true },
  );
  expect(matched).toBeGreaterThan(1000);
});
