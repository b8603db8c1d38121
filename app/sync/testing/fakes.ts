import type { Clock, KeyValueStorage } from '../ports';

export function memoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: key => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: key => values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

export function fakeClock(start = 0): Clock & { advance(ms: number): void } {
  let now = start;
  const timers = new Set<{ at: number; call: () => void }>();
  return {
    now: () => now,
    after(ms, call) {
      const timer = { at: now + ms, call };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(ms) {
      now += ms;
      for (const timer of [...timers])
        if (timer.at <= now && timers.delete(timer)) timer.call();
    },
  };
}
