import { readFile } from 'node:fs/promises';
import {
  distanceKm,
  parseCoordinates,
  type Page as ListPage,
  type Property,
} from '@pestwatch/contract';
import { startRangeServer } from '../../server/regions/testing/rangeServer';
import { sharedFile } from '../support/shared';
import { shot } from '../support/shots';
import { expect, test } from '../support/test';

const WEMBLEY = { lat: -31.9365, lng: 115.8125 };

test('one command and no restart let a street be typed, and the pin be dragged among its houses', async ({
  api,
  phone,
  server,
}) => {
  const resident = await api.resident();
  const page = await phone(resident, { geolocation: WEMBLEY });
  const press = (name: string | RegExp) =>
    page.getByRole('button', { name }).last().click();
  const noStreets = page.getByText('This map has no streets here');
  await press('Add a property');
  await page.getByLabel('Label').fill('Home');
  await press('Place the pin');
  await expect(noStreets).toBeVisible();
  await press('Cancel');
  expect(server.output()).toContain('pestwatch add-region');

  const source = await startRangeServer(
    await readFile(sharedFile('perth-herdsman-z15.pmtiles')),
  );
  await server
    .cli(['add-region', 'Wembley WA', '--km', '2', '--from', source.url])
    .finally(source.close);

  const address = page.getByRole('textbox', { name: 'Address' });
  await press('Use current position');
  await shot(page, 'region-offer');
  await press(/Use it as the address/);
  await expect(address).toHaveValue(/^\w+ Street, Wembley WA 6014$/);

  await address.fill('20 harborne st wembley');
  await press(/^Harborne Street, Wembley/);
  await expect(address).toHaveValue('20 Harborne Street, Wembley WA 6014');
  await press('Move pin');
  const map = page.frameLocator('iframe[title="Map with a pin to move"]');
  await expect(map.locator('.leaflet-control-scale')).toHaveText(/^[1-5]0 m$/);
  await expect(noStreets).toBeHidden();
  // The colour of a building.
  await expect
    .poll(() =>
      map
        .locator('canvas.leaflet-tile')
        .evaluateAll((tiles: HTMLCanvasElement[]) =>
          tiles.some(tile =>
            new Uint32Array(
              tile.getContext('2d')!.getImageData(0, 0, 256, 256).data.buffer,
            ).includes(0xffd6dbdc),
          ),
        ),
    )
    .toBe(true);
  await shot(page, 'region-editor');

  const coordinates = page.getByRole('textbox', { name: 'Coordinates' });
  const pinned = async () => parseCoordinates(await coordinates.inputValue())!;
  const start = await pinned();
  const pin = map.getByRole('button', { name: 'Pin' });
  await pin.hover();
  const { x, y } = (await pin.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 24, y + 80, { steps: 5 });
  await page.mouse.up();
  await expect.poll(async () => (await pinned()).lat).toBeLessThan(start.lat);
  const dragged = await pinned();
  expect(distanceKm(start, dragged)).toBeLessThan(0.05);

  await press('Confirm pin');
  await press('Save property');
  await expect(address).toBeHidden();
  const { items } = await resident.call<ListPage<Property>>(
    'GET',
    '/properties',
  );
  expect(distanceKm(items[0]!, dragged)).toBeLessThan(0.002);
});
