import { format, parseISO, subMonths } from 'date-fns';

/** Null stands for "new": there is no last month to compare with. */
export function growthPercent(
  thisMonth: number,
  lastMonth: number,
): number | null {
  return lastMonth === 0 ? null : ((thisMonth - lastMonth) / lastMonth) * 100;
}

/** The twelve `YYYY-MM` months that end with the day's own, oldest first. */
export function lastTwelveMonths(day: string): string[] {
  const date = parseISO(day);
  return Array.from({ length: 12 }, (_, index) =>
    format(subMonths(date, 11 - index), 'yyyy-MM'),
  );
}
