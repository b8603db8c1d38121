import { gridPoint, type Point, withinKm } from '@pestwatch/contract';
import { gazetteer } from './gazetteer';
import { exactMentions, isSuburbPosition } from './mentions';
import { postcodeOf, qualifierPoints } from './qualifiers';
import { isStreetType } from './vocabulary';
import { type SuburbMatch, weighMentions } from './weighMentions';
import { hasDigit, type Word, wordsOf } from './words';

const NAMED_SUBURB_KM = 10;

/** Whether the name could be all or part of the street's, as in "12 Kelvin Grove" and "9 Old Red Hill Quarry Rd". */
function mayBeStreet(words: Word[], match: SuburbMatch): boolean {
  const { start, end, locality } = match;
  const before = words[start - 1];
  const isItsPostcode = (word: Word): boolean =>
    locality.postcodes.includes(postcodeOf(word));
  if (before && isItsPostcode(before)) return false;
  if (words.slice(end).some(isItsPostcode)) return false;

  const earlier = words.slice(0, start);
  if (before && hasDigit(before)) {
    return !earlier.some(word => isStreetType(word.spelling));
  }
  if (before && isSuburbPosition(words, start)) return false;
  const next = words[end];
  const runsOn =
    !!next && !next.opensPart && qualifierPoints(words, end, locality) < 0;
  return runsOn || (!!before && isStreetType(words[end - 1]!.spelling));
}

/**
 * The suburb that the public sees: the one that the address names if that is near, otherwise the nearest.
 * It is never typed text or the street's name, and it depends on the point's cell alone.
 */
export function suburbOf(address: string | null, point: Point): string {
  const cell = gridPoint(point);
  const words = wordsOf(address ?? '');
  const nearby = exactMentions(words).filter(({ id }) =>
    withinKm(cell, gazetteer().pointOf(id), NAMED_SUBURB_KM),
  );
  const [named] = weighMentions(words, nearby)
    .filter(match => !mayBeStreet(words, match))
    .sort((a, b) => b.fit - a.fit);
  return (named?.locality ?? gazetteer().nearest(cell)).name;
}
