import { sql } from 'kysely';
import type { Tx } from '../db/database';
import type { AreaCountTable, JobRow } from '../db/schema/jobs';
import { netChanges } from '../db/netChanges';
import { placeOfKey } from './cells';
import { LEVELS, areaKeyOf } from './levels';

export const PUBLIC_SCOPE = 'public';

function countsOf(job: JobRow, sign: 1 | -1): AreaCountTable[] {
  const { cell, type, status, businessId } = job;
  if (cell === null || type === null) return [];
  const place = placeOfKey(cell);
  const scopes =
    status === 'published' ? [businessId, PUBLIC_SCOPE] : [businessId];
  return scopes.flatMap(scope =>
    LEVELS.map(level => ({
      scope,
      level,
      area: areaKeyOf(place, level),
      type,
      count: sign,
      rowSum: sign * place.row,
      columnSum: sign * place.column,
    })),
  );
}

export async function moveAreaCounts(
  tx: Tx,
  before: JobRow,
  after: JobRow,
): Promise<void> {
  const changes = netChanges(
    [...countsOf(before, -1), ...countsOf(after, 1)],
    ({ scope, level, area, type }) => `${scope} ${level} ${area} ${type}`,
    ['count', 'rowSum', 'columnSum'],
  );
  if (changes.length === 0) return;
  await tx
    .insertInto('areaCounts')
    .values(changes)
    .onConflict(conflict =>
      conflict.columns(['scope', 'level', 'area', 'type']).doUpdateSet({
        count: sql`"areaCounts".count + excluded.count`,
        rowSum: sql`"areaCounts"."rowSum" + excluded."rowSum"`,
        columnSum: sql`"areaCounts"."columnSum" + excluded."columnSum"`,
      }),
    )
    .execute();
}
