import type { AlertPage, Me } from '@pestwatch/contract';
import type { Page } from '@playwright/test';
import { seriousViolations } from '../support/axe';
import { HOME, kmNorth } from '../support/places';
import { shot } from '../support/shots';
import { expect } from '../support/test';
import { rows } from './steps/controls';
import { tapLatest, test } from './steps/listening';

const NEAR = kmNorth(HOME, 1.2);
const TERMITES_AT_HOME = /termite near Home/i;

const openCentre = (page: Page) => rows(page, /^Notifications/).click();

test('Check 4: a termite job 1.2 km from a 2 km alarm raises a notification that opens its alert', async ({
  api,
  listening,
}) => {
  const inspector = await api.inspector(await api.owner());
  const resident = await api.resident();
  const { page, banners } = await listening(resident, {
    permissions: ['notifications', 'geolocation'],
  });
  await page
    .context()
    .setGeolocation({ latitude: HOME.lat, longitude: HOME.lng, accuracy: 8 });

  await page.getByRole('button', { name: 'Add a property' }).click();
  await page.getByLabel('Label').fill('Home');
  await page.getByRole('button', { name: 'Use current position' }).click();
  await expect(page.getByText('Pin set')).toBeVisible();
  await page.getByRole('radio', { name: '2 km' }).click();
  await page.getByRole('checkbox', { name: 'General pest' }).click();
  await page.getByRole('button', { name: 'Save property' }).click();
  await expect(page.getByText('Alarm on · 2 km')).toBeVisible();

  await api.publish(inspector, NEAR);
  await expect
    .poll(() => banners)
    .toEqual([
      {
        title: expect.stringMatching(TERMITES_AT_HOME),
        body: expect.stringMatching(
          /^High severity, about 1 km away in .+ Sample Pest Control/,
        ),
      },
    ]);
  expect(
    (await resident.call<AlertPage>('GET', '/alerts')).items,
  ).toMatchObject([{ kind: 'infestation' }]);
  expect((await resident.call<Me>('GET', '/me')).user.pushTokens).toHaveLength(
    1,
  );
  await expect(
    page.getByRole('heading', { name: '1 unread alert' }),
  ).toBeVisible();
  await expect(rows(page, /Sample Pest Control/)).toBeVisible();
  await shot(page, 'resident-home');
  expect(await seriousViolations(page)).toEqual([]);

  await tapLatest(page);
  await expect(page.getByText('About 1 km from Home')).toBeVisible();
  await expect(page.getByText('Latrobe')).toHaveCount(0);
  await shot(page, 'alert');
  expect(await seriousViolations(page)).toEqual([]);

  await page.reload();
  await page.getByRole('button', { name: 'Request inspection' }).click();
  await expect(page).toHaveURL(
    new RegExp(`${inspector.businessId}/request\\?propertyId=`),
  );
  expect(await resident.call('GET', '/alerts')).toMatchObject({
    unreadCount: 0,
  });
});

test('Check 5: a general job 1.2 km away and a termite job 3 km away alert nobody', async ({
  api,
  listening,
}) => {
  const [owner, resident] = [await api.owner(), await api.resident()];
  await api.property(resident);
  const { page, banners, poll } = await listening(resident);
  await expect(page.getByText('No reports nearby')).toBeVisible();
  await expect(page.getByText(/pests may still be present/)).toBeVisible();
  await shot(page, 'resident-home-quiet');

  await api.publish(owner, { ...NEAR, type: 'general' });
  await api.publish(owner, kmNorth(HOME, 3));
  await poll();
  await openCentre(page);
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await expect(page.getByText(/arrive while PestWatch is open/)).toBeVisible();
  expect(banners).toEqual([]);
});

test('F14: two polls, a restart and an edit of the job leave one alert and one notification', async ({
  api,
  listening,
}) => {
  const [owner, resident] = [await api.owner(), await api.resident()];
  await api.property(resident);
  const { page, banners, poll } = await listening(resident, { live: false });

  const job = await api.publish(owner, NEAR);
  await poll();
  await expect.poll(() => banners).toHaveLength(1);
  await poll();
  await page.reload();
  await expect(rows(page, TERMITES_AT_HOME)).toBeVisible();
  await owner.call('PUT', `/jobs/${job.id}`, {
    severity: 'low',
    baseVersion: job.version,
  });
  await poll();

  await openCentre(page);
  await expect(rows(page, TERMITES_AT_HOME)).toHaveText([/Low/]);
  expect(banners).toHaveLength(1);
});

for (const fate of ['archived', 'hidden']) {
  test(`F15: a job ${fate} before its alert is fetched raises nothing and shows as withdrawn`, async ({
    api,
    listening,
  }) => {
    const [owner, resident, editor] = [
      await api.owner(),
      await api.resident(),
      await api.editor(),
    ];
    await api.property(resident);
    const { page, banners, poll } = await listening(resident, { live: false });

    const { id } = await api.publish(owner, NEAR);
    await (fate === 'archived'
      ? owner.call('POST', `/jobs/${id}/archive`)
      : editor.call('POST', `/moderation/jobs/${id}/hide`, {
          reason: 'Not a real job',
        }));
    await poll();

    await openCentre(page);
    await rows(page, /A report near Home was withdrawn/).click();
    await expect(page.getByText(/no longer public/)).toBeVisible();
    await expect(
      page.getByRole('button', { name: 'Request inspection' }),
    ).toHaveCount(0);
    await shot(page, 'alert-withdrawn');
    expect(banners).toEqual([]);
  });
}

test('with notifications denied, a banner explains it and alerts go only to the centre', async ({
  api,
  listening,
}) => {
  const [owner, resident] = [await api.owner(), await api.resident()];
  await api.property(resident);
  // Granting one permission denies the rest.
  const { page, banners } = await listening(resident, {
    permissions: ['geolocation'],
  });
  await expect(page.getByText('Notifications are off')).toBeVisible();

  await openCentre(page);
  await api.publish(owner, NEAR);
  await expect(rows(page, TERMITES_AT_HOME)).toBeVisible();
  await expect(
    page.getByText(/Alerts still appear in the app/).last(),
  ).toBeVisible();
  await shot(page, 'centre-denied');
  expect(banners).toEqual([]);
});

test('a first sign-in fills the centre silently, and several new alerts make one group', async ({
  api,
  listening,
}) => {
  const [owner, resident, editor] = [
    await api.owner(),
    await api.resident(),
    await api.editor(),
  ];
  await api.property(resident, { types: ['termite', 'general'] });
  await api.publish(owner, { ...NEAR, severity: 'low' });
  const { page, banners, poll } = await listening(resident, { live: false });
  await expect(rows(page, TERMITES_AT_HOME)).toBeVisible();
  expect(banners).toEqual([]);

  await api.publish(owner, { ...NEAR, type: 'general', severity: 'medium' });
  await editor.call('POST', '/news', {
    title: 'Swarm season has begun',
    summary: 'What to look for',
    bodyMarkdown: 'Look for shed wings.',
  });
  await poll();
  await expect.poll(() => banners).toMatchObject([{ title: '2 new alerts' }]);

  await tapLatest(page);
  await expect(page.getByText('3 unread', { exact: true })).toBeVisible();
  await shot(page, 'centre');
  expect(await seriousViolations(page)).toEqual([]);
  await rows(page, /Swarm season/).click();
  await expect(page.getByText('Look for shed wings.')).toBeVisible();
  await page.goBack();
  await expect(page.getByText('2 unread', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(rows(page, /Unread/)).toHaveCount(0);
});

test('a session that ends elsewhere returns the open app to sign-in', async ({
  api,
  listening,
}) => {
  const resident = await api.resident();
  const { page } = await listening(resident);
  await resident.call('POST', '/me/password', {
    currentPassword: resident.password,
    newPassword: 'another long password',
  });
  await expect(
    page.getByRole('button', { name: 'Sign in', exact: true }),
  ).toBeVisible();
});

test('an alert gives no distance once its property has been moved away', async ({
  api,
  phone,
}) => {
  const resident = await api.resident();
  const { id } = await api.property(resident);
  await api.publish(await api.owner(), NEAR);
  await resident.call('PATCH', `/properties/${id}`, kmNorth(HOME, 700));

  const page = await phone(resident);
  await rows(page, /no longer nearby/).click();
  await expect(page.getByText(/^No longer near Home/)).toBeVisible();
  await shot(page, 'alert-moved');
});
