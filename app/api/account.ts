import type {
  EmailChangeInput,
  Me,
  ProfileChange,
  User,
} from '@pestwatch/contract';
import { useQuery } from '@tanstack/react-query';
import { updateMe } from '../store/session';
import { api, changeMembership, refreshMe } from './client';
import { hasCode } from './errors';
import { repeatable } from './repeatable';

export { refreshMe };

/** Follows changes made elsewhere, such as a new plan or a deactivation. */
export function useFreshMe(): void {
  useQuery({ queryKey: ['me'], queryFn: () => refreshMe().then(() => null) });
}

export async function becomeResident(): Promise<void> {
  await changeMembership(api.post('/me/resident'), () => false);
}

export async function saveProfile(change: ProfileChange): Promise<void> {
  updateMe({ user: await api.patch<User>('/me', change) });
}

/** Mails a code to the address. A server that sends no mail changes the address at once. */
export async function requestEmailCode(input: EmailChangeInput): Promise<Me> {
  const me = await api.post<Me>('/me/email', input);
  updateMe(me);
  return me;
}

export async function confirmEmail(email: string, code: string): Promise<void> {
  try {
    const user = await api.post<User>('/me/email/confirm', { code });
    updateMe({ user, emailStep: null, codeSentTo: null });
  } catch (error) {
    if (!hasCode(error, 'confirmation_invalid')) throw error;
    // A code works once, and a try whose reply was lost may have used it.
    const { user, codeSentTo } = await refreshMe();
    if (!user.emailConfirmed || user.email !== email || codeSentTo) throw error;
  }
}

interface PasswordChange {
  currentPassword: string;
  newPassword: string;
}

const sendChange = (change: PasswordChange): Promise<void> =>
  api.post('/me/password', change);

export const changePassword = repeatable<PasswordChange>({
  write: sendChange,
  repeatCodes: ['wrong_password'],
  confirm: ({ newPassword }) =>
    sendChange({ currentPassword: newPassword, newPassword }),
});
