import { setTimeout as sleep } from 'node:timers/promises';
import type { WebSocket } from '@fastify/websocket';
import { LIVE_SESSION_ENDED } from '@pestwatch/contract';
import { z } from 'zod';
import { SESSION_IDLE_MS, authenticate } from '../users/sessions';
import type { Services } from '../services';

export const GREETING_TIMEOUT_MS = 10_000;
/** Shorter than the minute after which most proxies drop a silent connection. */
export const HEARTBEAT_MS = 30_000;

/** In each process. Far more than one person's devices and tabs; past it, an app still polls. */
export const SOCKETS_PER_ACCOUNT = 20;

/** Every app that is signalled polls at once, so news goes out at 500 people a second. */
const WAVE = { users: 10, everyMs: 20 };
const SESSIONS_PER_QUERY = 500;
const POLICY_VIOLATION = 1008;
const TRY_AGAIN_LATER = 1013;

/** All that is ever sent. The app fetches the alerts itself. */
const SIGNAL = JSON.stringify({ type: 'alerts' });

const greeting = z.object({ token: z.string() });

function tokenIn(message: string): string | undefined {
  try {
    return greeting.parse(JSON.parse(message)).token;
  } catch {
    return undefined;
  }
}

class SocketsByKey extends Map<string, Set<WebSocket>> {
  keep(key: string, socket: WebSocket): void {
    const sockets = this.get(key) ?? new Set();
    this.set(key, sockets.add(socket));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.delete(key);
    });
  }

  each(keys: Iterable<string>, act: (socket: WebSocket) => void): void {
    for (const key of keys) this.get(key)?.forEach(act);
  }
}

/** Signals are all alike, so none is sent while one is still buffered. */
function signal(socket: WebSocket): void {
  if (socket.bufferedAmount === 0) socket.send(SIGNAL);
}

const endSession = (socket: WebSocket): void =>
  socket.close(LIVE_SESSION_ENDED, 'The session has ended');

export interface LiveSockets {
  accept(socket: WebSocket): void;
  close(): void;
}

/** The sockets of this process, each told when its user has something new to fetch. */
export function liveSockets(services: Services): LiveSockets {
  const { db, clock, signals, log } = services;
  /** Every socket, and whether it has answered the last ping. */
  const answered = new Map<WebSocket, boolean>();
  const byUser = new SocketsByKey();
  const bySession = new SocketsByKey();

  async function admit(socket: WebSocket, message: string): Promise<void> {
    const token = tokenIn(message);
    if (token === undefined) {
      return socket.close(POLICY_VIOLATION, 'Send {token} first');
    }
    const caller = await authenticate(services, token);
    if (!caller || caller.mustConfirmEmail) return endSession(socket);
    if (socket.readyState !== socket.OPEN) return;

    if ((byUser.get(caller.userId)?.size ?? 0) >= SOCKETS_PER_ACCOUNT) {
      return socket.close(
        TRY_AGAIN_LATER,
        `An account can have ${SOCKETS_PER_ACCOUNT} live connections. Close one, or try again in a minute.`,
      );
    }

    byUser.keep(caller.userId, socket);
    bySession.keep(caller.sessionId, socket);
    // Covers whatever happened while the app was not connected.
    signal(socket);
  }

  function accept(socket: WebSocket): void {
    const timeout = setTimeout(() => socket.terminate(), GREETING_TIMEOUT_MS);
    answered.set(socket, true);
    socket.on('pong', () => answered.set(socket, true));
    socket.once('close', () => {
      clearTimeout(timeout);
      answered.delete(socket);
    });
    socket.once('message', message => {
      clearTimeout(timeout);
      admit(socket, String(message)).catch(() =>
        socket.close(TRY_AGAIN_LATER, 'Try again later'),
      );
    });
  }

  /** Finds the sessions that ended with no signal: by expiry, from the command line, or while this process was disconnected. */
  async function recheckSessions(): Promise<void> {
    const held = [...bySession.keys()];
    const oldest = new Date(clock().getTime() - SESSION_IDLE_MS).toISOString();
    for (let start = 0; start < held.length; start += SESSIONS_PER_QUERY) {
      const ended = new Set(held.slice(start, start + SESSIONS_PER_QUERY));
      const running = await db
        .selectFrom('sessions')
        .select('id')
        .where('id', 'in', [...ended])
        .where('lastUsedAt', '>', oldest)
        .execute();
      for (const { id } of running) ended.delete(id);
      bySession.each(ended, endSession);
    }
  }

  const recheck = (): void =>
    void recheckSessions().catch((err: unknown) =>
      log.warn({ err }, 'Live sessions were not checked'),
    );

  async function signalEveryone(): Promise<void> {
    const userIds = [...byUser.keys()];
    while (userIds.length > 0) {
      byUser.each(userIds.splice(0, WAVE.users), signal);
      await sleep(WAVE.everyMs, undefined, { ref: false });
    }
  }

  const heartbeat = setInterval(() => {
    for (const [socket, isAlive] of answered) {
      answered.set(socket, false);
      if (isAlive) socket.ping();
      else socket.terminate();
    }
    recheck();
  }, HEARTBEAT_MS).unref();

  const stops = [
    signals.listen('usersAlerted', userIds => byUser.each(userIds, signal)),
    signals.listen('everyoneAlerted', signalEveryone),
    signals.listen('sessionsEnded', ids => bySession.each(ids, endSession)),
    signals.listen('reconnected', signalEveryone),
    signals.listen('reconnected', recheck),
  ];

  function close(): void {
    clearInterval(heartbeat);
    stops.forEach(stop => stop());
    // A polite close would wait for phones that have gone out of reach.
    for (const socket of answered.keys()) socket.terminate();
  }

  return { accept, close };
}
