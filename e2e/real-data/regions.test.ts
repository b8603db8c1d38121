import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { distanceKm, type Point } from '@pestwatch/contract';
import Pbf from 'pbf';
import { tileIdToZxy } from 'pmtiles';
import { expect, test } from 'vitest';
import { lookUp } from '../../server/places/testing/lookUp';
import { addRegion } from '../../server/regions/addRegion';
import { openBasemap } from '../../server/regions/basemap';
import { openRangeSource } from '../../server/regions/rangeSource';
import { areaOfBox } from '../../server/regions/regionArea';
import { testServer, type TestServer } from '../../server/testing/testServer';
import { unzipTile } from '../../server/tiles/streetLayers';
import { sharedFile } from '../support/shared';

const STEP_KM = 0.02;

/** A feature's vertices, with points between those that are far apart. */
function pointsOf(feature: VectorTileFeature, [z, x, y]: number[]): Point[] {
  const { geometry } = feature.toGeoJSON(x!, y!, z!);
  const lines =
    geometry.type === 'MultiLineString'
      ? geometry.coordinates
      : geometry.type === 'LineString'
        ? [geometry.coordinates]
        : geometry.type === 'Point'
          ? [[geometry.coordinates]]
          : [];
  return lines.flatMap(line =>
    line
      .map(([lng, lat]) => ({ lat: lat!, lng: lng! }))
      .flatMap((from, at, all) => {
        const to = all[at + 1] ?? from;
        const steps = Math.ceil(distanceKm(from, to) / STEP_KM) || 1;
        return Array.from({ length: steps }, (_, step) => ({
          lat: from.lat + ((to.lat - from.lat) * step) / steps,
          lng: from.lng + ((to.lng - from.lng) * step) / steps,
        }));
      }),
  );
}

/** The extract's own streets and suburb points, read without the product's indexer or gazetteer. */
async function readExtract({ db }: TestServer) {
  const streets = new Map<string, Point[]>();
  const suburbs = new Map<string, Point>();
  for (const row of await db.selectFrom('regionTiles').selectAll().execute()) {
    const tile = tileIdToZxy(row.tileId);
    const { layers } = new VectorTile(new Pbf(unzipTile(row.gzipped)));
    for (const layer of [layers.roads, layers.places]) {
      for (let at = 0; at < (layer?.length ?? 0); at++) {
        const feature = layer!.feature(at);
        const { name, kind, kind_detail: detail } = feature.properties;
        if (typeof name !== 'string') continue;
        const points = pointsOf(feature, tile);
        if (detail === 'suburb') suburbs.set(name, points[0]!);
        if (layer === layers.roads && tile[0] === 15 && kind !== 'rail') {
          streets.set(name, [...(streets.get(name) ?? []), ...points]);
        }
      }
    }
  }
  return { streets, suburbs };
}

test("95% of the extract's named streets, typed with their suburb, resolve to within 100 m of the street", async () => {
  const server = await testServer();
  const resident = await server.resident();
  const basemap = await openBasemap(
    await openRangeSource(sharedFile('perth-herdsman-z15.pmtiles')),
  );
  await addRegion(server.services, basemap, areaOfBox(basemap.bounds), {
    planned() {},
    fetched() {},
    indexed() {},
  });
  const { streets, suburbs } = await readExtract(server);

  const missed: string[] = [];
  for (const [name, points] of streets) {
    // The extract has no boundaries, so a street's suburb is the one whose point is nearest its middle.
    const middle = points[points.length >> 1]!;
    const [suburb] = [...suburbs].sort(
      ([, a], [, b]) => distanceKm(middle, a) - distanceKm(middle, b),
    )[0]!;
    const text = `${name}, ${suburb}`;
    const [best] = await lookUp(resident, text);
    const isFound =
      best?.precision === 'street' &&
      points.some(point => distanceKm(point, best) <= 0.1);
    if (!isFound) missed.push(text);
  }
  console.log(
    `${streets.size - missed.length} of ${streets.size} streets found. Missed: ${missed.join('; ')}`,
  );
  expect(streets.size).toBeGreaterThan(1500);
  expect(missed.length / streets.size).toBeLessThanOrEqual(0.05);
});
