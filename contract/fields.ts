import { z } from 'zod';
import { LIMITS } from './limits';

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\uD800-\uDFFF]/u;
const isStorable = (value: string): boolean => !UNSTORABLE.test(value);

/** Text as typed, spaces and line breaks included. */
export const freeText = (max: number, missing = 'Enter text.'): z.ZodString =>
  z
    .string(missing)
    .max(max, {
      // A function, because the first toLocaleString delays the app's start by loading Intl.
      error: () => `Use at most ${max.toLocaleString('en')} characters.`,
    })
    .refine(isStorable, 'This has a character that cannot be saved.');

export const requiredText = (max: number, missing: string): z.ZodString =>
  freeText(max, missing).trim().min(1, missing);

export const uuid = z.guid('This is not a valid id.').toLowerCase();
export const timestamp = z.string().meta({ format: 'date-time' });

const versionMessage = 'The version is a whole number from 1.';
export const recordVersion = z.int(versionMessage).min(1, versionMessage);

export const plainDate = z.iso
  .date({ error: 'Give a real date as YYYY-MM-DD.', abort: true })
  .refine(day => day >= '1970-01-01', 'Give a date from 1970 on.');

export const email = requiredText(LIMITS.emailChars, 'Enter an email address.')
  .toLowerCase()
  .regex(z.regexes.html5Email, 'Enter an email like name@example.com.')
  .regex(/@.+\../, 'Enter an email like name@example.com.');

export const newPassword = z
  .string('Choose a password.')
  .min(LIMITS.passwordMin, `Use at least ${LIMITS.passwordMin} characters.`)
  .max(LIMITS.passwordMax, `Use at most ${LIMITS.passwordMax} characters.`);

export const currentPassword = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(
    LIMITS.passwordMax,
    `A password has at most ${LIMITS.passwordMax} characters.`,
  );

export const phone = requiredText(30, 'Enter a phone number.')
  // A number copied from a phone's contacts comes wrapped in invisible marks.
  .overwrite(typed =>
    typed.replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, ''),
  )
  .regex(
    /^\(?\+?[\d\s()./\u2010-\u2014-]+$/,
    'Use digits, with spaces, brackets, dashes or + if you like.',
  )
  .regex(/^\D*(\d\D*){6,15}$/, 'A phone number has 6 to 15 digits.');

/** An invite or reset code, read without regard to case, spaces or dashes. */
export const typedCode = requiredText(40, 'Enter the code.').overwrite(code =>
  code.replace(/[\s-]/g, '').toUpperCase(),
);

const degrees = (name: string, bound: number): z.ZodNumber => {
  const message = `${name} is a number from -${bound} to ${bound}.`;
  return (
    z
      .number(message)
      .min(-bound, message)
      .max(bound, message)
      // PostgreSQL refuses to square a distance as small as 1e-200, and one such alarm would stop others publishing.
      .overwrite(angle => (Math.abs(angle) < 1e-12 ? 0 : angle))
  );
};
export const latitude = degrees('Latitude', 90);
export const longitude = degrees('Longitude', 180);

/** A number in a query string. An empty one is refused, not read as 0. */
export const queryNumber = (number: z.ZodNumber): z.ZodType<number> =>
  z.preprocess(
    value =>
      typeof value === 'string' && value.trim() ? Number(value) : value,
    number,
  );

export const idParams = z.object({ id: uuid });

const pageLimitMessage = `The limit is a whole number from 1 to ${LIMITS.pageMax}.`;
export const pageQuery = z.object({
  limit: queryNumber(
    z
      .number(pageLimitMessage)
      .int(pageLimitMessage)
      .min(1, pageLimitMessage)
      .max(LIMITS.pageMax, pageLimitMessage),
  ).default(LIMITS.pageDefault),
  cursor: freeText(300).optional(),
});
export type PageQuery = z.infer<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> => z.object({ items: z.array(item), nextCursor: z.string().nullable() });
