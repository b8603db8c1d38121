import type { Business } from '@pestwatch/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { discardFiles } from '../files/discardFiles';
import { saveUpload } from '../files/saveUpload';
import { sendThumbnail } from '../files/sendFile';
import { memberOf } from '../http/access';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { lockAsOwner } from './lock';
import { toBusiness } from './view';

/** Each logo has an id of its own, so no cache shows the one before. */
export const replaceLogo = (
  services: Services,
  request: FastifyRequest,
): Promise<Business> =>
  saveUpload(services, request, 'images', async (tx, { key: logoId }) => {
    const now = services.clock();
    const business = await lockAsOwner(tx, memberOf(request), now);
    await tx
      .updateTable('businesses')
      .set({ logoId })
      .where('id', '=', business.id)
      .execute();
    if (business.logoId) await discardFiles(tx, services, [business.logoId]);
    return toBusiness({ ...business, logoId }, now);
  });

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
