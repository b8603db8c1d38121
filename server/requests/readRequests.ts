import { OPEN_REQUEST_STATUSES } from '@pestwatch/contract';
import type {
  InspectionRequest,
  RequestListQuery,
  RequestPage,
  RequestSide,
} from '@pestwatch/contract';
import { expressionBuilder } from 'kysely';
import type { Expression, InferResult, SqlBool } from 'kysely';
import type { Db, Tables } from '../db/database';
import { memberOf } from '../http/access';
import type { Caller } from '../http/access';
import { creationKey, readCursor, toPage } from '../http/paging';
import { Refusal } from '../http/refusal';

/** Every read goes through this, since a request holds a resident's contact details. */
function visibleTo(caller: Caller, side?: RequestSide): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'inspectionRequests'>();
  const sent = eb('inspectionRequests.residentId', '=', caller.userId);
  if (side === 'resident' || (!side && !caller.member)) return sent;
  const { businessId } = memberOf({ caller });
  const received = eb('inspectionRequests.businessId', '=', businessId);
  return side ? received : eb.or([sent, received]);
}

const withParties = (db: Db) =>
  db
    .selectFrom('inspectionRequests')
    .innerJoin('users', 'users.id', 'inspectionRequests.residentId')
    .innerJoin('businesses', 'businesses.id', 'inspectionRequests.businessId')
    .selectAll('inspectionRequests')
    .select([
      'businesses.name as businessName',
      'businesses.timeZone',
      'users.name',
      'users.email',
      'users.phone as profilePhone',
    ]);

type Row = InferResult<ReturnType<typeof withParties>>[number];

function toRequest({
  name,
  email,
  phone,
  profilePhone,
  ...request
}: Row): InspectionRequest {
  return {
    ...request,
    resident: { name, email, phone: phone ?? profilePhone },
  };
}

export async function readRequest(
  db: Db,
  caller: Caller,
  id: string,
): Promise<InspectionRequest> {
  const row = await withParties(db)
    .where('inspectionRequests.id', '=', id)
    .where(visibleTo(caller))
    .executeTakeFirst();
  if (!row) throw new Refusal('not_found');
  return toRequest(row);
}

export async function listRequests(
  db: Db,
  caller: Caller,
  { side, status, limit, cursor }: RequestListQuery,
): Promise<RequestPage> {
  const visible = visibleTo(caller, side);
  const after = readCursor(cursor, creationKey);

  let page = withParties(db)
    .where(visible)
    .orderBy('inspectionRequests.createdAt', 'desc')
    .orderBy('inspectionRequests.id', 'desc')
    .limit(limit + 1);
  if (status) page = page.where('inspectionRequests.status', '=', status);
  if (after) {
    page = page.where(({ eb, refTuple, tuple }) =>
      eb(
        refTuple('inspectionRequests.createdAt', 'inspectionRequests.id'),
        '<',
        tuple(...after),
      ),
    );
  }

  const [rows, { openCount }] = await Promise.all([
    page.execute(),
    db
      .selectFrom('inspectionRequests')
      .select(eb => eb.fn.countAll<number>().as('openCount'))
      .where(visible)
      .where('status', 'in', OPEN_REQUEST_STATUSES)
      .executeTakeFirstOrThrow(),
  ]);
  return {
    ...toPage(rows.map(toRequest), limit, row => [row.createdAt, row.id]),
    openCount,
  };
}
