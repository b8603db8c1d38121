import { once } from 'node:events';
import { createServer } from 'node:net';
import type { AddressInfo } from 'node:net';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from './database';
import { isOutage } from './faults';
import { transact } from './transaction';

const AUTHENTICATED_AND_READY = Buffer.from('R\0\0\0\x08\0\0\0\0Z\0\0\0\x05I');

test('a PostgreSQL that stops answering is an outage, and its connection is not used again', async () => {
  const closings: Promise<unknown>[] = [];
  const silent = createServer(socket => {
    closings.push(once(socket, 'close'));
    socket.once('data', () => socket.write(AUTHENTICATED_AND_READY));
  }).listen(0, '127.0.0.1');
  await once(silent, 'listening');
  const { port } = silent.address() as AddressInfo;
  const { db } = openDatabase(
    { databaseUrl: `postgres://user@127.0.0.1:${port}/silent`, dataDir: '' },
    { queryTimeoutMs: 50 },
  );
  onTestFinished(async () => {
    await db.destroy();
    silent.close();
  });

  await expect(sql`select 1`.execute(db)).rejects.toSatisfy(isOutage);
  await expect(transact(db, async () => {})).rejects.toSatisfy(isOutage);
  expect(await Promise.all(closings)).toHaveLength(2);
});
