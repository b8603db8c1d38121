import type { FastifyInstance } from 'fastify';
import { memberOf } from '../http/access';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { authenticate } from './sessions';

/** Checks every request against its route's `access`, before the body is read. */
export function guardRoutes(app: FastifyInstance, services: Services): void {
  app.decorateRequest('caller');
  app.addHook('onRequest', async request => {
    const { access = 'user' } = request.routeOptions.config;
    if (access === 'anyone') return;

    const token = /^bearer +(\S+)$/i.exec(
      request.headers.authorization ?? '',
    )?.[1];
    if (!token)
      throw new Refusal('not_signed_in', { message: 'Sign in first.' });
    const caller = await authenticate(services, token);
    if (!caller) throw new Refusal('not_signed_in');
    request.caller = caller;

    if (caller.mustConfirmEmail && access !== 'unconfirmed')
      throw new Refusal('email_unconfirmed');
    if (access === 'member') memberOf(request);
    if (access === 'owner' && memberOf(request).role !== 'owner')
      throw new Refusal('owner_only');
    if (access === 'editor' && caller.role !== 'editor')
      throw new Refusal('editor_only');
  });
}
