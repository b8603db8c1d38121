import { randomUUID } from 'node:crypto';
import type { JobFields, JobStatus } from '@pestwatch/contract';
import type { Db } from '../../db/database';
import type { JobRow } from '../../db/schema/jobs';
import { transact } from '../../db/transaction';
import { newDraft, suburbFor, toColumns, withKeys } from '../jobColumns';
import { rebuildSummaries } from './rebuildSummaries';

export interface SeedJob {
  businessId: string;
  inspectorId: string | null;
  fields: JobFields;
  /** Any but a draft counts as published when it was created. */
  status: JobStatus;
  createdAt: Date;
  id?: string;
  suburb?: string;
}

const ROWS_PER_STATEMENT = 250;
const ROWS_PER_TRANSACTION = 50_000;

function toRow(seed: SeedJob): JobRow {
  const { businessId, inspectorId, fields, status } = seed;
  const createdAt = seed.createdAt.toISOString();
  const id = seed.id ?? randomUUID();
  const suburb = seed.suburb ?? suburbFor(fields);
  const today = createdAt.slice(0, 10);
  return withKeys({
    ...newDraft(
      { id, businessId, inspectorId, suburb, createdAt, today },
      fields,
    ),
    status,
    publishedAt: status === 'draft' ? null : createdAt,
    ...(status === 'hidden' && { hiddenAt: createdAt, hiddenReason: 'Sample' }),
  });
}

function insertRows(db: Db, rows: JobRow[]): Promise<void> {
  return transact(db, async tx => {
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
      const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
      await tx.insertInto('jobs').values(batch.map(toColumns)).execute();
    }
  });
}

/** Adds jobs in bulk, with no checks and no alerts, and brings the map's counts and the stats in line. */
export async function fillJobs(
  db: Db,
  jobs: Iterable<SeedJob>,
  onProgress?: (count: number) => void,
): Promise<void> {
  const rows: JobRow[] = [];
  let count = 0;
  for (const seed of jobs) {
    rows.push(toRow(seed));
    if (++count % ROWS_PER_TRANSACTION > 0) continue;
    await insertRows(db, rows.splice(0));
    onProgress?.(count);
  }
  await insertRows(db, rows);
  await transact(db, rebuildSummaries);
  onProgress?.(count);
}
