import { randomBytes } from 'node:crypto';
import { mailSetting, withDefaultSettings } from '@pestwatch/contract';
import type { Alert, MailedKind } from '@pestwatch/contract';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { Selectable, Updateable } from 'kysely';
import type { Db, Tx } from '../../db/database';
import type { MailboxTable } from '../../db/schema/alerts';
import { transact } from '../../db/transaction';
import type { SendResult } from '../../mail/bulkMailer';
import type { Services } from '../../services';
import { toAlert, withSubjects } from '../alertView';
import { MAIL_DELAY_MS } from './mailDue';

/** Longer than sending one mail can take. After a crash, that person's mail waits this long. */
export const LEASE_MS = 5 * millisecondsInMinute;
const FIRST_RETRY_MS = millisecondsInMinute;
const LONGEST_RETRY_MS = 60 * millisecondsInMinute;
const DUE_PER_ROUND = 200;
const ALERTS_PER_MAIL = 1000;

/** A mail that this process alone may send, until it records the result or its lease ends. */
export interface ClaimedMail extends Selectable<MailboxTable> {
  email: string;
  kind: MailedKind;
  /** Newest first. */
  alerts: Alert<MailedKind>[];
}

const later = (from: Date | string, ms: number): string =>
  new Date(new Date(from).getTime() + ms).toISOString();

/** People with mail due that no process is sending, the longest wait first. */
export async function findDueUsers(db: Db, now: Date): Promise<string[]> {
  const due = await db
    .selectFrom('alerts')
    .leftJoin('mailboxes', 'mailboxes.userId', 'alerts.userId')
    .select('alerts.userId')
    .where('mailDueAt', '<=', now.toISOString())
    .where(eb =>
      eb('leasedUntil', 'is', null).or('leasedUntil', '<=', now.toISOString()),
    )
    .orderBy('mailDueAt')
    .limit(DUE_PER_ROUND)
    .execute();
  return [...new Set(due.map(alert => alert.userId))];
}

async function setDue(
  tx: Tx,
  alerts: { id: string }[],
  mailDueAt: string | null,
): Promise<void> {
  if (alerts.length === 0) return;
  const ids = alerts.map(alert => alert.id);
  await tx
    .updateTable('alerts')
    .set({ mailDueAt })
    .where('id', 'in', ids)
    .execute();
}

const changeMailbox = (
  tx: Tx,
  userId: string,
  change: Updateable<MailboxTable>,
): Promise<unknown> =>
  tx
    .updateTable('mailboxes')
    .set(change)
    .where('userId', '=', userId)
    .execute();

/** Keeps the account from being deleted during the transaction. A deletion locks it before its alerts, and so must we. */
const holdUser = (tx: Tx, userId: string) =>
  tx
    .selectFrom('users')
    .select(['email', 'emailConfirmed', 'notificationSettings'])
    .where('id', '=', userId)
    .forKeyShare()
    .executeTakeFirst();

/** Undefined while another process holds the lease. */
function takeLease(tx: Tx, userId: string, now: Date) {
  const leasedUntil = later(now, LEASE_MS);
  const unsubscribeToken = randomBytes(24).toString('base64url');
  return tx
    .insertInto('mailboxes')
    .values({ userId, unsubscribeToken, leasedUntil })
    .onConflict(conflict =>
      conflict
        .column('userId')
        .doUpdateSet({ leasedUntil })
        .where(eb =>
          eb('mailboxes.leasedUntil', 'is', null).or(
            'mailboxes.leasedUntil',
            '<=',
            now.toISOString(),
          ),
        ),
    )
    .returningAll()
    .executeTakeFirst();
}

/** The due alerts of one kind, with those of that kind that wait only for a retry. */
async function findOwed(
  tx: Tx,
  userId: string,
  now: Date,
): Promise<Alert<MailedKind>[]> {
  const owed = tx
    .selectFrom('alerts')
    .where('userId', '=', userId)
    .where('mailDueAt', 'is not', null);
  const due = await owed
    .select('kind')
    .where('mailDueAt', '<=', now.toISOString())
    .limit(1)
    .executeTakeFirst();
  if (!due) return [];

  const ofKind = owed
    .selectAll()
    .where('kind', '=', due.kind)
    .where(eb =>
      eb('mailDueAt', '<=', now.toISOString()).or(
        'createdAt',
        '<=',
        later(now, -MAIL_DELAY_MS),
      ),
    )
    .orderBy('mailDueAt')
    .limit(ALERTS_PER_MAIL);
  const rows = await withSubjects(tx, ofKind.as('alerts'))
    .orderBy('alerts.createdAt', 'desc')
    .orderBy('alerts.id', 'desc')
    .execute();
  // News is never owed.
  return rows.map(toAlert) as Alert<MailedKind>[];
}

/** Claims the person's next mail. Alerts that need no mail are cleared, and those within a day of the last digest are put off. */
export function claimMail(
  { db, clock }: Services,
  userId: string,
): Promise<ClaimedMail | undefined> {
  return transact(db, async tx => {
    const now = clock();
    const user = await holdUser(tx, userId);
    if (!user) {
      await tx.deleteFrom('alerts').where('userId', '=', userId).execute();
      return undefined;
    }
    const mailbox = await takeLease(tx, userId, now);
    if (!mailbox) return undefined;

    const settings = withDefaultSettings(user.notificationSettings);
    const reachable =
      user.emailConfirmed && mailbox.refusedEmail !== user.email;
    const isWanted = (alert: Alert<MailedKind>): boolean =>
      reachable &&
      settings[mailSetting(alert.kind)] &&
      !alert.read &&
      !alert.withdrawn;
    const owed = await findOwed(tx, userId, now);
    const alerts = owed.filter(isWanted);
    await setDue(
      tx,
      owed.filter(alert => !isWanted(alert)),
      null,
    );

    const kind = alerts[0]?.kind;
    const nextDigestAt =
      mailbox.lastDigestAt && later(mailbox.lastDigestAt, millisecondsInDay);
    if (
      kind === 'infestation' &&
      nextDigestAt &&
      nextDigestAt > now.toISOString()
    )
      await setDue(tx, alerts, nextDigestAt);
    else if (kind) return { ...mailbox, email: user.email, kind, alerts };

    await changeMailbox(tx, userId, { leasedUntil: null });
    return undefined;
  });
}

/** Stores what became of a claimed mail, and ends its lease. */
export function recordResult(
  { db, clock }: Services,
  { userId, email, kind, alerts, deferrals }: ClaimedMail,
  { outcome }: SendResult,
): Promise<void> {
  const now = clock();
  const backOffMs = Math.min(FIRST_RETRY_MS * 2 ** deferrals, LONGEST_RETRY_MS);
  const digest = kind === 'infestation' && { lastDigestAt: now.toISOString() };
  const { dueAt, ...change } = {
    sent: { dueAt: null, deferrals: 0, ...digest },
    refused: { dueAt: null, deferrals: 0, refusedEmail: email },
    deferred: { dueAt: later(now, backOffMs), deferrals: deferrals + 1 },
    failed: { dueAt: later(now, FIRST_RETRY_MS) },
  }[outcome];

  return transact(db, async tx => {
    await holdUser(tx, userId);
    await changeMailbox(tx, userId, { ...change, leasedUntil: null });
    await setDue(tx, alerts, dueAt);
  });
}
