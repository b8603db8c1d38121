import type { InspectionRequest, RequestSide } from '@pestwatch/contract';
import { createRequestAlerts, signalUsers } from '../alerts/personalAlerts';
import type { Tx } from '../db/database';
import type { Services } from '../services';

async function ownerOf(tx: Tx, businessId: string): Promise<string> {
  const { userId } = await tx
    .selectFrom('memberships')
    .select('userId')
    .where(eb => eb.and({ businessId, role: 'owner', status: 'active' }))
    .executeTakeFirstOrThrow();
  return userId;
}

/**
 * Alerts the other side to a move, and marks the request's earlier alerts read, since they are out of date.
 * The business must be locked, so that its owner cannot change.
 */
export async function alertOtherSide(
  tx: Tx,
  services: Services,
  request: InspectionRequest,
  { mover, rescheduled = false }: { mover: RequestSide; rescheduled?: boolean },
): Promise<void> {
  const { id: requestId, status, scheduledAt, timeZone, note } = request;
  const reader =
    mover === 'business'
      ? ({
          side: 'resident',
          userId: request.residentId,
          otherParty: request.businessName,
        } as const)
      : ({
          side: 'business',
          userId: await ownerOf(tx, request.businessId),
          otherParty: request.resident.name,
        } as const);
  const outdated = await tx
    .updateTable('alerts')
    .set({ read: true })
    .where(eb => eb.and({ requestId, read: false }))
    .returning('userId')
    .execute();
  signalUsers(tx, services, outdated);
  await createRequestAlerts(tx, services, [
    { ...reader, requestId, status, scheduledAt, timeZone, note, rescheduled },
  ]);
}
