import { pollAlerts, type PollParts } from './pollAlerts';
import type {
  MessageHandler,
  OpenHandler,
  PushChannel,
  Unsubscribe,
} from './pushChannel';

export const POLL_INTERVAL_MS = 30_000;

export interface LocalPushParts extends PollParts {
  deviceToken(): string;
  /** Each says when to poll ahead of the timer. They carry no data, so delivery has one path. */
  wakers: ((wake: () => void) => Unsubscribe)[];
  onOpen(handler: OpenHandler): Unsubscribe;
}

/** The channel that needs no vendor: it polls the alert list for as long as someone listens. */
export function createLocalPushChannel(parts: LocalPushParts): PushChannel {
  function onMessage(handler: MessageHandler): Unsubscribe {
    let listening = true;
    let polling = false;
    let wanted = false;

    const deliver: MessageHandler = alerts =>
      listening ? handler(alerts) : Promise.reject(new Error('Unsubscribed'));

    // A wake during a poll causes another, because that poll may have read too early.
    async function wake(): Promise<void> {
      wanted = true;
      if (polling) return;
      polling = true;
      while (wanted && listening) {
        wanted = false;
        // A failed poll leaves the ledger as it was, so the next one delivers what it missed.
        await pollAlerts(parts, deliver).catch(() => undefined);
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
