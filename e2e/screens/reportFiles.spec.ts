import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS } from '@pestwatch/contract';
import sharp from 'sharp';
import { download } from '../support/api';
import { photoFile } from '../support/photos';
import { HOME } from '../support/places';
import { shot } from '../support/shots';
import { expect, test } from '../support/test';
import { button, mention, tab } from './steps/controls';
import { attach, beginTermiteReport, jobsOf, pinHere } from './steps/report';

const pdf = (name: string, bytes = 100) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.from(`${'\r\n%PDF-1.4\n'.padEnd(bytes)}\n%%EOF\n`),
});

/** Stored on its side, as a phone's camera does, with the position of the house. */
async function geotaggedPortrait(name: string, width: number) {
  const photo = await photoFile(name, width, width * 0.75);
  const buffer = await sharp(photo.buffer)
    .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '27/1 27/1 40/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  return { ...photo, buffer };
}

test('F4: when photo 4 of 5 fails, Publish waits and Retry sends only that one', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const page = await phone(owner, {
    geolocation: HOME,
    serviceWorkers: 'block',
  });
  const tried = new Set<string>();
  const delivered: string[] = [];
  let broken = true;
  await page.route('**/attachments/*', route => {
    const url = route.request().url();
    if (broken && [...tried.add(url)][3] === url) return route.abort();
    delivered.push(url);
    return route.continue();
  });

  await beginTermiteReport(page);
  await pinHere(page);
  await attach(
    page,
    'Choose photos',
    ...(await Promise.all([1, 2, 3, 4, 5].map(n => photoFile(`${n}.jpg`)))),
  );
  await expect(mention(page, '4 of 5 sent')).toBeVisible();
  // With the clock stopped no backoff runs out, so only Retry can send the photo.
  await page.clock.setFixedTime(Date.now());
  await button(page, 'Retry 4.jpg').scrollIntoViewIfNeeded();
  await shot(page, 'report-file-failed');
  await button(page, 'Publish').click();
  const retry = button(page.getByRole('dialog'), 'Retry 4.jpg');
  await expect(retry).toBeVisible();
  await expect(button(page, 'Publish now')).toBeDisabled();
  await shot(page, 'report-publish-waits');

  broken = false;
  await retry.click();
  await button(page, 'Publish now').click();
  await expect(mention(page, 'Report published')).toBeVisible();
  expect(delivered).toHaveLength(5);
  expect((await jobsOf(owner))[0]?.attachments).toHaveLength(5);
});

test('F10: a geotagged portrait comes out upright and without its position, by camera and by gallery', async ({
  api,
  phone,
  server,
}) => {
  const owner = await api.owner();
  const page = await phone(owner);
  await tab(page, 'New report').click();
  await attach(page, 'Take photo', await geotaggedPortrait('camera.jpg', 2800));
  await attach(
    page,
    'Choose photos',
    await geotaggedPortrait('gallery.jpg', 800),
  );
  await expect
    .poll(async () => (await jobsOf(owner))[0]?.attachments.length)
    .toBe(2);

  const urls = (await jobsOf(owner))[0]!.attachments.flatMap(file => [
    file.url,
    file.thumbnailUrl!,
  ]);
  const entries = await readdir(join(server.dataDir, 'files'), {
    recursive: true,
    withFileTypes: true,
  });
  const images = await Promise.all([
    ...urls.map(url => download(server.url, owner.token, url)),
    ...entries
      .filter(entry => entry.isFile())
      .map(entry => readFile(join(entry.parentPath, entry.name))),
  ]);
  expect(images).toHaveLength(8);
  for (const image of images) {
    const { width, height, exif } = await sharp(image).metadata();
    expect(height).toBeGreaterThan(width);
    expect(exif).toBeUndefined();
  }
});

test('files that the server would refuse are refused on the phone, each with its reason', async ({
  api,
  phone,
}) => {
  const owner = await api.owner();
  const page = await phone(owner);
  let uploads = 0;
  page.on('request', request => {
    if (request.method() === 'PUT' && request.url().includes('/attachments/'))
      uploads++;
  });
  await tab(page, 'New report').click();
  const { buffer } = await photoFile();
  await attach(
    page,
    'Add PDF',
    pdf('huge.pdf', LIMITS.fileBytes),
    { ...pdf('notes.pdf'), buffer: Buffer.from('Only text') },
    { ...pdf('half.pdf'), buffer: pdf('', 5000).buffer.subarray(0, 2500) },
    { ...pdf('cut.jpg'), buffer: buffer.subarray(0, 40) },
  );
  for (const reason of [
    /huge\.pdf .* at most 10 MB/,
    /notes\.pdf .* Only JPEG/,
    /half\.pdf .* damaged/,
    /cut\.jpg .* damaged/,
  ])
    await expect(mention(page, reason)).toBeVisible();
  await shot(page, 'report-files-refused');

  await attach(
    page,
    'Add PDF',
    ...Array.from({ length: 11 }, (_, index) => pdf(`${index + 1}.pdf`)),
  );
  await expect(mention(page, /11\.pdf .* at most 10 files/)).toBeVisible();
  await expect(mention(page, 'Synced')).toBeVisible();
  expect(uploads).toBe(10);

  await button(page, 'Remove 3.pdf').click();
  await button(page, 'Remove').click();
  await expect
    .poll(async () => (await jobsOf(owner))[0]?.attachments.length)
    .toBe(9);
});
