import { LIMITS, type Place, type Point } from '@pestwatch/contract';
import { matchSuburbs, rankSuburbs } from './matchSuburbs';
import type { SuburbMatch } from './weighMentions';
import { type Word, wordsOf } from './words';

const MAX_PLACES = 10;

function suburbPlace(text: string, words: Word[], match: SuburbMatch): Place {
  const { name, region, postcodes, lat, lng } = match.locality;
  const postcode =
    postcodes.find(code => words.some(word => word.spelling === code)) ??
    postcodes[0];
  const label = `${name}${region.suffix}${postcode ? ` ${postcode}` : ''}`;
  const street = text
    .slice(0, words[match.start]!.offset)
    .slice(0, LIMITS.addressChars - label.length - 2)
    .replace(/[\s,;(]+$/, '');
  const isQualifier = [postcode, region.names[0]].includes(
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

/** The places that typed text could mean, best first. */
export function geocode(text: string, near?: Point): Place[] {
  const words = wordsOf(text);
  return rankSuburbs(matchSuburbs(words, near), near)
    .slice(0, MAX_PLACES)
    .map(match => suburbPlace(text, words, match));
}
