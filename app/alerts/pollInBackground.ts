import { CATALOGUE, pestName, type Me } from '@pestwatch/contract';
import { api } from '../api/client';
import { sentence } from '../locales';
import { accountKey, useSession } from '../store/session';
import { readLedger, writeLedger } from './alertDelivery';
import { pollAlerts } from './pollAlerts';
import { raiseBanners } from './raiseBanners';

/** Polls once and raises what is new, with no screen mounted. It rejects when offline or aborted, and loses nothing. */
export async function pollInBackground(signal?: AbortSignal): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return;
  const account = accountKey(session);
  const client = api.pinned();
  // The stored settings may be weeks old, and changed on another device since.
  const { user } = await client.get<Me>('/me', { signal });

  await pollAlerts(
    {
      fetchUnread: query =>
        client.get('/alerts', { params: { ...query, unread: true }, signal }),
      readLedger: () => readLedger(account),
      writeLedger: ledger => writeLedger(account, ledger),
    },
    alerts =>
      raiseBanners(alerts, user.notificationSettings, pest =>
        sentence(pestName(CATALOGUE, pest)),
      ),
  );
}
