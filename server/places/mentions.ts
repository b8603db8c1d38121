import { distanceKm, type Point } from '@pestwatch/contract';
import { gazetteer, type KeyHit } from './gazetteer';
import { postcodeOf, qualifierStarts } from './qualifiers';
import { beginsStreetType, isStreetType } from './vocabulary';
import { hasDigit, keyOf, type Span, spelledKeyOf, type Word } from './words';

/** Words of the typed text that could stand for a locality. */
export interface Mention extends Span {
  id: number;
  kind: 'name' | 'alias' | 'prefix' | 'typo' | 'postcode';
}

const MAX_NAME_WORDS = 5;
const MIN_PREFIX_LETTERS = 2;
const MIN_TYPO_LETTERS = 3;
const MAX_TYPO_SPANS = 5;
const MAX_EXACT_MENTIONS = 200;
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
  // Only nonsense has more. The suburb comes last in an address.
  return mentions.slice(-MAX_EXACT_MENTIONS);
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
function likeliest(hits: KeyHit[], country: string, near?: Point): number[] {
  const places = gazetteer();
  const local = new Set<number>();
  // Ids go from the most populous down.
  const largest: number[] = [];
  for (const { id, alias } of hits) {
    const isLocal = places.regionOf(id).country === country;
    if (isLocal) local.add(id);
    // Abroad, an alias is a name that few would type: Quito is also San Francisco de Quito.
    else if (alias) continue;
    if (id >= (largest[PREFIX_MENTIONS - 1] ?? Infinity)) continue;
    if (!largest.includes(id)) largest.push(id);
    largest.sort((a, b) => a - b).splice(PREFIX_MENTIONS);
  }
  const nearest = [...local]
    .map(id => ({ id, km: near ? distanceKm(near, places.pointOf(id)) : 0 }))
    .sort((a, b) => a.km - b.km || a.id - b.id)
    .slice(0, PREFIX_MENTIONS);
  return [...nearest.map(({ id }) => id), ...largest];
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
    // `flatMap` is slow with the thousands of names that begin with "sa".
    const hits = ([] as KeyHit[]).concat(
      ...[...prefixes].map(prefix => gazetteer().startingWith(prefix)),
    );
    return likeliest(hits, country, near).map((id): Mention => ({
      ...span,
      id,
      kind: 'prefix',
    }));
  });
}

/** Localities whose name is one letter away from words where the suburb belongs. */
export function typoMentions(words: Word[]): Mention[] {
  return qualifierStarts(words)
    .flatMap(end => looseSpans(words, end))
    .slice(0, MAX_TYPO_SPANS)
    .flatMap(span => {
      const typed = words.slice(span.start, span.end);
      return [...new Set([keyOf(typed), spelledKeyOf(typed)])]
        .filter(key => key.length >= MIN_TYPO_LETTERS)
        .flatMap(key => gazetteer().oneTypoFrom(key))
        .map(({ id }): Mention => ({ ...span, id, kind: 'typo' }));
    });
}

/** The localities of the first postcode among the qualifiers that end the text. */
export function postcodeMentions(words: Word[]): Mention[] {
  for (const start of qualifierStarts(words).sort((a, b) => a - b)) {
    const word = words[start];
    const ids = word ? gazetteer().inPostcode(postcodeOf(word)) : [];
    if (ids.length === 0) continue;
    return ids.map(id => ({ id, start, end: start, kind: 'postcode' }));
  }
  return [];
}
