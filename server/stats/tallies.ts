import { NO_SPECIES } from '@pestwatch/contract';
import { sql } from 'kysely';
import type { Tx } from '../db/database';
import type { JobRow, JobTallyTable } from '../db/schema/jobs';
import { netChanges } from '../db/netChanges';

function talliesOf(job: JobRow, count: 1 | -1): JobTallyTable[] {
  if (job.status !== 'published' && job.status !== 'archived') return [];
  const species = job.nothingFound ? NO_SPECIES.nothingFound : job.species;
  const values: [JobTallyTable['facet'], string | null][] = [
    ['kind', `${job.type}/${species ?? ''}`],
    ['inspector', job.inspectorId ?? ''],
    ['severity', job.severity],
    ['suburb', job.suburb],
  ];
  const { businessId } = job;
  const month = job.listDate.slice(0, 7);
  return values.flatMap(([facet, value]) =>
    value === null ? [] : { businessId, facet, month, value, count },
  );
}

export async function moveTallies(
  tx: Tx,
  before: JobRow,
  after: JobRow,
): Promise<void> {
  const changes = netChanges(
    [...talliesOf(before, -1), ...talliesOf(after, 1)],
    ({ facet, month, value }) => `${facet} ${month} ${value}`,
    ['count'],
  );
  if (changes.length === 0) return;
  await tx
    .insertInto('jobTallies')
    .values(changes)
    .onConflict(conflict =>
      conflict
        .columns(['businessId', 'facet', 'month', 'value'])
        .doUpdateSet({ count: sql`"jobTallies".count + excluded.count` }),
    )
    .execute();
}
