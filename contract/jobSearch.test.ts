import fc from 'fast-check';
import { expect, test } from 'vitest';
import { indexedWords, isSamePlace, placeTerm } from './jobPlace';
import type { JobPlace } from './jobPlace';
import { EMPTY_JOB } from './jobs';
import { holdsEvery, searchableWords, searchTerms } from './jobSearch';

const finds = (typed: string, text: string) =>
  holdsEvery(searchableWords(text), searchTerms(typed));

test.each([
  ['smi 12', '12 Smith St'],
  ['  SMITH,  st. ', '12 Smith St'],
  ['nguyen', 'Nguyễn'],
  ['Nguyễn', 'nguyen'],
  ['dang', 'Đặng'],
  ['ΠΑΠΑΔΟΠΟΥΛΟΣ', 'Παπαδόπουλος'],
  ['strasse', 'Straße'],
  ['obrien', 'O’Brien'],
  ["o'brien", 'OBrien'],
  ['brien', "O'Brien"],
  ['smith-jones', 'Jones, Smith'],
  ['12 smith', '3/12 Smith St'],
  ['0412345678', 'Jo 0412 345 678'],
  ['0412 345 678', 'Jo 0412345678'],
  ['jo 0412 34', 'Jo 0412345678'],
  ['0412-345678', 'ph:0412 345 678'],
  ['55501234', '(07) 5550 1234'],
  ['(07) 5550 1234', '0755501234'],
  ['王', '王小明'],
  ['x'.repeat(60), 'x'.repeat(70)],
  ['%_"*', 'anything'],
])('%s finds %s', (typed, text) => expect(finds(typed, text)).toBe(true));

test.each([
  ['mith', '12 Smith St'],
  ['smith rd', '12 Smith St'],
  ['312', '3/12 Smith St'],
  ['0412 345 679', '0412345678'],
  ['s%h', 'Smith'],
])('%s does not find %s', (typed, text) =>
  expect(finds(typed, text)).toBe(false),
);

test('any text is found by itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => finds(text, text)),
    { seed: 1, numRuns: 500 },
  );
});

const PIN = { lat: -27.46, lng: 153 };
const at = (address: string, metresNorth: number | null = 0): JobPlace =>
  metresNorth === null
    ? { address, lat: null, lng: null }
    : { address, lat: PIN.lat + metresNorth / 111_195, lng: PIN.lng };

test.each([
  [at('12 Smith St'), at('12 smith street, Paddington QLD 4064', 80), true],
  [at('3/12 Smith St'), at('Unit 3, 12 Smith Street'), true],
  [at('12 Smith St', null), at('12 Smith Street, Paddington'), true],
  [at('', 0), at('12 Smith St', 20), true],
  [at('The Old Mill', null), at('the old mill'), true],
  [at('12 St Kilda Rd'), at('12 Saint Kilda Road'), true],
  [at('12 St Kilda Rd'), at('12 St Johns Ave', 200), false],
  [at('12 The Parade'), at('12 The Strand', 200), false],
  [at('12 Smith St'), at('14 Smith St'), false],
  [at('3/12 Smith St'), at('4/12 Smith St'), false],
  [at('12 Smith St'), at('12 Smith St', 5000), false],
  [at('12 Smith St, Cairns', null), at('12 Smith St, Paddington'), false],
  [at('Smith St, Paddington'), at('Smith St, Paddington', 100), false],
  [at('', null), at('', null), false],
])('%o and %o are one place: %s', (one, other, same) => {
  expect([isSamePlace(one, other), isSamePlace(other, one)]).toEqual([
    same,
    same,
  ]);
});

test('the index finds every job at the same place', () => {
  const place = fc
    .tuple(
      fc.constantFrom(
        '',
        '12 Smith St',
        '12 Smith Street, Ashgrove',
        'Old Mill',
      ),
      fc.option(fc.integer({ min: 0, max: 90 })),
    )
    .map(([address, metres]) => at(address, metres));
  fc.assert(
    fc.property(place, place, (one, other) => {
      fc.pre(isSamePlace(one, other));
      const words = indexedWords({ ...EMPTY_JOB, suburb: null, ...other });
      return holdsEvery(words, [placeTerm(one)]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
