import { OPEN_REQUEST_STATUSES } from '@pestwatch/contract';
import { createRequestAlert } from '../alerts/createAlerts';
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
  for (const { id, residentId, scheduledAt } of cancelled) {
    await createRequestAlert(tx, services, {
      userId: residentId,
      requestId: id,
      side: 'resident',
      otherParty: business.name,
      status: 'cancelled',
      scheduledAt,
    });
  }
}
