import type { MailStatus } from '@pestwatch/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useMe } from '../store/session';
import { api } from './client';
import { queryClient } from './queryClient';

const MAIL_KEY = ['alertMail'];

/** Undefined until the server has said. A new or newly confirmed address asks again. */
export function useMailStatus(): MailStatus['status'] | undefined {
  const { email, emailConfirmed } = useMe().user;
  return useQuery({
    queryKey: [...MAIL_KEY, email, emailConfirmed],
    queryFn: ({ signal }) => api.get<MailStatus>('/alerts/mail', { signal }),
    meta: { persist: true },
  }).data?.status;
}

export function useResumeMail(): UseMutationResult<MailStatus, Error, void> {
  return useMutation({
    mutationFn: () => api.post<MailStatus>('/alerts/mail/resume'),
    onSuccess: status =>
      void queryClient.setQueriesData({ queryKey: MAIL_KEY }, status),
  });
}
