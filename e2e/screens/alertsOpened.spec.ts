import { HOME, kmNorth } from '../support/places';
import { expect, SMALL_PHONE, test } from '../support/test';
import { button, inspect, mention, rows, shown } from './steps/controls';

test('an alert advises, shares, says that it was corrected, and follows its job and its company', async ({
  api,
  phone,
}) => {
  const [owner, resident] = [await api.owner(), await api.resident()];
  await api.property(resident);
  const job = await api.publish(owner, kmNorth(HOME, 1.2));
  const kept = await api.publish(owner, { ...HOME, species: 'other' });
  const page = await phone(resident, {
    viewport: SMALL_PHONE,
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await rows(page, /Subterranean termite near Home/).click();
  await expect(mention(page, 'Never spray or disturb termites')).toBeVisible();
  await expect(
    mention(page, 'The dot is Home, and the circle its 2 km alarm'),
  ).toBeVisible();
  const map = page.frameLocator('iframe[title="Map of the reported area"]');
  await expect(map.locator('.centre')).toBeVisible();
  await expect(map.locator('.cell')).toBeVisible();
  await inspect(page, 'alert-top');
  await button(page, 'Share').click();
  await expect(shown(page, 'Copied')).toBeVisible();
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  expect(shared).toMatch(
    /^Subterranean termite reported in .+ High severity, .+ Sample Pest Control/,
  );
  expect(shared).not.toMatch(/Home|km/);
  await inspect(page, 'alert-advice');

  await owner.call('PUT', `/jobs/${job.id}`, {
    ...kmNorth(HOME, 8),
    type: 'general',
    species: 'roof-rat',
    details: {},
    baseVersion: job.version,
  });
  await expect(shown(page, 'This report was corrected')).toBeVisible({
    timeout: 10_000,
  });
  await expect(mention(page, 'gnaw marks')).toBeVisible();
  await shown(page, 'This report was corrected').scrollIntoViewIfNeeded();
  await inspect(page, 'alert-corrected');
  await owner.call('POST', `/jobs/${job.id}/archive`);
  await expect(mention(page, 'was withdrawn')).toBeVisible({ timeout: 10_000 });
  await expect(button(page, 'Request inspection')).toBeHidden();

  await owner.call('POST', '/business/close', { password: owner.password });
  await page.goBack();
  await expect(
    rows(page, new RegExp(`^${kept.suburb}.*Termite`)),
  ).toBeVisible();
  await rows(page, /^Unread.*Termite near Home/).click();
  await expect(mention(page, 'This company has closed')).toBeVisible();
  await expect(button(page, 'Request inspection')).toBeHidden();
});

test('Home keeps a high alert in view, never says "No reports nearby" under one, and searches that property', async ({
  api,
  phone,
}) => {
  const [owner, resident] = [await api.owner(), await api.resident()];
  await api.property(resident, { label: 'Shack', ...kmNorth(HOME, 90) });
  await api.property(resident);
  const edge = kmNorth(HOME, -1.87);
  for (const severity of ['high', 'low', 'low', 'low'] as const)
    await api.publish(owner, { ...edge, severity });

  const page = await phone(resident);
  await expect(rows(page, /termite near Home/)).toHaveText([
    /High/,
    /Low/,
    /Low/,
  ]);
  await expect(mention(page, 'Within about 2 km of Home')).toBeVisible();
  await expect(rows(page, /Sample Pest Control/)).toHaveCount(4);
  await inspect(page, 'home-urgent');

  await page.getByRole('radio', { name: 'Shack' }).click();
  await expect(shown(page, 'Nothing else near Shack')).toBeVisible();
  await page.getByRole('radio', { name: 'Home' }).click();
  await button(page, 'Search').click();
  await expect(page.getByLabel('Address or suburb')).toHaveValue('Home');
});
