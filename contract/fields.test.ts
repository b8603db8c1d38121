import { expect, test } from 'vitest';
import { businessInput } from './business';
import {
  email,
  freeText,
  latitude,
  phone,
  plainDate,
  queryNumber,
  typedCode,
} from './fields';

test.each([
  '0412 345 678',
  '(02) 9123 4567',
  '1300 123 456',
  '13 12 34',
  '+61 412 345 678',
  '(415) 555-0132',
  '+61 (0)2 9123 4567',
  '(415) 555\u20110132',
])('the phone number %s is kept as typed', typed =>
  expect(phone.parse(typed)).toBe(typed),
);

test.each(['', '12345', 'call me', '0412 345 678 901 234 567'])(
  '"%s" is not a phone number',
  typed => {
    expect(phone.safeParse(typed).success).toBe(false);
  },
);

test.each(['PMT-0-12345', 'TPCL #877175', '0012345', 'N/A'])(
  'the licence %s is kept as typed',
  typed => {
    expect(businessInput.shape.licenceNo.parse(typed)).toBe(typed);
  },
);

test('an email is trimmed and loses its case', () => {
  expect(email.parse("  O'Neil+Pests@Example.COM ")).toBe(
    "o'neil+pests@example.com",
  );
  expect(email.safeParse('name@example').success).toBe(false);
  expect(email.safeParse('a@example.com\r\nBcc: b@example.com').success).toBe(
    false,
  );
});

test('a code is read without regard to case, spaces or dashes', () => {
  expect(typedCode.parse(' ab3 - k9x ')).toBe('AB3K9X');
});

test('text keeps emoji, and refuses what a database cannot store', () => {
  expect(freeText(20).parse('Nest 🐜\n')).toBe('Nest 🐜\n');
  expect(freeText(20).safeParse('a\u0000b').success).toBe(false);
  expect(freeText(20).safeParse('\ud83d').success).toBe(false);
});

test('an impossible date is refused', () => {
  expect(plainDate.safeParse('2028-02-29').success).toBe(true);
  expect(plainDate.safeParse('2027-02-29').success).toBe(false);
});

test('0 in a query is a latitude, and an empty value is not', () => {
  expect(queryNumber(latitude).parse('0')).toBe(0);
  expect(queryNumber(latitude).safeParse('').success).toBe(false);
});

test('a phone number pasted from contacts loses its invisible marks', () => {
  expect(phone.parse('\u202a+61 412 345 678\u202c')).toBe('+61 412 345 678');
});
