import type { Point } from '@pestwatch/contract';
import type { Db } from '../../db/database';
import type { StreetRow } from '../../db/schema/addresses';
import { kmFromNearest } from '../ownPlaces';
import { isStreetType } from '../vocabulary';
import type { SuburbMatch } from '../weighMentions';
import { hasDigit, keyOf, nameKey, type Word, wordsOf } from '../words';
import {
  nearestStreets,
  stemBegins,
  stemIn,
  streetsInCities,
  streetsInCitiesLike,
  streetsSpelledLike,
} from './queries';
import {
  AGREEMENTS,
  type AreaMatch,
  citySpans,
  type KeyedSuburb,
  matchArea,
  mistypedCity,
} from './streetArea';
import {
  matchName,
  type NameMatch,
  type Opening,
  openingsIn,
  mistypedStem,
  stemsAt,
  unfinishedStem,
} from './streetName';

export interface StreetMatch {
  street: StreetRow;
  name: NameMatch;
  area: AreaMatch;
  /** It may be offered, but only after the suburbs. */
  isDoubtful: boolean;
}

export const isImported = ({ street }: StreetMatch): boolean =>
  street.regionId === null;

interface Search {
  words: Word[];
  /** Every reading of the text as a suburb. */
  suburbs: SuburbMatch[];
  bestSuburb: SuburbMatch | undefined;
  near: Point[];
}

const MAX_OPENINGS = 3;
const MAX_SUBURBS = 16;
const MAX_NAMED_CITIES = 8;

type SuburbsAfter = (from: number) => KeyedSuburb[];

/** Gives the suburbs that best fit the words from a position on. Each position is worked out once. */
function suburbFinder({ suburbs, near }: Search): SuburbsAfter {
  const found: KeyedSuburb[][] = [];
  function find(from: number): KeyedSuburb[] {
    const after = suburbs.filter(({ start }) => start >= from);
    const bestFit = Math.max(...after.map(({ fit }) => fit));
    return after
      .filter(({ fit }) => fit >= bestFit - 1)
      .map(match => ({ match, km: kmFromNearest(near, match.locality) }))
      .sort((a, b) => b.match.fit - a.match.fit || a.km - b.km)
      .slice(0, MAX_SUBURBS)
      .map(({ match }) => ({ ...match, key: nameKey(match.locality.name) }));
  }
  return from => (found[from] ??= find(from));
}

/** Each way of reading the text as this street. */
function readingsOf(
  street: StreetRow,
  openings: Opening[],
  { words, bestSuburb }: Search,
  suburbsAfter: SuburbsAfter,
): StreetMatch[] {
  const streetWords = wordsOf(street.name);
  return openings.flatMap(opening => {
    const name = matchName(words, opening, streetWords, bestSuburb);
    const area =
      name && matchArea(words, name.end, street, suburbsAfter(name.end));
    if (!name || !area) return [];
    // A street is offered under a suburb that it is only near when the user has typed that suburb.
    if (street.isNearCity && area.agreement !== 'named') return [];
    const isSuburbsName =
      bestSuburb !== undefined && bestSuburb.start <= name.start;
    const isDoubtful =
      area.agreement === 'neighbouring' ||
      (!name.house &&
        (isSuburbsName || (!name.isWhole && area.agreement !== 'named')));
    return [{ street, name, area, isDoubtful }];
  });
}

/** Ways to find streets, from the quickest and surest down. */
function lookUps(
  db: Db,
  openings: Opening[],
  { words, bestSuburb, near }: Search,
  suburbsAfter: SuburbsAfter,
): (() => Promise<StreetRow[]>)[] {
  const afterFirstWord = openings[0]!.start + 1;
  const stems = openings.flatMap(opening => stemsAt(words, opening));
  const postcodes = words.filter(hasDigit).map(word => word.spelling);
  const namedCities = suburbsAfter(afterFirstWord)
    .slice(0, MAX_NAMED_CITIES)
    .map(({ key }) => key);
  const typedCities = citySpans(words, afterFirstWord).map(({ start, end }) =>
    keyOf(words.slice(start, end)),
  );
  const mainOpening = openings.findLast(({ house }) => house) ?? openings[0]!;
  const namedPlace =
    bestSuburb && bestSuburb.start > mainOpening.start && bestSuburb.locality;
  const anchor = namedPlace || near[0] || { lat: 0, lng: 0 };
  const unfinished = unfinishedStem(words, mainOpening);
  const typeAt = words.findIndex(
    (word, at) => at > mainOpening.start && isStreetType(word.spelling),
  );
  const city =
    typeAt > 0 &&
    bestSuburb?.kind !== 'name' &&
    mistypedCity(words, typeAt + 1);
  const mistyped = mistypedStem(words, mainOpening);

  return [
    () => streetsInCities(db, stems, [...namedCities, ...typedCities]),
    async () => [
      ...(await nearestStreets(
        db,
        unfinished ? stemBegins(unfinished) : stemIn(stems),
        postcodes,
        anchor,
      )),
      ...(city ? await streetsInCitiesLike(db, stems, city.key) : []),
    ],
    async () =>
      unfinished ? nearestStreets(db, stemIn(stems), postcodes, anchor) : [],
    async () =>
      mistyped && namedCities.length > 0
        ? streetsSpelledLike(db, mistyped, namedCities)
        : [],
  ];
}

/** The streets that the text could mean, best first. */
export async function matchStreets(
  db: Db,
  search: Search,
): Promise<StreetMatch[]> {
  const { words, bestSuburb, near } = search;
  const openings = openingsIn(words, bestSuburb).slice(-MAX_OPENINGS);
  if (openings.length === 0) return [];

  const suburbsAfter = suburbFinder(search);
  const seen = new Set<number>();
  const matches: StreetMatch[] = [];
  for (const [turn, lookUp] of lookUps(
    db,
    openings,
    search,
    suburbsAfter,
  ).entries()) {
    for (const street of await lookUp()) {
      if (seen.has(street.id)) continue;
      seen.add(street.id);
      matches.push(...readingsOf(street, openings, search, suburbsAfter));
    }
    // An imported street with no city is found only by the second look-up, and wins over a region's.
    const isFound = matches.some(
      match => !match.isDoubtful && (turn > 0 || isImported(match)),
    );
    if (isFound) break;
  }

  const kmTo = ({ street }: StreetMatch): number => kmFromNearest(near, street);
  return matches.sort(
    (a, b) =>
      Number(a.isDoubtful) - Number(b.isDoubtful) ||
      AGREEMENTS.indexOf(a.area.agreement) -
        AGREEMENTS.indexOf(b.area.agreement) ||
      Number(b.name.isWhole) - Number(a.name.isWhole) ||
      b.name.end - b.name.start - (a.name.end - a.name.start) ||
      Number(a.street.isNearCity) - Number(b.street.isNearCity) ||
      kmTo(a) - kmTo(b),
  );
}
