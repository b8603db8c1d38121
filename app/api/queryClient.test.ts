import { dehydrate, QueryObserver } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { endSession, updateMe } from '../store/session';
import { storage } from '../store/storage';
import { signInAs } from '../testing/render';
import { queryClient } from './queryClient';
import {
  isPersisted,
  MOST_PERSISTED_CHARS,
  serializeBounded,
} from './queryPersistence';

function load(key: string, data: unknown, { persist = true, at = 1 } = {}) {
  const query = queryClient
    .getQueryCache()
    .build(queryClient, { queryKey: [key], meta: { persist } });
  query.setData(data, { updatedAt: at, manual: true });
  return query;
}

function persisted() {
  const clientState = dehydrate(queryClient, {
    shouldDehydrateQuery: isPersisted,
  });
  const saved: PersistedClient = JSON.parse(
    serializeBounded({ buster: '', timestamp: 0, clientState }),
  );
  return Object.fromEntries(
    saved.clientState.queries.map(({ queryKey, state }) => [
      queryKey[0],
      state.data,
    ]),
  );
}

beforeEach(() => {
  endSession();
  signInAs('inspector');
});

test('only queries that ask for it are persisted, also after a failed refresh', () => {
  load('recent', 'jobs').setState({
    status: 'error',
    error: new Error('offline'),
  });
  load('search', 'results', { persist: false });
  expect(persisted()).toEqual({ recent: 'jobs' });
});

test('a list is persisted without its later pages', () => {
  load('list', { pages: ['one', 'two'], pageParams: [null, 'next'] });
  expect(persisted()).toEqual({ list: { pages: ['one'], pageParams: [null] } });
});

test('what does not fit is left out, oldest first', () => {
  const large = 'x'.repeat(MOST_PERSISTED_CHARS * 0.4);
  ['oldest', 'older', 'newest'].forEach((key, index) =>
    load(key, large, { at: index + 1 }),
  );
  expect(Object.keys(persisted())).toEqual(['newest', 'older']);
});

test('unused queries are dropped by count, sparing the persisted ones', () => {
  load('recent', 'jobs');
  for (let view = 0; view < 300; view++)
    load(`map ${view}`, view, { persist: false, at: view + 2 });
  new QueryObserver(queryClient, {
    queryKey: ['map 299'],
    enabled: false,
  }).subscribe(() => undefined)();
  expect(queryClient.getQueryCache().getAll()).toHaveLength(200);
  expect(queryClient.getQueryData(['recent'])).toBe('jobs');
  expect(queryClient.getQueryData(['map 0'])).toBeUndefined();
});

test.each([
  ['signing out', () => endSession()],
  ['another account', () => signInAs('resident')],
  ['a deactivation', () => updateMe({ business: null })],
])('%s clears what was fetched, in memory and on disk', (_name, happen) => {
  load('recent', 'jobs');
  storage.set('queries', 'saved jobs');
  happen();
  expect(queryClient.getQueryData(['recent'])).toBeUndefined();
  expect(storage.getString('queries')).toBeUndefined();
});
