import { OPEN_REQUEST_STATUSES } from '@pestwatch/contract';
import { createRequestAlerts } from '../alerts/personalAlerts';
import type { Tx } from '../db/database';
import type { Services } from '../services';

const CANCELLED = {
  status: 'cancelled',
  note: '',
  rescheduled: false,
} as const;

/** For a business that is closing, and is locked. Each resident is alerted, and their earlier alerts about the request are marked read. */
export async function cancelOpenRequests(
  tx: Tx,
  services: Services,
  business: { id: string; name: string; timeZone: string },
): Promise<void> {
  const open = tx
    .selectFrom('inspectionRequests')
    .select('id')
    .where('businessId', '=', business.id)
    .where('status', 'in', OPEN_REQUEST_STATUSES);
  await tx
    .updateTable('alerts')
    .set({ read: true })
    .where('requestId', 'in', open)
    .where('read', '=', false)
    .execute();
  const cancelled = await tx
    .updateTable('inspectionRequests')
    .set(eb => ({
      status: 'cancelled',
      note: '',
      version: eb('version', '+', 1),
    }))
    .where('businessId', '=', business.id)
    .where('status', 'in', OPEN_REQUEST_STATUSES)
    .returning(['id as requestId', 'residentId as userId', 'scheduledAt'])
    .execute();
  await createRequestAlerts(
    tx,
    services,
    cancelled.map(request => ({
      ...request,
      ...CANCELLED,
      side: 'resident',
      otherParty: business.name,
      timeZone: business.timeZone,
    })),
  );
}

/**
 * For an account that is being deleted, and is locked. Its open requests are deleted,
 * and each business is alerted with nothing that identifies the resident.
 */
export async function withdrawOpenRequests(
  tx: Tx,
  services: Services,
  residentId: string,
): Promise<void> {
  const withdrawn = await tx
    .deleteFrom('inspectionRequests')
    .where('residentId', '=', residentId)
    .where('status', 'in', OPEN_REQUEST_STATUSES)
    .returning(['businessId', 'scheduledAt'])
    .execute();
  if (withdrawn.length === 0) return;

  const owners = await tx
    .selectFrom('memberships')
    .innerJoin('businesses', 'businesses.id', 'memberships.businessId')
    .select(['businessId', 'userId', 'timeZone'])
    .where('businessId', 'in', [...new Set(withdrawn.map(r => r.businessId))])
    .where(eb => eb.and({ role: 'owner', status: 'active' }))
    .execute();
  const ownerByBusiness = new Map(
    owners.map(({ businessId, ...owner }) => [businessId, owner]),
  );
  await createRequestAlerts(
    tx,
    services,
    withdrawn.flatMap(({ businessId, scheduledAt }) => {
      const owner = ownerByBusiness.get(businessId);
      if (!owner) return [];
      return {
        ...owner,
        ...CANCELLED,
        side: 'business',
        requestId: null,
        otherParty: '',
        scheduledAt,
      };
    }),
  );
}
