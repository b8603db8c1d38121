import { EMPTY_JOB, type Job, type Page } from '@pestwatch/contract';
import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

const whole = (job: Job): Job => ({ ...EMPTY_JOB, ...job });

/** A job that an earlier release cached lacks the fields added since. They start empty. */
export function upgradeCachedJobs(client: PersistedClient): PersistedClient {
  for (const { queryKey, state } of client.clientState.queries) {
    const [area, kind] = queryKey;
    if (area !== 'jobs') continue;
    if (kind === 'detail') state.data = whole(state.data as Job);
    if (kind === 'list')
      for (const page of (state.data as InfiniteData<Page<Job>>).pages)
        page.items = page.items.map(whole);
  }
  return client;
}
