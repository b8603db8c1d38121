import { isWithinTypos } from '../typos';
import {
  beginsStreetType,
  CORNER_WORDS,
  isStreetType,
  UNIT_WORDS,
} from '../vocabulary';
import type { SuburbMatch } from '../weighMentions';
import { hasDigit, keyOf, type Span, spelledKeyOf, type Word } from '../words';
import { type HouseNumber, parseHouseNumber } from './houseNumber';

/** A place in the text where a street's name could begin. */
export interface Opening {
  start: number;
  /** The name ends at or before here. */
  limit: number;
  house: HouseNumber | null;
}

/** Words of the text read as one street's name. */
export interface NameMatch extends Span {
  house: HouseNumber | null;
  /** Its type was typed too, and nothing had to be guessed. */
  isWhole: boolean;
}

const MAX_NAME_WORDS = 6;
const MIN_LOOSE_LETTERS = 3;

function stemLength(name: Word[]): number {
  const typeAt = name.findLastIndex(word => isStreetType(word.spelling));
  return typeAt > 0 ? typeAt : name.length;
}

export const stemOf = (name: Word[]): string =>
  keyOf(name.slice(0, stemLength(name)));

/** The house number before a street's name. It looks past a lot or a unit, as in "345 (Lot 7) Sandy Creek Rd". */
function houseBefore(words: Word[], start: number): HouseNumber | null {
  const before = words[start - 1];
  if (!before || !hasDigit(before)) return null;
  const isUnit =
    !before.opensPart && UNIT_WORDS.has(words[start - 2]?.spelling ?? '');
  if (isUnit) return houseBefore(words, start - 2);
  return UNIT_WORDS.has(before.spelling.replace(/\d.*/, ''))
    ? houseBefore(words, start - 1)
    : parseHouseNumber(before.spelling);
}

export function openingsIn(words: Word[], suburb?: SuburbMatch): Opening[] {
  return words.flatMap((word, start) => {
    const before = words[start - 1];
    const opens =
      !before ||
      word.opensPart ||
      hasDigit(before) ||
      CORNER_WORDS.has(before.spelling);
    const house = houseBefore(words, start);
    const isSuburb = before && !house && suburb && start >= suburb.start;
    if (!opens || isSuburb) return [];
    const nextPart = words.findIndex(
      (next, at) => at > start && next.opensPart,
    );
    const partEnd = nextPart < 0 ? words.length : nextPart;
    return { start, house, limit: Math.min(partEnd, start + MAX_NAME_WORDS) };
  });
}

/** Each stem that a street beginning here could have. */
export function stemsAt(words: Word[], { start, limit }: Opening): string[] {
  const typed = words.slice(start, limit);
  return typed.map((_, at) => keyOf(typed.slice(0, at + 1)));
}

/** The stem as far as it has been typed, when the text ends in it. */
export function unfinishedStem(words: Word[], opening: Opening): string | null {
  const typed = words.slice(opening.start);
  const stem = keyOf(typed.slice(0, -1)) + typed.at(-1)!.spelling;
  const isUnfinished =
    opening.limit === words.length &&
    stemLength(typed) === typed.length &&
    !hasDigit(typed[0]!);
  return isUnfinished && stem.length >= MIN_LOOSE_LETTERS ? stem : null;
}

function typedStem(words: Word[], { start, limit }: Opening): Word[] {
  const typed = words.slice(start, limit);
  const typeAt = typed.findIndex(
    (word, at) => at > 0 && isStreetType(word.spelling),
  );
  return typed.slice(0, Math.max(0, typeAt));
}

/** The words before "St" or its like, when they could hold a typo. A numbered street's cannot. */
export function mistypedStem(words: Word[], opening: Opening): string | null {
  const stem = keyOf(typedStem(words, opening));
  return /^\D{4,20}$/.test(stem) ? stem : null;
}

/** Where the street's stem ends in the text, and whether it was typed exactly. */
function findStem(
  words: Word[],
  opening: Opening,
  name: Word[],
): { end: number; isExact: boolean } | null {
  const stem = stemOf(name);
  const exactAt = stemsAt(words, opening).indexOf(stem);
  if (exactAt >= 0) return { end: opening.start + exactAt + 1, isExact: true };
  const unfinished = unfinishedStem(words, opening);
  if (
    unfinished &&
    [stem, spelledKeyOf(name)].some(key => key.startsWith(unfinished))
  ) {
    return { end: words.length, isExact: false };
  }
  const mistyped = mistypedStem(words, opening);
  return mistyped && isWithinTypos(mistyped, stem, 1)
    ? { end: opening.start + typedStem(words, opening).length, isExact: false }
    : null;
}

/** Reads the text from an opening as this street's name. Its type may be left out, but may not be another. */
export function matchName(
  words: Word[],
  opening: Opening,
  name: Word[],
  suburb?: SuburbMatch,
): NameMatch | null {
  const stem = findStem(words, opening, name);
  if (!stem) return null;
  const ending = name.slice(stemLength(name));
  let { end } = stem;
  for (const word of ending) {
    if (end >= opening.limit || words[end]!.key !== word.key) break;
    end++;
  }
  const hasType = end > stem.end || ending.length === 0;
  const next = end < opening.limit ? words[end]! : undefined;
  if (
    next &&
    !hasType &&
    end === words.length - 1 &&
    beginsStreetType(next.spelling)
  ) {
    if (!ending[0]!.spelling.startsWith(next.spelling)) return null;
    end++;
  } else if (
    next &&
    end === stem.end &&
    isStreetType(next.spelling) &&
    suburb?.start !== end
  ) {
    return null;
  }
  const { start, house } = opening;
  return { start, end, house, isWhole: stem.isExact && hasType };
}
