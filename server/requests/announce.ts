import type { InspectionRequest, RequestSide } from '@pestwatch/contract';
import { createRequestAlerts } from '../alerts/personalAlerts';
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

/** Tells the other side where the request now stands. Call it with the business locked, so that its owner cannot change. */
export async function announce(
  tx: Tx,
  services: Services,
  request: InspectionRequest,
  mover: RequestSide,
): Promise<void> {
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
  await createRequestAlerts(tx, services, [
    {
      ...reader,
      requestId: request.id,
      status: request.status,
      scheduledAt: request.scheduledAt,
    },
  ]);
}
