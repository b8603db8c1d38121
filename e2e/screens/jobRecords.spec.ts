import { readFile } from 'node:fs/promises';
import type { Job } from '@pestwatch/contract';
import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';
import { everyPage } from '../support/api';
import { HOME } from '../support/places';
import { SMALL_PHONE, expect, test } from '../support/test';
import {
  button,
  choose,
  inspect,
  mention,
  openTab,
  rows,
} from './steps/controls';
import { daysAgo } from './steps/report';
import { goOffline } from './steps/signal';

const cards = (page: Page) => rows(page, / severity/);

async function downloadBy(page: Page, name: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, name).click(),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

test('the search box finds jobs together with the filters, the owner exports them, and offline it searches the phone', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.publish(owner, {
    client: 'Bà Nguyễn 0412 345 678',
    address: '12 Smith St',
    notes: '=1+1',
  });
  await api.draft(owner, { address: '120 Smithfield Rd', jobDate: daysAgo(1) });
  await api.draft(owner, { address: '7 Blacksmith Lane', jobDate: daysAgo(2) });
  const page = await phone(owner, { viewport: SMALL_PHONE });
  const search = page.getByLabel('Search jobs');
  await openTab(page, 'Jobs');

  await search.pressSequentially('SMITH, 12');
  await expect(cards(page)).toHaveText([/12 Smith St/, /Smithfield/]);
  await expect(search).toBeFocused();
  await inspect(page, 'jobs-search');
  await choose(page, 'Published');
  await expect(cards(page)).toHaveText([/12 Smith St/]);

  const { name, bytes } = await downloadBy(page, 'Export as CSV');
  expect(name).toBe(`jobs-${daysAgo(0)}.csv`);
  expect(bytes.toString().split('\r\n')).toEqual([
    expect.stringMatching(/^\uFEFFJob date,/),
    expect.stringMatching(/,Bà Nguyễn 0412 345 678,12 Smith St,.*,'=1\+1,/),
    '',
  ]);

  await search.fill('nobody');
  await button(page, 'Show all jobs').click();
  await expect(search).toHaveValue('');
  await expect(cards(page)).toHaveCount(3);

  await goOffline(page);
  await search.fill('nguyen 0412345678');
  await expect(
    mention(page, 'Searching only the jobs on this phone'),
  ).toBeVisible();
  await expect(cards(page)).toHaveText([/12 Smith St/]);
  await search.fill('nowhere');
  await expect(mention(page, 'No jobs on this phone match')).toBeVisible();
  await inspect(page, 'jobs-search-offline');
  await button(page, 'Export as CSV').click();
  await expect(mention(page, 'The server cannot be reached')).toBeVisible();
});

test('a job leads to its other visits, its history and its PDF, and its place is offered to the next report', async ({
  api,
  phone,
  server,
}) => {
  const owner = await api.owner();
  const inspector = await api.inspector(owner);
  const pin = { lat: HOME.lat + 0.0123, lng: HOME.lng };
  const first = await api.publish(inspector, {
    ...pin,
    client: 'Mrs Ng',
    address: '12 Smith Street, Paddington',
    jobDate: daysAgo(90),
    notes: 'Live workers under the deck.',
  });
  await owner.call('PUT', `/jobs/${first.id}`, {
    baseVersion: first.version,
    notes: 'All clear.',
    severity: 'low',
  });
  await api.draft(owner, {
    ...pin,
    address: '14 Smith St',
    jobDate: daysAgo(2),
  });
  await api.draft(owner, {
    ...pin,
    address: '12 Smith St',
    jobDate: daysAgo(1),
    client: 'Mrs Ng',
  });
  const page = await phone(inspector, { viewport: SMALL_PHONE });
  await openTab(page, 'Jobs');
  await expect(cards(page)).toHaveCount(3);
  await expect(button(page, 'Export as CSV')).toBeHidden();

  await cards(page).first().click();
  const visit = page
    .getByRole('heading', { name: 'Other visits here' })
    .locator('../..')
    .getByRole('button');
  await expect(visit).toHaveText([/Sample Inspector/]);
  await visit.scrollIntoViewIfNeeded();
  await inspect(page, 'job-visits');
  await visit.click();
  await inspect(page, 'job-record-actions');
  await button(page, 'History').click();
  await expect(page.getByRole('article')).toHaveText([
    /Sample Owner.*SeverityLowWas: High.*NotesAll clear\.Was: Live workers under the deck\./,
    /Sample Inspector.*Published the job/,
    /Sample Inspector.*Started the report/,
  ]);
  await inspect(page, 'job-history');

  await button(page, 'Back').click();
  const report = await downloadBy(page, "Client's report");
  expect(report.name).toBe(
    `report-${daysAgo(90)}-12-smith-street-paddington.pdf`,
  );
  const { text } = await extractText(new Uint8Array(report.bytes), {
    mergePages: true,
  });
  expect(text).toContain('Client or site Mrs Ng');

  await page.goto('/report');
  await choose(page, 'Termite');
  await page.getByLabel('Address', { exact: true }).fill('12 smi');
  const offered = rows(page, /12 Smith.*Mrs Ng/);
  await expect(offered).toHaveCount(1);
  await inspect(page, 'report-earlier-place');
  await offered.click();
  await expect
    .poll(
      async () => (await everyPage<Job>(server.url, owner.token, '/jobs'))[0],
    )
    .toMatchObject({
      inspectorId: inspector.id,
      address: '12 Smith St',
      ...pin,
    });
});

test("the client's report is not made without the changes that wait on the phone", async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.draft(owner, { address: '12 Smith St' });
  const page = await phone(owner, { viewport: SMALL_PHONE });
  await rows(page, '12 Smith St').first().click();
  await page.route('**/api/v1/jobs/*', route =>
    route.request().method() === 'PUT' ? route.abort() : route.continue(),
  );
  await button(page, 'Edit').click();
  await choose(page, 'Low');
  await button(page, 'Back').click();

  await button(page, "Client's report").click();
  await expect(mention(page, 'once your changes have been sent')).toBeVisible();
  await inspect(page, 'job-report-unsent');
});
