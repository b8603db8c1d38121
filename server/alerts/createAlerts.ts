import { randomUUID } from 'node:crypto';
import type { Point } from '@pestwatch/contract';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { randomId } from '../db/columns';
import type { Tx } from '../db/database';
import { holdRecipients } from '../db/recipientsLock';
import { afterCommit } from '../db/transaction';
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
  const owner = tx
    .selectFrom('memberships')
    .select('memberships.userId')
    .where('businessId', '=', job.businessId)
    .where('memberships.role', '=', 'owner')
    .where('status', '=', 'active');

  const matches = matchAlarms(tx, job)
    .where('properties.userId', 'not in', owner)
    .where('properties.userId', '!=', job.inspectorId ?? '')
    .select(eb => [
      batchIds().as('id'),
      'properties.userId',
      eb.val('infestation').as('kind'),
      eb.val(clock().toISOString()).as('createdAt'),
      eb.val(job.id).as('jobId'),
      'properties.id as propertyId',
      eb.val(mailDueAt(services)).as('mailDueAt'),
    ])
    // In this order, each page of the index of users' alerts is visited once.
    .orderBy('properties.userId');

  await holdRecipients(tx, engine);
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

/** One for every user but the author, in one statement. */
export async function createNewsAlerts(
  tx: Tx,
  { clock, signals, engine }: AlertServices,
  article: { id: string; authorId: string },
): Promise<void> {
  const readers = tx
    .selectFrom('users')
    .select(eb => [
      batchIds().as('id'),
      'users.id as userId',
      eb.val('news').as('kind'),
      eb.val(clock().toISOString()).as('createdAt'),
      eb.val(article.id).as('articleId'),
    ])
    .where('users.id', '!=', article.authorId);
  await holdRecipients(tx, engine);
  await tx
    .insertInto('alerts')
    .columns(['id', 'userId', 'kind', 'createdAt', 'articleId'])
    .expression(readers)
    .execute();
  afterCommit(tx, () => signals.send('everyoneAlerted'));
}
