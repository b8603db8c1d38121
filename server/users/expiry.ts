import type { Services } from '../services';
import { SESSION_IDLE_MS } from './sessions';

/** Deletes expired sessions, mailed codes and throttle counters. */
export async function removeExpired({
  db,
  clock,
  signals,
}: Services): Promise<void> {
  const now = clock();
  const idleSince = new Date(now.getTime() - SESSION_IDLE_MS).toISOString();
  await db
    .deleteFrom('throttles')
    .where('endsAt', '<=', now.toISOString())
    .execute();
  for (const codes of ['passwordResets', 'emailCodes'] as const)
    await db
      .deleteFrom(codes)
      .where('expiresAt', '<=', now.toISOString())
      .execute();
  const ended = await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', idleSince)
    .returning('id')
    .execute();
  if (ended.length > 0)
    signals.send(
      'sessionsEnded',
      ended.map(session => session.id),
    );
}
