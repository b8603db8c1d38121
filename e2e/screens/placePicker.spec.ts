import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  distanceKm,
  parseCoordinates,
  type Page as ListPage,
  type Point,
  type Property,
} from '@pestwatch/contract';
import type { Page } from '@playwright/test';
import type { Account } from '../support/api';
import { HOME, kmNorth } from '../support/places';
import { shot } from '../support/shots';
import { expect, test } from '../support/test';

const SYDNEY = { lat: -33.87, lng: 151.21 };

async function openPicker(page: Page) {
  await page.getByRole('button', { name: 'Add a property' }).click();
  await page.getByLabel('Label').fill('Home');
  return {
    address: page.getByRole('textbox', { name: 'Address' }),
    suggestions: page
      .getByRole('group', { name: 'Suggestions' })
      .getByRole('button'),
    pinSet: page.getByText('Pin set'),
    press: (name: string) => page.getByRole('button', { name }).last().click(),
  };
}

async function save(page: Page, account: Account) {
  const button = page.getByRole('button', { name: 'Save property' });
  await button.click();
  await expect(button).toBeHidden();
  return (await account.call<ListPage<Property>>('GET', '/properties'))
    .items[0]!;
}

test('F13: a suburb is only a start, and the pin is tapped and dragged into place', async ({
  api,
  phone,
}) => {
  const resident = await api.resident();
  const page = await phone(resident, { geolocation: SYDNEY });
  const { address, suggestions, pinSet, press } = await openPicker(page);

  await address.pressSequentially('3/12 oxford st paddi');
  await expect(suggestions.first()).toContainText('Paddington NSW');
  await expect(suggestions.nth(1)).toContainText('Paddington QLD');
  await shot(page, 'picker-suggestions');
  await suggestions.first().click();
  await expect(address).toHaveValue('3/12 oxford st, Paddington NSW 2021');
  await expect(page.getByText('Suburb only')).toBeVisible();
  await expect(pinSet).toBeHidden();
  await shot(page, 'picker-suburb');

  await press('Place the pin');
  await expect(page.getByText('This map has no streets here')).toBeVisible();
  const map = page.frameLocator('iframe[title="Map with a pin to move"]');
  const pin = map.getByRole('button', { name: 'Pin' });
  const coordinates = page.getByRole('textbox', { name: 'Coordinates' });
  const pinned = async () => parseCoordinates(await coordinates.inputValue())!;
  await expect(pin).toBeVisible();
  await shot(page, 'picker-editor');
  const middle = await pinned();

  await map.locator('#map').click({ position: { x: 100, y: 80 } });
  await expect
    .poll(async () => (await pinned()).lat)
    .toBeGreaterThan(middle.lat);
  const tapped = await pinned();
  await pin.hover();
  await page.mouse.down();
  await page.mouse.move(250, (await pin.boundingBox())!.y + 60, { steps: 5 });
  await page.mouse.up();
  await expect
    .poll(async () => (await pinned()).lng)
    .toBeGreaterThan(tapped.lng);
  const dragged = await pinned();

  await press('Confirm pin');
  await expect(pinSet).toBeVisible();
  await shot(page, 'picker-set');
  expect(distanceKm(await save(page, resident), dragged)).toBeLessThan(0.002);
});

test('an imported house needs no pin, and changing the address asks again', async ({
  api,
  phone,
  server,
}) => {
  const file = join(server.dataDir, 'addresses.csv');
  await writeFile(
    file,
    `LON,LAT,NUMBER,STREET,CITY\n${HOME.lng},${HOME.lat},12,LATROBE TERRACE,PADDINGTON\n`,
  );
  expect(await server.cli(['import-addresses', file])).toBe(
    'Imported 1 row.\n',
  );
  const resident = await api.resident();
  const page = await phone(resident, { viewport: { width: 360, height: 740 } });
  const { address, suggestions, pinSet, press } = await openPicker(page);

  await address.fill('12 latr');
  await expect(suggestions).toHaveText([
    /12 Latrobe Terrace, Paddington.*Exact address/,
  ]);
  await suggestions.click();
  await expect(pinSet).toBeVisible();

  await address.fill('Rear flat, 12 Latrobe Terrace, Paddington');
  await expect(pinSet).toBeHidden();
  await shot(page, 'picker-again');
  await press('Keep the same pin');
  expect(await save(page, resident)).toMatchObject({
    ...HOME,
    address: 'Rear flat, 12 Latrobe Terrace, Paddington',
  });
});

test('a pin outlives the choice of its own suburb, and is asked about for a distant one', async ({
  api,
  phone,
}) => {
  const resident = await api.resident();
  const page = await phone(resident, { geolocation: HOME });
  const { address, suggestions, pinSet, press } = await openPicker(page);
  await press('Use current position');
  await expect(pinSet).toBeVisible();

  await address.fill('9 Nowhere St Paddington');
  await expect(suggestions.first()).toBeVisible();
  await shot(page, 'picker-stayed');
  await suggestions.filter({ hasText: 'Paddington QLD' }).click();
  await expect(address).toHaveValue('9 Nowhere St, Paddington QLD 4064');
  await expect(page.getByText('Your position, to about 8 m')).toBeVisible();

  await address.fill('9 Nowhere St Paddington');
  await suggestions.filter({ hasText: 'Paddington NSW' }).click();
  await expect(page.getByText('Suburb only')).toBeVisible();
  await expect(pinSet).toBeHidden();
  await press('Keep the same pin');
  expect(await save(page, resident)).toMatchObject({ ...HOME });
});

test('a pin far from the place that the address names is asked about, and never shown as simply set', async ({
  api,
  phone,
}) => {
  const resident = await api.resident();
  const page = await phone(resident, { geolocation: HOME });
  const { address, suggestions, pinSet, press } = await openPicker(page);
  const question = page.getByText(/This pin is about 1,3\d\d km from Cairns/);
  await address.fill('5 Lake St Cairns');
  await suggestions.first().click();

  await press('Use current position');
  await expect(question).toBeVisible();
  await shot(page, 'picker-far-question');
  await press('Cancel');
  await expect(page.getByText('Suburb only')).toBeVisible();

  await press('Use current position');
  await press('Use this pin');
  await expect(page.getByText('Check the pin')).toBeVisible();
  await expect(pinSet).toBeHidden();
  await shot(page, 'picker-far');

  // An address that is typed and never picked counts too.
  await address.fill('5 High St, Toowong');
  await expect(suggestions.first()).toContainText('Toowong');
  await expect(pinSet).toBeVisible();
  await address.fill('5 High St, Townsville');
  await expect(page.getByText(/km from Townsville/)).toBeVisible();
});

test('Enter picks the best match once it arrives, and only an alarm of 2 km or more may use the middle of a suburb', async ({
  api,
  phone,
}) => {
  const resident = await api.resident();
  const page = await phone(resident, { viewport: { width: 360, height: 740 } });
  const { address, press } = await openPicker(page);
  const useCentre = page.getByRole('button', { name: /middle of the suburb/ });
  const roughPin = page.getByText('Rough pin');
  await address.fill('toowong');
  await address.press('Enter');
  await expect(address).toHaveValue('Toowong QLD 4066');
  await useCentre.click();
  await expect(roughPin).toBeVisible();
  await shot(page, 'picker-rough');

  await page.getByRole('radio', { name: '1 km', exact: true }).click();
  await expect(page.getByText('Suburb only')).toBeVisible();
  await expect(roughPin.or(useCentre)).toBeHidden();

  await page.getByRole('radio', { name: '2 km', exact: true }).click();
  await press('Use the middle of the suburb');
  expect(distanceKm(await save(page, resident), HOME)).toBeLessThan(4);
});

test('F12: each press takes a fresh position, and a rough one needs confirming', async ({
  api,
  phone,
}) => {
  const resident = await api.resident();
  const page = await phone(resident, { geolocation: HOME });
  const { pinSet, press } = await openPicker(page);
  async function locate({ lat, lng }: Point, accuracy: number) {
    await page
      .context()
      .setGeolocation({ latitude: lat, longitude: lng, accuracy });
    await press('Use current position');
  }

  await locate(HOME, 3000);
  await expect(page.getByText('Rough position')).toBeVisible();
  await expect(pinSet).toBeHidden();
  await locate(HOME, 8);
  await expect(page.getByText('Your position, to about 8 m')).toBeVisible();

  const next = kmNorth(HOME, 5);
  await locate(next, 3000);
  await expect(page.getByText('Rough position')).toBeVisible();
  await expect(page.getByText('The pin has not moved')).toBeVisible();
  await expect(page.getByText('Your position, to about 8 m')).toBeVisible();

  await locate(next, 12);
  await expect(page.getByText('Your position, to about 12 m')).toBeVisible();
  expect(await save(page, resident)).toMatchObject({ ...next });
});

test('with location denied and no connection, pasted coordinates still set the pin', async ({
  api,
  phone,
}) => {
  const resident = await api.resident();
  const page = await phone(resident);
  const { address, pinSet, press } = await openPicker(page);
  await press('Use current position');
  await expect(page.getByText(/Type the address instead/)).toBeVisible();

  await press('Place the pin');
  await press('Confirm pin');
  await expect(page.getByText('Tap the map to place the pin')).toBeVisible();
  await press('Cancel');

  await page.context().setOffline(true);
  await address.fill('Paddington');
  await expect(
    page.getByText(/cannot be looked up without a connection/),
  ).toBeVisible();
  await shot(page, 'picker-offline');
  await address.fill(`${HOME.lat}, ${HOME.lng}`);
  await press('Use these coordinates');
  await expect(pinSet).toBeVisible();
  await page.context().setOffline(false);
  expect(await save(page, resident)).toMatchObject({ ...HOME });
});

test('the form scrolls when the wheel turns over its map', async ({
  api,
  phone,
}) => {
  const page = await phone(await api.resident(), {
    geolocation: HOME,
    viewport: { width: 360, height: 640 },
  });
  await (await openPicker(page)).press('Use current position');
  const map = page.getByTitle('Map of the chosen place');
  const before = (await map.boundingBox())!;
  await page.mouse.move(180, before.y + before.height / 2);
  await page.mouse.wheel(0, 80);
  await expect
    .poll(async () => (await map.boundingBox())!.y)
    .toBeLessThan(before.y);
});
