import { sql } from 'kysely';
import { batched } from '../db/batched';
import { compileOnce } from '../db/compileOnce';
import type { Db } from '../db/database';

const sessionQuery = (count: number) =>
  compileOnce((db, ids: string[]) =>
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
        'memberships.role as memberRole',
        'memberships.businessId',
        'businesses.name as businessName',
        'businesses.timeZone',
      ])
      .where(
        'sessions.id',
        'in',
        Array.from({ length: count }, (_, index) => ids[index] as string),
      ),
  );

type SessionQuery = ReturnType<typeof sessionQuery>;
type SessionRow = Awaited<ReturnType<SessionQuery>>[number];

const queriesByCount: SessionQuery[] = [];
const finders = new WeakMap<
  Db,
  (id: string) => Promise<SessionRow | undefined>
>();

/** Requests that arrive together share a round trip. Each is read after it arrived, so no right is stale. */
export function findSession(
  db: Db,
  id: string,
): Promise<SessionRow | undefined> {
  let find = finders.get(db);
  if (!find) {
    find = batched(async (ids: string[]) => {
      const rows = await (queriesByCount[ids.length] ??= sessionQuery(
        ids.length,
      ))(db, ids);
      return ids.map(wanted => rows.find(row => row.id === wanted));
    });
    finders.set(db, find);
  }
  return find(id);
}
