import { milliseconds } from 'date-fns';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { persistedIn } from './storage';

/** Replies take this long to arrive, so a smaller difference is no news. */
const SAME_OFFSET_MS = milliseconds({ seconds: 5 });
const REFRESH_MS = milliseconds({ minutes: 10 });
const FAR_BEHIND_MS = milliseconds({ weeks: 1 });

/** Both clocks at the moment of a reply. */
interface Reading {
  serverAt: number;
  phoneAt: number;
}

export const useServerClock = create<Reading>()(
  persist(() => ({ serverAt: 0, phoneAt: 0 }), {
    name: 'serverClock',
    storage: persistedIn<Reading>(),
  }),
);

/** The server's time now, from its last reply and the time that the phone has counted since. */
export function serverNow(
  { serverAt, phoneAt } = useServerClock.getState(),
): Date {
  const now = Date.now();
  const offset = serverAt - phoneAt;
  // The phone's clock was set since the reading: back, or forward from far behind.
  const wasSet = now < phoneAt || (offset > FAR_BEHIND_MS && now >= serverAt);
  return new Date(wasSet ? Math.max(now, serverAt) : now + offset);
}

export function noteServerTime(serverAt: number): void {
  const phoneAt = Date.now();
  const last = useServerClock.getState();
  const drift = Math.abs(serverAt - phoneAt - (last.serverAt - last.phoneAt));
  if (drift > SAME_OFFSET_MS || phoneAt - last.phoneAt > REFRESH_MS)
    useServerClock.setState({ serverAt, phoneAt });
}
