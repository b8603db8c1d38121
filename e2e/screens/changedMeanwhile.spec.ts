import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dayIn, type Job, type Page, type SignedIn } from '@pestwatch/contract';
import { call, TIME_ZONE } from '../support/api';
import { photoFile } from '../support/photos';
import { startServer } from '../support/server';
import { expect, signIn, test } from '../support/test';
import { button, mention, pill, tab } from './steps/controls';
import {
  attach,
  beginTermiteReport,
  editJob,
  jobsOf,
  notes,
  openJob,
} from './steps/report';
import { goOffline, goOnline } from './steps/signal';

test('an unsent edit reaches a server restored from an older backup, and undoes nothing', async ({
  api,
  phone,
  server,
}) => {
  const inspector = await api.inspector(await api.owner());
  await api.draft(inspector, { severity: 'low', notes: 'Monday' });
  const folder = await mkdtemp(join(tmpdir(), 'pestwatch-backup-'));
  const backup = join(folder, 'backup');
  await server.cli(['backup', backup]);

  const page = await phone(inspector);
  await editJob(page, 'Subterranean termite');
  await pill(page, 'High').click();
  await notes(page).fill('Tuesday');
  await expect
    .poll(() => jobsOf(inspector))
    .toMatchObject([{ notes: 'Tuesday' }]);
  await expect(mention(page, 'Synced')).toBeVisible();
  await goOffline(page);
  await notes(page).fill('Wednesday');
  await attach(page, 'Take photo', await photoFile('joist.jpg'));
  await button(page, 'Save as draft').click();

  process.kill(server.pid, 'SIGKILL');
  const PORT = new URL(server.url).port;
  const restored = await startServer({ DATA_DIR: backup, PORT });
  try {
    await goOnline(page);
    // A restore ends every session.
    await expect(mention(page, 'Your session has ended')).toBeVisible();
    await signIn(page, inspector);
    const { email, password } = inspector;
    const { token } = await call<SignedIn>(
      server.url,
      null,
      'POST',
      '/auth/sign-in',
      { email, password },
    );
    await expect
      .poll(
        async () =>
          (await call<Page<Job>>(server.url, token, 'GET', '/jobs')).items,
      )
      .toMatchObject([
        {
          severity: 'high',
          notes: 'Wednesday',
          attachments: [{ name: 'joist.jpg' }],
        },
      ]);
    await openJob(page, 'Subterranean termite');
    await expect(mention(page, 'Wednesday')).toBeVisible();
    await expect(mention(page, 'Needs attention')).toBeHidden();
  } finally {
    await restored.stop();
    await rm(folder, { recursive: true });
  }
});

test('after midnight an open report keeps its date, and the next starts on the new day', async ({
  api,
  phone,
}) => {
  const inspector = await api.inspector(await api.owner());
  const today = dayIn(TIME_ZONE, new Date());
  const midnight = Date.parse(`${today}T00:00:00+10:00`);
  let serverTime = midnight - 60_000;
  const page = await phone(inspector, {
    serviceWorkers: 'block',
    async prepare(opened) {
      await opened.clock.setFixedTime(serverTime);
      await opened.route('**/api/v1/**', async route => {
        const response = await route.fetch();
        const date = new Date(serverTime).toUTCString();
        await route.fulfill({
          response,
          headers: { ...response.headers(), date },
        });
      });
    },
  });
  await beginTermiteReport(page);
  serverTime = midnight + 60_000;
  await page.clock.setFixedTime(serverTime);
  await button(page, 'Save as draft').click();
  await beginTermiteReport(page);
  await button(page, 'Save as draft').click();

  await expect
    .poll(() => jobsOf(inspector))
    .toMatchObject([
      { jobDate: today },
      { jobDate: dayIn(TIME_ZONE, new Date(midnight - 60_000)) },
    ]);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('signing out leaves no job on the phone for the next account', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  await api.publish(owner, { notes: 'Key under the mat' });
  const page = await phone(owner);
  const stored = () => page.evaluate<string>('JSON.stringify(localStorage)');
  await editJob(page, 'Subterranean termite');
  await expect.poll(stored).toContain('Key under the mat');
  await page.goto('/account');
  await button(page, 'Sign out').click();
  await expect.poll(stored).not.toMatch(/Key under the mat|Latrobe/);

  await signIn(page, await api.owner({ name: 'Another Business' }));
  await tab(page, 'Jobs').click();
  await expect(mention(page, 'No jobs yet')).toBeVisible();
  await expect(page.getByText('Subterranean termite')).toHaveCount(0);
});
