import { OPEN_REQUEST_STATUSES } from '@pestwatch/contract';
import { createRequestAlerts } from '../alerts/personalAlerts';
import type { Tx } from '../db/database';
import type { Services } from '../services';

/** For a business that is closing, and is locked. Each resident is told. */
export async function cancelOpenRequests(
  tx: Tx,
  services: Services,
  business: { id: string; name: string },
): Promise<void> {
  const cancelled = await tx
    .updateTable('inspectionRequests')
    .set({ status: 'cancelled' })
    .where('businessId', '=', business.id)
    .where('status', 'in', OPEN_REQUEST_STATUSES)
    .returning(['id', 'residentId', 'scheduledAt'])
    .execute();
  await createRequestAlerts(
    tx,
    services,
    cancelled.map(({ id, residentId, scheduledAt }) => ({
      userId: residentId,
      requestId: id,
      side: 'resident',
      otherParty: business.name,
      status: 'cancelled',
      scheduledAt,
    })),
  );
}
