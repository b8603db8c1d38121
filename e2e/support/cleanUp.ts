import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { startServer } from './server';

export async function folderForTest(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'pestwatch-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }), 120_000);
  return folder;
}

export async function serverForTest(...args: Parameters<typeof startServer>) {
  const server = await startServer(...args);
  onTestFinished(() => server.stop());
  return server;
}
