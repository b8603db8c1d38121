import { gridPoint } from '@pestwatch/contract';
import type { Page } from '@playwright/test';
import { seriousViolations } from '../support/axe';
import { HOME, kmNorth } from '../support/places';
import { shot } from '../support/shots';
import { expect, test } from '../support/test';
import { loseSignal } from './steps/signal';

const BONDI = { lat: -33.89, lng: 151.27 };
const CANNOT_SHOW = 'cannot be shown without a connection';

async function openMap(page: Page) {
  await page.getByRole('tab', { name: 'Map' }).click();
  return page.frameLocator('iframe[title="Map of pest jobs"]');
}

/** Land is one colour, so more than a few means that a coast or names were drawn. */
const coloursDrawn = (map: Awaited<ReturnType<typeof openMap>>) =>
  map.locator('canvas').evaluateAll((tiles: HTMLCanvasElement[]) => {
    const colours = new Set<number>();
    for (const tile of tiles.filter(({ width }) => width > 0)) {
      const { data } = tile
        .getContext('2d')!
        .getImageData(0, 0, tile.width, tile.height);
      new Uint32Array(data.buffer).forEach(colour => colours.add(colour));
    }
    return colours.size;
  });

test('a member sees exact pins that cluster, filter and open their jobs', async ({
  api,
  phone,
}) => {
  const owner = await api.owner({ serviceRadiusKm: 20 });
  await api.publish(owner, { ...kmNorth(HOME, 6), address: '7 Lone St' });
  await api.publish(owner);
  await api.publish(owner, { type: 'general' });
  await api.publish(owner, { type: 'general', ...kmNorth(HOME, -0.4) });
  const page = await phone(owner);
  const map = await openMap(page);

  const group = map.getByRole('button', { name: 'Group of 3 jobs' });
  await expect(group).toHaveText('3');
  await expect(page.getByRole('list', { name: 'Legend' })).toHaveText(
    'General pestTermite',
  );
  await expect(page.getByText('© OpenStreetMap')).toBeVisible();
  await shot(page, 'map-own');
  expect(await seriousViolations(page)).toEqual([]);

  await map.getByRole('button', { name: '1 Termite job' }).click();
  await expect(
    page.getByText('7 Lone St').filter({ visible: true }).last(),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('radio', { name: 'General pest' }).click();
  await expect(map.getByRole('button')).toHaveText(['2']);
  await page.getByRole('radio', { name: 'All' }).click();

  await group.click();
  await map.getByRole('button', { name: 'Group of 2 jobs' }).click();
  await expect(
    page.getByRole('heading', { name: 'Jobs at this spot' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /German cockroach/ }),
  ).toBeVisible();
  await shot(page, 'map-spot');
  const cockroaches = page.getByRole('button', { name: /German cockroach/ });
  await page.getByRole('radio', { name: 'Termite' }).click();
  await expect(cockroaches).toBeHidden();
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(cockroaches).toBeVisible();

  await page.getByRole('radio', { name: 'Public view' }).click();
  await expect(
    map.getByRole('button', { name: /in this square/ }).first(),
  ).toBeVisible();
});

test("the map opens on the whole service area, or on the town that holds all the jobs, and names are in the app's font and clear of the pins", async ({
  api,
  phone,
}) => {
  const owner = await api.owner({ serviceRadiusKm: 20 });
  for (const km of [-2, 0, 2]) await api.publish(owner, kmNorth(HOME, km));
  const page = await phone(owner);
  let map = await openMap(page);
  const pins = map.getByRole('button', { name: '1 Termite job' });
  await expect(pins).toHaveCount(3);

  const labels = () =>
    map
      .locator('.leaflet-labels-pane canvas')
      .evaluate((canvas: HTMLCanvasElement) => {
        const isDrawnIn = ({ x, y, width, height }: DOMRect) =>
          canvas
            .getContext('2d')!
            .getImageData(x, y, width, height)
            .data.some(Boolean);
        return {
          drawn: isDrawnIn(canvas.getBoundingClientRect()),
          underPins: [...document.querySelectorAll('.drop')].some(pin =>
            isDrawnIn(pin.getBoundingClientRect()),
          ),
          font: [...document.fonts].map(font => font.family + font.status),
        };
      });
  await expect
    .poll(labels)
    .toEqual({ drawn: true, underPins: false, font: ['Poppinsloaded'] });
  await shot(page, 'map-town');
  await page.getByRole('button', { name: /whole service area/ }).click();
  await expect(map.getByRole('button')).toHaveText(['3']);

  await api.publish(owner, kmNorth(HOME, -19));
  await page.reload();
  map = await openMap(page);
  await expect(pins).toBeInViewport();
  await expect(
    map.getByRole('button', { name: /Group of 3/ }),
  ).toBeInViewport();
  await shot(page, 'map-area');
});

test('the public sees a pin at the grid point over its cell, and reaches the company', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.publish(owner);
  await api.publish(owner, { type: 'general', ...kmNorth(HOME, 0.05) });
  await api.publish(owner, kmNorth(HOME, 1.5));
  const resident = await api.resident();
  await api.property(resident, gridPoint(HOME));
  const page = await phone(resident, { viewport: { width: 360, height: 740 } });
  const map = await openMap(page);
  await expect(page.getByRole('radio', { name: 'Our jobs' })).toBeHidden();
  await expect(map.getByRole('button').first()).toBeVisible();
  await shot(page, 'map-public-wide');

  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect(map.locator('.leaflet-control-scale')).toHaveText('500 m');
  await page.getByRole('button', { name: 'Zoom in' }).click();
  const pin = map.getByRole('button', { name: /General pest.*in this square/ });
  await expect(pin).toHaveText('2');
  await expect(map.locator('.cell').first()).toBeAttached();

  // The map opened on the grid point, and the jobs themselves are about 200 m from it.
  const frame = (await page.getByTitle('Map of pest jobs').boundingBox())!;
  await expect
    .poll(async () => {
      const box = await pin.boundingBox();
      return (
        box &&
        Math.hypot(
          box.x + box.width / 2 - (frame.x + frame.width / 2),
          box.y + box.height / 2 - (frame.y + frame.height / 2),
        )
      );
    })
    .toBeLessThan(3);
  await shot(page, 'map-public');

  await pin.click();
  const rows = page.getByRole('button', { name: /Sample Pest Control/ });
  await expect(rows).toHaveCount(2);
  await expect(page.getByText('Latrobe')).toBeHidden();
  const sheet = page.getByRole('heading', { name: 'Jobs in this square' });
  await expect(async () => {
    const { y, height } = (await pin.boundingBox())!;
    // The square reaches about a pin's height beyond the pin.
    expect(y + 2 * height).toBeLessThan((await sheet.boundingBox())!.y);
  }).toPass({ timeout: 15_000 });
  await shot(page, 'map-cell');
  await rows.first().click();
  await expect(
    page.getByRole('button', { name: 'Request inspection' }),
  ).toBeVisible();
});

test('with nothing known of the user, the map opens on the country and a tap looks closer', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.publish(owner);
  await api.publish(owner, kmNorth(HOME, 30));
  const page = await phone(await api.resident());
  const map = await openMap(page);
  const both = map.getByRole('button').filter({ hasText: '2' });
  await expect(both).toBeVisible();
  await shot(page, 'map-country');

  await expect(async () => {
    if (await both.isVisible()) await both.click({ timeout: 2000 });
    await expect(map.getByRole('button')).toHaveText(['1', '1'], {
      timeout: 1000,
    });
  }).toPass();
});

test('offline after a cold start, the map shows the tiles last seen and says what it lacks', async ({
  api,
  phone,
}) => {
  const page = await phone(
    await api.owner({
      centerLat: BONDI.lat,
      centerLng: BONDI.lng,
      serviceRadiusKm: 10,
    }),
  );
  let map = await openMap(page);
  await expect(page.getByText('None of your jobs are here')).toBeVisible();
  await expect.poll(() => coloursDrawn(map)).toBeGreaterThan(10);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('OpenStreetMap'),
  );

  await page.context().setOffline(true);
  await page.reload();
  map = await openMap(page);
  await expect.poll(() => coloursDrawn(map)).toBeGreaterThan(10);
  await expect(page.getByText(CANNOT_SHOW)).toBeVisible();
  await shot(page, 'map-offline');

  await page.getByRole('button', { name: 'Zoom out' }).click();
  await expect(page.getByText('No saved map for this area')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('© OpenStreetMap')).toBeVisible();
});

test('with no signal, pins that were loaded stay, and a map without them does not read as having no jobs', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.publish(owner);
  const page = await phone(owner);
  const map = await openMap(page);
  await expect(map.getByRole('button')).toHaveCount(1);

  await loseSignal(page);
  await page.getByRole('button', { name: 'Zoom out' }).click();
  await expect(page.getByText('the pins may be out of date')).toBeVisible();
  await expect(map.getByRole('button')).toHaveCount(1);

  await page.getByRole('radio', { name: 'Public view' }).click();
  await expect(page.getByText(CANNOT_SHOW)).toBeVisible();
});

test('tiles that a weak signal drops are fetched again by themselves', async ({
  api,
  phone,
}) => {
  const page = await phone(await api.owner());
  const tiles = '**/api/v1/tiles/*/*/*';
  await page.context().route(tiles, route => route.abort());
  const map = await openMap(page);
  await expect(page.getByText('No saved map for this area')).toBeVisible();

  await page.context().unroute(tiles);

  await expect(page.getByText('© OpenStreetMap')).toBeVisible();
  await expect.poll(() => coloursDrawn(map)).toBeGreaterThan(10);
});
