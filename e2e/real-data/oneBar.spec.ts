import { readFile } from 'node:fs/promises';
import { button, mention } from '../screens/steps/controls';
import {
  attach,
  beginTermiteReport,
  jobsOf,
  pinHere,
} from '../screens/steps/report';
import { HOME } from '../support/places';
import { sharedFile } from '../support/shared';
import { expect, test } from '../support/test';

test('real files and a reload, over a link that loses most calls, make one job with each file once', async ({
  api,
  phone,
}) => {
  const inspector = await api.inspector(await api.owner());
  const page = await phone(inspector, { geolocation: HOME });
  const tries = new Map<string, number>();
  await page.route('**/api/v1/**', async route => {
    const call = route.request().method() + route.request().url();
    const tried = tries.get(call) ?? 0;
    tries.set(call, tried + 1);
    await (tried % 2 === 0 ? route.abort() : route.continue());
  });
  const photos = [
    'iphone.heic',
    'orientation-6.jpg',
    'phone-full-size.jpg',
    'photo.webp',
  ];
  const documents = ['one-page.pdf', 'with-image.pdf'];
  const real = (names: string[]) =>
    Promise.all(
      names.map(async name => ({
        name,
        mimeType: 'application/octet-stream',
        buffer: await readFile(sharedFile(`files/${name}`)),
      })),
    );

  await beginTermiteReport(page);
  await pinHere(page);
  await attach(page, 'Choose photos', ...(await real(photos)));
  await attach(page, 'Add PDF', ...(await real(documents)));
  await expect(mention(page, '6 of 10 files')).toBeVisible();
  await page.reload();
  await button(page, 'Save as draft').dblclick();

  const fileNames = async () =>
    (await jobsOf(inspector)).map(job =>
      job.attachments.map(({ name }) => name.split('.')[0]).sort(),
    );
  await expect
    .poll(fileNames, { timeout: 60_000 })
    .toEqual([[...photos, ...documents].map(n => n.split('.')[0]).sort()]);
});
