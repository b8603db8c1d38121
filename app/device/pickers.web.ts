import { holdBlob } from './blobUris.web';
import { PHOTO_EDGE_PX, PHOTO_QUALITY } from './photoSize';
import type { PickedFile, PickResult } from './types';

// The image picker's own web build neither compresses nor stays off third-party hosts.
const PHOTO_TYPES = 'image/*,.heic,.heif';

function chooseFiles(attributes: Record<string, string>): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  for (const [name, value] of Object.entries(attributes)) {
    input.setAttribute(name, value);
  }
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

async function scaledDown(photo: Blob): Promise<Blob> {
  // What this browser cannot decode, such as HEIC, is left to the server.
  const bitmap = await createImageBitmap(photo).catch(() => undefined);
  if (!bitmap) return photo;
  try {
    const scale = PHOTO_EDGE_PX / Math.max(bitmap.width, bitmap.height);
    if (scale >= 1) return photo;
    const canvas = new OffscreenCanvas(
      Math.ceil(bitmap.width * scale),
      Math.ceil(bitmap.height * scale),
    );
    const context = canvas.getContext('2d');
    if (!context) return photo;
    // JPEG has no transparency, which would otherwise turn black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: PHOTO_QUALITY,
    });
  } finally {
    bitmap.close();
  }
}

async function pickFiles(
  attributes: Record<string, string>,
  prepare: (file: Blob) => Blob | Promise<Blob>,
): Promise<PickResult> {
  const files: PickedFile[] = [];
  try {
    // One at a time: a decoded photo takes tens of megabytes.
    for (const file of await chooseFiles(attributes)) {
      files.push({ uri: holdBlob(await prepare(file)), name: file.name });
    }
  } catch {
    return { outcome: 'failed' };
  }
  return files.length > 0
    ? { outcome: 'picked', files }
    : { outcome: 'cancelled' };
}

export function takePhoto(): Promise<PickResult> {
  return pickFiles({ accept: PHOTO_TYPES, capture: 'environment' }, scaledDown);
}

export function pickPhotos(limit: number): Promise<PickResult> {
  return pickFiles(
    { accept: PHOTO_TYPES, ...(limit > 1 && { multiple: '' }) },
    scaledDown,
  );
}

export function pickPdfs(): Promise<PickResult> {
  return pickFiles({ accept: 'application/pdf', multiple: '' }, file => file);
}
