import type { ErrorCode, Me } from '@pestwatch/contract';
import { noteServerTime } from '../store/serverClock';
import { endSession, updateMe, useSession } from '../store/session';
import { useSettings } from '../store/settings';
import { createClient } from './createClient';
import { DEFAULT_SERVER_URL } from './defaultServer';
import { hasCode } from './errors';

const MEMBERSHIP_CHANGED: ErrorCode[] = [
  'already_a_member',
  'invite_used',
  'owner_only',
  'owner_must_hand_over',
  'not_a_member',
];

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
  onServerTime: noteServerTime,
  // If this fails too, the next refusal or return to the app tries again.
  onNotAMember: () => void refreshMe().catch(() => undefined),
});

export async function refreshMe(): Promise<Me> {
  const before = useSession.getState().session?.me;
  const me = await api.get<Me>('/me');
  // A save that finished meanwhile is newer than this answer.
  if (useSession.getState().session?.me !== before) return refreshMe();
  if (JSON.stringify(me) !== JSON.stringify(before)) updateMe(me);
  return me;
}

/**
 * Joins, leaves, hands over or closes a business. The server refuses these once the membership
 * has changed, whether by an earlier try whose reply was lost or on another device. `isDone` then tells
 * from the account which it was. Gives false when another change came first, and this one was not made.
 */
export async function changeMembership(
  write: Promise<unknown>,
  isDone: (me: Me, refusal: unknown) => boolean,
): Promise<boolean> {
  const before = useSession.getState().session?.me.membership;
  try {
    await write;
  } catch (error) {
    if (!hasCode(error, ...MEMBERSHIP_CHANGED)) throw error;
    const me = await refreshMe();
    if (isDone(me, error)) return true;
    if (JSON.stringify(me.membership) === JSON.stringify(before)) throw error;
    return false;
  }
  await refreshMe();
  return true;
}
