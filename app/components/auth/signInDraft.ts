import { create } from 'zustand';
import { useSession } from '../../store/session';

interface SignInDraft {
  email: string;
  /** Each finished password reset starts the sign-in form afresh. */
  resets: number;
}

/** Carries the typed email between Sign in and Reset password. A route param would show it in the browser's address bar. */
export const useSignInDraft = create<SignInDraft>(() => ({
  email: '',
  resets: 0,
}));

useSession.subscribe(({ session }) => {
  if (session) useSignInDraft.setState(useSignInDraft.getInitialState());
});
