import { withinKm } from '@pestwatch/contract';
import type { StreetRow } from '../../db/schema/addresses';
import { gazetteer, type Locality } from '../gazetteer';
import { CITY, qualifierPoints, qualifierStarts } from '../qualifiers';
import { isWithinTypos } from '../typos';
import { UNIT_WORDS } from '../vocabulary';
import type { SuburbMatch } from '../weighMentions';
import {
  hasDigit,
  keyOf,
  type Span,
  spelledKeyOf,
  type Word,
  wordsOf,
} from '../words';

/** How well the typed suburb, state and postcode agree with a street's own, from the best down. */
export const AGREEMENTS = ['named', 'possible', 'neighbouring'] as const;

export interface AreaMatch {
  agreement: (typeof AGREEMENTS)[number];
  /** Where the words about the area begin. */
  start: number;
}

/** A reading of the words after a street's name, with the key that a street's city is compared to. */
export type KeyedSuburb = SuburbMatch & { key: string };

const SUBURB_KM = 10;
const NEIGHBOUR_KM = 5;
/** A neighbouring postcode loses fewer points than this, and another state more. */
const TOLERATED_POINTS = 3;
const MIN_MISTYPED_LETTERS = 6;
const MAX_CITY_WORDS = 4;
const MAX_CITY_SPANS = 24;

/** The runs of words that could be a city's name. */
export function citySpans(words: Word[], from: number): Span[] {
  const spans: Span[] = [];
  for (let start = from; start < words.length; start++) {
    const limit = Math.min(words.length, start + MAX_CITY_WORDS);
    for (let end = start + 1; end <= limit; end++) {
      if (end > start + 1 && words[end - 1]!.opensPart) break;
      spans.push({ start, end });
    }
  }
  return spans.slice(-MAX_CITY_SPANS);
}

/** The street's own state and postcode, in a form that typed ones can be weighed against. */
function localityOf(street: StreetRow): Locality {
  const nearest = gazetteer().nearest(street);
  const names = [...nearest.region.names, spelledKeyOf(wordsOf(street.region))];
  return {
    ...nearest,
    postcodes: [street.postcode],
    region: { ...nearest.region, names },
  };
}

/** The words from `from` up to the state and postcode, when they are long enough to tell two typos from another name. */
export function mistypedCity(
  words: Word[],
  from: number,
): { key: string; end: number } | null {
  const end = Math.min(...qualifierStarts(words).filter(start => start > from));
  const key = keyOf(words.slice(from, end));
  return key.length >= MIN_MISTYPED_LETTERS ? { key, end } : null;
}

function citySpan(
  words: Word[],
  from: number,
  { cityKey }: StreetRow,
  suburbs: KeyedSuburb[],
): Span | undefined {
  if (!cityKey) return undefined;
  const rest = words.slice(from);
  if ([keyOf(rest), spelledKeyOf(rest)].some(key => cityKey.startsWith(key))) {
    return { start: from, end: words.length };
  }
  return (
    suburbs.find(({ key }) => key === cityKey) ??
    citySpans(words, from).find(
      ({ start, end }) =>
        keyOf(words.slice(start, end)) === cityKey &&
        // "Melbourne" within "South Melbourne" names another suburb.
        !suburbs.some(
          other =>
            other.kind === 'name' &&
            other.start <= start &&
            other.end >= end &&
            other.end - other.start > end - start,
        ),
    )
  );
}

/** Whether the words from `nameEnd` on could be the area of this street. `suburbs` are the best readings of them. */
export function matchArea(
  words: Word[],
  nameEnd: number,
  street: StreetRow,
  suburbs: KeyedSuburb[],
): AreaMatch | null {
  const from =
    UNIT_WORDS.has(words[nameEnd]?.spelling ?? '') &&
    hasDigit(words[nameEnd + 1] ?? words[nameEnd]!)
      ? nameEnd + 2
      : nameEnd;
  if (from >= words.length) return { agreement: 'possible', start: from };
  const own = localityOf(street);

  const city = citySpan(words, from, street, suburbs);
  if (city) {
    const points = qualifierPoints(words, city.end, own);
    // The typed state or postcode fits another town of this name better.
    const isNamesake = suburbs.some(
      ({ qualifiers }) => qualifiers > points + TOLERATED_POINTS,
    );
    return isNamesake ? null : { agreement: 'named', start: city.start };
  }

  const named = suburbs.filter(
    ({ kind }) => kind === 'name' || kind === 'alias',
  );
  const start =
    named[0]?.start ?? Math.max(from, Math.min(...qualifierStarts(words)));
  const holdsStreet = ({ locality }: SuburbMatch): boolean =>
    locality.population >= CITY.population
      ? withinKm(locality, street, CITY.radiusKm)
      : !street.city && withinKm(locality, street, SUBURB_KM);
  const hasPostcode = words
    .slice(from)
    .some(word => word.spelling === street.postcode);

  if (hasPostcode && (!street.city || named.length === 0)) {
    return { agreement: 'named', start };
  }
  if (named.some(holdsStreet)) return { agreement: 'possible', start };
  if (named.some(({ locality }) => withinKm(locality, street, NEIGHBOUR_KM))) {
    return { agreement: 'neighbouring', start };
  }
  // The street's name vouches for a suburb that is spelled too badly to be found by itself.
  const mistyped = named.length === 0 && mistypedCity(words, from);
  if (
    mistyped &&
    isWithinTypos(mistyped.key, street.cityKey, 2) &&
    qualifierPoints(words, mistyped.end, own) >= 0
  ) {
    return { agreement: 'possible', start: from };
  }
  return qualifierPoints(words, from, own) > 0
    ? { agreement: 'possible', start: from }
    : null;
}
