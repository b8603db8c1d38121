import type { Me } from '@pestwatch/contract';
import { needsOnboarding, roleOf } from '../store/session';

/** Who may open a screen. The server decides what they may do there. */
export type Audience = (me: Me | undefined) => boolean;

export const signedOut: Audience = me => !me;
export const signedIn: Audience = me => !!me;
export const settled: Audience = me => !!me && !needsOnboarding(me);
export const member: Audience = me => !!me?.business;
export const outsider: Audience = me => !!me && roleOf(me) === 'resident';
export const owner: Audience = me => !!me && roleOf(me) === 'owner';
export const editor: Audience = me => me?.user.role === 'editor';
export const inspector: Audience = me => !!me && roleOf(me) === 'inspector';
