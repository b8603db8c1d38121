import { PDF_HEAD_BYTES } from '@pestwatch/contract';
import { createStore, del, get, set } from 'idb-keyval';
import { heldBlob, holdBlob, releaseBlob } from './blobUris.web';
import type { PickedFile, StagedFile } from './types';

const store = createStore('pestwatch-staged', 'files');
const shownUris = new Map<string, string>();

async function stagedBlob(name: string): Promise<Blob> {
  const blob = await get<Blob>(name, store);
  if (!blob) throw new Error('The staged file is gone.');
  return blob;
}

function formOf(blob: Blob, fileName: string): FormData {
  const form = new FormData();
  form.append('file', blob, fileName);
  return form;
}

export async function stageFile(
  picked: PickedFile,
  name: string,
): Promise<StagedFile> {
  try {
    // A browser may store a chosen File as a mere reference to the original.
    const chosen = heldBlob(picked.uri);
    const copy = await new Response(chosen.stream(), {
      headers: { 'content-type': chosen.type },
    }).blob();
    await set(name, copy, store);
    return { name, sizeBytes: copy.size };
  } finally {
    await discardPicked(picked);
  }
}

export async function hasStaged(name: string): Promise<boolean> {
  return (await get<Blob>(name, store)) !== undefined;
}

export async function stagedUri(name: string): Promise<string> {
  const blob = await stagedBlob(name);
  const uri = shownUris.get(name) ?? holdBlob(blob);
  shownUris.set(name, uri);
  return uri;
}

export async function stagedBytes(
  name: string,
  length = PDF_HEAD_BYTES,
  start = 0,
): Promise<Uint8Array> {
  const blob = await stagedBlob(name);
  return new Uint8Array(await blob.slice(start, start + length).arrayBuffer());
}

export async function stagedForm(
  name: string,
  fileName = 'upload',
): Promise<FormData> {
  return formOf(await stagedBlob(name), fileName);
}

export async function removeStaged(name: string): Promise<void> {
  await del(name, store);
  const uri = shownUris.get(name);
  if (uri) releaseBlob(uri);
  shownUris.delete(name);
}

export async function pickedForm(picked: PickedFile): Promise<FormData> {
  return formOf(heldBlob(picked.uri), picked.name);
}

export async function discardPicked(picked: PickedFile): Promise<void> {
  releaseBlob(picked.uri);
}
