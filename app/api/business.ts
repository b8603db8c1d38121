import type {
  Business,
  BusinessInput,
  NewBusinessInput,
} from '@pestwatch/contract';
import { pickedForm } from '../device/stagedFiles';
import type { PickedFile } from '../device/types';
import { updateMe } from '../store/session';
import { api, changeMembership } from './client';
import { queryClient } from './queryClient';

/** The account is not refreshed here, so that the form stays until the logo is sent. */
export function createBusiness(input: NewBusinessInput): Promise<Business> {
  return api.post('/business', input);
}

function remember(business: Business): void {
  updateMe({ business });
  // The name and logo are on public pages, and the time zone decides which month it is.
  void queryClient.invalidateQueries({
    predicate: query => query.queryKey[0] !== 'image',
  });
}

export async function editBusiness(
  change: Partial<BusinessInput>,
): Promise<void> {
  remember(await api.patch<Business>('/business', change));
}

export async function uploadLogo(logo: PickedFile): Promise<Business> {
  return api.upload('/business/logo', await pickedForm(logo));
}

export async function saveLogo(logo: PickedFile | 'removed'): Promise<void> {
  remember(
    await (logo === 'removed'
      ? api.delete<Business>('/business/logo')
      : uploadLogo(logo)),
  );
}

export function transferBusiness(input: {
  userId: string;
  password: string;
}): Promise<boolean> {
  return changeMembership(
    api.post('/business/transfer', input),
    me => me.ownerId === input.userId,
  );
}

export function closeBusiness(input: {
  businessId: string;
  password: string;
}): Promise<boolean> {
  return changeMembership(
    api.post('/business/close', input),
    me => me.membership?.businessId === input.businessId && me.ownerId === null,
  );
}
