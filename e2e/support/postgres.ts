import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import pg from 'pg';

function fromScript(name: 'TEST_DATABASE_URL' | 'TEST_PG_CTL'): string {
  const value = process.env[name];
  if (!value)
    throw new Error(
      `${name} is not set. Run this through scripts/withPostgres.sh.`,
    );
  return value;
}

export const adminUrl = () => fromScript('TEST_DATABASE_URL');

export async function runSql<Row extends pg.QueryResultRow>(
  url: string,
  text: string,
): Promise<Row[]> {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query<Row>(text).finally(() => client.end())).rows;
}

/** The URL of a new, empty database on the throwaway PostgreSQL. */
async function newDatabase(): Promise<string> {
  const name = `pestwatch_${randomUUID().slice(0, 8)}`;
  await runSql(adminUrl(), `create database ${name}`);
  return Object.assign(new URL(adminUrl()), { pathname: `/${name}` }).href;
}

export const pgCtl = (...args: string[]) =>
  promisify(execFile)(fromScript('TEST_PG_CTL'), args);

export const ENGINES = ['SQLite', 'PostgreSQL'] as const;
export type Engine = (typeof ENGINES)[number];

/** The settings that put a server on an empty database of that engine. */
export async function engineSettings(
  engine: Engine,
): Promise<Record<string, string>> {
  return engine === 'PostgreSQL' ? { DATABASE_URL: await newDatabase() } : {};
}
