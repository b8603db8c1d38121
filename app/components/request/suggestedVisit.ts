import { parseISO, setHours } from 'date-fns';

const VISIT_HOUR = 9;

/** The morning of the first preferred date that is still to come. */
export function suggestedVisit(
  preferredDates: readonly string[],
  now: Date,
): Date | undefined {
  return [...preferredDates]
    .sort()
    .map(day => setHours(parseISO(day), VISIT_HOUR))
    .find(visit => visit > now);
}
