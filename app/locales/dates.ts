import {
  differenceInDays,
  differenceInMinutes,
  format,
  formatDistanceStrict,
  parseISO,
} from 'date-fns';
import i18n from '.';

const DAYS_TOLD_AS_AGO = 7;

/** A plain `YYYY-MM-DD` reads the same in every time zone. */
export function formatDay(day: string): string {
  return format(parseISO(day), 'd MMM yyyy');
}

export function formatInstantDay(instant: string): string {
  return formatDay(instant);
}

export function formatInstant(instant: string): string {
  return format(parseISO(instant), 'EEE d MMM yyyy, h:mm aaa');
}

export function formatMonth(
  month: string,
  width: 'short' | 'long' = 'long',
): string {
  return format(parseISO(month), width === 'short' ? 'MMM' : 'MMMM yyyy');
}

export function formatAgo(instant: string, now = new Date()): string {
  const then = parseISO(instant);
  if (differenceInMinutes(now, then) < 1) return i18n.t('justNow');
  return differenceInDays(now, then) < DAYS_TOLD_AS_AGO
    ? formatDistanceStrict(then, now, { addSuffix: true })
    : formatInstantDay(instant);
}

export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
