import { PRO_PRODUCT_ID, type PlanStatus } from '@pestwatch/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { updateMe, useSession } from '../store/session';
import type { Billing } from '../types/billing';
import { api } from './client';
import { queryClient } from './queryClient';

export const PLAN_KEY = ['plan'];

/** The local version: the server flips the plan and is the record of what was bought, so restoring reads it again. */
const billing: Billing = {
  getPlan: () => api.get('/billing'),
  purchase: productId => api.post('/billing/purchase', { productId }),
  restore: () => api.get('/billing'),
};

function rememberPlan(status: PlanStatus): void {
  queryClient.setQueryData(PLAN_KEY, status);
  const business = useSession.getState().session?.me.business;
  if (business) {
    updateMe({
      business: {
        ...business,
        plan: status.plan,
        planExpiresAt: status.planExpiresAt,
      },
    });
  }
}

export function usePlan(): UseQueryResult<PlanStatus> {
  return useQuery({
    queryKey: PLAN_KEY,
    queryFn: () => billing.getPlan(),
    meta: { persist: true },
  });
}

export function usePurchase(): UseMutationResult<PlanStatus, Error, void> {
  return useMutation({
    mutationFn: () => billing.purchase(PRO_PRODUCT_ID),
    onSuccess: rememberPlan,
  });
}

export function useRestore(): UseMutationResult<PlanStatus, Error, void> {
  return useMutation({
    mutationFn: () => billing.restore(),
    onSuccess: rememberPlan,
  });
}
