import type { Me } from '@pestwatch/contract';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { persistedIn } from './storage';

export type Role = Me['user']['role'];

export interface Session {
  serverUrl: string;
  token: string;
  /** Kept with the token, so that a start without a connection knows which home to open. */
  me: Me;
}

interface SessionState {
  session: Session | null;
  /** Why the server ended the last session, and whose it was, for the sign-in screen. */
  ended: { message: string; email: string } | null;
}

export const useSession = create<SessionState>()(
  persist((): SessionState => ({ session: null, ended: null }), {
    name: 'session',
    version: 1,
    storage: persistedIn(),
    partialize: ({ session }) => ({ session }),
  }),
);

export function startSession(session: Session): void {
  useSession.setState({ session, ended: null });
}

export function endSession(message?: string): void {
  useSession.setState(({ session }) => ({
    session: null,
    ended:
      message && session ? { message, email: session.me.user.email } : null,
  }));
}

export function updateMe(change: Partial<Me>): void {
  useSession.setState(({ session }) => ({
    session: session && { ...session, me: { ...session.me, ...change } },
  }));
}

export function accountKey({ serverUrl, me }: Session): string {
  return `${serverUrl} ${me.user.id}`;
}

/** Changes whenever what was fetched so far may no longer be shown. */
export function accessKey({ session }: SessionState): string {
  return session
    ? `${accountKey(session)} ${session.me.business?.id ?? ''}`
    : '';
}

/** Rights in a business come from the active membership, never from the role chosen at sign-up. */
export function roleOf({ user, membership }: Me): Role {
  if (membership?.status === 'active') return membership.role;
  return user.role === 'editor' ? 'editor' : 'resident';
}

export function needsOnboarding({ user, membership }: Me): boolean {
  return user.role === 'owner' && !membership;
}

export function useMe(): Me {
  const me = useSession(state => state.session?.me);
  if (!me) throw new Error('useMe was called on a signed-out screen.');
  return me;
}

export function useRole(): Role {
  return roleOf(useMe());
}

/** For use outside React, after a call that may have changed it. */
export function currentBusinessName(): string | undefined {
  return useSession.getState().session?.me.business?.name;
}

export function mustConfirmEmail(me: Me): boolean {
  return me.emailStep === 'required';
}
