import type { ProfileChange, User } from '@pestwatch/contract';
import { useQuery } from '@tanstack/react-query';
import { updateMe } from '../store/session';
import { api, refreshMe } from './client';

export { refreshMe };

/** Follows changes made elsewhere, such as a new plan or a deactivation. */
export function useFreshMe(): void {
  useQuery({ queryKey: ['me'], queryFn: () => refreshMe().then(() => null) });
}

export async function saveProfile(change: ProfileChange): Promise<void> {
  updateMe({ user: await api.patch<User>('/me', change) });
}

export function changePassword(input: {
  currentPassword: string;
  newPassword: string;
}): Promise<void> {
  return api.post('/me/password', input);
}
