import { CATALOGUE, allSpecies, findReportType } from './catalogue';
import type { Job, JobFields } from './jobs';

/**
 * One typed word or number, as the ways in which a job can hold it. A way is a list of word beginnings,
 * all of which the job needs: "o'brien" is `[['o', 'brien'], ['obrien']]`.
 */
export type SearchTerm = string[][];

const WORD_CHARS = 40;
const MOST_JOINED_PARTS = 8;
/** So that "3/12 Smith St" is not also number 312. */
const SHORTEST_JOINED_NUMBER = 5;

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ħ: 'h',
  ı: 'i',
  þ: 'th',
  ς: 'σ',
};

function withoutCaseOrAccents(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\s!-~]/gu, letter =>
      /[\p{M}\p{Cf}ʼʻ]/u.test(letter) ? '' : (PLAIN_LETTERS[letter] ?? letter),
    );
}

export const shortenedWord = (word: string): string =>
  word.length > WORD_CHARS ? [...word].slice(0, WORD_CHARS).join('') : word;

/** Splits at spaces, then each piece at its punctuation. The groups of a phone number make one piece. */
function piecesOf(text: string): string[][] {
  return withoutCaseOrAccents(text)
    .replace(/(\d)[\s().\u2010-\u2014-]+(?=\d)/g, '$1-')
    .split(/\s+/)
    .map(piece => piece.match(/[\p{L}\p{N}]+/gu)?.map(shortenedWord) ?? [])
    .filter(parts => parts.length > 0);
}

export const plainWords = (text: string): string[] => piecesOf(text).flat();

function joined(parts: string[]): string | undefined {
  const word = parts.join('');
  return parts.length < 2 ||
    (/^\d/.test(word) && word.length < SHORTEST_JOINED_NUMBER)
    ? undefined
    : shortenedWord(word);
}

export function searchTerms(typed: string): SearchTerm[] {
  return piecesOf(typed).map(parts => {
    const whole = joined(parts);
    return whole ? [parts, [whole]] : [parts];
  });
}

/** Each word once, after a space. "(07) 5550 1234" gives its groups, and also 0755501234 and 55501234. */
export function searchableWords(text: string): string {
  const words = new Set<string>();
  for (const parts of piecesOf(text)) {
    parts.forEach((part, start) => {
      words.add(part);
      words.add(joined(parts.slice(start, start + MOST_JOINED_PARTS)) ?? part);
    });
  }
  return ['', ...words].join(' ');
}

/** The rule of the job search: every typed word starts one of the `searchableWords`. */
export function holdsEvery(words: string, terms: SearchTerm[]): boolean {
  return terms.every(ways =>
    ways.some(starts => starts.every(start => words.includes(` ${start}`))),
  );
}

export type SearchedFields = JobFields & Pick<Job, 'suburb'>;

const SPECIES = new Map(allSpecies(CATALOGUE).map(entry => [entry.id, entry]));

/** A job with no named species goes by its type. */
function pestNames(job: SearchedFields, id: string | null): string {
  const species = SPECIES.get(id ?? '');
  const secondName =
    species?.scientificName ?? findReportType(CATALOGUE, job.type)?.name;
  const ownName = id === 'other' ? job.otherSpecies : '';
  return [species?.name, secondName, ownName].join(' ');
}

export function wordsOfJob(job: SearchedFields): string {
  const texts = [
    job.client,
    job.address,
    job.suburb,
    ...[job.species, ...job.alsoFound].map(id => pestNames(job, id)),
    job.nothingFound ? 'nothing found' : '',
    job.notes,
  ];
  // The commas keep a number at the end of one text apart from one at the start of the next.
  return searchableWords(texts.join(' , '));
}
