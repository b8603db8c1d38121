import sharp from 'sharp';
import type { Sharp } from 'sharp';
import { serveTasks } from './workers';

export type PictureFormat = 'jpeg' | 'png' | 'webp' | 'heic';

export interface PictureTask {
  bytes: Buffer;
  format: PictureFormat;
  /** The most that is decoded. */
  maxPixels: number;
  /** The most that is stored. */
  maxBytes: number;
}

export type PictureOutcome =
  | { mime: string; bytes: Buffer; thumbnail: Buffer }
  | 'tooManyPixels'
  | 'damaged';

/** A phone's 12-megapixel photo keeps its size. */
const STORED_PIXELS = 4096 * 3072;
const THUMBNAIL_PIXELS = 480;

const ENCODINGS = {
  jpeg: { quality: 85 },
  // A quality would reduce a PNG to a palette.
  png: {},
  // The default effort takes three times as long.
  webp: { quality: 85, effort: 1 },
};

// No picture is read twice, and one picture must not take every core.
sharp.cache(false);
sharp.concurrency(1);

/** Null when the picture has too many pixels, which is known before any is decoded. */
async function open({
  bytes,
  format,
  maxPixels,
}: PictureTask): Promise<Sharp | null> {
  if (format === 'heic') {
    const heic = await (await import('./openHeic')).openHeic(bytes);
    if (heic.width * heic.height > maxPixels) return null;
    const { width, height, data } = await heic.decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  }
  // Some phones write JPEGs that only draw a warning, and that every viewer shows.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata();
  return width * height > maxPixels ? null : image.autoOrient();
}

/** Scales the picture to a share of its pixels. */
async function shrink(image: Sharp, share: number): Promise<Sharp> {
  if (share >= 1) return image;
  const { width, height } = (await image.metadata()).autoOrient;
  const scaled = (side: number): number =>
    Math.max(1, Math.floor(side * Math.sqrt(share)));
  return image.resize(scaled(width), scaled(height), { fit: 'fill' });
}

/** sharp writes no metadata unless it is asked to. A HEIC becomes a JPEG, which every device shows. */
async function redraw(task: PictureTask): Promise<PictureOutcome> {
  const image = await open(task);
  if (!image) return 'tooManyPixels';
  const format = task.format === 'heic' ? 'jpeg' : task.format;
  const encode = async (source: Sharp, share: number): Promise<Buffer> =>
    (await shrink(source, share))
      .toFormat(format, ENCODINGS[format])
      .toBuffer();

  const { width, height } = await image.metadata();
  let bytes = await encode(image, STORED_PIXELS / (width * height));
  // A small file can hold a pattern that takes far more room once it is written anew.
  while (bytes.length > task.maxBytes)
    bytes = await encode(sharp(bytes), (0.9 * task.maxBytes) / bytes.length);
  const thumbnail = await sharp(bytes)
    .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  return { mime: `image/${format}`, bytes, thumbnail };
}

serveTasks((task: PictureTask) =>
  redraw(task).catch((): PictureOutcome => 'damaged'),
);
