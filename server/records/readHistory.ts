import { FORMER_MEMBER } from '@pestwatch/contract';
import type { HistoryEntry, Page, PageQuery } from '@pestwatch/contract';
import { z } from 'zod';
import type { Db } from '../db/database';
import type { JobRow } from '../db/schema/jobs';
import { readCursor, toPage } from '../http/paging';

const LAST_NUMBER = 2 ** 31 - 1;
const cursorKey = z.tuple([z.int().min(1).max(LAST_NUMBER)]);

/** Entry 0 is not stored, so that saving a new draft writes no history. */
async function startOf(db: Db, job: JobRow): Promise<Entry> {
  const author = await db
    .selectFrom('users')
    .select('name')
    .where('id', '=', job.inspectorId ?? '')
    .executeTakeFirst();
  return {
    number: 0,
    userId: job.inspectorId,
    name: author?.name ?? null,
    changedAt: job.createdAt,
    changes: [{ field: 'status', from: null, to: 'draft' }],
  };
}

type Entry = Omit<HistoryEntry, 'id' | 'userName'> & {
  number: number;
  name: string | null;
};

export async function readHistory(
  db: Db,
  job: JobRow,
  { limit, cursor }: PageQuery,
): Promise<Page<HistoryEntry>> {
  const [before] = readCursor(cursor, cursorKey) ?? [LAST_NUMBER];
  const entries: Entry[] = await db
    .selectFrom('jobHistory')
    .leftJoin('users', 'users.id', 'jobHistory.userId')
    .select(['number', 'changedAt', 'changes', 'users.id as userId', 'name'])
    .where('jobId', '=', job.id)
    .where('number', '<', before)
    .orderBy('number', 'desc')
    .limit(limit + 1)
    .execute();
  if (entries.length <= limit) entries.push(await startOf(db, job));

  const { items, nextCursor } = toPage(entries, limit, entry => [entry.number]);
  return {
    items: items.map(({ number, name, ...entry }) => ({
      ...entry,
      id: String(number),
      userName: name ?? FORMER_MEMBER,
    })),
    nextCursor,
  };
}
