import { randomUUID } from 'node:crypto';
import {
  ALARM_RADII_KM,
  EARTH_RADIUS_KM,
  distanceKm,
  gridPoint,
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
  shareOfRadius: fc.oneof(
    between(0, 1.5),
    between(0.9, 1.1),
    fc.constantFrom(0.99999, 1.00001),
  ),
  bearing: between(0, 2 * Math.PI),
  types: fc.constantFrom(['termite'], ['general', 'termite'], ['general']),
  alarmOn: fc.constantFrom(true, true, true, false),
});

const HALF_CELL = 0.0025;
const STEPS = 100;
/** The outline is sampled every 6 m, which for the smallest alarm is within a centimetre of the true distance. */
const SAMPLING_KM = 0.00002;

/** By brute force: whether the alarm reaches none, some or all of the job's cell. Undefined when it is too close to call. */
function reachOf(alarm: PropertyInput, job: Point) {
  const cell = gridPoint(job);
  if (distanceKm(alarm, cell) > alarm.radiusKm + 1) return 'none';
  const at = (north: number, east: number): Point => ({
    lat: Math.max(-90, Math.min(90, cell.lat + north * HALF_CELL)),
    lng: cell.lng + east * HALF_CELL,
  });
  const outline = Array.from(
    { length: STEPS + 1 },
    (_, n) => (2 * n) / STEPS - 1,
  ).flatMap(along => [
    at(along, -1),
    at(along, 1),
    at(-1, along),
    at(1, along),
  ]);
  const beyond = outline.map(
    point => distanceKm(alarm, point) - alarm.radiusKm,
  );
  const [nearest, farthest] = [Math.min(...beyond), Math.max(...beyond)];
  if (Math.min(Math.abs(nearest), Math.abs(farthest)) < SAMPLING_KM)
    return undefined;
  return nearest > 0 ? 'none' : farthest > 0 ? 'some' : 'all';
}

async function alarmField() {
  const server = await testServer();
  const owner = await server.owner({ plan: 'pro' });
  const resident = await server.resident();
  const createdAt = server.services.clock().toISOString();

  /** Replaces every alarm, publishes a job, and gives the indexes of the alarms that went off. */
  return async (alarms: PropertyInput[], point: Point) => {
    await server.db.deleteFrom('properties').execute();
    const rows = alarms.map(alarm => ({
      id: randomUUID(),
      userId: resident.id,
      createdAt,
      ...propertyColumns(alarm),
    }));
    if (rows.length > 0)
      await server.db.insertInto('properties').values(rows).execute();
    await publishJob(owner, point);
    const alerts = await server.db
      .selectFrom('alerts')
      .select('propertyId')
      .execute();
    return alerts
      .map(alert => rows.findIndex(row => row.id === alert.propertyId))
      .sort((a, b) => a - b);
  };
}

test('the alerted set follows the edge-alarm rule, at 180° and the poles too', async () => {
  const goOff = await alarmField();
  const seen = {
    loneRang: 0,
    loneSilent: 0,
    pooledBeyondRadius: 0,
    matched: 0,
  };
  const few = fc.array(nearbyAlarm, { minLength: 1, maxLength: 4 });
  const many = fc.array(nearbyAlarm, { minLength: 40, maxLength: 40 });

  await fc.assert(
    fc.asyncProperty(
      fc.noBias(jobPoint),
      fc.noBias(fc.oneof(few, many)),
      async (point, nearby) => {
        const alarms = nearby
          .map(({ shareOfRadius, bearing, ...alarm }) => ({
            ...HOME_ALARM,
            ...alarm,
            ...travel(point, alarm.radiusKm * shareOfRadius, bearing),
            types: [...alarm.types],
          }))
          .filter(alarm => reachOf(alarm, point));
        const reaches = alarms.map(alarm =>
          alarm.alarmOn && alarm.types.includes('termite')
            ? reachOf(alarm, point)
            : 'none',
        );
        const edges = reaches.filter(reach => reach === 'some').length;
        const expected = alarms.flatMap((alarm, index) => {
          if (reaches[index] === 'none') return [];
          const within = withinKm(alarm, point, alarm.radiusKm);
          if (reaches[index] === 'some' && edges === 1)
            seen[within ? 'loneRang' : 'loneSilent']++;
          if (edges > 1 && !within) seen.pooledBeyondRadius++;
          return within || edges > 1 ? [index] : [];
        });
        expect(await goOff(alarms, point)).toEqual(expected);
        seen.matched += expected.length;
      },
    ),
    { seed: 180, numRuns: 200, endOnFailure: true },
  );
  for (const count of Object.values(seen)) expect(count).toBeGreaterThan(10);
  expect(seen.matched).toBeGreaterThan(1000);
});

test('twenty overlapping alarms give the same answer wherever in its cell the job is', async () => {
  const goOff = await alarmField();
  const cell = gridPoint(HOME);
  const ring = Array.from({ length: 20 }, (_, n) => ({
    ...HOME_ALARM,
    ...travel(cell, 1.7 + 0.04 * n, n),
  }));
  const inCell = between(-0.00249, 0.00249);
  const points = fc.sample(fc.noBias(fc.tuple(inCell, inCell)), {
    seed: 21,
    numRuns: 25,
  });

  const answers = new Set<string>();
  for (const [north, east] of points)
    answers.add(
      String(
        await goOff(ring, { lat: cell.lat + north, lng: cell.lng + east }),
      ),
    );
  expect(answers.size).toBe(1);
});

test("the publisher's own edge alarm, which never goes off, does not make another's inexact", async () => {
  const { owner, resident } = await (await testServer()).cast();
  await addAlarm(owner);
  await addAlarm(resident);
  await publishJob(owner, kmNorth(HOME, 2.01));
  expect(await alertsOf(resident)).toEqual([]);
});
