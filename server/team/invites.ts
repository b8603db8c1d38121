import { randomUUID } from 'node:crypto';
import { LIMITS } from '@pestwatch/contract';
import type { Invite, Page, PageQuery, SentInvite } from '@pestwatch/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { randomCode } from '../users/secrets';
import { countTry, limitSuccesses, refundTry } from '../users/throttle';
import { lockAsOwner } from '../business/lock';
import type { Db } from '../db/database';
import type { InviteTable } from '../db/schema/accounts';
import { transact } from '../db/transaction';
import type { Member } from '../http/access';
import { creationKey, readCursor, toPage } from '../http/paging';
import { Refusal } from '../http/refusal';
import { inviteMail } from '../mail/messages';
import type { Services } from '../services';
import { requireSeat } from './seats';

export const hasExpired = (invite: InviteTable, now: Date): boolean =>
  Date.parse(invite.expiresAt) <= now.getTime();

const toInvite = (row: InviteTable, now: Date): Invite => ({
  ...row,
  expired: hasExpired(row, now),
});

/** An email has one open invite to a business, so inviting it again replaces the code. */
function issueInvite(
  { db, clock }: Services,
  owner: Member,
  email: string,
): Promise<InviteTable> {
  const now = clock();
  const { businessId } = owner;
  const fresh = {
    code: randomCode(LIMITS.inviteCodeChars),
    expiresAt: new Date(
      now.getTime() + LIMITS.inviteDays * millisecondsInDay,
    ).toISOString(),
  };

  return transact(db, async tx => {
    const business = await lockAsOwner(tx, owner, now);
    const onTeam = await tx
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .select('userId')
      .where(eb => eb.and({ businessId, email, status: 'active' }))
      .executeTakeFirst();
    if (onTeam)
      throw new Refusal('already_a_member', {
        fields: { email: 'This person is already on your team.' },
      });
    await requireSeat(tx, business, 'owner');

    const renewed = await tx
      .updateTable('invites')
      .set(fresh)
      .where(eb => eb.and({ businessId, email, usedBy: null }))
      .returningAll()
      .executeTakeFirst();
    return (
      renewed ??
      tx
        .insertInto('invites')
        .values({
          ...fresh,
          id: randomUUID(),
          businessId,
          email,
          createdAt: now.toISOString(),
        })
        .returningAll()
        .executeTakeFirstOrThrow()
    );
  });
}

export async function sendInvite(
  services: Services,
  owner: Member,
  email: string,
  ip: string,
): Promise<SentInvite> {
  const { mailer, log, clock, settings } = services;
  // By owner rather than business, so that closing it and opening another resets nothing.
  const sender = { action: 'inviteMail', ip, subject: owner.userId } as const;
  const recipient = { action: 'inviteRecipient', ip, subject: email } as const;
  await countTry(services, sender);
  const invite = await limitSuccesses(services, recipient, () =>
    issueInvite(services, owner, email),
  );

  let delivery: SentInvite['delivery'] = mailer.delivery;
  try {
    await mailer.send(
      inviteMail(email, invite.code, owner.businessName, settings.publicUrl),
    );
  } catch (err) {
    log.warn({ err }, 'An invite was not mailed');
    delivery = 'failed';
    for (const attempt of [sender, recipient])
      await refundTry(services, attempt);
  }
  return { ...toInvite(invite, clock()), delivery };
}

/** Refuses an invite that is another business's, or has been used. */
export async function requireOpenInvite(
  db: Db,
  { businessId }: Member,
  id: string,
): Promise<InviteTable> {
  const invite = await db
    .selectFrom('invites')
    .selectAll()
    .where(eb => eb.and({ id, businessId }))
    .executeTakeFirst();
  if (!invite) throw new Refusal('not_found');
  if (invite.usedBy) throw new Refusal('invite_used');
  return invite;
}

export const revokeInvite = (
  services: Services,
  owner: Member,
  id: string,
): Promise<void> =>
  transact(services.db, async tx => {
    await lockAsOwner(tx, owner, services.clock());
    await requireOpenInvite(tx, owner, id);
    await tx.deleteFrom('invites').where('id', '=', id).execute();
  });

export async function listInvites(
  { db, clock }: Services,
  { businessId }: Member,
  { limit, cursor }: PageQuery,
): Promise<Page<Invite>> {
  const after = readCursor(cursor, creationKey);
  let query = db
    .selectFrom('invites')
    .selectAll()
    .where(eb => eb.and({ businessId, usedBy: null }));
  if (after)
    query = query.where(eb =>
      eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(...after)),
    );
  const rows = await query
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();

  const page = toPage(rows, limit, row => [row.createdAt, row.id]);
  return { ...page, items: page.items.map(row => toInvite(row, clock())) };
}
