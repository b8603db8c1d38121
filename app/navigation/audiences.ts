import type { Me } from '@pestwatch/contract';
import { mustConfirmEmail, needsOnboarding, roleOf } from '../store/session';

/** Who may open a screen. The server decides what they may do there. */
export type Audience = (me: Me | undefined) => boolean;

/** Until a required confirmation is done, only the first three audiences apply. */
const confirmedAnd =
  (test: (me: Me) => boolean): Audience =>
  me =>
    !!me && !mustConfirmEmail(me) && test(me);

export const signedOut: Audience = me => !me;
export const signedIn: Audience = me => !!me;
export const unconfirmed: Audience = me => !!me && mustConfirmEmail(me);
export const onboarded = confirmedAnd(me => !needsOnboarding(me));
export const member = confirmedAnd(me => !!me.business);
export const outsider = confirmedAnd(me => roleOf(me) === 'resident');
export const owner = confirmedAnd(me => roleOf(me) === 'owner');
export const inspector = confirmedAnd(me => roleOf(me) === 'inspector');
export const editor = confirmedAnd(me => me.user.role === 'editor');
