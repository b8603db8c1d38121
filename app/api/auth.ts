import type {
  Me,
  ResetInput,
  ResetRequestReply,
  SignedIn,
  SignInInput,
  SignUpInput,
} from '@pestwatch/contract';
import { endSession, startSession } from '../store/session';
import { api, chosenServerUrl } from './client';
import { createClient, type ApiClient, type Credentials } from './createClient';
import { repeatable } from './repeatable';

function clientAs(credentials: Credentials): ApiClient {
  return createClient({ credentials: () => credentials });
}

async function enter(
  path: string,
  input: SignInInput | SignUpInput,
): Promise<void> {
  const serverUrl = chosenServerUrl();
  const { token } = await api.post<SignedIn>(path, input);
  const me = await clientAs({ serverUrl, token }).get<Me>('/me');
  startSession({ serverUrl, token, me });
}

export const signIn = (input: SignInInput): Promise<void> =>
  enter('/auth/sign-in', input);

export const signUp = repeatable<SignUpInput>({
  write: input => enter('/auth/sign-up', input),
  repeatCodes: ['email_taken', 'invite_used'],
  confirm: ({ email, password }) => signIn({ email, password }),
});

function dropToken(credentials: Credentials): void {
  clientAs(credentials)
    .post('/auth/sign-out')
    .catch(() => undefined);
}

/** Takes effect at once, also offline: the token is forgotten here whether or not the server hears of it. */
export function signOut(session: Credentials): void {
  endSession();
  dropToken(session);
}

/** Uses a client of its own: the session can end before the reply arrives, and `api` would then drop the reply. */
export function deleteAccount(
  session: Credentials,
  input: { password: string },
): Promise<void> {
  return clientAs(session).delete('/me', input);
}

export function requestReset(input: {
  email: string;
}): Promise<ResetRequestReply> {
  return api.post('/auth/password-reset', input);
}

export const confirmReset = repeatable<ResetInput>({
  write: input => api.post('/auth/password-reset/confirm', input),
  repeatCodes: ['reset_invalid'],
  async confirm({ email, password }) {
    const serverUrl = chosenServerUrl();
    const { token } = await api.post<SignedIn>('/auth/sign-in', {
      email,
      password,
    });
    dropToken({ serverUrl, token });
  },
});

export function isServerAt(serverUrl: string): Promise<boolean> {
  return clientAs({ serverUrl, token: null })
    .get('/health')
    .then(
      () => true,
      () => false,
    );
}
