import type { Invite, SentInvite, TeamMember } from '@pestwatch/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { PLAN_KEY } from './billing';
import { api, refreshMe } from './client';
import { fetchAll } from './paging';
import { queryClient } from './queryClient';

const TEAM_KEY = ['team'];

export interface Team {
  members: TeamMember[];
  invites: Invite[];
}

export function useTeam(): UseQueryResult<Team> {
  return useQuery({
    queryKey: TEAM_KEY,
    async queryFn({ signal }) {
      const [members, invites] = await Promise.all([
        fetchAll<TeamMember>('/team', signal),
        fetchAll<Invite>('/invites', signal),
      ]);
      return { members, invites };
    },
    meta: { persist: true },
  });
}

async function changingTeam<Reply>(call: Promise<Reply>): Promise<Reply> {
  const reply = await call;
  void queryClient.invalidateQueries({ queryKey: PLAN_KEY });
  await queryClient.invalidateQueries({ queryKey: TEAM_KEY });
  return reply;
}

export function sendInvite(email: string): Promise<SentInvite> {
  return changingTeam(api.post('/invites', { email }));
}

export function resendInvite(id: string): Promise<SentInvite> {
  return changingTeam(api.post(`/invites/${id}/resend`));
}

export function revokeInvite(id: string): Promise<void> {
  return changingTeam(api.delete(`/invites/${id}`));
}

export function setMemberStatus(
  userId: string,
  status: TeamMember['status'],
): Promise<TeamMember> {
  return changingTeam(api.patch(`/team/${userId}`, { status }));
}

export async function redeemInvite(input: { code: string }): Promise<void> {
  await api.post('/invites/redeem', input);
  await refreshMe();
}
