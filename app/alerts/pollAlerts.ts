import type { Alert, AlertPage } from '@pestwatch/contract';
import {
  horizonOf,
  unhandled,
  withHandled,
  type DeliveryLedger,
} from './deliveryLedger';
import type { MessageHandler } from './pushChannel';

export interface UnreadQuery {
  since?: string;
  cursor?: string;
  limit?: number;
}

export interface PollParts {
  fetchUnread(query: UnreadQuery): Promise<AlertPage<Alert>>;
  /** Undefined until this account's first poll on this device. */
  readLedger(): DeliveryLedger | undefined;
  writeLedger(ledger: DeliveryLedger): void;
}

async function fetchSince(
  parts: PollParts,
  horizon: number | undefined,
): Promise<Alert[]> {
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
async function openLedger(parts: PollParts): Promise<void> {
  const { items } = await parts.fetchUnread({ limit: 1 });
  const recent =
    items.length === 0
      ? []
      : await fetchSince(parts, horizonOf(withHandled({}, items)));
  parts.writeLedger(withHandled({}, recent));
}

/** A background wake and the open app can poll at once. They take turns to deliver, so nothing is raised twice. */
let lastDelivery: Promise<unknown> = Promise.resolve();

/** Delivers the unread alerts that this device has not handled. If it rejects, the ledger is unchanged. */
export async function pollAlerts(
  parts: PollParts,
  deliver: MessageHandler,
): Promise<void> {
  const before = parts.readLedger();
  if (!before) return openLedger(parts);

  const alerts = await fetchSince(parts, horizonOf(before));
  const delivery = lastDelivery.then(async () => {
    const ledger = parts.readLedger() ?? before;
    const fresh = unhandled(ledger, alerts);
    if (fresh.length === 0) return;
    await deliver(fresh);
    parts.writeLedger(withHandled(ledger, fresh));
  });
  lastDelivery = delivery.catch(() => undefined);
  return delivery;
}
