import { photoFile } from '../support/photos';
import { HOME, kmNorth } from '../support/places';
import { expect, test } from '../support/test';
import { openFromAccount, signUp } from './steps/account';
import { button, field, mention } from './steps/controls';
import {
  attach,
  beginTermiteReport,
  openJob,
  pinHere,
  publish,
} from './steps/report';

test('the core job runs from an empty server to a resident’s alert, on the screens alone', async ({
  phone,
}) => {
  const owner = await phone();
  const inspector = await phone(null, { geolocation: kmNorth(HOME, 1.2) });
  const banners: string[] = [];
  const resident = await phone(null, {
    geolocation: HOME,
    permissions: ['notifications'],
    async prepare(page) {
      await page.exposeFunction('noteBanner', (title: string) =>
        banners.push(title),
      );
      await page.addInitScript(`Notification = new Proxy(Notification, {
        construct: (Real, args) => (noteBanner(args[0]), new Real(...args)),
      })`);
    },
  });

  await test.step('a business signs up', async () => {
    await signUp(owner, {
      as: 'Business',
      name: 'Sample Owner',
      email: 'owner@example.com',
    });
    await field(owner, 'Business name').fill('River City Pest');
    await field(owner, 'Licence number').fill('PMT-0-12345');
    await field(owner, 'Phone').fill('0412 345 678');
    await field(owner, 'Centre of your service area').fill('paddington qld');
    await button(owner, /^Paddington QLD/)
      .first()
      .click();
    await button(owner, 'Create business').click();
  });

  await test.step('it invites an inspector, who joins with the code', async () => {
    await openFromAccount(owner, 'Team');
    await button(owner, 'Invite inspector').click();
    await field(owner, "Inspector's email").fill('field@example.com');
    await button(owner, 'Send invite').click();
    const dialog = owner.getByRole('dialog', { name: 'Invite ready' });
    const code = await dialog.getByText(/^[A-Z2-9]{6}$/).innerText();
    await button(dialog, 'Done').click();
    await button(owner, 'Back').click();
    await signUp(inspector, {
      as: { code },
      name: 'Field Inspector',
      email: 'field@example.com',
    });
  });

  await test.step('a resident sets a 2 km alarm', async () => {
    await signUp(resident, {
      as: 'Resident',
      name: 'Sample Resident',
      email: 'resident@example.com',
    });
    await button(resident, 'Add a property').click();
    await field(resident, 'Label').fill('Home');
    await pinHere(resident);
    await button(resident, 'Save property').click();
    await expect(mention(resident, 'Alarm on · 2 km')).toBeVisible();
  });

  await test.step('the inspector publishes a termite report with two photos', async () => {
    await beginTermiteReport(inspector);
    await pinHere(inspector);
    await attach(inspector, 'Take photo', await photoFile('joist.jpg'));
    await attach(inspector, 'Choose photos', await photoFile('sill.jpg'));
    await publish(inspector);
    await expect(mention(inspector, 'Report published')).toBeVisible();
  });

  await test.step('the resident, 1.2 km away, is alerted', async () => {
    await expect
      .poll(() => banners)
      .toEqual([expect.stringMatching(/termite near Home/i)]);
    await button(resident, /termite near Home/i).click();
    await expect(mention(resident, 'About 1 km from Home')).toBeVisible();
    await expect(mention(resident, 'River City Pest')).toBeVisible();
    await expect(button(resident, 'Request inspection')).toBeVisible();
  });

  await test.step('the owner finds the job with its photos', async () => {
    await openJob(owner, 'Subterranean termite');
    await expect(mention(owner, 'Field Inspector')).toBeVisible();
    for (const name of ['joist.jpg', 'sill.jpg'])
      await expect(button(owner, `Open ${name}`).locator('img')).toBeAttached();
  });
});
