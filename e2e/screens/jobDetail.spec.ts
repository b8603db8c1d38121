import { randomUUID } from 'node:crypto';
import type { Job } from '@pestwatch/contract';
import { fileForm, outcomeOf, type Account } from '../support/api';
import { photoFile } from '../support/photos';
import { expect, test } from '../support/test';
import {
  button,
  choose,
  confirmWith,
  inspect,
  mention,
  openTab,
  rows,
  searchFor,
} from './steps/controls';
import { loseSignal } from './steps/signal';

const BLANK_PDF = Buffer.from(
  '%PDF-1.4\n1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj\n2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj\n' +
    '3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n',
);

const attach = (member: Account, job: Job, name: string, bytes: Buffer) =>
  member.call(
    'PUT',
    `/jobs/${job.id}/attachments/${randomUUID()}`,
    fileForm(bytes, name),
  );

test('a job shows every field, and its photos and PDF open in turn', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const job = await api.publish(await api.inspector(owner), {
    notes: 'Live workings in the <b>rear</b> bearer.\nReturn in six weeks.',
  });
  for (const name of ['bearer.jpg', 'stump.jpg'])
    await attach(owner, job, name, (await photoFile(name)).buffer);
  await attach(owner, job, 'certificate.pdf', BLANK_PDF);
  const page = await phone(owner);
  await rows(page, 'Latrobe').click();

  for (const text of [
    'Coptotermes acinaciformis',
    'High',
    'Sample Inspector',
    'Colony found',
    'Moderate',
    'Baiting',
    'the <b>rear</b> bearer',
    '-27.46110, 153.00170',
  ]) {
    await expect(mention(page, text)).toBeVisible();
  }
  await inspect(page, 'job');
  await mention(page, 'Last changed').scrollIntoViewIfNeeded();
  await expect(page.getByTitle('Map of the job')).toBeVisible();
  await inspect(page, 'job-foot');

  await button(page, 'Open bearer.jpg').click();
  await expect(mention(page, '1 of 3')).toBeVisible();
  await expect(button(page, 'Zoom in')).toBeVisible();
  await inspect(page, 'viewer');
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'stump.jpg' })).toBeVisible();
  await button(page, 'Zoom in').click();
  await expect(button(page, 'Zoom out')).toBeVisible();

  await button(page, 'Next file').click();
  await expect(page.getByTitle('certificate.pdf')).toHaveAttribute(
    'src',
    /^blob:/,
  );
  await expect(button(page, 'Next file')).toBeDisabled();
  await button(page, 'Back').click();
  await expect(button(page, 'Edit')).toBeVisible();
});

test('Check 12: public search no longer returns an archived job', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.publish(owner);
  const resident = await phone(await api.resident());
  await openTab(resident, 'Search');
  await searchFor(resident, 'Paddington QLD');
  await expect(rows(resident, 'Sample Pest Control')).toBeVisible();

  const page = await phone(owner);
  await rows(page, 'Latrobe').click();
  await button(page, 'Archive job').click();
  await inspect(page, 'archive');
  await confirmWith(page, 'Cancel');
  await button(page, 'Archive job').click();
  await confirmWith(page, 'Archive');
  await expect(
    mention(page, 'no longer shows on the public map'),
  ).toBeVisible();
  await expect(button(page, 'Archive job')).toBeHidden();

  await resident.reload();
  await searchFor(resident, 'Paddington QLD');
  await expect(mention(resident, 'No reports found')).toBeVisible();
  await expect(mention(resident, 'not mean there are no pests')).toBeVisible();
  await inspect(resident, 'search-none');
});

test('archiving without a signal says so, and can be tried again', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.publish(owner);
  const page = await phone(owner);
  await rows(page, 'Latrobe').click();
  await loseSignal(page);

  await button(page, 'Archive job').click();
  await confirmWith(page, 'Archive');
  const failure = page.getByRole('alert');
  await expect(failure).toContainText('cannot be reached');
  await page.unrouteAll();
  await failure.getByRole('button', { name: 'Retry' }).click();

  await expect(mention(page, 'Job archived')).toBeVisible();
});

test('a draft is deleted after a question, and another phone explains where it went', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const inspector = await api.inspector(owner);
  const { id } = await api.draft(inspector, { severity: null });
  const other = await phone(inspector);
  await expect(rows(other, 'Latrobe')).toBeVisible();
  await other.route('**/api/v1/jobs?*', route => route.abort());

  const page = await phone(owner);
  await rows(page, 'Latrobe').click();
  await button(page, 'Delete draft').scrollIntoViewIfNeeded();
  await inspect(page, 'job-draft');
  await button(page, 'Delete draft').click();
  await confirmWith(page, 'Delete');
  await expect(rows(page, 'File your first report')).toBeVisible();
  await expect
    .poll(() => outcomeOf(owner.call('GET', `/jobs/${id}`)))
    .toMatchObject({ status: 404 });

  await rows(other, 'Latrobe').click();
  await expect(mention(other, 'deleted on another device')).toBeVisible();
  await button(other, 'Go to jobs').click();
  await expect(other.getByRole('radio', { name: 'Draft' })).toBeVisible();
  await expect(rows(other, 'Latrobe')).toBeHidden();
});

test('an inspector reads a colleague’s job and is offered no change to it', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.draft(owner);
  const page = await phone(await api.inspector(owner));
  await rows(page, 'Latrobe').click();

  await expect(mention(page, 'Only the owner or the inspector')).toBeVisible();
  for (const name of ['Edit', 'Publish', 'File privately', 'Delete draft'])
    await expect(button(page, name)).toBeHidden();
});

test('a hidden job gives its reason and cannot be moved, and a deleted inspector is a former member', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const inspector = await api.inspector(owner);
  const { id } = await api.publish(inspector);
  const editor = await api.editor();
  await editor.call('POST', `/moderation/jobs/${id}/hide`, {
    reason: 'The same job was reported twice.',
  });
  await inspector.call('DELETE', '/me', { password: inspector.password });
  const page = await phone(owner);
  await rows(page, 'Latrobe').click();

  await expect(mention(page, 'The same job was reported twice.')).toBeVisible();
  await expect(mention(page, 'Former member')).toBeVisible();
  await expect(button(page, 'Archive job')).toBeHidden();
  await inspect(page, 'job-hidden');
});

test('an incomplete draft is not published until it is edited, and every screen then shows the change', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.draft(owner, { severity: null });
  const page = await phone(owner);
  await openTab(page, 'Jobs');
  await rows(page, 'Latrobe').click();

  await button(page, 'Publish').click();
  await expect(mention(page, 'Choose the severity')).toBeVisible();
  await inspect(page, 'job-incomplete');
  await confirmWith(page, 'Edit report');
  await choose(page, 'Medium');
  await button(page, 'Save as draft').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await button(page, 'Publish').click();
  await button(page, 'Publish now').click();

  await expect(button(page, 'Archive job')).toBeVisible();
  await button(page, 'Back').click();
  await expect(rows(page, 'Latrobe')).toHaveText(/Published.*Medium/);
});
