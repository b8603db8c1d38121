import { randomUUID } from 'node:crypto';
import type { Point } from '@pestwatch/contract';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { randomId } from '../db/columns';
import type { Tx } from '../db/database';
import { signalUsers } from './personalAlerts';
import type { AlertServices } from './personalAlerts';
import { keyOfPlace, placeOfPoint } from '../map/cells';
import { mailDueAt } from './mail/mailDue';
import { matchAlarms } from './matchAlarms';

const SHARED_ID_CHARS = 14;

/** Ids that share their start land side by side in the primary key, so a batch touches few of its pages. */
export function batchIds(): RawBuilder<string> {
  const start = randomUUID().slice(0, SHARED_ID_CHARS);
  return sql`${start} || substr(${randomId}, ${sql.lit(SHARED_ID_CHARS + 1)})`;
}

export interface PublishedJob extends Point {
  id: string;
  type: string;
  species: string | null;
  businessId: string;
  inspectorId: string | null;
}

/** Call it once, in the transaction that publishes the job. It returns nothing, because the publisher must learn nothing. */
export async function createInfestationAlerts(
  tx: Tx,
  services: AlertServices,
  job: PublishedJob,
): Promise<void> {
  const { clock, engine } = services;
  const owners = await tx
    .selectFrom('memberships')
    .select('userId')
    .where(eb =>
      eb.and({ businessId: job.businessId, role: 'owner', status: 'active' }),
    )
    .execute();
  const spared = [...owners.map(owner => owner.userId), job.inspectorId ?? ''];

  const matches = tx
    .selectFrom(matchAlarms(tx, job, spared).as('alarms'))
    // Deleting one of these properties, or its account, now waits for this transaction and takes its alert too.
    .$if(engine === 'postgres', query =>
      query
        .innerJoin('properties', 'properties.id', 'alarms.id')
        .forKeyShare('properties'),
    )
    .select(eb => [
      batchIds().as('id'),
      'alarms.userId',
      eb.val('infestation').as('kind'),
      eb.val(clock().toISOString()).as('createdAt'),
      eb.val(job.id).as('jobId'),
      'alarms.id as propertyId',
      eb.val(mailDueAt(services)).as('mailDueAt'),
    ])
    // In this order, each page of the index of users' alerts is visited once.
    .orderBy('alarms.userId');

  const alerted = await tx
    .insertInto('alerts')
    .columns([
      'id',
      'userId',
      'kind',
      'createdAt',
      'jobId',
      'propertyId',
      'mailDueAt',
    ])
    .expression(matches)
    .returning('userId')
    .execute();
  const { id: jobId, type, species } = job;
  await tx
    .insertInto('alertedJobs')
    .values({ jobId, type, species, cell: keyOfPlace(placeOfPoint(job)) })
    .execute();
  signalUsers(tx, services, alerted);
}
