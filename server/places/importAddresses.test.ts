import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { testServer, type TestServer } from '../testing/testServer';
import { importFile } from './import/importFile';
import {
  generatedAddress,
  writeGeneratedAddresses,
} from './testing/generateAddresses';
import { lookUp } from './testing/lookUp';

const HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,REGION,POSTCODE';
const FILE = `${HEADER}
144.981,-37.871,3/20,ACLAND STREET,,ST KILDA,VIC,3182
144.981,-37.871,4/20,ACLAND STREET,,ST KILDA,VIC,3182
144.982,-37.872,30-34,ACLAND STREET,,ST KILDA,VIC,3182
144.983,-37.873,41A,ACLAND STREET,,ST KILDA,VIC,3182
144.984,-37.874,20,ACLAND LANE,,ST KILDA,VIC,3182
144.975,-37.835,7,ST KILDA ROAD,,MELBOURNE,VIC,3004
144.960,-37.833,9,PARK STREET,,SOUTH MELBOURNE,VIC,3205
144.962,-37.813,9,PARK STREET,,MELBOURNE,VIC,3000
145.001,-37.821,8,MARY STREET,,RICHMOND,VIC,3121
150.751,-33.601,8,MARY STREET,,RICHMOND,NSW,2753
152.561,-26.901,7,SANDY CREEK ROAD,,KILCOY,QLD,4515
152.562,-26.902,12,SANDY CREEK ROAD,,KILCOY,QLD,4515
152.563,-26.913,345,SANDY CREEK ROAD,,KILCOY,QLD,4515
147.201,-34.815,59,WALLACE STREET,,COOLAMON,NSW,2701
130.841,-12.461,5,CAVENAGH STREET,,DARWIN,NT,0800
-73.991,40.744,21,West 27 Street,,,,10010
-74.002,40.749,451,West 27 Street,,,,10001
-73.985,40.748,350,5 AVENUE,,NEW YORK,NY,10118
`;

async function load(server: TestServer, content: string | Buffer) {
  const path = join(server.services.settings.dataDir, 'addresses.csv');
  await writeFile(path, content);
  return importFile(server.services, path);
}

const stored = async ({ db }: TestServer) => ({
  streets: await db.selectFrom('streets').selectAll().orderBy('id').execute(),
  houses: await db
    .selectFrom('houses')
    .selectAll()
    .orderBy('streetId')
    .orderBy('number')
    .execute(),
});

test('addresses resolve to the house, the street or the suburb, however they are typed', async () => {
  const server = await testServer();
  const resident = await server.resident();
  await load(server, FILE);

  const acland = 'Acland Street, St Kilda VIC 3182';
  const sandyCreek = 'Sandy Creek Road, Kilcoy QLD 4515';
  const expected = {
    '345 (Lot 7) Sandy Creek Rd Kilcoy': `address 345 ${sandyCreek}`,
    '345 lot7 Sandy Creek Rd Kilcoy': `address 345 ${sandyCreek}`,
    'Lot 7 (345) Sandy Creek Rd Kilcoy': `address 345 ${sandyCreek}`,
    'Lot 7, 345 Sandy Creek Rd Kilcoy': `address 345 ${sandyCreek}`,
    'RMB 12 Sandy Creek Rd Kilcoy': `street ${sandyCreek}`,
    'R.M.B. 12, Sandy Creek Rd Kilcoy': `street ${sandyCreek}`,
    'RSD12 Sandy Creek Rd Kilcoy': `street ${sandyCreek}`,
    '59 wallace st coolman': 'address 59 Wallace Street, Coolamon NSW 2701',
    '59 wallace st coolman nsw': 'address 59 Wallace Street, Coolamon NSW 2701',
    '20 Acland St, St Kilda VIC 3182': `address 20 ${acland}`,
    '350 Fifth Ave, New York': 'address 350 5 Avenue, New York NY 10118',
    '350 5th Ave #4 NYC': 'address 350 5 Avenue, New York NY 10118',
    '21 W27th St': 'address 21 West 27 Street, Gramercy Park 10010',
    '20 acland st st kilda': `address 20 ${acland}`,
    '4/20 ACLAND STREET SAINT KILDA': `address 20 ${acland}`,
    'Unit 9, 20 Acland St 3182': `address 20 ${acland}`,
    '20 Acland St Apt 3, St Kilda': `address 20 ${acland}`,
    'Rear flat, 20 Acland St, St Kilda': `address 20 ${acland}`,
    '20 Acland St, Melbourne': `address 20 ${acland}`,
    '20 Acland St, St Kida': `address 20 ${acland}`,
    '20 Acalnd St, St Kilda': `address 20 ${acland}`,
    '20 Acland St, St K': `address 20 ${acland}`,
    '20 Acland Stre': `address 20 ${acland}`,
    '20 Acland St': `address 20 ${acland}`,
    '32 Acl': `address 30-34 ${acland}`,
    '32 Acland, St Kilda': `address 30-34 ${acland}`,
    '41a Acland St St Kilda': `address 41A ${acland}`,
    '33 Acland St St Kilda': `street ${acland}`,
    'Acland St, St Kilda': `street ${acland}`,
    'cnr Acland St & Fitzroy St, St Kilda': `street ${acland}`,
    'Lot 20 Acland St, St Kilda': `street ${acland}`,
    '20 Acland Ln, St Kilda': 'address 20 Acland Lane, St Kilda VIC 3182',
    '20 Acland Rd, St Kilda VIC': 'suburb St Kilda VIC 3182',
    '20 Acland St, Elwood': 'suburb Elwood VIC 3184',
    '20 Acland St, Toowoomba': 'suburb Toowoomba QLD 4350',
    'St Kilda': 'suburb St Kilda VIC 3182',
    '7 St Kilda Rd': 'address 7 St Kilda Road, Melbourne VIC 3004',
    '9 Park St South Melbourne':
      'address 9 Park Street, South Melbourne VIC 3205',
    '9 Park St Melbourne': 'address 9 Park Street, Melbourne VIC 3000',
    '8 Mary St Richmond NSW': 'address 8 Mary Street, Richmond NSW 2753',
    '8 Mary St Richmond 3121': 'address 8 Mary Street, Richmond VIC 3121',
    '8 Mary St Richmond Tasmania': 'suburb Richmond TAS 7025',
    '451 W 27th St, New York, NY': 'address 451 West 27 Street',
    '21 West 27th Street 10010': 'address 21 West 27 Street',
    '21 west 27 street': 'address 21 West 27 Street',
    '300 W 27th St, Manhattan, NY 10001': 'street West 27 Street',
  };
  for (const [text, start] of Object.entries(expected)) {
    const [best] = await lookUp(resident, text);
    const answer = `${best?.precision} ${best?.label}`;
    expect.soft(answer.slice(0, start.length), text).toBe(start);
  }
});

test('a house comes with its point, and its address keeps the unit', async () => {
  const server = await testServer();
  await load(server, FILE);
  const [best] = await lookUp(
    await server.resident(),
    '4/20 acland st st kilda',
  );
  expect(best).toMatchObject({
    lat: -37.871,
    lng: 144.981,
    suburb: 'St Kilda',
    address: '4/20 Acland Street, St Kilda VIC 3182',
  });
});

test('a point is named by the imported street beside it, or else by its suburb', async () => {
  const server = await testServer();
  const resident = await server.resident();
  await load(server, FILE);
  const placeAt = async (lat: number, lng: number) =>
    (await resident.get(`/geocode/reverse?lat=${lat}&lng=${lng}`)).body;

  expect(await placeAt(-37.8741, 144.9841)).toEqual({
    label: 'Acland Lane, St Kilda VIC 3182',
    address: 'Acland Lane, St Kilda VIC 3182',
    suburb: 'St Kilda',
    lat: -37.8741,
    lng: 144.9841,
    precision: 'street',
  });
  expect(await placeAt(-27.4992, 152.9731)).toMatchObject({
    label: 'Indooroopilly QLD 4068',
    precision: 'suburb',
  });
  expect(await placeAt(-90, 180)).toMatchObject({ precision: 'suburb' });
});

test('streets of one name come nearest first', async () => {
  const server = await testServer();
  await load(server, FILE);
  const places = await lookUp(await server.resident(), '8 Mary St', {
    lat: -33.87,
    lng: 151.21,
  });
  expect(places.map(place => place.label)).toEqual([
    '8 Mary Street, Richmond NSW 2753',
    '8 Mary Street, Richmond VIC 3121',
  ]);
});

test('importing again doubles nothing, and takes a corrected point', async () => {
  const server = await testServer();
  await load(server, FILE);
  const first = await stored(server);
  await load(server, FILE);
  expect(await stored(server)).toEqual(first);

  await load(server, FILE.replace('144.983,', '144.985,'));
  const { houses } = await stored(server);
  expect(houses).toHaveLength(first.houses.length);
  expect(houses.find(house => house.number === '41a')?.lng).toBe(144.985);
});

describe('a file from a spreadsheet gives the same result', () => {
  test.each<[string, string | Buffer]>([
    ['with a BOM and CRLF', `\uFEFF${FILE.replaceAll('\n', '\r\n')}`],
    [
      'with semicolons and decimal commas',
      FILE.replaceAll(',', ';').replaceAll('.', ','),
    ],
    [
      'as Unicode text',
      Buffer.from(`\uFEFF${FILE.replaceAll(',', '\t')}`, 'utf16le'),
    ],
    ['with a title and empty rows', `Addresses\n\n${FILE}\n,,,,,,,\n`],
    ['with another header', FILE.replace(HEADER, ` ${HEADER.toLowerCase()} `)],
    ['without leading zeros', FILE.replace(',0800', ',800')],
    ['with grouped thousands', FILE.replaceAll(',3182', ',3\u202F182')],
    ['with negatives in brackets', FILE.replace(/-(\d+\.\d+)/g, '($1)')],
    ['with formatted numbers', FILE.replace(',451,', ',451.0,')],
  ])('%s', async (_, content) => {
    const [plain, saved] = [await testServer(), await testServer()];
    await load(plain, FILE);
    expect((await load(saved, content)).skipped.size).toBe(0);
    expect(await stored(saved)).toEqual(await stored(plain));
  });
});

describe('the GeoJSON that OpenAddresses gives out', () => {
  const geoJson = FILE.trim()
    .split('\n')
    .slice(1)
    .map(row => {
      const [lon, lat, number, street, unit, city, region, postcode] =
        row.split(',');
      return `${JSON.stringify({
        type: 'Feature',
        properties: {
          hash: 'a1',
          number,
          street,
          unit,
          city,
          region,
          postcode,
        },
        geometry: { type: 'Point', coordinates: [Number(lon), Number(lat)] },
      })}\n`;
    })
    .join('');

  test.each<[string, string | Buffer]>([
    ['gzipped', gzipSync(geoJson)],
    ['unpacked', geoJson],
    ['saved on Windows', `\uFEFF${geoJson.replaceAll('\n', '\r\n')}\r\n`],
  ])('%s gives the same result as the CSV', async (_, content) => {
    const [csv, json] = [await testServer(), await testServer()];
    await load(csv, FILE);
    expect((await load(json, content)).skipped.size).toBe(0);
    expect(await stored(json)).toEqual(await stored(csv));
  });

  test('has its bad lines counted, and is refused when cut short or laid out otherwise', async () => {
    const server = await testServer();
    const noPoint = '{"properties":{"number":1,"street":"A"},"geometry":null}';
    const { skipped } = await load(server, `${noPoint}\n{"type":\n${geoJson}`);
    expect(Object.fromEntries(skipped)).toEqual({
      point: { count: 1, firstRow: 1 },
      feature: { count: 1, firstRow: 2 },
    });
    await expect(
      load(server, gzipSync(geoJson.repeat(100)).subarray(0, -20)),
    ).rejects.toThrow('is cut short');
    await expect(
      load(server, '{"type":"FeatureCollection","features":[]}'),
    ).rejects.toThrow('its first line is not one feature');
  });
});

test('skipped rows are counted by reason, and the rest are imported', async () => {
  const rows = [
    HEADER,
    '144.9,-37.8,1,A ST,,,,',
    ',-37.8,2,A ST,,,,',
    '-37.8,144.9,3,A ST,,,,',
    '144.9,-37.8,4,,,,,',
    '144.9,-37.8,,A ST,,,,',
    '144.9,-37.8,10-Dec,A ST,,,,',
    '144,9,-37,8,5,A ST,,B,VIC,3000',
    '144.9,-37.8,6,CAFÉ ST,,,,',
  ];
  const report = await load(
    await testServer(),
    Buffer.from(rows.join('\n'), 'latin1'),
  );
  expect(report.imported).toBe(1);
  expect(Object.fromEntries(report.skipped)).toEqual({
    point: { count: 2, firstRow: 3 },
    street: { count: 1, firstRow: 5 },
    number: { count: 1, firstRow: 6 },
    date: { count: 1, firstRow: 7 },
    cells: { count: 1, firstRow: 8 },
    encoding: { count: 1, firstRow: 9 },
  });
});

test('a file that cannot be read is refused with the cause', async () => {
  const server = await testServer();
  await expect(load(server, 'LON,LAT,STREET\n1,2,A ST\n')).rejects.toThrow(
    'its header lacks NUMBER.',
  );
  await expect(
    load(server, `${HEADER}\n1,2,3,"A ST\n1,2,4,A ST\n`),
  ).rejects.toThrow('row 2 opens a quote that is not closed');
});

test('a file of more than one batch is found whole', async () => {
  const count = 70_000;
  const server = await testServer();
  const resident = await server.resident();
  const path = join(server.services.settings.dataDir, 'generated.csv');
  await writeGeneratedAddresses(path, count);
  expect((await importFile(server.services, path)).imported).toBe(count);

  for (let index = 0; index < count; index += 701) {
    const { number, street, suburb, state, lat, lng } = generatedAddress(index);
    const text = `${number} ${street} ${suburb} ${state}`.toLowerCase();
    const [best] = await lookUp(resident, text, { lat, lng });
    expect(best, text).toMatchObject({ precision: 'address', lat, lng });
  }
});
