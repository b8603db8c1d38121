import { randomUUID } from 'node:crypto';
import { EMPTY_JOB } from '@pestwatch/contract';
import type { Job, JobFields, JobInput, Page } from '@pestwatch/contract';
import type { Client, Reply } from '../../testing/client';

export const HOME = { lat: -27.4712, lng: 153.0231 };

/** Complete enough to publish, and dated the test clock's own day. */
export const TERMITE_JOB: JobFields = {
  ...EMPTY_JOB,
  type: 'termite',
  species: 'not-identified',
  severity: 'high',
  jobDate: '2027-03-15',
  address: '12 Private Lane',
  ...HOME,
  notes: 'Mud leads under the laundry.',
  details: { colonyFound: true, damage: 'moderate', treatment: 'Baiting' },
};

export const AS_GENERAL = { type: 'general', details: {} };

/** The body of a reply that has to succeed. */
export async function accepted<Body>(
  call: Promise<Reply<Body>>,
): Promise<Body> {
  const reply = await call;
  if (reply.status >= 300)
    throw new Error(`${reply.status} ${JSON.stringify(reply.error)}`);
  return reply.body;
}

export function saveDraft(member: Client, fields: JobInput = {}): Promise<Job> {
  return accepted(
    member.put<Job>(`/jobs/${randomUUID()}`, { ...TERMITE_JOB, ...fields }),
  );
}

export async function publishNew(
  member: Client,
  fields: JobInput = {},
): Promise<Job> {
  const { id } = await saveDraft(member, fields);
  return accepted(member.post<Job>(`/jobs/${id}/publish`));
}

/** Follows the cursors to the end. The path must have a query string. */
export async function readAllPages<Item>(
  client: Client,
  path: string,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const page: Page<Item> = await accepted(
      client.get<Page<Item>>(`${path}&cursor=${cursor}`),
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}
