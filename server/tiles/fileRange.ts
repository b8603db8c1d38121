import { open } from 'node:fs/promises';

/** Up to `length` bytes from `position`; fewer at the end of the file. */
export async function readRange(
  path: string,
  position: number,
  length: number,
): Promise<ArrayBuffer> {
  const file = await open(path);
  try {
    const bytes = new Uint8Array(length);
    const { bytesRead } = await file.read(bytes, 0, length, position);
    return bytes.buffer.slice(0, bytesRead);
  } finally {
    await file.close();
  }
}
