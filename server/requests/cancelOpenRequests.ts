import { OPEN_REQUEST_STATUSES } from '@pestwatch/contract';
import type { RequestStatus } from '@pestwatch/contract';
import { sql } from 'kysely';
import { batchIds } from '../alerts/createAlerts';
import { mailDueAt } from '../alerts/mail/mailDue';
import { createRequestAlerts, signalUsers } from '../alerts/personalAlerts';
import type { Tx } from '../db/database';
import { onPostgres } from '../db/onPostgres';
import type { Services } from '../services';

/** For a business that is closing, and is locked. Each resident is alerted. */
export async function cancelOpenRequests(
  tx: Tx,
  services: Services,
  business: { id: string; name: string; timeZone: string },
): Promise<void> {
  const requestsThatAre = (statuses: readonly RequestStatus[]) =>
    tx
      .selectFrom('inspectionRequests')
      .where('businessId', '=', business.id)
      .where('status', 'in', statuses);

  // Only an accepted request has earlier alerts for its resident.
  await tx
    .updateTable('alerts')
    .set({ read: true })
    .where('requestId', 'in', requestsThatAre(['accepted']).select('id'))
    .where('read', '=', false)
    .execute();

  // An insert-select: building 12,000 rows in JavaScript takes twice as long.
  const jsonObject = sql.raw(
    onPostgres(tx) ? 'json_build_object' : 'json_object',
  );
  const alerts = requestsThatAre(OPEN_REQUEST_STATUSES).select(eb => [
    batchIds().as('id'),
    'residentId',
    eb.val('request').as('kind'),
    eb.val(services.clock().toISOString()).as('createdAt'),
    eb.val(mailDueAt(services)).as('mailDueAt'),
    'id as requestId',
    sql`${jsonObject}('status', 'cancelled', 'side', 'resident', 'scheduledAt', "scheduledAt",
      'otherParty', cast(${business.name} as text), 'timeZone', cast(${business.timeZone} as text))`.as(
      'request',
    ),
  ]);
  const alerted = await tx
    .insertInto('alerts')
    .columns([
      'id',
      'userId',
      'kind',
      'createdAt',
      'mailDueAt',
      'requestId',
      'request',
    ])
    .expression(alerts)
    .returning('userId')
    .execute();
  signalUsers(tx, services, alerted);

  await tx
    .updateTable('inspectionRequests')
    .set(eb => ({
      status: 'cancelled',
      note: '',
      version: eb('version', '+', 1),
    }))
    .where('businessId', '=', business.id)
    .where('status', 'in', OPEN_REQUEST_STATUSES)
    .execute();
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
        status: 'cancelled',
        side: 'business',
        requestId: null,
        otherParty: '',
        scheduledAt,
      };
    }),
  );
}
