import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import {
  distanceKm,
  hasStreets,
  type Place,
  type TileInfo,
} from '@pestwatch/contract';
import { expect, onTestFinished, test } from 'vitest';
import { gazetteer } from '../places/gazetteer';
import { importFile } from '../places/import/importFile';
import { lookUp } from '../places/testing/lookUp';
import { testServer, type TestServer } from '../testing/testServer';
import { readLayers, tileAt } from '../tiles/testing/readTile';
import { addRegion } from './addRegion';
import { openBasemap } from './basemap';
import { openRangeSource } from './rangeSource';
import { areaAround, coveredPart } from './regionArea';
import { listRegions, removeRegion } from './storedRegions';
import { generateTown } from './testing/generateTown';
import { startRangeServer } from './testing/rangeServer';
import { writeArchive } from './testing/writeArchive';

const TOOWONG = { lat: -27.485, lng: 152.99 };
const town = generateTown(TOOWONG, 9, 50_000);
const street = town.streets[town.streets.length >> 1]!;
const house = street.houses[2]!;
const suburb = gazetteer().nearest(house).name;
const QUIET = { planned() {}, fetched() {}, indexed() {} };

async function sourceOf(archive: Buffer) {
  const source = await startRangeServer(archive);
  onTestFinished(source.close);
  return source;
}

async function add(server: TestServer, url: string, km = 1, place = '') {
  const basemap = await openBasemap(
    await openRangeSource(url, { retries: 2, minTimeout: 1 }),
  );
  const area = areaAround(place || `${house.lat}, ${house.lng}`, km);
  return addRegion(server.services, basemap, coveredPart(area, basemap), QUIET);
}

const tileInfo = async ({ stranger }: TestServer) =>
  (await stranger.get<TileInfo>('/tiles')).body;

const rowCounts = ({ db }: TestServer) =>
  Promise.all(
    (['regions', 'regionTiles', 'streets', 'houses'] as const).map(
      async table => (await db.selectFrom(table).selectAll().execute()).length,
    ),
  );

test('a region is cut from a URL, and a running server draws and finds its streets', async () => {
  const server = await testServer();
  const resident = await server.resident();
  const source = await sourceOf(town.archive);
  const before = await tileInfo(server);
  await add(server, source.url);
  expect(source.bytesSent).toBeLessThan(town.archive.length / 5);

  const info = await tileInfo(server);
  expect(info.version).not.toBe(before.version);
  expect([hasStreets(before, house), hasStreets(info, house)]).toEqual([
    false,
    true,
  ]);
  const { roads } = readLayers(
    (await server.stranger.get(tileAt(house, 15))).raw,
  );
  expect(roads?.map(road => road.name)).toContain(street.name);

  const [best] = await lookUp(resident, `5 ${street.name} ${suburb}`);
  expect(best).toMatchObject({ precision: 'street', suburb });
  expect(best?.address).toMatch(`5 ${street.name}, ${suburb} QLD`);
  expect(distanceKm(best!, house)).toBeLessThan(0.002);

  const at = await resident.get<Place>(
    `/geocode/reverse?lat=${house.lat}&lng=${house.lng}`,
  );
  expect(at.body.address).toMatch(`${street.name}, ${suburb} QLD`);
});

test('a street is found under a neighbouring suburb only when that one is typed', async () => {
  const server = await testServer();
  const resident = await server.resident();
  await add(server, (await sourceOf(town.archive)).url);
  const crossed = street.houses.map(at => gazetteer().nearest(at).name);
  const neighbour = gazetteer()
    .around(house, 4)
    .find(({ name }) => !crossed.includes(name))!.name;

  const [typed] = await lookUp(resident, `${street.name}, ${neighbour}`);
  expect(typed).toMatchObject({ precision: 'street', suburb: neighbour });
  const untyped = await lookUp(resident, street.name);
  expect(untyped.map(place => place.suburb)).toContain(suburb);
  expect(untyped.map(place => place.suburb)).not.toContain(neighbour);
  const [far] = await lookUp(resident, `${street.name}, Chermside`);
  expect(far?.precision).toBe('suburb');
});

test.each([suburb, ''])(
  'an imported house in "%s" wins over the number on the map',
  async city => {
    const server = await testServer();
    await add(server, (await sourceOf(town.archive)).url);
    const path = join(server.services.settings.dataDir, 'addresses.csv');
    const lat = house.lat + 0.001;
    await writeFile(
      path,
      `LON,LAT,NUMBER,STREET,CITY\n${house.lng},${lat},5,${street.name},${city}`,
    );
    await importFile(server.services, path);
    const [best] = await lookUp(
      await server.resident(),
      `5 ${street.name} ${suburb}`,
    );
    expect(best).toMatchObject({ precision: 'address', lat });
  },
);

test('regions add up, one added again replaces itself, and removing takes only its own rows', async () => {
  const server = await testServer();
  const { url } = await sourceOf(town.archive);
  await add(server, url);
  const one = await rowCounts(server);
  await add(server, url);
  expect(await rowCounts(server)).toEqual(one);

  const corner = town.streets[0]!.houses[0]!;
  await add(server, url, 0.3, `${corner.lat}, ${corner.lng}`);
  const both = await tileInfo(server);
  expect([house, corner].every(at => hasStreets(both, at))).toBe(true);

  const [first, second] = await listRegions(server.db);
  await removeRegion(server.services, second!.id);
  expect(await rowCounts(server)).toEqual(one);
  await removeRegion(server.services, first!.id);
  expect(await rowCounts(server)).toEqual([0, 0, 0, 0]);
  expect((await tileInfo(server)).streets).toBeNull();
});

test('neighbouring ranges are merged, failures are retried, and a stopped download resumes', async () => {
  const server = await testServer();
  const source = await sourceOf(town.archive);
  const half = town.archive.length / 2;
  source.intercept = (reply, start) => start > half && reply.destroy();
  await expect(add(server, source.url, 20)).rejects.toThrow(
    'Run the command again to resume.',
  );
  expect((await tileInfo(server)).streets).toBeNull();

  let turn = 0;
  const failed = new Set<number>();
  source.intercept = (reply, start) =>
    !failed.has(start) &&
    failed.add(start) &&
    (turn++ % 2 ? reply.destroy() : reply.writeHead(503).end());
  source.requests = source.bytesSent = 0;
  const added = await add(server, source.url, 20);

  expect(added.streetNames).toBe(town.streets.length);
  expect(source.bytesSent).toBeLessThan(half * 1.05);
  expect(source.requests).toBeLessThan(10);
  expect((await rowCounts(server)).slice(0, 2)).toEqual([1, town.tiles.size]);
});

test('a bad source gets one line, and leaves what was there', async () => {
  const server = await testServer();
  const source = await sourceOf(town.archive);
  await add(server, source.url);
  const before = await tileInfo(server);
  const { tiles, bounds } = town;
  const withEveryTile = (bytes: Buffer) =>
    writeArchive(new Map([...tiles.keys()].map(id => [id, bytes])), bounds);

  const cases: [string, Partial<typeof source>][] = [
    ['does not serve byte ranges', { intercept: reply => reply.end('all') }],
    ['answered HTTP 404', { intercept: reply => reply.writeHead(404).end() }],
    ['is not a .pmtiles file', { bytes: Buffer.from('<html>Sign in</html>') }],
    ['is cut short', { bytes: town.archive.subarray(0, 100_000) }],
    [
      'is not a Protomaps basemap',
      { bytes: writeArchive(tiles, bounds, { layers: ['parcels'] }) },
    ],
    [
      'stops at zoom 12',
      { bytes: writeArchive(tiles, bounds, { maxZoom: 12 }) },
    ],
    ['has a damaged tile', { bytes: withEveryTile(Buffer.from('rubbish')) }],
    ['has a damaged tile', { bytes: withEveryTile(gzipSync('\x0f')) }],
    ['has no streets in', { bytes: withEveryTile(gzipSync('')) }],
    [
      'changed while it was being read',
      {
        intercept: (_, start) => void (start > 50_000 && (source.etag = '"2"')),
      },
    ],
  ];
  for (const [problem, change] of cases) {
    Object.assign(source, { bytes: town.archive, intercept: null }, change);
    await expect(add(server, source.url)).rejects.toThrow(
      `${source.url} ${problem}`,
    );
    expect(await tileInfo(server)).toEqual(before);
  }

  // The copies that were begun from other builds are cleared by the next one that is finished.
  source.intercept = null;
  await add(server, source.url);
  expect(await listRegions(server.db)).toHaveLength(1);
});

test('the place is never guessed', () => {
  expect(areaAround('perth', 5).name).toBe('Perth WA 6000');
  expect(areaAround('paddington qld', 5).name).toBe('Paddington QLD 4064');
  expect(() => areaAround('Paddington', 5)).toThrow('"Paddington QLD 4064"');
  expect(() => areaAround('Fremnatle', 5)).toThrow('"Fremantle WA 6160"');
  expect(() => areaAround('qxzv', 5)).toThrow('No suburb or town is called');
});
