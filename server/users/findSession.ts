import { sql } from 'kysely';
import { sharedRead } from '../db/sharedRead';

/** Gives the session with its user and active membership, as one row or none. */
export const findSession = sharedRead(
  (db, wanted: { id: string }[]) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .leftJoin('memberships', join =>
        join
          .onRef('memberships.userId', '=', 'users.id')
          .on('memberships.status', '=', sql.lit('active')),
      )
      .leftJoin('businesses', 'businesses.id', 'memberships.businessId')
      .select([
        'sessions.id',
        'sessions.userId',
        'sessions.lastUsedAt',
        'users.name',
        'users.role',
        'users.mustConfirmEmail',
        'memberships.role as memberRole',
        'memberships.businessId',
        'businesses.name as businessName',
        'businesses.timeZone',
      ])
      .where(
        'sessions.id',
        'in',
        wanted.map(({ id }) => id),
      ),
  (row, { id }) => row.id === id,
);
