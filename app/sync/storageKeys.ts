import type { KeyValueStorage, QueueScope } from './ports';

/** Part of every key, so that a release never reads or overwrites a newer one's records. */
const FORMAT = 1;

type Account = Omit<QueueScope, 'businessId'>;

function accountPrefix({ serverUrl, userId }: Account): string {
  return `sync/v${FORMAT}/${encodeURIComponent(serverUrl)}/${userId}/`;
}

export function keyPrefix(scope: QueueScope): string {
  return `${accountPrefix(scope)}${scope.businessId}/`;
}

/** The businesses in which an account has stored something on this phone. */
export function storedBusinessIds(
  storage: KeyValueStorage,
  account: Account,
): string[] {
  const prefix = accountPrefix(account);
  const ids = storage
    .getAllKeys()
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length, key.indexOf('/', prefix.length)));
  return [...new Set(ids)];
}
