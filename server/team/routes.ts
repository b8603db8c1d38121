import {
  idParams,
  invite,
  inviteInput,
  leaveInput,
  membership,
  pageOf,
  pageQuery,
  redeemInput,
  sentInvite,
  teamMember,
  teamMemberChange,
  uuid,
} from '@pestwatch/contract';
import { z } from 'zod';
import { memberOf } from '../http/access';
import type { Routes } from '../http/routes';
import { noContent } from '../http/schemas';
import {
  listInvites,
  requireOpenInvite,
  revokeInvite,
  sendInvite,
} from './invites';
import { limitSuccesses } from '../users/throttle';
import { leaveTeam, listTeam, setMemberStatus } from './members';
import { requireSameBusiness } from './memberships';
import { redeemInvite } from './redeem';

export const teamRoutes: Routes = (app, services) => {
  const config = { access: 'owner' } as const;

  app.post(
    '/invites',
    {
      config,
      schema: {
        summary: 'Invite an inspector by email',
        body: inviteInput,
        response: { 200: sentInvite },
      },
    },
    request =>
      sendInvite(services, memberOf(request), request.body.email, request.ip),
  );

  app.get(
    '/invites',
    {
      config,
      schema: {
        summary: 'Unused invites, newest first',
        querystring: pageQuery,
        response: { 200: pageOf(invite) },
      },
    },
    request => listInvites(services, memberOf(request), request.query),
  );

  app.post(
    '/invites/:id/resend',
    {
      config,
      schema: {
        summary: 'Replace the code and mail it',
        params: idParams,
        response: { 200: sentInvite },
      },
    },
    async request => {
      const owner = memberOf(request);
      const { email } = await requireOpenInvite(
        services.db,
        owner,
        request.params.id,
      );
      return sendInvite(services, owner, email, request.ip);
    },
  );

  app.delete(
    '/invites/:id',
    {
      config,
      schema: {
        summary: 'Revoke an invite',
        params: idParams,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await revokeInvite(services, memberOf(request), request.params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/invites/redeem',
    {
      schema: {
        summary: 'Join a business as an inspector',
        body: redeemInput,
        response: { 200: membership },
      },
    },
    ({ caller, body, ip }) =>
      redeemInvite(services, caller.userId, body.code, ip),
  );

  app.get(
    '/team',
    {
      config,
      schema: {
        summary: 'The owner and the inspectors',
        querystring: pageQuery,
        response: { 200: pageOf(teamMember) },
      },
    },
    request => listTeam(services.db, memberOf(request), request.query),
  );

  app.post(
    '/team/leave',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Leave the business, as an inspector',
        body: leaveInput,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      const member = memberOf(request);
      requireSameBusiness(member, request.body?.businessId);
      await leaveTeam(services, member);
      return reply.code(204).send();
    },
  );

  app.patch(
    '/team/:userId',
    {
      config,
      schema: {
        summary: 'Deactivate or reactivate an inspector',
        params: z.object({ userId: uuid }),
        body: teamMemberChange,
        response: { 200: teamMember },
      },
    },
    request => {
      const {
        ip,
        params: { userId },
        body: { status },
      } = request;
      const owner = memberOf(request);
      const change = () => setMemberStatus(services, owner, userId, status);
      // Each change alerts and mails the inspector. Taking access away is never refused.
      const subject = `${owner.businessId} ${userId}`;
      return status === 'active'
        ? limitSuccesses(
            services,
            { action: 'reactivation', ip, subject },
            change,
          )
        : change();
    },
  );
};
