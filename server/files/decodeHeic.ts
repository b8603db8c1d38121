import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { distPath } from '../paths';
import type { HeicOutcome, HeicTask } from './heic.worker';

/** Each picture gets a thread of its own, because the decoder's memory is given back only when its thread ends. */
export async function decodeHeic(task: HeicTask): Promise<HeicOutcome> {
  const worker = new Worker(distPath('heic.worker.js'), {
    workerData: task,
    // The decoder prints its complaints.
    stdout: true,
  });
  try {
    const [outcome] = await once(worker, 'message');
    return outcome as HeicOutcome;
  } finally {
    await worker.terminate();
  }
}
