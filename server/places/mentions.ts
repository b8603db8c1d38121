import { distanceKm, type Point } from '@pestwatch/contract';
import { gazetteer } from './gazetteer';
import { beginsStreetType, isStreetType } from './vocabulary';
import {
  hasDigit,
  keyOf,
  slipsOf,
  type Span,
  spelledKeyOf,
  type Word,
} from './words';

/** Words of the typed text that could stand for a locality. */
export interface Mention extends Span {
  id: number;
  kind: 'name' | 'alias' | 'prefix' | 'slip' | 'postcode';
}

const MAX_NAME_WORDS = 5;
const MIN_PREFIX_LETTERS = 2;
const MIN_SLIP_LETTERS = 3;
const PREFIX_MENTIONS = 15;

/** Localities whose whole name is in the text. */
export function exactMentions(words: Word[]): Mention[] {
  const mentions: Mention[] = [];
  for (let start = 0; start < words.length; start++) {
    let key = '';
    for (let end = start + 1; end <= words.length; end++) {
      const word = words[end - 1]!;
      key += word.key;
      if ((end > start + 1 && word.opensPart) || !gazetteer().hasPrefix(key)) {
        break;
      }
      for (const { id, alias } of gazetteer().named(key)) {
        mentions.push({ id, start, end, kind: alias ? 'alias' : 'name' });
      }
    }
  }
  return mentions;
}

/** A suburb is expected here: at the start, after a comma, or after "Rd" and its like. */
export function isSuburbPosition(words: Word[], start: number): boolean {
  return (
    words[start]!.opensPart ||
    (start > 1 && isStreetType(words[start - 1]!.spelling))
  );
}

/** The word reads as a street's name, a street's type or a state. */
const hasOtherReading = (words: Word[], at: number): boolean =>
  hasDigit(words[at - 1]!) ||
  beginsStreetType(words[at]!.spelling) ||
  gazetteer().regionNames.has(words[at]!.spelling);

/** The spans up to `end` that could be an unfinished or mistyped suburb, and are not part of the street. */
function looseSpans(words: Word[], end: number): Span[] {
  const spans: Span[] = [];
  const earliest = Math.max(0, end - MAX_NAME_WORDS);
  for (let start = end - 1; start >= earliest; start--) {
    const word = words[start]!;
    if (hasDigit(word)) break;
    if (isSuburbPosition(words, start) || !hasOtherReading(words, start)) {
      spans.push({ start, end });
    }
    if (word.opensPart) break;
  }
  return spans;
}

/** The nearest, or without `near` the largest, of the country's localities, and the world's largest. */
function likeliest(ids: number[], country: string, near?: Point): number[] {
  const largestFirst = [...Int32Array.from(new Set(ids)).sort()];
  const local = largestFirst
    .filter(id => gazetteer().regionOf(id).country === country)
    .map(id => ({
      id,
      km: near ? distanceKm(near, gazetteer().pointOf(id)) : 0,
    }))
    .sort((a, b) => a.km - b.km);
  return [
    ...local.slice(0, PREFIX_MENTIONS).map(({ id }) => id),
    ...largestFirst.slice(0, PREFIX_MENTIONS),
  ];
}

/** Localities whose name the end of the text begins. */
export function prefixMentions(
  words: Word[],
  country: string,
  near?: Point,
): Mention[] {
  return looseSpans(words, words.length).flatMap(span => {
    const typed = words.slice(span.start);
    // The last word is unfinished, so "Mount E" may be Mount Eliza and not Mount East.
    const prefixes = new Set([
      keyOf(typed.slice(0, -1)) + typed.at(-1)!.spelling,
      spelledKeyOf(typed),
      keyOf(typed),
    ]);
    if (spelledKeyOf(typed).length < MIN_PREFIX_LETTERS) return [];
    const ids = [...prefixes]
      .flatMap(prefix => gazetteer().startingWith(prefix))
      // Abroad, an alias is a name that few would type: Quito is also San Francisco de Quito.
      .filter(
        ({ id, alias }) =>
          !alias || gazetteer().regionOf(id).country === country,
      )
      .map(hit => hit.id);
    return likeliest(ids, country, near).map((id): Mention => ({
      ...span,
      id,
      kind: 'prefix',
    }));
  });
}

/** The text's end, and each earlier position that only postcodes, states and countries follow. */
export function qualifierStarts(words: Word[]): number[] {
  const starts = new Set([words.length]);
  for (const end of starts) {
    if (end > 0 && hasDigit(words[end - 1]!)) starts.add(end - 1);
    for (let start = Math.max(0, end - 4); start < end; start++) {
      if (gazetteer().regionNames.has(spelledKeyOf(words.slice(start, end)))) {
        starts.add(start);
      }
    }
  }
  return [...starts];
}

function slippedIds(key: string): number[] {
  if (key.length < MIN_SLIP_LETTERS) return [];
  // The slip cannot lie after the first letter that no name has.
  let known = 0;
  while (known < key.length && gazetteer().hasPrefix(key.slice(0, known + 1))) {
    known++;
  }
  return slipsOf(key, known)
    .flatMap(slip => gazetteer().named(slip))
    .map(hit => hit.id);
}

/** Localities whose name is one letter away from words where the suburb belongs. */
export function slipMentions(words: Word[]): Mention[] {
  return qualifierStarts(words)
    .flatMap(end => looseSpans(words, end))
    .flatMap(span => {
      const typed = words.slice(span.start, span.end);
      return [...new Set([keyOf(typed), spelledKeyOf(typed)])]
        .flatMap(slippedIds)
        .map((id): Mention => ({ ...span, id, kind: 'slip' }));
    });
}

/** Darwin's 0800 is often written 800. */
export const postcodeOf = (word: Word): string =>
  /^[89]\d\d$/.test(word.spelling) ? `0${word.spelling}` : word.spelling;

/** The localities of a postcode at the end of the text. */
export function postcodeMentions(words: Word[]): Mention[] {
  return qualifierStarts(words)
    .filter(start => start < words.length)
    .flatMap(start =>
      gazetteer()
        .inPostcode(postcodeOf(words[start]!))
        .map((id): Mention => ({ id, start, end: start, kind: 'postcode' })),
    );
}
