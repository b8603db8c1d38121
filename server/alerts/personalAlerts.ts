import { randomUUID } from 'node:crypto';
import type {
  MembershipChange,
  ModerationChange,
  RequestMove,
} from '@pestwatch/contract';
import type { Insertable } from 'kysely';
import type { Tx } from '../db/database';
import type { AlertTable } from '../db/schema/alerts';
import { afterCommit } from '../db/transaction';
import type { Services } from '../services';
import { mailDueAt } from './mail/mailDue';

export type AlertServices = Pick<
  Services,
  'clock' | 'signals' | 'engine' | 'settings'
>;

type NewAlert = Omit<Insertable<AlertTable>, 'id' | 'createdAt'>;

/** Keeps a statement under both engines' limits on parameters. */
const ROWS_PER_INSERT = 1000;

/** Tells the open apps of these rows' users to poll, once the transaction has committed. */
export function signalUsers(
  tx: Tx,
  { signals }: AlertServices,
  rows: { userId: string }[],
): void {
  const userIds = [...new Set(rows.map(row => row.userId))];
  if (userIds.length > 0)
    afterCommit(tx, () => signals.send('usersAlerted', userIds));
}

async function insertAlerts(
  tx: Tx,
  services: AlertServices,
  alerts: NewAlert[],
): Promise<void> {
  const times = {
    createdAt: services.clock().toISOString(),
    mailDueAt: mailDueAt(services),
  };
  for (let start = 0; start < alerts.length; start += ROWS_PER_INSERT) {
    const rows = alerts
      .slice(start, start + ROWS_PER_INSERT)
      .map(alert => ({ ...alert, ...times, id: randomUUID() }));
    await tx.insertInto('alerts').values(rows).execute();
  }
  signalUsers(tx, services, alerts);
}

/** `userId` is the reader. `requestId` is null for a request that goes with its resident's account. */
export interface RequestAlert extends Omit<RequestMove, 'currentStatus'> {
  userId: string;
  requestId: string | null;
}

export const createRequestAlerts = (
  tx: Tx,
  services: AlertServices,
  alerts: RequestAlert[],
): Promise<void> =>
  insertAlerts(
    tx,
    services,
    alerts.map(({ userId, requestId, ...move }) => ({
      userId,
      kind: 'request',
      requestId,
      request: JSON.stringify(move),
    })),
  );

export interface MembershipAlert extends Omit<MembershipChange, 'memberName'> {
  /** The readers. Their open apps read their account again. */
  userIds: string[];
  /** With `inspectorLeft`, who it was. */
  memberId?: string;
}

export const createMembershipAlerts = (
  tx: Tx,
  services: AlertServices,
  { userIds, memberId, ...change }: MembershipAlert,
): Promise<void> =>
  insertAlerts(
    tx,
    services,
    userIds.map(userId => ({
      userId,
      kind: 'membership',
      memberId,
      membership: JSON.stringify(change),
    })),
  );

export interface ModeratedJob extends ModerationChange {
  id: string;
  businessId: string;
  inspectorId: string | null;
}

/** Tells the owner, and the job's inspector while they are a member, that it was hidden. */
export async function createModerationAlerts(
  tx: Tx,
  services: AlertServices,
  job: ModeratedJob,
): Promise<void> {
  const { type, species, suburb, jobDate, hiddenReason } = job;
  const change = { type, species, suburb, jobDate, hiddenReason };
  const readers = await tx
    .selectFrom('memberships')
    .select('userId')
    .where(eb => eb.and({ businessId: job.businessId, status: 'active' }))
    .where(eb =>
      eb('role', '=', 'owner').or('userId', '=', job.inspectorId ?? ''),
    )
    // An account that is being deleted waits, and then takes its alert with it.
    .forKeyShare()
    .execute();
  await insertAlerts(
    tx,
    services,
    readers.map(({ userId }) => ({
      userId,
      kind: 'moderation',
      jobId: job.id,
      moderation: JSON.stringify(change),
    })),
  );
}
