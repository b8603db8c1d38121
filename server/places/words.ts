import { keyFormOf } from './vocabulary';

export interface Word {
  /** In lower case, without accents or apostrophes. */
  spelling: string;
  /** The same for every way of abbreviating the word. */
  key: string;
  /** Where it starts in the typed text. */
  offset: number;
  /** It opens the text, or follows a comma or a line break. */
  opensPart: boolean;
}

/** The words from `start` up to, but without, `end`. */
export interface Span {
  start: number;
  end: number;
}

const MAX_WORDS = 24;
// A range such as "69-95" or "12a - 14" is one word, and so is "N.S.W". "VIC3121" and "W26th" are two.
const WORD =
  /\d+[a-z]?\s?[-–]\s?\d+[a-z]?(?![\p{L}\d])|(?:[a-z]\.)+[a-z](?![\p{L}\d])|[nsew](?=\d)|[a-z]{2,3}(?=\d{4})|[\p{L}\p{N}][\p{L}\p{N}\p{M}'’`]*|&/giu;
const PLAIN = /^[a-z\d]+$/;

function spellingOf(typed: string): string {
  const lower = typed.toLowerCase();
  if (PLAIN.test(lower)) return lower;
  if (lower === '&') return 'and';
  return lower
    .normalize('NFKD')
    .replace(/[\p{M}\s.'’`]/gu, '')
    .replace('–', '-')
    .replaceAll('ß', 'ss');
}

/** A longer text keeps its last words, where the suburb is. */
export function wordsOf(text: string): Word[] {
  const words: Word[] = [];
  let previousEnd = 0;
  for (const { 0: typed, index: offset } of text.matchAll(WORD)) {
    const spelling = spellingOf(typed);
    words.push({
      spelling,
      key: keyFormOf(spelling),
      offset,
      opensPart:
        words.length === 0 || /[,;()\n]/.test(text.slice(previousEnd, offset)),
    });
    previousEnd = offset + typed.length;
  }
  return words.slice(-MAX_WORDS);
}

/** Joined without spaces, so that "Kippa-Ring", "Kippa Ring" and "Kipparing" are one key. */
export const keyOf = (words: Word[]): string =>
  words.map(word => word.key).join('');

export const spelledKeyOf = (words: Word[]): string =>
  words.map(word => word.spelling).join('');

export const nameKey = (name: string): string => keyOf(wordsOf(name));

/** Those words as they were typed, without the punctuation that follows them. */
export const textOf = (
  text: string,
  words: Word[],
  { start, end }: Span,
): string =>
  start < end
    ? text
        .slice(words[start]?.offset, words[end]?.offset)
        .replace(/[\s,;(]+$/, '')
    : '';

export const hasDigit = (word: Word): boolean => /\d/.test(word.spelling);

/** For data that comes in capitals. Mixed case is kept as it is. */
export function titleCase(name: string): string {
  if (name !== name.toUpperCase()) return name;
  return name
    .toLowerCase()
    .replace(/(?<=^|[\s(/.-]|\b[od]['’]|\bmc)\p{L}/gu, letter =>
      letter.toUpperCase(),
    )
    .replace(/(?<= )(Of|And)(?= )/g, word => word.toLowerCase())
    .replace(/\b(Raaf|Hmas|Anu|[NS][ew])\b/g, word => word.toUpperCase());
}
