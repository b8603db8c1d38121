import { formatDay, isTimeZone, visitTime } from '@pestwatch/contract';
import {
  differenceInDays,
  differenceInMinutes,
  format,
  formatDistanceStrict,
  parseISO,
} from 'date-fns';
import i18n from '.';

export { formatDay };

/** From this age on, a date is shown in place of "3 days ago". */
const RECENT_DAYS = 7;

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
  return differenceInDays(now, then) < RECENT_DAYS
    ? formatDistanceStrict(then, now, { addSuffix: true })
    : formatInstantDay(instant);
}

export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The business's zone, unless it is not given or this device lacks it. */
export function visitZone(timeZone?: string | null): string {
  return timeZone && isTimeZone(timeZone) ? timeZone : deviceTimeZone();
}

/** A visit's time by the business's clock, with the zone named when the device has another. */
export function formatVisit(instant: string, timeZone?: string | null): string {
  return !timeZone || timeZone === deviceTimeZone()
    ? formatInstant(instant)
    : visitTime(instant, visitZone(timeZone));
}
