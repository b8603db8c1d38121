import {
  formatCoordinates,
  LIMITS,
  parseCoordinates,
  type Place,
  type Point,
} from '@pestwatch/contract';
import type { Db } from '../db/database';
import { labelOf } from './gazetteer';
import { matchSuburbs, rankSuburbs } from './matchSuburbs';
import { postcodeOf } from './qualifiers';
import { matchStreets } from './streets/matchStreets';
import { streetPlaces } from './streets/streetPlaces';
import { suburbOf } from './suburbOf';
import type { SuburbMatch } from './weighMentions';
import { textOf, type Word, wordsOf } from './words';

const MAX_PLACES = 10;
const MAX_STREETS = 6;

function suburbPlace(text: string, words: Word[], match: SuburbMatch): Place {
  const { name, region, postcodes, lat, lng } = match.locality;
  const postcode =
    postcodes.find(code => words.some(word => postcodeOf(word) === code)) ??
    postcodes[0];
  const label = labelOf(match.locality, postcode);
  const street = textOf(text, words, { start: 0, end: match.start }).slice(
    0,
    LIMITS.addressChars - label.length - 2,
  );
  const isQualifier = [postcode, ...region.names].includes(
    street.toLowerCase(),
  );
  return {
    label,
    address: street && !isQualifier ? `${street}, ${label}` : label,
    suburb: name,
    lat,
    lng,
    precision: 'suburb',
  };
}

/** The places that typed text could mean, best first. `near` breaks ties. */
export async function geocode(
  db: Db,
  text: string,
  near: Point[],
): Promise<Place[]> {
  const point = parseCoordinates(text);
  if (point) {
    const label = formatCoordinates(point);
    const suburb = suburbOf(null, point);
    return [{ ...point, label, address: '', suburb, precision: 'address' }];
  }

  const words = wordsOf(text);
  const suburbs = matchSuburbs(words, near);
  const ranked = rankSuburbs(suburbs, near).slice(0, MAX_PLACES);
  const streets = (
    await matchStreets(db, { words, suburbs, bestSuburb: ranked[0], near })
  ).slice(0, MAX_STREETS);
  const onStreets = (isDoubtful: boolean): Promise<Place[]> =>
    streetPlaces(
      db,
      text,
      words,
      streets.filter(street => street.isDoubtful === isDoubtful),
    );

  const seen = new Set<string>();
  return [
    ...(await onStreets(false)),
    ...ranked.map(match => suburbPlace(text, words, match)),
    ...(await onStreets(true)),
  ]
    .filter(({ label }) => !seen.has(label) && seen.add(label))
    .slice(0, MAX_PLACES);
}
