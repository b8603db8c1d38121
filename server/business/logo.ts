import type { Business } from '@pestwatch/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Tx } from '../db/database';
import { transact } from '../db/transaction';
import { discardFiles } from '../files/discardFiles';
import { saveUpload } from '../files/saveUpload';
import { sendThumbnail } from '../files/sendFile';
import { memberOf } from '../http/access';
import type { Member } from '../http/access';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { lockAsOwner } from './lock';
import { toBusiness } from './view';

async function setLogo(
  tx: Tx,
  services: Services,
  owner: Member,
  logoId: string | null,
): Promise<Business> {
  const now = services.clock();
  const business = await lockAsOwner(tx, owner, now);
  await tx
    .updateTable('businesses')
    .set({ logoId })
    .where('id', '=', business.id)
    .execute();
  if (business.logoId) await discardFiles(tx, services, [business.logoId]);
  return toBusiness({ ...business, logoId }, now);
}

/** Each logo has an id of its own, so no cache shows the one before. */
export const replaceLogo = (
  services: Services,
  request: FastifyRequest,
): Promise<Business> =>
  saveUpload(services, request, 'images', (tx, { key }) =>
    setLogo(tx, services, memberOf(request), key),
  );

export const removeLogo = (
  services: Services,
  owner: Member,
): Promise<Business> =>
  transact(services.db, tx => setLogo(tx, services, owner, null));

export async function sendLogo(
  services: Services,
  reply: FastifyReply,
  logoId: string,
): Promise<FastifyReply> {
  // Job photos share the store, and must not be reachable from here.
  const business = await services.db
    .selectFrom('businesses')
    .select('id')
    .where('logoId', '=', logoId)
    .executeTakeFirst();
  if (!business) throw new Refusal('not_found');
  return sendThumbnail(services, reply, logoId);
}
