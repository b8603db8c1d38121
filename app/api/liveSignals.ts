import { LIVE_SESSION_ENDED } from '@pestwatch/contract';

const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 30_000;

export interface LiveSignalOptions {
  /** The HTTP address of `/alerts/live`. */
  url: string;
  token: string;
  onSignal(): void;
  onSessionEnded(): void;
}

export interface LiveSignals {
  /** Starts afresh. A socket that slept or changed network can look open and be dead. */
  reconnect(): void;
  close(): void;
}

/** Keeps a socket to the server open, until it is closed or the session ends. */
export function openLiveSignals(options: LiveSignalOptions): LiveSignals {
  let socket: WebSocket | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  let finished = false;

  function drop(): void {
    clearTimeout(retry);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function close(): void {
    finished = true;
    drop();
  }

  function reconnect(): void {
    if (finished) return;
    drop();
    const opened = new WebSocket(options.url.replace(/^http/i, 'ws'));
    socket = opened;
    opened.onopen = () => opened.send(JSON.stringify({ token: options.token }));
    opened.onmessage = () => {
      retryMs = FIRST_RETRY_MS;
      options.onSignal();
    };
    opened.onclose = event => {
      if (event.code === LIVE_SESSION_ENDED) {
        close();
        options.onSessionEnded();
        return;
      }
      // The jitter keeps every phone from returning at once after a restart.
      retry = setTimeout(reconnect, retryMs * (0.5 + Math.random() / 2));
      retryMs = Math.min(retryMs * 2, LAST_RETRY_MS);
    };
  }

  reconnect();
  return { reconnect, close };
}
