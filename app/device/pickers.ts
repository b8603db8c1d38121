import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PHOTO_EDGE_PX, PHOTO_QUALITY } from './photoSize';
import { discardPicked } from './stagedFiles';
import type { PickedFile, PickResult } from './types';
import { newUuid } from './uuid';

// The picker compresses only when it has both edges and a quality below 1.
const COMPRESSED_PHOTO = {
  mediaType: 'photo',
  maxWidth: PHOTO_EDGE_PX,
  maxHeight: PHOTO_EDGE_PX,
  quality: PHOTO_QUALITY,
} as const;

const FAILURES = {
  permission: 'denied',
  camera_unavailable: 'unavailable',
  others: 'failed',
} as const;

function photosOf(response: ImagePickerResponse): PickResult {
  if (response.didCancel) return { outcome: 'cancelled' };
  if (response.errorCode) return { outcome: FAILURES[response.errorCode] };
  const files = (response.assets ?? []).flatMap(({ uri, fileName }) =>
    uri ? [{ uri, name: fileName ?? 'photo.jpg' }] : [],
  );
  return files.length > 0
    ? { outcome: 'picked', files }
    : { outcome: 'failed' };
}

export async function takePhoto(): Promise<PickResult> {
  return photosOf(await launchCamera(COMPRESSED_PHOTO));
}

export async function pickPhotos(limit: number): Promise<PickResult> {
  // To the picker, 0 means any number.
  const selectionLimit = Math.max(1, limit);
  return photosOf(
    await launchImageLibrary({ ...COMPRESSED_PHOTO, selectionLimit }),
  );
}

export async function pickPdfs(): Promise<PickResult> {
  const files: PickedFile[] = [];
  try {
    const documents = await pick({
      type: types.pdf,
      allowMultiSelection: true,
    });
    for (const { uri, name } of documents) {
      // A provider's document may be remote, and its grant is short-lived.
      const [copy] = await keepLocalCopy({
        files: [{ uri, fileName: `${newUuid()}.pdf` }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') throw new Error(copy.copyError);
      files.push({ uri: copy.localUri, name: name ?? 'document.pdf' });
    }
    return { outcome: 'picked', files };
  } catch (error) {
    await Promise.all(files.map(discardPicked));
    const cancelled =
      isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
    return { outcome: cancelled ? 'cancelled' : 'failed' };
  }
}
