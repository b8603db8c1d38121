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
export const signUp = (input: SignUpInput): Promise<void> =>
  enter('/auth/sign-up', input);

/** Takes effect at once, also offline: the token is forgotten here whether or not the server hears of it. */
export function signOut(session: Credentials): void {
  endSession();
  clientAs(session)
    .post('/auth/sign-out')
    .catch(() => undefined);
}

/** The server ends the session before it replies, so this reply is awaited apart from the session. */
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

export function confirmReset(input: ResetInput): Promise<void> {
  return api.post('/auth/password-reset/confirm', input);
}

export function isServerAt(serverUrl: string): Promise<boolean> {
  return clientAs({ serverUrl, token: null })
    .get('/health')
    .then(
      () => true,
      () => false,
    );
}
