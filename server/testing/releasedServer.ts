import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { PASSWORD } from './people';
import type { Person } from './people';
import records from './released/records.json';
import { testServer } from './testServer';
import type { TestServerOptions } from './createTestServer';

// Release 0.1.0 wrote everything in released/ through its own routes and commands. Never change it.
const inFixture = (name: string) =>
  fileURLToPath(new URL(`released/${name}`, import.meta.url));

export const RELEASED_BACKUP = inFixture('backup');

/** The ids, tokens and codes in that backup. */
export const RELEASED = records;

export type ReleasedPerson = keyof typeof records.people;

export interface Answer {
  who: ReleasedPerson;
  path: string;
  status: number;
  body: unknown;
}

/** What the release answered at `RELEASED.now`. A file's body is its `checksum`. */
export const RELEASED_ANSWERS = readFileSync(inFixture('answers.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map(line => JSON.parse(line) as Answer);

export const checksum = (bytes: Uint8Array) =>
  createHash('sha256').update(bytes).digest('hex');

/** Today's server, just upgraded from that release's data, on the engine under test. Its people are still signed in. */
export async function releasedServer(options?: TestServerOptions) {
  const server = await testServer({
    now: records.now,
    dataFrom: RELEASED_BACKUP,
    ...options,
  });
  const people = Object.fromEntries(
    Object.entries(records.people).map(([key, person]) => [
      key,
      { ...server.as(person), ...person, password: PASSWORD },
    ]),
  ) as Record<ReleasedPerson, Person>;
  return { server, ...people };
}
