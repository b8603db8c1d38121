import { EventEmitter } from 'node:events';

/**
 * `usersAlerted` carries user ids and `sessionsEnded` session ids.
 * `reconnected` tells a process that it was cut off, and may have missed signals.
 */
export type Topic =
  'usersAlerted' | 'everyoneAlerted' | 'sessionsEnded' | 'reconnected';

/** Wakes listeners in every server process. A signal is a hint: it is neither stored nor retried. */
export interface Signals {
  send(topic: Topic, keys?: string[]): void;
  /** Returns the function that stops listening. */
  listen(topic: Topic, listener: (keys: string[]) => void): () => void;
  close(): Promise<void>;
}

/** Signals within one process, which is all there is on SQLite. */
export function localSignals(): Signals {
  const emitter = new EventEmitter();
  return {
    send: (topic, keys = []) => void emitter.emit(topic, keys),
    listen(topic, listener) {
      emitter.on(topic, listener);
      return () => void emitter.off(topic, listener);
    },
    close: async () => void emitter.removeAllListeners(),
  };
}
