import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export interface Scratch {
  dataDir: string;
  /** Set when the tests run on PostgreSQL. */
  databaseUrl?: string;
  remove(): Promise<void>;
}

async function administer(url: string, ...statements: string[]): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    for (const statement of statements) await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty data folder and, under TEST_DATABASE_URL, an empty database. */
export async function createScratch(): Promise<Scratch> {
  const dataDir = await mkdtemp(join(tmpdir(), 'pestwatch-'));
  const removeFolder = () =>
    rm(dataDir, { recursive: true, force: true, maxRetries: 3 });
  const adminUrl = process.env.TEST_DATABASE_URL;
  if (!adminUrl) return { dataDir, remove: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(
    adminUrl,
    `create database ${name}`,
    `alter database ${name} set synchronous_commit = off`,
  );
  return {
    dataDir,
    databaseUrl: Object.assign(new URL(adminUrl), { pathname: name }).href,
    async remove() {
      await removeFolder();
      await administer(adminUrl, `drop database ${name} with (force)`);
    },
  };
}
