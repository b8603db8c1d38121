import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Point, TileInfo } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { testServer } from '../testing/testServer';
import { readLayers, tileAt } from './testing/readTile';

async function layersAt(point: Point, zoom: number) {
  const { stranger } = await testServer();
  return readLayers((await stranger.get(tileAt(point, zoom))).raw);
}

test('the bundled map says that it has no streets, to anyone', async () => {
  const { stranger } = await testServer();
  const { body } = await stranger.get<TileInfo>('/tiles');
  expect(body.streets).toBeNull();
  expect(body.attribution).toContain('OpenStreetMap');
});

test('a tile on the coast has the sea and the suburbs', async () => {
  const layers = await layersAt({ lat: -33.89, lng: 151.27 }, 12);
  expect(layers.water).not.toHaveLength(0);
  expect(layers.places?.map(place => place.name)).toContain('Bondi Beach');
});

test('the outback has no sea, and the ocean has no names', async () => {
  expect(
    (await layersAt({ lat: -23.7, lng: 133.88 }, 9)).water,
  ).toBeUndefined();
  expect(Object.keys(await layersAt({ lat: -40, lng: 90 }, 15))).toEqual([
    'water',
  ]);
});

test('a wide view names the largest cities', async () => {
  const { places } = await layersAt({ lat: -33.89, lng: 151.27 }, 3);
  expect(places?.[0]?.name).toBe('Sydney');
});

test.each(['16/0/0', '2/4/0', '2/0/-1', '1.5/0/0', 'a/b/c'])(
  'tile %s is refused',
  async address => {
    const { stranger } = await testServer();
    expect((await stranger.get(`/tiles/${address}`)).status).toBe(422);
  },
);

test('a MAP_TILES file that is missing or is no archive stops the start with one line', async () => {
  const { dataDir } = (await testServer()).services.settings;
  const mapTiles = join(dataDir, 'map.pmtiles');
  await expect(testServer({ settings: { mapTiles } })).rejects.toThrow(
    `MAP_TILES: ${mapTiles} was not found.`,
  );
  await writeFile(mapTiles, '<html>Not found</html>');
  await expect(testServer({ settings: { mapTiles } })).rejects.toThrow(
    `MAP_TILES: ${mapTiles} cannot be read as a .pmtiles file.`,
  );
});
