import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { randomToken } from './secrets';

// Hashing shares Node's four worker threads with files and compression, and must leave them some.
const inTurn = pLimit(2);

let decoy: Promise<string> | undefined;

// Keyboards send an accented letter as one code point or as two.
const normalised = (password: string): string => password.normalize('NFKC');

/** argon2id, at the library's defaults of 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> =>
  inTurn(() => hash(normalised(password)));

/** Takes as long without a hash, so that the time does not tell whether an account exists. */
export async function passwordMatches(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  const against =
    passwordHash ?? (await (decoy ??= hashPassword(randomToken())));
  return inTurn(() => verify(against, normalised(password)));
}
