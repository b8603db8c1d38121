import { readFileSync } from 'node:fs';
import type { Business } from '@pestwatch/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  PDF,
  geotaggedPortrait,
  metadataIn,
  pdfOfSize,
  plainImage,
  pngClaiming,
} from './testing/sampleFiles';
import { uploadRig } from './testing/uploadRig';

const TEN_MIB = 10 * 2 ** 20;
const EDIT = '2 0 obj<</Length 4>>stream\nedit';

test.each(['jpeg', 'png', 'webp'] as const)(
  'a %s is known by its bytes, and gets a thumbnail',
  async format => {
    const { owner, attach } = await uploadRig();
    const { body } = await attach(await plainImage(format), 'report.pdf');
    const file = await owner.get(body.url);
    expect(body).toMatchObject({
      mime: `image/${format}`,
      sizeBytes: file.raw.length,
    });
    expect(await sharp(file.raw).metadata()).toMatchObject({
      format,
      width: 800,
      height: 600,
    });
    const thumbnail = await owner.get(body.thumbnailUrl!);
    expect(await sharp(thumbnail.raw).metadata()).toMatchObject({
      width: 480,
      height: 360,
    });
  },
);

test('F10: a geotagged portrait, as a photo and as a logo, is upright and no stored or served file holds its position', async () => {
  const { owner, attach, onDisk } = await uploadRig();
  const photo = await geotaggedPortrait();
  expect(await metadataIn(photo)).toContain('exif');
  const { url, thumbnailUrl } = (await attach(photo)).body;
  const { logoUrl } = (await owner.upload<Business>('/business/logo', photo))
    .body;

  const served = await Promise.all(
    [url, thumbnailUrl!, logoUrl!].map(
      async path => (await owner.get(path)).raw,
    ),
  );
  const stored = onDisk().map(path => readFileSync(path));
  expect(stored).toHaveLength(4);
  for (const image of [...served, ...stored]) {
    const { data, info } = await sharp(image)
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect(info.height / info.width).toBe(1.5);
    expect([data[info.width - 1]! > 200, data.at(-info.width)! < 50]).toEqual([
      true,
      true,
    ]);
    expect(await metadataIn(image)).toEqual([]);
    expect(image.includes('Private Lane')).toBe(false);
  }
});

test('a PDF of exactly 10 MiB is stored byte for byte, with no thumbnail', async () => {
  const { owner, attach } = await uploadRig();
  const pdf = pdfOfSize(TEN_MIB);
  const { body } = await attach(pdf);
  expect(body).toMatchObject({ mime: 'application/pdf', thumbnailUrl: null });
  expect((await owner.get(body.url)).raw.equals(pdf)).toBe(true);
  expect((await owner.get(`${body.url}/thumbnail`)).status).toBe(404);
});

test.each([
  ['a blank line before it', `\r\n\r\n${PDF}`],
  ['a byte order mark before it', `\ufeff${PDF}`],
  ['a web page after it', `${PDF}${'<p>Thank you.</p>'.repeat(200)}`],
  ['an edit after its first end', `${PDF}${EDIT}\nendobj\n%%EOF`],
])('a PDF with %s is stored byte for byte', async (_name, text) => {
  const { owner, attach } = await uploadRig();
  const { body } = await attach(Buffer.from(text));
  expect(body.mime).toBe('application/pdf');
  expect((await owner.get(body.url)).raw.toString()).toBe(text);
});

const cutShort = async (image: Promise<Buffer>) =>
  (await image).subarray(0, -200);
const BROKEN_HEIC = Buffer.concat(
  [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
  500,
);

test.each<[string, () => Buffer | Promise<Buffer>, string, RegExp]>([
  ['a byte too many', () => pdfOfSize(TEN_MIB + 1), 'file_too_large', /10 MB/],
  ['an empty file', () => Buffer.alloc(0), 'unsupported_file', /Only JPEG/],
  [
    'an SVG',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
    'unsupported_file',
    /Only JPEG/,
  ],
  ['a JPEG cut short', () => cutShort(plainImage()), 'damaged_file', /damaged/],
  [
    'a PNG cut short',
    () => cutShort(plainImage('png')),
    'damaged_file',
    /damaged/,
  ],
  [
    'a WebP cut short',
    () => cutShort(plainImage('webp')),
    'damaged_file',
    /damaged/,
  ],
  ['a PDF cut short', () => PDF.subarray(0, -10), 'damaged_file', /damaged/],
  [
    'a PDF cut short after an earlier end',
    () => Buffer.from(`${PDF}${EDIT}`),
    'damaged_file',
    /damaged/,
  ],
  ['a HEIC with no picture', () => BROKEN_HEIC, 'damaged_file', /damaged/],
  [
    'a huge pixel count',
    () => pngClaiming(60_000, 60_000),
    'invalid',
    /52 megapixels/,
  ],
])(
  '%s is refused with its cause, and leaves nothing behind',
  async (_name, bytes, code, message) => {
    const { attach, readJob, onDisk } = await uploadRig();
    const { error } = await attach(await bytes(), 'photo.jpg');
    expect(error?.code).toBe(code);
    expect(error?.fields?.file).toMatch(message);
    expect([(await readJob()).attachments, onDisk()]).toEqual([[], []]);
  },
);

test("a file's name stays text, and its download is named for what it is", async () => {
  const { owner, attach } = await uploadRig();
  const { body } = await attach(
    PDF,
    encodeURIComponent('Plan "é" <b>\r\n\u0000x: 1.html'),
  );
  expect(body.name).toBe('Plan "é" <b>x: 1.html');
  expect((await owner.get(body.url)).headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': `inline; filename="file.pdf"; filename*=UTF-8''Plan%20%22%C3%A9%22%20%3Cb%3Ex%3A%201.html.pdf`,
    'x-content-type-options': 'nosniff',
    'content-security-policy': "default-src 'none'; sandbox",
    'cache-control': 'no-store',
  });
});

test('a download that broke off goes on from where it stopped', async () => {
  const { owner, attach } = await uploadRig();
  const { url } = (await attach(PDF)).body;
  const from = (start: number) =>
    owner.send(url, { headers: { range: `bytes=${start}-` } });
  expect(await from(9)).toMatchObject({ status: 206, raw: PDF.subarray(9) });
  expect((await from(PDF.length)).status).toBe(416);
});
