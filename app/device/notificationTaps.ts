import type { NotificationData } from './types';

type TapHandler = (data: NotificationData) => void;

const handlers = new Set<TapHandler>();
let waiting: NotificationData | undefined;

/** A tap that starts the app comes before any screen can take it, so it is kept. */
export function reportTap(data: NotificationData): void {
  if (handlers.size === 0) waiting = data;
  handlers.forEach(handler => handler(data));
}

export function onNotificationOpen(handler: TapHandler): () => void {
  handlers.add(handler);
  const kept = waiting;
  waiting = undefined;
  if (kept) handler(kept);
  return () => {
    handlers.delete(handler);
  };
}
