import { isDeepStrictEqual } from 'node:util';
import { formatCoordinates, jobFields } from '@pestwatch/contract';
import type { ChangedValue, JobChange } from '@pestwatch/contract';
import { differenceInMinutes } from 'date-fns';
import type { Tx } from '../db/database';
import type { JobRow } from '../db/schema/jobs';

/** A pause this long ends a sitting. */
const SITTING_MINUTES = 15;
const MOST_CHANGES_PER_ENTRY = 60;

const PLAIN_FIELDS = jobFields
  .omit({ lat: true, lng: true, details: true, treatmentRecord: true })
  .keyof().options;

function valuesOf(job: JobRow): Map<string, ChangedValue> {
  const { lat, lng, status } = job;
  const values: [string, ChangedValue][] = [
    ['status', status],
    ...PLAIN_FIELDS.map((key): [string, ChangedValue] => [key, job[key]]),
    [
      'pin',
      lat === null || lng === null ? null : formatCoordinates({ lat, lng }),
    ],
    ...(['details', 'treatmentRecord'] as const).flatMap(record =>
      Object.entries(job[record]).map(([id, value]): [string, ChangedValue] => [
        `${record}.${id}`,
        value,
      ]),
    ),
  ];
  return new Map(values.filter(([, value]) => String(value ?? '') !== ''));
}

const isRealChange = ({ from, to }: JobChange): boolean =>
  !isDeepStrictEqual(from, to);

export function changesBetween(before: JobRow, after: JobRow): JobChange[] {
  const [was, is] = [valuesOf(before), valuesOf(after)];
  return [...new Set([...is.keys(), ...was.keys()])]
    .map(field => ({
      field,
      from: was.get(field) ?? null,
      to: is.get(field) ?? null,
    }))
    .filter(isRealChange);
}

/** A field that changes again keeps the value that it had before the sitting. */
function combined(earlier: JobChange[], later: JobChange[]): JobChange[] {
  const changes = earlier.map(change => ({ ...change }));
  for (const change of later) {
    const same = changes.find(
      ({ field }) => field === change.field && field !== 'file',
    );
    if (same) same.to = change.to;
    else changes.push(change);
  }
  return changes.filter(isRealChange);
}

const movesJob = (changes: JobChange[]): boolean =>
  changes.some(({ field }) => field === 'status');

/** Adds to the job's last entry while its author's sitting lasts. The job must be locked. */
export async function recordHistory(
  tx: Tx,
  jobId: string,
  userId: string,
  now: Date,
  changes: JobChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const last = await tx
    .selectFrom('jobHistory')
    .selectAll()
    .where('jobId', '=', jobId)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  const sameSitting =
    last?.userId === userId &&
    differenceInMinutes(now, last.changedAt) < SITTING_MINUTES &&
    last.changes.length < MOST_CHANGES_PER_ENTRY &&
    !movesJob([...last.changes, ...changes]);

  const number = (last?.number ?? 0) + (sameSitting ? 0 : 1);
  const all = sameSitting ? combined(last.changes, changes) : changes;
  if (all.length === 0) {
    await tx
      .deleteFrom('jobHistory')
      .where(eb => eb.and({ jobId, number }))
      .execute();
    return;
  }
  const entry = { changedAt: now.toISOString(), changes: JSON.stringify(all) };
  await tx
    .insertInto('jobHistory')
    .values({ jobId, number, userId, ...entry })
    .onConflict(conflict =>
      conflict.columns(['jobId', 'number']).doUpdateSet(entry),
    )
    .execute();
}
