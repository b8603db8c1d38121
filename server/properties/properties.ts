import { randomUUID } from 'node:crypto';
import { LIMITS } from '@pestwatch/contract';
import type {
  Page,
  PageQuery,
  Property,
  PropertyFields,
  PropertyInput,
} from '@pestwatch/contract';
import { deleteAlertsOf } from '../alerts/changeAlerts';
import { lockUser } from '../users/users';
import { requireKnownTypes } from '../catalogue/requireKnownTypes';
import type { Db } from '../db/database';
import { transact } from '../db/transaction';
import { creationKey, readCursor, toPage } from '../http/paging';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { propertyColumns, toProperty } from './propertyRow';

/** Sent again with the same id, it stores the fields once more and makes no second property. */
export function addProperty(
  { db, clock }: Services,
  userId: string,
  { id = randomUUID(), ...fields }: PropertyInput,
): Promise<Property> {
  requireKnownTypes('types', fields.types);
  const columns = propertyColumns(fields);

  return transact(db, async tx => {
    await lockUser(tx, userId);
    const others = await tx
      .selectFrom('properties')
      .select('id')
      .where('userId', '=', userId)
      .where('id', '!=', id)
      .execute();
    if (others.length >= LIMITS.propertiesPerUser) {
      throw new Refusal('too_many_properties');
    }

    const row = await tx
      .insertInto('properties')
      .values({ id, userId, ...columns, createdAt: clock().toISOString() })
      .onConflict(conflict =>
        conflict
          .column('id')
          .doUpdateSet(columns)
          .where('properties.userId', '=', userId),
      )
      .returningAll()
      .executeTakeFirstOrThrow(() => new Refusal('not_found'));
    return toProperty(row);
  });
}

export function changeProperty(
  db: Db,
  userId: string,
  id: string,
  change: Partial<PropertyFields>,
): Promise<Property> {
  requireKnownTypes('types', change.types);

  return transact(db, async tx => {
    const stored = await tx
      .selectFrom('properties')
      .selectAll()
      .where('id', '=', id)
      .where('userId', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new Refusal('not_found'));
    const columns = propertyColumns({ ...toProperty(stored), ...change });
    await tx
      .updateTable('properties')
      .set(columns)
      .where('id', '=', id)
      .execute();
    return toProperty({ ...stored, ...columns });
  });
}

/** Its alerts go with it. */
export async function deleteProperty(
  db: Db,
  userId: string,
  id: string,
): Promise<void> {
  await deleteAlertsOf(db, userId, id);
  await transact(db, tx =>
    tx
      .deleteFrom('properties')
      .where('id', '=', id)
      .where('userId', '=', userId)
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('not_found')),
  );
}

export async function listProperties(
  db: Db,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Property>> {
  const [createdAt, id] = readCursor(cursor, creationKey) ?? ['', ''];
  const rows = await db
    .selectFrom('properties')
    .selectAll()
    .where('userId', '=', userId)
    .where(eb =>
      eb(eb.refTuple('createdAt', 'id'), '>', eb.tuple(createdAt, id)),
    )
    .orderBy('createdAt')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, row => [row.createdAt, row.id]);
  return { ...page, items: page.items.map(toProperty) };
}
