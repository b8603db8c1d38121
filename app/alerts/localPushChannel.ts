import type { Alert, AlertPage } from '@pestwatch/contract';
import {
  horizonOf,
  unhandled,
  withHandled,
  type DeliveryLedger,
} from './deliveryLedger';
import type {
  MessageHandler,
  OpenHandler,
  PushChannel,
  Unsubscribe,
} from './pushChannel';

export const POLL_INTERVAL_MS = 30_000;

export interface UnreadQuery {
  since?: string;
  cursor?: string;
  limit?: number;
}

export interface LocalPushParts {
  deviceToken(): string;
  fetchUnread(query: UnreadQuery): Promise<AlertPage>;
  /** Undefined until this account's first poll on this device. */
  readLedger(): DeliveryLedger | undefined;
  writeLedger(ledger: DeliveryLedger): void;
  /** Each says when to poll ahead of the timer. They carry no data, so delivery has one path. */
  wakers: ((wake: () => void) => Unsubscribe)[];
  onOpen(handler: OpenHandler): Unsubscribe;
}

/** The channel that needs no vendor: it polls the alert list for as long as someone listens. */
export function createLocalPushChannel(parts: LocalPushParts): PushChannel {
  async function fetchSince(horizon: number | undefined): Promise<Alert[]> {
    const since =
      horizon === undefined ? undefined : new Date(horizon).toISOString();
    const alerts: Alert[] = [];
    let cursor: string | undefined;
    do {
      const page = await parts.fetchUnread({ since, cursor });
      alerts.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return alerts;
  }

  /** What was there before the first sign-in counts as handled. */
  async function openLedger(): Promise<void> {
    const { items } = await parts.fetchUnread({ limit: 1 });
    const recent =
      items.length === 0
        ? []
        : await fetchSince(horizonOf(withHandled({}, items)));
    parts.writeLedger(withHandled({}, recent));
  }

  async function poll(deliver: MessageHandler): Promise<void> {
    const before = parts.readLedger();
    if (!before) return openLedger();

    const alerts = await fetchSince(horizonOf(before));
    // Read again, since another tab of a browser may have delivered meanwhile.
    const ledger = parts.readLedger() ?? before;
    const fresh = unhandled(ledger, alerts);
    if (fresh.length === 0) return;
    await deliver(fresh);
    parts.writeLedger(withHandled(ledger, fresh));
  }

  function onMessage(handler: MessageHandler): Unsubscribe {
    let listening = true;
    let polling = false;
    let wanted = false;

    const deliver: MessageHandler = alerts =>
      listening ? handler(alerts) : Promise.reject(new Error('Unsubscribed'));

    // A wake during a poll earns one more, because that poll may have read too early.
    async function wake(): Promise<void> {
      wanted = true;
      if (polling) return;
      polling = true;
      while (wanted && listening) {
        wanted = false;
        // A failed poll leaves the ledger as it was, so the next one makes it good.
        await poll(deliver).catch(() => undefined);
      }
      polling = false;
    }

    const timer = setInterval(wake, POLL_INTERVAL_MS);
    const stops = parts.wakers.map(watch => watch(wake));
    void wake();

    return () => {
      listening = false;
      clearInterval(timer);
      stops.forEach(stop => stop());
    };
  }

  return {
    register: async () => parts.deviceToken(),
    onMessage,
    onOpen: parts.onOpen,
  };
}
