import type { ProfileChange, User } from '@pestwatch/contract';
import { useQuery } from '@tanstack/react-query';
import { updateMe } from '../store/session';
import { api, changeMembership, refreshMe } from './client';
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

interface PasswordChange {
  currentPassword: string;
  newPassword: string;
}

const sendChange = (change: PasswordChange): Promise<void> =>
  api.post('/me/password', change);

export const changePassword = repeatable<PasswordChange>({
  write: sendChange,
  spent: ['wrong_password'],
  confirm: ({ newPassword }) =>
    sendChange({ currentPassword: newPassword, newPassword }),
});
