import type { Business, BusinessInput } from '@pestwatch/contract';
import { pickedForm } from '../device/stagedFiles';
import type { PickedFile } from '../device/types';
import { updateMe } from '../store/session';
import { api, changeMembership } from './client';
import { hasCode } from './errors';
import { queryClient } from './queryClient';

/** Safe to repeat: if an earlier try got through but its reply did not, this one updates that business. */
export async function createBusiness(input: BusinessInput): Promise<void> {
  try {
    await api.post('/business', input);
  } catch (error) {
    if (!hasCode(error, 'already_a_member')) throw error;
    await api.patch('/business', input);
  }
}

export async function uploadLogo(logo: PickedFile): Promise<Business> {
  return api.upload('/business/logo', await pickedForm(logo));
}

export async function saveBusiness(
  input: BusinessInput,
  logo: PickedFile | null,
): Promise<void> {
  updateMe({ business: await api.patch<Business>('/business', input) });
  if (logo) updateMe({ business: await uploadLogo(logo) });
  // The name and logo are on public pages, and the time zone decides which month it is.
  void queryClient.invalidateQueries({
    predicate: query => query.queryKey[0] !== 'image',
  });
}

export function transferBusiness(userId: string): Promise<void> {
  return changeMembership(
    api.post('/business/transfer', { userId }),
    me => me.membership?.role === 'inspector',
  );
}

export function closeBusiness(input: { password: string }): Promise<void> {
  return changeMembership(
    api.post('/business/close', input),
    me => me.business === null,
  );
}
