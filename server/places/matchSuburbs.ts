import type { Point } from '@pestwatch/contract';
import { gazetteer, type Locality } from './gazetteer';
import {
  exactMentions,
  postcodeMentions,
  prefixMentions,
  typoMentions,
} from './mentions';
import { kmFromNearest } from './ownPlaces';
import { MIN_FIT, type SuburbMatch, weighMentions } from './weighMentions';
import type { Word } from './words';

const HOME_COUNTRY = 'AU';
const WORLD_CITY_POPULATION = 250_000;
const ABROAD_POINTS = { worldCity: -1, town: -3.5 };
/** A match this far behind the best is not worth offering. */
const OFFER_MARGIN = 4;
const NEARBY_KM = 100;

/** Every locality that the text could mean, in no order. */
export function matchSuburbs(words: Word[], near: Point[]): SuburbMatch[] {
  const exact = weighMentions(words, exactMentions(words));
  const isConfirmed = exact.some(({ locality, end }) =>
    words.slice(end).some(word => locality.postcodes.includes(word.spelling)),
  );
  const loose = [
    ...prefixMentions(words, countryAt(near), near[0]),
    ...typoMentions(words),
    ...(isConfirmed ? [] : postcodeMentions(words)),
  ];
  return [...exact, ...weighMentions(words, loose)];
}

function countryAt([first]: Point[]): string {
  return first ? gazetteer().nearest(first).region.country : HOME_COUNTRY;
}

function abroadPoints(locality: Locality, country: string): number {
  if (locality.region.country === country) return 0;
  return locality.population >= WORLD_CITY_POPULATION
    ? ABROAD_POINTS.worldCity
    : ABROAD_POINTS.town;
}

/** The matches worth offering, best first. Equal ones come nearest first, or largest first without `near`. */
export function rankSuburbs(
  matches: SuburbMatch[],
  near: Point[],
): SuburbMatch[] {
  const country = countryAt(near);
  const ranked = matches
    .map(match => ({
      match,
      score: match.fit + abroadPoints(match.locality, country),
      km: kmFromNearest(near, match.locality),
    }))
    .sort(
      (a, b) => b.score - a.score || a.km - b.km || a.match.id - b.match.id,
    );
  const lowest = Math.max(MIN_FIT, (ranked[0]?.score ?? 0) - OFFER_MARGIN);
  const seen = new Set<number>();
  // Beside a name that was spelled right, a typo is likely only if it is close by.
  const isSpelledRight = ranked[0]?.match.kind === 'name';
  const isLikely = (match: SuburbMatch, km: number): boolean =>
    match.kind !== 'typo' ||
    !isSpelledRight ||
    (near.length > 0 && km <= NEARBY_KM);
  return ranked
    .filter(({ match, score, km }) => score >= lowest && isLikely(match, km))
    .map(({ match }) => match)
    .filter(({ id }) => !seen.has(id) && seen.add(id));
}
