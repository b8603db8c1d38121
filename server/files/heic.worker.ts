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

/** The library gives each image's size before decoding it, though its types leave that out. */
type SizedImage = Awaited<ReturnType<typeof decode.all>>[number] & {
  width: number;
  height: number;
};

async function decodeFirstImage({
  bytes,
  maxPixels,
}: HeicTask): Promise<HeicOutcome> {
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
