import { photoFile } from '../support/photos';
import { HOME } from '../support/places';
import { shot } from '../support/shots';
import { expect, signIn, SMALL_PHONE, test } from '../support/test';
import { button, field, mention, pill, tab } from './steps/controls';
import {
  attach,
  beginTermiteReport,
  editJob,
  jobsOf,
  notes,
  openJob,
  pinHere,
} from './steps/report';
import { goOffline, goOnline } from './steps/signal';

test('Check 9: a draft with a photo is saved offline, survives a reload, and reaches another device', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const page = await phone(await api.inspector(owner), { geolocation: HOME });
  await goOffline(page);
  await beginTermiteReport(page);
  await pinHere(page);
  await attach(page, 'Take photo', await photoFile('subfloor.jpg'));
  await expect(button(page, 'Open subfloor.jpg')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Remove subfloor.jpg')).toBeVisible();

  await button(page, 'Publish').click();
  await expect(mention(page, 'Publishing needs a connection')).toBeVisible();
  await expect(button(page, 'Publish now')).toBeDisabled();
  await shot(page, 'offline-publish');
  await button(page, 'Cancel').click();
  await button(page, 'Save as draft').click();

  await page.reload();
  await expect(mention(page, 'On this phone')).toBeVisible();
  await shot(page, 'offline-home');
  await openJob(page, 'Subterranean termite');
  await expect(button(page, 'Open subfloor.jpg').locator('img')).toBeAttached();
  await shot(page, 'offline-detail');
  expect(await jobsOf(owner)).toEqual([]);

  await goOnline(page);
  await expect
    .poll(() => jobsOf(owner))
    .toMatchObject([
      { status: 'draft', attachments: [{ name: 'subfloor.jpg' }] },
    ]);
  const other = await phone(owner);
  await expect(mention(other, 'Ready to publish')).toBeVisible();
  await openJob(other, 'Subterranean termite');
  await expect(
    button(other, 'Open subfloor.jpg').locator('img'),
  ).toBeAttached();
});

test('a position taken on site outlives typing the address, a reload and Save', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const page = await phone(owner, {
    geolocation: HOME,
    viewport: SMALL_PHONE,
  });
  await goOffline(page);
  await tab(page, 'New report').click();
  await pinHere(page);
  await field(page, 'Address').pressSequentially('7 Lost Pin');
  await expect(mention(page, 'The pin has not moved')).toBeVisible();
  await shot(page, 'offline-pin-stayed');

  await page.reload();
  await field(page, 'Address').fill('7 Lost Pin St');
  await button(page, 'Save as draft').click();
  await goOnline(page);
  await expect
    .poll(() => jobsOf(owner))
    .toMatchObject([{ address: '7 Lost Pin St', ...HOME }]);
});

test('F6: after a kill and a 401 the form is back as typed, and another account sees none of it', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const inspector = await api.inspector(owner);
  const page = await phone(inspector);
  await goOffline(page);
  await beginTermiteReport(page);
  await notes(page).pressSequentially('Mud leads under the bathr');
  const profile = page.context();
  await page.close();

  // Changing the password elsewhere ends this phone's session.
  const password = 'another long password';
  await inspector.call('POST', '/me/password', {
    currentPassword: inspector.password,
    newPassword: password,
  });
  await profile.setOffline(false);
  const relaunched = await profile.newPage();
  await relaunched.goto('/');
  await expect(mention(relaunched, 'Your session has ended')).toBeVisible();

  await signIn(relaunched, owner);
  await tab(relaunched, 'New report').click();
  await expect(notes(relaunched)).toHaveValue('');
  await button(relaunched, 'Back').click();
  await tab(relaunched, 'Account').click();
  await button(relaunched, 'Sign out').click();
  expect(await jobsOf(owner)).toEqual([]);

  await signIn(relaunched, { ...inspector, password });
  await expect(notes(relaunched)).toHaveValue('Mud leads under the bathr');
  await expect(pill(relaunched, 'Moderate')).toBeChecked();
  await expect
    .poll(() => jobsOf(owner))
    .toMatchObject([{ inspectorId: inspector.id }]);
});

test('F7: a draft deleted elsewhere is explained, and can be kept as a new one', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const inspector = await api.inspector(owner);
  const { id } = await api.draft(inspector);
  const page = await phone(inspector);
  await editJob(page, 'Subterranean termite');
  await goOffline(page);
  await notes(page).fill('Worth keeping');
  await button(page, 'Save as draft').click();
  await owner.call('DELETE', `/jobs/${id}`);

  await goOnline(page);
  await expect(
    mention(page, 'This draft was deleted on another device'),
  ).toBeVisible();
  await shot(page, 'offline-deleted');
  await button(page, 'Keep as a new draft').click();
  await expect
    .poll(() => jobsOf(owner))
    .toMatchObject([{ notes: 'Worth keeping' }]);
  await expect(mention(page, 'Worth keeping')).toBeVisible();
});

test('F8: the owner’s species and the inspector’s notes both survive, and only a clash asks', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const inspector = await api.inspector(owner);
  const { id, version } = await api.draft(inspector);
  const page = await phone(inspector);
  await editJob(page, 'Subterranean termite');
  await goOffline(page);
  await notes(page).fill('Live in the bearer');
  await pill(page, 'Low').click();
  await owner.call('PUT', `/jobs/${id}`, {
    species: 'coptotermes-lacteus',
    severity: 'medium',
    baseVersion: version,
  });

  await goOnline(page);
  await expect(pill(page, 'Milk termite')).toBeChecked();
  await expect(button(page, /^Keep mine/)).toHaveCount(1);
  await button(page, 'Keep mine: Severity').scrollIntoViewIfNeeded();
  await shot(page, 'offline-clash');
  await button(page, 'Keep mine: Severity').click();
  await expect
    .poll(() => jobsOf(owner))
    .toMatchObject([
      {
        species: 'coptotermes-lacteus',
        notes: 'Live in the bearer',
        severity: 'low',
      },
    ]);
});

test('signing out warns about unsent work, which is sent after the next sign-in', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const page = await phone(owner);
  await goOffline(page);
  await beginTermiteReport(page);
  await button(page, 'Save as draft').click();
  await tab(page, 'Account').click();
  await button(page, 'Sign out').click();
  await expect(
    mention(page, '1 report has not reached the server'),
  ).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await goOnline(page);
  await signIn(page, owner);
  await expect.poll(() => jobsOf(owner)).toHaveLength(1);
});

test('a deactivated inspector’s drafts are locked until reactivation or a confirmed discard', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const inspector = await api.inspector(owner);
  const setStatus = (status: string) =>
    owner.call('PATCH', `/team/${inspector.id}`, { status });
  const page = await phone(inspector);
  async function draftThenBeDeactivated() {
    await goOffline(page);
    await beginTermiteReport(page);
    await button(page, 'Save as draft').click();
    await setStatus('deactivated');
    await goOnline(page);
    await expect(mention(page, '1 unsent report is locked')).toBeVisible();
  }

  await draftThenBeDeactivated();
  await expect(page.getByText('Subterranean termite')).toHaveCount(0);
  await shot(page, 'offline-locked');
  await setStatus('active');
  await page.reload();
  await expect.poll(() => jobsOf(owner)).toHaveLength(1);
  await expect(mention(page, 'Not sent yet')).toBeHidden();

  await draftThenBeDeactivated();
  await button(page, 'Discard unsent work').click();
  await button(page, 'Discard').click();
  await expect(mention(page, 'is locked')).toBeHidden();
  await setStatus('active');
  await page.reload();
  await expect(tab(page, 'New report')).toBeVisible();
  await expect(mention(page, 'Not sent yet')).toBeHidden();
  expect(await jobsOf(owner)).toHaveLength(1);
});
