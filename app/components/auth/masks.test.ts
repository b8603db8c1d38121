import { phone } from '@pestwatch/contract';
import fc from 'fast-check';
import { formatWithMask, type Mask } from 'react-native-mask-input';
import { licenceMask, phoneMask } from './masks';

const typed = (text: string, mask: Mask): string =>
  [...text].reduce(
    (shown, key) => formatWithMask({ text: shown + key, mask }).masked,
    '',
  );

test.each([
  '0412 345 678',
  '(02) 9123 4567',
  '1300 123 456',
  '13 12 34',
  '+61 412 345 678',
  '(415) 555-0132',
])('the phone %s is kept as typed, and accepted', text => {
  expect(typed(text, phoneMask)).toBe(text);
  expect(phone.parse(text)).toBe(text);
});

test.each([
  ['0412345678', '0412 345 678'],
  ['0291234567', '02 9123 4567'],
  ['+61412345678', '+61 412 345 678'],
  ['4155550132', '4155550132'],
])('%s is shown as %s', (text, shown) => {
  expect(typed(text, phoneMask)).toBe(shown);
});

test('neither mask ever drops a character', () => {
  const anyText = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.stringMatching(/^(04|1300|\+614)\d{4,12}$/),
    fc.constantFrom('PMT-0-12345', 'TPCL #877175', '0012345', 'N/A'),
  );
  fc.assert(
    fc.property(anyText, text => {
      expect(typed(text, licenceMask)).toBe(text);
      expect(typed(text, phoneMask).replaceAll(' ', '')).toBe(
        text.replaceAll(' ', ''),
      );
    }),
    { seed: 1 },
  );
});
