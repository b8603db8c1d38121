import { randomUUID } from 'node:crypto';
import { dayIn } from '@pestwatch/contract';
import { format, parseISO, subMonths } from 'date-fns';
import { TIME_ZONE } from '../support/api';
import { shot } from '../support/shots';
import { SMALL_PHONE, expect, test } from '../support/test';

test('Check 10: 3 jobs last month and 6 this month chart as growth of +100%', async ({
  api,
  phone,
}) => {
  const today = parseISO(dayIn(TIME_ZONE, new Date()));
  const monthAgo = subMonths(today, 1);
  const owner = await api.owner();
  const inspector = await api.inspector(owner);
  for (let job = 0; job < 3; job++) {
    await api.publish(owner, {
      type: 'general',
      severity: 'low',
      jobDate: format(monthAgo, 'yyyy-MM-dd'),
    });
  }
  for (let job = 0; job < 6; job++) await api.publish(inspector);
  await api.draft(owner);
  const page = await phone(owner, { viewport: { width: 360, height: 780 } });

  await page.getByRole('button', { name: 'Stats' }).click();

  const chart = page.getByRole('img', { name: /^Jobs per month/ });
  await expect(chart).toHaveAccessibleName(
    new RegExp(
      `${format(monthAgo, 'MMMM yyyy')}: 3 jobs, ${format(today, 'MMMM yyyy')}: 6 jobs$`,
    ),
  );
  await expect(chart.locator('circle')).toHaveCount(12);
  const row = (label: string) =>
    page
      .getByText(label, { exact: true })
      .filter({ visible: true })
      .locator('..');
  await expect(row('Growth on last month')).toContainText('+100% so far');
  await expect(row('Average severity')).toContainText('2.3 of 3');
  await expect(row('Termite')).toContainText('6 jobs');
  await expect(row('Sample Owner')).toContainText('3 jobs');
  await expect(row('Paddington').locator('..')).toContainText('9 jobs');
  await shot(page, 'stats');
  await page.getByText('Top suburbs').scrollIntoViewIfNeeded();
  await shot(page, 'stats-breakdowns');
});

test('a running month is "so far", every row has its own name, and the line crosses no label', async ({
  api,
  phone,
}) => {
  const today = parseISO(dayIn(TIME_ZONE, new Date()));
  const owner = await api.owner();
  const monthsAgo = (months: number) =>
    format(subMonths(today, months), 'yyyy-MM-dd');
  for (const months of [4, 3, 3, 2, 1, 1, 1, 1, 1, 1, 1])
    await api.publish(owner, { species: 'other', jobDate: monthsAgo(months) });
  await api.publish(owner, { type: 'general', species: 'other' });
  for (const fields of [
    { type: 'general' },
    { type: 'termite' },
    { type: 'termite', nothingFound: true },
  ]) {
    const path = `/jobs/${randomUUID()}`;
    await owner.call('PUT', path, { ...fields, jobDate: monthsAgo(0) });
    await owner.call('POST', `${path}/archive`);
  }
  const page = await phone(owner, { viewport: SMALL_PHONE });

  const growth = page.getByRole('group', {
    name: 'Since last month, so far: −43%',
  });
  await expect(growth.getByText('−43%')).toHaveCSS('color', 'rgb(0, 0, 0)');
  await shot(page, 'home-so-far');
  await page.getByRole('button', { name: 'Stats' }).click();
  await expect(page.getByText('−43% so far')).toBeVisible();

  const chart = page.getByRole('img', { name: /^Jobs per month/ });
  await expect(chart.locator('text').filter({ hasText: /^7$/ })).toBeVisible();
  const crossed = await chart.evaluate(svg => {
    const lines = [...svg.querySelectorAll('polyline')].map(line =>
      line.getBBox(),
    );
    return [...svg.querySelectorAll('text')].filter(label => {
      const { x, y, width } = label.getBBox();
      return lines.some(line => x + width > line.x && y < line.y + line.height);
    }).length;
  });
  expect(crossed).toBe(0);
  await shot(page, 'stats-running-month');

  const section = (name: string) =>
    page.getByRole('heading', { name }).locator('../..');
  await expect(section('By species')).toHaveText(
    /Other \(Termite\)11 jobsNot recorded2 jobsOther \(General pest\)1 jobNothing found1 job$/,
  );
  await expect(section('Top suburbs')).toHaveText(
    /Paddington12 jobs.*Not recorded3 jobs$/,
  );
  await page.getByText('Top suburbs').scrollIntoViewIfNeeded();
  await shot(page, 'stats-not-recorded');
});

test('a business without jobs is led from Stats to its first report', async ({
  api,
  phone,
}) => {
  const page = await phone(await api.owner());

  await page.getByRole('button', { name: 'Stats' }).click();
  await expect(page.getByText('No jobs to count yet')).toBeVisible();
  await page.getByRole('button', { name: 'New report' }).click();

  await expect(page.getByRole('heading', { name: 'New report' })).toBeVisible();
});
