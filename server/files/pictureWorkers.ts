import { fork } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { distPath } from '../paths';
import type { PictureOutcome, PictureTask } from './picture.worker';

// Pictures are decoded in other processes, because the decoders give their memory back only when their process ends,
// and one that crashes or runs out of memory then fails one upload, not the server.

/** Long enough for the photos of one job to share a worker. */
const IDLE_MS = 5000;
const PICTURE_TIMEOUT_MS = 60_000;

/** Each waiting worker, and the timer that ends it. */
const idle = new Map<ChildProcess, NodeJS.Timeout>();

function claim(worker: ChildProcess): void {
  clearTimeout(idle.get(worker));
  idle.delete(worker);
}

function end(worker: ChildProcess): void {
  claim(worker);
  worker.kill('SIGKILL');
}

function start(): ChildProcess {
  const worker = fork(distPath('picture.worker.js'), {
    execArgv: [],
    serialization: 'advanced',
    // The decoders print their complaints.
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  worker.on('exit', () => claim(worker)).on('error', () => end(worker));
  worker.unref();
  worker.channel?.unref();
  return worker;
}

function ask(worker: ChildProcess, task: PictureTask): Promise<PictureOutcome> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(end, PICTURE_TIMEOUT_MS, worker);
    const stopWaiting = (): void => {
      clearTimeout(timeout);
      worker.off('message', answered).off('exit', failed).off('error', failed);
    };
    function answered(outcome: PictureOutcome): void {
      stopWaiting();
      resolve(outcome);
    }
    function failed(): void {
      stopWaiting();
      reject(new Error('The picture worker ended without an answer.'));
    }
    worker.on('message', answered).on('exit', failed).on('error', failed);
    worker.send(task);
  });
}

/** Starts as many workers as there are calls under way, so the caller limits those. */
export async function redrawPicture(
  task: PictureTask,
): Promise<PictureOutcome> {
  const [worker = start()] = idle.keys();
  claim(worker);
  const outcome = await ask(worker, task);
  // The HEIC decoder keeps every image that it has opened.
  if (task.format === 'heic') end(worker);
  else idle.set(worker, setTimeout(end, IDLE_MS, worker).unref());
  return outcome;
}
