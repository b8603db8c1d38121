import type { Membership, User } from '@pestwatch/contract';
import type { FastifyRequest } from 'fastify';
import { Refusal } from './refusal';

/** `unconfirmed` is any signed-in user, also one who must still confirm their email. */
export type Access =
  'anyone' | 'unconfirmed' | 'user' | 'member' | 'owner' | 'editor';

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
  mustConfirmEmail: boolean;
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
