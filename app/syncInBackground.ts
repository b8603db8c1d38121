import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { pollInBackground } from './alerts/pollInBackground';
import { drainQueue } from './api/jobConnection';
import { queryClient } from './api/queryClient';
import { persistOptions } from './api/queryPersistence';
import { accessKey, useSession } from './store/session';

const storedCache = () => ({
  queryClient,
  ...persistOptions(accessKey(useSession.getState())),
});

/** A sent draft leaves the queue, so the stored job lists must take it in to show it offline. */
async function sendDrafts(signal: AbortSignal): Promise<void> {
  if (queryClient.getQueryCache().getAll().length === 0)
    await persistQueryClientRestore(storedCache()).catch(() => undefined);
  try {
    await drainQueue(signal);
  } finally {
    // Not awaited: a save soon after another waits for a timer, which may be paused.
    void persistQueryClientSave(storedCache());
  }
}

/** One wake of a closed app: raises new alerts and sends waiting drafts. What fails is left for the next wake. */
export async function syncInBackground(signal: AbortSignal): Promise<void> {
  await Promise.allSettled([pollInBackground(signal), sendDrafts(signal)]);
}
