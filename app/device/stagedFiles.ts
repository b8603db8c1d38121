import * as fs from '@dr.pogodin/react-native-fs';
import { PDF_HEAD_BYTES } from '@pestwatch/contract';
import { toByteArray } from 'base64-js';
import type { PickedFile, StagedFile } from './types';

// iOS's image loader appends ".png" to a file address that has no extension.
const EXTENSION = '.staged';

// AppDelegate.swift keeps this folder out of backups by its name.
const folder = (): string => `${fs.DocumentDirectoryPath}/staged`;
const pathOf = (name: string): string => `${folder()}/${name}${EXTENSION}`;

/** The file system library drops `file://` but does not unescape the rest. */
const pickedPath = ({ uri }: PickedFile): string =>
  uri.startsWith('file://')
    ? decodeURIComponent(uri.slice('file://'.length))
    : uri;

function formOf(uri: string, fileName: string): FormData {
  const form = new FormData();
  // React Native streams the part from disk. Android refuses one without a type.
  const part = { uri, name: fileName, type: 'application/octet-stream' };
  form.append('file', part as unknown as Blob);
  return form;
}

export async function stageFile(
  picked: PickedFile,
  name: string,
): Promise<StagedFile> {
  try {
    await fs.mkdir(folder());
    await fs.copyFile(pickedPath(picked), pathOf(name));
    return { name, sizeBytes: (await fs.stat(pathOf(name))).size };
  } catch (error) {
    await removeStaged(name);
    throw error;
  } finally {
    await discardPicked(picked);
  }
}

export function hasStaged(name: string): Promise<boolean> {
  return fs.exists(pathOf(name));
}

export async function stagedUri(name: string): Promise<string> {
  if (!(await hasStaged(name))) throw new Error('The staged file is gone.');
  return encodeURI(`file://${pathOf(name)}`);
}

export async function stagedBytes(
  name: string,
  length = PDF_HEAD_BYTES,
  start = 0,
): Promise<Uint8Array> {
  // Android's read fails on an empty file.
  if ((await fs.stat(pathOf(name))).size === 0) return new Uint8Array();
  return toByteArray(await fs.read(pathOf(name), length, start, 'base64'));
}

export async function stagedForm(
  name: string,
  fileName = 'upload',
): Promise<FormData> {
  return formOf(await stagedUri(name), fileName);
}

export async function removeStaged(name: string): Promise<void> {
  if (await hasStaged(name)) await fs.unlink(pathOf(name));
}

export async function pickedForm(picked: PickedFile): Promise<FormData> {
  return formOf(picked.uri, picked.name);
}

export async function discardPicked(picked: PickedFile): Promise<void> {
  // The OS may have cleared it already, and clears it later if this fails.
  await fs.unlink(pickedPath(picked)).catch(() => undefined);
}
