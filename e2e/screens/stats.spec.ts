import { dayIn } from '@pestwatch/contract';
import { format, parseISO, subMonths } from 'date-fns';
import { TIME_ZONE } from '../support/api';
import { shot } from '../support/shots';
import { expect, test } from '../support/test';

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
  await expect(row('Growth on last month')).toContainText('+100%');
  await expect(row('Average severity')).toContainText('2.3 of 3');
  await expect(row('Termite')).toContainText('6 jobs');
  await expect(row('Sample Owner')).toContainText('3 jobs');
  await expect(row('Paddington').locator('..')).toContainText('9 jobs');
  await shot(page, 'stats');
  await page.getByText('Top suburbs').scrollIntoViewIfNeeded();
  await shot(page, 'stats-breakdowns');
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
