import { shot } from '../support/shots';
import { expect, test } from '../support/test';

const REASON = 'The same job was reported twice.';

test('an editor hides a report with a reason, and shows it again', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const { id } = await api.publish(owner);
  const page = await phone(await api.editor());
  const button = (name: string) =>
    page.getByRole('button', { name, exact: true });

  await page.getByLabel('Suburb or address').fill('paddington qld');
  await page
    .getByRole('button', { name: /^Paddington QLD/ })
    .first()
    .click();
  await expect(button('Hide')).toBeVisible();
  await shot(page, 'editor-home');
  await button('Hide').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Paddington.*Sample Pest Control/,
  );
  await button('Hide report').click();
  await expect(page.getByText('Tell the business why.')).toBeVisible();
  await page.getByLabel('Reason').fill(REASON);
  await shot(page, 'hide-report');
  await button('Hide report').click();

  await expect(page.getByText('No public reports here')).toBeVisible();
  expect(await owner.call('GET', `/jobs/${id}`)).toMatchObject({
    status: 'hidden',
    hiddenReason: REASON,
  });

  await button('Hidden reports').click();
  await expect(page.getByText(REASON)).toBeVisible();
  await shot(page, 'hidden-reports');
  await button('Show again').click();
  await expect(page.getByText('No hidden reports')).toBeVisible();
  await button('Back').click();
  await expect(button('Hide')).toBeVisible();
});
