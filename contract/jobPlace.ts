import { distanceKm, type Point } from './geo';
import type { Job } from './jobs';
import {
  holdsEvery,
  plainWords,
  searchableWords,
  searchTerms,
  shortenedWord,
  wordsOfJob,
  type SearchedFields,
  type SearchTerm,
} from './jobSearch';

export type JobPlace = Pick<Job, 'address' | 'lat' | 'lng'>;

/** How far apart two pins of one numbered address may be, as on a farm. */
const SAME_ADDRESS_KM = 1;
/** How far apart two pins of one house may be, when there is no number to compare. */
const SAME_HOUSE_KM = 0.025;
/** Squares of about 50 m, so that pins of one house lie in the same square or in neighbours. */
const SQUARES_PER_DEGREE = 2000;

const NUMBER_LABEL = /^(unit|u|flat|apt|apartment|shop|suite|level|lot|no)$/;
/** These do not tell The Parade from The Strand, or St Kilda Rd from St Johns Ave. */
const NAME_PREFIX = /^(the|st|saint)$/;

const pinOf = ({ lat, lng }: JobPlace): Point | null =>
  lat === null || lng === null ? null : { lat, lng };

/** The numbers and the street's first word: the same for "3/12 Smith St" and "Unit 3, 12 Smith Street, Ashgrove". */
function houseOf(address: string): string | undefined {
  const words = plainWords(address).filter(
    word => !NUMBER_LABEL.test(word) && !NAME_PREFIX.test(word),
  );
  return /(?:^| )((?:\d\S* )+[^\d ]\S*)/.exec(words.join(' '))?.[1];
}

const includesAddress = (one: JobPlace, other: JobPlace): boolean =>
  holdsEvery(searchableWords(one.address), searchTerms(other.address));

/** Numbered addresses decide first, because neighbours can share the pin of their street or building. */
export function isSamePlace(one: JobPlace, other: JobPlace): boolean {
  const [pin, otherPin] = [pinOf(one), pinOf(other)];
  const km = pin && otherPin && distanceKm(pin, otherPin);
  if (km !== null && km > SAME_ADDRESS_KM) return false;

  const [house, otherHouse] = [houseOf(one.address), houseOf(other.address)];
  if (house && otherHouse) {
    return (
      house === otherHouse &&
      (km !== null ||
        includesAddress(one, other) ||
        includesAddress(other, one))
    );
  }
  if (km !== null) return km <= SAME_HOUSE_KM;
  const name = plainWords(one.address).join();
  return name !== '' && name === plainWords(other.address).join();
}

// A place is indexed as words between two "@", which nobody can type into a search.

function addressWords({ address }: JobPlace): string[] {
  const name = houseOf(address) ?? plainWords(address).join(' ');
  return name ? [`@${shortenedWord(name.replace(/ /g, '@'))}@`] : [];
}

function squareWords(place: JobPlace, offsets: number[]): string[] {
  const pin = pinOf(place);
  if (!pin) return [];
  const row = Math.floor((pin.lat + 91) * SQUARES_PER_DEGREE);
  const column = Math.floor((pin.lng + 181) * SQUARES_PER_DEGREE);
  return offsets.flatMap(north =>
    offsets.map(east => `@${row + north}x${column + east}@`),
  );
}

/** What the server stores to find a job by its words or by its place. */
export function indexedWords(job: SearchedFields & JobPlace): string {
  return [wordsOfJob(job), ...addressWords(job), ...squareWords(job, [0])].join(
    ' ',
  );
}

/** Held by the `indexedWords` of every job at the same place, and of some near it. */
export function placeTerm(place: JobPlace): SearchTerm {
  return [...addressWords(place), ...squareWords(place, [-1, 0, 1])].map(
    word => [word],
  );
}
