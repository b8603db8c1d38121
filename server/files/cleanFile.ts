import { LIMITS, endsAsPdf, startsAsPdf } from '@pestwatch/contract';
import { fileTypeFromBuffer } from 'file-type';
import { Refusal, refusalOf } from '../http/refusal';
import type {
  PictureFormat,
  PictureOutcome,
  PictureTask,
} from './picture.worker';
import { workerPool } from './workers';
import type { TaskOptions } from './workers';

export type Accept = 'images' | 'imagesAndPdfs';

export interface CleanFile {
  mime: string;
  bytes: Buffer;
  thumbnail: Buffer | null;
}

/** Takes the 50-megapixel cameras of today's phones. */
const MAX_IMAGE_PIXELS = 52_000_000;

const FORMAT_BY_MIME: Record<string, PictureFormat> = {
  'image/jpeg': 'jpeg',
  'image/png': 'png',
  'image/apng': 'png',
  'image/webp': 'webp',
  'image/heic': 'heic',
  'image/heif': 'heic',
};

const redrawPicture = workerPool<PictureTask, PictureOutcome>('picture.worker');

const fileRefusal = (code: Refusal['code'], message: string): Refusal =>
  new Refusal(code, { fields: { file: message } });

function damaged(): never {
  throw refusalOf('file', 'damaged_file');
}

async function cleanPicture(
  bytes: Buffer,
  format: PictureFormat,
  options: TaskOptions,
): Promise<CleanFile> {
  const outcome = await redrawPicture(
    {
      bytes,
      format,
      maxPixels: MAX_IMAGE_PIXELS,
      maxBytes: LIMITS.fileBytes,
    },
    // The HEIC decoder keeps every image that it has opened.
    { ...options, endWorker: format === 'heic' },
  );
  if (outcome === 'damaged') damaged();
  if (outcome === 'tooManyPixels') {
    throw fileRefusal(
      'invalid',
      `A picture can have at most ${MAX_IMAGE_PIXELS / 1e6} megapixels. Make it smaller and try again.`,
    );
  }
  return outcome;
}

/** What is stored for an upload: a PDF as it came, or a picture upright and without metadata. */
export async function cleanFile(
  bytes: Buffer,
  accept: Accept,
  options: TaskOptions,
): Promise<CleanFile> {
  const { mime = '' } = (await fileTypeFromBuffer(bytes).catch(damaged)) ?? {};
  const format = FORMAT_BY_MIME[mime];
  if (format) return cleanPicture(bytes, format, options);
  if (accept === 'images')
    throw fileRefusal(
      'unsupported_file',
      'Choose a JPEG, PNG, WebP or HEIC picture.',
    );
  if (!startsAsPdf(bytes)) throw refusalOf('file', 'unsupported_file');
  if (!endsAsPdf(bytes)) damaged();
  return { mime: 'application/pdf', bytes, thumbnail: null };
}
