import sharp from 'sharp';
import type { Sharp } from 'sharp';

export type PictureFormat = 'jpeg' | 'png' | 'webp' | 'heic';

export interface PictureTask {
  bytes: Buffer;
  format: PictureFormat;
  maxPixels: number;
}

export type PictureOutcome =
  | { mime: string; bytes: Buffer; thumbnail: Buffer }
  | 'tooManyPixels'
  | 'damaged';

const THUMBNAIL_PIXELS = 480;
const QUALITY = 85;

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

/** sharp writes no metadata unless it is asked to. A HEIC becomes a JPEG, which every device shows. */
async function redraw(task: PictureTask): Promise<PictureOutcome> {
  const image = await open(task);
  if (!image) return 'tooManyPixels';
  const format = task.format === 'heic' ? 'jpeg' : task.format;
  const bytes = await image
    // A quality would reduce a PNG to a palette.
    .toFormat(format, format === 'png' ? {} : { quality: QUALITY })
    .toBuffer();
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

process.on('message', async (task: PictureTask) => {
  const outcome = await redraw(task).catch((): PictureOutcome => 'damaged');
  process.send?.(outcome);
});

// Ctrl-C and a service manager signal the server's children too, while it still has uploads to finish.
// This process ends when the server lets go of it, or dies.
const ignore = (): void => {};
process.on('SIGINT', ignore).on('SIGTERM', ignore);
