import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { transact } from '../db/transaction';
import { networkOf } from '../http/network';
import { overBudget } from '../http/refusal';
import type { Services } from '../services';
import { digest } from './secrets';

export const THROTTLE_MINUTES = 15;

interface Throttle {
  /** Tries from one network about one subject. */
  pair: number;
  network: number;
  /** More than `pair`, so that one attacker cannot shut the real person out. */
  subject: number;
  /** The window, where it is not THROTTLE_MINUTES. */
  minutes?: number;
  message?: string;
}

const MAILS_TO_ONE_ADDRESS = {
  pair: 10,
  network: 1000,
  subject: 20,
  minutes: minutesInDay,
};

export const THROTTLES = {
  password: { pair: 10, network: 100, subject: 100 },
  resetCode: { pair: 10, network: 100, subject: 100 },
  inviteCode: { pair: 10, network: 100, subject: 100 },
  resetMail: { pair: 3, network: 30, subject: 10 },
  inviteMail: { pair: 50, network: 100, subject: 50 },
  emailCode: { pair: 10, network: 100, subject: 100 },
  emailChange: { pair: 10, network: 100, subject: 10 },
  signUp: { pair: 10, network: 30, subject: 100 },
  inviteRecipient: {
    ...MAILS_TO_ONE_ADDRESS,
    message: 'Too many invites were mailed to this address.',
  },
  codeRecipient: {
    ...MAILS_TO_ONE_ADDRESS,
    message: 'Too many codes were mailed to this address.',
  },
  reactivation: {
    ...MAILS_TO_ONE_ADDRESS,
    message: 'This person was reactivated too often today.',
  },
} satisfies Record<string, Throttle>;

export interface Try {
  action: keyof typeof THROTTLES;
  ip: string;
  /** The email or account that it is about. */
  subject: string;
}

// Hashed, so that the table names no person and no address.
function countersOf({
  action,
  ip,
  subject,
}: Try): Record<'pair' | 'network' | 'subject', string> {
  const network = networkOf(ip);
  const key = (...parts: string[]): string =>
    digest(JSON.stringify([action, ...parts]));
  return {
    network: key(network, ''),
    subject: key('', subject),
    pair: key(network, subject),
  };
}

/** Counts a try in the database, which every process shares. A refused try is not counted. */
export async function countTry(
  { db, clock, settings }: Services,
  attempt: Try,
): Promise<void> {
  if (!settings.rateLimits) return;
  const now = clock();
  const {
    minutes = THROTTLE_MINUTES,
    message = 'Too many tries.',
    ...allowed
  }: Throttle = THROTTLES[attempt.action];
  const endsAt = addMinutes(now, minutes).toISOString();
  const counters = countersOf(attempt);
  const over = sql`throttles."endsAt" <= ${now.toISOString()}`;

  await transact(db, async tx => {
    for (const scope of ['network', 'subject', 'pair'] as const) {
      const counter = await tx
        .insertInto('throttles')
        .values({ key: counters[scope], tries: 1, endsAt })
        .onConflict(conflict =>
          conflict.column('key').doUpdateSet({
            tries: sql`case when ${over} then 1 else throttles.tries + 1 end`,
            endsAt: sql`case when ${over} then excluded."endsAt" else throttles."endsAt" end`,
          }),
        )
        .returning(['tries', 'endsAt'])
        .executeTakeFirstOrThrow();
      if (counter.tries > allowed[scope])
        throw overBudget(message, Date.parse(counter.endsAt) - now.getTime());
    }
  });
}

export async function refundTry(
  { db, settings }: Services,
  attempt: Try,
): Promise<void> {
  if (!settings.rateLimits) return;
  await transact(db, async tx => {
    for (const key of Object.values(countersOf(attempt))) {
      await tx
        .updateTable('throttles')
        .set({ tries: sql`tries - 1` })
        .where('key', '=', key)
        .execute();
    }
  });
}

/** Counts wrong guesses. Each is counted first and refunded if right, so that parallel guesses cannot outrun the count. */
export async function limitGuesses<Found>(
  services: Services,
  attempt: Try,
  guess: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
  await countTry(services, attempt);
  const found = await guess();
  if (found !== undefined) await refundTry(services, attempt);
  return found;
}

/** Counts a try only if `work` succeeds, so that a mail outage uses up nobody's tries. */
export async function limitSuccesses<Result>(
  services: Services,
  attempt: Try,
  work: () => Promise<Result>,
): Promise<Result> {
  await countTry(services, attempt);
  try {
    return await work();
  } catch (error) {
    await refundTry(services, attempt);
    throw error;
  }
}

/** Lets someone in again who has proved who they are another way. */
export async function forgetTries(db: Db, attempt: Try): Promise<void> {
  const { subject, pair } = countersOf(attempt);
  await db
    .deleteFrom('throttles')
    .where('key', 'in', [subject, pair])
    .execute();
}
