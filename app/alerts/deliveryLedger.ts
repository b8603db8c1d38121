import type { Alert } from '@pestwatch/contract';

/**
 * An alert is dated before its transaction commits, so an older one can appear after a newer one.
 * Each poll therefore looks this far behind the newest alert it knows.
 */
const OVERLAP_MS = 60 * 60_000;

/** The `createdAt`, in milliseconds, of each alert that was handled and is still inside the overlap. */
export type DeliveryLedger = Record<string, number>;

/** The oldest date still worth asking for. It comes from the server's dates, never the phone's clock. */
export function horizonOf(ledger: DeliveryLedger): number | undefined {
  const dates = Object.values(ledger);
  return dates.length === 0
    ? undefined
    : dates.reduce((a, b) => Math.max(a, b)) - OVERLAP_MS;
}

export function unhandled(ledger: DeliveryLedger, alerts: Alert[]): Alert[] {
  const horizon = horizonOf(ledger) ?? -Infinity;
  return alerts.filter(
    alert => !(alert.id in ledger) && Date.parse(alert.createdAt) >= horizon,
  );
}

export function withHandled(
  ledger: DeliveryLedger,
  alerts: Alert[],
): DeliveryLedger {
  const all = { ...ledger };
  for (const alert of alerts) all[alert.id] = Date.parse(alert.createdAt);
  const horizon = horizonOf(all) ?? -Infinity;
  return Object.fromEntries(
    Object.entries(all).filter(([, createdAt]) => createdAt >= horizon),
  );
}
