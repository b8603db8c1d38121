import type { Job } from '@pestwatch/contract';
import type { Page } from '@playwright/test';
import { subMonths, parseISO, format } from 'date-fns';
import { photoFile } from '../support/photos';
import { expect, test } from '../support/test';
import {
  button,
  choose,
  inspect,
  mention,
  openTab,
  rows,
} from './steps/controls';
import { daysAgo } from './steps/report';
import { loseSignal } from './steps/signal';

const figure = (page: Page, name: string) =>
  page.getByRole('group', { name, exact: true });

test('a new business sees no jobs, "new" growth and its first steps', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const page = await phone(owner);

  await expect(figure(page, 'Jobs this month: 0')).toBeVisible();
  await expect(figure(page, 'Since last month: new')).toBeVisible();
  await expect(rows(page, 'Add your inspectors')).toBeVisible();
  await inspect(page, 'home-first-run');
  await rows(page, 'File your first report').click();
  await expect(page.getByRole('heading', { name: 'New report' })).toBeVisible();

  const inspector = await phone(await api.inspector(owner));
  await expect(button(inspector, 'Stats')).toBeVisible();
  await expect(button(inspector, 'Team')).toBeHidden();
});

test('a ready draft is published from home, and the figures follow', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const lastMonth = format(subMonths(parseISO(daysAgo(0)), 1), 'yyyy-MM-dd');
  await api.publish(owner, { jobDate: lastMonth, type: 'general' });
  await api.publish(owner, { address: '4 Enoggera Tce, Red Hill QLD' });
  await api.draft(owner, { address: '9 Ready St' });
  await api.draft(owner, { address: '3 Unfinished Rd', severity: null });
  const page = await phone(owner);

  await expect(figure(page, 'Since last month, so far: 0%')).toBeVisible();
  await expect(button(page, 'Publish')).toHaveCount(1);
  await inspect(page, 'home');
  await rows(page, 'Latrobe').scrollIntoViewIfNeeded();
  await inspect(page, 'home-jobs');
  await button(page, 'Publish').click();
  await button(page, 'Publish now').click();

  await expect(figure(page, 'Jobs this month: 2')).toBeVisible();
  await expect(figure(page, 'Since last month, so far: +100%')).toBeVisible();
  await expect(mention(page, '3 of 20')).toBeVisible();
  await expect(rows(page, '9 Ready St')).toContainText('Published');
  await expect(mention(page, 'Ready to publish')).toBeHidden();
});

test('with no signal, a cold start opens home, the recent jobs and a job', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.publish(owner, { address: '7 Saved St', notes: 'Under the deck' });
  await api.draft(owner, { address: '8 Draft Rd', severity: null });
  const page = await phone(owner);
  await expect(figure(page, 'Jobs this month: 1')).toBeVisible();
  await page.waitForFunction(() => {
    const stored = Object.values(localStorage).join();
    return stored.includes('7 Saved St') && stored.includes('thisMonth');
  });

  await loseSignal(page);
  await page.reload();

  await expect(mention(page, 'Showing what was last loaded')).toBeVisible();
  await expect(figure(page, 'Jobs this month: 1')).toBeVisible();
  await inspect(page, 'home-offline');
  await openTab(page, 'Jobs');
  await choose(page, 'Published');
  await expect(rows(page, '8 Draft Rd')).toBeHidden();
  await rows(page, '7 Saved St').click();
  await expect(mention(page, 'Under the deck')).toBeVisible();
  await expect(mention(page, 'Showing what was last loaded')).toBeVisible();
});

test('work that is only on the phone is listed with its sync status, and its photo opens', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.publish(owner, { type: 'general', jobDate: daysAgo(2) });
  const page = await phone(owner);
  await expect(rows(page, 'Latrobe')).toBeVisible();
  await loseSignal(page);

  await button(page, 'New report').click();
  await choose(page, 'Termite');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photos').click();
  await (await chooser).setFiles(await photoFile('joist.jpg'));
  await expect(button(page, 'Remove joist.jpg')).toBeVisible();
  await button(page, 'Save as draft').click();
  await expect(button(page, 'Save as draft')).toBeHidden();
  await page.goto('/');

  await expect(mention(page, 'Not sent yet (1)')).toBeVisible();
  await inspect(page, 'home-unsent');
  await openTab(page, 'Jobs');
  await expect(mention(page, 'On this phone')).toBeVisible();
  await inspect(page, 'jobs-unsent');
  await rows(page, 'No address yet').click();
  await inspect(page, 'job-unsent');
  await button(page, 'Open joist.jpg').click();
  await expect(button(page, 'Zoom in')).toBeVisible();

  await page.unrouteAll();
  await page.goto('/');
  await expect(rows(page, 'No address yet')).toHaveText(/Draft/);
  await expect(mention(page, 'Not sent yet')).toBeHidden();
  const { items } = await owner.call<{ items: Job[] }>('GET', '/jobs');
  expect(items[0]?.attachments).toHaveLength(1);
});
