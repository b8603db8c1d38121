import { requestMoves } from '@pestwatch/contract';
import type {
  InspectionRequest,
  RequestChange,
  RequestSide,
  RequestStatus,
} from '@pestwatch/contract';
import { startOfMinute } from 'date-fns';
import { lockAsOwner, lockBusiness } from '../business/lock';
import type { Tx } from '../db/database';
import { transact } from '../db/transaction';
import type { Caller } from '../http/access';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { alertOtherSide } from './alertOtherSide';
import { readRequest } from './readRequests';

const LAST_INSTANT = new Date('9999-12-31T23:59:59Z');

/**
 * Gives the side that the caller acts for. Moves, closing and transfer all lock the business,
 * so each sees what the one before it did.
 */
async function lockForMove(
  tx: Tx,
  { userId, member }: Caller,
  request: InspectionRequest,
  to: RequestStatus,
  now: Date,
): Promise<RequestSide> {
  if (to === 'cancelled' && userId === request.residentId) {
    await lockBusiness(tx, request.businessId, now);
    return 'resident';
  }
  if (member?.businessId !== request.businessId)
    throw new Refusal('owner_only');
  await lockAsOwner(tx, member, now);
  return 'business';
}

function refuseMove(from: RequestStatus, to: RequestStatus): Refusal {
  if (from === 'pending' && to === 'cancelled') {
    return new Refusal('forbidden', {
      message: 'Only the resident can cancel a pending request. Decline it.',
    });
  }
  return new Refusal('wrong_state', {
    message:
      from === 'pending'
        ? 'Accept this request before completing it.'
        : `This request has already been ${from}.`,
  });
}

function checkSchedule(at: Date, now: Date): void {
  // A picker gives whole minutes, so the current minute is still allowed.
  const problem =
    (at < startOfMinute(now) && 'This time has passed. Choose a later one.') ||
    (at > LAST_INSTANT && 'This time is too far ahead.');
  if (problem)
    throw new Refusal('invalid', { fields: { scheduledAt: problem } });
}

export function moveRequest(
  services: Services,
  caller: Caller,
  id: string,
  { status, note, baseVersion, ...change }: RequestChange,
): Promise<InspectionRequest> {
  return transact(services.db, async tx => {
    const now = services.clock();
    const beforeLock = await readRequest(tx, caller, id);
    if (status === 'pending') {
      throw new Refusal('wrong_state', {
        message: 'A request cannot go back to pending.',
      });
    }
    const side = await lockForMove(tx, caller, beforeLock, status, now);
    const stored = await readRequest(tx, caller, id);

    const at =
      status === 'accepted' && change.scheduledAt
        ? new Date(change.scheduledAt)
        : undefined;
    const scheduledAt = at?.toISOString() ?? stored.scheduledAt;
    const alreadyDone =
      stored.status === status &&
      stored.scheduledAt === scheduledAt &&
      (!note || note === stored.note);
    if (alreadyDone) return stored;

    if (!requestMoves(side, stored.status).includes(status))
      throw refuseMove(stored.status, status);
    if (baseVersion !== undefined && baseVersion !== stored.version) {
      throw new Refusal('stale_version', {
        message:
          'This request has changed since you saw it, so nothing was done. Check it, then try again.',
      });
    }
    if (at) checkSchedule(at, now);

    const columns = {
      status,
      scheduledAt,
      note: note ?? '',
      version: stored.version + 1,
    };
    await tx
      .updateTable('inspectionRequests')
      .set(columns)
      .where('id', '=', id)
      .execute();
    const moved = { ...stored, ...columns };
    await alertOtherSide(tx, services, moved, {
      mover: side,
      rescheduled:
        stored.status === status && stored.scheduledAt !== scheduledAt,
    });
    return moved;
  });
}
