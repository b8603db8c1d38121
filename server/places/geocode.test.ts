import { randomUUID } from 'node:crypto';
import { distanceKm, type Point } from '@pestwatch/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTestServer } from '../testing/createTestServer';
import type { Person, TestServer } from '../testing/testServer';
import { readAllPages } from '../jobs/testing/sampleJobs';
import { lookUp } from './testing/lookUp';

const BRISBANE = { lat: -27.47, lng: 153.03 };
const SYDNEY = { lat: -33.87, lng: 151.21 };
const BOSTON = { lat: 42.36, lng: -71.06 };

let server: TestServer;
let resident: Person;

beforeAll(async () => {
  server = await createTestServer();
  resident = await server.resident();
});
afterAll(() => server.close());

const labelsFor = async (text: string, near?: Point) =>
  (await lookUp(resident, text, near)).map(place => place.label);

describe('the suburb comes first', () => {
  test.each([
    ['12 Latrobe Tce, Paddington QLD 4064', 'Paddington QLD 4064'],
    ['  12 LATROBE TCE   PADDINGTON   qld ', 'Paddington QLD 4064'],
    ['Unit 3, 10/244-246 Oxford St Paddington N.S.W.', 'Paddington NSW 2021'],
    ['Paddington, Brisbane', 'Paddington QLD 4064'],
    ['Paddington New South Wales, Australia', 'Paddington NSW 2021'],
    ['Paddington 2021', 'Paddington NSW 2021'],
    ['4064 Paddington', 'Paddington QLD 4064'],
    ['Paddington QLD 4046', 'Paddington QLD 4064'],
    ['cnr Ipswich Rd & Cornwall St Annerley', 'Annerley QLD 4103'],
    ['100 Ipswich Road Woolloongabba', 'Woolloongabba QLD 4102'],
    ['3077 Moggill Rd Bellbowrie', 'Bellbowrie QLD 4070'],
    ['5 St Kilda Rd Southbank', 'Southbank VIC 3006'],
    ['1 high st st kilda vic', 'St Kilda VIC 3182'],
    ['Saint Lucia QLD', 'St Lucia QLD 4067'],
    ['mt gravatt', 'Mount Gravatt QLD 4122'],
    ['Pt Macquarie', 'Port Macquarie NSW 2444'],
    ['Nth Sydney', 'North Sydney NSW 2060'],
    ['Bendigo East', 'East Bendigo VIC 3550'],
    ['69-95 Belmont Rd East Croydon South', 'Croydon South VIC 3136'],
    ['oconnor act', "O'Connor ACT 2602"],
    ['kippa ring', 'Kippa-Ring QLD 4021'],
    ['Wooloongabba QLD', 'Woolloongabba QLD 4102'],
    ['3 Park Rd Indooropilly', 'Indooroopilly QLD 4068'],
    ['Tooowong QLD 4066', 'Toowong QLD 4066'],
    ['Fremnatle', 'Fremantle WA 6160'],
    ['Nrth Sydney', 'North Sydney NSW 2060'],
    ['4101', 'West End QLD 4101'],
    ['NT 800', 'Darwin NT 0800'],
    ['12 Smith St, Indoor', 'Indooroopilly QLD 4068'],
    ['surfers par', 'Surfers Paradise QLD 4217'],
    ['Gold Coast', 'Gold Coast QLD'],
    ['1 Main St, Hartford CT 06103', 'Hartford, CT, United States'],
    ['Portland, Maine', 'Portland, ME, United States'],
    ['20 W 26th St, New York, NY', 'New York City, NY, United States'],
    ['Ponsonby Rd, Auckland NZ', 'Auckland, New Zealand'],
    ['München', 'Munich, Germany'],
    ['sao paulo', 'São Paulo, Brazil'],
    ['12 Smith St Richmond NSW2753', 'Richmond NSW 2753'],
    ['Sydney city', 'Sydney NSW 2000'],
    ['Alice Springs NT 870', 'Alice Springs NT 0870'],
    ['Second Valley', 'Second Valley SA 5204'],
    ['350 5th Ave NYC', 'New York City, NY, United States'],
    ['San Fran', 'San Francisco, CA, United States'],
    ['London', 'London, United Kingdom'],
  ])('for "%s"', async (text, label) => {
    expect((await labelsFor(text))[0]).toBe(label);
  });
});

test('two suburbs of one name are both offered, the nearer first', async () => {
  const both = ['Paddington QLD 4064', 'Paddington NSW 2021'];
  expect((await labelsFor('Paddington', BRISBANE)).slice(0, 2)).toEqual(both);
  expect((await labelsFor('padd', SYDNEY))[0]).toBe(both[1]);
  expect((await labelsFor('Cambridge', BOSTON))[0]).toBe(
    'Cambridge, MA, United States',
  );
});

test("with no position given, any of the caller's own places breaks the tie", async () => {
  const text = '25 Fernberg Rd, Paddington';
  const person = await server.resident();
  const firstLabel = async () => (await lookUp(person, text))[0]?.label;
  expect(await firstLabel()).toBe('Paddington NSW 2021');
  for (const point of [{ lat: -37.81, lng: 144.96 }, BRISBANE]) {
    await person.post('/properties', {
      ...point,
      id: randomUUID(),
      label: 'Home',
      address: '',
      radiusKm: 2,
      types: ['termite'],
      alarmOn: true,
    });
  }
  expect(await firstLabel()).toBe('Paddington QLD 4064');
});

test('a typo that spells another suburb is offered only when the meant one is near', async () => {
  expect(await labelsFor('Maddington', BRISBANE)).toContain(
    'Paddington QLD 4064',
  );
  expect(await labelsFor('Maddington')).toEqual(['Maddington WA 6109']);
});

test('a postcode alone offers each of its suburbs', async () => {
  expect(await labelsFor('4064')).toEqual(
    expect.arrayContaining(['Paddington QLD 4064', 'Milton QLD 4064']),
  );
});

test.each([
  '12 Ipswich Rd',
  '12 Smith St',
  '12 Smith Stre',
  '12 Kelvin Grove',
  'qxzv wjjk',
  '!!',
])('"%s" names no suburb, so nothing is guessed', async text => {
  expect(await labelsFor(text)).toEqual([]);
});

test('a locality that the source put on another continent is found near its postcode', async () => {
  const [kempton] = await lookUp(resident, 'Kempton NSW 2583');
  expect(distanceKm(kempton!, SYDNEY)).toBeLessThan(300);
});

test('mail centres are not suburbs', async () => {
  expect((await labelsFor('Stafford BC')).join()).not.toContain('Stafford Bc');
});

test('F13: an unknown street in a known suburb is "suburb" only, and keeps what was typed', async () => {
  const [best] = await lookUp(resident, '3/12 Nowhere Cl, indooroo');
  expect(best).toMatchObject({
    precision: 'suburb',
    suburb: 'Indooroopilly',
    address: '3/12 Nowhere Cl, Indooroopilly QLD 4068',
  });
});

test('pasted coordinates are their own place', async () => {
  expect(await lookUp(resident, '-27.4992, 152.9731')).toMatchObject([
    { lat: -27.4992, lng: 152.9731, suburb: 'Indooroopilly' },
  ]);
});

test('empty text is refused with a message', async () => {
  const reply = await resident.get('/geocode?q=%20');
  expect(reply.status).toBe(422);
  expect(reply.error?.fields).toEqual({ q: 'Type an address or suburb.' });
});

test('the matches can be read a page at a time', async () => {
  const path = '/geocode?q=richmond&limit=3';
  const all = await lookUp(resident, 'richmond');
  expect((await resident.get(path)).body).toMatchObject({
    items: all.slice(0, 3),
  });
  expect(await readAllPages(resident, path)).toEqual(all);
});
