import {
  SEVERITIES,
  distanceKm,
  gridPoint,
  lastTwelveMonths,
} from '@pestwatch/contract';
import type { Job, JobFields, Point } from '@pestwatch/contract';
import { daysAgo } from './arbitraries';

export interface Search extends Point {
  radiusKm: number;
  type?: string;
  days?: number;
}

type Placed = Pick<JobFields, 'lat' | 'lng' | 'type' | 'jobDate'>;

export const gridOf = (job: Placed) => gridPoint(job as Point);

export const queryString = (query: object) =>
  new URLSearchParams(
    Object.entries(query).filter(([, value]) => value !== undefined),
  ).toString();

export function searchByHand<Item extends Placed>(
  jobs: Item[],
  search: Search,
): Item[] {
  // The tests' clock stands at 02:00 UTC, which is still yesterday west of 30° W.
  const behind = search.lng < -30 ? 1 : 0;
  const since = search.days === undefined ? '' : daysAgo(search.days + behind);
  return jobs.filter(
    job =>
      distanceKm(search, gridOf(job)) <= search.radiusKm &&
      (search.type ?? job.type) === job.type &&
      job.jobDate! >= since,
  );
}

export function countBy<Item>(
  items: Item[],
  keyOf: (item: Item) => string | null,
) {
  const counts: Record<string, number> = {};
  for (const key of items.map(keyOf))
    if (key !== null) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}

export function statsByHand(jobs: Job[], today: string) {
  const year = lastTwelveMonths(today);
  const monthOf = (job: Job) => job.jobDate!.slice(0, 7);
  const counted = jobs.filter(
    job =>
      ['published', 'archived'].includes(job.status) &&
      year.includes(monthOf(job)),
  );
  const byMonth = countBy(counted, monthOf);
  const points = counted.map(job => SEVERITIES.indexOf(job.severity!) + 1);
  return {
    months: year.map(month => ({ month, count: byMonth[month] ?? 0 })),
    byType: countBy(counted, job => job.type),
    bySpecies: countBy(counted, job => `${job.type} ${job.species}`),
    byInspector: countBy(counted, job => job.inspectorId),
    bySuburb: countBy(counted, job => job.suburb),
    averageSeverity: points.length
      ? points.reduce((sum, n) => sum + n) / points.length
      : null,
  };
}
