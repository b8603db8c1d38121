import { LIMITS, OPEN_REQUEST_STATUSES } from '@pestwatch/contract';
import { addHours, subHours } from 'date-fns';
import type { Tx } from '../db/database';
import { overBudget, Refusal } from '../http/refusal';

interface OpenRequest {
  id: string;
  businessId: string;
  propertyId: string | null;
  status: string;
}

/** The oldest first. Lock the user first, or parallel requests could all pass the checks. */
export function openRequestsOf(
  tx: Tx,
  residentId: string,
): Promise<OpenRequest[]> {
  return tx
    .selectFrom('inspectionRequests')
    .select(['id', 'businessId', 'propertyId', 'status'])
    .where('residentId', '=', residentId)
    .where('status', 'in', OPEN_REQUEST_STATUSES)
    .orderBy('createdAt')
    .execute();
}

/** The daily limit stops a loop of sending and cancelling, which would alert an owner without end. */
export async function requireRoomForRequest(
  tx: Tx,
  residentId: string,
  openCount: number,
  now: Date,
): Promise<void> {
  if (openCount >= LIMITS.openRequestsPerUser)
    throw new Refusal('too_many_open_requests');

  const firstToExpire = await tx
    .selectFrom('inspectionRequests')
    .select('createdAt')
    .where('residentId', '=', residentId)
    .where('createdAt', '>', subHours(now, 24).toISOString())
    .orderBy('createdAt', 'desc')
    .limit(1)
    .offset(LIMITS.requestsPerDay - 1)
    .executeTakeFirst();
  if (!firstToExpire) return;

  const retryAt = addHours(firstToExpire.createdAt, 24);
  throw overBudget(
    `An account can send ${LIMITS.requestsPerDay} inspection requests a day.`,
    retryAt.getTime() - now.getTime(),
  );
}
