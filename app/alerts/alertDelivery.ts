import type { DeliveryLedger } from './deliveryLedger';
import { newUuid } from '../device/uuid';
import { storage } from '../store/storage';

const DEVICE_TOKEN_KEY = 'alerts.deviceToken';
const ledgerKey = (account: string): string => `alerts.ledger.v1.${account}`;

export function deviceToken(): string {
  const token = storage.getString(DEVICE_TOKEN_KEY) ?? `local:${newUuid()}`;
  storage.set(DEVICE_TOKEN_KEY, token);
  return token;
}

export function readLedger(account: string): DeliveryLedger | undefined {
  const stored = storage.getString(ledgerKey(account));
  return stored === undefined ? undefined : JSON.parse(stored);
}

export function writeLedger(account: string, ledger: DeliveryLedger): void {
  storage.set(ledgerKey(account), JSON.stringify(ledger));
}
