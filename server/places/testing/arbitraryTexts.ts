import { LIMITS } from '@pestwatch/contract';
import fc from 'fast-check';

const oneOf = (words: string) => fc.constantFrom(...words.split(' '));

const word = fc.oneof(
  oneOf('st rd street grove lane w east upper the of cnr unit lot rmb box'),
  oneOf('la wa sa nt in me or ct vic qld usa au new south wales'),
  oneOf('san jose santa maria kilda high park mary main victoria richmond'),
  oneOf('1 12 345 800 0872 4350 3182 12a 10-14 3/20 1/2 5th 99999999999'),
  oneOf(', , / - & ( ) # % _ \' " \\ \n \t ﬁ ½ ° İ ß 東京 \u0301 \u200b'),
  fc.stringMatching(/^[a-z]{1,9}$/),
  fc.string({ unit: 'grapheme', maxLength: 4 }),
);

/** Texts made of the words that the address reader treats specially, in any order, and often repeated. */
export const arbitraryText = fc
  .tuple(
    fc.array(word, { minLength: 1, maxLength: 30, size: 'max' }),
    fc.constantFrom(' ', ' ', ', ', ''),
    fc.constantFrom(30, 30, 3, 1),
  )
  .map(([words, gap, kept]) =>
    [...`${words.slice(0, kept).join(gap)}${gap}`.repeat(30 / kept)].reduce(
      (text, letter) =>
        (text + letter).length > LIMITS.addressChars ? text : text + letter,
      '',
    ),
  )
  .filter(text => text.trim() !== '');
