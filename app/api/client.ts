import type { Me } from '@pestwatch/contract';
import { endSession, updateMe, useSession } from '../store/session';
import { useSettings } from '../store/settings';
import { createClient } from './createClient';
import { DEFAULT_SERVER_URL } from './defaultServer';
import { hasCode } from './errors';

export function chosenServerUrl(): string {
  return useSettings.getState().serverUrl ?? DEFAULT_SERVER_URL;
}

export const api = createClient({
  credentials() {
    const { session } = useSession.getState();
    return {
      serverUrl: session?.serverUrl ?? chosenServerUrl(),
      token: session?.token ?? null,
    };
  },
  onSignedOut: endSession,
  // If this fails too, the next refusal or return to the app tries again.
  onNotAMember: () => void refreshMe().catch(() => undefined),
});

export async function refreshMe(): Promise<Me> {
  const before = useSession.getState().session?.me;
  const me = await api.get<Me>('/me');
  // A save that finished meanwhile knows better than this answer.
  if (useSession.getState().session?.me !== before) return refreshMe();
  if (JSON.stringify(me) !== JSON.stringify(before)) updateMe(me);
  return me;
}

/**
 * Joins, hands over or closes a business. None of these can be done twice, so
 * the repeat after a lost reply is refused, and the account shows that it is done.
 */
export async function changeMembership(
  write: Promise<unknown>,
  isDone: (me: Me) => boolean,
): Promise<void> {
  try {
    await write;
  } catch (error) {
    const mayBeDone = hasCode(
      error,
      'already_a_member',
      'invite_used',
      'owner_only',
      'not_a_member',
    );
    if (mayBeDone && isDone(await refreshMe())) return;
    throw error;
  }
  await refreshMe();
}
