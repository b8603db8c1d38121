import { HOME, kmNorth } from '../support/places';
import { expect, test } from '../support/test';
import {
  button,
  choose,
  inspect,
  mention,
  openTab,
  rows,
  scrollTo,
} from './steps/controls';
import { setTextScale } from './steps/largeText';
import { daysAgo } from './steps/report';

test('search narrows by radius, type and period, and a pin leads to its company', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.publish(owner);
  await api.publish(owner, { ...kmNorth(HOME, 3), type: 'general' });
  await api.publish(owner, { ...kmNorth(HOME, 8), severity: 'low' });
  await api.publish(owner, { ...kmNorth(HOME, -3), jobDate: daysAgo(200) });
  const page = await phone(await api.resident(), { geolocation: HOME });
  const results = rows(page, 'Sample Pest Control');
  await openTab(page, 'Search');
  await inspect(page, 'search-start');

  await button(page, 'Use current position').click();
  await expect(results).toHaveCount(2);
  await expect(page.getByText('Latrobe')).toHaveCount(0);
  await button(page, 'Show filters').click();
  await choose(page, '10 km');
  await expect(results).toHaveCount(3);
  await choose(page, '365 days');
  await expect(results).toHaveCount(4);
  await inspect(page, 'search-filters');
  await choose(page, 'General pest');
  await expect(results).toHaveText([/German cockroach/]);
  await choose(page, 'All types');
  await choose(page, '1 km');
  await expect(results).toHaveCount(1);

  await choose(page, 'Map');
  await expect(results).toHaveCount(0);
  await page
    .getByTitle('Map of reports')
    .contentFrame()
    .locator('.leaflet-marker-icon')
    .click();
  await inspect(page, 'search-map');
  await results.click();
  await expect(mention(page, 'Reported within 1 km')).toBeVisible();
  await expect(mention(page, /^1 job$/)).toBeVisible();
});

test("a company's count says that it goes back further than the search", async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.publish(owner);
  await api.publish(owner, { jobDate: daysAgo(200) });
  const page = await phone(await api.resident(), { geolocation: HOME });
  await openTab(page, 'Search');
  await button(page, 'Use current position').click();
  await expect(rows(page, 'Sample Pest Control')).toHaveCount(1);

  await rows(page, 'Sample Pest Control').click();

  await expect(mention(page, /^2 jobs$/)).toBeVisible();
  await expect(mention(page, 'All time')).toBeVisible();
  await inspect(page, 'company-count');
});

test("search opens on a property's area, wide enough for every job that its alarm covers", async ({
  api,
  phone,
}) => {
  await api.publish(await api.owner(), kmNorth(HOME, 1.95));
  const resident = await api.resident();
  const { id } = await api.property(resident, { label: 'Cottage' });
  const page = await phone(resident);

  await page.goto(`/search?propertyId=${id}`);

  await expect(mention(page, 'within 5 km of Cottage')).toBeVisible();
  await expect(rows(page, 'Sample Pest Control')).toHaveCount(1);
});

test('a closed company says so and offers no request', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.publish(owner);
  await owner.call('POST', '/business/close', { password: owner.password });
  const page = await phone(await api.resident(), { geolocation: HOME });
  await openTab(page, 'Search');
  await button(page, 'Use current position').click();
  await rows(page, 'Sample Pest Control').click();

  await expect(mention(page, 'This company has closed')).toBeVisible();
  await expect(button(page, 'Request inspection')).toBeHidden();
});

test('results that are scrolled back to their top lose a job that was archived', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const nearest = await api.publish(owner, { type: 'general' });
  // The free plan publishes 20 jobs a month.
  for (const km of [1, 2, 3]) {
    const other = await api.owner({ name: `Company ${km}` });
    for (let job = 0; job < 20; job++)
      await api.publish(other, kmNorth(HOME, km));
  }
  await api.publish(owner, { ...kmNorth(HOME, 4), severity: 'low' });
  const page = await phone(await api.resident(), { geolocation: HOME });
  await openTab(page, 'Search');
  await button(page, 'Use current position').click();
  await expect(rows(page, 'German cockroach')).toBeVisible();
  await scrollTo(page, rows(page, /Low$/), 3000);
  await owner.call('POST', `/jobs/${nearest.id}/archive`);

  await scrollTo(page, button(page, 'Show filters'), -3000);

  await expect(rows(page, /Company|cockroach/).first()).toBeInViewport();
  await expect(rows(page, 'German cockroach')).toBeHidden();
});

test('with the largest text, the map keeps room for its buttons', async ({
  api,
  phone,
}) => {
  await api.publish(await api.owner());
  const page = await phone(await api.resident(), {
    geolocation: HOME,
    viewport: { width: 360, height: 640 },
  });
  await openTab(page, 'Search');
  await button(page, 'Use current position').click();
  await choose(page, 'Map');
  await setTextScale(page, 2);

  await page.getByTitle('Map of reports').scrollIntoViewIfNeeded();
  await expect(button(page, 'Zoom in')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Zoom out')).toBeInViewport({ ratio: 1 });
  await inspect(page, 'search-map-large');
});
