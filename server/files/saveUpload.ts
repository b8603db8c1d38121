import { randomUUID } from 'node:crypto';
import type { FileHandle } from 'node:fs/promises';
import type { FastifyRequest } from 'fastify';
import type { Tx } from '../db/database';
import { transact } from '../db/transaction';
import { fairShare } from '../http/turns';
import type { Services } from '../services';
import { admitUpload } from './admitUpload';
import { cleanFile } from './cleanFile';
import type { Accept, CleanFile } from './cleanFile';
import { erase, openScratchFile, thumbnailName, writeDurably } from './disk';
import { abandonNewFile, claimNewFile, listNewFile } from './looseFiles';
import { receiveFile } from './receiveFile';
import { countUpload, requireUploadBudget } from './uploadBudget';

export interface StoredFile {
  key: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

/**
 * An upload whose turn it is lies in memory, and syncing it holds one of libuv's four threads. The rest wait on disk.
 * There is one more slot than there are picture workers, so that two slow pictures hold up no PDF.
 */
const inTurn = fairShare(3);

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

/** If the record fails, the file goes too. */
async function commitFile<Result>(
  services: Services,
  key: string,
  record: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  try {
    return await transact(services.db, async tx => {
      await claimNewFile(tx, key);
      return record(tx);
    });
  } catch (error) {
    await abandonNewFile(services, key).catch((err: unknown) =>
      services.log.warn({ err }, 'An unused file is left for the next sweep'),
    );
    throw error;
  }
}

/**
 * Puts the request's file safely on disk, then runs `record` in a transaction.
 * `beforeWork` runs when the file's turn comes, after the account's earlier uploads. It can refuse, or give the result.
 */
export function saveUpload<Result>(
  services: Services,
  request: FastifyRequest,
  accept: Accept,
  record: (tx: Tx, file: StoredFile) => Promise<Result>,
  beforeWork?: () => Promise<Result | undefined>,
): Promise<Result> {
  const { userId } = request.caller;

  async function save(
    scratch: FileHandle,
    name: string,
    signal: AbortSignal,
  ): Promise<Result> {
    signal.throwIfAborted();
    const known = await beforeWork?.();
    if (known !== undefined) return known;
    await requireUploadBudget(services, userId);

    const sent = await readAll(scratch);
    const clean = await cleanFile(sent, accept, { accountId: userId, signal });
    const key = await store(services, clean);
    const sizeBytes = clean.bytes.length;
    return commitFile(services, key, async tx => {
      await countUpload(tx, services, userId, Math.max(sent.length, sizeBytes));
      return record(tx, { key, name, mime: clean.mime, sizeBytes });
    });
  }

  return admitUpload(services, request, async signal => {
    const scratch = await openScratchFile(services.settings.dataDir);
    try {
      const name = await receiveFile(request, scratch);
      return await inTurn(userId, () => save(scratch, name, signal));
    } finally {
      await scratch.close();
    }
  });
}
