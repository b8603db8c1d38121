import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { distanceKm, hasStreets, type TileInfo } from '@pestwatch/contract';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { importFile } from '../../server/places/import/importFile';
import { lookUp } from '../../server/places/testing/lookUp';
import { nameKey } from '../../server/places/words';
import { testServer } from '../../server/testing/testServer';
import { readLayers, tileAt } from '../../server/tiles/testing/readTile';
import { sharedFile } from '../support/shared';

async function rowsOf<Column extends string>(name: string) {
  const text = await readFile(sharedFile(`addresses/${name}`));
  return parse<Record<Column, string>>(text, { columns: true });
}

const plain = (address: string) => address.toLowerCase().replaceAll(',', '');

test.for<[string, (address: string) => string, number]>([
  ['as written', address => address, 0.8],
  ['in lower case without commas', plain, 0.8],
  ['without the postcode', address => plain(address).replace(/ \d+$/, ''), 0.8],
  // Nothing then tells two suburbs of one name apart.
  [
    'without state or postcode',
    address => plain(address).replace(/ \w+ \d+$/, ''),
    0.9,
  ],
])(
  'polling places %s land in the right suburb',
  async ([name, retype, medianKm]) => {
    const resident = await (await testServer()).resident();
    const rows = await rowsOf<'address' | 'suburb' | 'lat' | 'lng'>(
      'polling-places.csv',
    );
    const errorsKm: number[] = [];
    let right = 0;
    for (const { address, suburb, lat, lng } of rows) {
      const [best] = await lookUp(resident, retype(address));
      if (best && nameKey(best.suburb) === nameKey(suburb)) right++;
      errorsKm.push(
        best
          ? distanceKm(best, { lat: Number(lat), lng: Number(lng) })
          : Infinity,
      );
    }
    const median = errorsKm.sort((a, b) => a - b)[rows.length >> 1]!;
    console.log(
      `${name}: ${right} of ${rows.length} right, median error ${median.toFixed(2)} km`,
    );
    expect(right / rows.length).toBeGreaterThanOrEqual(0.98);
    expect(median).toBeLessThan(medianKm);
  },
);

test.each([
  ['openaddresses-au.csv', ''],
  ['openaddresses-us.csv', ''],
  ['openaddresses-us.csv', 'New York, NY'],
])('every row of %s resolves to its house ("%s")', async (name, city) => {
  const server = await testServer();
  const resident = await server.resident();
  const rows = await rowsOf<
    'NUMBER' | 'STREET' | 'CITY' | 'POSTCODE' | 'LAT' | 'LON'
  >(name);
  const report = await importFile(
    server.services,
    sharedFile(`addresses/${name}`),
  );
  expect(report.imported).toBe(rows.length);

  for (const row of rows) {
    const text = `${row.NUMBER} ${row.STREET} ${city || row.CITY || row.POSTCODE}`;
    const [best] = await lookUp(resident, text);
    expect(best?.precision, text).toBe('address');
    // A few numbers are in the file twice, once for each entrance.
    expect(
      distanceKm(best!, { lat: Number(row.LAT), lng: Number(row.LON) }),
    ).toBeLessThan(0.1);
  }
});

const PERTH_TILES = 'perth-herdsman-z15.pmtiles';
const WEMBLEY = { lat: -31.935, lng: 115.81 };
const BONDI = { lat: -33.89, lng: 151.27 };

test('MAP_TILES serves streets and house numbers where it has them, and suburbs elsewhere', async () => {
  const { stranger } = await testServer({
    settings: { mapTiles: sharedFile(PERTH_TILES) },
  });
  const { body: info } = await stranger.get<TileInfo>('/tiles');
  expect([hasStreets(info, WEMBLEY), hasStreets(info, BONDI)]).toEqual([
    true,
    false,
  ]);

  const inside = readLayers((await stranger.get(tileAt(WEMBLEY, 15))).raw);
  expect(inside.roads?.length).toBeGreaterThan(10);
  expect(inside.buildings?.some(building => building.addr_housenumber)).toBe(
    true,
  );
  const outside = readLayers((await stranger.get(tileAt(BONDI, 12))).raw);
  expect(outside.places?.map(place => place.name)).toContain('Bondi Beach');
});

test('a MAP_TILES file that is cut short is refused at the start', async () => {
  const mapTiles = join(
    (await testServer()).services.settings.dataDir,
    'cut.pmtiles',
  );
  await writeFile(
    mapTiles,
    (await readFile(sharedFile(PERTH_TILES))).subarray(0, 1e6),
  );
  await expect(testServer({ settings: { mapTiles } })).rejects.toThrow(
    'is cut short',
  );
});
