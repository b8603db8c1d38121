import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../services';
import { networkOf } from './network';
import { overBudget } from './refusal';
import { turnsByKey } from './turns';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route reads the database while it sends its reply, so a slow reader keeps its turn. */
    worksWhileSending?: boolean;
  }
}

/** A week's offline work, 60 jobs with ten photos each, takes about 700 calls. */
export const CALL_BUDGET = { burst: 2000, perSecond: 10 } as const;

/** SQLite answers on the server's one thread, so everyone waits for the calls that run together. */
const CALLS_AT_ONCE = 2;

/** After a call, its turn stays taken for this many times as long. Two turns then use half of the server's time at most. */
const PAUSE_FACTOR = 3;
const LONGEST_PAUSE_MS = 200;
/** How long a turn waits for its caller's link. */
const SLOW_LINK_MS = 1000;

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

/** Calls that gave up their turn before their body had arrived. Each takes another once it has. */
const lateBodies = new WeakSet<FastifyRequest>();

/**
 * A call's turn lasts until its reply is sent, and an upload's until its file has arrived.
 * It ends early while it waits only for its caller, so that calls on a dead link never block the next one.
 */
function endOfTurn(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<unknown> {
  const { schema, config } = request.routeOptions;
  let watch: NodeJS.Timeout;
  return new Promise(resolve => {
    if (schema?.consumes) {
      request.raw.once('end', resolve).once('close', resolve);
      watch = setTimeout(resolve, SLOW_LINK_MS).unref();
      return;
    }
    reply.raw.once('close', resolve);
    watch = setInterval(() => {
      if (reply.raw.headersSent) {
        if (!config.worksWhileSending) resolve(undefined);
      } else if (request.raw.complete === false) {
        resolve(lateBodies.add(request));
      }
    }, SLOW_LINK_MS).unref();
  }).finally(() => clearInterval(watch));
}

const accountOf = ({ routeOptions, caller }: FastifyRequest): string | null =>
  routeOptions.config.access === 'anyone' ? null : caller.userId;

/** Keeps one caller from crowding out the rest. Add it after the hook that finds the caller. */
export function limitCalls(api: FastifyInstance, clock: Clock): void {
  const countCall = callCounter(clock);
  const inTurn = turnsByKey(CALLS_AT_ONCE);

  function takeTurn(
    request: FastifyRequest,
    reply: FastifyReply,
    proceed: () => void,
  ): void {
    const caller = accountOf(request) ?? networkOf(request.ip);
    const route = `${request.method} ${request.routeOptions.url}`;
    void inTurn(`${caller} ${route}`, async () => {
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
  }

  api.addHook('onRequest', (request, reply, proceed) => {
    const userId = accountOf(request);
    if (userId) countCall(userId);
    // A WebSocket stays open for hours.
    if (request.ws) proceed();
    else takeTurn(request, reply, proceed);
  });
  api.addHook('preValidation', (request, reply, proceed) =>
    lateBodies.delete(request) ? takeTurn(request, reply, proceed) : proceed(),
  );
}
