import { endsAsPdf, ERRORS, LIMITS, type ErrorCode } from '@pestwatch/contract';
import { Image } from 'react-native';
import { mimeOf } from '../../device/fileType';
import {
  discardPicked,
  removeStaged,
  stagedBytes,
  stageFile,
} from '../../device/stagedFiles';
import type { PickedFile } from '../../device/types';
import { newUuid } from '../../device/uuid';
import i18n, { sentence } from '../../locales';
import { localFiles, type LocalJob } from '../../sync/localJob';
import { keptAttachments } from '../../sync/overlay';
import type { JobQueue } from '../../sync/queue';

const DRAWN_EVERYWHERE = ['image/jpeg', 'image/png', 'image/webp'];

const reasonFor = (code: ErrorCode): string => sentence(ERRORS[code][1]);

export const noMoreFilesReason = (): string =>
  reasonFor('too_many_attachments');

export function fileCount(job: LocalJob | undefined): number {
  return job ? keptAttachments(job).length + localFiles(job).length : 0;
}

function canDraw(uri: string): Promise<boolean> {
  return new Promise(resolve =>
    Image.getSize(
      uri,
      () => resolve(true),
      () => resolve(false),
    ),
  );
}

/** The last kilobyte nearly always settles it. Only a padded or cut file is read whole. */
async function isWholePdf(name: string, sizeBytes: number): Promise<boolean> {
  const tail = Math.min(sizeBytes, 1024);
  return (
    endsAsPdf(await stagedBytes(name, tail, sizeBytes - tail)) ||
    endsAsPdf(await stagedBytes(name, sizeBytes))
  );
}

/** Copies a picked file into the app's storage and attaches it. Gives the reason if it cannot. */
export async function attachPicked(
  queue: JobQueue,
  jobId: string,
  picked: PickedFile,
): Promise<string | null> {
  if (fileCount(queue.get(jobId)) >= LIMITS.attachmentsPerJob) {
    await discardPicked(picked);
    return noMoreFilesReason();
  }

  const id = newUuid();
  const refuse = async (reason: string): Promise<string> => {
    await removeStaged(id).catch(() => undefined);
    return reason;
  };
  try {
    const drawable = await canDraw(picked.uri);
    queue.expectFile(id);
    const { sizeBytes } = await stageFile(picked, id);
    const mime = mimeOf(await stagedBytes(id));
    if (mime === null) return refuse(reasonFor('unsupported_file'));
    if (sizeBytes > LIMITS.fileBytes)
      return refuse(reasonFor('file_too_large'));
    if (!drawable && DRAWN_EVERYWHERE.includes(mime))
      return refuse(reasonFor('damaged_file'));
    if (mime === 'application/pdf' && !(await isWholePdf(id, sizeBytes)))
      return refuse(reasonFor('damaged_file'));
    if (!queue.get(jobId)) return refuse(reasonFor('not_found'));

    const { name } = picked;
    queue.attach(jobId, { id, name, storedName: id, mime, sizeBytes });
    return null;
  } catch {
    return refuse(i18n.t('report:files.notCopied'));
  }
}
