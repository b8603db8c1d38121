import type { Membership, User } from '@pestwatch/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { authenticate } from '../accounts/sessions';
import type { Services } from '../services';
import { Refusal } from './refusal';

export type Access = 'anyone' | 'user' | 'member' | 'owner' | 'editor';

/** A person as an active member of their business. */
export interface Member {
  userId: string;
  name: string;
  role: Membership['role'];
  businessId: string;
  businessName: string;
  timeZone: string;
}

export interface Caller {
  sessionId: string;
  userId: string;
  role: User['role'];
  member: Member | null;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. Left out, it is any signed-in user. */
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route but those open to anyone. */
    caller: Caller;
  }
}

export function memberOf({ caller }: Pick<FastifyRequest, 'caller'>): Member {
  if (!caller.member) throw new Refusal('not_a_member');
  return caller.member;
}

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

    if (access === 'member') memberOf(request);
    if (access === 'owner' && memberOf(request).role !== 'owner')
      throw new Refusal('owner_only');
    if (access === 'editor' && caller.role !== 'editor')
      throw new Refusal('editor_only');
  });
}
