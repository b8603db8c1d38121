import { randomUUID } from 'node:crypto';
import type { FileHandle } from 'node:fs/promises';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import type { Tx } from '../db/database';
import { transact } from '../db/transaction';
import type { Services } from '../services';
import { cleanFile } from './cleanFile';
import type { Accept, CleanFile } from './cleanFile';
import { erase, openScratchFile, thumbnailName, writeDurably } from './disk';
import { abandonNewFile, claimNewFile, listNewFile } from './looseFiles';
import { receiveFile } from './receiveFile';

export interface StoredFile {
  key: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

/**
 * Decoding takes a core and much memory, and syncing holds one of libuv's four threads.
 * Uploads that wait their turn wait on disk, not in memory.
 */
const inTurn = pLimit(2);

/** `readFile` would start at the end, where the writing stopped. */
async function readAll(file: FileHandle): Promise<Buffer> {
  const { size } = await file.stat();
  const { buffer, bytesRead } = await file.read(Buffer.alloc(size), 0, size, 0);
  if (bytesRead < size) throw new Error('The upload was not read back whole.');
  return buffer;
}

async function store(
  { db, clock, settings: { dataDir } }: Services,
  { bytes, thumbnail }: CleanFile,
): Promise<string> {
  const key = randomUUID();
  await listNewFile(db, key, clock());
  try {
    await writeDurably(dataDir, key, bytes);
    if (thumbnail) await writeDurably(dataDir, thumbnailName(key), thumbnail);
  } catch (error) {
    await erase(dataDir, key);
    throw error;
  }
  return key;
}

async function receiveAndStore(
  services: Services,
  request: FastifyRequest,
  accept: Accept,
): Promise<StoredFile> {
  const scratch = await openScratchFile(services.settings.dataDir);
  try {
    const name = await receiveFile(request, scratch);
    return await inTurn(async () => {
      const clean = await cleanFile(await readAll(scratch), accept);
      const key = await store(services, clean);
      return { key, name, mime: clean.mime, sizeBytes: clean.bytes.length };
    });
  } finally {
    await scratch.close();
  }
}

/** Puts the request's file safely on disk, then runs `record` in a transaction. If that fails, the file goes too. */
export async function saveUpload<Result>(
  services: Services,
  request: FastifyRequest,
  accept: Accept,
  record: (tx: Tx, file: StoredFile) => Promise<Result>,
): Promise<Result> {
  const file = await receiveAndStore(services, request, accept);
  try {
    return await transact(services.db, async tx => {
      await claimNewFile(tx, file.key);
      return record(tx, file);
    });
  } catch (error) {
    await abandonNewFile(services, file.key).catch((err: unknown) =>
      services.log.warn({ err }, 'An unused file is left for the next sweep'),
    );
    throw error;
  }
}
