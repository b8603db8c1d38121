import { fork } from 'node:child_process';
import type { ChildProcess, Serializable } from 'node:child_process';
import { fairShare } from '../http/turns';
import { distPath } from '../paths';

// Heavy work runs in other processes, because native decoders give their memory back only when their process ends,
// and one that crashes or runs out of memory then fails one call, not the server.

const WORKERS = 2;
/** Long enough for the photos of one job to share a worker. */
const IDLE_MS = 5000;
const TASK_TIMEOUT_MS = 60_000;

export interface TaskOptions {
  /** An account has one worker at a time, so the other is there for everyone else. */
  accountId: string;
  /** Drops the task, also once it has begun. */
  signal?: AbortSignal;
  /** Ends the worker afterwards, for a task that leaks memory. */
  endWorker?: boolean;
}

function start(name: string): ChildProcess {
  const worker = fork(distPath(`${name}.js`), {
    execArgv: [],
    serialization: 'advanced',
    // The decoders print their complaints.
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  worker.on('error', () => worker.kill('SIGKILL')).unref();
  worker.channel?.unref();
  return worker;
}

function ask<Result>(
  worker: ChildProcess,
  task: Serializable,
  signal?: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(failed, TASK_TIMEOUT_MS);
    function stopWaiting(): void {
      clearTimeout(timeout);
      signal?.removeEventListener('abort', failed);
      worker.off('message', answered).off('exit', failed).off('error', failed);
    }
    function answered(result: Result): void {
      stopWaiting();
      resolve(result);
    }
    function failed(): void {
      stopWaiting();
      worker.kill('SIGKILL');
      reject(
        signal?.reason ?? new Error('The worker ended without an answer.'),
      );
    }
    signal?.addEventListener('abort', failed);
    worker.on('message', answered).on('exit', failed).on('error', failed);
    worker.send(task);
  });
}

/** Gives the function that runs a task in `name`, a `*.worker.ts` file that calls `serveTasks`. */
export function workerPool<Task extends Serializable, Result>(
  name: string,
): (task: Task, options: TaskOptions) => Promise<Result> {
  const inTurn = fairShare(WORKERS);
  /** Each waiting worker, and the timer that ends it. */
  const idle = new Map<ChildProcess, NodeJS.Timeout>();

  function take(worker: ChildProcess): void {
    clearTimeout(idle.get(worker));
    idle.delete(worker);
  }

  function end(worker: ChildProcess): void {
    take(worker);
    worker.kill('SIGKILL');
  }

  return (task, { accountId, signal, endWorker }) =>
    inTurn(accountId, async () => {
      signal?.throwIfAborted();
      const [waiting] = idle.keys();
      const worker: ChildProcess =
        waiting ?? start(name).on('exit', () => take(worker));
      take(worker);
      const result = await ask<Result>(worker, task, signal);
      if (endWorker) end(worker);
      else idle.set(worker, setTimeout(end, IDLE_MS, worker).unref());
      return result;
    });
}

/** The worker's side. If `work` throws, the worker ends and the task fails. */
export function serveTasks<Task, Result>(
  work: (task: Task) => Promise<Result>,
): void {
  process.on('message', async (task: Task) => process.send?.(await work(task)));
  // Ctrl-C and a service manager signal the server's children too, while it still has calls to finish.
  // A worker ends when the server kills it, or exits.
  const ignore = (): void => {};
  process.on('SIGINT', ignore).on('SIGTERM', ignore);
}
