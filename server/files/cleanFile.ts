import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import type { Sharp } from 'sharp';
import { Refusal, refusalOf } from '../http/refusal';
import { decodeHeic } from './decodeHeic';

export type Accept = 'images' | 'imagesAndPdfs';

export interface CleanFile {
  mime: string;
  bytes: Buffer;
  thumbnail: Buffer | null;
}

type Format = 'jpeg' | 'png' | 'webp';

/** Takes the 50-megapixel cameras of today's phones, at about 200 MB each while decoded. */
export const MAX_IMAGE_PIXELS = 52_000_000;
const THUMBNAIL_PIXELS = 480;
const QUALITY = 85;

const HEIC_MIMES = ['image/heic', 'image/heif'];
const FORMAT_BY_MIME: Record<string, Format> = {
  'image/jpeg': 'jpeg',
  'image/png': 'png',
  'image/apng': 'png',
  'image/webp': 'webp',
};

// No picture is read twice, and one picture must not take every core.
sharp.cache(false);
sharp.concurrency(1);

const fileRefusal = (code: Refusal['code'], message: string): Refusal =>
  new Refusal(code, { fields: { file: message } });

const tooManyPixels = (): Refusal =>
  fileRefusal(
    'invalid',
    `A picture can have at most ${MAX_IMAGE_PIXELS / 1e6} megapixels. Make it smaller and try again.`,
  );

function damaged(): never {
  throw refusalOf('file', 'damaged_file');
}

async function openHeic(bytes: Buffer): Promise<Sharp> {
  const outcome = await decodeHeic({ bytes, maxPixels: MAX_IMAGE_PIXELS });
  if (outcome === 'tooManyPixels') throw tooManyPixels();
  if (outcome === 'damaged') damaged();
  const { width, height, rgba } = outcome;
  return sharp(Buffer.from(rgba), { raw: { width, height, channels: 4 } });
}

async function openImage(bytes: Buffer): Promise<Sharp> {
  // Some phones write JPEGs that only draw a warning, and that every viewer shows.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(damaged);
  if (width * height > MAX_IMAGE_PIXELS) throw tooManyPixels();
  return image.autoOrient();
}

/** sharp writes no metadata unless it is asked to. */
async function encode(image: Sharp, format: Format): Promise<CleanFile> {
  const bytes = await image
    // A quality would reduce a PNG to a palette.
    .toFormat(format, format === 'png' ? {} : { quality: QUALITY })
    .toBuffer()
    .catch(damaged);
  const thumbnail = await sharp(bytes)
    .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(damaged);
  return { mime: `image/${format}`, bytes, thumbnail };
}

/** What is stored for an upload: a PDF as it came, or a picture upright and bare. A HEIC becomes a JPEG, which every device shows. */
export async function cleanFile(
  bytes: Buffer,
  accept: Accept,
): Promise<CleanFile> {
  const { mime = '' } = (await fileTypeFromBuffer(bytes).catch(damaged)) ?? {};
  const format = FORMAT_BY_MIME[mime];
  if (format) return encode(await openImage(bytes), format);
  if (HEIC_MIMES.includes(mime)) return encode(await openHeic(bytes), 'jpeg');
  if (accept === 'images')
    throw fileRefusal(
      'unsupported_file',
      'Choose a JPEG, PNG, WebP or HEIC picture.',
    );
  if (mime === 'application/pdf') return { mime, bytes, thumbnail: null };
  throw refusalOf('file', 'unsupported_file');
}
