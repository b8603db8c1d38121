import { randomUUID } from 'node:crypto';
import { EARTH_RADIUS_KM } from '@pestwatch/contract';
import type {
  AlertPage,
  Job,
  JobInput,
  Point,
  Property,
  PropertyInput,
} from '@pestwatch/contract';
import { expect } from 'vitest';
import type { Client } from '../../testing/client';
import { testServer } from '../../testing/testServer';

export const HOME: Point = { lat: -27.4611, lng: 153.0017 };

export const kmNorth = ({ lat, lng }: Point, km: number): Point => ({
  lat: lat + (km / EARTH_RADIUS_KM) * (180 / Math.PI),
  lng,
});

export const HOME_ALARM: PropertyInput = {
  label: 'Home',
  ...HOME,
  radiusKm: 2,
  types: ['termite'],
  alarmOn: true,
};

export async function addAlarm(
  client: Client,
  fields: Partial<PropertyInput> = {},
) {
  const reply = await client.post<Property>('/properties', {
    ...HOME_ALARM,
    ...fields,
  });
  expect(reply.error).toBeUndefined();
  return reply.body;
}

/** The usual people, of whom the resident has an alarm at HOME. */
export async function street() {
  const server = await testServer();
  const cast = await server.cast();
  return { server, ...cast, home: await addAlarm(cast.resident) };
}

export const GENERAL: JobInput = {
  type: 'general',
  species: 'german-cockroach',
  details: {},
};

/** A termite job 1.2 km from HOME, unless the fields say otherwise. */
export async function draftJob(member: Client, fields: JobInput = {}) {
  const reply = await member.put<Job>(`/jobs/${randomUUID()}`, {
    type: 'termite',
    species: 'coptotermes-acinaciformis',
    severity: 'high',
    jobDate: '2027-03-14',
    address: '12 Private Lane',
    notes: 'Key under the mat',
    details: { colonyFound: true, damage: 'minor', treatment: 'Baiting' },
    ...kmNorth(HOME, 1.2),
    ...fields,
  });
  expect(reply.error).toBeUndefined();
  return reply.body;
}

export async function publishJob(member: Client, fields?: JobInput) {
  const { id } = await draftJob(member, fields);
  const reply = await member.post<Job>(`/jobs/${id}/publish`);
  expect(reply.error).toBeUndefined();
  return reply.body;
}

export async function alertsOf(client: Client, query = '') {
  return (await client.get<AlertPage>(`/alerts${query}`)).body.items;
}
