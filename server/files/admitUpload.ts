import { statfs } from 'node:fs/promises';
import type { FastifyRequest } from 'fastify';
import { Refusal, overBudget } from '../http/refusal';
import type { Services } from '../services';
import { mostBytesOf } from './receiveFile';
import { UPLOAD_BUDGET, requireUploadBudget } from './uploadBudget';

/** Uploads leave the database this much of the disk, or a quarter of a small one. */
const RESERVED_BYTES = 2 ** 30;
const RETRY_MS = 5000;

interface Upload {
  userId: string;
  bytes: number;
}

const underWay = new Set<Upload>();

async function requireRoom(dataDir: string): Promise<void> {
  const { bavail, blocks, bsize } = await statfs(dataDir);
  const reserved = Math.min(RESERVED_BYTES, (blocks * bsize) / 4);
  const coming = [...underWay].reduce((sum, { bytes }) => sum + bytes, 0);
  if (bavail * bsize - coming < reserved) throw new Refusal('storage_full');
}

/**
 * Runs `work` if the account and the disk can take the request's file, which is known before any of it is read.
 * The signal tells `work` that the caller hung up.
 */
export async function admitUpload<Result>(
  services: Services,
  request: FastifyRequest,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const { rateLimits, dataDir } = services.settings;
  const { userId } = request.caller;
  const own = [...underWay].filter(upload => upload.userId === userId);
  if (rateLimits && own.length >= UPLOAD_BUDGET.atOnce)
    throw overBudget(
      `An account can send ${UPLOAD_BUDGET.atOnce} files at once.`,
      RETRY_MS,
    );

  const upload = { userId, bytes: mostBytesOf(request) };
  const abandoned = new AbortController();
  // Nobody reads this refusal. Unlike a fault, it is not logged.
  const abandon = (): void => abandoned.abort(new Refusal('invalid'));
  const { socket } = request;
  underWay.add(upload);
  socket.once('close', abandon);
  try {
    await requireUploadBudget(services, userId);
    await requireRoom(dataDir);
    return await work(abandoned.signal);
  } finally {
    socket.off('close', abandon);
    underWay.delete(upload);
  }
}
