import { LIMITS } from '@pestwatch/contract';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { Db, Tx } from '../db/database';
import { afterCommit } from '../db/transaction';
import type { Caller } from '../http/access';
import type { Services } from '../services';
import { findSession } from './findSession';
import { digest, randomToken } from './secrets';

export const SESSION_IDLE_MS = LIMITS.sessionIdleDays * millisecondsInDay;

/** `lastUsedAt` is updated this rarely, so that most reads write nothing. */
const TOUCH_AFTER_MS = millisecondsInHour;

/** Who holds this token, and their rights at this moment, in one query. */
export async function authenticate(
  { db, clock, log, mailer }: Services,
  token: string,
): Promise<Caller | null> {
  const sessionId = digest(token);
  const [row] = await findSession(db, { id: sessionId });
  if (!row) return null;

  const now = clock();
  const idleMs = now.getTime() - Date.parse(row.lastUsedAt);
  if (idleMs >= SESSION_IDLE_MS) return null;
  if (idleMs >= TOUCH_AFTER_MS) {
    // A full disk must not stop people from reading.
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: now.toISOString() })
      .where('id', '=', sessionId)
      .execute()
      .catch((err: unknown) =>
        log.warn({ err }, 'The use of a session was not recorded'),
      );
  }

  const mustConfirmEmail = row.mustConfirmEmail && mailer.delivery === 'mail';
  if (row.mustConfirmEmail && !mustConfirmEmail) {
    // The server has stopped sending mail. Clear the flag for good, or a stranger's sign-up could later delete this account's data.
    await db
      .updateTable('users')
      .set({ mustConfirmEmail })
      .where('id', '=', row.userId)
      .execute();
  }

  const { userId, name, role, memberRole, businessId, businessName, timeZone } =
    row;
  const member =
    memberRole && businessId && businessName && timeZone
      ? {
          userId,
          name,
          role: memberRole,
          businessId,
          businessName,
          timeZone,
        }
      : null;
  return { sessionId, userId, role, mustConfirmEmail, member };
}

/** Returns the new session's token. */
export async function openSession(
  db: Db,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomToken();
  await db
    .insertInto('sessions')
    .values({ id: digest(token), userId, lastUsedAt: now.toISOString() })
    .execute();
  return token;
}

/** Ends a user's sessions, or `only` one, or all `except` one, and with them their live connections. */
export async function endSessions(
  tx: Tx,
  { signals }: Services,
  { userId, only, except }: { userId: string; only?: string; except?: string },
): Promise<void> {
  let query = tx.deleteFrom('sessions').where('userId', '=', userId);
  if (only) query = query.where('id', '=', only);
  if (except) query = query.where('id', '!=', except);
  const ended = await query.returning('id').execute();
  afterCommit(tx, () =>
    signals.send(
      'sessionsEnded',
      ended.map(session => session.id),
    ),
  );
}

/** At the limit, the session that was used longest ago ends, so that signing in is never refused. */
export async function makeRoomForSession(
  tx: Tx,
  { signals }: Services,
  userId: string,
): Promise<void> {
  const kept = tx
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('lastUsedAt', 'desc')
    .limit(LIMITS.sessionsPerUser - 1);
  const ended = await tx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'not in', kept)
    .returning('id')
    .execute();
  if (ended.length > 0)
    afterCommit(tx, () =>
      signals.send(
        'sessionsEnded',
        ended.map(session => session.id),
      ),
    );
}
