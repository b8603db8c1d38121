import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import Share from 'react-native-share';
import type { FileToShare } from './shareTypes';

/** Inside the cache, which is all that Android's file provider may hand out. */
const FOLDER = `${fs.CachesDirectoryPath}/shared`;
/** A large export as one base64 string could exhaust the phone's memory. */
const BYTES_PER_WRITE = 3 * 1024 * 1024;

/** The app that receives a file reads it after the sheet has closed, so the file stays until the next one or a sign-out. */
export async function forgetSharedFile(): Promise<void> {
  if (await fs.exists(FOLDER)) await fs.unlink(FOLDER);
}

/** Opens the system's share sheet. Closing it unused is no failure. */
export async function shareFile({
  name,
  mime,
  bytes,
}: FileToShare): Promise<void> {
  const path = `${FOLDER}/${name}`;
  await forgetSharedFile();
  await fs.mkdir(FOLDER);
  await fs.writeFile(path, '', 'base64');
  for (let start = 0; start < bytes.byteLength; start += BYTES_PER_WRITE) {
    const part = new Uint8Array(bytes).subarray(start, start + BYTES_PER_WRITE);
    await fs.appendFile(path, fromByteArray(part), 'base64');
  }
  await Share.open({
    url: encodeURI(`file://${path}`),
    type: mime,
    failOnCancel: false,
  });
}
