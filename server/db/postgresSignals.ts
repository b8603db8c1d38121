import { randomUUID } from 'node:crypto';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import pg from 'pg';
import { z } from 'zod';
import type { Db } from './database';
import { CONNECT_TIMEOUT_MS, KEEP_ALIVE_MS } from './postgres';
import { localSignals } from './signals';
import type { Signals, Topic } from './signals';

const CHANNEL = 'pestwatch';
const RETRY_MS = 500;

// NOTIFY takes under 8,000 bytes, and a key is an id of at most 64 characters.
const KEYS_PER_NOTICE = 100;

const notice = z.object({
  origin: z.string(),
  topic: z.string(),
  keys: z.array(z.string()),
});

function readNotice(payload = ''): z.infer<typeof notice> | undefined {
  try {
    return notice.parse(JSON.parse(payload));
  } catch {
    return undefined;
  }
}

/** Signals through LISTEN and NOTIFY. The listening connection comes back by itself. */
export async function postgresSignals(
  connectionString: string,
  db: Db,
  log: FastifyBaseLogger,
): Promise<Signals> {
  const origin = randomUUID();
  const local = localSignals();
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function subscribe(): Promise<void> {
    const attempt = new pg.Client({
      connectionString,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    });
    client = attempt;
    attempt.on('error', () => void attempt.end());
    attempt.on('notification', ({ payload }) => {
      const heard = readNotice(payload);
      if (heard && heard.origin !== origin)
        local.send(heard.topic as Topic, heard.keys);
    });
    try {
      await attempt.connect();
      await attempt.query(`listen ${CHANNEL}`);
    } catch (error) {
      void attempt.end();
      throw error;
    }
    attempt.once('end', resubscribe);
  }

  function resubscribe(): void {
    if (closed) return;
    retry = setTimeout(
      () => subscribe().then(() => local.send('reconnected'), resubscribe),
      RETRY_MS,
    );
  }

  function notifyOthers(topic: Topic, keys: string[]): Promise<unknown> {
    const payloads = Array.from(
      { length: Math.ceil(keys.length / KEYS_PER_NOTICE) || 1 },
      (_, part) =>
        JSON.stringify({
          origin,
          topic,
          keys: keys.slice(
            part * KEYS_PER_NOTICE,
            (part + 1) * KEYS_PER_NOTICE,
          ),
        }),
    );
    return sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
      db,
    );
  }

  await subscribe();
  return {
    listen: local.listen,
    send(topic, keys = []) {
      local.send(topic, keys);
      notifyOthers(topic, keys).catch((err: unknown) =>
        log.warn({ err }, 'Other processes were not signalled'),
      );
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await Promise.all([local.close(), client.end()]);
    },
  };
}
