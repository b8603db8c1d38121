import sharp from 'sharp';
import { serveTasks } from '../files/workers';
import { drawReport } from './drawReport';
import type { ReportContent } from './reportContent';

export interface ReportTask {
  content: ReportContent;
  logoPath: string | null;
  photoPaths: string[];
}

/** About 270 dots an inch at the size that a photo is printed. */
const PHOTO_PIXELS = 900;
/** So that ten photos make a report that can be mailed: under 3 MB. */
const MOST_PHOTO_BYTES = 270_000;
const QUALITIES = [78, 55, 30];

sharp.cache(false);
sharp.concurrency(1);

/** Null when the file cannot be read, as when it was removed a moment ago. */
async function printablePicture(path: string): Promise<Buffer | null> {
  let jpeg = null;
  for (const quality of QUALITIES) {
    jpeg = await sharp(path)
      .resize(PHOTO_PIXELS, PHOTO_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg({ quality })
      .toBuffer()
      .catch(() => null);
    if (!jpeg || jpeg.length <= MOST_PHOTO_BYTES) break;
  }
  return jpeg;
}

serveTasks(async ({ content, logoPath, photoPaths }: ReportTask) => {
  const logo = logoPath ? await printablePicture(logoPath) : null;
  return drawReport(content, logo, photoPaths.map(printablePicture));
});
