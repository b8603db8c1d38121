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
import { hasCode, isUnreachable } from './errors';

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

let unansweredEmail: string | undefined;

/** Safe to repeat: if an earlier try made the account but its reply was lost, this one signs in. */
export async function signUp(input: SignUpInput): Promise<void> {
  const { email, password } = input;
  try {
    await enter('/auth/sign-up', input);
  } catch (error) {
    if (isUnreachable(error)) unansweredEmail = email;
    if (
      email !== unansweredEmail ||
      !hasCode(error, 'email_taken', 'invite_used')
    )
      throw error;
    await signIn({ email, password }).catch(failure => {
      throw isUnreachable(failure) ? failure : error;
    });
  }
}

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
