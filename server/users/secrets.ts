import { hash, randomBytes, randomInt } from 'node:crypto';

// Without 0, O, 1, I and L, which are misread.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const MAILED_CODE_CHARS = 8;

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** A code for a person to type. */
export const randomCode = (length: number): string =>
  Array.from(
    { length },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');

export const digest = (secret: string): string =>
  hash('sha256', secret, 'base64url');
