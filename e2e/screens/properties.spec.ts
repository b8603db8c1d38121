import type { Me, Page as ListPage, Property } from '@pestwatch/contract';
import type { Account } from '../support/api';
import { shot } from '../support/shots';
import { expect, test } from '../support/test';

const saved = async (account: Account) =>
  (await account.call<ListPage<Property>>('GET', '/properties')).items;

test('the editor names what is missing, and F13: a suburb alone waits for a confirmed pin', async ({
  api,
  phone,
}) => {
  const resident = await api.resident();
  const page = await phone(resident, { viewport: { width: 360, height: 740 } });
  const save = page.getByRole('button', { name: 'Save property' });
  await expect(page.getByText('Set an alarm on your home')).toBeVisible();
  await shot(page, 'resident-home-empty');
  await page.getByRole('button', { name: 'Add a property' }).click();

  await expect(page.getByLabel('Label')).toHaveValue('Home');
  await expect(page.getByText(/up to 800 m past the radius/)).toBeVisible();
  await page.getByLabel('Label').clear();
  await page.getByRole('checkbox', { name: 'General pest' }).click();
  await page.getByRole('checkbox', { name: 'Termite' }).click();
  await save.click();
  await expect(
    page.getByText('Name the property, such as Home.'),
  ).toBeVisible();
  await expect(page.getByText('Choose at least one pest type.')).toBeVisible();
  await shot(page, 'property-errors');

  await page.getByLabel('Label').fill('Mum’s <flat>');
  await page.getByRole('checkbox', { name: 'Termite' }).click();
  await page.getByRole('radio', { name: '0.5 km' }).click();
  await page
    .getByRole('textbox', { name: 'Address' })
    .fill('9 Nowhere St Paddington QLD');
  await page
    .getByRole('button', { name: /Paddington QLD/ })
    .first()
    .click();
  await save.click();
  await expect(
    page.getByText(/use your position or place the pin/),
  ).toBeVisible();
  expect(await saved(resident)).toEqual([]);

  await page.getByRole('button', { name: 'Place the pin' }).click();
  await page.getByRole('button', { name: 'Confirm pin' }).click();
  await shot(page, 'property-editor');
  await save.click();
  await expect(
    page.getByRole('button', { name: /0\.5 km.*Mum’s <flat>.*Termite/ }),
  ).toBeVisible();
  expect(await saved(resident)).toMatchObject([
    { lat: expect.closeTo(-27.46, 1), types: ['termite'], alarmOn: true },
  ]);
});

test('an owner switches, edits and deletes a property under My properties', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.property(owner);
  await api.property(owner, {
    label: 'The weatherboard investment cottage behind the old station',
    radiusKm: 10,
    types: ['general', 'termite'],
  });
  const page = await phone(owner, { viewport: { width: 360, height: 740 } });
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'My properties' }).click();

  await page.getByRole('switch', { name: 'Alarm for Home' }).click();
  await expect
    .poll(() => saved(owner))
    .toMatchObject([{ alarmOn: false }, { alarmOn: true }]);
  await shot(page, 'properties');

  await page.getByRole('button', { name: /Alarm off.*Home/ }).click();
  await page.getByLabel('Label').fill('Old home');
  await page.getByRole('button', { name: 'Save property' }).click();
  await page.getByRole('button', { name: /Alarm off.*Old home/ }).click();
  await page.getByRole('button', { name: 'Delete property' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('switch')).toHaveCount(1);
  await expect(
    page.getByRole('button', { name: /weatherboard/ }),
  ).toBeVisible();
  expect(await saved(owner)).toHaveLength(1);
});

test('offline, a switch moves back and says why, and an edit stays as typed', async ({
  api,
  phone,
}) => {
  const resident = await api.resident();
  await api.property(resident);
  const page = await phone(resident);
  const alarm = page.getByRole('switch', { name: 'Alarm for Home' });
  await expect(alarm).toBeChecked();

  await page.context().setOffline(true);
  await alarm.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(alarm).toBeChecked();
  await shot(page, 'resident-home-offline');

  await page.getByRole('button', { name: /Alarm on.*Home/ }).click();
  await page.getByLabel('Label').fill('Beach house');
  await page.getByRole('button', { name: 'Save property' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await page.context().setOffline(false);
  await page.getByRole('alert').getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('button', { name: /Beach house/ })).toBeVisible();
});

test('a retry, an edit and a notification switch each send only what was asked', async ({
  api,
  phone,
}) => {
  const resident = await api.resident();
  const { id } = await api.property(resident);
  const page = await phone(resident);

  // The switch is stored, its reply is lost, and the list is read again before Retry.
  await page.route(
    `**/properties/${id}`,
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  const alarm = page.getByRole('switch', { name: 'Alarm for Home' });
  await alarm.click();
  const retry = page.getByRole('alert').getByRole('button', { name: 'Retry' });
  await expect(retry).toBeVisible();
  await page.evaluate(() =>
    window.dispatchEvent(new Event('visibilitychange')),
  );
  await expect(alarm).not.toBeChecked();
  await Promise.all([
    page.waitForResponse(`**/properties/${id}`),
    retry.click(),
  ]);
  expect(await saved(resident)).toMatchObject([{ alarmOn: false }]);

  await page.getByRole('button', { name: /Alarm off.*Home/ }).click();
  await page.getByLabel('Label').fill('Cottage');
  const elsewhere = { radiusKm: 5, alarmOn: true, lat: -27.5 };
  await resident.call('PATCH', `/properties/${id}`, elsewhere);
  await page.getByRole('button', { name: 'Save property' }).click();
  await expect
    .poll(() => saved(resident))
    .toMatchObject([{ label: 'Cottage', ...elsewhere }]);

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Notification settings' }).click();
  await resident.call('PATCH', '/me', {
    notificationSettings: { request: false },
  });
  await page.getByRole('switch', { name: 'News' }).click();
  await expect
    .poll(async () => (await resident.call<Me>('GET', '/me')).user)
    .toMatchObject({ notificationSettings: { request: false, news: false } });
});
