import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../services';
import { networkOf } from './network';
import { overBudget } from './refusal';
import { turnsByKey } from './turns';

/** A week's offline work, 60 jobs with ten photos each, takes about 700 calls. */
export const CALL_BUDGET = { burst: 2000, perSecond: 10 } as const;

/** SQLite answers on the server's one thread, so everyone waits for the calls that run together. */
const CALLS_AT_ONCE = 2;

/** After a call, its turn stays taken for this many times as long. Two turns then use half of the server's time at most. */
const PAUSE_FACTOR = 3;
const LONGEST_PAUSE_MS = 200;
const LONGEST_UPLOAD_TURN_MS = 1000;

const CALL_MS = 1000 / CALL_BUDGET.perSecond;
const REMEMBERED_ACCOUNTS = 100_000;

/** A token bucket for each account, kept in this process: counting in the database would make every read a write. */
function callCounter(clock: Clock): (userId: string) => void {
  const fullAgainAt = new LRUCache<string, number>({
    max: REMEMBERED_ACCOUNTS,
  });
  return userId => {
    const now = clock().getTime();
    const fullAt = Math.max(now, fullAgainAt.get(userId) ?? now) + CALL_MS;
    const overMs = fullAt - now - CALL_BUDGET.burst * CALL_MS;
    if (overMs > 0)
      throw overBudget('This account has made too many calls.', overMs);
    fullAgainAt.set(userId, fullAt);
  };
}

/**
 * A call's turn lasts until its reply is sent. An upload's lasts only while its file arrives, and not for long,
 * so that uploads on a dead link never block the next one.
 */
function endOfTurn(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<unknown> {
  return new Promise(resolve => {
    if (!request.routeOptions.schema?.consumes)
      return void reply.raw.once('close', resolve);
    request.raw.once('end', resolve).once('close', resolve);
    setTimeout(resolve, LONGEST_UPLOAD_TURN_MS).unref();
  });
}

/** Keeps one caller from crowding out the rest. Add it after the hook that finds the caller. */
export function limitCalls(api: FastifyInstance, clock: Clock): void {
  const countCall = callCounter(clock);
  const inTurn = turnsByKey(CALLS_AT_ONCE);

  api.addHook('onRequest', (request, reply, proceed) => {
    const { url, config } = request.routeOptions;
    const userId = config.access === 'anyone' ? null : request.caller.userId;
    if (userId) countCall(userId);
    // A WebSocket stays open for hours.
    if (request.ws) return proceed();

    const caller = userId ?? networkOf(request.ip);
    void inTurn(`${caller} ${request.method} ${url}`, async () => {
      // The caller hung up while waiting.
      if (request.socket.destroyed) return;
      const done = endOfTurn(request, reply);
      const began = performance.now();
      proceed();
      await done;
      await sleep(
        Math.min((performance.now() - began) * PAUSE_FACTOR, LONGEST_PAUSE_MS),
      );
      // Timers that are due run back to back. This lets other connections be read between them.
      await setImmediate();
    });
  });
}
