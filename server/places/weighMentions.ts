import { gazetteer, type Locality } from './gazetteer';
import { isSuburbPosition, type Mention } from './mentions';
import { POINTS, postcodeOf, qualifierPoints, regionWords } from './qualifiers';
import { isStreetType } from './vocabulary';
import { hasDigit, type Word } from './words';

export interface SuburbMatch extends Mention {
  locality: Locality;
  /** How well the whole text reads as an address in this locality. */
  fit: number;
  /** The part of `fit` that the words after the name earn. */
  qualifiers: number;
}

const KIND_POINTS: Record<Mention['kind'], number> = {
  name: 0,
  alias: -0.5,
  prefix: -2,
  typo: -3,
  postcode: -5,
};
const POSITION_POINTS = { afterPlainWord: -2.5, afterHouseNumber: -4 };
/** Below this the words match a name only by chance. */
export const MIN_FIT = -4.5;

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
  return hasDigit(before)
    ? POSITION_POINTS.afterHouseNumber
    : POSITION_POINTS.afterPlainWord;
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

/** "12 Kelvin Grove" is a house, unless the suburb's state or postcode goes with it. */
function isNumberedStreet(
  words: Word[],
  { start, end, kind }: Mention,
  locality: Locality,
): boolean {
  const before = words[start - 1];
  return (
    kind !== 'postcode' &&
    before !== undefined &&
    hasDigit(before) &&
    isStreetType(words[end - 1]!.spelling) &&
    !words.slice(0, start).some(word => isStreetType(word.spelling)) &&
    !locality.postcodes.includes(postcodeOf(before)) &&
    qualifierPoints(words, end, locality) <= 0
  );
}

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
    if (isNumberedStreet(words, mention, locality)) continue;
    const qualifiers = qualifierPoints(words, end, locality);
    const fit =
      KIND_POINTS[kind] +
      (end - start) * POINTS.explainedWord +
      positionPoints(words, mention, locality) +
      qualifiers;
    if (fit < MIN_FIT) continue;
    matches.push({ id, start, end, kind, locality, fit, qualifiers });
  }
  return matches;
}
