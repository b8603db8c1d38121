import { randomUUID } from 'node:crypto';
import { dayIn } from '@pestwatch/contract';
import type { InspectionRequest, RequestInput } from '@pestwatch/contract';
import { lockBusiness } from '../business/lock';
import type { Tx } from '../db/database';
import { transact } from '../db/transaction';
import type { Caller } from '../http/access';
import { Refusal } from '../http/refusal';
import { suburbOf } from '../places/suburbOf';
import type { Services } from '../services';
import { announce } from './announce';
import { readRequest } from './readRequests';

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
        preferredDates: `${past} has passed where this company works. Choose ${today} or later.`,
      },
    });
  }
  return inOrder(dates);
}

const fingerprint = ({
  propertyId,
  preferredDates,
  message,
}: RequestInput | InspectionRequest): string =>
  JSON.stringify([propertyId, inOrder(preferredDates), message]);

export function sendRequest(
  services: Services,
  caller: Caller,
  { id = randomUUID(), ...input }: RequestInput,
): Promise<InspectionRequest> {
  return transact(services.db, async tx => {
    const now = services.clock();
    const business = await lockBusiness(tx, input.businessId, now);

    const isRepeat = await tx
      .selectFrom('inspectionRequests')
      .select('id')
      .where(eb =>
        eb.and({ id, residentId: caller.userId, businessId: business.id }),
      )
      .executeTakeFirst();
    if (isRepeat) {
      const earlier = await readRequest(tx, caller, id);
      // The same again succeeds even if its dates have since passed or the business has closed.
      if (fingerprint(earlier) === fingerprint(input)) return earlier;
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
      property: JSON.stringify(property),
      preferredDates: JSON.stringify(dates),
    };

    // The first reply was lost, and the resident changed the form before sending it again.
    if (isRepeat) {
      await tx
        .updateTable('inspectionRequests')
        .set(columns)
        .where('id', '=', id)
        .execute();
      return readRequest(tx, caller, id);
    }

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
    await announce(tx, services, request, 'resident');
    return request;
  });
}
