import { createHash } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';
import type { Tx } from '../db/database';
import { overBudget } from '../http/refusal';
import type { Services } from '../services';

/** A week's offline work, 60 jobs with ten photos each, is about 400 MB. */
export const UPLOAD_BUDGET = { megabytesPerDay: 1000, atOnce: 20 } as const;

const BUDGET_KB = UPLOAD_BUDGET.megabytesPerDay * 1024;

// The day's kilobytes are the `tries` of a row in `throttles`, which every process shares. Its keys name nobody.
const keyOf = (userId: string): string =>
  createHash('sha256').update(`uploads ${userId}`).digest('hex');

export async function requireUploadBudget(
  { db, clock, settings }: Services,
  userId: string,
): Promise<void> {
  if (!settings.rateLimits) return;
  const now = clock();
  const spent = await db
    .selectFrom('throttles')
    .select('endsAt')
    .where('key', '=', keyOf(userId))
    .where('endsAt', '>', now.toISOString())
    .where('tries', '>=', BUDGET_KB)
    .executeTakeFirst();
  if (spent) {
    throw overBudget(
      `An account can upload ${UPLOAD_BUDGET.megabytesPerDay.toLocaleString('en')} MB a day.`,
      Date.parse(spent.endsAt) - now.getTime(),
    );
  }
}

/** An account's day starts with its first upload. */
export async function countUpload(
  tx: Tx,
  { clock, settings }: Services,
  userId: string,
  bytes: number,
): Promise<void> {
  if (!settings.rateLimits) return;
  const now = clock();
  const over = sql`throttles."endsAt" <= ${now.toISOString()}`;
  await tx
    .insertInto('throttles')
    .values({
      key: keyOf(userId),
      tries: Math.ceil(bytes / 1024),
      endsAt: addHours(now, 24).toISOString(),
    })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        tries: sql`excluded.tries + case when ${over} then 0 else throttles.tries end`,
        endsAt: sql`case when ${over} then excluded."endsAt" else throttles."endsAt" end`,
      }),
    )
    .execute();
}
