import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { JobQueue } from '../sync/queue';
import { storedBusinessIds } from '../sync/storageKeys';
import { queueOf, useJobQueue } from './jobQueue';
import { useSession, type Session } from './session';
import { storage } from './storage';

function storedQueues({ serverUrl, me }: Session): JobQueue[] {
  const account = { serverUrl, userId: me.user.id };
  return storedBusinessIds(storage, account).map(businessId =>
    queueOf({ ...account, businessId }),
  );
}

function useJobCount(queues: JobQueue[]): number {
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = queues.map(queue => queue.subscribe(listener));
      return () => stops.forEach(stop => stop());
    },
    [queues],
  );
  return useSyncExternalStore(subscribe, () =>
    queues.reduce((count, queue) => count + queue.list().length, 0),
  );
}

/** How many jobs have work that this account can still send. */
export function useUnsentCount(): number {
  const queue = useJobQueue();
  return useJobCount(useMemo(() => [queue], [queue]));
}

/** Unsent work in businesses where this account is no longer an active member. */
export function useLockedWork(): { count: number; discard(): void } {
  const session = useSession(state => state.session);
  const active = useJobQueue();
  const locked = useMemo(
    () => (session ? storedQueues(session).filter(one => one !== active) : []),
    [session, active],
  );
  return {
    count: useJobCount(locked),
    discard: () => locked.forEach(queue => queue.discardAll()),
  };
}

/** For an account that has been deleted. */
export function forgetUnsentWork(session: Session): void {
  for (const queue of storedQueues(session)) queue.discardAll();
}
