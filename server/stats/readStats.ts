import {
  NO_SPECIES,
  NO_TOP_SUBURB,
  SEVERITIES,
  dayIn,
  growthPercent,
  lastTwelveMonths,
} from '@pestwatch/contract';
import type { Severity, Stats } from '@pestwatch/contract';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import type { JobTallyTable } from '../db/schema/jobs';
import type { Member } from '../http/access';

const TOP_SUBURBS = 10;

type Tally = Omit<JobTallyTable, 'businessId'> & { name: string | null };

/** Largest first, and equal ones by name. */
function totals(
  tallies: Tally[],
  keyOf: (tally: Tally) => string,
): [key: string, count: number][] {
  const sums = new Map<string, number>();
  for (const tally of tallies)
    sums.set(keyOf(tally), (sums.get(keyOf(tally)) ?? 0) + tally.count);
  return [...sums]
    .filter(([, count]) => count > 0)
    .sort((one, other) => other[1] - one[1] || (one[0] < other[0] ? -1 : 1));
}

const kindOf = (value: string): { type: string; species: string } => {
  const [type = '', species = ''] = value.split('/');
  return { type, species: species || NO_SPECIES.notRecorded };
};

/** Every deleted account counts as one former member. */
function byInspector(tallies: Tally[]): Stats['byInspector'] {
  const names = new Map(tallies.map(tally => [tally.value, tally.name]));
  return totals(tallies, tally => (tally.name === null ? '' : tally.value)).map(
    ([id, count]) => ({
      inspectorId: id || null,
      name: names.get(id) ?? null,
      count,
    }),
  );
}

function averageSeverity(tallies: Tally[]): number | null {
  let jobs = 0;
  let points = 0;
  for (const { value, count } of tallies) {
    jobs += count;
    points += count * (SEVERITIES.indexOf(value as Severity) + 1);
  }
  return jobs === 0 ? null : points / jobs;
}

const sumOf = (rows: { count: number }[]): number =>
  rows.reduce((sum, { count }) => sum + count, 0);

function withRemainder(
  top: { suburb: string; count: number; inAnySuburb: number }[],
  total: number,
): Stats['topSuburbs'] {
  const inAnySuburb = top[0]?.inAnySuburb ?? 0;
  return [
    ...top,
    { suburb: NO_TOP_SUBURB.others, count: inAnySuburb - sumOf(top) },
    { suburb: NO_TOP_SUBURB.notRecorded, count: total - inAnySuburb },
  ].filter(({ count }) => count > 0);
}

export async function readStats(
  db: Db,
  { businessId, timeZone }: Member,
  now: Date,
): Promise<Stats> {
  const year = lastTwelveMonths(dayIn(timeZone, now));
  const ofYear = db
    .selectFrom('jobTallies')
    .where('businessId', '=', businessId)
    .where('month', 'in', year);

  const tallies = await ofYear
    .leftJoin('users', 'users.id', 'jobTallies.value')
    .select(['facet', 'month', 'value', 'count', 'users.name'])
    .where('facet', 'in', ['kind', 'severity', 'inspector'])
    .execute();
  const jobCount = sql<number>`sum(count)`;
  const suburbs = await ofYear
    .select(['value as suburb', jobCount.as('count')])
    .select(sql<number>`sum(${jobCount}) over ()`.as('inAnySuburb'))
    .where('facet', '=', 'suburb')
    .groupBy('value')
    .having(jobCount, '>', 0)
    .orderBy(jobCount, 'desc')
    .orderBy('value')
    .limit(TOP_SUBURBS)
    .execute();

  const of = (facet: Tally['facet']): Tally[] =>
    tallies.filter(tally => tally.facet === facet);
  const kinds = of('kind');
  const byMonth = new Map(totals(kinds, tally => tally.month));
  const months = year.map(month => ({ month, count: byMonth.get(month) ?? 0 }));
  const [lastMonth = 0, thisMonth = 0] = months
    .slice(-2)
    .map(({ count }) => count);
  return {
    thisMonth,
    lastMonth,
    growthPercent: growthPercent(thisMonth, lastMonth),
    months,
    byType: totals(kinds, tally => kindOf(tally.value).type).map(
      ([type, count]) => ({ type, count }),
    ),
    bySpecies: totals(kinds, tally => tally.value).map(([value, count]) => ({
      ...kindOf(value),
      count,
    })),
    byInspector: byInspector(of('inspector')),
    averageSeverity: averageSeverity(of('severity')),
    topSuburbs: withRemainder(suburbs, sumOf(months)),
  };
}
