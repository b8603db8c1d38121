import { withinKm } from '@pestwatch/contract';
import { gazetteer, type Locality } from './gazetteer';
import { isSuburbPosition, type Mention, postcodeOf } from './mentions';
import { CENTRE_WORDS, isStreetType } from './vocabulary';
import { hasDigit, keyOf, spelledKeyOf, type Word } from './words';

export interface SuburbMatch extends Mention {
  locality: Locality;
  /** How well the whole text reads as an address in this locality. */
  fit: number;
}

const KIND_POINTS: Record<Mention['kind'], number> = {
  name: 0,
  alias: -0.5,
  prefix: -2,
  slip: -3,
  postcode: -5,
};
const POINTS = {
  explainedWord: 2,
  unfinishedQualifier: 1,
  ownPostcode: 4,
  neighbouringPostcode: 1,
  otherPostcode: -2,
  strayWord: -3,
  afterPlainWord: -2.5,
  afterHouseNumber: -4,
};
const MAX_STRAY_WORDS = 2;
const NEIGHBOURING_KM = 25;
export const CITY = { population: 50_000, radiusKm: 50 };
/** Below this the words match a name only by chance. */
export const MIN_FIT = -4.5;

/** How many words from `start` name the locality's state or country. */
function regionWords(words: Word[], start: number, locality: Locality): number {
  for (let count = Math.min(4, words.length - start); count > 0; count--) {
    const key = spelledKeyOf(words.slice(start, start + count));
    if (locality.region.names.includes(key)) return count;
  }
  return 0;
}

/** How many words from `start` name a city that the locality is part of, as in "Paddington, Brisbane". */
function cityWords(words: Word[], start: number, locality: Locality): number {
  for (let count = Math.min(3, words.length - start); count > 0; count--) {
    const isItsCity = gazetteer()
      .named(keyOf(words.slice(start, start + count)))
      .some(
        ({ id }) =>
          id < locality.id &&
          withinKm(locality, gazetteer().pointOf(id), CITY.radiusKm) &&
          gazetteer().locality(id).population >= CITY.population,
      );
    if (isItsCity) return count;
  }
  return 0;
}

function postcodePoints(word: Word, locality: Locality): number {
  const postcode = postcodeOf(word);
  if (locality.postcodes.includes(postcode)) return POINTS.ownPostcode;
  if (locality.region.country !== 'AU') return 0;
  const isNeighbour = gazetteer()
    .inPostcode(postcode)
    .some(id => withinKm(locality, gazetteer().pointOf(id), NEIGHBOURING_KM));
  return isNeighbour ? POINTS.neighbouringPostcode : POINTS.otherPostcode;
}

const beginsQualifier = ({ spelling }: Word, locality: Locality): boolean =>
  [...locality.postcodes, ...locality.region.names].some(
    name => name !== spelling && name.startsWith(spelling),
  );

/** Weighs the words from `start` on as the locality's city, state, postcode and country. */
export function qualifierPoints(
  words: Word[],
  start: number,
  locality: Locality,
): number {
  let points = 0;
  let strays = 0;
  for (let at = start; at < words.length;) {
    const word = words[at]!;
    const explained = hasDigit(word)
      ? 0
      : regionWords(words, at, locality) || cityWords(words, at, locality);
    if (explained) points += explained * POINTS.explainedWord;
    else if (at === words.length - 1 && beginsQualifier(word, locality)) {
      points += POINTS.unfinishedQualifier;
    } else if (hasDigit(word)) points += postcodePoints(word, locality);
    else if (!CENTRE_WORDS.has(word.spelling)) strays++;
    at += explained || 1;
  }
  return points + Math.min(strays, MAX_STRAY_WORDS) * POINTS.strayWord;
}

function positionPoints(
  words: Word[],
  { start, kind }: Mention,
  locality: Locality,
): number {
  const before = words[start - 1];
  if (!before) return 0;
  if (locality.postcodes.includes(postcodeOf(before))) {
    return POINTS.ownPostcode;
  }
  if (kind === 'postcode') {
    return regionWords(words, start - 1, locality) * POINTS.explainedWord;
  }
  if (isSuburbPosition(words, start)) return 0;
  return hasDigit(before) ? POINTS.afterHouseNumber : POINTS.afterPlainWord;
}

/** "Ipswich Rd" is a street, though "Hartford CT" is not. */
function namesStreet(
  words: Word[],
  { end }: Mention,
  locality: Locality,
): boolean {
  const next = words[end];
  return (
    next !== undefined &&
    !next.opensPart &&
    isStreetType(next.spelling) &&
    !locality.region.names.includes(next.spelling)
  );
}

/** The "St" of "Smith St" is not the town of Street. */
const isStreetsType = (words: Word[], { start, end }: Mention): boolean =>
  end === start + 1 &&
  isStreetType(words[start]!.spelling) &&
  !isSuburbPosition(words, start);

/** The mentions that read as the address's locality, each with its fit. */
export function weighMentions(
  words: Word[],
  mentions: Mention[],
): SuburbMatch[] {
  const matches: SuburbMatch[] = [];
  for (const mention of mentions) {
    const { id, start, end, kind } = mention;
    if (isStreetsType(words, mention)) continue;
    const locality = gazetteer().locality(id);
    if (namesStreet(words, mention, locality)) continue;
    const fit =
      KIND_POINTS[kind] +
      (end - start) * POINTS.explainedWord +
      positionPoints(words, mention, locality) +
      qualifierPoints(words, end, locality);
    if (fit >= MIN_FIT) matches.push({ id, start, end, kind, locality, fit });
  }
  return matches;
}
