import { parentPort, workerData } from 'node:worker_threads';
import decode from 'heic-decode';

export interface HeicTask {
  bytes: Uint8Array;
  maxPixels: number;
}

export type HeicOutcome =
  | { width: number; height: number; rgba: ArrayBuffer }
  | 'tooManyPixels'
  | 'damaged';

const BOX_HEADER_BYTES = 8;

/** The library gives each image's size before decoding it, though its types leave that out. */
type SizedImage = Awaited<ReturnType<typeof decode.all>>[number] & {
  width: number;
  height: number;
};

/** The decoder paints the missing part of a cut-off file green, so the box that holds the picture is measured first. */
function isCutShort(bytes: Uint8Array): boolean {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  for (let at = 0; at < file.length;) {
    const stated = file.readUInt32BE(at);
    const size = stated === 1 ? Number(file.readBigUInt64BE(at + 8)) : stated;
    if (file.toString('latin1', at + 4, at + 8) === 'mdat')
      return at + size > file.length;
    at += Math.max(size, BOX_HEADER_BYTES);
  }
  return false;
}

async function decodeFirstImage({
  bytes,
  maxPixels,
}: HeicTask): Promise<HeicOutcome> {
  if (isCutShort(bytes)) return 'damaged';
  const [image] = (await decode.all({ buffer: bytes })) as [SizedImage];
  if (image.width * image.height > maxPixels) return 'tooManyPixels';
  const { width, height, data } = await image.decode();
  return { width, height, rgba: data.buffer as ArrayBuffer };
}

const outcome = await decodeFirstImage(workerData as HeicTask).catch(
  (): HeicOutcome => 'damaged',
);
parentPort?.postMessage(
  outcome,
  typeof outcome === 'string' ? [] : [outcome.rgba],
);
