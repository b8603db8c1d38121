import { requestMover, requestMoves } from '@pestwatch/contract';
import type {
  InspectionRequest,
  RequestChange,
  RequestSide,
} from '@pestwatch/contract';
import { startOfMinute } from 'date-fns';
import { lockAsOwner, lockBusiness } from '../business/lock';
import type { Tx } from '../db/database';
import { transact } from '../db/transaction';
import type { Caller } from '../http/access';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { announce } from './announce';
import { readRequest } from './readRequests';

const LAST_INSTANT = new Date('9999-12-31T23:59:59Z');

/** Moves, closing and transfer all take the business's lock, so each sees what the one before it did. */
async function lockAsMover(
  tx: Tx,
  { userId, member }: Caller,
  request: InspectionRequest,
  mover: RequestSide,
  now: Date,
): Promise<void> {
  if (mover === 'business') {
    if (member?.businessId !== request.businessId)
      throw new Refusal('owner_only');
    await lockAsOwner(tx, member, now);
    return;
  }
  if (userId !== request.residentId) {
    throw new Refusal('forbidden', {
      message: 'Only the resident who sent this request can cancel it.',
    });
  }
  await lockBusiness(tx, request.businessId, now);
}

function checkSchedule(at: Date, now: Date): void {
  // A picker gives whole minutes, so the minute under way still counts.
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
  { status, ...change }: RequestChange,
): Promise<InspectionRequest> {
  return transact(services.db, async tx => {
    const now = services.clock();
    const seen = await readRequest(tx, caller, id);
    const mover = requestMover(status);
    if (!mover) {
      throw new Refusal('wrong_state', {
        message: 'A request cannot go back to pending.',
      });
    }
    await lockAsMover(tx, caller, seen, mover, now);
    const stored = await readRequest(tx, caller, id);

    const at =
      status === 'accepted' && change.scheduledAt
        ? new Date(change.scheduledAt)
        : undefined;
    const scheduledAt = at?.toISOString() ?? stored.scheduledAt;
    if (stored.status === status && stored.scheduledAt === scheduledAt)
      return stored;

    if (!requestMoves(mover, stored.status).includes(status)) {
      throw new Refusal('wrong_state', {
        message:
          stored.status === 'pending'
            ? 'Accept this request before completing it.'
            : `This request has already been ${stored.status}.`,
      });
    }
    if (at) checkSchedule(at, now);

    await tx
      .updateTable('inspectionRequests')
      .set({ status, scheduledAt })
      .where('id', '=', id)
      .execute();
    const moved = { ...stored, status, scheduledAt };
    await announce(tx, services, moved, mover);
    return moved;
  });
}
