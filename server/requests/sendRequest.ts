import { randomUUID } from 'node:crypto';
import { dayIn, formatDay } from '@pestwatch/contract';
import type { InspectionRequest, RequestInput } from '@pestwatch/contract';
import { lockBusiness } from '../business/lock';
import type { Tx } from '../db/database';
import { transact } from '../db/transaction';
import type { Caller } from '../http/access';
import { Refusal } from '../http/refusal';
import { suburbOf } from '../places/suburbOf';
import type { Services } from '../services';
import { lockUser } from '../users/users';
import { alertOtherSide } from './alertOtherSide';
import { readRequest } from './readRequests';
import { openRequestsOf, requireRoomForRequest } from './requestBudget';

async function placeOf(
  tx: Tx,
  userId: string,
  propertyId: string,
): Promise<InspectionRequest['property']> {
  const property = await tx
    .selectFrom('properties')
    .select(['label', 'address', 'lat', 'lng'])
    .where(eb => eb.and({ id: propertyId, userId }))
    .executeTakeFirst();
  if (!property) {
    throw new Refusal('not_found', {
      fields: { propertyId: 'Choose one of your own properties.' },
    });
  }
  return { ...property, suburb: suburbOf(property.address, property) };
}

const inOrder = (dates: string[]): string[] => [...new Set(dates)].sort();

/** The inspection happens where the business works, so its calendar says what today is. */
function upcomingDates(dates: string[], timeZone: string, now: Date): string[] {
  const today = dayIn(timeZone, now);
  const past = dates.find(date => date < today);
  if (past) {
    throw new Refusal('invalid', {
      fields: {
        preferredDates: `${formatDay(past)} has passed where this company works. Choose ${formatDay(today)} or later.`,
      },
    });
  }
  return inOrder(dates);
}

type Content = Pick<RequestInput, 'preferredDates' | 'message' | 'phone'> & {
  propertyId: string | null;
};

const fingerprint = (request: Content): string =>
  JSON.stringify([
    request.propertyId,
    inOrder(request.preferredDates),
    request.message,
    request.phone ?? null,
  ]);

export function sendRequest(
  services: Services,
  caller: Caller,
  { id = randomUUID(), ...input }: RequestInput,
): Promise<InspectionRequest> {
  return transact(services.db, async tx => {
    const now = services.clock();
    const business = await lockBusiness(tx, input.businessId, now);
    await lockUser(tx, caller.userId);

    const earlier = await tx
      .selectFrom('inspectionRequests')
      .selectAll()
      .where(eb =>
        eb.and({ id, residentId: caller.userId, businessId: business.id }),
      )
      .executeTakeFirst();
    if (earlier) {
      // An exact repeat succeeds even if its dates have since passed or the business has closed.
      if (fingerprint(earlier) === fingerprint(input))
        return readRequest(tx, caller, id);
      if (earlier.status !== 'pending') {
        throw new Refusal('wrong_state', {
          message: `This request was sent without your latest changes, and has already been ${earlier.status}.`,
        });
      }
    }

    if (business.closedAt) throw new Refusal('business_closed');
    const property = await placeOf(tx, caller.userId, input.propertyId);
    const dates = upcomingDates(input.preferredDates, business.timeZone, now);
    const columns = {
      ...input,
      phone: input.phone ?? null,
      property: JSON.stringify(property),
      preferredDates: JSON.stringify(dates),
    };

    const open = await openRequestsOf(tx, caller.userId);
    const waiting = open.find(
      other =>
        other.id !== id &&
        other.status === 'pending' &&
        other.businessId === business.id &&
        other.propertyId === input.propertyId,
    );
    if (waiting)
      throw new Refusal('request_pending', {
        extra: { requestId: waiting.id },
      });

    // The first reply was lost, and the resident changed the form before sending it again.
    if (earlier) {
      await tx
        .updateTable('inspectionRequests')
        .set({ ...columns, version: earlier.version + 1 })
        .where('id', '=', id)
        .execute();
      return readRequest(tx, caller, id);
    }

    await requireRoomForRequest(tx, caller.userId, open.length, now);
    const inserted = await tx
      .insertInto('inspectionRequests')
      .values({
        ...columns,
        id,
        residentId: caller.userId,
        status: 'pending',
        createdAt: now.toISOString(),
      })
      .onConflict(conflict => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted) {
      throw new Refusal('invalid', {
        fields: { id: 'This id is in use. Make a new one.' },
      });
    }

    const request = await readRequest(tx, caller, id);
    await alertOtherSide(tx, services, request, { mover: 'resident' });
    return request;
  });
}
