import { type Point, withinKm } from '@pestwatch/contract';
import { gazetteer, type Locality } from './gazetteer';
import { CENTRE_WORDS } from './vocabulary';
import { hasDigit, type Word } from './words';

// A qualifier is a city, state, postcode or country that follows a locality's name.

export const POINTS = {
  explainedWord: 2,
  unfinishedQualifier: 1,
  ownPostcode: 4,
  neighbouringPostcode: 1,
  otherPostcode: -2,
  strayWord: -3,
};
export const CITY = { population: 50_000, radiusKm: 50 };

const MAX_QUALIFIER_WORDS = 8;
const MAX_REGION_WORDS = 4;
const MAX_CITY_WORDS = 3;
const MAX_STRAY_WORDS = 2;
/** A state and a country. */
const MAX_REGIONS = 2;
const NEIGHBOURING_KM = 25;
const KM_PER_DEGREE = 111;

/** What the text could mean from one word on. */
interface Readings {
  /** The spelled key of one word, of two words, and so on. */
  spelledKeys: string[];
  /** The longest names come first. */
  cities: (Point & { id: number; wordCount: number })[];
  postcodePlaces: Point[];
}

/** Kept for each word, because hundreds of localities may be weighed against one text. */
const readingsOfWords = new WeakMap<Word, Readings>();

/** Darwin's 0800 is often written 800. */
export const postcodeOf = ({ spelling }: Word): string =>
  spelling.length === 3 && /^[89]\d\d$/.test(spelling)
    ? `0${spelling}`
    : spelling;

function readingsAt(words: Word[], start: number): Readings {
  const first = words[start]!;
  const known = readingsOfWords.get(first);
  if (known) return known;

  const places = gazetteer();
  const readings: Readings = {
    spelledKeys: [],
    cities: [],
    postcodePlaces: places
      .inPostcode(postcodeOf(first))
      .map(id => places.pointOf(id)),
  };
  let [spelled, key] = ['', ''];
  for (const word of words.slice(start, start + MAX_REGION_WORDS)) {
    const wordCount = readings.spelledKeys.push((spelled += word.spelling));
    key += word.key;
    for (const { id } of wordCount > MAX_CITY_WORDS ? [] : places.named(key)) {
      if (places.populationOf(id) < CITY.population) continue;
      readings.cities.unshift({ ...places.pointOf(id), id, wordCount });
    }
  }
  readingsOfWords.set(first, readings);
  return readings;
}

/** Most pairs are far apart, and their latitudes alone show it. */
const isNear = (a: Point, b: Point, km: number): boolean =>
  Math.abs(a.lat - b.lat) * KM_PER_DEGREE <= km && withinKm(a, b, km);

/** How many words from `start` name the locality's state or country. */
export const regionWords = (
  words: Word[],
  start: number,
  { region }: Locality,
): number =>
  readingsAt(words, start).spelledKeys.findLastIndex(key =>
    region.names.includes(key),
  ) + 1;

/** How many words from `start` name a city that the locality is part of, as in "Paddington, Brisbane". */
const cityWords = (words: Word[], start: number, locality: Locality): number =>
  readingsAt(words, start).cities.find(
    city => city.id < locality.id && isNear(locality, city, CITY.radiusKm),
  )?.wordCount ?? 0;

function postcodePoints(words: Word[], at: number, locality: Locality): number {
  if (locality.postcodes.includes(postcodeOf(words[at]!))) {
    return POINTS.ownPostcode;
  }
  if (locality.region.country !== 'AU') return 0;
  const isNeighbour = readingsAt(words, at).postcodePlaces.some(place =>
    isNear(locality, place, NEIGHBOURING_KM),
  );
  return isNeighbour ? POINTS.neighbouringPostcode : POINTS.otherPostcode;
}

const beginsQualifier = ({ spelling }: Word, locality: Locality): boolean =>
  [locality.postcodes, locality.region.names].some(names =>
    names.some(name => name !== spelling && name.startsWith(spelling)),
  );

/** Scores the words from `start` on as the locality's qualifiers. */
export function qualifierPoints(
  words: Word[],
  start: number,
  locality: Locality,
): number {
  const end = Math.min(words.length, start + MAX_QUALIFIER_WORDS);
  let points = 0;
  let strays = 0;
  for (let at = start; at < end;) {
    const word = words[at]!;
    const explained = hasDigit(word)
      ? 0
      : regionWords(words, at, locality) || cityWords(words, at, locality);
    if (explained) points += explained * POINTS.explainedWord;
    else if (at === words.length - 1 && beginsQualifier(word, locality)) {
      points += POINTS.unfinishedQualifier;
    } else if (hasDigit(word)) points += postcodePoints(words, at, locality);
    else if (!CENTRE_WORDS.has(word.spelling)) strays++;
    at += explained || 1;
  }
  return points + Math.min(strays, MAX_STRAY_WORDS) * POINTS.strayWord;
}

/** The text's end, and each earlier position that only numbers, a state and a country follow. */
export function qualifierStarts(words: Word[]): number[] {
  const regionsAfter = new Map([[words.length, 0]]);
  for (const [end, regions] of regionsAfter) {
    const add = (start: number, count: number): void => {
      if (!regionsAfter.has(start)) regionsAfter.set(start, count);
    };
    if (end > 0 && hasDigit(words[end - 1]!)) add(end - 1, regions);
    if (regions === MAX_REGIONS) continue;
    for (
      let start = Math.max(0, end - MAX_REGION_WORDS);
      start < end;
      start++
    ) {
      const key = readingsAt(words, start).spelledKeys[end - start - 1]!;
      if (gazetteer().regionNames.has(key)) add(start, regions + 1);
    }
  }
  return [...regionsAfter.keys()];
}
