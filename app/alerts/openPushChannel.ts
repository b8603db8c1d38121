import type { Alert, AlertPage } from '@pestwatch/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { createLocalPushChannel } from './localPushChannel';
import type { PushChannel, Unsubscribe } from './pushChannel';
import { onNotificationOpen } from '../device/notifications';
import { deviceToken, readLedger, writeLedger } from './alertDelivery';
import { followPoll } from '../api/alerts';
import { api } from '../api/client';
import { openLiveSignals } from '../api/liveSignals';

/** Calls back when the app comes to the foreground or the connection returns. */
function onReturn(callback: () => void): Unsubscribe {
  const stops = [focusManager, onlineManager].map(manager =>
    manager.subscribe((back: boolean) => back && callback()),
  );
  return () => stops.forEach(stop => stop());
}

/** The local channel, tied to the session of this moment. */
export function openPushChannel(account: string, token: string): PushChannel {
  const client = api.pinned();
  const { url } = api.locate('/alerts/live');
  let lastAnswer: string | undefined;

  function onLiveSignal(wake: () => void): Unsubscribe {
    // When the session ends, the poll meets the 401 that leads back to sign-in.
    const live = openLiveSignals({
      url,
      token,
      onSignal: wake,
      onSessionEnded: wake,
    });
    const stop = onReturn(live.reconnect);
    return () => {
      stop();
      live.close();
    };
  }

  return createLocalPushChannel({
    deviceToken,
    async fetchUnread(query) {
      const page = await client.get<AlertPage<Alert>>('/alerts', {
        params: { ...query, unread: true },
      });
      // The answer also changes when an alert is withdrawn, or read on another device.
      if (!query.cursor) {
        const answer = JSON.stringify(page);
        if (answer !== lastAnswer) void followPoll(page);
        lastAnswer = answer;
      }
      return page;
    },
    readLedger: () => readLedger(account),
    writeLedger: ledger => writeLedger(account, ledger),
    wakers: [onReturn, onLiveSignal],
    onOpen: onNotificationOpen,
  });
}

export async function registerPushToken(channel: PushChannel): Promise<void> {
  const client = api.pinned();
  await client.put('/me/push-token', { token: await channel.register() });
}
