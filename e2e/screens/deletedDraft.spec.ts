import { expect, SMALL_PHONE, test } from '../support/test';
import { button, inspect, mention, shown } from './steps/controls';
import { beginTermiteReport, editJob, jobsOf, notes } from './steps/report';

test('a new report that is deleted elsewhere while its form is open can be kept', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const page = await phone(owner, { viewport: SMALL_PHONE });
  await beginTermiteReport(page);
  await notes(page).fill('Subfloor');
  await expect(shown(page, 'Synced')).toBeVisible();
  const [first] = await jobsOf(owner);
  await owner.call('DELETE', `/jobs/${first!.id}`);

  await notes(page).fill('Subfloor and roof');
  await button(page, 'Show').click();
  await button(page, 'Keep as a new draft').click();
  await expect(notes(page)).toHaveValue('Subfloor and roof');
  await expect
    .poll(() => jobsOf(owner))
    .toMatchObject([{ notes: 'Subfloor and roof' }]);
});

test('saving an unchanged draft that was deleted elsewhere says so', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const { id } = await api.draft(owner);
  const page = await phone(owner, { viewport: SMALL_PHONE });
  await editJob(page, 'Subterranean termite');
  await expect(shown(page, 'Synced')).toBeVisible();
  await owner.call('DELETE', `/jobs/${id}`);

  await button(page, 'Save as draft').click();
  await expect(mention(page, 'Not everything was saved')).toBeVisible();
  await expect(button(page, 'Keep as a new draft')).toBeVisible();
  await inspect(page, 'job-deleted-elsewhere');
});
