import type { Invite, SentInvite, TeamMember } from '@pestwatch/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../store/session';
import { PLAN_KEY } from './billing';
import { api, changeMembership } from './client';
import { hasCode } from './errors';
import { fetchAll } from './paging';
import { queryClient } from './queryClient';

const TEAM_KEY = ['team'];

// A change of business clears the whole cache. After a transfer the business is the same, but only its owner may see the team.
useSession.subscribe((now, before) => {
  const wasOwner = before.session?.me.membership?.role === 'owner';
  if (wasOwner && now.session?.me.membership?.role === 'inspector')
    queryClient.removeQueries({ queryKey: TEAM_KEY });
});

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

function refreshTeam(): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: PLAN_KEY });
  return queryClient.invalidateQueries({ queryKey: TEAM_KEY });
}

async function changingTeam<Reply>(call: Promise<Reply>): Promise<Reply> {
  const reply = await call.catch(error => {
    // A call that seems to have failed may have been carried out.
    void refreshTeam();
    throw error;
  });
  await refreshTeam();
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

export function redeemInvite(input: { code: string }): Promise<boolean> {
  return changeMembership(
    api.post('/invites/redeem', input),
    (me, refusal) =>
      hasCode(refusal, 'invite_used') &&
      me.membership?.status === 'active' &&
      me.membership.role === 'inspector',
  );
}

export function leaveTeam(businessId: string): Promise<boolean> {
  return changeMembership(
    api.post('/team/leave', { businessId }),
    me => me.business?.id !== businessId,
  );
}
