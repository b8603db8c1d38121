import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { removeStaged } from '../device/stagedFiles';
import type { LocalJob } from '../sync/localJob';
import type { QueuePorts, QueueScope } from '../sync/ports';
import { JobQueue } from '../sync/queue';
import { keyPrefix } from '../sync/storageKeys';
import { useSession, type Session } from './session';
import { storage } from './storage';

const ports: QueuePorts = {
  storage,
  files: { remove: removeStaged },
  clock: {
    now: () => Date.now(),
    after(ms, call) {
      const timer = setTimeout(call, ms);
      return () => clearTimeout(timer);
    },
  },
};

const queues = new Map<string, JobQueue>();

export function queueOf(scope: QueueScope): JobQueue {
  const key = keyPrefix(scope);
  const queue = queues.get(key) ?? new JobQueue(scope, ports);
  queues.set(key, queue);
  return queue;
}

/** The queue of the signed-in member. For anyone else it is an empty one that is never sent. */
export function sessionQueue(
  session: Session | null = useSession.getState().session,
): JobQueue {
  return queueOf({
    serverUrl: session?.serverUrl ?? '',
    userId: session?.me.user.id ?? '',
    businessId: session?.me.business?.id ?? '',
  });
}

export function useJobQueue(): JobQueue {
  return useSession(({ session }) => sessionQueue(session));
}

/** Reads part of a job's local record, and renders again only when that part changes, shallowly. */
export function useLocalJob<Selected>(
  jobId: string,
  select: (job: LocalJob | undefined) => Selected,
): Selected {
  const queue = useJobQueue();
  const stable = useShallow(select);
  return useSyncExternalStore(queue.subscribe, () => stable(queue.get(jobId)));
}
