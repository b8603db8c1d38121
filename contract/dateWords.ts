import { format, parseISO } from 'date-fns';

/** A plain `YYYY-MM-DD` as people read it, the same in every time zone. */
export function formatDay(day: string): string {
  return format(parseISO(day), 'd MMM yyyy');
}

/** The `YYYY-MM-DDTHH:mm` that a clock in the zone shows at that instant. */
export function wallTimeIn(timeZone: string, instant: Date): string {
  // Hermes has no dependable formatToParts, so the numbers are read from the text.
  const [month, day, year, hour, minute] = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  })
    .format(instant)
    .split(/\D+/)
    .map(digits => digits.padStart(2, '0'));
  return `${year}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}`;
}

/** The instant at which a clock in the zone shows that `YYYY-MM-DDTHH:mm`. */
export function instantAt(timeZone: string, wallTime: string): Date {
  const asUtc = (wall: string): number => Date.parse(`${wall}:00Z`);
  const corrected = (guess: number): number =>
    guess + asUtc(wallTime) - asUtc(wallTimeIn(timeZone, new Date(guess)));
  // The second step allows for a change of daylight saving between the guess and the answer.
  return new Date(corrected(corrected(asUtc(wallTime))));
}

/** Such as "Thu 14 Jan 2027, 2:30 pm", by the zone's clock. */
export function formatTimeIn(timeZone: string, instant: string): string {
  const [day = '', time] = wallTimeIn(timeZone, new Date(instant)).split('T');
  // On a date of its own, because the device's clock may skip this time on that day.
  const clock = format(parseISO(`2001-01-15T${time}`), 'h:mm aaa');
  return `${format(parseISO(day), 'EEE d MMM yyyy')}, ${clock}`;
}

/** "Brisbane" for `Australia/Brisbane`. */
export function zoneName(timeZone: string): string {
  return timeZone.startsWith('Etc/')
    ? timeZone
    : timeZone.replace(/.*\//, '').replace(/_/g, ' ');
}

/** A visit's time for a reader whose own zone is unknown or differs. */
export function visitTime(instant: string, timeZone: string): string {
  return `${formatTimeIn(timeZone, instant)} ${zoneName(timeZone)} time`;
}
