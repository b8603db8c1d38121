import { randomUUID } from 'node:crypto';
import type { Job } from '@pestwatch/contract';
import { fileForm, type Account } from '../support/api';
import { photoFile } from '../support/photos';
import { expect, SMALL_PHONE, test } from '../support/test';
import {
  button,
  confirmWith,
  field,
  inspect,
  mention,
  pill,
  shown,
  tab,
  WHOLLY,
} from './steps/controls';
import {
  attach,
  beginTermiteReport,
  daysAgo,
  editJob,
  jobsOf,
  notes,
  openJob,
  type ChosenFile,
} from './steps/report';
import { goOffline, goOnline } from './steps/signal';

const DAY_MS = 86_400_000;

const addFile = (member: Account, { id }: Job, { buffer, name }: ChosenFile) =>
  member.call(
    'PUT',
    `/jobs/${id}/attachments/${randomUUID()}`,
    fileForm(buffer, name),
  );

const addPhoto = async (member: Account, job: Job) =>
  addFile(member, job, await photoFile('theirs.jpg', 64, 48));

const pdf = (name: string) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
});

test('deleting, filing and archiving from an old screen do nothing, and say what changed', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const job = await api.draft(owner);
  const path = `/jobs/${job.id}`;
  const page = await phone(owner, { viewport: SMALL_PHONE });
  await openJob(page, 'Subterranean termite');

  await button(page, 'Delete draft').click();
  await owner.call('PUT', path, {
    notes: 'Second nest',
    baseVersion: job.version,
  });
  await addPhoto(owner, job);
  await confirmWith(page, 'Delete');
  await expect(
    mention(page, 'Changed on another device: Notes, 1 file added.'),
  ).toBeInViewport();
  await expect(shown(page, 'Not deleted')).toBeVisible();
  await expect(shown(page, 'Ready to publish')).toBeHidden();
  await inspect(page, 'job-not-deleted');

  await button(page, 'File privately').click();
  await owner.call('POST', `${path}/publish`);
  await confirmWith(page, 'File it');
  await expect(
    mention(page, 'It was published on another device.'),
  ).toBeInViewport();
  await expect(shown(page, 'Report filed privately')).toBeHidden();
  await button(page, 'Dismiss').click();

  await button(page, 'Archive job').click();
  await addPhoto(owner, job);
  await confirmWith(page, 'Archive');
  await expect(
    mention(page, 'Changed on another device: 1 file added.'),
  ).toBeInViewport();
  expect(await jobsOf(owner)).toMatchObject([{ status: 'published' }]);
});

test('a report filed privately offline is never ready to publish, and is filed on reconnecting', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.draft(owner);
  const page = await phone(owner);
  await editJob(page, 'Subterranean termite');
  await goOffline(page);
  await button(page, 'File privately').click();
  await confirmWith(page, 'File it');
  await expect(shown(page, 'Waiting to be filed privately')).toBeVisible();
  await expect(button(page, 'Publish')).toBeHidden();
  await inspect(page, 'job-filing');
  await button(page, 'Back').click();
  await tab(page, 'Home').click();
  await expect(mention(page, 'Not sent yet')).toBeVisible();
  await expect(shown(page, 'Ready to publish')).toBeHidden();

  await goOnline(page);
  await expect(shown(page, 'Report filed privately')).toBeVisible();
  expect(await jobsOf(owner)).toMatchObject([
    { status: 'archived', publishedAt: null },
  ]);
});

test('Save says what the server did, and stays on the form for a clash or a deleted draft', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const { id } = await api.draft(owner);
  const page = await phone(owner, {
    serviceWorkers: 'block',
    viewport: SMALL_PHONE,
  });
  await editJob(page, 'Subterranean termite');

  await test.step('another type, then Back, erases nothing', async () => {
    await pill(page, 'General pest').click();
    await button(page, 'Back').click();
    await button(page, 'Review changes').click();
    await pill(page, 'Termite').click();
    await expect(pill(page, 'Moderate')).toBeChecked();
    await expect(shown(page, 'Synced')).toBeVisible();
    expect(await jobsOf(owner)).toMatchObject([{ version: 1 }]);
  });

  await test.step('a 503', async () => {
    const error = {
      code: 'database_unavailable',
      message: 'Try again shortly.',
    };
    await page.route(`**/jobs/${id}`, route =>
      route.request().method() === 'PUT'
        ? route.fulfill({ status: 503, json: { error } })
        : route.fallback(),
    );
    await notes(page).fill('Mine');
    await button(page, 'Save as draft').click();
    await expect(shown(page, 'Saved on this phone')).toBeVisible();
    await button(page, 'Edit').click();
  });

  await test.step('a clash', async () => {
    await notes(page).scrollIntoViewIfNeeded();
    await owner.call('PUT', `/jobs/${id}`, { notes: 'Theirs', baseVersion: 1 });
    await page.unrouteAll();
    await expect(
      shown(page, 'Also changed on another device: Notes'),
    ).toBeVisible({ timeout: 20_000 });
    await button(page, 'Save as draft').click();
    await expect(button(page, 'Keep mine: Notes')).toBeInViewport();
    await inspect(page, 'report-clash');
    await button(page, 'Keep mine: Notes').click();
    await expect(shown(page, 'Synced')).toBeVisible();
  });

  await test.step('a draft deleted elsewhere', async () => {
    await owner.call('DELETE', `/jobs/${id}`);
    await notes(page).fill('Worth keeping');
    await button(page, 'Show').click();
    await button(page, 'Keep as a new draft').click();
    await button(page, 'Save as draft').click();
    await expect(shown(page, 'Draft saved')).toBeVisible();
    await expect(button(page, 'Edit')).toBeVisible();
    await expect(shown(page, 'Worth keeping')).toBeVisible();
  });
});

test('too many files and too long a text are named where they can be seen', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const job = await api.draft(owner);
  for (let n = 1; n <= 8; n++) await addFile(owner, job, pdf(`${n}.pdf`));
  const page = await phone(owner);
  await editJob(page, 'Subterranean termite');
  await goOffline(page);
  await attach(page, 'Add PDF', ...['9.pdf', '10.pdf', '11.pdf'].map(pdf));
  await expect(mention(page, /11\.pdf .* at most 10 files/)).toBeInViewport(
    WHOLLY,
  );

  await addPhoto(owner, job);
  await goOnline(page);
  await expect(shown(page, '10.pdf was refused')).toBeVisible();
  await button(page, 'Save as draft').click();
  await expect(mention(page, 'Refused. A job can have')).toBeInViewport();
  await expect(mention(page, 'Remove 1.')).toBeVisible();
  await button(page, 'Remove 3.pdf').click();
  await confirmWith(page, 'Remove');
  await expect(shown(page, 'Synced')).toBeVisible();

  await field(page, 'Treatment in your own words').fill('x'.repeat(201));
  await button(page, 'Back').click();
  await expect(
    mention(page, 'Treatment: Use at most 200 characters.'),
  ).toBeVisible();
});

for (const [days, warning] of [
  [-400, "This phone's clock is 1 year behind"],
  [2, "This phone's clock is 2 days ahead"],
] as const)
  test(`a phone whose clock is ${days} days out dates a job today, and says so`, async ({
    api,
    phone,
  }) => {
    const owner = await api.owner();
    const page = await phone(owner, {
      prepare: fresh => fresh.clock.setSystemTime(Date.now() + days * DAY_MS),
    });
    await beginTermiteReport(page);
    await expect(shown(page, warning)).toBeVisible();
    await button(page, 'Save as draft').click();
    await expect
      .poll(() => jobsOf(owner))
      .toMatchObject([{ jobDate: daysAgo(0) }]);
  });
